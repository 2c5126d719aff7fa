import { selectRows } from './rows.js';

/** Sessions, unfinished ones first and then the newest, each with its `assetName` and `form`. */
export const listSessions = (reader, limit) =>
  reader.all(
    `SELECT sessions.*, assets.name AS assetName, templates.name AS form,
       (SELECT count(DISTINCT pointId) FROM records
        WHERE sessionId = sessions.id AND +deleted = 0) AS done
     FROM (SELECT * FROM rapidSessions WHERE deleted = 0
           ORDER BY endedAt IS NOT NULL, startedAt DESC LIMIT ?) AS sessions
     LEFT JOIN assets ON assets.id = assetId LEFT JOIN templates ON templates.id = templateId`,
    [limit],
  );

/** A session's points by number, each with its latest `record` or null. */
export const listPoints = async (reader, sessionId) => {
  const rowsOf = (table, order) =>
    selectRows(
      reader,
      table,
      `SELECT * FROM ${table} WHERE sessionId = ? AND +deleted = 0 ORDER BY ${order}`,
      [sessionId],
    );
  const records = new Map(
    (await rowsOf('records', '+capturedAt')).map((one) => [one.pointId, one]),
  );
  const points = await rowsOf('rapidPoints', 'number, id');
  return points.map((point) => ({ ...point, record: records.get(point.id) ?? null }));
};
