const PINNED = "records.deleted = 0 AND status = 'submitted'";
// A record with no position stands on its asset, above the middle so that the name stays clear.
const SPOT = '(west + east) / 2 AS lon, south + (north - south) * 0.62 AS lat';

const cellsOf = (count, source) => `
  SELECT json_array(${count}, avg(lon), avg(lat), min(lon), min(lat), max(lon), max(lat)) AS cell
  FROM ${source} lon BETWEEN ? AND ? AND lat BETWEEN ? AND ?
  GROUP BY CAST((lat - ?) / ? AS INTEGER) * 1024 + CAST((lon - ?) / ? AS INTEGER)`;

/** Submitted records counted on a `pinGrid`, as the cells that `clusterCells` takes. */
export const countPins = async (reader, { across, down, bbox: [west, south, east, north] }) => {
  const grid = [west, east, south, north, south, down, west, across];
  const { cells } = await reader.get(
    `WITH
       unplaced AS (
         SELECT count, ${SPOT} FROM (
           SELECT assetId, count(*) AS count FROM records INDEXED BY pins
           WHERE ${PINNED} AND lat IS NULL AND lon IS NULL GROUP BY assetId)
         CROSS JOIN assets ON id = assetId),
       cells AS (
         ${cellsOf('count(*)', `records INDEXED BY pins WHERE ${PINNED} AND`)}
         UNION ALL ${cellsOf('sum(count)', 'unplaced WHERE')})
     SELECT '[' || coalesce(group_concat(cell), '') || ']' AS cells FROM cells`,
    [...grid, ...grid],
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
       SELECT records.rowid FROM records INDEXED BY pins
       WHERE ${PINNED} AND lat IS NULL AND lon IS NULL AND assetId IN (
         SELECT spots.id FROM (SELECT id, ${SPOT} FROM assets) AS spots, json_each(?) WHERE ${IN_BOX}))
     ORDER BY capturedAt DESC LIMIT ?`,
    [JSON.stringify(boxes), JSON.stringify(boxes), limit],
  );
