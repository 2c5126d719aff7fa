import { changedFields } from '../../../rules/sync.js';
import { TABLES } from '../../../rules/tables/index.js';
import { pullPage } from '../../api/sync.js';
import { buildDeferredIndexes, deferIndexes } from '../../models/deferredIndexes.js';
import { keepEdits, keepNotices } from '../../models/keptEdits.js';
import { readLocalValue, writeLocalValue } from '../../models/localValues.js';
import { clearEntries } from '../../models/outbox.js';
import { dropRows, findRow, storeRows } from '../../models/rows.js';
import { beginResync, compareWithBackup, confirmRows, finishResync } from './resync.js';

// A newer server may have tables that this release lacks.
const known = (lists) => Object.entries(lists).filter(([table]) => table in TABLES);

const entriesOf = async (tx, table) => {
  const entries = await tx.all('SELECT rowId, state, reason FROM outbox WHERE tableName = ?', [
    table,
  ]);
  return new Map(entries.map((entry) => [entry.rowId, entry]));
};

/** Gives the rows that may be stored. A pending row is never overwritten; a rejected one is kept first. */
const makeRoom = async (tx, table, rows, entries) => {
  for (const theirs of rows.filter(({ id }) => entries.get(id)?.state === 'rejected')) {
    const row = await findRow(tx, table, theirs.id);
    if (row.deleted !== theirs.deleted || changedFields(table, row, theirs).length) {
      const reason = JSON.parse(entries.get(row.id).reason);
      await keepEdits(tx, [{ table, kind: 'rejected', row, reason }]);
    }
    await clearEntries(tx, table, [row.id]);
    entries.delete(row.id);
  }
  return rows.filter(({ id }) => !entries.has(id));
};

const storeTable = async (tx, table, text, { resync, ...owner }) => {
  const entries = await entriesOf(tx, table);
  if (!entries.size && !resync) return storeRows(tx, table, text);
  const sent = JSON.parse(text);
  const ids = sent.map(({ id }) => id);
  if (resync) await confirmRows(tx, table, ids);
  const free = await makeRoom(tx, table, sent, entries);
  const rows = resync === 'restored' ? await compareWithBackup(tx, table, free, owner) : free;
  return storeRows(tx, table, JSON.stringify(rows));
};

const storePage = async (tx, { memberId, deviceId }, page) => {
  const member = { id: memberId, role: page.role };
  const isFirstDownload = !(await readLocalValue(tx, 'downloaded'));
  if (isFirstDownload && page.more) await deferIndexes(tx);
  if (page.restart) await beginResync(tx, page.restart, deviceId);
  const resync = await readLocalValue(tx, 'resync');
  for (const [table, text] of known(page.tables)) {
    await storeTable(tx, table, text, { resync, member, deviceId });
  }
  for (const [table, ids] of known(page.dropped)) {
    const entries = await entriesOf(tx, table);
    const gone = ids.filter((id) => !entries.has(id));
    await dropRows(tx, table, gone);
  }
  await keepNotices(tx, page.notices);
  await writeLocalValue(tx, 'cursor', page.cursor);
  if (page.more) return;
  if (resync) await finishResync(tx, resync, member);
  if (!isFirstDownload) return;
  await buildDeferredIndexes(tx);
  await writeLocalValue(tx, 'downloaded', true);
};

/**
 * Pulls to the end. Each page commits with its cursor, so an interrupted pull resumes where it was.
 * Gives whether it had to start from the beginning.
 */
export const pull = async (workspace, pace, onProgress) => {
  const fetchAfter = (cursor) => pace.time(() => pullPage(workspace, cursor, pace.bytes()));
  const store = async (page) => {
    await workspace.db.transaction((tx) => storePage(tx, workspace, page));
    if (page.more) onProgress(page.progress);
  };
  const since = await readLocalValue(workspace.db, 'cursor');
  let page = await fetchAfter(since);
  if (page.cursor === since && !page.restart) return false;
  let restarted = false;
  while (page) {
    const current = page;
    // The next page travels while this one is stored.
    const [next, stored] = await Promise.allSettled([
      current.more ? fetchAfter(current.cursor) : null,
      store(current),
    ]);
    if (stored.reason) throw stored.reason;
    if (next.reason) throw next.reason;
    restarted ||= Boolean(current.restart);
    page = next.value;
  }
  return restarted;
};
