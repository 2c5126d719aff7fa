import { readUnit } from '../units.js';

// A kind says what a quantity measures. For amounts it is a number in which each base dimension's
// exponent has a place of its own, so multiplying quantities adds their kinds. Dates and
// temperatures are points on a scale, which cannot be multiplied; their kinds are names.
const [LENGTH, MASS, TIME, MONTHS, WARMING] = [0, 1, 2, 3, 4].map((place) => 32 ** place);

export const PLAIN = 0;
export const AREA_KIND = 2 * LENGTH;
export const MONTHS_KIND = MONTHS;

const KINDS = new Map(
  Object.entries({
    none: PLAIN,
    ratio: PLAIN,
    count: PLAIN,
    length: LENGTH,
    area: AREA_KIND,
    volume: 3 * LENGTH,
    mass: MASS,
    time: TIME,
    calendar: MONTHS,
    speed: LENGTH - TIME,
    pressure: MASS - LENGTH - 2 * TIME,
    temperature: WARMING,
    temperatureChange: WARMING,
  }),
);

// Any other dimension, such as bushels or bales, gets a place from its name.
const kindOfDimension = (name) =>
  KINDS.get(name) ??
  32 ** 5 * [...name].reduce((hash, letter) => (hash * 131 + letter.codePointAt(0)) % 16777213, 7);

const scales = new Map();

/** A unit's `kind`, with its `size` and `zero` in SI. */
export const scaleOf = (unit) => {
  if (!scales.has(unit)) {
    const { dimension, size, zero } = readUnit(unit);
    const [above, ...below] = dimension.split('/').map(kindOfDimension);
    const kind = dimension === 'temperature' ? dimension : below.reduce((a, b) => a - b, above);
    if (scales.size > 1000) scales.clear();
    scales.set(unit, { kind, size, zero });
  }
  return scales.get(unit);
};

/** Whether a kind is a date, with or without its time. */
export const isDate = (kind) => kind === 'date' || kind === 'dateTime';

const isAmount = (kind) => typeof kind === 'number';

const moves = (point, step) =>
  isDate(point) ? step === TIME || step === MONTHS : point === 'temperature' && step === WARMING;

/** The kind in which two quantities can be compared, or null. */
export const commonKind = (a, b) => {
  if (a === b) return a;
  return isDate(a) && isDate(b) ? 'date' : null;
};

/** The kind that an operation on two kinds gives, or null when it means nothing. */
export const combineKinds = (op, a, b) => {
  if (op === 'least' || op === 'greatest') return commonKind(a, b);
  if (isAmount(a) && isAmount(b)) {
    if (op === 'multiply') return a + b;
    return op === 'divide' ? a - b : commonKind(a, b);
  }
  if (op === 'multiply' || op === 'divide') return null;
  if (moves(a, b)) return a;
  if (op === 'add') return moves(b, a) ? b : null;
  if (commonKind(a, b) === null) return null;
  return isDate(a) ? TIME : WARMING;
};

/** The kind that a function or a total of one kind gives, or null when it means nothing. */
export const applyKind = (op, kind) => {
  if (op === 'min' || op === 'max' || (op === 'mean' && kind === 'temperature')) return kind;
  if (!isAmount(kind)) return null;
  // Rounding an amount that has a unit would give a different result in each unit.
  if (op === 'roundUp') return kind === PLAIN ? kind : null;
  return op === 'root' ? kind / 2 : kind;
};
