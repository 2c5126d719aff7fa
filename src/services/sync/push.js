import Problem from '../../../rules/problem.js';
import { SYNC_LIMITS } from '../../../rules/sync.js';
import { pushChanges } from '../../api/sync.js';
import { keepNotices } from '../../models/keptEdits.js';
import { readLocalValue, writeLocalValue } from '../../models/localValues.js';
import { findEntries, listPushOrder } from '../../models/outbox.js';
import { findRows } from '../../models/rows.js';
import { acknowledge } from './acknowledge.js';

// Rows are read this many at a time, so that a batch of large shapes never sits in memory whole.
const READ_ROWS = 250;
// Refusals of a whole request that one of its rows may have caused.
const ROW_FAULTS = ['bad_request', 'too_large', 'invalid', 'not_allowed'];

const changeOf = ({ tableName: table, state, base, edited, restores }, row) =>
  state === 'withdrawn'
    ? { table, row: { id: row.id }, withdrawn: true }
    : { table, row, base, edited: Boolean(edited), restores: restores ? restores.split(' ') : [] };

const readChanges = async (tx, order) => {
  const changes = new Map();
  for (const table of new Set(order.map(({ tableName }) => tableName))) {
    const ids = order.filter(({ tableName }) => tableName === table).map(({ rowId }) => rowId);
    const rows = new Map((await findRows(tx, table, ids)).map((row) => [row.id, row]));
    for (const entry of await findEntries(tx, table, ids)) {
      const row = rows.get(entry.rowId) ?? { id: entry.rowId };
      const text = JSON.stringify(changeOf(entry, row));
      changes.set(table + entry.rowId, { entry, row, text });
    }
  }
  return order
    .map((place) => ({ place, ...changes.get(place.tableName + place.rowId) }))
    .filter(({ entry }) => entry);
};

const readBatch = async (tx, order, maxBytes) => {
  const batch = [];
  let bytes = 0;
  for (let i = 0; i < Math.min(order.length, SYNC_LIMITS.pushRows); i += READ_ROWS) {
    for (const change of await readChanges(tx, order.slice(i, i + READ_ROWS))) {
      bytes += change.text.length;
      if (batch.length && bytes > maxBytes) return batch;
      batch.push(change);
    }
  }
  return batch;
};

/** Sends a batch and applies the reply. Gives the rows that met a fault of the server's. */
const send = async (workspace, pace, batch) => {
  const since = await readLocalValue(workspace.db, 'cursor');
  const texts = batch.map(({ text }) => text);
  let reply;
  try {
    reply = await pace.time(() => pushChanges(workspace, since, texts));
  } catch (error) {
    if (!ROW_FAULTS.includes(error.code)) throw error;
    if (batch.length > 1) {
      const half = batch.length / 2;
      const faults = await send(workspace, pace, batch.slice(0, half));
      return [...faults, ...(await send(workspace, pace, batch.slice(half)))];
    }
    if (batch[0].entry.state === 'withdrawn') throw error;
    reply = { results: [{ ...error.details, code: error.code }] };
  }
  const answers = batch.map((change, i) => ({ ...change, result: reply.results[i] }));
  await workspace.db.transaction(async (tx) => {
    await acknowledge(tx, answers);
    await keepNotices(tx, reply.notices);
    if (reply.cursor) await writeLocalValue(tx, 'cursor', reply.cursor);
  });
  return answers.filter(({ result }) => result.status >= 500);
};

/** Pushes all that is pending, in batches. A row that the server fails on holds up no other. */
export const push = async (workspace, pace) => {
  const faults = new Set();
  let [order, orderedAt] = [[], undefined];
  const nextBatch = async (tx) => {
    // A save during the push may have given a waiting row a new parent, which must go first.
    const lastSave = await readLocalValue(tx, 'lastStamp');
    if (lastSave !== orderedAt) {
      order = (await listPushOrder(tx)).filter(({ rowId }) => !faults.has(rowId));
      orderedAt = lastSave;
    }
    const batch = await readBatch(tx, order, pace.bytes());
    order = order.slice(order.indexOf(batch.at(-1)?.place) + 1);
    return batch;
  };
  for (;;) {
    const batch = await workspace.db.transaction(nextBatch);
    if (!batch.length) break;
    for (const { entry } of await send(workspace, pace, batch)) faults.add(entry.rowId);
  }
  if (faults.size) throw new Problem('server_fault', { status: 500 });
};
