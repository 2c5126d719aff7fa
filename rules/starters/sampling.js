import { any, answerOf, is, over, times, totalOf } from '../forms/build.js';
import {
  calculated,
  choice,
  count,
  group,
  number,
  percent,
  photo,
  REQUIRED,
  text,
  versus,
  whenYes,
  yesNo,
} from './kit.js';

/** Incidence and severity at one spot. */
export const pest = () => [
  text('pest', 'Pest, weed or disease', REQUIRED),
  count('checked', 'Plants checked', { required: true, min: 1, keepLast: true }),
  count('affected', 'Plants affected', { checks: [versus('affected', 'lte', 'checked')] }),
  calculated('incidence', 'Incidence', over(answerOf('affected'), answerOf('checked')), {
    unit: '%',
    decimals: 1,
  }),
  choice('severity', 'Severity', '0, 1, 2, 3, 4, 5', { help: '0 is none and 5 is the worst.' }),
  choice('action', 'Action', 'None, Watch, Treat'),
  text('stage', 'Growth stage', { keepLast: true }),
  photo('photos', 'Photos of the damage'),
];

/** Plant population from counts along lengths of row. */
export const stand = ({ pick, units, usual }) => [
  number('rowWidth', 'Row width', { ...usual('cm', 'in', 7, 40), required: true, keepLast: true }),
  number('length', 'Length of row counted', {
    ...units('m', 'ft'),
    required: true,
    keepLast: true,
  }),
  group('counts', 'Counts', 'Count', [
    count('plants', 'Plants', { required: true, unit: 'plants', warnMax: 500 }),
  ]),
  calculated(
    'population',
    'Population',
    over(totalOf('mean', 'plants'), times(answerOf('length'), answerOf('rowWidth'))),
    { unit: pick('plants/ha', 'plants/ac'), decimals: 0 },
  ),
  number('seeded', 'Seeding rate', { ...units('seeds/ha', 'seeds/ac'), keepLast: true }),
  calculated('emerged', 'Share of seeded', over(answerOf('population'), answerOf('seeded')), {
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
  const showWhen = whenYes('hasResults');
  const results = [
    number('ph', 'pH', { max: 14, warnMin: 3, warnMax: 10, showWhen }),
    percent('organicMatter', 'Organic matter', { warnMax: 20, showWhen }),
    number('phosphorus', 'Phosphorus (P)', { unit: 'ppm', warnMax: 300, showWhen }),
    number('potassium', 'Potassium (K)', { unit: 'ppm', warnMax: 1000, showWhen }),
    number('cec', 'Cation exchange capacity', {
      unit: 'meq/100g',
      warnMin: 1,
      warnMax: 60,
      showWhen,
    }),
  ];
  return [
    text('sampleId', 'Sample ID', { required: true, meaning: 'sampleId' }),
    number('top', 'Depth from', depth(0)),
    number('bottom', 'Depth to', {
      ...depth(pick(15, 6)),
      checks: [versus('bottom', 'gt', 'top')],
    }),
    count('cores', 'Cores', { min: 1, warnMax: 30, keepLast: true }),
    yesNo('hasResults', 'Results are in'),
    ...results,
    choice('extraction', 'Extraction method', 'Mehlich-3, Bray P1, Olsen, Ammonium acetate', {
      allowOther: true,
      keepLast: true,
      showWhen,
      requiredWhen: any(...results.map(({ key }) => is(key, 'answered'))),
    }),
  ];
};
