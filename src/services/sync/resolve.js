import { changesBetween } from '../../../rules/records/changes.js';
import { isManager } from '../../../rules/roles.js';
import { changedFields, linksUnder } from '../../../rules/sync.js';
import { TABLES } from '../../../rules/tables/index.js';
import { forgetEdit, forgetRecovered } from '../../models/keptEdits.js';
import {
  clearEntries,
  findEntries,
  markPending,
  PHOTO_FILES,
  setEntryState,
} from '../../models/outbox.js';
import { dropRows, findRow, storeRows } from '../../models/rows.js';
import { mayGiveBack } from './resync.js';

/** Whether a member may take a row out of the trash. What went with a parent comes back with it. */
const mayUndelete = async (reader, member, table, row) => {
  if (isManager(member)) return true;
  const { under, refs, canWrite } = TABLES[table];
  for (const field of under) {
    if ((await findRow(reader, refs[field], row[field]))?.deleted) return false;
  }
  return canWrite(member, row, row);
};

/** Whether Retry or Restore can do anything for this member with an item of `listItems`. */
export const mayPutBack = async (reader, member, { kind, table, row, current }) => {
  if (kind === 'rejected') return true;
  if (kind === 'trashed') return Boolean(current) && mayUndelete(reader, member, table, current);
  return mayGiveBack(member, table, row, current);
};

const noteRestore = async (tx, member, before, after) => {
  if (before.status !== 'submitted' || before.deleted) return;
  const { fields } = await findRow(tx, 'templateVersions', before.templateVersionId);
  const changes = changesBetween(fields, { ...before, photoIds: [] }, { ...after, photoIds: [] });
  if (!changes.length) return;
  const edit = { recordId: after.id, authorId: member.id, editedAt: after.updatedAt, changes };
  await tx.save('recordEdits', edit);
};

const putBackCopy = async (tx, member, { kind, table, row }) => {
  const current = await findRow(tx, table, row.id);
  if (kind === 'unrestored' && !current) {
    // With its own stamp, by which the server knows that it is from before the restore.
    await storeRows(tx, table, JSON.stringify([row]));
    await markPending(tx, table, [[row.id]]);
    return;
  }
  if (!current) {
    await tx.save(table, row);
    return;
  }
  const { milestone } = TABLES[table];
  const fields = (kind === 'trashed' ? [] : changedFields(table, row, current)).filter(
    (field) => field !== milestone?.field || !milestone.reached(current),
  );
  if (fields.length) {
    const saved = await tx.save(table, {
      id: row.id,
      ...Object.fromEntries(fields.map((f) => [f, row[f]])),
    });
    if (table === 'records') await noteRestore(tx, member, current, saved);
  }
  const wantsAlive = kind === 'trashed' || !row.deleted;
  if (current.deleted && wantsAlive && (await mayUndelete(tx, member, table, current))) {
    await tx.restore(current.deletionId);
  } else if (!current.deleted && !wantsAlive && kind !== 'overwritten') {
    await tx.remove(table, [row.id]);
  }
};

const isStillRejected = async (tx, { tableName, rowId }) =>
  (await findEntries(tx, tableName, [rowId]))[0]?.state === 'rejected';

/** Retry and Restore: makes the member's own version of each item the one that is sent next. */
export const putBack = (workspace, items) =>
  workspace.write(async (tx) => {
    const member = await findRow(tx, 'members', workspace.memberId);
    for (const item of items) {
      if (!item.keptId) {
        if (await isStillRejected(tx, item)) await setEntryState(tx, item, 'pending');
      } else if (await mayPutBack(tx, member, item)) {
        await putBackCopy(tx, member, item);
        await forgetEdit(tx, item.keptId);
      }
    }
    await forgetRecovered(tx, workspace.deviceId);
  });

const withdraw = async (tx, entry) => {
  const { tableName, rowId } = entry;
  if (!(await isStillRejected(tx, entry))) return;
  if (tableName === PHOTO_FILES) {
    await clearEntries(tx, tableName, [rowId]);
    return;
  }
  await dropRows(tx, tableName, [rowId]);
  await setEntryState(tx, entry, 'withdrawn');
  // A record's photos and history mean nothing without it. Hours worked still do.
  const parts = linksUnder(tableName).filter(
    ({ table }) => TABLES[table].author && TABLES[table].followsParent,
  );
  for (const { table, field } of parts) {
    for (const { id } of await tx.all(`SELECT id FROM ${table} WHERE ${field} = ?`, [rowId])) {
      await withdraw(tx, { tableName: table, rowId: id });
    }
  }
};

/** Gives up the member's own version of each item, leaving the server's. */
export const discard = ({ db }, items) =>
  db.transaction(async (tx) => {
    for (const item of items)
      await (item.keptId ? forgetEdit(tx, item.keptId) : withdraw(tx, item));
  });
