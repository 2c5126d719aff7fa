import { all, amount, answerOf, any, compare, noneOf, oneOf, times } from '../forms/build.js';
import * as k from './kit.js';
import { crew } from './shared.js';

const usualRate = (name, [low, high], unit, message) =>
  [
    ['gte', low],
    ['lte', high],
  ].map(([how, limit]) => ({
    ...any(noneOf('crop', name), compare(answerOf('population'), how, amount(limit, unit))),
    warn: true,
    message,
  }));

/** Opens a crop season. */
export const planting = ({ pick, units, usual, area }) => {
  const perArea = pick('seeds/ha', 'seeds/ac');
  const transplanted = all(oneOf('method', 'Transplants'));
  return [
    k.crop({ required: true, keepLast: true, meaning: 'crop' }),
    k.text('variety', 'Variety', { required: true, meaning: 'variety' }),
    k.today('date', 'Planting date', { meaning: 'plantingDate' }),
    area('Area planted', { meaning: 'area' }),
    k.section('seedHeading', 'Seed'),
    k.choice('method', 'Planted as', 'Seed, Transplants', { default: 'Seed' }),
    k.text('seedLot', 'Seed lot', { meaning: 'seedLot' }),
    k.text('treatment', 'Seed treatment'),
    k.number('population', 'Seeding rate', {
      ...units('seeds/ha, seeds/m², kg/ha, t/ha', 'seeds/ac, lb/ac, cwt/ac'),
      meaning: 'seedRate',
      checks: [
        ...usualRate(
          'Corn',
          pick([44_000, 110_000], [18_000, 45_000]),
          perArea,
          'This is outside the usual range for corn.',
        ),
        ...usualRate(
          'Soybean',
          pick([200_000, 540_000], [80_000, 220_000]),
          perArea,
          'This is outside the usual range for soybean.',
        ),
      ],
    }),
    k.calculated('seedUsed', 'Seed used', times(answerOf('population'), answerOf('area')), {
      ...units('seeds, kg', 'seeds, lb'),
      decimals: 0,
    }),
    k.text('nursery', 'Nursery', { showWhen: transplanted }),
    k.count('transplants', 'Number of transplants', {
      unit: 'plants',
      ...k.neededWhen(transplanted),
    }),
    k.section('jobHeading', 'The job'),
    k.number('rowWidth', 'Row width', { ...usual('cm', 'in', 7, 40), keepLast: true }),
    k.number('depth', 'Planting depth', { ...usual('cm', 'in', 0.25, 4), keepLast: true }),
    ...crew('planter', 'Planter'),
    k.yesNo('replant', 'Replant'),
    k.text('replantReason', 'Reason for replanting', k.neededWhen(k.whenYes('replant'))),
  ];
};
