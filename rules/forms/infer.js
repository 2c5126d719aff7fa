import { answerType, unitsOf } from './fields.js';
import { applyKind, AREA_KIND, combineKinds, isDate, PLAIN, scaleOf } from './kinds.js';
import { FUNCTIONS } from './schema.js';

// Keeps a formula of many terms, each with many units, quick to check.
const MOST_KINDS = 50;

const distinct = (kinds) =>
  [...new Set(kinds)].filter((kind) => kind !== null).slice(0, MOST_KINDS);

/** The kinds that a field's answer can have; none if it is no number or date. */
export const kindsOfField = (field) => {
  const type = field && answerType(field);
  if (isDate(type)) return [type];
  if (type !== 'number' && type !== 'sensor') return [];
  return field.unit ? distinct(unitsOf(field).map((unit) => scaleOf(unit).kind)) : [PLAIN];
};

/**
 * The kinds that a formula can give, whichever units are picked when it is filled in. None means
 * that it can never be worked out. `fieldOf(key)` finds a field.
 */
export const kindsOf = (formula, fieldOf) => {
  const { op, key, how } = formula;
  if (op === 'answer') return kindsOfField(fieldOf(key));
  if (op === 'amount' || op === 'lookUp') return [scaleOf(formula.unit).kind];
  if (op === 'area') return [AREA_KIND];
  if (op === 'date' || op === 'today') return ['date'];
  if (how === 'count') return [PLAIN];
  if (how) return distinct(kindsOfField(fieldOf(key)).map((kind) => applyKind(how, kind)));
  const terms = formula.of.map((term) => kindsOf(term, fieldOf));
  if (op === 'first') return terms.every((kinds) => kinds.length) ? distinct(terms.flat()) : [];
  if (FUNCTIONS.includes(op)) return distinct(terms[0].map((kind) => applyKind(op, kind)));
  return terms.reduce((left, right) =>
    distinct(left.flatMap((a) => right.map((b) => combineKinds(op, a, b)))),
  );
};

/** The unit that a term is entered in, where it has just one source; else undefined. */
export const unitOfTerm = (term, fieldOf) => {
  if (term.op === 'amount' || term.op === 'lookUp') return term.unit;
  if (term.key) return term.how === 'count' ? undefined : fieldOf(term.key)?.unit;
  if (!term.of || ['multiply', 'divide', 'root', 'roundUp'].includes(term.op)) return undefined;
  return term.of.map((each) => unitOfTerm(each, fieldOf)).find(Boolean);
};

/** Whether a formula gives a date, with or without its time. */
export const isOnDates = (formula, fieldOf) => isDate(kindsOf(formula, fieldOf)[0]);
