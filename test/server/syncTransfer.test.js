import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newId } from '../../rules/ids.js';
import { SYNC_LIMITS } from '../../rules/sync.js';
import RULES from '../../server/sync/rules/index.js';
import { readLocalValue } from '../../src/models/localValues.js';
import { discard, putBack } from '../../src/services/sync/resolve.js';
import { fieldRow, photoBytes, photoRow, recordRow } from '../sync/farm.js';
import { noAnswer, refusal, timedOut } from '../sync/link.js';
import { NOTHING, scenesOnOneServer, syncAll } from '../sync/scene.js';

const newScene = scenesOnOneServer();
const times = (count, make) => Array.from({ length: count }, (_, i) => make(i));
const ph = (value) => ({ ph: { value, unit: null } });
const push = (phone, changes) =>
  phone.request({ method: 'POST', url: '/sync/push', data: { changes } });

test('nine refused records all stay through a pull, with their reasons, and others go on', async (t) => {
  const { worker, other, manager, plot, record, stored } = await newScene();
  const rule = RULES.records;
  t.mock.method(RULES, 'records', (change) => {
    if (change.row.notes === 'fault') throw new Error('A fault in the server');
    return rule(change);
  });
  const kinds = [{ authorId: other.memberId }, { values: ph(20) }, { notes: 'fault' }];
  for (const fields of [...kinds, ...kinds, ...kinds]) await record(worker, fields);
  const good = await record(worker);
  await manager.save('assets', { id: plot.id, name: 'Pulled' });
  await manager.sync();

  await assert.rejects(worker.sync(), { code: 'server_fault' });
  assert.equal((await worker.row('assets', plot.id)).name, 'Pulled');
  assert.ok(await stored('records', good.id));
  assert.equal(await worker.count('records'), 10);
  assert.deepEqual(await worker.counts(), { ...NOTHING, rejected: 6, pending: 3 });
  const rejected = await worker.items('rejected');
  assert.deepEqual(rejected.map(({ reason }) => [reason.status, reason.fields]).sort(), [
    ...times(3, () => [403, undefined]),
    ...times(3, () => [422, { 'values.ph': 'range' }]),
  ]);

  t.mock.restoreAll();
  for (const { rowId: id, reason } of rejected) {
    if (reason.status === 422) await worker.save('records', { id, values: ph(7) });
  }
  await discard(worker.device, rejected);
  await syncAll(worker, manager);
  assert.deepEqual([await worker.count('records'), await manager.count('records')], [7, 7]);
  assert.deepEqual([await worker.counts(), await worker.count('outbox')], [NOTHING, 0]);
});

test('what waits on a rejected row follows it once that is put right', async () => {
  const { manager, farm, record, stored } = await newScene();
  const bowTie = [0, 2, 1, 3, 0].map((i) => fieldRow().geometry.coordinates[0][i]);
  const geometry = { type: 'Polygon', coordinates: [bowTie] };
  const plot = await manager.save('assets', { ...fieldRow(farm.id, 'Crossed'), geometry });
  const { id } = await record(manager, { assetId: plot.id });
  await manager.sync();
  await putBack(manager.device, await manager.items('rejected'));
  await manager.sync();
  const codes = (await manager.items('rejected')).map(({ reason }) => reason.code);
  assert.deepEqual(codes, ['shape_invalid', 'missing_link']);

  await manager.save('assets', { id: plot.id, geometry: fieldRow().geometry, areaHa: 1 });
  await manager.sync();
  assert.ok(await stored('records', id));
  assert.equal((await manager.row('assets', plot.id)).areaHa, fieldRow().areaHa);
  assert.deepEqual(await manager.counts(), NOTHING);
});

