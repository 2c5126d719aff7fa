import Problem from '../../rules/problem.js';
import { TABLES } from '../../rules/tables/index.js';
import { describeError, parseInput } from '../problems.js';
import { readRow, writeRow } from '../store/rows.js';

const PAGE_ROWS = 2000;

const applyChange = async (trx, member, change) => {
  const table = TABLES[change.table];
  const row = { ...parseInput(table.schema, change.row), orgId: member.orgId };
  const stored = await readRow(trx, member.orgId, table.name, row.id);
  if (!table.canWrite(member, row, stored)) throw new Problem('not_allowed');
  const wins = stored?.deleted
    ? change.restores === stored.deletionId
    : !stored || row.deleted || row.updatedAt >= stored.updatedAt;
  await writeRow(trx, table.name, wins ? row : stored);
  return { status: 200 };
};

const syncRoutes = async (app, { db, guards }) => {
  app.post(
    '/sync/push',
    { onRequest: guards.member, bodyLimit: 16 * 2 ** 20 },
    ({ body, member }) =>
      db.transaction().execute(async (trx) => {
        const results = [];
        for (const change of body.changes) {
          results.push(await applyChange(trx, member, change).catch(describeError));
        }
        return { results };
      }),
  );

  app.get('/sync/pull', { onRequest: guards.member }, async ({ query, member }) => {
    const since = Number(query.since ?? 0);
    const page = await db
      .selectFrom('rows')
      .selectAll()
      .where('orgId', '=', member.orgId)
      .where('seq', '>', since)
      .orderBy('seq')
      .limit(PAGE_ROWS)
      .execute();
    const tables = {};
    for (const { tableName, body } of page) {
      const row = JSON.parse(body);
      tables[tableName] ??= [];
      if (TABLES[tableName].canRead(member, row)) tables[tableName].push(row);
    }
    return { tables, cursor: String(page.at(-1)?.seq ?? since), more: page.length === PAGE_ROWS };
  });
};

export default syncRoutes;
