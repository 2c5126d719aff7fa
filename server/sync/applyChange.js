import Problem from '../../rules/problem.js';
import { changedFields } from '../../rules/sync.js';
import { TABLES } from '../../rules/tables/index.js';
import { mayRead } from './audience.js';
import { checkRow } from './checks.js';
import { memberOf } from './editors.js';
import { noteGivenBack, writerOf } from './givenBack.js';
import { merge } from './merge.js';
import { mergeWork } from './mergeWork.js';
import { deleteBelow, joinDeletionAbove, restoreBelow } from './tombstones.js';

// Clocks that are only this far ahead are left alone, so that their rows need not be sent back.
const CLOCK_SLACK_MS = 2000;

const clamped = (row, now) =>
  Date.parse(row.updatedAt) > now + CLOCK_SLACK_MS
    ? { ...row, updatedAt: new Date(now).toISOString() }
    : row;

const store = async (ledger, change, sender, { entry, receipts, merged, writer }) => {
  const { table } = change;
  const { member, editor, now } = sender;
  const stored = entry?.row;
  const checked = await checkRow(table, { row: merged.row, stored, member, store: ledger, now });
  const row = await joinDeletionAbove(ledger, table, checked);
  // The notice takes the earlier place in the order, so it never arrives after the row.
  if (merged.concurrent && merged.taken && changedFields(table, row, stored).length) {
    ledger.notify(entry, 'overwritten', member.id);
  } else if (merged.concurrent && row.deleted && !stored.deleted) {
    ledger.notify({ ...entry, row }, 'trashed', member.id);
  }
  if (merged.displaced)
    ledger.notify({ ...entry, editor: merged.displaced }, 'overwritten', member.id);
  const { status = receipts.status } = merged;
  await ledger.put(table, row, {
    ...(merged.taken && !merged.statusOnly && { editedAt: row.updatedAt, editor: writer }),
    receipts: JSON.stringify({ ...receipts, [editor]: change.row.updatedAt, status }),
    body: row === change.row ? change.body : undefined,
  });
  if (!stored) {
    if (table === 'records' && row.authorId !== member.id) await noteGivenBack(ledger, row, sender);
    return;
  }
  if (row.deleted && !stored.deleted) await deleteBelow(ledger, table, row, sender);
  else if (stored.deleted && row.deletionId !== stored.deletionId) {
    await restoreBelow(ledger, table, stored, sender);
  }
};

/**
 * Applies one pushed change, or throws a Problem. Gives what its author must be told, if anything:
 * that the edit was `overwritten` by another, or that it is stored but `trashed`.
 */
export const applyChange = async (ledger, change, sender) => {
  const { table, row: sent, edited } = change;
  if (change.withdrawn) return { outcome: 'withdrawn' };
  const { member, editor, now } = sender;
  const entry = await ledger.entry(table, sent.id);
  const receipts = entry ? JSON.parse(entry.receipts) : {};
  const timely = { ...change, row: clamped(sent, now) };
  const merged =
    table === 'workOrders' ? mergeWork(timely, entry, sender) : merge(timely, entry, editor);
  // A worker's delete reaches a manager's photo on their record after the server has deleted it.
  const isDone = !edited && merged.row === entry?.row && mayRead(member, entry);

  if (receipts[editor] !== sent.updatedAt && !isDone) {
    if (!TABLES[table].canWrite(member, sent, entry?.row)) throw new Problem('not_allowed');
    // A request can be overtaken by its own retry.
    if (receipts[editor] > sent.updatedAt) return { outcome: 'overwritten' };
    const byMemberId = entry && memberOf(entry.editor);
    const writer = writerOf(ledger.org, sent, editor);
    // The device that wrote a row which another gave back finds for itself that it lost.
    const lost = merged.lost && writer === editor;
    if (merged.row !== entry?.row) {
      await store(ledger, change, sender, { entry, receipts, merged, writer });
      // A repeat will stop at the receipt, so this must not depend on the reply arriving.
      if (lost) ledger.notify({ table, row: sent, editor }, 'overwritten', byMemberId);
    } else if (lost) return { outcome: 'overwritten', byMemberId };
  }
  const { deleted } = await ledger.get(table, sent.id);
  return deleted && !sent.deleted ? { outcome: 'trashed' } : null;
};
