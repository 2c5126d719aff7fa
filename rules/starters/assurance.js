import { all, amount, answerOf, any, compare, is, oneOf, plus } from '../forms/build.js';
import {
  calculated,
  choice,
  date,
  me,
  neededWhen,
  note,
  number,
  person,
  photo,
  REQUIRED,
  signature,
  text,
  today,
  whenYes,
  yesNo,
} from './kit.js';

/** A walk of the field before picking. */
export const preHarvest = () => {
  const failed = any(
    is('animals', 'yes'),
    is('flooding', 'yes'),
    is('handwashing', 'no'),
    is('containers', 'no'),
    is('illness', 'yes'),
  );
  return [
    yesNo('animals', 'Signs of animals in the crop', REQUIRED),
    yesNo('flooding', 'Signs of flooding', REQUIRED),
    yesNo('handwashing', 'Handwashing is available', REQUIRED),
    yesNo('containers', 'Containers are clean', REQUIRED),
    yesNo('illness', 'A worker is ill', REQUIRED),
    photo('evidence', 'Photo of the problem', neededWhen(failed)),
    note('action', 'Corrective action', neededWhen(failed)),
    me('inspector', 'Checked by'),
  ];
};

/** A laboratory's water result, against the farm's own limit. */
export const water = () => [
  text('source', 'Water source', REQUIRED),
  today('date', 'Date sampled'),
  text('laboratory', 'Laboratory', { keepLast: true }),
  number('ecoli', 'E. coli', { unit: 'CFU/100 mL' }),
  number('limit', 'The farm’s limit', { unit: 'CFU/100 mL', keepLast: true }),
  note(
    'action',
    'Corrective action',
    neededWhen(all(compare(answerOf('ecoli'), 'gt', answerOf('limit')))),
  ),
];

/** One control point of an audit. */
export const audit = () => {
  const failed = neededWhen(all(oneOf('outcome', 'Fail')));
  return [
    text('controlPoint', 'Control point', REQUIRED),
    choice('outcome', 'Outcome', 'Pass, Fail, Not applicable', REQUIRED),
    note('evidence', 'Evidence'),
    photo('photos', 'Photos of the evidence'),
    person('owner', 'Who will put it right', failed),
    date('due', 'Due date', failed),
    signature('signature', 'Signature'),
  ];
};

/** A signed record of training. */
export const training = () => [
  text('trainee', 'Person trained', REQUIRED),
  text('topic', 'Topic', { required: true, keepLast: true }),
  today('date', 'Date'),
  text('trainer', 'Trainer', { required: true, keepLast: true }),
  yesNo('yearly', 'Repeats every 12 months', {
    help: 'As pesticide safety training for workers does.',
  }),
  calculated('nextDue', 'Next training due', plus(answerOf('date'), amount(12, 'months')), {
    result: 'date',
    showWhen: whenYes('yearly'),
  }),
  date('expiry', 'Certificate expiry'),
  signature('signature', 'Signature', REQUIRED),
];
