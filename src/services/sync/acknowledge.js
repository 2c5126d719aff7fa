import { keepEdits } from '../../models/keptEdits.js';
import {
  clearEntries,
  findEntries,
  markPending,
  PHOTO_FILES,
  setEntryState,
} from '../../models/outbox.js';
import { dropRows, storeRows } from '../../models/rows.js';

const keptFrom = (table, sent, { status, outcome, byMemberId, row, hidden, ...reason }) => {
  if (outcome === 'withdrawn' || (status === 200 && !outcome)) return [];
  if (status !== 200) return [{ table, kind: 'rejected', row: sent, reason }];
  const copy = outcome === 'trashed' ? (row ?? sent) : sent;
  return [{ table, kind: outcome, row: copy, reason: { byMemberId } }];
};

const acknowledgeTable = async (tx, table, answers) => {
  const ids = answers.map(({ entry }) => entry.rowId);
  const entries = new Map((await findEntries(tx, table, ids)).map((each) => [each.rowId, each]));
  const [done, replacements, hidden, kept] = [[], [], [], []];
  for (const { entry, row, result } of answers) {
    // A row saved again meanwhile stays pending, as does one that met a fault of the server's.
    if (entries.get(entry.rowId)?.revision !== entry.revision || result.status >= 500) continue;
    if (result.status !== 200 && !result.row && !result.hidden) {
      // The server has nothing to put in its place, so it stays where it can be corrected.
      await setEntryState(tx, entry, 'rejected', result);
      continue;
    }
    done.push(entry.rowId);
    if (result.row) replacements.push(result.row);
    if (result.hidden) hidden.push(entry.rowId);
    kept.push(...keptFrom(table, row, result));
  }
  await keepEdits(tx, kept);
  if (replacements.length) await storeRows(tx, table, JSON.stringify(replacements));
  await dropRows(tx, table, hidden);
  await clearEntries(tx, table, done);
  if (table !== 'photos') return;
  const stored = answers.filter(
    ({ row, result }) => row.hash && (result.status === 200 || result.row),
  );
  await markPending(
    tx,
    PHOTO_FILES,
    stored.map(({ row }) => [row.id]),
  );
};

/** Applies the server's results, each `{ entry, row, result }`, to the rows that were pushed. */
export const acknowledge = async (tx, answers) => {
  for (const table of new Set(answers.map(({ entry }) => entry.tableName))) {
    await acknowledgeTable(
      tx,
      table,
      answers.filter(({ entry }) => entry.tableName === table),
    );
  }
};
