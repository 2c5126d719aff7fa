import { answerType } from '../forms/fields.js';
import { valueIn } from '../seasons/answers.js';
import { canColour } from './points.js';

/** The `mean`, `low` and `high` of a number's answers, in its `unit`; null if there are none. */
export const spreadOf = (field, answers) => {
  if (!['number', 'sensor'].includes(answerType(field))) return null;
  const unit = field.unit ?? answers.find(Boolean)?.unit ?? null;
  const numbers = answers.map((answer) => valueIn(answer, unit)).filter(Number.isFinite);
  if (!numbers.length) return null;
  const mean = numbers.reduce((sum, number) => sum + number) / numbers.length;
  return { mean, low: Math.min(...numbers), high: Math.max(...numbers), unit };
};

/** The field that best shows how some records differ: a result if one varies, else an answer. */
export const tellingField = (fields, valuesOfEach) => {
  const varies = ({ key }) =>
    new Set(valuesOfEach.flatMap((values) => JSON.stringify(values[key]) ?? [])).size > 1;
  const varying = fields.filter((field) => canColour(field) && varies(field));
  return varying.find(({ type }) => type === 'calculated') ?? varying[0];
};
