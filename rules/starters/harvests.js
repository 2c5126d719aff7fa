import {
  amount,
  answerOf,
  firstOf,
  greatest,
  lookUp,
  minus,
  over,
  times,
  totalOf,
} from '../forms/build.js';
import { GRAINS } from '../seasons/grains.js';
import * as k from './kit.js';
import { HARVEST_DATE, HARVEST_LOT } from './shared.js';

const WHOLE = amount(100, '%');

const byGrain = (constant, unit, exceptions) => {
  const values = Object.entries(GRAINS).map(([name, grain]) => [name, grain[constant]]);
  return lookUp('crop', { ...Object.fromEntries(values), ...exceptions }, unit);
};

const lastOfCrop = (settings) =>
  k.yesNo('final', 'Final harvest of this crop', {
    required: true,
    meaning: 'finalHarvest',
    help: 'Yes closes the season on this field.',
    ...settings,
  });

// Insurers deduct 1.2% for each point above their reference, 2% for corn above 30%, and give no credit for dry grain.
const insuredLoad = () => {
  const above = (limit) => greatest(minus(answerOf('moisture'), limit), amount(0, '%'));
  const kept = minus(
    WHOLE,
    times(above(byGrain('moisture', '%', { Corn: 15 })), amount(1.2)),
    times(above(amount(30, '%')), firstOf(lookUp('crop', { Corn: 0.8 }), amount(0))),
  );
  return k.calculated(
    'insured',
    'Insurance bushels',
    over(times(answerOf('net'), kept), answerOf('bushel')),
    {
      unit: 'bu',
      showWhen: k.whenYes('forInsurance'),
    },
  );
};

const loadFields = ({ pick, units, usual }) => {
  const weight = units('kg, t', 'lb');
  const standard = over(
    times(answerOf('net'), minus(WHOLE, answerOf('moisture'))),
    minus(WHOLE, answerOf('reference')),
  );
  return [
    k.number('gross', 'Gross weight', {
      ...weight,
      required: true,
      checks: [k.versus('gross', 'gt', 'tare')],
    }),
    k.number('tare', 'Tare weight', { ...weight, required: true, keepLast: true }),
    k.percent('moisture', 'Moisture', {
      required: true,
      warnMin: 5,
      warnMax: 40,
      meaning: 'moisture',
    }),
    k.calculated('net', 'Net weight', minus(answerOf('gross'), answerOf('tare')), {
      unit: weight.unit,
      meaning: 'harvestedAmount',
    }),
    pick(
      k.calculated('standard', 'At reference moisture', standard, { unit: 't', decimals: 3 }),
      k.calculated('standard', 'At reference moisture', over(standard, answerOf('bushel')), {
        unit: 'bu',
      }),
    ),
    ...pick([], [insuredLoad()]),
    k.text('ticket', 'Ticket'),
    k.number(
      'testWeight',
      'Test weight',
      pick({ unit: 'kg/hL', warnMin: 32, warnMax: 85 }, usual('lb/bu', 'lb/bu', 25, 66)),
    ),
    k.text('destination', 'Destination', k.KEPT),
  ];
};

const bushelFields = () => [
  k.number('ownBushel', 'Other weight of a bushel', {
    unit: 'lb/bu',
    min: 1,
    help: 'The crop’s standard weight, never a load’s test weight.',
  }),
  k.calculated(
    'bushel',
    'Weight of a bushel',
    firstOf(answerOf('ownBushel'), byGrain('pounds', 'lb/bu')),
    { unit: 'lb/bu', meaning: 'bushelWeight' },
  ),
  k.yesNo('forInsurance', 'Work out insurance bushels', k.KEPT),
  k.calculated('totalInsured', 'Total insurance bushels', totalOf('sum', 'insured'), {
    unit: 'bu',
    showWhen: k.whenYes('forInsurance'),
  }),
];

/** Weighed loads, each brought to the reference moisture before they are added. */
export const grain = (kit) => [
  k.crop({ required: true, keepLast: true, meaning: 'crop' }),
  HARVEST_DATE,
  kit.area('Area harvested', { meaning: 'area' }),
  HARVEST_LOT,
  k.group('loads', 'Loads', 'Load', loadFields(kit)),
  k.calculated(
    'total',
    'Total at reference moisture',
    totalOf('sum', 'standard'),
    kit.units('t', 'bu'),
  ),
  k.calculated(
    'yield',
    'Yield',
    over(answerOf('total'), answerOf('area')),
    kit.units('t/ha', 'bu/ac'),
  ),
  lastOfCrop(),
  k.section('standardHeading', 'Standards'),
  k.percent('ownReference', 'Other reference moisture', {
    max: 99,
    help: 'Leave blank for the crop’s usual figure.',
  }),
  k.calculated(
    'reference',
    'Reference moisture',
    firstOf(answerOf('ownReference'), byGrain('moisture', '%')),
    { unit: '%', meaning: 'referenceMoisture' },
  ),
  ...kit.pick([], bushelFields()),
];

/** One picking of fruit or vegetables, and where it went. */
export const produce = ({ units }) => [
  k.text('commodity', 'Commodity', { required: true, keepLast: true, meaning: 'crop' }),
  k.text('variety', 'Variety', { meaning: 'variety' }),
  k.number('quantity', 'Quantity', {
    required: true,
    meaning: 'harvestedAmount',
    ...units('kg, t, bins, boxes', 'lb, cwt, ton, bins, boxes'),
  }),
  HARVEST_DATE,
  HARVEST_LOT,
  k.text('recipient', 'Recipient', { required: true, keepLast: true }),
  k.text('document', 'Reference document', {
    ...k.REQUIRED,
    help: 'Its type and number, such as a delivery note.',
  }),
  k.text('crew', 'Crew', k.KEPT),
  lastOfCrop({ default: false }),
];
