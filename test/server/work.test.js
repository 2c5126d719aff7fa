import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { isLong } from '../../rules/timers.js';
import { readDashboard } from '../../src/models/dashboard.js';
import { findRow } from '../../src/models/rows.js';
import { listTimeEntries, runningTimers } from '../../src/models/timeEntries.js';
import { listDays } from '../../src/models/weather.js';
import { listWork } from '../../src/models/workOrders.js';
import { refreshDays, saveDays } from '../../src/services/weather.js';
import {
  saveTimeEntry,
  saveWorkOrder,
  setWorkStatus,
  startTimer,
  stopTimer,
} from '../../src/services/work.js';
import { createAdmin, createMember, openDevice } from '../support/people.js';
import { startServer } from '../support/server.js';

const server = await startServer();
after(() => server.close());

const syncAll = async (...devices) => {
  for (const device of devices) await device.sync();
};
const statusOn = async ({ db }, { id }) => (await findRow(db, 'workOrders', id)).status;
const unsent = async ({ db }) =>
  (await db.all('SELECT state FROM outbox')).map(({ state }) => state);

/** An office and a worker's phone that share a clock, with work A and B assigned to the worker. */
const crew = async () => {
  let time = Date.now() - 5 * 86_400_000;
  const clock = { now: () => time };
  const admin = await createAdmin(server.url);
  const worker = await createMember(admin, 'worker');
  const office = await openDevice(admin, clock);
  const assign = (title) => saveWorkOrder(office, { title, assigneeMemberIds: [worker.memberId] });
  const [a, b] = [await assign('A'), await assign('B')];
  await office.sync();
  const wait = (minutes) => {
    time += minutes * 60_000;
  };
  return { admin, worker, clock, office, phone: await openDevice(worker, clock), a, b, wait };
};

test('starting a timer stops the other, and moves its work to In progress everywhere', async () => {
  const { office, phone, a, b, wait } = await crew();
  await startTimer(phone, { workOrderId: a.id });
  wait(25);
  await startTimer(phone, { workOrderId: b.id });
  assert.equal(await statusOn(phone, b), 'inProgress');
  await syncAll(phone, office);
  assert.equal(await statusOn(office, b), 'inProgress');
  assert.equal((await listTimeEntries(office.db, a.id))[0].minutes, 25);
  wait(16 * 60);
  const [timer] = await runningTimers(office.db, phone.memberId);
  assert.deepEqual([timer.title, isLong(timer, phone.now())], ['B', false]);
  wait(1);
  assert.equal(isLong(await stopTimer(phone)), true);
});

for (const arrival of ['earlier', 'later']) {
  test(`two devices start timers offline, the ${arrival} syncs first, and only the later runs on`, async () => {
    const { worker, clock, phone, a, b, wait } = await crew();
    const tablet = await openDevice(worker, clock);
    await startTimer(phone, { workOrderId: a.id });
    wait(40);
    await startTimer(tablet, { workOrderId: b.id });
    await (arrival === 'earlier' ? syncAll(phone, tablet, phone) : syncAll(tablet, phone, tablet));
    for (const { db } of [phone, tablet]) {
      assert.deepEqual(
        (await runningTimers(db, worker.memberId)).map(({ title }) => title),
        ['B'],
      );
      assert.equal((await listTimeEntries(db, a.id))[0].minutes, 40);
    }
  });
}

test('reassigned work leaves one device and reaches the other, and hours worked offline count', async () => {
  const { admin, clock, office, phone, a, wait } = await crew();
  const other = await openDevice(await createMember(admin, 'worker', 'Other worker'), clock);
  await office.sync();
  await saveWorkOrder(office, { id: a.id, assigneeMemberIds: [other.memberId], notes: 'Swapped' });
  await office.sync();
  wait(5);
  await startTimer(phone, { workOrderId: a.id });
  wait(90);
  await stopTimer(phone);
  await syncAll(phone, office, other);

  assert.deepEqual(await unsent(phone), []);
  assert.deepEqual(
    (await listWork(phone.db, {})).map(({ title }) => title),
    ['B'],
  );
  const moved = await findRow(other.db, 'workOrders', a.id);
  assert.deepEqual([moved.notes, moved.status], ['Swapped', 'inProgress']);
  assert.equal((await listTimeEntries(other.db, a.id))[0].minutes, 90);
  const { byPerson } = await readDashboard(office.db, {}, { role: 'admin' });
  assert.deepEqual(
    byPerson.map(({ name, minutes }) => [name, minutes]),
    [['Test worker', 90]],
  );
});

