import { convert } from '../units.js';
import { flawOf, isGiven, isObject, tidyAnswer } from './answers.js';
import { evaluate, holds } from './evaluate.js';
import { answerType, isInput, termsOf } from './fields.js';
import { answerFrom, CLASH, withoutNoise } from './quantities.js';
import { LIMITS } from './schema.js';

const NOTHING = { value: null, flaw: null };
const flawed = (flaw) => ({ value: null, flaw });

const calculated = (field, formula, scope) => {
  const quantity = formula ? evaluate(formula, scope) : null;
  const value =
    quantity && quantity !== CLASH ? answerFrom(field, quantity, scope.offset) : quantity;
  return value === CLASH ? flawed('units_clash') : { value, flaw: null };
};

// A group's own value only says which rows hold an answer, so that typing in a row leaves it be.
const filledRows = ({ fields }, rows, scope) => {
  if (!Array.isArray(rows) || !rows.every(isObject)) return flawed('invalid');
  if (rows.length > LIMITS.rows) return flawed('too_many_rows');
  const inputs = fields.filter(isInput);
  const value = rows.map((row, index) =>
    inputs.some(({ key }) => isGiven(row[key]) && !scope.isHidden(key, index)),
  );
  return { value: value.includes(true) ? value : null, flaw: null };
};

/** The `value` that a shown field has, given what was entered, or the `flaw` that denies it one. */
export const valueOf = (field, entered, scope) => {
  if (field.type === 'calculated') return calculated(field, field.formula, scope);
  if (!isGiven(entered) || field.type === 'section') {
    if (field.defaultFrom !== 'area') return NOTHING;
    const { value } = calculated(field, { op: 'area' }, scope);
    return value ? { value: { ...value, auto: true }, flaw: null } : NOTHING;
  }
  if (field.type === 'group') return filledRows(field, entered, scope);
  const flaw = flawOf(field, entered);
  return flaw ? flawed(flaw) : { value: tidyAnswer(field, entered), flaw: null };
};

/** The breach, if any, of a range that is in the field's own unit. Zero is a limit in every unit. */
const outside = (field, answer, min, max) => {
  if (min === undefined && max === undefined) return null;
  const converted = convert(answer.value, answer.unit, field.unit ?? null);
  if (converted === null) {
    const sign = { min: min === 0 ? 0 : undefined, max: max === 0 ? 0 : undefined };
    return outside({ unit: answer.unit }, answer, sign.min, sign.max);
  }
  const value = converted === answer.value ? converted : withoutNoise(converted);
  return value < min || value > max ? { code: 'range', min, max, unit: field.unit } : null;
};

const failedCheck = (check, scope) => {
  const outcome = holds(check, scope);
  if (outcome === CLASH) return { code: 'not_comparable', warn: true };
  if (outcome !== false) return null;
  const used = new Set(termsOf([check]).map(({ key }) => scope.field(key)));
  // Enough of each field to put the check into words, far from the template.
  const named = [...used]
    .filter(Boolean)
    .map(({ key, label, type, result }) => ({ key, label, type, result }));
  return { code: 'check', warn: Boolean(check.warn), check, named };
};

/** Whether a shown field must be answered. */
export const isRequired = (field, scope) =>
  isInput(field) &&
  Boolean(field.required || (field.requiredWhen && holds(field.requiredWhen, scope) === true));

/** What is wrong with a shown field, gravest first: `{ code, warn }` with the code's details. */
export const breachesOf = (field, { value, flaw }, required, scope) => {
  if (flaw) return [{ code: flaw, warn: flaw === 'units_clash' }];
  if (value === null && required) {
    return [{ code: field.type === 'group' ? 'row_required' : 'required', warn: false }];
  }
  const breaches = [];
  if (value !== null && answerType(field) === 'number') {
    if (field.integer && !Number.isInteger(value.value)) {
      breaches.push({ code: 'integer', warn: false });
    }
    const impossible = outside(field, value, field.min, field.max);
    const unusual = outside(field, value, field.warnMin, field.warnMax);
    if (impossible || unusual) breaches.push({ ...(impossible ?? unusual), warn: !impossible });
  }
  field.checks?.forEach((check) => {
    const failure = failedCheck(check, scope);
    if (failure) breaches.push(failure);
  });
  return breaches;
};
