import { formatDate, formatQuantity } from './format.js';
import { t } from './i18n.js';

const SIGNS = { add: '+', subtract: '−', multiply: '×', divide: '÷' };

/** A fixed number with all its digits and its unit. */
export const describeAmount = (value, unit) => formatQuantity(value, unit, 10);

/**
 * A text with users' words in its places. They go in afterwards, so that a label which looks like
 * a placeholder stays as it was typed.
 */
export const sentence = (key, words) => {
  const marks = Object.fromEntries(Object.keys(words).map((name) => [name, `<${name}>`]));
  return t(key, marks).replace(/<(\w+)>/g, (mark, name) => words[name]);
};

const listed = (items, joint) =>
  items.length > 1
    ? `${items.slice(0, -1).join(', ')} ${t(joint)} ${items.at(-1)}`
    : items.join('');

/** A formula in words and signs. `labelOf(key)` names a field; a `nested` one is bracketed. */
export const describeFormula = (formula, labelOf, nested) => {
  const { op, key, how, of } = formula;
  const label = key && (labelOf(key) ?? t('form_removed_field'));
  if (op === 'answer') return label;
  if (op === 'amount') return describeAmount(formula.value, formula.unit);
  if (op === 'date') return formatDate(formula.date);
  if (key) return sentence(`form_term_${how ?? op}`, { label });
  if (!of) return t(`form_term_${op}`);
  const terms = of.map((term) => describeFormula(term, labelOf, true));
  const words = SIGNS[op]
    ? terms.join(` ${SIGNS[op]} `)
    : sentence(`form_term_${op}`, {
        terms: op === 'first' ? terms.join(`, ${t('form_or_else')} `) : listed(terms, 'form_and'),
      });
  return nested && of.length > 1 ? `(${words})` : words;
};

/** One test as a clause. `mood` is `is` for a condition, or `must` for a check. */
export const describeTest = ({ left, is, right, options }, labelOf, mood = 'is') => {
  const object = right ? describeFormula(right, labelOf) : listed(options ?? [], 'form_or');
  const state = sentence(`form_test_${is}`, { object });
  return sentence(`form_${mood}`, { subject: describeFormula(left, labelOf), state });
};

/** A condition or a check as a sentence with no full stop. */
export const describeCondition = ({ match, tests }, labelOf, mood) =>
  tests
    .map((test) => describeTest(test, labelOf, mood))
    .join(` ${t(match === 'any' ? 'form_or' : 'form_and')} `);
