import { keptAnswers, startingAnswers } from '../forms/defaults.js';
import { isTreatedArea } from './areas.js';

const belongsToThatJob = (field) =>
  isTreatedArea(field) ||
  field.type === 'dateTime' ||
  (field.type === 'date' && Boolean(field.meaning)) ||
  field.meaning === 'sampleId';

const repeatable = (fields) =>
  fields
    .filter((field) => !belongsToThatJob(field))
    .map((field) => (field.fields ? { ...field, fields: repeatable(field.fields) } : field));

/**
 * The answers that repeat an earlier job. Its evidence, its times and its treated area are left out,
 * and start as on a new form. `context` is that of `startingAnswers`.
 */
export const repeatedAnswers = (fields, earlier, context) => {
  const values = {
    ...startingAnswers(fields, context),
    ...keptAnswers(repeatable(fields), earlier),
  };
  for (const { key, fields: children } of fields) {
    if (children && values[key]) {
      values[key] = values[key].map((row) => ({ ...startingAnswers(children, context), ...row }));
    }
  }
  return values;
};
