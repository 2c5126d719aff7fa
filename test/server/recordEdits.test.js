import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newId } from '../../rules/ids.js';
import { readRecord } from '../../src/models/recordDetail.js';
import { listSeasons } from '../../src/models/seasons.js';
import { keepEdit, openForm } from '../../src/services/recordForms.js';
import { submitRecord } from '../../src/services/records.js';
import { moveToSeason, summariseSeasons } from '../../src/services/seasons.js';
import { putBack } from '../../src/services/sync/resolve.js';
import { publishTemplate } from '../../src/services/templates.js';
import { field, q } from '../support/formFields.js';
import { TANK_MIX } from '../support/records.js';
import { jobsOn, seasonFarm } from '../support/seasonFarm.js';
import { NOTHING, scenesOnOneServer, syncAll } from '../sync/scene.js';

const newScene = scenesOnOneServer();

const product = (name, rate) => ({ product: name, rate: q(rate, 'L/ha') });
const productsOf = ({ values }) => values.products.map((row) => `${row.product} ${row.rate.value}`);

/** A worker's spray record, which `theirEdit` changes from a manager's device. */
const sprayed = async () => {
  const { admin, manager, worker, plot, stored } = await newScene();
  const fields = [...TANK_MIX, field('target', 'text')];
  const version = await publishTemplate(admin.device, { name: 'Spray', category: 'input', fields });
  await syncAll(admin, worker);
  const { id } = await submitRecord(worker.device, {
    templateVersionId: version.id,
    assetId: plot.id,
    values: { target: 'Weeds', products: [product('A', 1), product('B', 2), product('C', 3)] },
  });
  await syncAll(worker, manager);
  const begin = async ({ device }, change = () => {}) => {
    const { input } = await openForm(device, { recordId: id });
    const typed = JSON.parse(JSON.stringify(input));
    change(typed);
    return typed;
  };
  const theirEdit = async (change) => {
    await submitRecord(manager.device, await begin(manager, change));
    await syncAll(manager, worker);
  };
  const finish = async (input) => {
    await submitRecord(worker.device, input);
    await worker.sync();
    return stored('records', id);
  };
  return { id, worker, stored, begin, theirEdit, finish };
};

test('a resumed edit applies only what its user changed', async () => {
  const { id, worker, begin, theirEdit, finish } = await sprayed();
  const unsaved = await begin(worker, ({ values }) => Object.assign(values, { target: 'Thistle' }));
  await keepEdit(worker.device, id, unsaved);
  const photo = { id: newId(), hash: 'a'.repeat(64), mime: 'image/png' };
  await theirEdit((input) => {
    input.values.products[0].rate.value = 1.5;
    input.photos = [{ ...photo, takenAt: input.capturedAt }];
    Object.assign(input, { notes: 'Checked', weather: { windMs: 3 }, photoIds: [photo.id] });
  });

  const resumed = await begin(worker);
  assert.deepEqual([resumed.values.target, resumed.notes], ['Thistle', 'Checked']);
  const record = await finish(resumed);
  assert.deepEqual([productsOf(record)[0], record.weather.windMs], ['A 1.5', 3]);
  const { edits, photos } = await readRecord(worker.device.db, id);
  assert.deepEqual(edits[0].changes, [{ path: 'target', from: 'Weeds', to: 'Thistle' }]);
  assert.equal(photos.length, 1);
});

test('rows that each added, changed or removed while a form was open stay so', async () => {
  const { worker, begin, theirEdit, finish } = await sprayed();
  const open = await begin(worker, ({ values }) => {
    values.products = [product('A', 1), product('C', 4), product('Mine', 5)];
  });
  await theirEdit(({ values }) => {
    values.products = [product('B', 2), product('C2', 3), product('Theirs', 6)];
  });
  assert.deepEqual(productsOf(await finish(open)), ['C2 4', 'Theirs 6', 'Mine 5']);
});

