import assert from 'node:assert/strict';
import { test } from 'node:test';
import { amount, answerOf, minus, times, totalOf } from '../../rules/forms/build.js';
import { headlinesOf } from '../../rules/records/summary.js';
import { totalsOf } from '../../rules/records/totals.js';
import { writeLocalValue } from '../../src/models/localValues.js';
import { listSeasons } from '../../src/models/seasons.js';
import { createAsset } from '../../src/services/assets.js';
import { openForm } from '../../src/services/recordForms.js';
import { sharingKey, submitRecords } from '../../src/services/records.js';
import { summariseSeasons } from '../../src/services/seasons.js';
import { publishTemplate } from '../../src/services/templates.js';
import { calculated, field, group, number, q } from '../support/formFields.js';
import localWorkspace from '../support/localWorkspace.js';
import { jobsOn, seasonFarm } from '../support/seasonFarm.js';
import { assertNear } from '../support/shapes.js';

const HARVESTED = { meaning: 'harvestedAmount' };
const [date, crop] = ['2026-10-01', 'Corn'];

/** `submit` records one job on 10 ha of one field and 30 ha of another, and gives their answers. */
const setUp = async () => {
  const workspace = await localWorkspace();
  const { forms, farm, fields } = await seasonFarm(workspace);
  const places = [10, 30].map((areaHa, i) => ({ assetId: fields[i + 1].id, areaHa }));
  const submit = async ({ id }, values, batch = places) =>
    (await submitRecords(workspace, { templateVersionId: id, values, batch })).map((r) => r.values);
  const publish = (formFields) =>
    publishTemplate(workspace, { name: 'Own', category: 'harvest', fields: formFields });
  const yieldOn = async (place) => {
    const seasons = await listSeasons(workspace.db, place);
    return (await summariseSeasons(workspace.db, [seasons.at(-1).id]))[0].harvest;
  };
  return { workspace, forms, farm, places, submit, publish, yieldOn };
};

const column = (records, key) => records.map((values) => values[key].value);

test('loads from several fields are shared out by area, and their moisture is not', async () => {
  const { forms, places, submit, yieldOn } = await setUp();
  const loads = [{ gross: q(120, 't'), tare: q(20_000, 'kg'), moisture: q(15.5, '%') }];
  const records = await submit(forms.grain, { crop, date, final: true, loads });
  assert.deepEqual(column(records, 'total'), [25, 75]);
  assert.deepEqual(column(records, 'yield'), [2.5, 2.5]);
  assertNear((await yieldOn(places[1])).amounts[0].value, 75_000);
});

test('of the starter forms’ numbers, only the totals are shared', async () => {
  const { forms } = await setUp();
  const shared = Object.entries(forms).flatMap(([name, version]) =>
    totalsOf(version).flatMap((each) => (each.total ? `${name}.${each.field.key}` : [])),
  );
  assert.deepEqual(shared.sort(), [
    'grain.gross',
    'grain.tare',
    'irrigation.hours',
    'planting.transplants',
    'produce.quantity',
    // The stock form is never filled for several fields.
    'stock.quantity',
  ]);
});

test('running time is shared so that the depth holds, and a count stays whole', async () => {
  const { forms, submit } = await setUp();
  const pumped = { measure: 'Flow and hours', flow: q(400, 'm³/h'), hours: q(10, 'h') };
  const watered = await submit(forms.irrigation, { source: 'Well', date, ...pumped });
  assert.deepEqual(column(watered, 'applied'), [10, 10]);
  assert.deepEqual(column(watered, 'volume'), [1000, 3000]);
  const plants = { method: 'Transplants', transplants: q(1001, 'plants') };
  const planted = await submit(forms.planting, { crop, date, variety: 'P1', ...plants });
  assert.deepEqual(column(planted, 'transplants'), [250, 751]);
});

test('of bins × the weight of a bin, only the bins are shared', async () => {
  const { submit, publish } = await setUp();
  const weight = calculated('weight', times(answerOf('each'), answerOf('bins')), 'kg', HARVESTED);
  const form = await publish([number('each', 'kg'), number('bins'), weight]);
  const records = await submit(form, { each: q(400, 'kg'), bins: q(20) });
  assert.deepEqual(column(records, 'each'), [400, 400]);
  assert.deepEqual(column(records, 'weight'), [2000, 6000]);
});

