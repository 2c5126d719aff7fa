import { foldText } from '../text.js';
import { applyKind, PLAIN } from './kinds.js';
import {
  CLASH,
  combine,
  dated,
  difference,
  localDay,
  measured,
  quantityOf,
  withoutNoise,
} from './quantities.js';

// Formulas and conditions are walked as data. A `scope` gives them `field(key)`, `answer(key)`,
// `column(key)` (a field's answers in the rows that ask it, null where blank), the `record`, and
// its UTC `offset` in seconds.

const fold = (op, quantities, offset) =>
  quantities.reduce((a, b) => (a === null || a === CLASH ? a : combine(op, a, b, offset)));

const total = ({ how, key }, scope) => {
  const column = scope.column(key);
  // Only a sum would take a blank for zero. The other totals are of the answers given.
  if (!column || (how === 'sum' && column.includes(null))) return null;
  const answers = column.filter((answer) => answer !== null);
  if (how === 'count') return { n: answers.length, kind: PLAIN };
  const quantities = answers.map((answer) => quantityOf(scope.field(key), answer));
  if (!quantities.length || quantities.includes(null)) return null;
  const [{ kind }] = quantities;
  if (applyKind(how, kind) === null || quantities.some((each) => each.kind !== kind)) return CLASH;
  if (how === 'min' || how === 'max') return fold(how === 'min' ? 'least' : 'greatest', quantities);
  const n = quantities.reduce((sum, each) => sum + each.n, 0);
  return { n: how === 'mean' ? n / quantities.length : n, kind };
};

const applied =
  (work) =>
  ({ op, of }, scope) => {
    const quantity = evaluate(of[0], scope);
    if (quantity === null || quantity === CLASH) return quantity;
    const [n, kind] = [work(quantity.n), applyKind(op, quantity.kind)];
    if (kind === null) return CLASH;
    return Number.isNaN(n) ? null : { n, kind };
  };

const chain = ({ op, of }, scope) => {
  const quantities = of.map((term) => evaluate(term, scope));
  if (quantities.includes(null)) return null;
  return quantities.includes(CLASH) ? CLASH : fold(op, quantities, scope.offset);
};

const TERMS = {
  answer: ({ key }, scope) => quantityOf(scope.field(key), scope.answer(key)),
  amount: ({ value, unit }) => measured(value, unit),
  date: ({ date }) => dated(date),
  area: (term, { record }) =>
    Number.isFinite(record.areaHa) ? measured(record.areaHa, 'ha') : null,
  today: (term, { record, offset }) =>
    record.capturedAt ? localDay(dated(record.capturedAt), offset) : null,
  lookUp: ({ key, cases, unit }, scope) => {
    const found = cases.find(({ option }) => option === scope.answer(key));
    return found ? measured(found.value, unit) : null;
  },
  total,
  first: ({ of }, scope) =>
    of.map((term) => evaluate(term, scope)).find((each) => each !== null && each !== CLASH) ?? null,
  root: applied(Math.sqrt),
  size: applied(Math.abs),
  roundUp: applied((n) => Math.ceil(withoutNoise(n))),
};

/** A formula's quantity; null when something that it needs is blank, or CLASH. */
export const evaluate = (formula, scope) => (TERMS[formula.op] ?? chain)(formula, scope);

const ORDERS = {
  eq: (gap) => gap === 0,
  ne: (gap) => gap !== 0,
  gt: (gap) => gap > 0,
  gte: (gap) => gap >= 0,
  lt: (gap) => gap < 0,
  lte: (gap) => gap <= 0,
};

const compared = ({ left, is, right }, scope) => {
  const [a, b] = [evaluate(left, scope), evaluate(right, scope)];
  if (a === null || b === null) return null;
  const gap = a === CLASH || b === CLASH ? null : difference(a, b, scope.offset);
  return gap === null ? CLASH : ORDERS[is](gap);
};

const isAmong = (answer, options, field) =>
  field.type === 'text'
    ? options.some((option) => foldText(option) === foldText(answer))
    : [answer].flat().some((item) => options.includes(item));

const passes = (test, scope) => {
  if (test.right) return compared(test, scope);
  const { is, left, options } = test;
  const answer = scope.answer(left.key);
  if (is === 'answered' || is === 'blank') return (answer === null) === (is === 'blank');
  if (answer === null) return null;
  if (options) return isAmong(answer, options, scope.field(left.key)) === (is === 'oneOf');
  return answer === (is === 'yes');
};

/** Whether a condition holds: true, false, null while blanks leave it open, or CLASH. */
export const holds = ({ match, tests }, scope) => {
  const decisive = match === 'any';
  let outcome = !decisive;
  for (let i = 0; i < tests.length; i += 1) {
    const result = passes(tests[i], scope);
    if (result === decisive) return decisive;
    if (result !== !decisive && outcome !== CLASH) outcome = result;
  }
  return outcome;
};
