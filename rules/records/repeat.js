import { keptAnswers, startingAnswers } from '../forms/defaults.js';
import { allFields } from '../forms/fields.js';
import { isReference } from '../seasons/repeats.js';
import { isTreatedArea } from './areas.js';
import { addsUp, totalsOf } from './totals.js';

const belongsToThatJob = (field) =>
  isTreatedArea(field) ||
  field.type === 'dateTime' ||
  (field.type === 'date' && Boolean(field.meaning)) ||
  field.meaning === 'sampleId';

// A harvest's tickets and moisture readings belong to its own loads.
const loadDetails = (fields) =>
  fields.some(({ meaning }) => meaning === 'harvestedAmount')
    ? fields.filter((field) => (field.meaning ? field.meaning === 'moisture' : isReference(field)))
    : [];

const repeatable = (fields, own) =>
  fields
    .filter((field) => !belongsToThatJob(field) && !own.includes(field))
    .map((field) => (field.fields ? { ...field, fields: repeatable(field.fields, own) } : field));

/**
 * The answers that repeat an earlier job. Its evidence, times, treated area and totals are left
 * out, and start as on a new form. `context` is that of `startingAnswers`.
 */
export const repeatedAnswers = (version, earlier, context) => {
  const { fields } = version;
  const totals = totalsOf(version).flatMap(({ field, total }) =>
    total && !field.keepLast && addsUp(field, field.unit) ? field : [],
  );
  const values = {
    ...startingAnswers(fields, context),
    ...keptAnswers(repeatable(fields, [...totals, ...loadDetails(allFields(fields))]), earlier),
  };
  for (const { key, fields: children } of fields) {
    if (children && values[key]) {
      values[key] = values[key].map((row) => ({ ...startingAnswers(children, context), ...row }));
    }
  }
  return values;
};
