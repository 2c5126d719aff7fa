import { all, amount, answerOf, firstOf, oneOf, over, plus, times } from '../forms/build.js';
import {
  calculated,
  choice,
  date,
  equipment,
  me,
  neededWhen,
  number,
  percent,
  REQUIRED,
  section,
  text,
  today,
  whenYes,
  yesNo,
} from './kit.js';

const DETAIL = { meaning: 'productDetail' };

/** Dry, liquid or manure, with the nutrients that it supplies. */
export const fertiliser = ({ pick, units, area }) => {
  const perArea = pick('kg/ha', 'lb/ac');
  const manure = all(oneOf('form', 'Manure'));
  // Adding nothing picks out a rate that is already a weight; any other needs the density.
  const weight = firstOf(
    plus(answerOf('rate'), amount(0, perArea)),
    times(answerOf('rate'), answerOf('density')),
  );
  const supplied = (meaning, label, analysis) =>
    calculated(meaning, label, times(weight, answerOf(analysis)), {
      unit: perArea,
      decimals: 1,
      meaning,
    });
  return [
    text('fertiliser', 'Fertiliser', { required: true, meaning: 'product' }),
    choice('form', 'Form', 'Dry, Liquid, Manure', { default: 'Dry', ...DETAIL }),
    number('rate', 'Rate', {
      required: true,
      meaning: 'rate',
      ...units('kg/ha, t/ha, L/ha, m³/ha', 'lb/ac, ton/ac, gal/ac'),
    }),
    number('density', 'Density', {
      ...units('kg/L', 'lb/gal'),
      ...DETAIL,
      help: 'Turns a rate by volume into nutrients.',
      showWhen: all(oneOf('form', 'Liquid', 'Manure')),
      requiredWhen: all(oneOf('form', 'Liquid')),
    }),
    today('date', 'Date applied', { meaning: 'workDate' }),
    area('Area treated', { meaning: 'area' }),
    calculated('total', 'Total product', times(answerOf('rate'), answerOf('area')), {
      ...units('kg, L', 'lb, gal'),
      meaning: 'productAmount',
    }),
    section('analysisHeading', 'Analysis'),
    percent('n', 'Nitrogen (N)', DETAIL),
    percent('p', 'Phosphate (P₂O₅)', DETAIL),
    percent('k', 'Potash (K₂O)', DETAIL),
    text('analysis', 'Manure analysis reference', { showWhen: manure }),
    supplied('nitrogen', 'N applied', 'n'),
    supplied('phosphate', 'P₂O₅ applied', 'p'),
    supplied('potash', 'K₂O applied', 'k'),
    section('jobHeading', 'The job'),
    text('lot', 'Product lot', { meaning: 'productLot' }),
    choice('method', 'Method', 'Broadcast, Banded, Injected, Side-dressed, Foliar, Fertigation', {
      keepLast: true,
    }),
    date('incorporated', 'Date incorporated', { showWhen: manure }),
    me('operator', 'Operator'),
    equipment('spreader', 'Equipment', { keepLast: true }),
  ];
};

/** Water as a depth, or from flow and running time. */
export const irrigation = ({ units, usual, area }) => {
  const metered = neededWhen(all(oneOf('measure', 'Flow and hours')));
  const pumped = over(times(answerOf('flow'), answerOf('hours')), answerOf('area'));
  return [
    text('source', 'Water source', { ...REQUIRED, keepLast: true }),
    today('date', 'Date', { meaning: 'workDate' }),
    area('Area watered', { meaning: 'area' }),
    choice('measure', 'Measured as', 'Depth, Flow and hours', {
      required: true,
      default: 'Depth',
      keepLast: true,
    }),
    number('depth', 'Depth', {
      ...units('mm', 'in'),
      ...neededWhen(all(oneOf('measure', 'Depth'))),
    }),
    number('flow', 'Flow', { ...units('m³/h, L/min', 'gal/min'), ...metered, keepLast: true }),
    number('hours', 'Running time', { unit: 'h', units: ['min'], ...metered }),
    calculated('applied', 'Water applied', firstOf(answerOf('depth'), pumped), {
      ...usual('mm', 'in', 0, 4),
      meaning: 'water',
    }),
    calculated('volume', 'Volume', times(answerOf('applied'), answerOf('area')), {
      ...units('m³', 'gal'),
      decimals: 0,
    }),
    yesNo('produce', 'Used on fresh produce', { keepLast: true }),
    text('waterTest', 'Water test reference', {
      ...neededWhen(whenYes('produce')),
      keepLast: true,
    }),
  ];
};
