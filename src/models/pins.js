// Counting every record in view would slow the map as a farm's records grow. So `pinCells` holds
// them counted in square cells of several sizes, `360 / 2 ** level` degrees wide. Triggers note the
// rows of finest cells in which a record has changed, and those are counted again before a read.
// Records with no position are counted by asset in `assetPins`, and stand on its shape.
import { pinSpot } from '../../rules/pins.js';
import { selectRows } from './rows.js';

const LEVELS = [19, 17, 15, 13];
const sizeAt = (level) => 360 / 2 ** level;

const PINNED = "records.deleted = 0 AND status = 'submitted'";
const FIGURES =
  'sum(count), sum(lonSum), sum(latSum), min(west), min(south), max(east), max(north)';

/** SQL for the columns of a cell that holds `count` records at `lon` and `lat`. */
const asCell = (count) => `${count} AS count, ${count} * lon AS lonSum, ${count} * lat AS latSum,
  lon AS west, lat AS south, lon AS east, lat AS north`;

const recount = async (tx) => {
  const [finest] = LEVELS;
  const size = sizeAt(finest);
  for (const [i, level] of LEVELS.entries()) {
    const stale = `SELECT DISTINCT y >> ${finest - level} AS staleY FROM stalePinRows`;
    const shift = LEVELS[i - 1] - level;
    const parts = i
      ? `SELECT staleY, x >> ${shift} AS column, pinCells.* FROM (${stale}) CROSS JOIN pinCells
         WHERE level = ${LEVELS[i - 1]} AND y >= staleY << ${shift} AND y < (staleY + 1) << ${shift}`
      : `SELECT staleY, CAST((lon + 180) / ${size} AS INTEGER) AS column, ${asCell(1)}
         FROM (${stale}) CROSS JOIN records INDEXED BY pins
         WHERE ${PINNED} AND lat BETWEEN staleY * ${size} - 90.000001 AND (staleY + 1) * ${size} - 89.999999
           AND CAST((lat + 90) / ${size} AS INTEGER) = staleY AND lon IS NOT NULL`;
    await tx.run(`DELETE FROM pinCells WHERE level = ${level} AND y IN (${stale})`);
    await tx.run(
      `INSERT INTO pinCells SELECT ${level}, staleY, column, ${FIGURES} FROM (${parts}) GROUP BY 2, 3`,
    );
  }
  await tx.run('DELETE FROM stalePinRows');
};

const UNPLACED = `FROM assetPins CROSS JOIN assets ON id = assetId
  WHERE lon IS NULL AND count > 0 AND west IS NOT NULL`;

const placeOnAssets = async (tx) => {
  const assets = await selectRows(tx, 'assets', `SELECT id, geometry ${UNPLACED}`);
  await tx.run(
    `UPDATE assetPins SET lon = value ->> 1, lat = value ->> 2
     FROM json_each(?) WHERE assetId = value ->> 0`,
    [JSON.stringify(assets.map(({ id, geometry }) => [id, ...pinSpot(geometry)]))],
  );
};

const refreshPins = async (db) => {
  const stale = await db.get(
    `SELECT EXISTS (SELECT 1 FROM stalePinRows) AS cells, EXISTS (SELECT 1 ${UNPLACED}) AS assets`,
  );
  if (stale.cells) await db.transaction(recount);
  if (stale.assets) await db.transaction(placeOnAssets);
};

/** The largest stored cells in a box that are no larger than `most`; closer in, the records themselves. */
const placedIn = ([west, south, east, north], most) => {
  const level = LEVELS.findLast((each) => sizeAt(each) <= most);
  if (!level) {
    return `SELECT ${asCell(1)} FROM records INDEXED BY pins WHERE ${PINNED}
      AND lat >= ${south} AND lat < ${north} AND lon >= ${west} AND lon < ${east}`;
  }
  const size = sizeAt(level);
  return `SELECT count, lonSum, latSum, west, south, east, north FROM pinCells WHERE level = ${level}
    AND y >= ${(south + 90) / size} AND y < ${(north + 90) / size}
    AND x >= ${(west + 180) / size} AND x < ${(east + 180) / size}`;
};

/** Submitted records counted on a `pinGrid`, as the cells that `clusterCells` takes. */
export const countPins = async (db, { across, down, bbox }) => {
  await refreshPins(db);
  const [west, south, east, north] = bbox;
  const { cells } = await db.get(
    `SELECT '[' || coalesce(group_concat(cell), '') || ']' AS cells FROM (
       SELECT json_array(sum(count), sum(lonSum) / sum(count), sum(latSum) / sum(count),
         min(west), min(south), max(east), max(north)) AS cell
       FROM (
         ${placedIn(bbox, down)}
         UNION ALL
         SELECT ${asCell('count')} FROM assetPins
         WHERE count > 0 AND lat >= ? AND lat < ? AND lon >= ? AND lon < ?)
       GROUP BY CAST((south + 90) / ? AS INTEGER), CAST((west + 180) / ? AS INTEGER))`,
    [south, north, west, east, down, across],
  );
  return JSON.parse(cells);
};

// SQLite may write a number as JSON with fewer digits than it holds.
const IN_BOX = `lon BETWEEN (value ->> 0) - 1e-11 AND (value ->> 2) + 1e-11
  AND lat BETWEEN (value ->> 1) - 1e-11 AND (value ->> 3) + 1e-11`;

/** The newest records behind a pin, each with its form's `name`. */
export const listPinRecords = (reader, { boxes }, limit) =>
  reader.all(
    `SELECT records.id, capturedAt, templateVersions.name FROM records
     LEFT JOIN templateVersions ON templateVersions.id = templateVersionId
     WHERE records.rowid IN (
       SELECT records.rowid FROM json_each(?) CROSS JOIN records INDEXED BY pins
       WHERE ${PINNED} AND ${IN_BOX}
       UNION
       SELECT records.rowid FROM records INDEXED BY recordsByAsset
       WHERE ${PINNED} AND lat IS NULL AND lon IS NULL AND assetId IN (
         SELECT assetId FROM assetPins, json_each(?) WHERE ${IN_BOX}))
     ORDER BY capturedAt DESC LIMIT ?`,
    [JSON.stringify(boxes), JSON.stringify(boxes), limit],
  );
