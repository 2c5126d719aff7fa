import assert from 'node:assert/strict';
import { test } from 'node:test';
import { discard, mayPutBack, putBack } from '../../src/services/sync/resolve.js';
import { publishTemplate } from '../../src/services/templates.js';
import { fieldRow, FORM, recordRow } from '../sync/farm.js';
import { noAnswer } from '../sync/link.js';
import { NOTHING, scenesOnOneServer, syncAll } from '../sync/scene.js';

const DAY_MS = 86_400_000;
const newScene = scenesOnOneServer();

for (const first of ['earlier', 'later']) {
  test(`the later edit wins when the ${first} one syncs first; the loser can restore theirs`, async () => {
    const { admin, manager, plot } = await newScene();
    await manager.save('assets', { id: plot.id, name: 'Earlier' });
    await admin.save('assets', { id: plot.id, name: 'Later' });
    await (first === 'earlier' ? syncAll(manager, admin, manager) : syncAll(admin, manager));

    assert.equal((await manager.row('assets', plot.id)).name, 'Later');
    assert.deepEqual(await admin.counts(), NOTHING);
    const [lost, ...more] = await manager.items('overwritten');
    assert.deepEqual(
      [lost.row.name, lost.reason.byMemberId, more],
      ['Earlier', admin.memberId, []],
    );

    await putBack(manager.device, [lost]);
    await syncAll(manager, admin);
    assert.equal((await admin.row('assets', plot.id)).name, 'Earlier');
    assert.deepEqual([await manager.counts(), await admin.counts()], [NOTHING, NOTHING]);
  });
}

test('a clock a year ahead is clamped, and one a year behind still edits what it has seen', async () => {
  const { admin, manager, plot, stored, clock } = await newScene();
  [admin.skewMs, manager.skewMs] = [365 * DAY_MS, -365 * DAY_MS];
  await admin.save('assets', { id: plot.id, name: 'Ahead' });
  await syncAll(admin, manager);
  assert.ok(Date.parse((await stored('assets', plot.id)).updatedAt) <= clock.time);
  await manager.save('assets', { id: plot.id, name: 'Behind' });
  await syncAll(manager, admin);
  assert.equal((await admin.row('assets', plot.id)).name, 'Behind');
  assert.deepEqual(await admin.counts(), NOTHING);
});

test('equal stamps are settled by device id, in either order', async () => {
  for (const reversed of [false, true]) {
    const { admin, manager, plot, stored, clock } = await newScene();
    const phones = reversed ? [admin, manager] : [manager, admin];
    const instant = clock.time + 1000;
    for (const phone of phones) {
      clock.time = instant;
      await phone.save('assets', { id: plot.id, name: phone.device.deviceId });
    }
    await syncAll(...phones);
    const [, greater] = phones.map(({ device }) => device.deviceId).sort();
    assert.equal((await stored('assets', plot.id)).name, greater);
  }
});

test("Monday's offline record reaches a peer who pulled on Tuesday", async () => {
  const { worker, manager, plot, record, clock } = await newScene();
  const monday = await record(worker);
  clock.time += DAY_MS;
  await manager.save('assets', { id: plot.id, name: 'Tuesday' });
  await syncAll(manager, worker, manager);
  assert.deepEqual(await manager.row('records', monday.id), monday);
});

test('an edit made during a push stays pending, and no pull overwrites it', async () => {
  const { admin, manager, plot, stored } = await newScene();
  await admin.save('assets', { id: plot.id, name: 'Theirs' });
  await admin.sync();
  await manager.save('assets', { id: plot.id, name: 'Sent' });
  manager.meddle = async (deliver, { url }) => {
    if (url === '/sync/pull') return deliver();
    manager.meddle = (next, config) => (config.url === url ? Promise.reject(noAnswer()) : next());
    await manager.save('assets', { id: plot.id, name: 'Typed meanwhile' });
    return deliver();
  };
  await assert.rejects(manager.sync(), { code: 'unreachable' });
  assert.equal((await manager.counts()).pending, 1);

  manager.meddle = async (deliver, { url }) => {
    if (url === '/sync/pull') await manager.save('assets', { id: plot.id, name: 'During a pull' });
    return deliver();
  };
  await manager.sync();
  assert.equal((await stored('assets', plot.id)).name, 'Typed meanwhile');
  assert.equal((await manager.row('assets', plot.id)).name, 'During a pull');
});

test('a repeated push from a fast clock does not undo the edit that followed it', async () => {
  const { admin, manager, plot } = await newScene();
  manager.skewMs = DAY_MS;
  await manager.save('assets', { id: plot.id, name: 'First' });
  manager.meddle = (deliver) => deliver().then(() => Promise.reject(noAnswer()));
  await assert.rejects(manager.sync());
  await admin.sync();
  await admin.save('assets', { id: plot.id, name: 'Second' });
  manager.meddle = null;
  await syncAll(admin, manager);
  assert.equal((await manager.row('assets', plot.id)).name, 'Second');
  assert.deepEqual(await manager.counts(), NOTHING);
});

for (const first of ['delete', 'record']) {
  test(`a record on a deleted field goes to the trash and comes back, the ${first} syncing first`, async () => {
    const { manager, worker, plot, record } = await newScene();
    const late = await record(worker);
    const elsewhere = await record(worker, { assetId: null });
    const deletionId = await manager.remove('assets', plot.id);
    await (first === 'delete' ? syncAll(manager, worker) : syncAll(worker, manager, worker));
    await manager.sync();

    assert.equal((await worker.row('assets', plot.id)).deleted, true);
    assert.equal((await manager.row('records', late.id)).deletionId, deletionId);
    assert.equal((await manager.row('records', elsewhere.id)).deleted, false);
    const [told] = await worker.items('trashed');
    assert.equal(told.rowId, late.id);
    const me = { id: worker.memberId, role: 'worker' };
    assert.equal(await mayPutBack(worker.device.db, me, told), false);

    await manager.restore(deletionId);
    await syncAll(manager, worker);
    assert.equal((await worker.row('records', late.id)).deleted, false);
    assert.deepEqual(await worker.counts(), NOTHING);
  });
}

