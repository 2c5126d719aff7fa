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
import * as k from './kit.js';
import { PRODUCT_LOT, totalProduct } from './shared.js';

const PESTICIDES = ['Herbicide', 'Insecticide', 'Fungicide', 'Other pesticide'];

const productFields = ({ units, usual }) => {
  const rates = units('L/ha, mL/ha, kg/ha, g/ha', 'fl oz/ac, pt/ac, qt/ac, gal/ac, oz/ac, lb/ac');
  const amounts = units('L, kg', 'gal, lb');
  const inLoad = (key) => times(over(answerOf(key), answerOf('carrier')), answerOf('rate'));
  return [
    k.text('product', 'Product name', { required: true, meaning: 'product' }),
    k.number('rate', 'Rate', {
      ...rates,
      required: true,
      meaning: 'rate',
      checks: [
        k.versus('rate', 'lte', 'labelRate', {
          warn: true,
          message: 'This is above the label’s highest rate.',
        }),
      ],
    }),
    totalProduct(amounts),
    k.calculated('perTank', 'Product in a full tank', inLoad('tank'), amounts),
    k.calculated('inLastLoad', 'Product in the last load', inLoad('lastLoad'), amounts),
    k.number('rei', 'Re-entry interval', {
      unit: 'h',
      units: ['d'],
      warnMax: 720,
      meaning: 'reentryInterval',
    }),
    k.number('phi', 'Pre-harvest interval', {
      unit: 'd',
      warnMax: 365,
      meaning: 'preHarvestInterval',
    }),
    k.choice('kind', 'Kind', `${PESTICIDES.join(', ')}, Adjuvant, Nutrient`, k.DETAIL),
    k.text('registration', 'Registration number', {
      ...k.DETAIL,
      requiredWhen: all(oneOf('kind', ...PESTICIDES)),
    }),
    k.text('actives', 'Active ingredients', k.DETAIL),
    PRODUCT_LOT,
    k.number('labelRate', 'Label’s highest rate', { ...rates, ...k.DETAIL }),
    k.number('labelWind', 'Label’s highest wind speed', {
      ...usual('km/h, m/s', 'mph', 0, 30),
      ...k.DETAIL,
      checks: [
        k.versus('wind', 'lte', 'labelWind', {
          warn: true,
          message: 'The wind was above this product’s limit.',
        }),
      ],
    }),
    k.yesNo('restricted', 'Restricted use', k.DETAIL),
    k.text('certificate', 'Applicator’s certificate number', k.neededWhen(k.whenYes('restricted'))),
  ];
};

/** A tank mix, with its loads, re-entry time and earliest harvest. */
export const spray = (kit) => {
  const { units, usual, area } = kit;
  const volume = units('L', 'gal');
  const fullLoads = times(minus(answerOf('loads'), amount(1)), answerOf('tank'));
  return [
    k.now('start', 'Start', { meaning: 'workDate' }),
    k.now('end', 'End', { meaning: 'workEnd', checks: [k.versus('end', 'gte', 'start')] }),
    area('Area treated', { meaning: 'area' }),
    k.text('target', 'Target', k.REQUIRED),
    k.group('products', 'Products', 'Product', productFields(kit)),
    k.calculated('reentry', 'Re-entry from', plus(answerOf('end'), totalOf('max', 'rei')), {
      result: 'dateTime',
    }),
    k.calculated(
      'earliestHarvest',
      'Earliest harvest after this spray',
      plus(answerOf('end'), totalOf('max', 'phi')),
      { result: 'date' },
    ),
    k.section('tankHeading', 'Sprayer'),
    k.me('applicator', 'Applicator', k.REQUIRED),
    k.equipment('sprayer', 'Sprayer', k.KEPT),
    k.number('carrier', 'Carrier rate', { ...usual('L/ha', 'gal/ac', 2, 100), keepLast: true }),
    k.number('tank', 'Tank size', { ...volume, keepLast: true }),
    k.calculated('mix', 'Total spray mix', times(answerOf('carrier'), answerOf('area')), volume),
    k.calculated(
      'tankArea',
      'Area from a full tank',
      over(answerOf('tank'), answerOf('carrier')),
      units('ha', 'ac'),
    ),
    k.calculated('loads', 'Number of loads', roundUp(over(answerOf('mix'), answerOf('tank'))), {
      decimals: 0,
    }),
    k.calculated('lastLoad', 'Last load', minus(answerOf('mix'), fullLoads), volume),
    k.section('conditionsHeading', 'Crop and conditions'),
    k.crop({ meaning: 'crop' }),
    k.text('stage', 'Growth stage'),
    k.number('wind', 'Wind speed', usual('km/h, m/s', 'mph', 0, 30)),
    k.choice('windFrom', 'Wind from', 'N, NE, E, SE, S, SW, W, NW'),
    { key: 'temperature', type: 'number', label: 'Temperature', ...units('°C', '°F') },
  ];
};

/** Product in or out of the store. It has no meanings, since nothing reaches a field. */
export const stock = ({ units }) => [
  k.text('product', 'Product name', k.REQUIRED),
  k.text('lot', 'Product lot'),
  k.choice('movement', 'Movement', 'In, Out', k.REQUIRED),
  k.number('quantity', 'Quantity', { ...k.REQUIRED, ...units('L, kg', 'gal, lb') }),
  k.today('date', 'Date'),
  k.text('store', 'Store', k.KEPT),
  k.date('expiry', 'Expiry date'),
];
