import { mapAnswers, placesOf } from '../records/paths.js';
import { flawOf, hasShape, isGiven, isObject } from './answers.js';
import { same } from './cells.js';
import { answerType } from './fields.js';
import { startFill } from './fill.js';

/** Answers as they are stored on Submit, with the `errors` that block it and any `warnings`. */
export const settleAnswers = (fields, values, record) => {
  const fill = startFill(fields, values, record);
  const violations = fill.violations();
  return {
    values: fill.values(),
    errors: violations.filter(({ warn }) => !warn),
    warnings: violations.filter(({ warn }) => warn),
  };
};

const isMisshapen = (field, answer) => {
  if (answer === undefined || answer === null || field.type === 'section') return false;
  if (field.type !== 'group') return !hasShape(answerType(field), answer);
  const isRow = (row) =>
    isObject(row) && !field.fields.some((one) => isMisshapen(one, row[one.key]));
  return !Array.isArray(answer) || !answer.every(isRow);
};

const isWorkedOut = ({ field, answer }) =>
  field.type === 'calculated' || (field.defaultFrom === 'area' && !isGiven(answer));

/**
 * A record from elsewhere as it must be stored: its `values`, with each calculated one worked out
 * again (the same object if all were right), and the `errors` for which it must be refused. A draft
 * need only hold answers of the right kinds, so that every device can show it.
 */
export const reviewRecord = (fields, record) => {
  const { values } = record;
  const misshapen = fields
    .filter((field) => isMisshapen(field, values[field.key]))
    .map(({ key, label }) => ({ path: key, label, code: 'invalid' }));
  if (record.status === 'draft') return { values, errors: misshapen };
  const fill = startFill(fields, values, record);
  const errors = fill.violations().filter(({ warn }) => !warn);
  if (errors.length || misshapen.length)
    return { values, errors: errors.length ? errors : misshapen };

  // A row with no answers is dropped on Submit, so nothing is worked out in one.
  const isFilled = ({ group, row }) => !group || fill.stateOf(group.key).value?.[row];
  const rightAnswer = (place) => {
    const { field, path, answer } = place;
    const { shown, value } = fill.stateOf(path);
    if (isWorkedOut(place)) return (isFilled(place) ? value : null) ?? undefined;
    // No rule has checked the answer to a hidden question.
    return !shown && isGiven(answer) && flawOf(field, answer) ? undefined : answer;
  };
  const isRight = placesOf(fields, values).every((place) => same(place.answer, rightAnswer(place)));
  return { values: isRight ? values : mapAnswers(fields, values, rightAnswer), errors };
};
