// When the cursor no longer holds, the device pulls everything again. Meanwhile the `resync` value
// says why, and the table `unconfirmed` lists the rows here that the server has not yet sent.
import { isManager } from '../../../rules/roles.js';
import { changedFields } from '../../../rules/sync.js';
import { TABLES } from '../../../rules/tables/index.js';
import { keepEdits } from '../../models/keptEdits.js';
import { readLocalValue, writeLocalValue } from '../../models/localValues.js';
import { markPending, PHOTO_FILES } from '../../models/outbox.js';
import { dropRows, findRows, LIST } from '../../models/rows.js';

const SWEEP_ROWS = 1000;

/** Whether the server would take this row back from the member, over its own if it has one. */
export const mayGiveBack = (member, table, row, theirs) => {
  const { canWrite, author } = TABLES[table];
  const isOwn = !author || row[author] === member.id || isManager(member);
  return canWrite(member, row, theirs) && (Boolean(theirs) || isOwn);
};

/** Begins a resync, because the server was `restored` or the member's `role` changed. */
export const beginResync = async (tx, cause, deviceId) => {
  if ((await readLocalValue(tx, 'resync')) !== 'restored') {
    await writeLocalValue(tx, 'resync', cause);
  }
  for (const table of Object.keys(TABLES)) {
    await tx.run(`INSERT OR IGNORE INTO unconfirmed SELECT '${table}', id FROM ${table}`);
  }
  if (cause !== 'restored') return;
  // The backup may lack what pending changes were made on, and any photo's bytes.
  await tx.run("UPDATE outbox SET base = '' WHERE base IS NOT NULL");
  for (const table of Object.keys(TABLES)) {
    await tx.run(
      `UPDATE outbox SET edited = 1
       WHERE tableName = ? AND (SELECT deviceId FROM ${table} WHERE id = outbox.rowId) = ?`,
      [table, deviceId],
    );
  }
  await tx.run('INSERT OR IGNORE INTO outbox (tableName, rowId) SELECT ?, id FROM photos', [
    PHOTO_FILES,
  ]);
  tx.touch('outbox');
};

/** Notes that the server has these rows. */
export const confirmRows = (tx, table, ids) =>
  tx.run(`DELETE FROM unconfirmed WHERE tableName = ? AND rowId IN ${LIST}`, [
    table,
    JSON.stringify(ids),
  ]);

/** Of a restored server's rows, gives those to store. Later versions here are sent back, or kept. */
export const compareWithBackup = async (tx, table, rows, { member, deviceId }) => {
  const ids = rows.map(({ id }) => id);
  const here = new Map((await findRows(tx, table, ids)).map((row) => [row.id, row]));
  const [toStore, kept] = [[], []];
  for (const theirs of rows) {
    const row = here.get(theirs.id);
    const isEdited = Boolean(row) && changedFields(table, row, theirs).length > 0;
    const isLater =
      row?.updatedAt > theirs.updatedAt && (isEdited || row.deletionId !== theirs.deletionId);
    if (isLater && mayGiveBack(member, table, row, theirs)) {
      await markPending(tx, table, [[row.id]], { restores: theirs.deletionId ?? '' });
      continue;
    }
    toStore.push(theirs);
    if (isLater && table !== 'members') kept.push({ table, kind: 'unrestored', row });
    else if (isEdited && row.deviceId === deviceId) {
      kept.push({ table, kind: 'overwritten', row });
    }
  }
  await keepEdits(tx, kept);
  return toStore;
};

const rescue = async (tx, table, ids, member) => {
  const rows = await findRows(tx, table, ids);
  const given = new Set(rows.filter((row) => mayGiveBack(member, table, row)));
  const bases = [...given].map(({ id }) => [id]);
  await markPending(tx, table, bases);
  const rest = rows.filter((row) => !given.has(row));
  // No device can send a member back: they join again by invite.
  const copies = table === 'members' ? [] : rest.map((row) => ({ table, kind: 'unrestored', row }));
  await keepEdits(tx, copies);
  return rest.map(({ id }) => id);
};

/** Ends a resync by dealing with the rows that the server never sent. */
export const finishResync = async (tx, cause, member) => {
  for (const table of Object.keys(TABLES)) {
    const left = await tx.all(
      `SELECT rowId FROM unconfirmed
       WHERE tableName = ? AND rowId NOT IN (SELECT rowId FROM outbox WHERE tableName = ?)`,
      [table, table],
    );
    for (let i = 0; i < left.length; i += SWEEP_ROWS) {
      const ids = left.slice(i, i + SWEEP_ROWS).map(({ rowId }) => rowId);
      await dropRows(tx, table, cause === 'restored' ? await rescue(tx, table, ids, member) : ids);
    }
  }
  await tx.run('DELETE FROM unconfirmed');
  await writeLocalValue(tx, 'resync', null);
};
