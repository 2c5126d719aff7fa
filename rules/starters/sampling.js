import { any, answerOf, is, over, times, totalOf } from '../forms/build.js';
import * as k from './kit.js';

/** Incidence and severity at one spot. */
export const pest = () => [
  k.text('pest', 'Pest, weed or disease', k.REQUIRED),
  k.count('checked', 'Plants checked', { required: true, min: 1, keepLast: true }),
  k.count('affected', 'Plants affected', { checks: [k.versus('affected', 'lte', 'checked')] }),
  k.calculated('incidence', 'Incidence', over(answerOf('affected'), answerOf('checked')), {
    unit: '%',
    decimals: 1,
  }),
  k.choice('severity', 'Severity', '0, 1, 2, 3, 4, 5', { help: '0 is none and 5 is the worst.' }),
  k.choice('action', 'Action', 'None, Watch, Treat'),
  k.text('stage', 'Growth stage', k.KEPT),
  k.photo('photos', 'Photos of the damage'),
];

/** Plant population from counts along lengths of row. */
export const stand = ({ pick, units, usual }) => [
  k.number('rowWidth', 'Row width', {
    ...usual('cm', 'in', 7, 40),
    required: true,
    keepLast: true,
  }),
  k.number('length', 'Length of row counted', {
    ...units('m', 'ft'),
    required: true,
    keepLast: true,
  }),
  k.group('counts', 'Counts', 'Count', [
    k.count('plants', 'Plants', { required: true, unit: 'plants', warnMax: 500 }),
  ]),
  k.calculated(
    'population',
    'Population',
    over(totalOf('mean', 'plants'), times(answerOf('length'), answerOf('rowWidth'))),
    { unit: pick('plants/ha', 'plants/ac'), decimals: 0 },
  ),
  k.number('seeded', 'Seeding rate', { ...units('seeds/ha', 'seeds/ac'), keepLast: true }),
  k.calculated('emerged', 'Share of seeded', over(answerOf('population'), answerOf('seeded')), {
    unit: '%',
    decimals: 1,
  }),
];

/** A soil sample, with room for the laboratory's results to be added later. */
export const soil = ({ pick, usual }) => {
  const depth = (value) => ({
    ...usual('cm', 'in', 0, 48),
    required: true,
    keepLast: true,
    default: { value, unit: pick('cm', 'in') },
  });
  const showWhen = k.whenYes('hasResults');
  const results = [
    k.number('ph', 'pH', { max: 14, warnMin: 3, warnMax: 10, showWhen }),
    k.percent('organicMatter', 'Organic matter', { warnMax: 20, showWhen }),
    k.number('phosphorus', 'Phosphorus (P)', { unit: 'ppm', warnMax: 300, showWhen }),
    k.number('potassium', 'Potassium (K)', { unit: 'ppm', warnMax: 1000, showWhen }),
    k.number('cec', 'Cation exchange capacity', {
      unit: 'meq/100g',
      warnMin: 1,
      warnMax: 60,
      showWhen,
    }),
  ];
  return [
    k.text('sampleId', 'Sample ID', { required: true, meaning: 'sampleId' }),
    k.number('top', 'Depth from', depth(0)),
    k.number('bottom', 'Depth to', {
      ...depth(pick(15, 6)),
      checks: [k.versus('bottom', 'gt', 'top')],
    }),
    k.count('cores', 'Cores', { min: 1, warnMax: 30, keepLast: true }),
    k.yesNo('hasResults', 'Results are in'),
    ...results,
    k.choice('extraction', 'Extraction method', 'Mehlich-3, Bray P1, Olsen, Ammonium acetate', {
      allowOther: true,
      keepLast: true,
      showWhen,
      requiredWhen: any(...results.map(({ key }) => is(key, 'answered'))),
    }),
  ];
};
