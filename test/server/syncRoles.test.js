import assert from 'node:assert/strict';
import diagnostics from 'node:diagnostics_channel';
import { test } from 'node:test';
import { newId } from '../../rules/ids.js';
import { TABLES } from '../../rules/tables/index.js';
import { dayId } from '../../rules/weather/days.js';
import { writeOwnRow } from '../../server/store/rows.js';
import { fieldRow, FORM, photoBytes, photoRow, recordRow, timeRow, workRow } from '../sync/farm.js';
import { scenesOnOneServer } from '../sync/scene.js';

// Every route that the server registers, so that a new one is tested without being listed.
const allRoutes = [];
diagnostics.subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', (route) => {
    allRoutes.push(route);
  }),
);
const newScene = scenesOnOneServer();

// What each role may do to a row: Create, Read, Update, Delete. A worker's `own` row is one that they
// wrote or are assigned to. The admin's column holds for the manager too unless one is given.
const RIGHTS = {
  organisations: { admin: '-RU-', manager: '-R--', own: '-R--', others: '-R--' },
  members: { admin: '-R--', own: '-R--', others: '-R--' },
  assets: { admin: 'CRUD', own: '-R--', others: '-R--' },
  earlierShapes: { admin: 'CRUD', own: '-R--', others: '-R--' },
  tilePacks: { admin: 'CRUD', own: '-R--', others: '-R--' },
  templates: { admin: 'CRUD', manager: '-R--', own: '-R--', others: '-R--' },
  templateVersions: { admin: 'CR--', manager: '-R--', own: '-R--', others: '-R--' },
  equipment: { admin: 'CRUD', own: '-R--', others: '-R--' },
  sensors: { admin: 'CRUD', own: '-R--', others: '-R--' },
  sensorReadings: { admin: 'CRUD', own: '-R--', others: '-R--' },
  dailyWeather: { admin: 'CRUD', own: '-R--', others: '-R--' },
  gddSettings: { admin: 'CRUD', own: '-R--', others: '-R--' },
  rapidSessions: { admin: 'CRUD', own: 'CRUD', others: '-R--' },
  rapidPoints: { admin: 'CRUD', own: 'CRUD', others: '-R--' },
  records: { admin: 'CRUD', own: 'CRUD', others: '-R--' },
  recordEdits: { admin: 'CRUD', own: 'CRUD', others: '-R--' },
  photos: { admin: 'CRUD', own: 'CRUD', others: '-R--' },
  workOrders: { admin: 'CRUD', own: '-RU-', others: '----' },
  timeEntries: { admin: 'CRUD', own: 'CRUD', others: '----' },
};

const AT = '2026-05-01T08:00:00.000Z';
const CHANGES = {
  members: { role: 'admin', displayName: 'Changed' },
  earlierShapes: { replacedAt: '2026-05-02T08:00:00.000Z' },
  sensorReadings: { value: 2 },
  dailyWeather: { tMaxC: 21 },
  gddSettings: { baseC: 5 },
  rapidSessions: { endedAt: AT },
  rapidPoints: { skipped: true },
  records: { notes: 'Changed' },
  recordEdits: { editedAt: '2026-05-02T08:00:00.000Z' },
  photos: { fieldPath: 'changed' },
  workOrders: { status: 'done' },
  timeEntries: { start: AT },
};

/** A valid new row of each table, as `by` would write it, under the rows `made` for `owner`. */
const contentOf = ({ plot, version, worker }, by, made, owner = worker) => {
  const [{ device }, authorId, stationId] = [by, by.memberId, newId()];
  const { templateId } = version;
  return {
    organisations: { name: 'Another', unitSystem: 'metric', createdAt: AT },
    members: { userId: newId(), displayName: 'Test admin', role: 'admin', active: true },
    assets: { level: 'farm', name: 'Farm' },
    earlierShapes: { ...fieldRow(), assetId: plot.id, replacedAt: AT, replacedBy: authorId },
    tilePacks: { name: 'Imagery', bytes: 1, minZoom: 1, maxZoom: 2, bounds: [0, 0, 1, 1] },
    templates: FORM,
    templateVersions: { ...FORM, templateId, version: 2, publishedAt: AT },
    equipment: { name: 'Sprayer' },
    sensors: { assetId: plot.id, name: 'Mast', metric: 'humidity', unit: '%' },
    sensorReadings: { sensorId: made.sensors?.id, at: AT, value: 1 },
    dailyWeather: {
      id: dayId(by.orgId, stationId, '2026-05-01'),
      stationId,
      date: '2026-05-01',
      tMaxC: 20,
      tMinC: 10,
    },
    gddSettings: {},
    rapidSessions: { assetId: plot.id, templateId, authorId, mode: 'scout', startedAt: AT },
    rapidPoints: { sessionId: made.rapidSessions?.id, authorId, number: 1, lat: 42, lon: -93 },
    records: recordRow(device, version, plot.id),
    recordEdits: { recordId: made.records?.id, authorId, editedAt: AT, changes: [] },
    photos: photoRow(device, made.records?.id, photoBytes('leaf').hash),
    workOrders: workRow(device, [owner.memberId]),
    timeEntries: timeRow(device, made.workOrders?.id),
  };
};

const push = async (phone, table, fields, orgId = phone.orgId) => {
  const stamp = { updatedAt: new Date(phone.device.now()).toISOString(), deviceId: 'test' };
  const changes = [{ table, row: { id: newId(), orgId, ...fields, ...stamp } }];
  const request = { method: 'POST', url: '/sync/push', data: { changes } };
  return { ...(await phone.request(request)).results[0], sent: changes[0].row };
};

