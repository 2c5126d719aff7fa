import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changeMember } from '../../src/api/accounts.js';
import { startNewEpoch } from '../../server/sync/cursor.js';
import { discard } from '../../src/services/sync/resolve.js';
import { snapshotOrg } from '../sync/crew.js';
import { fieldRow, photoBytes, photoRow, timeRow, workRow } from '../sync/farm.js';
import { noAnswer } from '../sync/link.js';
import { NOTHING, scenesOnOneServer, syncAll } from '../sync/scene.js';

const newScene = scenesOnOneServer();

const addPhoto = (phone, recordId) => {
  const { bytes, hash } = photoBytes(recordId);
  phone.device.photoFiles.keep(hash, bytes);
  return phone.save('photos', photoRow(phone.device, recordId, hash));
};

test('a draft and its photo reach another worker only when it is submitted', async () => {
  const { worker, other, manager, record } = await newScene();
  const draft = await record(worker, { status: 'draft' });
  const photo = await addPhoto(worker, draft.id);
  await syncAll(worker, other, manager);
  const everything = JSON.stringify(await other.request({ url: '/sync/pull' }));
  assert.ok(!everything.includes(draft.id) && !everything.includes(photo.id));
  await assert.rejects(other.request({ url: `/photos/${photo.hash}` }), { code: 'not_found' });
  assert.ok(await manager.row('photos', photo.id));

  await worker.save('records', { id: draft.id, status: 'submitted' });
  await syncAll(worker, other);
  assert.deepEqual(await other.row('photos', photo.id), photo);
  assert.match(await other.request({ url: `/photos/${photo.hash}` }), new RegExp(draft.id));
});

test('reassigned work leaves one device and arrives whole on another, late hours included', async () => {
  const { manager, worker, other } = await newScene();
  const order = await manager.save('workOrders', workRow(manager.device, [worker.memberId]));
  const managersHour = await manager.save('timeEntries', timeRow(manager.device, order.id));
  await syncAll(manager, worker, other);
  assert.deepEqual([await worker.count('timeEntries'), await other.count('workOrders')], [1, 0]);

  await manager.save('workOrders', { id: order.id, assigneeMemberIds: [other.memberId] });
  const lateHour = await worker.save('timeEntries', timeRow(worker.device, order.id));
  await worker.save('workOrders', { id: order.id, status: 'done' });
  await syncAll(manager, worker, other);
  assert.equal(await worker.row('workOrders', order.id), null);
  assert.equal(await worker.row('timeEntries', managersHour.id), null);
  assert.equal((await worker.items('rejected'))[0].row.status, 'done');
  assert.equal((await other.row('workOrders', order.id)).status, 'inProgress');
  assert.ok(await other.row('timeEntries', managersHour.id));
  assert.ok(await other.row('timeEntries', lateHour.id));
});

test('a promotion brings the rows that were hidden, and a demotion takes them away', async () => {
  const { admin, worker, other, record } = await newScene();
  const draft = await record(other, { status: 'draft' });
  await addPhoto(other, draft.id);
  await syncAll(other, worker);
  const held = async () => [await worker.count('records'), await worker.count('photos')];
  assert.deepEqual(await held(), [0, 0]);

  await changeMember(admin.device, worker.memberId, { role: 'manager' });
  await worker.sync();
  assert.deepEqual(await held(), [1, 1]);

  await worker.save('records', { id: draft.id, values: { note: 'as a manager' } });
  const own = await record(worker);
  await changeMember(admin.device, worker.memberId, { role: 'worker' });
  await worker.sync();
  assert.deepEqual(await held(), [1, 0]);
  assert.ok(await worker.row('records', own.id));
  const [{ row, reason }] = await worker.items('rejected');
  assert.deepEqual([row.values.note, reason.code], ['as a manager', 'not_allowed']);
});

