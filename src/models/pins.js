const PINNED = "records.deleted = 0 AND status = 'submitted'";
// A record with no position stands on its asset, above the middle so that the name stays clear.
const SPOT = '(west + east) / 2 AS lon, south + (north - south) * 0.62 AS lat';

/** Submitted records counted on a `pinGrid`, as the cells that `clusterCells` takes. */
export const countPins = async (reader, { across, down, bbox: [west, south, east, north] }) => {
  const { cells } = await reader.get(
    `WITH
       unplaced AS (
         SELECT count, ${SPOT} FROM assets JOIN (
           SELECT assetId, count(*) AS count FROM records INDEXED BY pins
           WHERE ${PINNED} AND lat IS NULL AND lon IS NULL GROUP BY assetId) ON id = assetId),
       cells AS (
         SELECT json_array(count(*), avg(lon), avg(lat), min(lon), min(lat), max(lon), max(lat)) AS cell
         FROM records INDEXED BY pins
         WHERE ${PINNED} AND lon BETWEEN ?1 AND ?3 AND lat BETWEEN ?2 AND ?4
         GROUP BY CAST((lat - ?2) / ?6 AS INTEGER) * 1024 + CAST((lon - ?1) / ?5 AS INTEGER)
         UNION ALL
         SELECT json_array(sum(count), avg(lon), avg(lat), min(lon), min(lat), max(lon), max(lat))
         FROM unplaced WHERE lon BETWEEN ?1 AND ?3 AND lat BETWEEN ?2 AND ?4
         GROUP BY CAST((lat - ?2) / ?6 AS INTEGER) * 1024 + CAST((lon - ?1) / ?5 AS INTEGER))
     SELECT '[' || coalesce(group_concat(cell), '') || ']' AS cells FROM cells`,
    [west, south, east, north, across, down],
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
       SELECT records.rowid FROM json_each(?1) CROSS JOIN records INDEXED BY pins
       WHERE ${PINNED} AND ${IN_BOX}
       UNION
       SELECT records.rowid FROM records INDEXED BY pins
       WHERE ${PINNED} AND lat IS NULL AND lon IS NULL AND assetId IN (
         SELECT spots.id FROM (SELECT id, ${SPOT} FROM assets) AS spots, json_each(?1) WHERE ${IN_BOX}))
     ORDER BY capturedAt DESC LIMIT ?2`,
    [JSON.stringify(boxes), limit],
  );
