import { flawOf, isGiven } from './answers.js';
import { isInput } from './fields.js';

// Evidence of one place and moment is never carried into another record.
const EVIDENCE = ['photo', 'signature', 'location', 'sensor'];

/** Whether a field's answer may be carried into the next record. */
export const canKeep = (field) =>
  isInput(field) && !EVIDENCE.includes(field.type) && field.defaultFrom !== 'now';

const answersFor = (fields, answerOf) =>
  Object.fromEntries(
    fields.map((field) => [field.key, answerOf(field)]).filter(([, answer]) => isGiven(answer)),
  );

const keptRows = (fields, rows) =>
  Array.isArray(rows)
    ? rows.map((row) => keptAnswers(fields, row)).filter((row) => Object.keys(row).length)
    : null;

const keptAnswer = (field, answer) => {
  if (!canKeep(field) || !isGiven(answer)) return null;
  if (field.type === 'group') return keptRows(field.fields, answer);
  // A truck's tare is what was typed, and not one field's share of it.
  const typed = answer.whole ?? answer;
  // The answer may come from an earlier version, whose options or units differed.
  return flawOf(field, typed) ? null : typed;
};

/** All of an earlier record's answers that may be repeated on these fields. */
export const keptAnswers = (fields, values) =>
  answersFor(fields, (field) => keptAnswer(field, values?.[field.key]));

const defaultOf = (field, { now, utcOffsetMin = 0, memberId }) => {
  if (field.defaultFrom === 'me') return memberId;
  if (field.defaultFrom !== 'now') return field.default;
  return field.type === 'date'
    ? new Date(now + utcOffsetMin * 60000).toISOString().slice(0, 10)
    : new Date(now - (now % 60000)).toISOString();
};

const lastAnswer = (field, context) => {
  const answer = context.last?.[field.key];
  if (field.keepLast) return keptAnswer(field, answer);
  if (field.type !== 'group' || !Array.isArray(answer)) return null;
  // A group that is not kept starts with one row if any of its own fields is.
  const last = answer.at(-1);
  const keeps = field.fields.some((child) => isGiven(lastAnswer(child, { last })));
  return keeps ? [startingAnswers(field.fields, { ...context, last })] : null;
};

/**
 * What a new record, or a new row of a group, starts with: for "keep the last value" the answer in
 * `last`, and otherwise the default. `context` is `{ now, utcOffsetMin, memberId, last }`.
 */
export const startingAnswers = (fields, context) =>
  answersFor(fields, (field) => {
    const kept = lastAnswer(field, context);
    return isGiven(kept) ? kept : defaultOf(field, context);
  });
