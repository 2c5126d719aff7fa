import { idSeries, newId } from '../../rules/ids.js';
import { linksUnder } from '../../rules/sync.js';
import { TABLES } from '../../rules/tables/index.js';
import { readLocalValue, writeLocalValue } from './localValues.js';
import { markPending } from './outbox.js';
import { findRows, LIST, writeRows } from './rows.js';

const after = (stamp) => (stamp ? Date.parse(stamp) + 1 : 0);

/** The next stamp: never before this device's last one, nor before the rows that it edits. */
const nextStamp = async (tx, now, storedRows) => {
  const latest = storedRows.reduce(
    (stamp, row) => (row.updatedAt > stamp ? row.updatedAt : stamp),
    (await readLocalValue(tx, 'lastStamp')) ?? '',
  );
  const stamp = new Date(Math.max(now, after(latest))).toISOString();
  await writeLocalValue(tx, 'lastStamp', stamp);
  return stamp;
};

const idsWhere = async (tx, table, condition, params) =>
  (await tx.all(`SELECT id FROM ${table} WHERE ${condition}`, params)).map(({ id }) => id);

/** Adds `save`, `remove` and `restore` to a transaction. Rows and their outbox entries commit together. */
export const withChanges = (tx, { orgId, deviceId, now }) => {
  const put = async (table, patches) => {
    if (!patches.length) return [];
    const named = patches.map(({ id }) => id).filter(Boolean);
    const stored = named.length ? await findRows(tx, table, named) : [];
    const storedById = new Map(stored.map((row) => [row.id, row]));
    const updatedAt = await nextStamp(tx, now(), stored);
    const nextId = idSeries();
    const ids = patches.map(({ id }) => id ?? nextId());
    const stamp = { orgId, deviceId, updatedAt };
    const { parseRows } = TABLES[table];
    // Rows that are all new, as in an import, need no merging, and their ids no checking.
    const rows = named.length
      ? parseRows(
          patches.map((patch, i) => ({ ...storedById.get(patch.id), ...patch, id: ids[i] })),
          stamp,
        )
      : parseRows(patches, { ...stamp, id: ids[0] });
    for (let i = 0; i < ids.length; i += 1) rows[i].id = ids[i];
    await writeRows(tx, table, rows);
    const bases = ids.map((id) => [id, storedById.get(id)?.updatedAt ?? null]);
    await markPending(tx, table, bases);
    return rows;
  };

  // `deviceId` names the device of the row's content, which a delete or restore leaves alone.
  const setTombstones = async (table, ids, deletionId, restores) => {
    if (!ids.length) return;
    const list = JSON.stringify(ids);
    const stored = await tx.all(`SELECT id, updatedAt FROM ${table} WHERE id IN ${LIST}`, [list]);
    await tx.run(
      `UPDATE ${table} SET deleted = ?, deletionId = ?, updatedAt = ? WHERE id IN ${LIST}`,
      [Number(deletionId !== null), deletionId, await nextStamp(tx, now(), stored), list],
    );
    tx.touch(table);
    const bases = stored.map(({ id, updatedAt }) => [id, updatedAt]);
    await markPending(tx, table, bases, { edited: false, restores });
  };

  const remove = async (table, ids, deletionId = newId()) => {
    if (!ids.length) return deletionId;
    await setTombstones(table, ids, deletionId);
    for (const link of linksUnder(table)) {
      const condition = `deleted = 0 AND ${link.field} IN ${LIST}`;
      const below = await idsWhere(tx, link.table, condition, [JSON.stringify(ids)]);
      await remove(link.table, below, deletionId);
    }
    return deletionId;
  };

  return {
    ...tx,
    /** Creates rows, or lays the given fields over the stored ones. Takes and returns one or a list. */
    save: async (table, patch) =>
      Array.isArray(patch) ? put(table, patch) : (await put(table, [patch]))[0],
    /** Soft-deletes rows and all that lies under them. Returns the id of the deletion. */
    remove,
    /** Undoes one deletion. */
    restore: async (deletionId) => {
      for (const table of Object.keys(TABLES)) {
        const ids = await idsWhere(tx, table, 'deleted = 1 AND deletionId = ?', [deletionId]);
        await setTombstones(table, ids, null, deletionId);
      }
    },
  };
};
