import assert from 'node:assert/strict';
import fs from 'node:fs';
import { Readable } from 'node:stream';
import { after, test } from 'node:test';
import { storePack } from '../../server/tiles/packFiles.js';
import { deletePack, downloadPack, readTile, uploadPack } from '../../src/services/tilePacks.js';
import { HOME_TILE, mbtiles, tileAt } from '../support/mbtiles.js';
import { createAdmin, createMember, openDevice } from '../support/people.js';
import { startServer } from '../support/server.js';
import { HOME } from '../support/shapes.js';

const server = await startServer();
after(server.close);

const packStore = { upload: (data, send) => send({ data }), remove: () => {} };
const upload = (person, source, size = source.length) =>
  uploadPack(
    { ...person, packStore },
    { file: { name: 'June.mbtiles', size, source }, onProgress: () => {} },
  );
const download = ({ api, orgId }, { id }) =>
  api.request({ url: `/tile-packs/${id}`, params: { orgId }, responseType: 'arraybuffer' });
const filesOf = ({ orgId }) => fs.readdirSync(`${server.dataDir}/tiles/${orgId}`);

test('MBTiles becomes PMTiles with every tile in its place, and that is taken as it is', async () => {
  const admin = await createAdmin(server.url);
  const pack = await upload(admin, mbtiles(35));
  const [west, south, east, north] = pack.bounds;
  assert.ok(west < HOME[0] && HOME[0] < east && south < HOME[1] && HOME[1] < north);
  const bytes = await download(await createMember(admin, 'worker'), pack);
  const read = (id, offset, length) =>
    new Uint8Array(bytes.subarray(offset, offset + length)).buffer;
  const device = { packStore: { read, forPage: (tile) => Buffer.from(tile) } };
  const [z, column, row] = HOME_TILE;
  for (let step = -35; step <= 35; step += 1) {
    const [x, y] = [column + step, row - step];
    assert.deepEqual(await readTile(device, { id: pack.id, z, x, y }), tileAt(x, y));
  }
  assert.equal(await readTile(device, { id: pack.id, z, x: column + 36, y: row }), null);
  assert.deepEqual(await download(admin, await upload(admin, bytes)), bytes);
  await assert.rejects(upload(admin, bytes.subarray(0, 20_000)), { code: 'pack_unreadable' });
});

test('a file that is no raster pack is refused, and leaves nothing behind', async () => {
  const admin = await createAdmin(server.url);
  const vector = mbtiles(1, () => Buffer.from('not an image'));
  await assert.rejects(upload(admin, Buffer.from('hello')), { code: 'pack_unreadable' });
  await assert.rejects(upload(admin, mbtiles(-1)), { code: 'pack_unreadable' });
  await assert.rejects(upload(admin, vector), { code: 'pack_not_raster' });
  await assert.rejects(upload(admin, vector, 3e9), { code: 'pack_too_large' });
  assert.deepEqual(filesOf(admin), []);
});

test('only managers add and delete packs, and only members get them', async () => {
  const [admin, stranger] = [await createAdmin(server.url), await createAdmin(server.url)];
  const worker = await createMember(admin, 'worker');
  const pack = await upload(admin, mbtiles(1));
  await assert.rejects(upload(worker, mbtiles(0)), { code: 'not_allowed' });
  await assert.rejects(deletePack(worker, pack.id), { code: 'not_allowed' });
  await assert.rejects(download(stranger, pack), ({ details }) => details.status === 404);
  await assert.rejects(
    download({ ...stranger, orgId: admin.orgId }, pack),
    ({ details }) => details.status === 403,
  );
  await deletePack(await openDevice(admin, { packStore }), pack.id);
  assert.deepEqual(filesOf(admin), []);
});

test('a broken upload leaves nothing, and clears what a killed server left', async () => {
  const folder = `${server.dataDir}/tiles/broken`;
  fs.mkdirSync(folder, { recursive: true });
  for (const name of ['old.pmtiles', 'old.pmtiles.in.part', 'busy.pmtiles.in.part']) {
    fs.writeFileSync(`${folder}/${name}`, '');
    if (name.startsWith('old')) fs.utimesSync(`${folder}/${name}`, 0, 0);
  }
  async function* halfway() {
    yield 'PMTiles';
    throw Object.assign(new Error('aborted'), { code: 'ECONNRESET' });
  }
  await assert.rejects(storePack(`${folder}/new.pmtiles`, Readable.from(halfway())), {
    code: 'pack_unreadable',
  });
  assert.deepEqual(filesOf({ orgId: 'broken' }), ['busy.pmtiles.in.part', 'old.pmtiles']);
});

test("a captive portal's page is not kept as a pack", async () => {
  const removed = [];
  const portal = {
    download: async () => ({ status: 200, bytes: 900 }),
    remove: (id) => removed.push(id),
  };
  const device = await openDevice(await createAdmin(server.url), { packStore: portal });
  await assert.rejects(downloadPack(device, { pack: { id: 'june', bytes: 5000 } }), {
    code: 'unreachable',
  });
  assert.deepEqual(removed, ['june']);
});