test('a delete beats a later edit, and only a restore that names it clears the tombstone', async () => {
  const { admin, manager, plot, stored } = await newScene();
  const firstDeletion = await admin.remove('assets', plot.id);
  await manager.save('assets', { id: plot.id, name: 'Edited later' });
  await syncAll(admin, manager, admin);
  assert.equal((await stored('assets', plot.id)).deleted, true);

  await manager.restore(firstDeletion);
  await admin.restore(firstDeletion);
  const secondDeletion = await admin.remove('assets', plot.id);
  await syncAll(admin, manager);
  assert.equal((await manager.row('assets', plot.id)).deletionId, secondDeletion);

  await putBack(manager.device, await manager.items('trashed'));
  await manager.sync();
  const { deleted, name } = await stored('assets', plot.id);
  assert.deepEqual([deleted, name], [false, 'Edited later']);
});

test('a restore brings back late work that the restoring device never had', async () => {
  const { manager, worker, plot, record, stored } = await newScene();
  const deletionId = await manager.remove('assets', plot.id);
  const late = await record(worker);
  await syncAll(manager, worker);
  await manager.restore(deletionId);
  await manager.sync();
  assert.equal((await stored('records', late.id)).deleted, false);
});

test('a field moved out of a farm is not deleted with the farm', async () => {
  const { manager, farm, plot, stored } = await newScene();
  const next = await manager.save('assets', { level: 'farm', name: 'Next' });
  await manager.save('assets', { id: plot.id, parentId: next.id });
  await manager.remove('assets', farm.id);
  await manager.sync();
  assert.equal((await stored('assets', plot.id)).deleted, false);
  assert.deepEqual(await manager.counts(), NOTHING);
});

test('a split outlasts a later rename, and a late record stays on the old field', async () => {
  const { admin, manager, worker, farm, plot, record, stored } = await newScene();
  const halves = await admin.save('assets', [fieldRow(farm.id, 'A'), fieldRow(farm.id, 'B')]);
  const successorIds = halves.map(({ id }) => id);
  await admin.save('assets', { id: plot.id, successorIds });
  await manager.save('assets', { id: plot.id, name: 'Renamed' });
  const late = await record(worker);
  await syncAll(admin, manager, worker);
  assert.deepEqual((await stored('assets', plot.id)).successorIds, successorIds);
  assert.deepEqual(await stored('records', late.id), late);
  assert.equal((await manager.counts()).overwritten, 1);
});

test('of two moves that together break the hierarchy, the second is refused', async () => {
  const { admin, manager, plot, stored } = await newScene();
  const [a, b] = await admin.save('assets', [
    { level: 'zone', name: 'A', parentId: plot.id },
    { level: 'feature', name: 'B', parentId: plot.id },
  ]);
  await syncAll(admin, manager);
  await admin.save('assets', { id: b.id, parentId: a.id });
  await manager.save('assets', { id: a.id, level: 'feature' });
  await syncAll(admin, manager);
  assert.deepEqual(await manager.row('assets', a.id), await stored('assets', a.id));
  const [refused] = await manager.items('rejected');
  assert.deepEqual([refused.reason.code, refused.current.level], ['parent_too_low', 'zone']);
  await discard(manager.device, [refused]);
  assert.deepEqual(await manager.counts(), NOTHING);
});

test('two offline "version 2"s are both kept, each with its own records', async () => {
  const { admin, version, plot, secondPhone } = await newScene();
  const tablet = await secondPhone(admin);
  await tablet.sync();
  const publishOn = ({ device }, fields) =>
    publishTemplate(device, { ...FORM, id: version.templateId, fields });
  const mine = await publishOn(admin, FORM.fields.slice(0, 1));
  const theirs = await publishOn(tablet, FORM.fields.slice(1));
  const filled = await tablet.save('records', recordRow(tablet.device, theirs, plot.id));
  await syncAll(admin, tablet, admin);
  for (const phone of [admin, tablet]) {
    assert.equal((await phone.row('templateVersions', mine.id)).version, 2);
    const { templateVersionId } = await phone.row('records', filled.id);
    const form = await phone.row('templateVersions', templateVersionId);
    assert.deepEqual([form.version, form.fields], [3, theirs.fields]);
  }
});

for (const first of ['draft', 'submission']) {
  test(`a later draft never undoes a submission, the ${first} syncing first`, async () => {
    const { worker, record, secondPhone, stored } = await newScene();
    const tablet = await secondPhone(worker);
    const { id } = await record(worker, { status: 'draft' });
    await syncAll(worker, tablet);
    await worker.save('records', { id, status: 'submitted', values: { note: 'final' } });
    await tablet.save('records', { id, values: { note: 'stale' } });
    await (first === 'draft' ? syncAll(tablet, worker, tablet) : syncAll(worker, tablet));
    assert.deepEqual((await tablet.row('records', id)).values, { note: 'final' });

    await putBack(tablet.device, await tablet.items('overwritten'));
    await tablet.sync();
    const { status, values } = await stored('records', id);
    assert.deepEqual([status, values], ['submitted', { note: 'stale' }]);
  });
}
