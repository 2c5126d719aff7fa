import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import axios from 'axios';
import { sql } from 'kysely';
import { withStore } from '../../server/store/open.js';
import { countItems } from '../../src/models/syncItems.js';
import { openDevice } from '../support/people.js';
import { newDatabaseUrl, scratchFolder, startServer } from '../support/server.js';
import { seedCrew, signInAs } from '../sync/crew.js';
import { photoBytes, photoRow, plantFarm, recordRow } from '../sync/farm.js';
import { NOTHING, openScene } from '../sync/scene.js';
import { startServerChild } from '../sync/serverChild.js';

const http = axios.getAdapter('http');

/** Server processes on one database, and a device for each of six members, spread over them. */
const openCluster = async (t, size, options) => {
  const storage = { dataDir: scratchFolder(), databaseUrl: await newDatabaseUrl(), ...options };
  const servers = [];
  t.after(async () => {
    await Promise.all(servers.map(({ kill }) => kill()));
    fs.rmSync(storage.dataDir, { recursive: true });
  });
  const cluster = { servers, storage, onSent: () => {} };
  const people = await withStore(storage, async (db) => {
    const crew = await seedCrew(db, Array(5).fill('worker'));
    for (const [i, person] of crew.entries()) {
      const adapter = (config) => {
        const reply = http({ ...config, baseURL: servers[i % size].url });
        cluster.onSent(config);
        return reply;
      };
      person.api = await signInAs({ app: { db } }, person, { adapter });
    }
    return crew;
  });
  while (servers.length < size) servers.push(await startServerChild(storage));
  const devices = [];
  for (const person of people) {
    person.api.baseUrl = servers[0].url;
    devices.push(await openDevice(person));
    if (devices.length > 1) continue;
    Object.assign(cluster, await plantFarm(devices[0]));
    await devices[0].sync();
  }
  const addRecords = (device, count) =>
    device.write((tx) =>
      tx.save('records', Array(count).fill(recordRow(device, cluster.version, cluster.plot.id))),
    );
  return Object.assign(cluster, { devices, addRecords });
};

const idsOn = async ({ db }, condition = 'true') =>
  (await db.all(`SELECT id FROM records WHERE ${condition} ORDER BY id`)).map(({ id }) => id);

test('a cursor skips nothing while two server processes commit at once', async (t) => {
  const { devices, addRecords } = await openCluster(t, 2);
  const [reader, ...writers] = devices;
  let writing = writers.length;
  const write = async (device) => {
    for (let i = 0; i < 20; i += 1) {
      // Long and short transactions, so that a later one could overtake an earlier one.
      await addRecords(device, i % 4 ? 1 : 100);
      await device.sync();
    }
  };
  const read = async () => {
    while (writing) await reader.sync();
  };
  const done = () => {
    writing -= 1;
  };
  await Promise.all([read(), ...writers.map((device) => write(device).finally(done))]);
  for (const device of devices) {
    await device.sync();
    assert.equal((await idsOn(device)).length, writers.length * (5 * 100 + 15));
  }
});

test('a server killed in the middle of pushes loses nothing that it acknowledged', async (t) => {
  const cluster = await openCluster(t, 1);
  const { devices, addRecords, servers, storage } = cluster;
  const [reader, ...writers] = devices;
  const failures = new Set();
  for (let kills = 0; kills < 3; kills += 1) {
    let pushes = 0;
    cluster.onSent = ({ url }) => {
      pushes += Number(url === '/sync/push');
      if (pushes === writers.length + 1 + kills * 2) servers[0].kill();
    };
    const work = async (device) => {
      for (;;) {
        await addRecords(device, 50);
        await device.sync();
      }
    };
    await Promise.all(
      writers.map((device) => work(device).catch(({ code }) => failures.add(code))),
    );
    cluster.onSent = () => {};
    servers[0] = await startServerChild(storage);
    await reader.sync();
    const onServer = new Set(await idsOn(reader));
    assert.ok(onServer.size > 0);
    for (const device of writers) {
      const acknowledged = await idsOn(device, 'id NOT IN (SELECT rowId FROM outbox)');
      assert.ok(acknowledged.every((id) => onServer.has(id)));
    }
  }
  assert.deepEqual([...failures], ['unreachable']);
  for (const device of [...writers, ...devices]) await device.sync();
  for (const device of writers) assert.deepEqual(await idsOn(device), await idsOn(reader));
});

test('a full database says so, keeps serving, and takes the work once there is room', async (t) => {
  const server = await startServer({ databaseUrl: undefined, inMemory: false });
  t.after(server.close);
  const { worker, manager, record } = await openScene(server);
  const acknowledged = await record(manager);
  await manager.sync();
  const limitPages = (pages) => sql.raw(`PRAGMA max_page_count = ${pages}`).execute(server.app.db);
  await limitPages(1);
  for (let i = 0; i < 20; i += 1) await record(worker, { notes: 'x'.repeat(9000) });

  await assert.rejects(worker.sync(), ({ code, details }) => {
    assert.deepEqual([code, details.status], ['disk_full', 507]);
    return true;
  });
  assert.deepEqual(await worker.counts(), { ...NOTHING, pending: 20 });
  assert.ok(await worker.row('records', acknowledged.id));

  await limitPages(1_000_000);
  await worker.sync();
  await manager.sync();
  assert.deepEqual([await worker.counts(), await manager.count('records')], [NOTHING, 21]);
});

test('a photo that does not fit on the disk stays pending, and leaves no part behind', async (t) => {
  const { devices, addRecords, servers, storage } = await openCluster(t, 1, { fileLimitKb: 4096 });
  const [device] = devices;
  const { hash } = await device.photoFiles.keep(photoBytes('x'.repeat(5_000_000)).bytes);
  const [record] = await addRecords(device, 1);
  await device.write((tx) => tx.save('photos', photoRow(device, record.id, hash)));
  await assert.rejects(device.sync(), { code: 'disk_full' });
  const folder = path.join(storage.dataDir, 'photos', device.orgId);
  assert.deepEqual(fs.readdirSync(folder), []);
  assert.deepEqual(await countItems(device.db), { ...NOTHING, pending: 1 });

  await servers[0].kill();
  servers[0] = await startServerChild({ ...storage, fileLimitKb: null });
  device.api.baseUrl = servers[0].url;
  await device.sync();
  assert.deepEqual(fs.readdirSync(folder), [hash]);
});

test('a full device keeps its cursor, and downloads the rest once there is room', async (t) => {
  const server = await startServer();
  t.after(server.close);
  const { worker, manager, record } = await openScene(server);
  for (let i = 0; i < 20; i += 1) await record(manager, { notes: 'x'.repeat(9000) });
  await manager.sync();
  await worker.device.db.all('PRAGMA max_page_count = 1');
  await assert.rejects(worker.sync(), { code: 'SQLITE_FULL' });
  await worker.device.db.all('PRAGMA max_page_count = 1000000');
  await worker.sync();
  assert.equal(await worker.count('records'), 20);
});
