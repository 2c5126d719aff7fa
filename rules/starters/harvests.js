import {
  all,
  amount,
  answerOf,
  firstOf,
  greatest,
  is,
  lookUp,
  minus,
  over,
  times,
  totalOf,
} from '../forms/build.js';
import { GRAINS } from '../seasons/grains.js';
import {
  calculated,
  crop,
  group,
  number,
  percent,
  REQUIRED,
  section,
  text,
  today,
  versus,
  whenYes,
  yesNo,
} from './kit.js';

const WHOLE = amount(100, '%');

const byGrain = (constant, unit, exceptions) => {
  const values = Object.entries(GRAINS).map(([name, grain]) => [name, grain[constant]]);
  return lookUp('crop', { ...Object.fromEntries(values), ...exceptions }, unit);
};

const lastOfCrop = (settings) =>
  yesNo('final', 'Final harvest of this crop', {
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
  return calculated(
    'insured',
    'Insurance bushels',
    over(times(answerOf('net'), kept), answerOf('bushel')),
    {
      unit: 'bu',
      showWhen: whenYes('forInsurance'),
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
    number('gross', 'Gross weight', {
      ...weight,
      required: true,
      checks: [versus('gross', 'gt', 'tare')],
    }),
    number('tare', 'Tare weight', { ...weight, required: true, keepLast: true }),
    percent('moisture', 'Moisture', {
      required: true,
      warnMin: 5,
      warnMax: 40,
      meaning: 'moisture',
    }),
    calculated('net', 'Net weight', minus(answerOf('gross'), answerOf('tare')), {
      unit: weight.unit,
      meaning: 'harvestedAmount',
    }),
    pick(
      calculated('standard', 'At reference moisture', standard, { unit: 't', decimals: 3 }),
      calculated('standard', 'At reference moisture', over(standard, answerOf('bushel')), {
        unit: 'bu',
      }),
    ),
    ...pick([], [insuredLoad()]),
    text('ticket', 'Ticket'),
    number(
      'testWeight',
      'Test weight',
      pick({ unit: 'kg/hL', warnMin: 32, warnMax: 85 }, usual('lb/bu', 'lb/bu', 25, 66)),
    ),
    text('destination', 'Destination', { keepLast: true }),
  ];
};

const bushelFields = () => [
  number('ownBushel', 'Other weight of a bushel', {
    unit: 'lb/bu',
    min: 1,
    help: 'The crop’s standard weight, never a load’s test weight.',
  }),
  calculated(
    'bushel',
    'Weight of a bushel',
    firstOf(answerOf('ownBushel'), byGrain('pounds', 'lb/bu')),
    { unit: 'lb/bu', meaning: 'bushelWeight' },
  ),
  yesNo('forInsurance', 'Work out insurance bushels', { keepLast: true }),
  calculated('totalInsured', 'Total insurance bushels', totalOf('sum', 'insured'), {
    unit: 'bu',
    showWhen: all(is('forInsurance', 'yes')),
  }),
];

/** Weighed loads, each brought to the reference moisture before they are added. */
export const grain = (kit) => [
  crop({ required: true, keepLast: true, meaning: 'crop' }),
  today('date', 'Harvest date', { meaning: 'harvestDate' }),
  kit.area('Area harvested', { meaning: 'area' }),
  text('lot', 'Harvest lot', { meaning: 'harvestLot' }),
  group('loads', 'Loads', 'Load', loadFields(kit)),
  calculated(
    'total',
    'Total at reference moisture',
    totalOf('sum', 'standard'),
    kit.units('t', 'bu'),
  ),
  calculated(
    'yield',
    'Yield',
    over(answerOf('total'), answerOf('area')),
    kit.units('t/ha', 'bu/ac'),
  ),
  lastOfCrop(),
  section('standardHeading', 'Standards'),
  percent('ownReference', 'Other reference moisture', {
    max: 99,
    help: 'Leave blank for the crop’s usual figure.',
  }),
  calculated(
    'reference',
    'Reference moisture',
    firstOf(answerOf('ownReference'), byGrain('moisture', '%')),
    { unit: '%', meaning: 'referenceMoisture' },
  ),
  ...kit.pick([], bushelFields()),
];

/** One picking of fruit or vegetables, and where it went. */
export const produce = ({ units }) => [
  text('commodity', 'Commodity', { required: true, keepLast: true, meaning: 'crop' }),
  text('variety', 'Variety', { meaning: 'variety' }),
  number('quantity', 'Quantity', {
    required: true,
    meaning: 'harvestedAmount',
    ...units('kg, t, bins, boxes', 'lb, cwt, ton, bins, boxes'),
  }),
  today('date', 'Harvest date', { meaning: 'harvestDate' }),
  text('lot', 'Harvest lot', { meaning: 'harvestLot' }),
  text('recipient', 'Recipient', { required: true, keepLast: true }),
  text('document', 'Reference document', {
    ...REQUIRED,
    help: 'Its type and number, such as a delivery note.',
  }),
  text('crew', 'Crew', { keepLast: true }),
  lastOfCrop({ default: false }),
];