test("a manager demoted before a photo's upload can still send it", async () => {
  const { admin, manager, worker, record } = await newScene();
  const draft = await record(worker, { status: 'draft' });
  await syncAll(worker, manager);
  const { hash } = await addPhoto(manager, draft.id);
  manager.meddle = (deliver, { url }) =>
    url.startsWith('/photos') ? Promise.reject(noAnswer()) : deliver();
  await assert.rejects(manager.sync());
  await changeMember(admin.device, manager.memberId, { role: 'worker' });
  manager.meddle = null;
  await manager.sync();
  assert.equal(await manager.row('records', draft.id), null);
  assert.match(await worker.request({ url: `/photos/${hash}` }), new RegExp(draft.id));
});

test('a discarded notice does not come back when a change of role downloads all again', async () => {
  const { admin, manager, plot } = await newScene();
  for (const phone of [manager, admin])
    await phone.save('assets', { id: plot.id, name: phone.role });
  await syncAll(manager, admin, manager);
  assert.equal((await manager.counts()).overwritten, 1);
  await discard(manager.device, await manager.items('overwritten'));
  await changeMember(admin.device, manager.memberId, { role: 'worker' });
  await manager.sync();
  assert.deepEqual(await manager.counts(), NOTHING);
});

test("a deactivated member's work waits on the device, and syncs on reactivation", async () => {
  const { admin, worker, record, stored } = await newScene();
  const { id } = await record(worker);
  await changeMember(admin.device, worker.memberId, { active: false });
  await assert.rejects(worker.sync(), { code: 'not_a_member' });
  assert.deepEqual(await worker.counts(), { ...NOTHING, pending: 1 });
  await changeMember(admin.device, worker.memberId, { active: true });
  await worker.sync();
  assert.ok(await stored('records', id));
});

test("a worker deletes and restores their own record with a manager's photo on it", async () => {
  const { manager, worker, record, stored } = await newScene();
  const { id } = await record(worker);
  await syncAll(worker, manager);
  const photo = await addPhoto(manager, id);
  await syncAll(manager, worker);
  const deletionId = await worker.remove('records', id);
  await worker.sync();
  assert.equal((await stored('photos', photo.id)).deleted, true);
  await worker.restore(deletionId);
  await worker.sync();
  assert.equal((await stored('photos', photo.id)).deleted, false);
  assert.deepEqual(await worker.counts(), NOTHING);
});

test('after a restore each device gives back what it may, and keeps the rest until it returns', async () => {
  const { server, manager, worker, other, farm, plot, record, stored, clock } = await newScene();
  const restore = await snapshotOrg(server.app.db, manager.orgId);
  const newField = await manager.save('assets', fieldRow(farm.id, 'After the backup'));
  await manager.save('assets', { id: plot.id, name: 'Renamed after the backup' });
  await syncAll(manager, worker, other);
  const [own, others] = [await record(worker, { assetId: newField.id }), await record(other)];
  await syncAll(other, worker, manager);
  const unsent = await record(worker);
  await restore();
  await startNewEpoch(server.app.db, clock.time);

  await worker.sync();
  assert.ok(await stored('records', unsent.id));
  assert.equal((await worker.row('assets', plot.id)).name, 'North');
  assert.deepEqual(await worker.counts(), { ...NOTHING, rejected: 1, unrestored: 3 });

  await syncAll(manager, worker, other);
  for (const row of [own, others]) assert.deepEqual(await stored('records', row.id), row);
  assert.equal((await worker.row('assets', plot.id)).name, 'Renamed after the backup');
  assert.deepEqual([await worker.counts(), await other.counts()], [NOTHING, NOTHING]);
});

test('files put back without the restore command are noticed too', async () => {
  const { server, worker, record, stored } = await newScene();
  const restore = await snapshotOrg(server.app.db, worker.orgId);
  const { id } = await record(worker);
  await worker.sync();
  await restore();
  await worker.sync();
  assert.ok(await stored('records', id));
});
