import Problem from '../../rules/problem.js';
import { changedFields } from '../../rules/sync.js';
import { TABLES } from '../../rules/tables/index.js';
import { describeError } from '../problems.js';
import { applyChange } from './applyChange.js';
import { mayRead } from './audience.js';
import { readCursor, writeCursor } from './cursor.js';
import { openLedger } from './ledger.js';
import { readChange } from './readChange.js';

const UUID_LIKE = /^[0-9a-f-]{36}$/;

// Past this, a request is refused whole: finding each fault would hold up everyone else's.
const MOST_FAULTS = 20_000;

/** Reads a request's changes. One that cannot be read keeps its place, with its `error`. */
export const readChanges = (inputs, orgId) => {
  let faults = 0;
  return inputs.map((input) => {
    try {
      return readChange(input, orgId);
    } catch (error) {
      faults += error.details?.count ?? 0;
      if (faults > MOST_FAULTS) throw new Problem('bad_request');
      const id = input?.row?.id;
      const isNamed =
        typeof input?.table === 'string' &&
        Object.hasOwn(TABLES, input.table) &&
        typeof id === 'string' &&
        UUID_LIKE.test(id);
      return { error, ...(isNamed && { table: input.table, row: { id } }) };
    }
  });
};

const preload = async (ledger, pushes) => {
  const ids = Object.fromEntries(Object.keys(TABLES).map((table) => [table, new Set()]));
  for (const { memberId, changes } of pushes) {
    ids.members.add(memberId);
    for (const { table, row } of changes.filter((change) => change.table)) {
      ids[table].add(row.id);
      for (const [field, target] of Object.entries(TABLES[table].refs)) {
        if (typeof row[field] === 'string') ids[target].add(row[field]);
      }
    }
  }
  for (const [table, wanted] of Object.entries(ids)) {
    if (wanted.size) await ledger.load(table, wanted);
  }
};

const isAsSent = (table, row, sent) =>
  row === sent ||
  (row.updatedAt === sent.updatedAt &&
    row.deviceId === sent.deviceId &&
    row.deletionId === sent.deletionId &&
    !changedFields(table, row, sent).length);

/** What the sender must hold in place of the row that it sent: `row`, or nothing if it is `hidden`. */
const serverSide = async (ledger, { table, row: sent }, member, accepted) => {
  const entry = table && (await ledger.entry(table, sent.id));
  if (!entry) return null;
  if (!mayRead(member, entry)) return { hidden: true };
  return accepted && isAsSent(table, entry.row, sent) ? null : { row: entry.row };
};

const applyPush = async (ledger, { memberId, editor, since, changes, now, onFault }) => {
  // Read again under the lock: a role may have changed while a slow request was arriving.
  const member = await ledger.get('members', memberId);
  if (!member?.active) throw new Problem('not_a_member');
  const { org } = ledger;
  const cursor = readCursor(org, member, since);
  if (cursor.restart === 'restored') throw new Problem('server_restored');
  const sender = { member, editor, now, seenSeq: cursor.seq };
  const seqBefore = org.seq;

  const results = [];
  for (const change of changes) {
    try {
      if (change.error) throw change.error;
      results.push({
        status: 200,
        ...(await ledger.attempt(() => applyChange(ledger, change, sender))),
      });
    } catch (error) {
      if (!(error instanceof Problem)) onFault(error);
      results.push(describeError(error));
    }
  }
  let allAsSent = true;
  for (const [i, change] of changes.entries()) {
    const accepted = results[i].status === 200 && !results[i].outcome;
    const instead = await serverSide(ledger, change, member, accepted);
    Object.assign(results[i], instead);
    allAsSent &&=
      accepted && !instead && (await ledger.entry(change.table, change.row.id)).seq > seqBefore;
  }
  // A device must hear that its edit lost no later than it is given the row that replaces it.
  if (results.some(({ row, hidden }) => row || hidden)) {
    return { results, notices: await ledger.noticesFor(sender, cursor.seq) };
  }
  // A device that was up to date, and whose rows are all that is new, need not pull them back.
  const isCurrent = allAsSent && cursor.seq === seqBefore && org.seq === seqBefore + changes.length;
  return { results, ...(isCurrent && { cursor: writeCursor(org, member, org.seq) }) };
};

/** Applies several pushes to one organisation in one transaction. Settles each, as `allSettled` does. */
export const applyPushes = (db, orgId, pushes) =>
  db.transaction().execute(async (trx) => {
    const ledger = await openLedger(trx, orgId);
    await preload(ledger, pushes);
    const outcomes = [];
    for (const push of pushes) {
      try {
        outcomes.push({ value: await applyPush(ledger, push) });
      } catch (reason) {
        if (!(reason instanceof Problem)) throw reason;
        outcomes.push({ reason });
      }
    }
    await ledger.flush();
    return outcomes;
  });
