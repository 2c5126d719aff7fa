import assert from 'node:assert/strict';
import { test } from 'node:test';
import { templateFaults } from '../../rules/forms/faults.js';
import { allFields, answerType, unitsOf } from '../../rules/forms/fields.js';
import { settleAnswers } from '../../rules/forms/record.js';
import { fieldsSchema } from '../../rules/forms/schema.js';
import { yieldFigures } from '../../rules/seasons/figures.js';
import { meaningFits } from '../../rules/seasons/meanings.js';
import { listStarters } from '../../rules/starters/index.js';
import { CATEGORIES } from '../../rules/tables/templates.js';
import { convert, dimensionOf } from '../../rules/units.js';
import spanish from '../../src/i18n/locales/es/starterWording.js';
import { listPublished } from '../../src/models/templates.js';
import { addStarters } from '../../src/services/starters.js';
import localWorkspace from '../support/localWorkspace.js';
import { of } from '../support/seasonFarm.js';

const fill = (id, values, unitSystem = 'imperial') => {
  const { fields } = listStarters(unitSystem).find((starter) => starter.id === id);
  return settleAnswers(fields, values, { capturedAt: '2026-06-01T15:00:00.000Z', utcOffsetMin: 0 });
};
const shown = ({ value, unit }, places = 2) => `${value.toFixed(places)} ${unit}`;

for (const unitSystem of ['metric', 'imperial']) {
  test(`the ${unitSystem} starters cover every category and can be published, in both languages`, () => {
    const starters = [...listStarters(unitSystem), ...listStarters(unitSystem, spanish)];
    assert.deepEqual(new Set(starters.map(({ category }) => category)), new Set(CATEGORIES));
    for (const { fields } of starters) {
      assert.deepEqual(fieldsSchema.parse(fields), fields);
      assert.deepEqual(templateFaults(fields), []);
      for (const field of allFields(fields).filter(({ meaning }) => meaning)) {
        assert.ok(
          meaningFits(field.meaning, answerType(field), unitsOf(field).map(dimensionOf)),
          field.key,
        );
      }
    }
  });
}

test('adding a starter twice makes one template', async () => {
  const workspace = await localWorkspace();
  const { spray } = await addStarters(workspace, { ids: ['spray'] });
  assert.equal((await addStarters(workspace)).spray.id, spray.id);
  assert.equal((await listPublished(workspace.db)).length, listStarters('metric').length);
});

test('grain: standard and insurance bushels, and the metric yield', () => {
  const loads = [{ gross: of(80_000, 'lb'), tare: of(24_000, 'lb'), moisture: of(20, '%') }];
  const { values } = fill('grain', { crop: 'Corn', loads, forInsurance: true });
  assert.deepEqual([shown(values.total), shown(values.totalInsured)], ['946.75 bu', '940.00 bu']);
  assert.equal(
    shown(fill('grain', { crop: 'Corn', loads, ownReference: of(15, '%') }).values.total),
    '941.18 bu',
  );
  const acre = { areaHa: convert(1, 'ac', 'ha') };
  assert.equal(
    shown(yieldFigures(of(convert(200 * 56, 'lb', 'kg'), 'kg'), acre, 'metric').rate),
    '12.55 t/ha',
  );
  const swapped = fill('grain', { loads: [{ ...loads[0], tare: of(90_000, 'lb') }] });
  assert.ok(swapped.errors.some(({ path, code }) => path === 'loads.0.gross' && code === 'check'));
});

test('stand counts', () => {
  const stand = (plants, length, rowWidth, system) =>
    shown(
      fill('stand', { length, rowWidth, counts: [{ plants: of(plants, 'plants') }] }, system).values
        .population,
      0,
    );
  assert.equal(stand(32, of(17.424, 'ft'), of(30, 'in')), '32000 plants/ac');
  assert.equal(stand(24, of(4, 'm'), of(75, 'cm'), 'metric'), '80000 plants/ha');
});

test('spray: totals, tank loads, re-entry and earliest harvest', () => {
  const product = (hours) => ({
    product: 'A',
    rate: of(32, 'fl oz/ac'),
    rei: of(hours, 'h'),
    phi: of(21, 'd'),
  });
  const { values } = fill('spray', {
    end: '2026-06-01T14:00:00.000Z',
    area: of(80, 'ac'),
    carrier: of(15, 'gal/ac'),
    tank: of(900, 'gal'),
    products: [product(12), product(48)],
  });
  const [{ total, perTank, inLastLoad }] = values.products;
  assert.deepEqual(
    [total, values.tankArea, perTank, values.lastLoad, inLastLoad].map((one) => shown(one, 0)),
    ['20 gal', '60 ac', '15 gal', '300 gal', '5 gal'],
  );
  assert.deepEqual(
    [values.reentry, values.earliestHarvest],
    ['2026-06-03T14:00:00.000Z', '2026-06-22'],
  );
});

test('nutrients, irrigation, sprayer output and the late-planting guarantee', () => {
  const liquid = {
    form: 'Liquid',
    rate: of(30, 'gal/ac'),
    density: of(11.06, 'lb/gal'),
    n: of(32, '%'),
  };
  assert.equal(shown(fill('fertiliser', liquid).values.nitrogen, 1), '106.2 lb/ac');
  assert.equal(
    shown(fill('fertiliser', { ...liquid, rate: of(200, 'lb/ac') }).values.nitrogen),
    '64.00 lb/ac',
  );
  const pumped = {
    measure: 'Flow and hours',
    flow: of(800, 'gal/min'),
    hours: of(48, 'h'),
    area: of(130, 'ac'),
  };
  assert.equal(shown(fill('irrigation', pumped).values.applied), '0.65 in');
  const boom = {
    flow: of(0.6, 'gal/min'),
    speed: of(12, 'mph'),
    spacing: of(20, 'in'),
    target: of(20, 'gal/ac'),
  };
  const { values, warnings } = fill('calibration', boom);
  assert.deepEqual(
    [shown(values.output), warnings.map(({ path }) => path)],
    ['14.85 gal/ac', ['deviation']],
  );
  const late = { status: 'Initial', finalDate: '2026-05-31', planted: '2026-06-05' };
  assert.equal(shown(fill('acreage', late).values.guarantee, 0), '95 %');
});
