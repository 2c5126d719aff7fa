// Copies of this member's work that is no longer the row on this device. Their `kind`:
//   rejected      the server refused the edit
//   overwritten   someone else's edit won
//   trashed       it reached the server, but in or under a row that someone had deleted
//   unrestored    the server's backup lacks it, and this member may not send it back
import { TABLES } from '../../rules/tables/index.js';
import { LIST } from './rows.js';

/** Keeps copies, each `{ table, kind, row, reason }`. Hearing of one twice keeps it once. */
export const keepEdits = async (tx, edits) => {
  if (!edits.length) return;
  const values = edits.map(({ table, kind, row, reason }) => [
    table,
    row.id,
    kind,
    row.updatedAt,
    JSON.stringify(reason ?? {}),
    JSON.stringify(row),
  ]);
  await tx.run(
    `INSERT OR IGNORE INTO keptEdits (tableName, rowId, kind, stamp, reason, copy)
     SELECT ${values[0].map((_, i) => `value ->> ${i}`)} FROM json_each(?)`,
    [JSON.stringify(values)],
  );
  tx.touch('keptEdits');
};

/** Keeps the copies in the server's notices. A resync sends old ones again, and those are passed over. */
export const keepNotices = async (tx, notices = []) => {
  if (!notices.length) return;
  const ids = [JSON.stringify(notices.map(({ id }) => id))];
  const heard = await tx.all(`SELECT id FROM heardNotices WHERE id IN ${LIST}`, ids);
  const old = new Set(heard.map(({ id }) => id));
  await tx.run('INSERT OR IGNORE INTO heardNotices SELECT value FROM json_each(?)', ids);
  await keepEdits(
    tx,
    notices
      .filter(({ id, table }) => !old.has(id) && table in TABLES)
      .map(({ byMemberId, ...notice }) => ({ ...notice, reason: { byMemberId } })),
  );
};

/** Forgets one copy. */
export const forgetEdit = async (tx, keptId) => {
  await tx.run('DELETE FROM keptEdits WHERE _rowid_ = ?', [keptId]);
  tx.touch('keptEdits');
};

/** Forgets the copies whose work is back: out of the trash, or sent again by another device. */
export const forgetRecovered = async (tx, deviceId) => {
  const tables = await tx.all(
    "SELECT DISTINCT tableName FROM keptEdits WHERE kind IN ('trashed', 'unrestored')",
  );
  for (const { tableName } of tables) {
    // This device's own edit is not back if another has taken its place.
    await tx.run(
      `UPDATE OR REPLACE keptEdits SET kind = 'overwritten'
       WHERE tableName = ? AND kind = 'unrestored' AND copy ->> 'deviceId' = ? AND EXISTS (
         SELECT 1 FROM ${tableName} AS stored
         WHERE stored.id = keptEdits.rowId AND stored.updatedAt >= stamp AND stored.deviceId != ?)`,
      [tableName, deviceId, deviceId],
    );
    await tx.run(
      `DELETE FROM keptEdits WHERE tableName = ? AND EXISTS (
         SELECT 1 FROM ${tableName} AS stored WHERE stored.id = keptEdits.rowId AND (
           (keptEdits.kind = 'trashed' AND NOT stored.deleted) OR
           (keptEdits.kind = 'unrestored' AND stored.updatedAt >= stamp)))`,
      [tableName],
    );
    tx.touch('keptEdits');
  }
};
