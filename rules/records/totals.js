// Which typed numbers are totals for a whole job, such as a load's weight, and which hold on any
// part of it, such as a rate, a moisture or the size of a tank.
import { allFields, unitsOf } from '../forms/fields.js';
import { dimensionOf } from '../units.js';
import { isTreatedArea } from './areas.js';

const TOTAL_MEANINGS = 'area harvestedAmount productAmount nitrogen phosphate potash water'.split(
  ' ',
);
const SAMPLING = ['scouting', 'soil'];
const LEVEL = /\/|^(ratio|speed|pressure|calendar|temperature)/;
const QUANTITY = /^(mass|volume|bushel|count|\((bags|bales|bins|boxes|crates|sacks)\))$/;

/** Whether a figure in this unit can be a total. Water given as a depth is already per area. */
export const addsUp = ({ meaning }, unit) =>
  !LEVEL.test(dimensionOf(unit)) && !(meaning === 'water' && dimensionOf(unit) === 'length');

const mayAddUp = (field) =>
  (!field.meaning || TOTAL_MEANINGS.includes(field.meaning)) &&
  (!field.unit || unitsOf(field).some((unit) => addsUp(field, unit)));

const isTyped = (field) => field.type === 'number' && !isTreatedArea(field) && mayAddUp(field);
const isMeantTotal = (field) => Boolean(field.meaning) && mayAddUp(field);
const isPerArea = ({ meaning, unit }) => meaning === 'water' || dimensionOf(unit).endsWith('/area');
const isQuantity = (field) => mayAddUp(field) && QUANTITY.test(dimensionOf(field.unit));

/**
 * Follows formulas back to the typed numbers, noting in `found` whether each is a total. A term's
 * degree is 1 if it doubles with the size of the job, and 0 if it stays the same.
 */
const createTracer = (byKey, found) => {
  const sourceOf = ({ op, how, key }) =>
    op === 'answer' || (op === 'total' && how !== 'count') ? byKey.get(key) : undefined;
  const signOf = ({ op }, place) => (op === 'divide' && place > 0 ? -1 : 1);
  const isProduct = ({ op }) => op === 'multiply' || op === 'divide';

  const degreeOf = (term) => {
    const field = sourceOf(term);
    if (field?.formula) return degreeOf(field.formula);
    if (field) return Number(isTreatedArea(field) || found.get(field.key) === true);
    if (!term.of) return Number(term.op === 'area');
    const degrees = term.of.map((each, i) => signOf(term, i) * degreeOf(each));
    return isProduct(term) ? degrees.reduce((a, b) => a + b) : Math.max(...degrees);
  };

  // Of `bins × weight of a bin`, only one may be shared: a bare count first, and never a setting.
  const rankOf = (term) => {
    const field = sourceOf(term);
    if (!field) return Math.max(0, ...(term.of ?? []).map(rankOf));
    if (field.formula) return rankOf(field.formula);
    if (!isTyped(field) || field.keepLast || found.has(field.key)) return 0;
    return field.integer || !field.unit || dimensionOf(field.unit).startsWith('(') ? 2 : 1;
  };

  const trace = (term, degree) => {
    const field = sourceOf(term);
    if (field?.formula) trace(field.formula, degree);
    else if (field && isTyped(field) && !found.has(field.key)) found.set(field.key, degree > 0);
    else if (isProduct(term)) {
      const ranks = term.of.map((each, i) => signOf(term, i) * rankOf(each));
      const best = Math.max(...ranks);
      const growing = best > 0 && degreeOf(term) < degree ? ranks.indexOf(best) : -1;
      term.of.forEach((each, i) => trace(each, degreeOf(each) + Number(i === growing)));
    } else term.of?.forEach((each) => trace(each, degree));
  };
  return (field, degree) => trace({ op: 'answer', key: field.key }, degree);
};

/** The fields whose answers count as totals in a season. */
export const meantTotals = (fields) =>
  allFields(fields).filter((field) => isMeantTotal(field) && !isTreatedArea(field));

/**
 * The typed numbers of a form that may be totals, as `{ field, total, certain }`. Meanings and rates
 * per area make it certain. Other weights, volumes and counts are taken for totals, unless they
 * describe a sample or are kept from the last job, or `choices` (by key) says otherwise.
 */
export const totalsOf = ({ category, fields }, choices) => {
  const all = allFields(fields);
  const found = new Map();
  const trace = createTracer(new Map(all.map((field) => [field.key, field])), found);
  const calculated = all.filter(({ formula }) => formula);
  meantTotals(fields).forEach((field) => trace(field, 1));
  calculated.filter(isPerArea).forEach((field) => trace(field, 0));
  const certain = new Set(found.keys());
  if (!SAMPLING.includes(category)) {
    const rest = all.filter(({ formula, keepLast }) => !formula && !keepLast);
    [...calculated, ...rest].filter(isQuantity).forEach((field) => trace(field, 1));
  }
  return all.filter(isTyped).map((field) => {
    const total = found.get(field.key) === true;
    return certain.has(field.key)
      ? { field, total, certain: true }
      : { field, total: choices?.[field.key] ?? total, certain: false };
  });
};
