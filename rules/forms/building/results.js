import { COMMON_UNITS, dimensionOf, SYSTEM_UNITS, unitInSystem } from '../../units.js';
import { termsOf, unitsOf } from '../fields.js';
import { isOnDates, kindsOf, unitOfTerm } from '../infer.js';
import { isDate, PLAIN, scaleOf } from '../kinds.js';
import { LIMITS } from '../schema.js';
import { withSettings } from './edits.js';

const EVERYDAY = ['d', 'kg', 'L', 'mm', 'kg/ha', 'count/ha', 'Δ°C'];

/** The units in which a formula's result of one kind can be given, likeliest first. Null is no unit. */
export const resultUnits = (formula, kind, fieldOf, unitSystem) => {
  const { area } = SYSTEM_UNITS[unitSystem];
  const used = termsOf([], formula).flatMap((term) =>
    term.op === 'answer' || term.op === 'total'
      ? unitsOf(fieldOf(term.key) ?? {})
      : (term.unit ?? []),
  );
  const parts = used.flatMap((unit) => unit.split('/'));
  const candidates = [
    unitOfTerm(formula, fieldOf),
    ...(kind === PLAIN ? [null] : []),
    ...used,
    ...parts,
    area,
    ...parts.map((part) => `${part}/${area}`),
    ...EVERYDAY.map((unit) => unitInSystem(unit, unitSystem)),
    ...COMMON_UNITS,
  ].filter((unit) => unit !== undefined && scaleOf(unit).kind === kind);
  // Pairs of the formula's own units serve for what has no common unit, such as bales an hour.
  const paired = candidates.length ? [] : parts.flatMap((a) => parts.map((b) => `${a}/${b}`));
  return [...new Set([...candidates, ...paired.filter((unit) => scaleOf(unit).kind === kind)])];
};

const suggested = (formula, fieldOf, unitSystem) =>
  formula
    ? kindsOf(formula, fieldOf).map((kind) => resultUnits(formula, kind, fieldOf, unitSystem)[0])
    : [];

/** A field with a list of units, the usual one first. Its limits and default are in that one. */
export const withUnits = (field, units) => {
  const [unit, ...others] = [...new Set(units)].filter(Boolean);
  return withSettings(field, {
    unit,
    units: others.slice(0, LIMITS.units),
    default: field.default && { value: field.default.value, unit: unit ?? null },
    defaultFrom: dimensionOf(unit) === 'area' && field.defaultFrom,
  });
};

/**
 * A calculated field with a new formula, and a result that fits it: a date, or a unit for each
 * kind that it can give. A unit that the admin picked stays for as long as it fits.
 */
export const withFormula = (field, formula, fieldOf, unitSystem) => {
  const kinds = formula ? kindsOf(formula, fieldOf) : [];
  const next = withSettings(field, { formula });
  if (!kinds.length) return next;
  if (isDate(kinds[0])) {
    const unmeasured = { min: null, max: null, warnMin: null, warnMax: null, decimals: null };
    const wasDateOnly =
      field.result === 'date' && kindsOf(field.formula ?? formula, fieldOf)[0] === 'dateTime';
    const result = wasDateOnly ? 'date' : kinds[0];
    return withUnits(withSettings(next, { ...unmeasured, result }), []);
  }
  const before = suggested(field.formula, fieldOf, unitSystem);
  const picked = unitsOf(field).filter((unit) => !before.includes(unit));
  const units = suggested(formula, fieldOf, unitSystem).map(
    (unit, i) => picked.find((own) => scaleOf(own).kind === kinds[i]) ?? unit,
  );
  return withUnits(withSettings(next, { result: null }), units);
};

/** The unit to propose for a fixed number that is compared with a formula, or added to it. */
export const unitBeside = (formula, fieldOf, unitSystem) => {
  if (isOnDates(formula, fieldOf)) return 'd';
  return suggested(formula, fieldOf, unitSystem)[0] ?? null;
};
