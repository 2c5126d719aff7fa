import assert from 'node:assert/strict';
import test from 'node:test';
import fc from 'fast-check';
import * as f from '../../rules/forms/build.js';
import { keptAnswers, startingAnswers } from '../../rules/forms/defaults.js';
import { startFill } from '../../rules/forms/fill.js';
import { settleAnswers, reviewRecord } from '../../rules/forms/record.js';
import { ROW_TYPES } from '../../rules/forms/schema.js';
import { describeViolation } from '../../src/i18n/violations.js';
import { calculated, field, group, number, q } from '../support/formFields.js';

const { all, amount, answerOf: a, compare } = f;

const told = (fields, values, record) =>
  startFill(fields, values, record)
    .violations()
    .map((each) => `${each.path} ${each.warn ? 'warns' : 'blocks'}: ${describeViolation(each)}`);

test('a range blocks a submitted record but not a draft, and a usual range only warns', () => {
  const fields = [number('ph', null, { required: true, min: 0, max: 14, warnMin: 3, warnMax: 10 })];
  assert.deepEqual(told(fields, { ph: q(20) }), ['ph blocks: Must be from 0 to 14.']);
  assert.deepEqual(told(fields, { ph: q(0) }), ['ph warns: Usually from 3 to 10. Check this.']);
  assert.deepEqual(told(fields, { ph: q(null) }), ['ph blocks: Fill this in.']);
  const refusals = (status, value) =>
    reviewRecord(fields, { status, values: { ph: q(value) } }).errors;
  assert.deepEqual([refusals('draft', 20), refusals('submitted', 14)], [[], []]);
  assert.equal(refusals('submitted', 20)[0].code, 'range');
});

test('limits follow the unit that was picked, and zero is a limit in every unit', () => {
  const fields = [number('rate', 'L/ha', { units: ['mL/ha', 'kg/ha'], min: 0, max: 0.3 })];
  const blocked = (answer) => told(fields, { rate: answer }).length > 0;
  const answers = [q(300, 'mL/ha'), q(301, 'mL/ha'), q(50, 'kg/ha'), q(-1, 'kg/ha'), q(0.1, 'h')];
  assert.deepEqual(answers.map(blocked), [false, true, false, true, true]);
});

test('an unreadable number is an error, and is neither blank nor zero', () => {
  const fields = [number('x'), calculated('twice', f.times(a('x'), amount(2)))];
  for (const x of [q(NaN), { value: null, unit: null, text: '1..5' }, q('5'), 5]) {
    const { values, errors } = settleAnswers(fields, { x });
    assert.deepEqual([values, errors.map(({ code }) => code)], [{}, ['number']]);
  }
});

test('a required field hidden by a condition does not block Submit until it is shown', () => {
  const fields = [
    field('replant', 'yesNo'),
    field('reason', 'text', { required: true, showWhen: all(f.is('replant', 'yes')) }),
    field('more', 'section', { showWhen: all(f.oneOf('reason', 'hail')) }),
    field('photo', 'photo', { required: true }),
    field('rest', 'section'),
    field('note', 'text'),
  ];
  assert.deepEqual(told(fields, {}), []);
  assert.deepEqual(told(fields, { replant: true }), ['reason blocks: Fill this in.']);
  assert.deepEqual(told(fields, { replant: true, reason: ' Hail' }), [
    'photo blocks: Fill this in.',
  ]);

  const fill = startFill(fields, { replant: true, reason: 'Hail', note: 'Wet', stray: 1 });
  fill.set('replant', false);
  assert.deepEqual([fill.values(), fill.violations()], [{ replant: false, note: 'Wet' }, []]);
  fill.set('replant', true);
  assert.equal(fill.values().reason, 'Hail');
});

