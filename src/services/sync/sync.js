import { TABLES } from '../../../rules/tables/index.js';
import { readLocalValue, writeLocalValue } from '../../models/localValues.js';
import { findRows, storeRows } from '../../models/rows.js';

const push = async ({ db, api, orgId }) => {
  for (const table of Object.keys(TABLES)) {
    const entries = await db.all(
      "SELECT * FROM outbox WHERE state = 'pending' AND tableName = ? ORDER BY rowid",
      [table],
    );
    if (!entries.length) continue;
    const rows = await findRows(
      db,
      table,
      entries.map(({ rowId }) => rowId),
    );
    const byId = new Map(rows.map((row) => [row.id, row]));
    const changes = entries.map(({ rowId, restores }) => ({
      table,
      row: byId.get(rowId),
      restores,
    }));
    const { results } = await api.request({
      method: 'POST',
      url: '/sync/push',
      params: { orgId },
      data: { changes },
    });
    await db.transaction(async (tx) => {
      for (const [i, { rowId, revision }] of entries.entries()) {
        const verb =
          results[i].status === 200 ? 'DELETE FROM outbox' : "UPDATE outbox SET state = 'rejected'";
        await tx.run(`${verb} WHERE tableName = ? AND rowId = ? AND revision = ?`, [
          table,
          rowId,
          revision,
        ]);
      }
      tx.touch('outbox');
    });
  }
};

const pull = async ({ db, api, orgId }) => {
  for (let more = true; more;) {
    const since = await readLocalValue(db, 'cursor');
    const page = await api.request({ url: '/sync/pull', params: { orgId, since } });
    await db.transaction(async (tx) => {
      const pending = new Set((await tx.all('SELECT rowId FROM outbox')).map(({ rowId }) => rowId));
      for (const [table, rows] of Object.entries(page.tables)) {
        await storeRows(tx, table, JSON.stringify(rows.filter(({ id }) => !pending.has(id))));
      }
      await writeLocalValue(tx, 'cursor', page.cursor);
      if (!page.more) await writeLocalValue(tx, 'downloaded', true);
    });
    more = page.more;
  }
};

/** One round of sync: push, then pull. */
export const syncOnce = async (workspace) => {
  await push(workspace);
  await pull(workspace);
};
