import assert from 'node:assert/strict';
import { test } from 'node:test';
import { nameKey } from '../../rules/seasons/names.js';
import { listReentry } from '../../src/models/recordFacts.js';
import { storeRows, selectRows } from '../../src/models/rows.js';
import { listSeasons, listTimeline, readCrops, seasonCondition } from '../../src/models/seasons.js';
import { deleteRecord } from '../../src/services/records.js';
import { preHarvestWarnings } from '../../src/services/safety.js';
import { moveToSeason, summariseSeasons } from '../../src/services/seasons.js';
import { saveShape, saveShapes } from '../../src/services/shapes.js';
import { publishTemplate } from '../../src/services/templates.js';
import { suggestAnswers } from '../../src/services/suggestions.js';
import { searchTraceable, trace } from '../../src/services/trace.js';
import localWorkspace from '../support/localWorkspace.js';
import { seededRandom } from '../../demo/random.js';
import { jobsOn, of, seasonFarm } from '../support/seasonFarm.js';
import { assertNear, rectangle } from '../support/shapes.js';

const open = async () => {
  const workspace = await localWorkspace();
  const farm = await seasonFarm(workspace);
  return {
    workspace,
    db: workspace.db,
    field: farm.fields[0],
    ...farm,
    ...jobsOn(workspace, farm.forms),
  };
};

/** A field's seasons with their totals, oldest first, without the upcoming one. */
const seasonsOf = async (db, { id }) => {
  const seasons = (await listSeasons(db, { assetId: id })).filter(({ anchorId }) => anchorId);
  return summariseSeasons(db, seasons.map((season) => season.id).reverse());
};
const used = ({ inputs }, name = 'Glyphosate') =>
  Number((inputs.find((input) => input.name === name)?.amounts[0].value ?? 0).toFixed(1));
const pest = { pest: 'Aphid', checked: of(10, null) };

test('a planting takes in the work since the last harvest, and the final harvest closes it', async () => {
  const { db, field, plant, spray, harvest, submit } = await open();
  await plant(field, '2025-05-01');
  await spray(field, '2025-06-01');
  await harvest(field, '2025-10-01');
  await spray(field, '2025-11-01', { rate: of(3, 'L/ha') });
  await spray(field, '2026-04-01', { product: ' GLYPHOSATÉ', rate: of(500, 'mL/ha') });
  const scouted = await submit('pest', field, pest, { capturedAt: '2026-04-10T10:00:00.000Z' });
  await plant(field, '2026-05-01', { crop: 'Soybean' });

  const [corn, soy] = await seasonsOf(db, field);
  assert.deepEqual([corn.status, corn.harvestYear, used(corn)], ['harvested', 2025, 20]);
  assert.deepEqual([soy.status, soy.harvestYear, used(soy)], ['growing', 2026, 35]);
  assertNear(corn.harvest.amounts[0].value / corn.harvest.areaHa, (100_000 * 80) / 84.5 / 10, 1e-4);
  assert.ok((await listTimeline(db, soy.id, 10)).some(({ id }) => id === scouted.id));
  const year = await seasonCondition(db, 'year:2025');
  assert.equal((await db.all(`SELECT id FROM records WHERE ${year.sql}`, year.params)).length, 3);
  assert.deepEqual(await readCrops(db), new Map([[field.id, 'Soybean']]));
});

test('the same planting entered twice is one season, with its seed counted once', async () => {
  const { db, field, plant } = await open();
  await plant(field, '2026-05-01');
  await plant(field, '2026-05-01', { crop: 'maíz' });
  const seasons = await seasonsOf(db, field);
  assert.equal(seasons.length, 1);
  assert.deepEqual(
    seasons[0].inputs.map(({ uses }) => uses),
    [1],
  );
  assertNear(seasons[0].inputs[0].amounts[0].value, 800_000, 1e-4);
});

