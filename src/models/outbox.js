// The outbox names each row that differs here from the server's:
//   state      `pending`; `rejected`, with its `reason`; or `withdrawn`, which asks for the server's row
//   revision   rises with each save, so that a reply to an older one does not clear the entry
//   base       the stamp of the server's row that the change was made on; null for a new row
//   edited     whether its content changed, and not only its tombstone
//   restores   the deletions that it undoes
import { LEVELS } from '../../rules/tables/assets.js';
import { TABLES } from '../../rules/tables/index.js';
import { LIST } from './rows.js';

/** The outbox's name for the bytes of a photo. The `rowId` is the photo's. */
export const PHOTO_FILES = 'photoFiles';

/** SQL that leaves out the bytes of a photo whose row has yet to reach the server. */
export const NOT_BEHIND_ITS_ROW = `NOT (outbox.tableName = '${PHOTO_FILES}' AND EXISTS (
  SELECT 1 FROM outbox AS other WHERE other.tableName = 'photos' AND other.rowId = outbox.rowId))`;

/** Marks rows, given as `[id, base]`, as pending. */
export const markPending = async (tx, table, bases, { edited = true, restores = '' } = {}) => {
  await tx.run(
    `INSERT INTO outbox (tableName, rowId, base, edited, restores)
     SELECT ?, value ->> 0, value ->> 1, ?, ? FROM jsonb_each(?) WHERE true
     ON CONFLICT DO UPDATE SET revision = revision + 1, state = 'pending', reason = NULL,
       edited = max(edited, excluded.edited), restores = trim(restores || ' ' || excluded.restores)`,
    [table, Number(edited), restores, JSON.stringify(bases)],
  );
  tx.touch('outbox');
};

/** The entries of these rows. */
export const findEntries = (reader, table, ids) =>
  reader.all(`SELECT * FROM outbox WHERE tableName = ? AND rowId IN ${LIST}`, [
    table,
    JSON.stringify(ids),
  ]);

/** Takes rows out of the outbox. */
export const clearEntries = async (tx, table, ids) => {
  if (!ids.length) return;
  await tx.run(`DELETE FROM outbox WHERE tableName = ? AND rowId IN ${LIST}`, [
    table,
    JSON.stringify(ids),
  ]);
  tx.touch('outbox');
};

/** Puts an entry in another state, with the server's `reason` if it was rejected. */
export const setEntryState = async (tx, { tableName, rowId }, state, reason) => {
  await tx.run('UPDATE outbox SET state = ?, reason = ? WHERE tableName = ? AND rowId = ?', [
    state,
    reason ? JSON.stringify(reason) : null,
    tableName,
    rowId,
  ]);
  tx.touch('outbox');
};

const DEPTH = { assets: `instr('${LEVELS}', level)` };

/**
 * What waits to be pushed, as `{ tableName, rowId }`, parents first. Deletions come last and in the
 * order they were made, so that nothing which was first moved away goes with them.
 */
export const listPushOrder = async (reader) => {
  const waiting = await reader.all(
    "SELECT DISTINCT tableName FROM outbox WHERE state != 'rejected'",
  );
  const selects = Object.keys(TABLES)
    .filter((table) => waiting.some(({ tableName }) => tableName === table))
    .map(
      (table, place) =>
        `SELECT tableName, outbox.rowId, updatedAt, ${place} AS place, ${DEPTH[table] ?? 0} AS depth,
           iif(deleted AND base IS NOT NULL, updatedAt, '') AS deletedAt
         FROM outbox LEFT JOIN ${table} ON id = outbox.rowId
         WHERE tableName = '${table}' AND state != 'rejected'`,
    );
  if (!selects.length) return [];
  return reader.all(
    `SELECT tableName, rowId FROM (${selects.join(' UNION ALL ')})
     ORDER BY deletedAt, place, depth, updatedAt`,
  );
};

/** Sends again each row that was rejected for pointing at a row which has since turned up. */
export const releaseWaiting = async (tx) => {
  const linked = await tx.all(
    "SELECT DISTINCT reason ->> '$.link.table' AS target FROM outbox WHERE state = 'rejected'",
  );
  let released = false;
  for (const { target } of linked.filter((each) => each.target in TABLES)) {
    const entries = await tx.all(
      `SELECT tableName, outbox.rowId FROM outbox JOIN ${target} ON id = reason ->> '$.link.id'
       WHERE state = 'rejected' AND NOT EXISTS (SELECT 1 FROM outbox AS other
         WHERE other.tableName = ? AND other.rowId = id AND other.state = 'rejected')`,
      [target],
    );
    for (const entry of entries) await setEntryState(tx, entry, 'pending');
    released ||= entries.length > 0;
  }
  // Each release may free the rows that waited for those in turn.
  if (released) await releaseWaiting(tx);
  return released;
};
