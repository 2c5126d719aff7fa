import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import Sqlite from 'better-sqlite3';
import { TABLES } from '../../rules/tables/index.js';
import serverMigrations from '../../server/migrations/index.js';
import { databaseFile } from '../../server/store/open.js';
import { listOrganisations, signIn } from '../../src/api/accounts.js';
import { openDatabase } from '../../src/models/database.js';
import appMigrations from '../../src/models/migrations/index.js';
import { selectRows } from '../../src/models/rows.js';
import { clientOf, openDevice, PASSWORD } from '../support/people.js';
import { scratchFolder, startServer } from '../support/server.js';
import sqliteDriver from '../../src/platform/database.node.js';

const FOLDER = 'test/fixtures/stored';
const names = fs.readdirSync(FOLDER).flatMap((file) => file.match(/.+(?=\.sqlite$)/) ?? []);

const copyOf = (t, name) => {
  const dataDir = scratchFolder();
  t.after(() => fs.rmSync(dataDir, { recursive: true }));
  fs.copyFileSync(`${FOLDER}/${name}.sqlite`, databaseFile(dataDir));
  return { dataDir, stored: JSON.parse(fs.readFileSync(`${FOLDER}/${name}.json`)) };
};

const assertWhole = ({ dataDir, stored }) => {
  const sqlite = new Sqlite(databaseFile(dataDir));
  for (const [table, rows] of Object.entries(stored)) {
    const columns = rows.length ? Object.keys(rows[0]).map((column) => `"${column}"`) : '*';
    const found = sqlite.prepare(`SELECT ${columns} FROM ${table}`).all();
    assert.deepEqual(new Set(found), new Set(rows), table);
  }
  sqlite.close();
};

test('today’s formats have fixtures (node scripts/storeFixtures.js writes them)', () => {
  assert.ok(names.includes(`app-${appMigrations.length}`));
  assert.ok(names.includes(`server-${Object.keys(serverMigrations).length}`));
});

for (const name of names.filter((fixture) => fixture.startsWith('app'))) {
  test(`${name} opens whole, with its pending work, and every row is valid`, async (t) => {
    const copy = copyOf(t, name);
    const db = await openDatabase(sqliteDriver(databaseFile(copy.dataDir)));
    for (const { name: table, schema } of Object.values(TABLES)) {
      for (const row of await selectRows(db, table, `SELECT * FROM ${table}`))
        assert.ifError(schema.safeParse(row).error);
    }
    await db.close();
    assert.ok(copy.stored.outbox.length > 0);
    assertWhole(copy);
  });
}

for (const name of names.filter((fixture) => fixture.startsWith('server'))) {
  test(`${name} opens whole, signs its user in and serves every record`, async (t) => {
    const copy = copyOf(t, name);
    const server = await startServer({
      dataDir: copy.dataDir,
      inMemory: false,
      databaseUrl: undefined,
    });
    t.after(server.close);
    assertWhole(copy);
    const api = clientOf(server.url);
    await signIn(api, { email: copy.stored.users[0].email, password: PASSWORD });
    const [{ id: orgId, memberId }] = await listOrganisations(api);
    const { db } = await openDevice({ api, orgId, memberId });
    const records = copy.stored.rows.filter(({ tableName }) => tableName === 'records');
    assert.deepEqual(await db.get('SELECT count(*) AS n FROM records'), { n: records.length });
  });
}