test('a write that fails at any step of a pull rolls back with its cursor, and a retry converges', async () => {
  const { manager, worker, plot, record } = await newScene();
  const { id } = await record(manager);
  await manager.save('assets', { id: plot.id, name: 'Pulled' });
  await manager.sync();
  const state = async () => [
    await readLocalValue(worker.device.db, 'cursor'),
    (await worker.row('assets', plot.id)).name,
    Boolean(await worker.row('records', id)),
  ];
  const before = await state();
  let steps = 0;
  for (; (await state())[0] === before[0]; steps += 1) {
    assert.deepEqual(await state(), before);
    worker.driver.killAfter(steps);
    await Promise.allSettled([worker.sync()]);
    await worker.restart();
  }
  assert.ok(steps > 10);
  assert.deepEqual((await state()).slice(1), ['Pulled', true]);
});

test('killed at each step of a save, the badge equals the number of unsynced rows', async () => {
  const { worker, plot, version } = await newScene();
  const save = () =>
    worker.device.write(async (tx) => {
      const { id } = await tx.save('records', recordRow(worker.device, version, plot.id));
      await tx.save('photos', photoRow(worker.device, id, photoBytes('leaf').hash));
    });
  const seen = new Set();
  for (let steps = 0; !seen.has(2); steps += 1) {
    worker.driver.killAfter(steps);
    await Promise.allSettled([save()]);
    await worker.restart();
    const rows = (await worker.count('records')) + (await worker.count('photos'));
    assert.equal((await worker.counts()).pending, rows);
    seen.add(rows);
  }
  assert.deepEqual([...seen], [0, 2]);
});

test('with each reply lost three times, there is one record and one photo, and no badge', async () => {
  const { worker, manager, record } = await newScene();
  const { bytes, hash } = photoBytes('rust on a leaf');
  worker.device.photoFiles.keep(hash, bytes);
  await worker.save('photos', photoRow(worker.device, (await record(worker)).id, hash));
  const losses = { '/sync/push': 3, '/photos': 3 };
  worker.meddle = async (deliver, { url }) => {
    const [reply, [route]] = [await deliver(), url.split('?')];
    losses[route] -= 1;
    if (losses[route] >= 0) throw noAnswer();
    return reply;
  };
  for (let i = 0; i < 4; i += 1) {
    await assert.rejects(worker.sync(), { code: 'unreachable' });
    assert.ok((await worker.counts()).pending > 0);
  }
  await syncAll(worker, manager);
  assert.deepEqual(await worker.counts(), NOTHING);
  assert.deepEqual([await manager.count('records'), await manager.count('photos')], [1, 1]);
  assert.match(await manager.request({ url: `/photos/${hash}` }), /rust on a leaf/);
});

test("a Wi-Fi login page's 200 acknowledges nothing", async () => {
  const { worker, record } = await newScene();
  await record(worker);
  worker.meddle = async () => ({ status: 200, data: '<html>Welcome</html>', headers: {} });
  await assert.rejects(worker.sync(), { code: 'unreachable' });
  assert.equal((await worker.counts()).pending, 1);
});

test('5,000 imported fields go up and come down in bounded pieces, and the download resumes', async () => {
  const { manager, admin, farm, secondPhone } = await newScene();
  const fresh = await secondPhone(admin);
  const fields = times(5000, (place) => fieldRow(farm.id, `${place}`, { place, corners: 40 }));
  await manager.save('assets', fields);
  const [sizes, shares] = [[], []];
  const weigh = async (deliver, { data = '' }) => {
    const reply = await deliver();
    sizes.push(data.length + reply.data.length);
    if (sizes.length === 3) throw noAnswer();
    return reply;
  };
  for (const phone of [manager, fresh]) {
    [phone.meddle, sizes.length, shares.length] = [weigh, 0, 0];
    await assert.rejects(phone.sync((share) => shares.push(share)));
    const sofar = phone === fresh ? await phone.count('assets') : (await phone.counts()).pending;
    assert.ok(sofar > 1000 && sofar < 4000);
    await phone.sync((share) => shares.push(share));
    assert.ok(Math.max(...sizes) < SYNC_LIMITS.pageBytes * 1.05 && sizes.length < 12);
  }
  assert.equal(await fresh.count('assets'), 5002);
  const indexes = ({ device }) =>
    device.db.all('SELECT name, sql FROM sqlite_schema ORDER BY name');
  assert.deepEqual(await indexes(fresh), await indexes(manager));
  assert.ok(shares.length > 3 && shares.every((share, i) => share > (shares[i - 1] ?? 0)));
});

