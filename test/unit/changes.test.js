import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newId } from '../../rules/ids.js';
import { TABLES } from '../../rules/tables/index.js';
import { dropRows, findRow, selectRows, storeRows } from '../../src/models/rows.js';
import localWorkspace from '../support/localWorkspace.js';

const pendingCount = async ({ db }) => (await db.get('SELECT count(*) AS n FROM outbox')).n;

test('the migrations give each table every declared column', async () => {
  const { db } = await localWorkspace();
  for (const { name, columns } of Object.values(TABLES)) {
    const stored = (await db.all(`PRAGMA table_info(${name})`)).map((column) => column.name);
    assert.deepEqual(
      columns.filter((column) => !stored.includes(column)),
      [],
      name,
    );
  }
});

test('a row and its pending mark commit together or not at all', async () => {
  const workspace = await localWorkspace();
  const failing = workspace.write(async (tx) => {
    await tx.save('assets', { level: 'farm', name: 'Home' });
    throw new Error('killed');
  });
  await assert.rejects(failing, /killed/);
  assert.deepEqual(await workspace.db.all('SELECT id FROM assets'), []);
  assert.equal(await pendingCount(workspace), 0);

  const farm = await workspace.write((tx) => tx.save('assets', { level: 'farm', name: '007' }));
  assert.deepEqual(await findRow(workspace.db, 'assets', farm.id), farm);
  assert.equal(await pendingCount(workspace), 1);
});

test('stamps never run backwards when the clock does', async () => {
  let time = Date.parse('2026-06-01T12:00:00Z');
  const workspace = await localWorkspace({ now: () => time });
  const first = await workspace.write((tx) => tx.save('assets', { level: 'farm', name: 'Home' }));
  time -= 86_400_000;
  const second = await workspace.write((tx) => tx.save('assets', { id: first.id, name: 'Hill' }));
  assert.ok(second.updatedAt > first.updatedAt);
});

test('a restore undoes its own deletion and no earlier one', async () => {
  const workspace = await localWorkspace();
  await workspace.write(async (tx) => {
    const farm = await tx.save('assets', { level: 'farm', name: 'Home' });
    const field = (name) => ({ level: 'field', name, parentId: farm.id });
    const [gone] = await tx.save('assets', [field('Gone'), field('Kept')]);
    await tx.remove('assets', [gone.id]);
    const deletionId = await tx.remove('assets', [farm.id]);
    assert.deepEqual(await tx.all('SELECT name FROM assets WHERE deleted = 0'), []);
    await tx.restore(deletionId);
  });
  const live = await workspace.db.all('SELECT name FROM assets WHERE deleted = 0 ORDER BY name');
  assert.deepEqual(live, [{ name: 'Home' }, { name: 'Kept' }]);
});

test('rows saved together are each checked, and stored as they are returned', async () => {
  const workspace = await localWorkspace();
  const save = (rows) => workspace.write((tx) => tx.save('assets', rows));
  const patches = Array.from({ length: 1700 }, (_, i) => ({
    level: 'farm',
    name: ` ${i % 7} `,
    west: i / 3,
    properties: i % 2 ? { i } : undefined,
  }));
  const rows = await save(patches);
  assert.deepEqual([rows[8].name, rows[8].properties], ['1', null]);
  assert.deepEqual(
    await selectRows(workspace.db, 'assets', 'SELECT * FROM assets ORDER BY west'),
    rows,
  );
  await assert.rejects(
    save([...patches, { level: 'farm', name: ' ' }]),
    ({ issues }) => issues[0].path[0] === 'name',
  );
});

test('one bad number among many rows refuses them all', async () => {
  const workspace = await localWorkspace();
  const refusal = (table, row, column, bad) =>
    assert.rejects(
      workspace.write((tx) =>
        tx.save(
          table,
          [1, bad, 3].map((value) => ({ ...row, [column]: value })),
        ),
      ),
      ({ issues }) => issues[0].path[0] === column,
    );
  for (const bad of [-1, NaN, Infinity, '2'])
    await refusal('assets', { level: 'farm', name: 'A' }, 'areaHa', bad);
  const pack = { name: 'A', minZoom: 1, maxZoom: 2, bounds: [0, 0, 1, 1] };
  await refusal('tilePacks', pack, 'bytes', 1.5);
  assert.equal(await pendingCount(workspace), 0);
});

test('the season index hears of each asset that is saved or downloaded', async () => {
  const workspace = await localWorkspace();
  const { db } = workspace;
  const takeStale = async () =>
    (await db.all('DELETE FROM staleAssets RETURNING id')).map(({ id }) => id).sort();
  const farms = ['A', 'B'].map((name) => ({ level: 'farm', name }));
  const [a, b] = await workspace.write((tx) => tx.save('assets', farms));
  assert.deepEqual(await takeStale(), [a.id, b.id].sort());
  await db.transaction((tx) => dropRows(tx, 'assets', [b.id]));
  await takeStale();
  const added = { ...b, id: newId() };
  await db.transaction((tx) => storeRows(tx, 'assets', JSON.stringify([added, a])));
  assert.deepEqual(await takeStale(), [a.id, added.id].sort());
});