const LOADS = [
  number('limit', 't'),
  field('kind', 'singleChoice', { options: ['Sale', 'Store'] }),
  group(
    'loads',
    [
      number('gross', 'kg', { units: ['lb'], checks: [all(compare(a('gross'), 'gt', a('tare')))] }),
      number('tare', 'kg', { required: true }),
      number('share', '%', { showWhen: all(f.oneOf('kind', 'Sale')) }),
      field('ticket', 'text', { requiredWhen: all(compare(a('net'), 'gte', a('limit'))) }),
      calculated('net', f.minus(a('gross'), a('tare')), 't'),
    ],
    {
      required: true,
      checks: [{ ...all(compare(f.totalOf('sum', 'share'), 'eq', amount(100, '%'))), warn: true }],
    },
  ),
  calculated('total', f.totalOf('sum', 'net'), 't'),
  calculated('count', f.totalOf('count', 'loads')),
];

test('checks are worked per row in any units, and are silent while a side is blank', () => {
  const loads = [
    { gross: q(20000, 'lb'), tare: q(9500, 'kg'), share: q(33.3, '%') },
    {},
    { gross: q(30000, 'kg'), share: q(33.3, '%') },
    { gross: q(30000, 'kg'), tare: q(10000, 'kg'), share: q(33.4, '%') },
  ];
  assert.deepEqual(told(LOADS, { limit: q(20, 't'), kind: 'Sale', loads }), [
    'loads.0.gross blocks: Gross must be above tare.',
    'loads.2.tare blocks: Fill this in.',
    'loads.3.ticket blocks: Fill this in.',
  ]);
  assert.deepEqual(told(LOADS, { kind: 'Sale', loads: loads.slice(3) }), [
    'loads warns: Total of share should be equal to 100 %.',
  ]);
  assert.deepEqual(told(LOADS, { loads: [{}] }), ['loads blocks: Add at least one.']);
});

test('a check says so when its units cannot be compared, and keeps labels as they were typed', () => {
  const rate = (key, settings) => number(key, 'L/ha', { units: ['kg/ha'], ...settings });
  const checks = [all(compare(a('rate'), 'lte', a('most')))];
  const fields = [
    rate('rate', { checks, label: '%{state} <state>' }),
    rate('most', { label: '$& {{x}}' }),
  ];
  assert.match(
    told(fields, { rate: q(9, 'kg/ha'), most: q(2, 'L/ha') })[0],
    /warns: This was not checked/,
  );
  assert.deepEqual(told(fields, { rate: q(9, 'L/ha'), most: q(2, 'L/ha') }), [
    'rate blocks: %{state} <state> must be at most $& {{x}}.',
  ]);
  const dates = [
    field('start', 'date'),
    field('end', 'date', { checks: [all(compare(a('end'), 'gt', a('start')))] }),
  ];
  assert.deepEqual(told(dates, { start: '2026-06-02', end: '2026-06-01' }), [
    'end blocks: End must be after start.',
  ]);
});

test('an answer tells only the fields that it affects', () => {
  const row = { gross: q(3000, 'kg'), tare: q(1000, 'kg') };
  const fill = startFill(LOADS, { loads: [row, row] });
  const heard = [];
  ['loads', 'loads.0.net', 'loads.1.net', 'total'].forEach((path) =>
    fill.subscribe(path, () => heard.push(path)),
  );
  assert.deepEqual(fill.set('loads.1.tare', q(500, 'kg')).sort(), [
    'loads.1.net',
    'loads.1.tare',
    'total',
  ]);
  assert.deepEqual(heard.sort(), ['loads.1.net', 'total']);
  assert.deepEqual(fill.stateOf('total').value, q(4.5, 't'));
});

