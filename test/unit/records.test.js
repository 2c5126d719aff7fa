import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newId } from '../../rules/ids.js';
import { readRecord } from '../../src/models/recordDetail.js';
import { listRecords } from '../../src/models/records.js';
import { detailsOf, inputOf } from '../../src/screens/records/fill/details.js';
import { openForm } from '../../src/services/recordForms.js';
import {
  deleteRecord,
  saveDraft,
  submitRecord,
  submitRecords,
} from '../../src/services/records.js';
import { saveShape } from '../../src/services/shapes.js';
import { publishTemplate } from '../../src/services/templates.js';
import { field, q } from '../support/formFields.js';
import localWorkspace from '../support/localWorkspace.js';
import { seedFields, TANK_MIX } from '../support/records.js';
import { assertNear, at, rectangle } from '../support/shapes.js';

const MIX = { products: [{ product: 'Glyphosate', rate: q(2, 'L/ha') }] };

const setUp = async (fields = TANK_MIX) => {
  const workspace = await localWorkspace();
  const version = await publishTemplate(workspace, { name: 'Spray', category: 'chemical', fields });
  const places = await seedFields(workspace);
  const form = {
    id: newId(),
    templateVersionId: version.id,
    assetId: places.north.id,
    values: MIX,
  };
  const find = async (filter) => (await listRecords(workspace.db, filter, 50)).map(({ id }) => id);
  return { workspace, form, find, ...places };
};

test('several fields each get amounts from their own area, once however often it is sent', async () => {
  const { workspace, form, find, north, south } = await setUp();
  const [lon, lat] = at(50, 50);
  const batch = [{ assetId: north.id }, { assetId: south.id, areaHa: 5 }];
  const input = { ...form, lon, lat, batch, values: { ...MIX, area: q(99, 'ha') } };
  const [first, second] = await submitRecords(workspace, input);
  assertNear(first.values.products[0].total.value, 2 * north.areaHa);
  assert.deepEqual(second.values.products[0].total, q(10, 'L'));
  assert.deepEqual([first.lat, second.lat], [lat, null]);
  await submitRecords(workspace, input);
  assert.equal((await find({})).length, 2);
});

test('an edit keeps the area that was used, and says what changed', async () => {
  const { workspace, form, north } = await setUp();
  await submitRecord(workspace, form);
  await saveShape(workspace, { ...north, geometry: rectangle(0, 0, 300, 100) });
  const { input } = await openForm(workspace, { recordId: form.id });
  const edited = await submitRecord(workspace, { ...form, values: input.values, notes: 'Windy' });
  assert.equal(edited.areaHa, north.areaHa);
  const { edits } = await readRecord(workspace.db, form.id);
  assert.deepEqual(edits[0].changes, [{ detail: 'notes', from: null, to: 'Windy' }]);
  await assert.rejects(saveDraft(workspace, form), { code: 'record_submitted' });
});

test('a draft deleted while its form is open goes on as one new record', async () => {
  const { workspace, form, find } = await setUp();
  await saveDraft(workspace, form);
  await deleteRecord(workspace, form.id);
  await saveDraft(workspace, form);
  const { id } = await submitRecord(workspace, form);
  assert.deepEqual(await find({}), [id]);
});

test('a photo added on another device stays in its field through an edit made without it', async () => {
  const { workspace, form } = await setUp([field('leaf', 'photo')]);
  const photo = (digit) => ({
    id: newId(),
    hash: digit.repeat(64),
    mime: 'image/jpeg',
    takenAt: `2026-06-0${digit}T10:00:00.000Z`,
  });
  const [mine, theirs] = [photo('1'), photo('2')];
  await submitRecord(workspace, { ...form, values: { leaf: [theirs.id] }, photos: [theirs] });
  await submitRecord(workspace, { ...form, values: { leaf: [mine.id] }, photos: [mine] });
  const { record } = await readRecord(workspace.db, form.id);
  assert.deepEqual(record.values.leaf, [mine.id, theirs.id]);
});

test('weather comes from a sensor within the hour, else as typed, and is never read again', async () => {
  const { workspace, form, north } = await setUp();
  const capturedAt = '2026-06-01T14:00:00.000Z';
  const sensor = { assetId: north.id, name: 'Mast', metric: 'airTemperature', unit: '°F' };
  const { id: sensorId } = await workspace.write((tx) => tx.save('sensors', sensor));
  const read = (time, value) =>
    workspace.write((tx) => tx.save('sensorReadings', { sensorId, at: time, value }));
  await read('2026-06-01T13:30:00.000Z', 68);
  const { weather } = await submitRecord(workspace, {
    ...form,
    capturedAt,
    weather: { windMs: 3 },
  });
  assert.deepEqual(weather, { tempC: 20, humidityPct: null, windMs: 3, source: 'Mast, manual' });
  await read(capturedAt, 86);
  assert.deepEqual((await submitRecord(workspace, { ...form, notes: 'Later' })).weather, weather);
});

test('no date, instant or figure moves when a draft is saved in three time zones', async (t) => {
  const { TZ = 'UTC' } = process.env;
  t.after(() => Object.assign(process.env, { TZ }));
  const { workspace, form } = await setUp([field('day', 'date'), field('time', 'dateTime')]);
  const values = { day: '2026-03-08', time: '2026-03-08T10:30:00.000Z' };
  const first = await saveDraft(workspace, {
    ...form,
    values,
    utcOffsetMin: 60,
    weather: { tempC: 21.123 },
  });
  for (const zone of ['America/Los_Angeles', 'Europe/London', 'Pacific/Auckland']) {
    process.env.TZ = zone;
    for (let i = 0; i < 5; i += 1) {
      const { input } = await openForm(workspace, { recordId: form.id });
      const details = inputOf(detailsOf(input, 'imperial'), input, 'imperial');
      const saved = await saveDraft(workspace, { ...form, values: input.values, ...details });
      assert.deepEqual({ ...saved, updatedAt: first.updatedAt }, first);
    }
  }
});

test('search follows edits, ignores accents, and takes any query as plain text', async () => {
  const { workspace, form, find, farm, south } = await setUp();
  await submitRecord(workspace, { ...form, notes: 'Près du fossé' });
  for (const search of ['glyph', 'FOSSE pres', 'north spray', '"glyphosate']) {
    assert.deepEqual(await find({ search }), [form.id], search);
  }
  for (const search of ['south', 'zz OR glyph', '%', '*', "'; --", 'NEAR(', 'words:zz', 'ha']) {
    assert.deepEqual(await find({ search }), [], search);
  }
  await submitRecord(workspace, { ...form, notes: 'Gate' });
  assert.deepEqual(await find({ search: 'fosse' }), []);
  assert.deepEqual(await find({ search: 'gate', assetId: farm.id, status: 'pending' }), [form.id]);
  assert.deepEqual(await find({ assetId: south.id }), []);
});
