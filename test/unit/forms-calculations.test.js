import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import * as f from '../../rules/forms/build.js';
import { templateFaults } from '../../rules/forms/faults.js';
import { settleAnswers } from '../../rules/forms/record.js';
import { fieldsSchema } from '../../rules/forms/schema.js';
import { convert } from '../../rules/units.js';
import { calculated, field, group, number, q } from '../support/formFields.js';

const { answerOf: a, amount } = f;

/** The stored answers of a form that could be published. */
const settle = (fields, values, record) => {
  assert.deepEqual(templateFaults(fieldsSchema.parse(fields)), []);
  return settleAnswers(fields, values, record);
};

/** One formula over number fields that are named, and given units, by their answers. */
const work = (formula, unit, values = {}, record = {}) => {
  const inputs = Object.entries(values).map(([key, answer]) => number(key, answer.unit));
  return settle([...inputs, calculated('out', formula, unit)], values, record).values.out?.value;
};

const near = (actual, expected, places) => assert.equal(actual.toFixed(places), expected);

test('standard bushels are corrected for moisture, load by load', () => {
  const dry = (key) => f.minus(amount(100, '%'), a(key));
  const perBushel = f.lookUp('crop', { Corn: 56, Soybean: 60 }, 'lb/bu');
  const net = f.minus(a('gross'), a('tare'));
  const fields = [
    field('crop', 'singleChoice', { options: ['Corn', 'Soybean'] }),
    number('ref', '%'),
    group('loads', [
      number('gross', 'lb', { units: ['kg'] }),
      number('tare', 'lb'),
      number('moisture', '%'),
      calculated('bushels', f.over(f.times(net, dry('moisture')), dry('ref'), perBushel), 'bu'),
    ]),
    calculated('total', f.totalOf('sum', 'bushels'), 'bu'),
    calculated('yield', f.over(a('total'), f.AREA), 'bu/ac'),
  ];
  const load = { gross: q(80000, 'lb'), tare: q(24000, 'lb'), moisture: q(20, '%') };
  const loads = [load, { ...load, gross: q(36287.3896, 'kg'), moisture: q(15.5, '%') }];
  const record = { areaHa: 4.0468564224 };
  const { values } = settle(fields, { crop: 'Corn', ref: q(15.5, '%'), loads }, record);
  near(values.loads[0].bushels.value, '946.75', 2);
  assert.deepEqual(values.loads[1].bushels, q(1000, 'bu'));
  near(values.yield.value, '194.675', 3);
  near(
    settle(fields, { crop: 'Corn', ref: q(15, '%'), loads: [load] }).values.total.value,
    '941.18',
    2,
  );
});

test('insurance bushels deduct per point above the reference, with no dry credit', () => {
  const excess = f.greatest(f.minus(a('moisture'), amount(15, '%')), amount(0, '%'));
  const kept = f.minus(amount(100, '%'), f.times(excess, amount(1.2)));
  const formula = f.over(f.times(a('net'), kept), amount(56, 'lb/bu'));
  assert.equal(work(formula, 'bu', { net: q(56000, 'lb'), moisture: q(20, '%') }), 940);
  assert.equal(work(formula, 'bu', { net: q(56000, 'lb'), moisture: q(12, '%') }), 1000);
});

test('units supply the constants of the usual farm formulas', () => {
  const stand = f.over(a('plants'), a('length'), a('width'));
  const rows = { plants: q(32), length: q(17.424, 'ft'), width: q(30, 'in') };
  assert.equal(work(stand, 'plants/ac', rows), 32000);
  assert.equal(
    work(stand, 'plants/ha', { plants: q(24), length: q(4, 'm'), width: q(75, 'cm') }),
    80000,
  );
  near(work(f.times(amount(200, 'bu/ac'), amount(56, 'lb/bu')), 't/ha'), '12.55', 2);
  assert.equal(work(f.times(amount(32, 'fl oz/ac'), amount(80, 'ac')), 'gal'), 20);
  const perTank = f.times(f.over(amount(900, 'gal'), amount(15, 'gal/ac')), amount(32, 'fl oz/ac'));
  assert.equal(work(perTank, 'gal'), 15);
  near(
    work(f.times(amount(30, 'gal/ac'), amount(11.06, 'lb/gal'), amount(32, '%')), 'lb/ac'),
    '106.2',
    1,
  );
  near(
    work(f.over(f.times(amount(800, 'gal/min'), amount(48, 'h')), amount(130, 'ac')), 'in'),
    '0.65',
    2,
  );
  near(
    work(f.over(amount(0.6, 'gal/min'), amount(12, 'mph'), amount(20, 'in')), 'gal/ac'),
    '14.85',
    2,
  );
  assert.equal(work(f.rootOf(amount(2.5, 'ac')), 'ft'), 330);
  assert.equal(work(f.over(amount(3), amount(20)), '%'), 15);
  assert.equal(work(f.roundUp(f.over(amount(120, 'ac'), amount(60, 'ac')))), 2);
  assert.equal(work(f.times(amount(4, 'bales/ac'), amount(10, 'ac')), 'bales'), 40);
});

test('a difference of temperatures converts without the 32', () => {
  assert.equal(work(f.minus(amount(28, '°C'), amount(18, '°C')), 'Δ°F'), 18);
  assert.equal(work(f.greatest(amount(10, '°C'), amount(40, '°F')), '°F'), 50);
});

