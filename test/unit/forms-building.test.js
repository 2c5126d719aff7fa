import assert from 'node:assert/strict';
import test from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import * as f from '../../rules/forms/build.js';
import { templateChanges } from '../../rules/forms/building/changes.js';
import {
  duplicateField,
  rehomeField,
  removeField,
  renameOption,
} from '../../rules/forms/building/edits.js';
import { termsOnOffer, testsOnOffer } from '../../rules/forms/building/offers.js';
import { readChoices } from '../../rules/forms/building/pastedChoices.js';
import { withFormula } from '../../rules/forms/building/results.js';
import { bracketAt, formulaOf, stepsOf, withBracketAt } from '../../rules/forms/building/steps.js';
import { templateFaults } from '../../rules/forms/faults.js';
import { allFields, conditionsOf, findField, termsOf, unitsOf } from '../../rules/forms/fields.js';
import { startFill } from '../../rules/forms/fill.js';
import { listStarters } from '../../rules/starters/index.js';
import { convert, inSystem, tidyUnit } from '../../rules/units.js';
import { describeFormula } from '../../src/i18n/formSentences.js';
import { calculated, field, group, number, q } from '../support/formFields.js';

const { all, amount, answerOf: a, compare } = f;

const faultsOf = (fields) => templateFaults(fields).map(({ key, code }) => `${key} ${code}`);

const MIX = [
  field('crop', 'singleChoice', { options: ['Corn', 'Soy'], default: 'Soy' }),
  number('area', 'ac', { showWhen: all(f.oneOf('crop', 'Soy')), meaning: 'area' }),
  group('products', [
    number('rate', 'fl oz/ac', { units: ['lb/ac'] }),
    calculated('used', f.times(a('rate'), a('area')), 'gal', { units: ['lb'] }),
  ]),
  calculated('weight', f.lookUp('crop', { Corn: 56, Soy: 60 }, 'lb/bu'), 'lb/bu'),
];

test('each fault names its field', () => {
  const when = (check) => ({ showWhen: all(check) });
  const cases = {
    no_label: field('x', 'text', { label: ' ' }),
    min_above_max: number('x', null, { min: 5, max: 1 }),
    no_options: field('x', 'multiChoice'),
    empty_group: group('x', []),
    no_formula: field('x', 'calculated'),
    bad_default: number('x', null, { max: 5, default: q(6) }),
    cycle: field('x', 'text', when(f.is('x', 'blank'))),
    removed_field: field('x', 'text', when(f.is('gone', 'blank'))),
    removed_option: field('x', 'text', when(f.oneOf('crop', 'Rye'))),
    unusable_field: field('x', 'text', when(f.is('crop', 'yes'))),
    needs_total: calculated('x', a('rate'), 'fl oz/ac'),
    needs_unit: calculated('x', f.minus(amount(100), amount(20, '%')), '%'),
    needless_hundred: calculated('x', f.times(f.over(a('area'), f.AREA), amount(100)), '%'),
    units_clash: field('x', 'text', when(compare(amount(1, 'oz'), 'gt', amount(1, 'fl oz')))),
    wrong_result: calculated('x', a('area'), 'L'),
    unfit_meaning: number('x', 'kg', { meaning: 'reentryInterval' }),
    repeated_meaning: number('x', 'ha', { meaning: 'area' }),
  };
  assert.deepEqual(faultsOf(MIX), []);
  for (const [code, faulty] of Object.entries(cases)) {
    assert.deepEqual(faultsOf([...MIX, faulty]), [`x ${code}`]);
    // The preview fills in unfinished templates.
    assert.equal(startFill([...MIX, faulty], { crop: 'Soy' }).values().crop, 'Soy');
  }
  assert.deepEqual(templateFaults([]), [{ code: 'no_fields' }]);
});

test('a cycle is named link by link, also through a section', () => {
  const pair = [calculated('a', a('b')), calculated('b', a('a'))];
  assert.deepEqual(templateFaults(pair)[0].chain, ['a', 'b', 'a']);
  const hidden = [
    field('head', 'section', { showWhen: all(f.is('ask', 'yes')) }),
    field('ask', 'yesNo'),
  ];
  assert.deepEqual(templateFaults(hidden)[0].chain, ['head', 'ask', 'head']);
});

test('a copied group calculates from its own fields, and a reworded choice keeps its rules', () => {
  const [rate, used] = duplicateField(MIX, 'products', 'Copy')[3].fields;
  assert.notEqual(rate.key, 'rate');
  assert.deepEqual(used.formula, f.times(a(rate.key), a('area')));
  assert.deepEqual(faultsOf(duplicateField(MIX, 'area', 'Copy')), []);

  const reworded = renameOption(MIX, 'crop', 'Soy', 'Soybean');
  assert.deepEqual([faultsOf(reworded), reworded[0].default], [[], 'Soybean']);
  assert.deepEqual(startFill(reworded, { crop: 'Soybean' }).values().weight, q(60, 'lb/bu'));
});

test('publishing lists what changed and nothing else', () => {
  const version = { name: 'Spray', category: 'chemical', fields: MIX };
  const changesTo = (fields, name = 'Spray') =>
    templateChanges(version, { ...version, name, fields }).map((change) =>
      [change.kind, change.field?.key, change.settings].join(' ').trim(),
    );
  assert.deepEqual(
    changesTo(MIX.map((each) => Object.fromEntries(Object.entries(each).reverse()))),
    [],
  );
  assert.deepEqual(changesTo(removeField(MIX, 'used'), 'Mix'), ['name', 'removed used']);
  assert.deepEqual(changesTo(rehomeField(MIX, 'area', 'products')), [
    'changed area group',
    'order',
  ]);
});