for (const [link, failure] of [
  ['a signal too weak for large requests', timedOut],
  ['a proxy with a small limit', () => refusal(413, '<html>Too large</html>')],
]) {
  test(`${link} gets smaller ones`, async () => {
    const { manager, worker, farm } = await newScene();
    const fields = times(100, (place) => fieldRow(farm.id, `${place}`, { place, corners: 40 }));
    await manager.save('assets', fields);
    manager.meddle = (deliver, { data = '' }) =>
      data.length > 100_000 ? Promise.reject(failure()) : deliver();
    for (let i = 0; i < 6; i += 1) await Promise.allSettled([manager.sync()]);
    await worker.sync();
    assert.deepEqual([await manager.counts(), await worker.count('assets')], [NOTHING, 102]);
  });
}

test('a row that makes the whole request unreadable is rejected alone', async () => {
  const { manager, plot, record, stored } = await newScene();
  await manager.save('assets', { id: plot.id, properties: JSON.parse('{"__proto__":{}}') });
  const { id } = await record(manager);
  await manager.sync();
  assert.ok(await stored('records', id));
  await discard(manager.device, await manager.items('rejected'));
  await manager.sync();
  assert.deepEqual(await manager.row('assets', plot.id), plot);
});

test('text of every kind arrives as it was typed', async () => {
  const { worker, manager, record } = await newScene();
  const notes = 'Müller\'s 田 🌽 "q" \\ \n\t%_ ?; DROP TABLE rows; $1 \u2028 \0 end';
  const { id } = await record(worker, { notes, values: { note: notes }, lat: 0.1 + 0.2 });
  await syncAll(worker, manager);
  const row = await manager.row('records', id);
  assert.deepEqual([row.notes, row.values.note, row.lat], [notes, notes, 0.1 + 0.2]);
});

test('input that is malformed or past a limit is refused clearly', async () => {
  const { manager, farm } = await newScene();
  const asset = (fields) => ({ table: 'assets', row: { ...farm, id: newId(), ...fields } });
  const deep = times(100, () => 0).reduce((inner) => ({ inner }), {});
  const { results } = await push(manager, [
    null,
    { table: 'constructor', row: {} },
    { table: 'assets', row: [] },
    asset({ name: '' }),
    asset({ properties: deep }),
    asset({ properties: { text: 'x'.repeat(SYNC_LIMITS.rowBytes) } }),
    asset({ level: 'field' }),
    asset({}),
  ]);
  const statuses = results.map(({ status }) => status);
  assert.deepEqual(statuses, [422, 422, 422, 422, 413, 413, 422, 200]);
  assert.deepEqual(Object.keys(results[3].fields), ['name']);

  const order = (count) => ({ table: 'workOrders', row: { equipmentIds: Array(count).fill(0) } });
  const [long, endless] = (await push(manager, [order(100), order(1e6)])).results;
  assert.deepEqual([Object.keys(long.fields).length, endless.code], [20, 'too_large']);
  await assert.rejects(
    push(
      manager,
      times(100, () => order(1000)),
    ),
    { code: 'bad_request' },
  );
  await assert.rejects(push(manager, 'rows'), { code: 'bad_request' });
  await assert.rejects(push(manager, times(SYNC_LIMITS.pushRows + 1, asset)), {
    code: 'too_large',
  });
  await assert.rejects(push(manager, ['x'.repeat(SYNC_LIMITS.pushBytes)]), { code: 'too_large' });
  const pull = manager.request({ url: '/sync/pull', params: { since: 'yesterday' } });
  await assert.rejects(pull, { code: 'bad_request' });
});