test('seasons follow an edited or deleted harvest or planting, and a move overrides the date', async () => {
  const { workspace, db, field, plant, spray, harvest } = await open();
  await plant(field, '2025-05-01');
  const cut = await harvest(field, '2025-10-01');
  const late = await spray(field, '2025-10-10');
  const sown = await plant(field, '2026-05-01', { crop: 'Soybean' });
  const split = async () => (await seasonsOf(db, field)).map((season) => used(season));
  assert.deepEqual(await split(), [0, 20]);
  await workspace.write((tx) =>
    tx.save('records', { id: cut.id, values: { ...cut.values, date: '2025-10-20' } }),
  );
  assert.deepEqual(await split(), [20, 0]);
  await moveToSeason(workspace, { recordId: late.id, season: (await seasonsOf(db, field))[1] });
  assert.deepEqual(await split(), [0, 20]);
  await deleteRecord(workspace, sown.id);
  await deleteRecord(workspace, cut.id);
  assert.deepEqual(await split(), [20]);
  assert.equal((await seasonsOf(db, field))[0].status, 'growing');
});

test('a cover crop sown into standing corn does not take its harvest', async () => {
  const { db, field, plant, harvest } = await open();
  await plant(field, '2026-05-01');
  await plant(field, '2026-09-01', { crop: 'Rye' });
  await harvest(field, '2026-10-15');
  const states = (await seasonsOf(db, field)).map(({ crop, status }) => `${crop} ${status}`);
  assert.deepEqual(states, ['Corn harvested', 'Rye growing']);
});

test('a late record on a split field is shared by area, and a merge adds it up again', async () => {
  const { workspace, db, farm, field, plant, spray } = await open();
  const replace = (old, ...spans) =>
    saveShapes(workspace, {
      shapes: spans.map(([west, east]) => ({
        name: `To ${east}`,
        geometry: rectangle(west, -200, east, 200),
      })),
      featureType: 'boundary',
      parentId: farm.id,
      replaces: old.map(({ id }) => id),
    });
  await plant(field, '2026-05-01');
  await seasonsOf(db, field);
  const parts = await replace([field], [0, 50], [50, 250]);
  await spray(field, '2026-06-01');
  await spray(parts[0], '2026-06-05');
  assert.equal(used((await seasonsOf(db, parts[0]))[0]), 4 + 4);
  assert.equal(used((await seasonsOf(db, parts[1]))[0]), 16);
  const [whole] = await replace(parts, [0, 250]);
  assert.deepEqual(
    (await seasonsOf(db, whole)).map((season) => used(season)),
    [24],
  );
});

test('a record keeps its area when the boundary changes', async () => {
  const { workspace, db, field, plant, spray } = await open();
  await plant(field, '2026-05-01');
  await spray(field, '2026-06-01');
  await saveShape(workspace, { ...field, geometry: rectangle(0, -200, 100, 200) });
  assert.equal(used((await seasonsOf(db, field))[0]), 20);
});

test('seasons come out the same in whatever order the rows arrive', async () => {
  const { db, field, plant, spray, harvest } = await open();
  await spray(field, '2025-04-20');
  await plant(field, '2025-05-01');
  await plant(field, '2025-05-01');
  await harvest(field, '2025-10-01', { final: false });
  await spray(field, '2025-10-02');
  await harvest(field, '2025-10-03');
  await plant(field, '2025-10-03', { crop: 'Wheat' });
  await spray(field, '2026-03-01');
  const expected = await seasonsOf(db, field);
  assert.deepEqual(
    expected.map((season) => used(season)),
    [40, 20],
  );

  const rows = [];
  for (const table of ['assets', 'templateVersions', 'records']) {
    for (const row of await selectRows(db, table, `SELECT * FROM ${table}`))
      rows.push({ table, row });
  }
  for (let seed = 1; seed <= 8; seed += 1) {
    const random = seededRandom(seed);
    const other = (await localWorkspace()).db;
    const shuffled = rows
      .map((one) => ({ ...one, turn: random() }))
      .sort((a, b) => a.turn - b.turn);
    for (const { table, row } of shuffled) {
      await other.transaction((tx) => storeRows(tx, table, JSON.stringify([row])));
      await readCrops(other);
    }
    assert.deepEqual(await seasonsOf(other, field), expected);
  }
});