test('a formula comes apart into steps and goes together again', () => {
  const dry = f.minus(amount(100, '%'), a('wet'));
  const formula = f.roundUp(f.over(f.times(f.minus(a('gross'), a('tare')), dry), a('x'), a('y')));
  const steps = stepsOf(formula);
  assert.deepEqual(
    steps.map(({ op }) => op),
    [undefined, 'subtract', 'multiply', 'divide', 'divide', 'roundUp'],
  );
  assert.deepEqual([formulaOf(steps), bracketAt(formula, [2])], [formula, dry]);
  assert.equal(
    describeFormula(withBracketAt(formula, [2, 1], f.plus(a('p'), a('r'))), String),
    '((gross − tare) × (100 % − (p + r)) ÷ x ÷ y) rounded up',
  );
});

test('a calculation takes the units that fit it, and keeps one that was picked', () => {
  const fields = [
    ...MIX,
    number('hit', 'plants'),
    number('seen', 'plants'),
    field('end', 'dateTime'),
  ];
  const built = (start, ...formulas) =>
    formulas.reduce(
      (now, formula) => withFormula(now, formula, (key) => findField(fields, key), 'imperial'),
      field('out', 'calculated', start),
    );
  const total = f.times(a('rate'), a('area'));
  assert.deepEqual(unitsOf(built({}, a('rate'), total)), ['fl oz', 'lb']);
  assert.deepEqual(unitsOf(built({ formula: total, unit: 'gal' }, f.times(total, amount(2)))), [
    'gal',
    'lb',
  ]);
  assert.deepEqual(unitsOf(built({}, a('hit'), f.over(a('hit'), a('seen')))), []);
  assert.deepEqual(unitsOf(built({}, f.over(a('hit'), amount(5, 'ft'), amount(30, 'in')))), [
    'plants/ac',
  ]);
  assert.equal(built({}, a('area'), f.plus(a('end'), amount(2, 'h'))).result, 'dateTime');
});

test('choices are read as people paste them', () => {
  const crops = ['Corn', 'Soybean', 'Winter wheat'];
  for (const pasted of [
    'Corn\r\nSoybean\r\n\r\nWinter  wheat\r\n',
    '\ufeffCorn\tSoybean\tWinter\u00a0wheat\n',
    'Corn, Soybean, Winter wheat,',
    'Corn,Soybean,Winter wheat,corn',
    'Corn; Soybean; Winter wheat',
    'Corn | Soybean | Winter wheat',
    '•\tCorn\n•\tSoybean\n•\tWinter wheat',
    '- Corn\n- [x] Soybean\n* Winter wheat',
    '1. Corn\n2) Soybean\n10.\tWinter wheat',
    '"Corn",\n“Soybean”,\n"Winter wheat"',
  ]) {
    assert.deepEqual(readChoices(pasted), crops, pasted);
  }
  for (const [pasted, ...choices] of [
    ['2,4-D', '2,4-D'],
    ['Dicamba,2,4-D', 'Dicamba', '2,4-D'],
    ['7,15,30', '7', '15', '30'],
    ['1,5 m; 2,5 m', '1,5 m', '2,5 m'],
    ['15" rows, 30" rows', '15" rows', '30" rows'],
    ['Corn (field, sweet), "Oats, spring"', 'Corn (field, sweet)', 'Oats, spring'],
    ['Wheat, hard\nWheat, soft', 'Wheat, hard', 'Wheat, soft'],
    ['-5 °C\n0 - None\n1.5 m', '-5 °C', '0 - None', '1.5 m'],
    ['E. coli\nS. enterica', 'E. coli', 'S. enterica'],
    ['玉米，大豆', '玉米', '大豆'],
  ]) {
    assert.deepEqual(readChoices(pasted), choices);
  }
  assert.deepEqual(readChoices('corn\nOats', crops), ['Oats']);
});

test('units convert exactly, never between weight and volume, and are read as typed', () => {
  assert.equal(convert(1, 'gal', 'fl oz'), 128);
  assert.equal(convert(1, 'ac', 'ha').toFixed(11), '0.40468564224');
  for (const pair of [
    ['oz', 'fl oz'],
    ['L/ha', 'kg/ha'],
    ['bu', 'lb'],
    ['bales', 'boxes'],
    ['plants', '%'],
  ]) {
    assert.equal(convert(1, ...pair), null);
  }
  assert.equal(inSystem(q(100, 'kg/ha'), 'imperial').value.toFixed(2), '89.22');
  assert.deepEqual(inSystem(q(200, 'bu/ac'), 'metric'), q(200, 'bu/ac'));
  assert.deepEqual(
    ['lbs per acre', ' l / ha', 'Mg/ha', 'mg/kg', 'm3', 'bales', 'CFU/100 mL', 'mS/cm'].map(
      tidyUnit,
    ),
    ['lb/ac', 'L/ha', 't/ha', 'mg/kg', 'm³', 'bales', 'CFU/100 mL', 'mS/cm'],
  );
});

test('every rule of every starter can be picked from the menus', () => {
  for (const { name, fields } of ['metric', 'imperial'].flatMap((system) => listStarters(system))) {
    const fieldOf = (key) => findField(fields, key);
    for (const each of allFields(fields)) {
      const offered = termsOnOffer(fields, each.key, true);
      for (const term of termsOf(conditionsOf(each), each.formula)) {
        const typed = term.of || ['amount', 'date', 'lookUp'].includes(term.op);
        assert.ok(
          typed || offered.some((offer) => isDeepStrictEqual(offer, term)),
          `${name}: ${each.label}`,
        );
      }
      for (const { left, is } of conditionsOf(each).flatMap(({ tests }) => tests)) {
        assert.ok(testsOnOffer(left, fieldOf).includes(is), `${name}: ${each.label}`);
      }
    }
  }
});