test('restoring an overwritten edit is in the record’s history', async () => {
  const { id, worker, begin, theirEdit } = await sprayed();
  await submitRecord(
    worker.device,
    await begin(worker, (input) => Object.assign(input, { notes: 'Mine' })),
  );
  await theirEdit((input) => Object.assign(input, { notes: 'Theirs' }));
  await putBack(worker.device, await worker.items('overwritten'));
  const { edits } = await readRecord(worker.device.db, id);
  assert.deepEqual(edits[0].changes, [{ detail: 'notes', from: 'Theirs', to: 'Mine' }]);
});

test('the server stores the calculated values that the answers give, whatever was sent', async () => {
  const { id, worker, stored } = await sprayed();
  const right = await stored('records', id);
  const products = right.values.products.map((row, i) => ({ ...row, total: i ? q(1, 'L') : null }));
  const area = { ...right.values.area, value: 1 };
  await worker.save('records', { id, values: { ...right.values, area, products } });
  await worker.sync();
  assert.deepEqual((await stored('records', id)).values, right.values);

  await worker.save('records', { id, areaHa: 10 });
  await worker.sync();
  assert.deepEqual((await worker.row('records', id)).values.products[2].total, q(30, 'L'));
  assert.deepEqual(await worker.counts(), NOTHING);
});

test('a draft may be unfinished, but not hold what another device could not show', async () => {
  const { id, worker, stored } = await sprayed();
  const draft = { ...(await stored('records', id)), id: undefined, status: 'draft' };
  const unfinished = { area: null, target: '', products: [{ rate: { value: null, text: '1,,' } }] };
  const broken = [{ products: { length: 1e9 } }, { products: [null] }, { target: {} }];
  await worker.save(
    'records',
    [unfinished, ...broken].map((values) => ({ ...draft, values })),
  );
  await worker.sync();
  assert.deepEqual(await worker.counts(), { ...NOTHING, rejected: broken.length });
});

/** Two workers' phones with the starter forms, and the tonnes that a field then yielded. */
const harvesting = async () => {
  const { admin, worker, other } = await newScene();
  const { forms, fields } = await seasonFarm(admin.device);
  await syncAll(admin, worker, other);
  const seasonOn = async ({ id }) => {
    await syncAll(worker, other, admin);
    const seasons = await listSeasons(admin.device.db, { assetId: id });
    const [season] = await summariseSeasons(admin.device.db, [seasons.at(-1).id]);
    return { ...season, total: Math.round(season.harvest.amounts[0].value) };
  };
  const crews = [worker, other].map(({ device }) => jobsOn(device, forms));
  return { admin, fields, crews, seasonOn };
};

const DAY = '2026-10-01';
const load = (tonnes, more) => ({
  gross: q(tonnes + 10, 't'),
  tare: q(10, 't'),
  moisture: q(15.5, '%'),
  ...more,
});

test('a load entered on two offline phones counts once, unless someone says it is another', async () => {
  const { admin, fields, crews, seasonOn } = await harvesting();
  await crews[0].harvest(fields[0], DAY, { final: false, loads: [load(20), load(21)] });
  const second = await crews[1].harvest(fields[0], DAY, { loads: [load(21), load(5)] });
  const season = await seasonOn(fields[0]);
  assert.deepEqual([season.total, season.harvest.repeated], [46_000, 1]);
  await moveToSeason(admin.device, { recordId: second.id, season, separate: true });
  assert.equal((await seasonOn(fields[0])).total, 67_000);
});

test('loads that only weigh the same all count, and one ticket counts once', async () => {
  const { fields, crews, seasonOn } = await harvesting();
  const enter = (crew, place, ticket) =>
    crews[crew].harvest(fields[place], DAY, { final: false, loads: [load(20, { ticket })] });
  for (const [crew, ticket] of [
    [0, 'T-1'],
    [1, 'T-2'],
    [0, 't1'],
  ])
    await enter(crew, 0, ticket);
  assert.equal((await seasonOn(fields[0])).total, 40_000);
  for (const crew of [0, 0, 1]) await enter(crew, 1);
  const { total, works } = await seasonOn(fields[1]);
  assert.deepEqual([total, works.map(({ alike }) => alike).sort()], [60_000, [0, 1, 1]]);
});