test('a number with no meaning goes by its unit, unless the user has said otherwise', async () => {
  const { workspace, submit, publish } = await setUp();
  const form = await publish([number('diesel', 'L'), number('labour', 'h')]);
  const parts = async () => {
    const [{ diesel, labour }] = await submit(form, { diesel: q(80, 'L'), labour: q(8, 'h') });
    return [diesel.value, labour.value];
  };
  assert.deepEqual(await parts(), [20, 8]);
  await workspace.write((tx) => writeLocalValue(tx, sharingKey(form.templateId), { labour: true }));
  assert.deepEqual(await parts(), [20, 2]);
});

test('a yield typed per hectare stays as typed, and totals over the area', async () => {
  const { places, submit, publish, yieldOn } = await setUp();
  const form = await publish([number('yield', 't/ha', HARVESTED)]);
  assert.deepEqual(column(await submit(form, { yield: q(9, 't/ha') }), 'yield'), [9, 9]);
  const { amounts, areaHa } = await yieldOn(places[0]);
  assert.deepEqual([amounts, areaHa], [[q(90_000, 'kg')], 10]);
});

test('two part passes over a field, each with other fields, cover both parts', async () => {
  const { forms, places, submit, yieldOn } = await setUp();
  const loads = [{ gross: q(100, 't'), tare: q(20, 't'), moisture: q(15.5, '%') }];
  for (const day of [date, '2026-10-02']) {
    await submit(forms.grain, { crop, date: day, final: false, loads });
  }
  assertNear((await yieldOn(places[0])).areaHa, 20, 0.01);
});

test('a list shows a harvest’s loads as their sum', () => {
  const fields = [group('rows', [number('net', 't', HARVESTED)])];
  const rows = [{ net: q(9, 't') }, { net: q(500, 'kg') }];
  assert.deepEqual(
    headlinesOf(fields, { rows }).map(({ answer }) => answer),
    [q(9.5, 't')],
  );
});

test('a yield says how many loads have no amount', async () => {
  const { places, submit, publish, yieldOn } = await setUp();
  const form = await publish([
    group('rows', [field('truck', 'text'), number('net', 't', HARVESTED)]),
  ]);
  await submit(form, { rows: [{ net: q(9, 't') }, { truck: 'Red' }] });
  assert.equal((await yieldOn(places[0])).unweighed, 1);
});

test('an interval mistyped as billions of days leaves seasons readable', async () => {
  const { workspace, forms, places } = await setUp();
  const product = { rei: q(1e12, 'h'), phi: q(1e12, 'd') };
  await jobsOn(workspace, forms).spray({ id: places[0].assetId }, date, product);
  assert.equal((await listSeasons(workspace.db, places[0])).length, 1);
});

test('what cannot be shared rightly is refused', async () => {
  const { workspace, farm, places, submit, publish } = await setUp();
  const net = calculated('net', minus(answerOf('gross'), amount(5, 't')), 't', HARVESTED);
  const [form, values] = [await publish([number('gross', 't'), net]), { gross: q(40, 't') }];
  await assert.rejects(submit(form, values), { code: 'batch_not_shared' });
  const { id } = await createAsset(workspace, { name: 'New', level: 'field', parentId: farm.id });
  await assert.rejects(submit(form, values, [...places, { assetId: id }]), {
    code: 'batch_needs_area',
  });
});

test('the next harvest starts with the truck’s whole tare, and none of the last load', async () => {
  const { workspace, forms, places } = await setUp();
  const load = { gross: q(30, 't'), tare: q(10, 't'), moisture: q(15, '%'), ticket: 'T-1' };
  const values = { crop, date, final: false, loads: [load] };
  const job = { templateVersionId: forms.grain.id, batch: places, values };
  const [{ id }] = await submitRecords(workspace, job);
  for (const params of [{ repeatRecordId: id }, { templateId: forms.grain.templateId }]) {
    assert.deepEqual((await openForm(workspace, params)).input.values.loads, [{ tare: load.tare }]);
  }
});

test('a sum is blank while a row that asks for its figure lacks it', async () => {
  const { places, submit, publish } = await setUp();
  const showWhen = { match: 'all', tests: [{ left: answerOf('spilt'), is: 'blank' }] };
  const form = await publish([
    group('rows', [
      field('truck', 'text'),
      field('spilt', 'yesNo'),
      number('net', 't', { showWhen }),
    ]),
    ...['sum', 'max'].map((how) => calculated(how, totalOf(how, 'net'), 't')),
  ]);
  const totals = async (row) => {
    const [{ sum, max }] = await submit(form, { rows: [{ net: q(9, 't') }, row] }, [places[0]]);
    return [sum?.value, max.value];
  };
  assert.deepEqual(await totals({ truck: 'Red' }), [undefined, 9]);
  assert.deepEqual(await totals({ truck: 'Red', spilt: true }), [9, 9]);
  assert.deepEqual(await totals({}), [9, 9]);
});
