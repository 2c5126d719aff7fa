import Problem from '../../rules/problem.js';
import { linksUnder } from '../../rules/sync.js';
import { TABLES } from '../../rules/tables/index.js';
import { checkRow } from './checks.js';

const descend = async (ledger, table, ids, visit) => {
  for (const link of linksUnder(table)) {
    const reached = [];
    for (const child of await ledger.entriesWhere(link.table, link.field, ids)) {
      if (await visit(child)) reached.push(child.row.id);
    }
    if (reached.length) await descend(ledger, link.table, reached, visit);
  }
};

/** A row that would lie under a deleted one joins that deletion, and comes back with it. */
export const joinDeletionAbove = async (ledger, table, row) => {
  if (row.deleted) return row;
  const { under, refs } = TABLES[table];
  for (const field of under) {
    const parent = row[field] && (await ledger.get(refs[field], row[field]));
    if (parent?.deleted) return { ...row, deleted: true, deletionId: parent.deletionId };
  }
  return row;
};

/** Deletes all that lies under a deleted row, and tells the authors of work that the sender had not seen. */
export const deleteBelow = (ledger, table, { id, deletionId }, sender) =>
  descend(ledger, table, [id], async (child) => {
    if (child.row.deleted) return false;
    await ledger.amend(child.table, child.row.id, { deleted: true, deletionId });
    if (child.seq > sender.seenSeq && child.editor !== sender.editor) {
      ledger.notify(await ledger.entry(child.table, child.row.id), 'trashed', sender.member.id);
    }
    return true;
  });

/**
 * Restores what one deletion took from under a row, including rows that the sender never had. One
 * that its table's rule no longer allows stays in the trash.
 */
export const restoreBelow = (ledger, table, { id, deletionId }, { member, now }) =>
  descend(ledger, table, [id], async ({ table: below, row: stored }) => {
    if (stored.deletionId !== deletionId) return false;
    const alive = { ...stored, deleted: false, deletionId: null };
    const row = await joinDeletionAbove(ledger, below, alive);
    try {
      const checked = await checkRow(below, { row, stored, member, store: ledger, now });
      await ledger.amend(below, row.id, checked);
      return true;
    } catch (error) {
      if (error instanceof Problem) return false;
      throw error;
    }
  });
