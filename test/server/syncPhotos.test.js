import assert from 'node:assert/strict';
import fs from 'node:fs';
import { Readable } from 'node:stream';
import { after, before, test } from 'node:test';
import { SYNC_LIMITS } from '../../rules/sync.js';
import { photoPath } from '../../server/store/photoFiles.js';
import { startNewEpoch } from '../../server/sync/cursor.js';
import { countItems, listItems } from '../../src/models/syncItems.js';
import { photoAddress } from '../../src/services/photos.js';
import { discard } from '../../src/services/sync/resolve.js';
import { openDevice } from '../support/people.js';
import { startServer } from '../support/server.js';
import { seedCrew, signInAs } from '../sync/crew.js';
import { photoBytes, photoRow, plantFarm, recordRow } from '../sync/farm.js';
import { NOTHING } from '../sync/scene.js';

let server;
before(async () => {
  server = await startServer();
});
after(() => server.close());

/** Two devices of one organisation, on real HTTP, that share a record. */
const twoDevices = async () => {
  const devices = [];
  for (const person of await seedCrew(server.app.db, ['manager'])) {
    devices.push(await openDevice({ ...person, api: await signInAs(server, person) }));
  }
  const { plot, version } = await plantFarm(devices[0]);
  const addRecord = (device) =>
    device.write((tx) => tx.save('records', recordRow(device, version, plot.id)));
  const record = await addRecord(devices[0]);
  for (const device of devices) await device.sync();
  const addRow = (device, hash) =>
    device.write((tx) => tx.save('photos', photoRow(device, record.id, hash)));
  const addPhoto = async (device, text) =>
    addRow(device, (await device.photoFiles.keep(photoBytes(text).bytes)).hash);
  return { devices, addRecord, addRow, addPhoto };
};

const post = ({ api, orgId }, hash, data) =>
  api.request({
    method: 'POST',
    url: '/photos',
    params: { orgId, hash },
    headers: { 'Content-Type': 'image/jpeg' },
    data,
  });

test('two offline devices each add a photo to one record, and both end with all the bytes', async () => {
  const { devices, addPhoto } = await twoDevices();
  const texts = ['from the gate', 'from the ditch'];
  for (const [i, device] of devices.entries()) await addPhoto(device, texts[i]);
  for (const device of [...devices, ...devices]) await device.sync();
  for (const device of devices) {
    assert.equal((await device.db.all('SELECT id FROM photos')).length, 2);
    for (const { hash, bytes } of texts.map(photoBytes)) {
      await photoAddress(device, hash);
      assert.deepEqual(await device.photoFiles.read(hash), bytes);
    }
  }
});

test('a record saved during a queue of uploads does not wait for the queue', async () => {
  const { devices, addPhoto, addRecord } = await twoDevices();
  const [device, peer] = devices;
  for (const text of ['one', 'two']) await addPhoto(device, text);
  const { upload } = device.photoFiles;
  const seenByPeer = [];
  device.photoFiles.upload = async (...args) => {
    await peer.sync();
    seenByPeer.push((await peer.db.all('SELECT id FROM records')).length);
    if (seenByPeer.length === 1) await addRecord(device);
    return upload(...args);
  };
  await device.sync();
  assert.deepEqual(seenByPeer, [1, 2]);
});

test('a damaged file is rejected with its reason, and the next one goes on', async () => {
  const { devices, addPhoto } = await twoDevices();
  const [device] = devices;
  const [damaged, sound] = [await addPhoto(device, 'damaged'), await addPhoto(device, 'sound')];
  (await device.photoFiles.read(damaged.hash)).fill(0, 6);
  await device.sync();
  assert.ok(fs.existsSync(photoPath(server.dataDir, device.orgId, sound.hash)));
  const rejected = await listItems(device.db, 'rejected');
  assert.deepEqual(
    rejected.map(({ rowId, reason }) => [rowId, reason.code]),
    [[damaged.id, 'photo_damaged']],
  );
  await discard(device, rejected);
  assert.deepEqual(await countItems(device.db), NOTHING);
});

test('the server takes only a picture of bounded size that a photo row names', async () => {
  const { devices, addRow } = await twoDevices();
  const [device] = devices;
  const { hash, bytes } = photoBytes('leaf');
  await assert.rejects(post(device, hash, bytes), { code: 'not_found' });
  await assert.rejects(post(device, '../../escape', bytes), { code: 'invalid' });

  const page = Buffer.from('<html><script>alert(1)</script>');
  const pageHash = Buffer.from(await crypto.subtle.digest('SHA-256', page)).toString('hex');
  for (const each of [hash, pageHash]) await addRow(device, each);
  await device.sync();
  await assert.rejects(post(device, pageHash, page), { code: 'not_a_photo' });

  const { app } = server;
  const huge = Buffer.alloc(SYNC_LIMITS.photoBytes + 1);
  for (const payload of [huge, Readable.from([bytes, huge])]) {
    const { statusCode } = await device.api.authorised((headers) =>
      app.inject({
        method: 'POST',
        url: '/photos',
        query: { orgId: device.orgId, hash },
        headers: { ...headers, 'content-type': 'image/jpeg' },
        payload,
      }),
    );
    assert.equal(statusCode, 413);
  }
  assert.deepEqual(fs.readdirSync(photoPath(server.dataDir, device.orgId, '')), []);
});

test('naming the hash of another organisation’s photo does not fetch it', async () => {
  const [ours, theirs] = [await twoDevices(), await twoDevices()];
  const { hash } = await theirs.addPhoto(theirs.devices[0], 'private');
  await ours.addRow(ours.devices[0], hash);
  for (const { devices } of [theirs, ours]) await devices[0].sync();
  await assert.rejects(photoAddress(ours.devices[0], hash), { code: 'not_found' });
});

test('bytes that a backup lacked are sent again after the restore', async () => {
  const { devices, addPhoto } = await twoDevices();
  const { hash } = await addPhoto(devices[0], 'after the backup');
  await devices[0].sync();
  const file = photoPath(server.dataDir, devices[0].orgId, hash);
  fs.rmSync(file);
  await startNewEpoch(server.app.db);
  await devices[0].sync();
  assert.ok(fs.existsSync(file));
});
