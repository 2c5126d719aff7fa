import { all, amount, answerOf, any, compare, is, oneOf, plus } from '../forms/build.js';
import * as k from './kit.js';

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
    k.yesNo('animals', 'Signs of animals in the crop', k.REQUIRED),
    k.yesNo('flooding', 'Signs of flooding', k.REQUIRED),
    k.yesNo('handwashing', 'Handwashing is available', k.REQUIRED),
    k.yesNo('containers', 'Containers are clean', k.REQUIRED),
    k.yesNo('illness', 'A worker is ill', k.REQUIRED),
    k.photo('evidence', 'Photo of the problem', k.neededWhen(failed)),
    k.note('action', 'Corrective action', k.neededWhen(failed)),
    k.me('inspector', 'Checked by'),
  ];
};

/** A laboratory's water result, against the farm's own limit. */
export const water = () => [
  k.text('source', 'Water source', k.REQUIRED),
  k.today('date', 'Date sampled'),
  k.text('laboratory', 'Laboratory', k.KEPT),
  k.number('ecoli', 'E. coli', { unit: 'CFU/100 mL' }),
  k.number('limit', 'The farm’s limit', { unit: 'CFU/100 mL', keepLast: true }),
  k.note(
    'action',
    'Corrective action',
    k.neededWhen(all(compare(answerOf('ecoli'), 'gt', answerOf('limit')))),
  ),
];

/** One control point of an audit. */
export const audit = () => {
  const failed = k.neededWhen(all(oneOf('outcome', 'Fail')));
  return [
    k.text('controlPoint', 'Control point', k.REQUIRED),
    k.choice('outcome', 'Outcome', 'Pass, Fail, Not applicable', k.REQUIRED),
    k.note('evidence', 'Evidence'),
    k.photo('photos', 'Photos of the evidence'),
    k.person('owner', 'Who will put it right', failed),
    k.date('due', 'Due date', failed),
    k.signature('signature', 'Signature'),
  ];
};

/** A signed record of training. */
export const training = () => [
  k.text('trainee', 'Person trained', k.REQUIRED),
  k.text('topic', 'Topic', { required: true, keepLast: true }),
  k.today('date', 'Date'),
  k.text('trainer', 'Trainer', { required: true, keepLast: true }),
  k.yesNo('yearly', 'Repeats every 12 months', {
    help: 'As pesticide safety training for workers does.',
  }),
  k.calculated('nextDue', 'Next training due', plus(answerOf('date'), amount(12, 'months')), {
    result: 'date',
    showWhen: k.whenYes('yearly'),
  }),
  k.date('expiry', 'Certificate expiry'),
  k.signature('signature', 'Signature', k.REQUIRED),
];
