import { NOT_BEHIND_ITS_ROW, PHOTO_FILES } from './outbox.js';
import { findRows } from './rows.js';

/** The groups of the sync sheet, the most urgent first. */
export const ITEM_KINDS = ['rejected', 'overwritten', 'trashed', 'unrestored', 'pending'];

/** The tables to watch for the queries here. */
export const SYNC_TABLES = ['outbox', 'keptEdits'];

const ITEMS = `
  SELECT NULL AS keptId, tableName, rowId, state AS kind, reason, NULL AS copy FROM outbox
  WHERE state != 'withdrawn' AND ${NOT_BEHIND_ITS_ROW}
  UNION ALL SELECT _rowid_, tableName, rowId, kind, reason, copy FROM keptEdits`;

/** How many items there are of each kind. */
export const countItems = async (reader) => {
  const counts = Object.fromEntries(ITEM_KINDS.map((kind) => [kind, 0]));
  const found = await reader.all(`SELECT kind, count(*) AS n FROM (${ITEMS}) GROUP BY kind`);
  for (const { kind, n } of found) counts[kind] = n;
  return counts;
};

/** A Map from row id to `pending` or `rejected`, for one table. */
export const listUnsynced = async (reader, table) => {
  const found = await reader.all(
    `SELECT rowId, kind FROM (${ITEMS})
     WHERE tableName = ? AND kind IN ('pending', 'rejected') ORDER BY kind DESC`,
    [table],
  );
  return new Map(found.map(({ rowId, kind }) => [rowId, kind]));
};

/** The server's reason for refusing a row, or null. */
export const findRejection = async (reader, table, id) => {
  const item = await reader.get(
    `SELECT reason FROM (${ITEMS}) WHERE tableName = ? AND rowId = ? AND kind = 'rejected'`,
    [table, id],
  );
  return item ? JSON.parse(item.reason) : null;
};

/**
 * The items of one kind. Each has its `table`, the member's own `row`, the row that is `current` on
 * this device, any `reason`, and a `keptId` if `row` is a kept copy.
 */
export const listItems = async (reader, kind, limit = -1) => {
  const found = await reader.all(`SELECT * FROM (${ITEMS}) WHERE kind = ? LIMIT ?`, [kind, limit]);
  const items = [];
  for (const tableName of new Set(found.map((item) => item.tableName))) {
    const table = tableName === PHOTO_FILES ? 'photos' : tableName;
    const ofTable = found.filter((item) => item.tableName === tableName);
    const ids = ofTable.map(({ rowId }) => rowId);
    const stored = new Map((await findRows(reader, table, ids)).map((row) => [row.id, row]));
    for (const { copy, reason, ...item } of ofTable) {
      const current = stored.get(item.rowId) ?? null;
      items.push({
        ...item,
        id: `${item.keptId} ${tableName} ${item.rowId}`,
        table,
        current,
        row: copy ? JSON.parse(copy) : current,
        reason: JSON.parse(reason),
      });
    }
  }
  return items.filter(({ row }) => row);
};
