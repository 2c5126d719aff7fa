import assert from 'node:assert/strict';
import { test } from 'node:test';
import { workRow } from '../sync/farm.js';
import { NOTHING, scenesOnOneServer, syncAll } from '../sync/scene.js';

const newScene = scenesOnOneServer();

/** Work for both workers. `edit` saves on a phone, and `settle` syncs phones in order, twice. */
const assigned = async () => {
  const scene = await newScene();
  const { admin, manager, worker, other, stored } = scene;
  const order = workRow(manager.device, [worker.memberId, other.memberId]);
  const { id } = await manager.save('workOrders', order);
  await syncAll(manager, admin, worker, other);
  const edit = (phone, fields) => phone.save('workOrders', { id, ...fields });
  const settle = async (...phones) => {
    await syncAll(...phones, ...phones);
    const { status, notes } = await stored('workOrders', id);
    return [status, notes];
  };
  return { ...scene, edit, settle };
};

const EDITS = { worker: { status: 'done' }, manager: { notes: 'Wide boom' } };
const ORDERS = [
  ['worker', 'manager'],
  ['manager', 'worker'],
];

test('Done and a manager’s note both stand, in any order, and nobody is told of a loss', async () => {
  for (const [edits, syncs] of ORDERS.flatMap((first) => ORDERS.map((then) => [first, then]))) {
    const scene = await assigned();
    for (const who of edits) await scene.edit(scene[who], EDITS[who]);
    const phones = syncs.map((who) => scene[who]);
    assert.deepEqual(await scene.settle(...phones), ['done', 'Wide boom']);
    for (const phone of phones) assert.deepEqual(await phone.counts(), NOTHING);
  }
});

test('a status that really loses is reported to whoever set it', async () => {
  const { manager, worker, other, edit, settle } = await assigned();
  await edit(other, EDITS.worker);
  await edit(worker, EDITS.worker);
  await edit(manager, { status: 'cancelled' });
  assert.deepEqual(await settle(worker, manager), ['cancelled', '']);
  await edit(manager, { status: 'open' });
  assert.deepEqual(await settle(manager, other), ['open', '']);
  for (const phone of [worker, other]) {
    assert.equal((await phone.items('overwritten'))[0].row.status, 'done');
  }
});

test('a note that loses after a change of status is kept for its own author', async () => {
  const { admin, manager, worker, edit, settle } = await assigned();
  await edit(manager, EDITS.manager);
  await edit(worker, EDITS.worker);
  await edit(admin, { notes: 'Narrow boom' });
  assert.deepEqual(await settle(manager, worker, admin), ['done', 'Narrow boom']);
  assert.equal((await manager.items('overwritten'))[0].row.notes, 'Wide boom');
  assert.deepEqual(await worker.counts(), NOTHING);
});
