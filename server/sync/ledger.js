import { newId } from '../../rules/ids.js';
import { linksUnder, stampAfter } from '../../rules/sync.js';
import { TABLES } from '../../rules/tables/index.js';
import { openNotices, readNotices, writeNotices } from '../store/notices.js';
import { lockOrg, readEntries, writeEntries } from '../store/rows.js';
import { audienceOf, joinAudiences } from './audience.js';

/**
 * One organisation's rows, locked for one transaction. Reads are cached, and writes wait for
 * `flush`, so that a thousand changes cost a few statements.
 */
export const openLedger = async (trx, orgId) => {
  const org = await lockOrg(trx, orgId);
  const firstSeq = org.seq;
  // By table, then id. Null stands for a row known not to exist.
  const cache = Object.fromEntries(Object.keys(TABLES).map((table) => [table, new Map()]));
  const notices = [];
  let undoSteps = [];

  const nextSeq = () => {
    org.seq += 1;
    return org.seq;
  };

  const load = async (table, ids) => {
    const unknown = [...new Set(ids)].filter((id) => !cache[table].has(id));
    const found = await readEntries(trx, orgId, table, 'id', unknown);
    for (const id of unknown) cache[table].set(id, null);
    for (const entry of found) cache[table].set(entry.row.id, entry);
  };

  const entry = async (table, id) => {
    if (!cache[table].has(id)) await load(table, [id]);
    return cache[table].get(id);
  };

  const entriesWhere = async (table, field, values) => {
    for (const found of await readEntries(trx, orgId, table, field, values)) {
      if (!cache[table].has(found.row.id)) cache[table].set(found.row.id, found);
    }
    const wanted = new Set(values);
    return [...cache[table].values()].filter((each) => each && wanted.has(each.row[field]));
  };

  const put = async (table, row, history) => {
    const before = cache[table].get(row.id);
    const { followsParent, refs, under } = TABLES[table];
    const parent = followsParent ? await entry(refs[under[0]], row[under[0]]) : null;
    const audience = audienceOf(table, row, parent?.audience);
    const moved = Boolean(before) && before.audience !== audience;
    cache[table].set(row.id, {
      table,
      row,
      body: history?.body,
      seq: nextSeq(),
      audience,
      pastAudience: moved
        ? joinAudiences(before.pastAudience, before.audience)
        : (before?.pastAudience ?? ''),
      editedAt: history?.editedAt ?? before.editedAt,
      editor: history?.editor ?? before.editor,
      receipts: history?.receipts ?? before.receipts,
    });
    undoSteps.push(() => cache[table].set(row.id, before));
    if (!moved) return;
    // What follows the row takes a new place in the order, and so arrives or is dropped with it.
    for (const link of linksUnder(table).filter((each) => TABLES[each.table].followsParent)) {
      for (const child of await entriesWhere(link.table, link.field, [row.id])) {
        await put(link.table, child.row);
      }
    }
  };

  return {
    org,
    load,
    entry,
    entriesWhere,
    put,
    /** A stored row, even if deleted, or undefined. */
    get: async (table, id) => (await entry(table, id))?.row,
    /** The rows that are not deleted and whose `field` is `value`. */
    where: async (table, field, value) =>
      (await entriesWhere(table, field, [value]))
        .map(({ row }) => row)
        .filter((row) => !row.deleted),
    /** Changes a stored row on the server's own account. A person's edit of it still wins. */
    amend: async (table, id, fields) => {
      const { row } = await entry(table, id);
      await put(table, { ...row, ...fields, updatedAt: stampAfter(row.updatedAt) });
    },
    /** Keeps an entry's version of its row for the device that wrote it, which pulls it. */
    notify: ({ table, row, editor, audience }, kind, byMemberId) => {
      if (!editor) return;
      const body = JSON.stringify({ id: newId(), table, kind, byMemberId, row, audience });
      notices.push({ orgId, editor, seq: nextSeq(), body });
      undoSteps.push(() => notices.pop());
    },
    /** A device's notices since a place in the order, those of this transaction included. */
    noticesFor: async (sender, afterSeq) => [
      ...(await readNotices(trx, sender, afterSeq, firstSeq)),
      ...openNotices(notices, sender),
    ],
    /** Runs `work`, and takes back what it wrote if it throws. */
    attempt: async (work) => {
      const { seq } = org;
      undoSteps = [];
      try {
        return await work();
      } catch (error) {
        undoSteps.reverse().forEach((undo) => undo());
        org.seq = seq;
        throw error;
      }
    },
    flush: async () => {
      if (org.seq === firstSeq) return;
      const entries = Object.values(cache).flatMap((table) => [...table.values()]);
      await writeEntries(
        trx,
        entries.filter((each) => each?.seq > firstSeq),
      );
      await writeNotices(trx, notices);
      await lockOrg(trx, orgId, org.seq - firstSeq);
    },
  };
};
