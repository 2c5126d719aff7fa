import {
  all,
  amount,
  answerOf,
  minus,
  oneOf,
  over,
  plus,
  roundUp,
  times,
  totalOf,
} from '../forms/build.js';
import {
  calculated,
  choice,
  crop,
  date,
  equipment,
  group,
  me,
  neededWhen,
  now,
  number,
  REQUIRED,
  section,
  text,
  today,
  versus,
  whenYes,
  yesNo,
} from './kit.js';

const DETAIL = { meaning: 'productDetail' };
const PESTICIDES = ['Herbicide', 'Insecticide', 'Fungicide', 'Other pesticide'];

const productFields = ({ units, usual }) => {
  const rates = units('L/ha, mL/ha, kg/ha, g/ha', 'fl oz/ac, pt/ac, qt/ac, gal/ac, oz/ac, lb/ac');
  const amounts = units('L, kg', 'gal, lb');
  const inLoad = (key) => times(over(answerOf(key), answerOf('carrier')), answerOf('rate'));
  return [
    text('product', 'Product name', { required: true, meaning: 'product' }),
    number('rate', 'Rate', {
      ...rates,
      required: true,
      meaning: 'rate',
      checks: [
        versus('rate', 'lte', 'labelRate', {
          warn: true,
          message: 'This is above the label’s highest rate.',
        }),
      ],
    }),
    calculated('total', 'Total product', times(answerOf('rate'), answerOf('area')), {
      ...amounts,
      meaning: 'productAmount',
    }),
    calculated('perTank', 'Product in a full tank', inLoad('tank'), amounts),
    calculated('inLastLoad', 'Product in the last load', inLoad('lastLoad'), amounts),
    number('rei', 'Re-entry interval', {
      unit: 'h',
      units: ['d'],
      warnMax: 720,
      meaning: 'reentryInterval',
    }),
    number('phi', 'Pre-harvest interval', {
      unit: 'd',
      warnMax: 365,
      meaning: 'preHarvestInterval',
    }),
    choice('kind', 'Kind', `${PESTICIDES.join(', ')}, Adjuvant, Nutrient`, DETAIL),
    text('registration', 'Registration number', {
      ...DETAIL,
      requiredWhen: all(oneOf('kind', ...PESTICIDES)),
    }),
    text('actives', 'Active ingredients', DETAIL),
    text('lot', 'Product lot', { meaning: 'productLot' }),
    number('labelRate', 'Label’s highest rate', { ...rates, ...DETAIL }),
    number('labelWind', 'Label’s highest wind speed', {
      ...usual('km/h, m/s', 'mph', 0, 30),
      ...DETAIL,
      checks: [
        versus('wind', 'lte', 'labelWind', {
          warn: true,
          message: 'The wind was above this product’s limit.',
        }),
      ],
    }),
    yesNo('restricted', 'Restricted use', DETAIL),
    text('certificate', 'Applicator’s certificate number', neededWhen(whenYes('restricted'))),
  ];
};

/** A tank mix, with its loads, re-entry time and earliest harvest. */
export const spray = (kit) => {
  const { units, usual, area } = kit;
  const volume = units('L', 'gal');
  const fullLoads = times(minus(answerOf('loads'), amount(1)), answerOf('tank'));
  return [
    now('start', 'Start', { meaning: 'workDate' }),
    now('end', 'End', { meaning: 'workEnd', checks: [versus('end', 'gte', 'start')] }),
    area('Area treated', { meaning: 'area' }),
    text('target', 'Target', REQUIRED),
    group('products', 'Products', 'Product', productFields(kit)),
    calculated('reentry', 'Re-entry from', plus(answerOf('end'), totalOf('max', 'rei')), {
      result: 'dateTime',
    }),
    calculated(
      'earliestHarvest',
      'Earliest harvest after this spray',
      plus(answerOf('end'), totalOf('max', 'phi')),
      { result: 'date' },
    ),
    section('tankHeading', 'Sprayer'),
    me('applicator', 'Applicator', REQUIRED),
    equipment('sprayer', 'Sprayer', { keepLast: true }),
    number('carrier', 'Carrier rate', { ...usual('L/ha', 'gal/ac', 2, 100), keepLast: true }),
    number('tank', 'Tank size', { ...volume, keepLast: true }),
    calculated('mix', 'Total spray mix', times(answerOf('carrier'), answerOf('area')), volume),
    calculated(
      'tankArea',
      'Area from a full tank',
      over(answerOf('tank'), answerOf('carrier')),
      units('ha', 'ac'),
    ),
    calculated('loads', 'Number of loads', roundUp(over(answerOf('mix'), answerOf('tank'))), {
      decimals: 0,
    }),
    calculated('lastLoad', 'Last load', minus(answerOf('mix'), fullLoads), volume),
    section('conditionsHeading', 'Crop and conditions'),
    crop({ meaning: 'crop' }),
    text('stage', 'Growth stage'),
    number('wind', 'Wind speed', usual('km/h, m/s', 'mph', 0, 30)),
    choice('windFrom', 'Wind from', 'N, NE, E, SE, S, SW, W, NW'),
    { key: 'temperature', type: 'number', label: 'Temperature', ...units('°C', '°F') },
  ];
};

/** Product in or out of the store. It has no meanings, since nothing reaches a field. */
export const stock = ({ units }) => [
  text('product', 'Product name', REQUIRED),
  text('lot', 'Product lot'),
  choice('movement', 'Movement', 'In, Out', REQUIRED),
  number('quantity', 'Quantity', { ...REQUIRED, ...units('L, kg', 'gal, lb') }),
  today('date', 'Date'),
  text('store', 'Store', { keepLast: true }),
  date('expiry', 'Expiry date'),
];