/** One stored row of each table: the worker's own, where a worker can have one. */
const fillTables = async (scene) => {
  const { admin, worker, stored } = scene;
  const made = {
    organisations: await stored('organisations', admin.orgId),
    members: await stored('members', worker.memberId),
  };
  for (const table of Object.keys(TABLES).filter((name) => !made[name])) {
    const by = RIGHTS[table].own.startsWith('C') ? worker : admin;
    const { status, sent } = await push(by, table, contentOf(scene, by, made)[table]);
    assert.equal(status, 200, table);
    made[table] = await stored(table, sent.id);
  }
  // Its time entry has started it.
  return { ...made, workOrders: await stored('workOrders', made.workOrders.id) };
};

test('every table has its rights written down here', () => {
  assert.deepEqual(Object.keys(RIGHTS), Object.keys(TABLES));
});

for (const [who, column] of Object.entries({
  admin: 'admin',
  manager: 'manager',
  worker: 'own',
  other: 'others',
})) {
  test(`the rights of ${column} hold for every table and action`, async () => {
    const scene = await newScene();
    const [made, actor] = [await fillTables(scene), scene[who]];
    const { tables } = await actor.request({ url: '/sync/pull' });
    const found = {};
    // Children first, so that a deletion takes nothing that is still to be tried.
    for (const table of Object.keys(TABLES).reverse()) {
      const attempt = async (letter, fields) => {
        const before = fields.id && (await scene.stored(table, fields.id));
        const { status, sent } = await push(actor, table, fields);
        const after = await scene.stored(table, sent.id);
        assert.equal(status, after?.updatedAt === before?.updatedAt ? 403 : 200, table + letter);
        return status === 200 ? letter : '-';
      };
      const author = who === 'other' ? scene.worker : actor;
      const changed = { ...made[table], ...(CHANGES[table] ?? { name: 'Changed' }) };
      found[table] = [
        await attempt('C', contentOf(scene, author, made)[table]),
        tables[table]?.some(({ id }) => id === made[table].id) ? 'R' : '-',
        await attempt('U', changed),
        await attempt('D', { ...changed, deleted: true }),
      ].join('');
    }
    const expected = Object.entries(RIGHTS).map(([table, rights]) => [
      table,
      rights[column] ?? rights.admin,
    ]);
    assert.deepEqual(found, Object.fromEntries(expected));
  });
}

test("no one can claim another's authorship, or add to another worker's rows", async () => {
  const scene = await newScene();
  const { manager, worker, other, stored } = scene;
  const made = await fillTables(scene);
  for (const { name, author } of Object.values(TABLES).filter((table) => table.author)) {
    const forged = await push(manager, name, contentOf(scene, worker, made)[name]);
    const taken = await push(manager, name, { ...made[name], [author]: manager.memberId });
    assert.deepEqual([forged.code, taken.code], ['not_the_author', 'not_the_author'], name);
    const stolen = await push(other, name, { ...made[name], [author]: other.memberId });
    assert.equal(stolen.status, 403, name);
    assert.deepEqual(await stored(name, made[name].id), made[name]);
  }
  for (const table of ['photos', 'recordEdits', 'rapidPoints', 'timeEntries']) {
    assert.equal(
      (await push(other, table, contentOf(scene, other, made)[table])).status,
      403,
      table,
    );
  }
});

test('a refusal does not reveal the row that the sender may not read', async () => {
  const { worker, other, record } = await newScene();
  const draft = await record(worker, { status: 'draft', notes: 'Private' });
  await worker.sync();
  for (const change of [{ row: { id: draft.id } }, { row: { id: draft.id }, withdrawn: true }]) {
    const data = { changes: [{ table: 'records', ...change }] };
    const { results } = await other.request({ method: 'POST', url: '/sync/push', data });
    assert.deepEqual([results[0].hidden, results[0].row], [true, undefined]);
  }
});

test("rows can neither point into nor overwrite a second organisation's", async () => {
  const [ours, theirs] = [await newScene(), await newScene()];
  const [mine, made] = [await fillTables(ours), await fillTables(theirs)];
  for (const { name, refs } of Object.values(TABLES)) {
    assert.equal((await push(ours.admin, name, made[name])).status, 403, name);
    await push(ours.admin, name, { ...made[name], orgId: ours.admin.orgId, deleted: true });
    assert.deepEqual(await theirs.stored(name, made[name].id), made[name]);
    for (const [field, target] of Object.entries(refs)) {
      const id = newId();
      const foreign = { ...made[target], id };
      await theirs.server.app.db
        .transaction()
        .execute((trx) => writeOwnRow(trx, target, foreign, theirs.clock.time));
      const row = { ...mine[name], [field]: Array.isArray(mine[name][field]) ? [id] : id };
      assert.ok((await push(ours.admin, name, row)).status > 400, `${name}.${field}`);
    }
  }
});

test('every route that names an organisation refuses a member of another, and a stranger', async () => {
  const [ours, theirs] = [await newScene(), await newScene()];
  const open = /^\/(\*|health|auth\/.*|orgs|orgs\/join)$/;
  const { app } = ours.server;
  const routes = allRoutes.filter(({ url }) => !open.test(url));
  assert.ok(routes.some(({ url }) => url === '/photos/:hash'));
  const { orgId } = theirs.admin;
  for (const { method, url: pattern } of routes.filter((route) => route.method !== 'HEAD')) {
    const url = pattern.replace(':orgId', orgId).replace(/:\w+/g, newId());
    for (const query of pattern.includes(':orgId') ? [orgId, ours.admin.orgId] : [orgId]) {
      const call = ours.admin.request({ method, url, params: { orgId: query } });
      await assert.rejects(call, { code: 'not_a_member' }, `${method} ${pattern}`);
    }
    const anonymous = await app.inject({ method, url, query: { orgId } });
    assert.equal(anonymous.statusCode, 401, `${method} ${pattern}`);
  }
});