test('re-entry is the end plus the longest interval, on that field only', async () => {
  const { db, field, spray } = await open();
  const products = [12, 48].map((hours) => ({
    product: `P${hours}`,
    rate: of(1, 'L/ha'),
    rei: of(hours, 'h'),
  }));
  const { id } = await spray(field, '2026-06-01', {}, { products });
  const clearsAt = '2026-06-03T14:00:00.000Z';
  assert.deepEqual(await listReentry(db, Date.parse(clearsAt) - 1), [
    { assetId: field.id, clearsAt, recordId: id },
  ]);
  assert.deepEqual(await listReentry(db, Date.parse(clearsAt)), []);
});

test('a harvest warns until the latest pre-harvest interval of its own crop has passed', async () => {
  const { workspace, forms, field, plant, spray, harvest } = await open();
  await spray(field, '2025-09-01', { product: 'Last year', phi: of(365, 'd') });
  await harvest(field, '2025-10-01');
  await plant(field, '2026-05-01');
  await spray(field, '2026-06-01', { product: 'Long', phi: of(21, 'd') });
  await spray(field, '2026-06-10', { product: 'Short', phi: of(7, 'd') });
  const on = async (date) => {
    const record = {
      templateVersionId: forms.grain.id,
      assetId: field.id,
      values: { crop: 'Corn', date },
    };
    return (await preHarvestWarnings(workspace, record)).map(
      (one) => `${one.product} ${one.clearsOn}`,
    );
  };
  assert.deepEqual(await on('2026-06-16'), ['Long 2026-06-22', 'Short 2026-06-17']);
  assert.deepEqual(await on('2026-06-21'), ['Long 2026-06-22']);
  assert.deepEqual(await on('2026-06-22'), []);
});

test('a lot traces back to its inputs, and a product or seed lot on to its harvests', async () => {
  const { db, fields, plant, spray, harvest } = await open();
  for (const field of fields) await plant(field, '2026-05-01', { seedLot: 'S 77' });
  for (const field of fields.slice(0, 2)) await spray(field, '2026-06-01');
  await harvest(fields[0], '2026-10-01', { lot: 'Lote Ñ-26/001' });
  const follow = async (text) =>
    (await trace(db, (await searchTraceable(db, text, 5))[0], 10)).seasons;

  const [origin, ...others] = await follow('lote n26 001');
  assert.deepEqual([origin.assetName, others], ['West', []]);
  assert.deepEqual(
    origin.sources.map(({ detail }) => detail.inputs[0].name),
    ['Corn P1', 'Glyphosate'],
  );
  const reached = (await follow('GLYPHO')).map((one) => `${one.assetName} ${one.harvests.length}`);
  assert.deepEqual(reached.sort(), ['Middle 0', 'West 1']);
  assert.equal((await follow('s77')).length, 3);
  assert.deepEqual(await searchTraceable(db, '100%_', 5), []);
  assert.notEqual(nameKey('10-34-0'), nameKey('103-4-0'));
});

test('a farm’s own form counts by its meanings, and its products are suggested with their details', async () => {
  const { workspace, db, forms, field, plant, submit } = await open();
  const fields = [
    { key: 'a', type: 'text', label: 'What', meaning: 'product' },
    { key: 'b', type: 'number', label: 'How much', unit: 'L/ha', meaning: 'rate' },
  ];
  forms.own = await publishTemplate(workspace, { name: 'Own', category: 'custom', fields });
  await plant(field, '2020-05-01');
  await submit('own', field, { a: 'Copper Mix', b: of(1.5, 'L/ha') });
  assert.equal(used((await seasonsOf(db, field))[0], 'Copper Mix'), 15);
  const siblings = forms.spray.fields.find(({ key }) => key === 'products').fields;
  const [{ patch }] = await suggestAnswers(db, { field: siblings[0], siblings, typed: 'copperm' });
  assert.deepEqual([patch.product, patch.rate, patch.rei], ['Copper Mix', of(1.5, 'L/ha'), null]);
});
