// The tables that summarise records must say what reading the records would, whatever happens to them.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seededRandom } from '../../demo/random.js';
import { hits } from '../../rules/geometry/hit.js';
import { newId } from '../../rules/ids.js';
import { pinGrid, pinSpot } from '../../rules/pins.js';
import migrations from '../../src/models/migrations/index.js';
import { countPins, listPinRecords } from '../../src/models/pins.js';
import { countRecords } from '../../src/models/recordCounts.js';
import { listReentry } from '../../src/models/recordFacts.js';
import { storeRows } from '../../src/models/rows.js';
import { RECORDS_AT_ONCE } from '../../src/models/seasonSteps.js';
import { listSeasons, seasonOfRecord } from '../../src/models/seasons.js';
import sqliteDriver from '../../src/platform/database.node.js';
import { summariseSeasons } from '../../src/services/seasons.js';
import { busyFarm, everyRow } from '../support/busyFarm.js';
import localWorkspace from '../support/localWorkspace.js';
import { at, HOME, polygonOf, rectangle } from '../support/shapes.js';

const plainPins = async (db, { across, down, bbox: [west, south, east, north] }) => {
  const assets = new Map((await everyRow(db, 'assets')).map((asset) => [asset.id, asset]));
  const cells = new Map();
  for (const record of await everyRow(db, 'records', "deleted = 0 AND status = 'submitted'")) {
    const { geometry } = assets.get(record.assetId) ?? {};
    if (record.lat === null && !geometry) continue;
    const [lon, lat] = record.lat === null ? pinSpot(geometry) : [record.lon, record.lat];
    if (lon < west || lon >= east || lat < south || lat >= north) continue;
    const key = [Math.floor((lon + 180) / across), Math.floor((lat + 90) / down)].join();
    cells.set(key, [...(cells.get(key) ?? []), [lon, lat]]);
  }
  return [...cells.values()].map((spots) => {
    const axes = [0, 1].map((axis) => spots.map((spot) => spot[axis]));
    const mean = (...values) => values.reduce((sum, value) => sum + value) / values.length;
    const figures = [mean, Math.min, Math.max].flatMap((of) => axes.map((list) => of(...list)));
    return [spots.length, ...figures];
  });
};

const assertPinsAgree = async (db, zoom) => {
  const reach = 6000 / 2 ** (zoom - 13);
  const grid = pinGrid({ zoom, center: HOME, bbox: [...at(-reach, -reach), ...at(reach, reach)] });
  const byCorner = (a, b) => Math.round(1e9 * (a[3] - b[3])) || a[4] - b[4];
  const found = (await countPins(db, grid)).sort(byCorner);
  const expected = (await plainPins(db, grid)).sort(byCorner);
  assert.equal(found.length, expected.length);
  const plain = expected.flat();
  found
    .flat()
    .forEach((figure, i) => assert.ok(Math.abs(figure - plain[i]) < 1e-9, `zoom ${zoom}`));
  for (const [count, , , ...box] of found.slice(0, 3)) {
    assert.equal((await listPinRecords(db, { boxes: [box] }, -1)).length, count);
  }
};

const assertSummariesAgree = async (db, pick) => {
  await assertPinsAgree(db, pick([8, 10, 11, 12, 13, 14, 15, 16, 17, 18]));
  const either = (list) => pick([null, pick(list)]);
  const filter = {
    assetId: either(await everyRow(db, 'assets'))?.id,
    templateId: either(await everyRow(db, 'templates'))?.id,
    seasonId: either(['year:2024', 'year:2025', 'year:2026']),
  };
  // A filter by date has no summary, and so is counted from the records.
  const counts = await countRecords(db, filter);
  assert.deepEqual(counts, await countRecords(db, { ...filter, from: '2000-01-01' }));
};

const store = (db, table, rows) =>
  db.transaction((tx) => storeRows(tx, table, JSON.stringify(rows)));

for (const seed of [1, 2, 3]) {
  test(`summaries follow edits, deletions, restores, moves, splits and pulls (seed ${seed})`, async () => {
    const [device, random] = [await localWorkspace(), seededRandom(seed)];
    const { step, pick } = await busyFarm(device, random);
    for (let i = 0; i < 250; i += 1) {
      await step();
      if (random() < 0.5) await assertSummariesAgree(device.db, pick);
    }
  });

  test(`what is read ahead of a backlog is what a whole index gives (seed ${seed})`, async () => {
    const device = await localWorkspace();
    const { step, pick } = await busyFarm(device, seededRandom(seed));
    for (let i = 0; i < 30; i += 1) await step();
    // Records whose form never comes stay in the backlog.
    const [model] = await everyRow(device.db, 'records');
    const waiting = { ...model, assetId: null, templateVersionId: newId(), deleted: true };
    const copies = Array.from({ length: RECORDS_AT_ONCE + 1 }, () => ({ ...waiting, id: newId() }));
    await store(device.db, 'records', copies);
    const real = `templateVersionId != '${waiting.templateVersionId}'`;

    for (let round = 0; round < 25; round += 1) {
      for (let i = 0; i < 6; i += 1) await step();
      const whole = (await localWorkspace()).db;
      const [assets, records] = [
        await everyRow(device.db, 'assets'),
        await everyRow(device.db, 'records', real),
      ];
      await store(whole, 'templateVersions', await everyRow(device.db, 'templateVersions'));
      await store(whole, 'assets', assets);
      await store(whole, 'records', records);
      const [{ id: assetId }, { id: recordId }] = [pick(assets), pick(records)];
      const read = pick([
        async (db) =>
          summariseSeasons(
            db,
            (await listSeasons(db, { assetId })).map(({ id }) => id),
          ),
        async (db) => new Set(await seasonOfRecord(db, recordId)),
        async (db) => {
          const closed = await listReentry(db, Date.UTC(2025, 5));
          return new Map(closed.map((one) => [one.assetId, one.clearsAt]));
        },
      ]);
      assert.deepEqual(await read(device.db), await read(whole));
    }
  });
}

test('a database from before the summaries gets them filled', async () => {
  const later = migrations.splice(5);
  const driver = sqliteDriver();
  const old = await localWorkspace({ driver }).finally(() => migrations.push(...later));
  const { step, pick } = await busyFarm(old, seededRandom(4));
  for (let i = 0; i < 100; i += 1) await step();
  const { db } = await localWorkspace({ driver });
  for (let i = 0; i < 20; i += 1) await assertSummariesAgree(db, pick);
});

test('a record with no position is pinned on its asset, whatever the shape', () => {
  const ring = (...corners) => corners.map((corner) => at(...corner));
  const [square, hole] = [rectangle(0, 0, 90, 90), rectangle(20, 20, 70, 70)];
  const shapes = [
    polygonOf(ring([0, 0], [90, 0], [90, 90], [70, 90], [70, 20], [20, 20], [20, 90], [0, 90])),
    { type: 'Polygon', coordinates: [square.coordinates[0], hole.coordinates[0]] },
    {
      type: 'MultiPolygon',
      coordinates: [square, rectangle(0, 500, 9, 509)].map((part) => part.coordinates),
    },
    { type: 'LineString', coordinates: ring([0, 0], [90, 0], [90, 90], [0, 90]) },
    { type: 'Point', coordinates: HOME },
  ];
  for (const shape of shapes) assert.ok(hits(shape, pinSpot(shape), 0.01), shape.type);
});
