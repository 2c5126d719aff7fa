import {
  all,
  amount,
  answerOf,
  compare,
  greatest,
  minus,
  noneOf,
  oneOf,
  over,
  sizeOf,
  times,
  totalOf,
} from '../forms/build.js';
import * as k from './kit.js';

/** A service, and a sprayer's output against its target. */
export const calibration = ({ units, usual }) => {
  const perArea = units('L/ha', 'gal/ac');
  const gap = over(minus(answerOf('output'), answerOf('target')), answerOf('target'));
  return [
    k.equipment('machine', 'Machine', k.REQUIRED),
    k.number('hours', 'Hour meter', { unit: 'h' }),
    k.note('workDone', 'Work done'),
    k.section('calibrationHeading', 'Sprayer calibration'),
    k.number('flow', 'Flow from one nozzle', units('L/min', 'gal/min')),
    k.number('speed', 'Speed', usual('km/h', 'mph', 1, 25)),
    k.number('spacing', 'Nozzle spacing', units('cm', 'in')),
    k.number('target', 'Target rate', perArea),
    k.calculated(
      'output',
      'Output',
      over(answerOf('flow'), times(answerOf('speed'), answerOf('spacing'))),
      perArea,
    ),
    k.calculated('deviation', 'Off target by', gap, {
      unit: '%',
      decimals: 1,
      checks: [
        {
          ...all(compare(sizeOf(answerOf('deviation')), 'lte', amount(10, '%'))),
          warn: true,
          message: 'The output is more than 10% off the target.',
        },
      ],
    }),
  ];
};

/** One line of an acreage report. It has no meanings, so it opens no second season. */
export const acreage = ({ area }) => {
  const planted = noneOf('status', 'Prevented');
  const daysLate = greatest(minus(answerOf('planted'), answerOf('finalDate')), amount(0, 'd'));
  const whole = all(compare(totalOf('sum', 'share'), 'eq', amount(100, '%')));
  return [
    k.text('farmNumber', 'Farm number', { required: true, keepLast: true }),
    k.text('tract', 'Tract', { required: true, keepLast: true }),
    k.text('fieldNumber', 'Field number', k.REQUIRED),
    k.crop(k.REQUIRED),
    k.text('cropType', 'Crop type'),
    k.choice('use', 'Intended use', 'Grain, Silage, Forage, Seed, Fresh, Processing', {
      required: true,
      allowOther: true,
    }),
    k.yesNo('irrigated', 'Irrigated', k.REQUIRED),
    k.choice('status', 'Status', 'Initial, Failed, Prevented, Subsequent, Double crop', {
      required: true,
      default: 'Initial',
    }),
    area('Reported area', { help: 'Use one record for each planting date and practice.' }),
    k.date('planted', 'Planting date', { showWhen: all(planted) }),
    k.text('cause', 'Why planting was prevented', k.neededWhen(all(oneOf('status', 'Prevented')))),
    {
      ...k.group('shares', 'Shares', 'Shareholder', [
        k.text('holder', 'Name', k.REQUIRED),
        k.percent('share', 'Share', k.REQUIRED),
      ]),
      checks: [{ ...whole, message: 'The shares must add up to 100%.' }],
    },
    k.section('policyHeading', 'Policy'),
    k.text('county', 'County', k.KEPT),
    k.text('policy', 'Policy number', k.KEPT),
    k.text('unit', 'Unit number'),
    k.date('finalDate', 'Final planting date', { showWhen: all(planted), keepLast: true }),
    k.calculated(
      'guarantee',
      'Guarantee after late planting',
      minus(amount(100, '%'), times(over(daysLate, amount(1, 'd')), amount(1, '%'))),
      {
        unit: '%',
        help: '1% less for each day late, for up to 25 days. Your policy governs.',
        showWhen: all(compare(daysLate, 'lte', amount(25, 'd'))),
      },
    ),
  ];
};

/** A notice of crop damage. */
export const loss = ({ area }) => [
  k.choice('cause', 'Cause', 'Hail, Drought, Flood, Wind, Frost, Disease, Insects, Wildlife', {
    required: true,
    allowOther: true,
  }),
  k.today('date', 'Date of the damage', { meaning: 'workDate' }),
  area('Area damaged'),
  k.photo('photos', 'Photos of the damage', k.REQUIRED),
  k.yesNo('notified', 'Agent notified'),
];

/** A conservation practice. */
export const conservation = ({ area }) => {
  const showWhen = all(oneOf('practice', 'Cover crop'));
  return [
    k.choice(
      'practice',
      'Practice',
      'Cover crop, No-till, Reduced tillage, Buffer strip, Grassed waterway',
      { required: true, allowOther: true },
    ),
    area('Area', { required: false }),
    k.text('species', 'Cover species', { showWhen }),
    k.date('terminated', 'Termination date', { showWhen }),
    k.percent('residue', 'Residue cover'),
  ];
};