test('answering one at a time ends as loading the answers does, and stored answers are settled', () => {
  const figure = (unit) =>
    fc.constantFrom(null, NaN, 0, 50, 100, 9000).map((value) => q(value, unit));
  const cell = fc.oneof(
    fc.tuple(fc.constantFrom('gross', 'tare'), figure('kg')),
    fc.tuple(fc.constant('share'), figure('%')),
    fc.tuple(fc.constant('ticket'), fc.constantFrom('', 'T1')),
  );
  const move = fc.oneof(
    fc.tuple(fc.constant('limit'), figure('t')),
    fc.tuple(fc.constant('kind'), fc.constantFrom(null, 'Sale', 'Store')),
    fc.tuple(
      fc.constant('loads'),
      fc.array(fc.array(cell).map(Object.fromEntries), { maxLength: 3 }),
    ),
    fc.tuple(fc.nat(2), cell).map(([row, [key, answer]]) => [`loads.${row}.${key}`, answer]),
  );
  const property = fc.property(fc.array(move, { maxLength: 12 }), (moves) => {
    const [fill, values] = [startFill(LOADS, {}), { loads: [] }];
    for (const [path, answer] of moves) {
      fill.set(path, structuredClone(answer));
      const [key, row, child] = path.split('.');
      if (child) {
        while (values.loads.length <= row) values.loads.push({});
        values.loads[row][child] = answer;
      } else values[key] = structuredClone(answer);
      const loaded = startFill(LOADS, values);
      assert.deepEqual([fill.values(), fill.violations()], [loaded.values(), loaded.violations()]);
    }
    const stored = settleAnswers(LOADS, values);
    if (!stored.errors.length) assert.deepEqual(settleAnswers(LOADS, stored.values).errors, []);
  });
  fc.assert(property, { seed: 5, numRuns: 400 });
});

test('a row that holds only hidden answers is not a row', () => {
  const showWhen = all(f.is('wet', 'yes'));
  const fields = [
    field('wet', 'yesNo'),
    group('spots', [number('depth', null, { showWhen }), field('note', 'text')], {
      required: true,
    }),
    calculated('count', f.totalOf('count', 'spots')),
  ];
  const spots = [{ depth: q(3) }];
  assert.deepEqual(told(fields, { wet: false, spots }), ['spots blocks: Add at least one.']);
  const fill = startFill(fields, { wet: true, spots: [...spots, { note: 'Dry' }] });
  fill.set('wet', false);
  assert.deepEqual(fill.values(), { wet: false, spots: [{ note: 'Dry' }], count: q(1) });
});

test('answers of any shape give violations, never a crash', () => {
  const inputs = ROW_TYPES.map((type) => field(type, type, { options: ['A'] }));
  const fields = [
    ...inputs,
    group(
      'rows',
      inputs.map((each) => ({ ...each, key: `row${each.key}` })),
    ),
  ];
  const answers = (list, extra) =>
    fc.record({ ...Object.fromEntries(list.map(({ key }) => [key, fc.jsonValue()])), ...extra });
  const rows = fc.oneof(fc.jsonValue(), fc.array(answers(fields.at(-1).fields), { maxLength: 2 }));
  const property = fc.property(answers(inputs, { rows }), (values) => {
    const stored = settleAnswers(fields, values).values;
    assert.deepEqual(reviewRecord(fields, { status: 'submitted', values: stored }), {
      values: stored,
      errors: [],
    });
  });
  fc.assert(property, { seed: 5, numRuns: 150 });
  const wrong = {
    date: '2026-02-30',
    singleChoice: 'B',
    location: { lat: 91, lon: 0 },
    rows: [null],
  };
  assert.deepEqual(
    settleAnswers(fields, wrong).errors.map(({ path }) => path),
    ['singleChoice', 'date', 'location', 'rows'],
  );
});

test('a new record starts from defaults and kept answers, but never from old evidence', () => {
  const fields = [
    field('day', 'date', { defaultFrom: 'now', keepLast: true }),
    field('who', 'person', { defaultFrom: 'me' }),
    field('dry', 'yesNo', { default: false }),
    field('crop', 'singleChoice', { options: ['Corn', 'Oats'], default: 'Corn', keepLast: true }),
    field('photo', 'photo', { keepLast: true }),
    number('area', 'ha', { defaultFrom: 'area', keepLast: true }),
  ];
  const context = { now: Date.parse('2026-06-02T02:00:00Z'), utcOffsetMin: -420, memberId: 'me' };
  const last = {
    day: '2026-05-01',
    dry: true,
    crop: 'Oats',
    photo: ['p'],
    area: { ...q(9, 'ha'), auto: true },
  };
  assert.deepEqual(startingAnswers(fields, { ...context, last }), {
    day: '2026-06-01',
    who: 'me',
    dry: false,
    crop: 'Oats',
  });
  assert.equal(startingAnswers(fields, { ...context, last: { crop: 'Rye' } }).crop, 'Corn');
  assert.deepEqual(keptAnswers(fields, last), { dry: true, crop: 'Oats' });
});
