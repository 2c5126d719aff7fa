import { all, amount, answerOf, firstOf, oneOf, over, plus, times } from '../forms/build.js';
import * as k from './kit.js';
import { PRODUCT_LOT, totalProduct, crew } from './shared.js';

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
    k.calculated(meaning, label, times(weight, answerOf(analysis)), {
      unit: perArea,
      decimals: 1,
      meaning,
    });
  return [
    k.text('fertiliser', 'Fertiliser', { required: true, meaning: 'product' }),
    k.choice('form', 'Form', 'Dry, Liquid, Manure', { default: 'Dry', ...k.DETAIL }),
    k.number('rate', 'Rate', {
      required: true,
      meaning: 'rate',
      ...units('kg/ha, t/ha, L/ha, m³/ha', 'lb/ac, ton/ac, gal/ac'),
    }),
    k.number('density', 'Density', {
      ...units('kg/L', 'lb/gal'),
      ...k.DETAIL,
      help: 'Turns a rate by volume into nutrients.',
      showWhen: all(oneOf('form', 'Liquid', 'Manure')),
      requiredWhen: all(oneOf('form', 'Liquid')),
    }),
    k.today('date', 'Date applied', { meaning: 'workDate' }),
    area('Area treated', { meaning: 'area' }),
    totalProduct(units('kg, L', 'lb, gal')),
    k.section('analysisHeading', 'Analysis'),
    k.percent('n', 'Nitrogen (N)', k.DETAIL),
    k.percent('p', 'Phosphate (P₂O₅)', k.DETAIL),
    k.percent('k', 'Potash (K₂O)', k.DETAIL),
    k.text('analysis', 'Manure analysis reference', { showWhen: manure }),
    supplied('nitrogen', 'N applied', 'n'),
    supplied('phosphate', 'P₂O₅ applied', 'p'),
    supplied('potash', 'K₂O applied', 'k'),
    k.section('jobHeading', 'The job'),
    PRODUCT_LOT,
    k.choice('method', 'Method', 'Broadcast, Banded, Injected, Side-dressed, Foliar, Fertigation', {
      keepLast: true,
    }),
    k.date('incorporated', 'Date incorporated', { showWhen: manure }),
    ...crew('spreader', 'Equipment'),
  ];
};

/** Water as a depth, or from flow and running time. */
export const irrigation = ({ units, usual, area }) => {
  const metered = k.neededWhen(all(oneOf('measure', 'Flow and hours')));
  const pumped = over(times(answerOf('flow'), answerOf('hours')), answerOf('area'));
  return [
    k.text('source', 'Water source', { ...k.REQUIRED, keepLast: true }),
    k.today('date', 'Date', { meaning: 'workDate' }),
    area('Area watered', { meaning: 'area' }),
    k.choice('measure', 'Measured as', 'Depth, Flow and hours', {
      required: true,
      default: 'Depth',
      keepLast: true,
    }),
    k.number('depth', 'Depth', {
      ...units('mm', 'in'),
      ...k.neededWhen(all(oneOf('measure', 'Depth'))),
    }),
    k.number('flow', 'Flow', { ...units('m³/h, L/min', 'gal/min'), ...metered, keepLast: true }),
    k.number('hours', 'Running time', { unit: 'h', units: ['min'], ...metered }),
    k.calculated('applied', 'Water applied', firstOf(answerOf('depth'), pumped), {
      ...usual('mm', 'in', 0, 4),
      meaning: 'water',
    }),
    k.calculated('volume', 'Volume', times(answerOf('applied'), answerOf('area')), {
      ...units('m³', 'gal'),
      decimals: 0,
    }),
    k.yesNo('produce', 'Used on fresh produce', k.KEPT),
    k.text('waterTest', 'Water test reference', {
      ...k.neededWhen(k.whenYes('produce')),
      keepLast: true,
    }),
  ];
};
