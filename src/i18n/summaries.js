import { answerType } from '../../rules/forms/fields.js';
import { headlinesOf } from '../../rules/records/summary.js';
import { describeAnswer } from './answers.js';

/** A record's main answers in one line. */
export const describeRecord = (fields, values, unitSystem) =>
  headlinesOf(fields, values)
    .map(({ field, answer }) => {
      const text = describeAnswer(field, answer, { unitSystem });
      return answerType(field) === 'number' && !field.meaning ? `${field.label} ${text}` : text;
    })
    .join(', ');

const ROW_FIGURES = ['product', 'rate', 'productAmount', 'harvestedAmount', 'moisture'];

/** One row of a repeating group: a line such as "Glyphosate · 2 L/ha · 20 L", then its other results. */
export const describeRow = (fields, answerOf) => {
  const textOf = (field) => describeAnswer(field, answerOf(field));
  const answered = fields.filter(textOf);
  const main = ROW_FIGURES.flatMap((name) => answered.filter(({ meaning }) => meaning === name));
  const results = answered.filter((field) => field.type === 'calculated' && !main.includes(field));
  const others = answered.filter((field) => !results.includes(field));
  const values = Object.fromEntries(others.map((field) => [field.key, answerOf(field)]));
  return [
    main.map(textOf).join(' · ') || describeRecord(others, values),
    ...results.map((field) => `${field.label}: ${textOf(field)}`),
  ]
    .filter(Boolean)
    .join('\n');
};
