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
import {
  calculated,
  choice,
  crop,
  date,
  equipment,
  group,
  neededWhen,
  note,
  number,
  percent,
  photo,
  REQUIRED,
  section,
  text,
  today,
  yesNo,
} from './kit.js';

/** A service, and a sprayer's output against its target. */
export const calibration = ({ units, usual }) => {
  const perArea = units('L/ha', 'gal/ac');
  const gap = over(minus(answerOf('output'), answerOf('target')), answerOf('target'));
  return [
    equipment('machine', 'Machine', REQUIRED),
    number('hours', 'Hour meter', { unit: 'h' }),
    note('workDone', 'Work done'),
    section('calibrationHeading', 'Sprayer calibration'),
    number('flow', 'Flow from one nozzle', units('L/min', 'gal/min')),
    number('speed', 'Speed', usual('km/h', 'mph', 1, 25)),
    number('spacing', 'Nozzle spacing', units('cm', 'in')),
    number('target', 'Target rate', perArea),
    calculated(
      'output',
      'Output',
      over(answerOf('flow'), times(answerOf('speed'), answerOf('spacing'))),
      perArea,
    ),
    calculated('deviation', 'Off target by', gap, {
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
    text('farmNumber', 'Farm number', { required: true, keepLast: true }),
    text('tract', 'Tract', { required: true, keepLast: true }),
    text('fieldNumber', 'Field number', REQUIRED),
    crop(REQUIRED),
    text('cropType', 'Crop type'),
    choice('use', 'Intended use', 'Grain, Silage, Forage, Seed, Fresh, Processing', {
      required: true,
      allowOther: true,
    }),
    yesNo('irrigated', 'Irrigated', REQUIRED),
    choice('status', 'Status', 'Initial, Failed, Prevented, Subsequent, Double crop', {
      required: true,
      default: 'Initial',
    }),
    area('Reported area', { help: 'Use one record for each planting date and practice.' }),
    date('planted', 'Planting date', { showWhen: all(planted) }),
    text('cause', 'Why planting was prevented', neededWhen(all(oneOf('status', 'Prevented')))),
    {
      ...group('shares', 'Shares', 'Shareholder', [
        text('holder', 'Name', REQUIRED),
        percent('share', 'Share', REQUIRED),
      ]),
      checks: [{ ...whole, message: 'The shares must add up to 100%.' }],
    },
    section('policyHeading', 'Policy'),
    text('county', 'County', { keepLast: true }),
    text('policy', 'Policy number', { keepLast: true }),
    text('unit', 'Unit number'),
    date('finalDate', 'Final planting date', { showWhen: all(planted), keepLast: true }),
    calculated(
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
  choice('cause', 'Cause', 'Hail, Drought, Flood, Wind, Frost, Disease, Insects, Wildlife', {
    required: true,
    allowOther: true,
  }),
  today('date', 'Date of the damage', { meaning: 'workDate' }),
  area('Area damaged'),
  photo('photos', 'Photos of the damage', REQUIRED),
  yesNo('notified', 'Agent notified'),
];

/** A conservation practice. */
export const conservation = ({ area }) => {
  const showWhen = all(oneOf('practice', 'Cover crop'));
  return [
    choice(
      'practice',
      'Practice',
      'Cover crop, No-till, Reduced tillage, Buffer strip, Grassed waterway',
      { required: true, allowOther: true },
    ),
    area('Area', { required: false }),
    text('species', 'Cover species', { showWhen }),
    date('terminated', 'Termination date', { showWhen }),
    percent('residue', 'Residue cover'),
  ];
};
