import { all, amount, answerOf, any, compare, noneOf, oneOf, times } from '../forms/build.js';
import {
  calculated,
  choice,
  count,
  crop,
  equipment,
  me,
  neededWhen,
  number,
  section,
  text,
  today,
  whenYes,
  yesNo,
} from './kit.js';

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
    crop({ required: true, keepLast: true, meaning: 'crop' }),
    text('variety', 'Variety', { required: true, meaning: 'variety' }),
    today('date', 'Planting date', { meaning: 'plantingDate' }),
    area('Area planted', { meaning: 'area' }),
    section('seedHeading', 'Seed'),
    choice('method', 'Planted as', 'Seed, Transplants', { default: 'Seed' }),
    text('seedLot', 'Seed lot', { meaning: 'seedLot' }),
    text('treatment', 'Seed treatment'),
    number('population', 'Seeding rate', {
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
    calculated('seedUsed', 'Seed used', times(answerOf('population'), answerOf('area')), {
      ...units('seeds, kg', 'seeds, lb'),
      decimals: 0,
    }),
    text('nursery', 'Nursery', { showWhen: transplanted }),
    count('transplants', 'Number of transplants', { unit: 'plants', ...neededWhen(transplanted) }),
    section('jobHeading', 'The job'),
    number('rowWidth', 'Row width', { ...usual('cm', 'in', 7, 40), keepLast: true }),
    number('depth', 'Planting depth', { ...usual('cm', 'in', 0.25, 4), keepLast: true }),
    me('operator', 'Operator'),
    equipment('planter', 'Planter', { keepLast: true }),
    yesNo('replant', 'Replant'),
    text('replantReason', 'Reason for replanting', neededWhen(whenYes('replant'))),
  ];
};