test('rate x area gives the same amount in any units', () => {
  const rates = fc.constantFrom('L/ha', 'mL/ha', 'gal/ac', 'fl oz/ac', 'pt/ac', 'qt/ac');
  const areas = fc.constantFrom('ha', 'ac', 'm²', 'ft²');
  const size = fc.integer({ min: 1, max: 100000 }).map((n) => n / 100);
  const property = fc.property(size, size, rates, areas, (rate, area, rateUnit, areaUnit) => {
    const litres = work(f.times(a('rate'), a('area')), 'L', {
      rate: q(convert(rate, 'L/ha', rateUnit), rateUnit),
      area: q(convert(area, 'ha', areaUnit), areaUnit),
    });
    assert.equal(litres, Number((rate * area).toFixed(4)));
  });
  fc.assert(property, { seed: 5, numRuns: 200 });
});

const TANK_MIX = [
  number('area', 'ha', { defaultFrom: 'area' }),
  field('end', 'dateTime'),
  group('products', [
    number('rate', 'L/ha', { units: ['kg/ha', 'oz/ac', 'fl oz/ac'] }),
    number('rei', 'h'),
    calculated('used', f.times(a('rate'), a('area')), 'L', { units: ['kg'] }),
  ]),
  calculated('all', f.totalOf('sum', 'used'), 'L', { units: ['kg'] }),
  calculated('clears', f.plus(a('end'), f.totalOf('max', 'rei')), null, { result: 'dateTime' }),
];

test('each product keeps its own dimension, and weight is never added to volume', () => {
  const products = [
    { rate: q(2, 'L/ha'), rei: q(12, 'h') },
    { rate: q(0.5, 'kg/ha'), rei: q(48, 'h') },
  ];
  const end = '2026-06-01T14:00:00.000Z';
  const { values, errors, warnings } = settle(TANK_MIX, { end, products }, { areaHa: 10 });
  assert.deepEqual(
    values.products.map(({ used }) => used),
    [q(20, 'L'), q(5, 'kg')],
  );
  assert.equal(values.clears, '2026-06-03T14:00:00.000Z');
  assert.equal(values.all, undefined);
  assert.deepEqual(
    [errors, warnings.map(({ path, code }) => [path, code])],
    [[], [['all', 'units_clash']]],
  );
});

test('the same answers give each asset its own amounts, unless the area was typed', () => {
  const products = [{ rate: q(2, 'L/ha') }];
  const first = settle(TANK_MIX, { products }, { areaHa: 10 }).values;
  assert.deepEqual(settle(TANK_MIX, first, { areaHa: 3 }).values.all, q(6, 'L'));
  assert.deepEqual(
    settle(TANK_MIX, { ...first, area: q(4, 'ha') }, { areaHa: 3 }).values.all,
    q(8, 'L'),
  );
  assert.equal(settle(TANK_MIX, first, { areaHa: null }).values.all, undefined);
});

test('blank is never zero', () => {
  const totals = ['sum', 'mean', 'count', 'min', 'max'];
  const fields = [
    group('spots', [number('plants'), field('note', 'text')]),
    ...totals.map((how) => calculated(how, f.totalOf(how, 'plants'))),
    calculated('rows', f.totalOf('count', 'spots')),
  ];
  const figures = (spots) => {
    const { values } = settle(fields, { spots });
    return [...totals, 'rows'].map((key) => values[key]?.value);
  };
  const spots = [
    { plants: q(30) },
    { note: 'Washed out' },
    {},
    { plants: q(0) },
    { plants: q(null) },
  ];
  assert.deepEqual(figures(spots), [undefined, 15, 2, 0, 30, 3]);
  assert.equal(figures(spots.filter(({ note }) => !note))[0], 30);
  assert.deepEqual(figures([]), [undefined, undefined, 0, undefined, undefined, 0]);
  assert.equal(work(f.plus(a('x'), a('y')), null, { x: q(1), y: q(null) }), undefined);
  assert.equal(work(f.over(a('x'), a('y')), null, { x: q(1), y: q(0) }), undefined);
  assert.equal(work(f.firstOf(a('x'), amount(7)), null, { x: q(null) }), 7);
});

test('dates move by days and calendar months, in the zone of the record', () => {
  const dateOf = (formula, values, record) => {
    const out = calculated('out', formula, null, { result: 'date' });
    return settle([field('day', 'date'), field('at', 'dateTime'), out], values, record).values.out;
  };
  assert.equal(dateOf(f.plus(a('day'), amount(21, 'd')), { day: '2026-06-01' }), '2026-06-22');
  assert.equal(dateOf(f.plus(a('day'), amount(12, 'months')), { day: '2028-02-29' }), '2029-02-28');
  const evening = { at: '2026-06-02T02:00:00.000Z' };
  assert.equal(
    dateOf(f.plus(a('at'), amount(7, 'd')), evening, { utcOffsetMin: -420 }),
    '2026-06-08',
  );
  assert.equal(dateOf(f.plus(a('day'), amount(1e15, 'd')), { day: '2026-06-01' }), undefined);
  const late = f.over(f.minus(f.TODAY, f.onDate('2026-05-31')), amount(1, 'd'));
  const record = { capturedAt: '2026-06-04T20:00:00.000Z', utcOffsetMin: 720 };
  assert.equal(work(f.minus(amount(100, '%'), f.times(late, amount(1, '%'))), '%', {}, record), 95);
});