test("finishing work offline keeps a manager's edit, stops the timer, and only a manager reopens it", async () => {
  const { office, phone, a, wait } = await crew();
  await saveWorkOrder(office, { id: a.id, notes: 'Use the wide boom' });
  await office.sync();
  await startTimer(phone, { workOrderId: a.id });
  wait(10);
  await setWorkStatus(phone, { id: a.id, status: 'done' });
  await syncAll(phone, office);
  const { notes, status } = await findRow(office.db, 'workOrders', a.id);
  assert.deepEqual([notes, status], ['Use the wide boom', 'done']);
  assert.deepEqual(await runningTimers(office.db, phone.memberId), []);

  await assert.rejects(startTimer(phone, { workOrderId: a.id }), { code: 'work_closed' });
  await assert.rejects(setWorkStatus(phone, { id: a.id, status: 'open' }), { code: 'not_allowed' });
  await phone.write((tx) => tx.save('workOrders', { id: a.id, status: 'open' }));
  await syncAll(phone, office);
  assert.equal(await statusOn(office, a), 'done');
  await setWorkStatus(office, { id: a.id, status: 'open' });
  await syncAll(office, phone);
  assert.equal(await statusOn(phone, a), 'inProgress');
});

test("a manager's older copy does not put begun work back to Open", async () => {
  const { office, phone, a, wait } = await crew();
  await startTimer(phone, { workOrderId: a.id });
  await phone.sync();
  wait(1);
  await saveWorkOrder(office, { id: a.id, title: 'A, renamed' });
  await office.sync();
  assert.equal(await statusOn(office, a), 'inProgress');
});

test("a worker cannot make or delete work, or log time on others' work; minutes follow the clock", async () => {
  const { office, phone, a, b } = await crew();
  const foreign = await saveWorkOrder(office, { title: 'Not theirs' });
  await office.sync();
  const hour = {
    memberId: phone.memberId,
    start: '2026-05-01T08:00:00.000Z',
    end: '2026-05-01T09:00:00.000Z',
  };
  await saveWorkOrder(phone, { title: 'Own idea', assigneeMemberIds: [phone.memberId] });
  await phone.write((tx) => tx.remove('workOrders', [b.id]));
  await phone.write((tx) =>
    tx.save(
      'timeEntries',
      [foreign, a].map(({ id }) => ({ ...hour, workOrderId: id, minutes: 600 })),
    ),
  );
  await saveTimeEntry(phone, { ...hour, workOrderId: a.id, memberId: office.memberId });
  await syncAll(phone, office);
  assert.deepEqual(
    (await listWork(office.db, {})).map(({ title }) => title),
    ['A', 'B', 'Not theirs'],
  );
  assert.deepEqual(await office.db.all('SELECT workOrderId, minutes FROM timeEntries'), [
    { workOrderId: a.id, minutes: 60 },
  ]);
});

test('the server holds one row for a day, serves a range to members, and a device keeps it', async () => {
  const { admin, clock, office, phone, wait } = await crew();
  const laptop = await openDevice(admin, clock);
  const day = (date, tMaxC) => ({ date: `2026-05-0${date}`, tMaxC, tMinC: 5 });
  await saveDays(office, { stationId: 'Hill & Dale', days: [day(1, 20), day(3, 20), day(9, 20)] });
  wait(1);
  await saveDays(laptop, { stationId: 'Hill & Dale', days: [day(3, 25)] });
  await syncAll(office, laptop);

  const range = { stationId: 'Hill & Dale', from: '2026-05-01', to: '2026-05-04' };
  const held = async ({ db }) =>
    (await listDays(db, range.stationId, range.from, range.to)).map(({ tMaxC }) => tMaxC);
  await refreshDays(phone, range);
  assert.deepEqual([await held(phone), await unsent(phone)], [[25, 20], []]);
  await saveDays(office, { ...range, days: [day(3, 30)] });
  await refreshDays(office, range);
  assert.deepEqual(await held(office), [30, 20]);

  const ask = ({ api }, params) =>
    api.request({ url: '/weather/daily', params: { orgId: admin.orgId, ...range, ...params } });
  await assert.rejects(ask(await createAdmin(server.url)), { code: 'not_a_member' });
  for (const to of ['2026-04-30', '2026-02-30', '2099-01-01'])
    await assert.rejects(ask(admin, { to }), { code: 'invalid' });
});
