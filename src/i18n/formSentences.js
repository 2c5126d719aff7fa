import { isOnDates } from '../../rules/forms/infer.js';
import { formatDate, formatQuantity } from './format.js';
import { t } from './i18n.js';

const LEVELS = { add: 1, subtract: 1, multiply: 2, divide: 2 };
const SIGNS = { add: '+', subtract: '−', multiply: '×', divide: '÷' };

/** A field's label, or words that say it has none yet. */
export const titleOf = ({ label }) => label.trim() || t('builder_no_label');

/** A text with its first letter in capitals. */
export const capitalised = (text) => `${text.charAt(0).toUpperCase()}${text.slice(1)}`;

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
  // `a × b ÷ c` reads from the left as it is worked, so its first part needs no brackets.
  const leads = (term, index) => index === 0 && LEVELS[op] && LEVELS[op] === LEVELS[term.op];
  const terms = of.map((term, index) => describeFormula(term, labelOf, !leads(term, index)));
  const words = SIGNS[op]
    ? terms.join(` ${SIGNS[op]} `)
    : sentence(`form_term_${op}`, {
        terms: op === 'first' ? terms.join(`, ${t('form_or_else')} `) : listed(terms, 'form_and'),
      });
  return nested && of.length > 1 ? `(${words})` : words;
};

const ORDERINGS = ['gt', 'gte', 'lt', 'lte'];

/** The name by which a test is worded: dates come "after", where numbers are "above". */
export const wordingOf = ({ left, is }, fieldOf) =>
  ORDERINGS.includes(is) && isOnDates(left, fieldOf) ? `${is}_date` : is;

/** One test as a clause. `mood` is `is` for a condition, or `must` or `should` for a check. */
export const describeTest = (test, fieldOf, mood = 'is') => {
  const { left, right, options } = test;
  const labelOf = (key) => fieldOf(key) && titleOf(fieldOf(key));
  const object = right ? describeFormula(right, labelOf) : listed(options ?? [], 'form_or');
  const state = sentence(`form_test_${wordingOf(test, fieldOf)}`, { object });
  return sentence(`form_${mood}`, { subject: describeFormula(left, labelOf), state });
};

/** A condition or a check as a sentence with no full stop. */
export const describeCondition = ({ match, tests }, fieldOf, mood) =>
  tests
    .map((test) => describeTest(test, fieldOf, mood))
    .join(` ${t(match === 'any' ? 'form_or' : 'form_and')} `);
