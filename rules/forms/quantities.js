import moment from 'moment';
import { answerType, unitsOf } from './fields.js';
import { combineKinds, commonKind, isDate, MONTHS_KIND, scaleOf } from './kinds.js';

// A quantity is `{ n, kind }`, with `n` in SI; a date's is its seconds since 1970.

/** Stands for a result whose terms are in units that do not fit together. */
export const CLASH = { n: NaN, kind: null };

const DAY = 86400;
const [FIRST_DAY, LAST_DAY] = ['0001-01-01', '9999-12-31'].map((day) => Date.parse(day) / 1000);
// Conversion leaves noise in the last digits, which must not decide a comparison.
const NOISE = 1e-12;

/** A number without the noise that conversion leaves in its last digits. */
export const withoutNoise = (value) => Number(value.toPrecision(12));

/** A number in a unit, as a quantity. */
export const measured = (value, unit) => {
  const { kind, size, zero } = scaleOf(unit);
  return { n: (value - zero) * size, kind };
};

/** A calendar date or an instant, as a quantity. */
export const dated = (text) => ({
  n: Date.parse(text) / 1000,
  kind: text.length > 10 ? 'dateTime' : 'date',
});

/** An answer as a quantity; null when it is blank or is no number or date. */
export const quantityOf = (field, answer) => {
  if (answer === null) return null;
  const type = answerType(field);
  if (type === 'number' || type === 'sensor') return measured(answer.value, answer.unit);
  return isDate(type) ? dated(answer) : null;
};

const startOfDay = (n) => Math.floor(n / DAY) * DAY;

/** The calendar date of an instant where the record was made. Other quantities pass through. */
export const localDay = (quantity, offset) =>
  quantity.kind === 'dateTime' ? { n: startOfDay(quantity.n + offset), kind: 'date' } : quantity;

/** `a - b` for quantities that can be compared, with noise read as none; otherwise null. */
export const difference = (a, b, offset) => {
  if (commonKind(a.kind, b.kind) === null) return null;
  if (a.kind !== b.kind) return localDay(a, offset).n - localDay(b, offset).n;
  const gap = a.n - b.n;
  return Math.abs(gap) <= NOISE * Math.max(Math.abs(a.n), Math.abs(b.n)) ? 0 : gap;
};

const moved = (point, step, sign, offset) => {
  if (step.kind !== MONTHS_KIND) {
    const n = point.n + sign * step.n;
    return point.kind === 'date' ? startOfDay(n) : n;
  }
  const shift = point.kind === 'date' ? 0 : offset;
  const local = moment.utc((point.n + shift) * 1000).add(sign * step.n, 'months');
  return local.valueOf() / 1000 - shift;
};

const sum = (a, b, sign, offset) => {
  if (isDate(a.kind) && !isDate(b.kind)) return moved(a, b, sign, offset);
  if (isDate(b.kind) && !isDate(a.kind)) return moved(b, a, sign, offset);
  return (sign < 0 ? difference(a, b, offset) : null) ?? a.n + sign * b.n;
};

/** One step of a chain: `a op b`. Gives null where there is no result, as on dividing by zero. */
export const combine = (op, a, b, offset) => {
  const kind = combineKinds(op, a.kind, b.kind);
  if (kind === null) return CLASH;
  if (op === 'least' || op === 'greatest') {
    const chosen = difference(a, b, offset) < 0 === (op === 'least') ? a : b;
    return chosen.kind === kind ? chosen : localDay(chosen, offset);
  }
  let n;
  if (op === 'multiply') n = a.n * b.n;
  else if (op === 'divide') n = a.n / b.n;
  else n = sum(a, b, op === 'add' ? 1 : -1, offset);
  return Number.isFinite(n) ? { n, kind } : null;
};

/** A quantity as a field's answer, in the first of its units that fits; CLASH if none does. */
export const answerFrom = (field, quantity, offset) => {
  const type = answerType(field);
  if (isDate(type)) {
    const { n, kind } = type === 'date' ? localDay(quantity, offset) : quantity;
    if (kind !== type) return CLASH;
    if (n < FIRST_DAY || n > LAST_DAY) return null;
    const text = new Date(Math.round(n * 1000)).toISOString();
    return type === 'date' ? text.slice(0, 10) : text;
  }
  const unit = unitsOf(field).find((each) => scaleOf(each).kind === quantity.kind) ?? null;
  const { kind, size, zero } = scaleOf(unit);
  if (kind !== quantity.kind) return CLASH;
  const value = withoutNoise(quantity.n / size + zero);
  return Number.isFinite(value) ? { value, unit } : null;
};
