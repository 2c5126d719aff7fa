import { meaningFits, MEANINGS } from '../seasons/meanings.js';
import { dimensionOf } from '../units.js';
import { flawOf, isBlank } from './answers.js';
import { answerType, conditionsOf, isChoice, isInput, termsOf, unitsOf } from './fields.js';
import { graphOf } from './graph.js';
import { kindsOf, kindsOfField, unitOfTerm } from './infer.js';
import { startFill } from './fill.js';
import { commonKind } from './kinds.js';

const hasSoundDefault = (field) => {
  if (field.defaultFrom === 'area' && dimensionOf(field.unit) !== 'area') return false;
  if (isBlank(field.default)) return true;
  if (flawOf(field, field.default)) return false;
  const { key, type, unit, units, min, max, integer } = field;
  const alone = [{ key, type, unit, units, min, max, integer }];
  return type !== 'number' || !startFill(alone, { [key]: field.default }).stateOf(key).error;
};

const ownFault = (field) => {
  const options = field.options ?? [];
  if (!field.label.trim()) return { code: 'no_label' };
  if (field.min > field.max || field.warnMin > field.warnMax) return { code: 'min_above_max' };
  if (isChoice(field) && !options.length) return { code: 'no_options' };
  if (new Set(options).size < options.length) return { code: 'repeated_option' };
  if (field.type === 'group' && !field.fields.some(isInput)) return { code: 'empty_group' };
  if (field.type === 'calculated' && !field.formula) return { code: 'no_formula' };
  return hasSoundDefault(field) ? null : { code: 'bad_default' };
};

const optionFault = (source, options) => {
  const gone = isChoice(source) && options.find((option) => !source.options?.includes(option));
  return gone ? { code: 'removed_option', option: gone, other: source.label } : null;
};

const referenceFault = (term, node, byKey) => {
  const source = byKey.get(term.key);
  if (!source) return { code: 'removed_field' };
  const { field, group } = source;
  const unusable = { code: 'unusable_field', other: field.label };
  if (term.op === 'total') {
    return group || (field.type === 'group' && term.how === 'count') ? null : unusable;
  }
  if (group && group !== node.group) return { code: 'needs_total', other: field.label };
  if (term.op !== 'lookUp') return field.type === 'section' ? unusable : null;
  const options = term.cases.map(({ option }) => option);
  return field.type === 'singleChoice' ? optionFault(field, options) : unusable;
};

// `100 − Moisture` would be read as 100 − 0.2, so the 100 must say that it is a percentage.
const barePercent = (terms, fieldOf) => {
  const bare = terms.find(({ op, unit, value }) => op === 'amount' && !unit && value !== 0);
  const ratio = terms
    .map((term) => unitOfTerm(term, fieldOf))
    .find((u) => dimensionOf(u) === 'ratio');
  return bare && ratio ? { code: 'needs_unit', value: bare.value, unit: ratio } : null;
};

const firstFault = (items, faultOf) => items.reduce((fault, item) => fault ?? faultOf(item), null);

const scales = ({ op }) => op === 'multiply' || op === 'divide';

// `Weight × Moisture ÷ 100` is right in a spreadsheet, but here the % has already done the dividing.
const needlessHundred = (terms, units) => {
  const factors = terms.filter(scales).flatMap(({ of }) => of);
  const hundred = factors.some(({ value, unit }) => value === 100 && !unit);
  return hundred && units.includes('%') ? { code: 'needless_hundred' } : null;
};

/**
 * Why a formula can never be worked out as it was meant, as `{ code }` with details; else null.
 * `resultUnit` is the unit that it is given in, if any.
 */
export const formulaFault = (formula, fieldOf, resultUnit) => {
  if (!kindsOf(formula, fieldOf).length) return { code: 'units_clash' };
  const terms = termsOf([], formula);
  return (
    firstFault(terms, (term) =>
      term.of && !scales(term) ? barePercent(term.of, fieldOf) : null,
    ) ?? needlessHundred(terms, [resultUnit, ...terms.map((term) => unitOfTerm(term, fieldOf))])
  );
};

/** Why a condition's test can never be decided, as `{ code }` with details; else null. */
export const testFault = ({ left, is, right, options }, fieldOf) => {
  if (right) {
    const [lefts, rights] = [kindsOf(left, fieldOf), kindsOf(right, fieldOf)];
    const meet = lefts.some((a) => rights.some((b) => commonKind(a, b) !== null));
    if (!meet) return { code: 'units_clash' };
    const within =
      formulaFault(left, fieldOf, unitOfTerm(right, fieldOf)) ??
      formulaFault(right, fieldOf, unitOfTerm(left, fieldOf));
    return within ?? barePercent([left, right], fieldOf);
  }
  const source = fieldOf(left.key);
  if (!source) return { code: 'removed_field' };
  const unusable = { code: 'unusable_field', other: source.label };
  if (is === 'yes' || is === 'no') return source.type === 'yesNo' ? null : unusable;
  if (!options) return null;
  if (!options.length) return { code: 'no_test_options', other: source.label };
  return isChoice(source) || source.type === 'text' ? optionFault(source, options) : unusable;
};

const resultFault = (field, fieldOf) => {
  const accepted = [...kindsOfField(field), answerType(field) === 'date' && 'dateTime'];
  const fits = kindsOf(field.formula, fieldOf).some((kind) => accepted.includes(kind));
  return fits ? null : { code: 'wrong_result' };
};

const ruleFault = (node, byKey) => {
  const { field } = node;
  const fieldOf = (key) => byKey.get(key).field;
  const conditions = conditionsOf(field);
  const references = termsOf(conditions, field.formula).filter(({ key }) => key);
  const tests = conditions.flatMap((condition) => condition.tests);
  return (
    firstFault(references, (term) => referenceFault(term, node, byKey)) ??
    firstFault(tests, (test) => testFault(test, fieldOf)) ??
    (field.formula &&
      (formulaFault(field.formula, fieldOf, field.unit) ?? resultFault(field, fieldOf)))
  );
};

/** Whether a meaning suits a field's type and units. */
export const suitsMeaning = (field, meaning) =>
  meaningFits(meaning, answerType(field), unitsOf(field).map(dimensionOf));

const meaningFault = ({ field, group }, fields) => {
  const { meaning } = field;
  if (!meaning) return null;
  if (!suitsMeaning(field, meaning)) return { code: 'unfit_meaning' };
  const first = (group?.field.fields ?? fields).find((other) => other.meaning === meaning);
  return first === field || MEANINGS[meaning].many
    ? null
    : { code: 'repeated_meaning', other: first.label };
};

const cycleFault = (node, cycles) => {
  const cycle = cycles.find(([first]) => first === node);
  return cycle && { code: 'cycle', chain: [...cycle, node].map(({ field }) => field.label) };
};

/**
 * Why well-formed fields cannot be published: the first fault of each, in form order, as
 * `{ key, label, code }` with the code's details. An empty list means that they can.
 */
export const templateFaults = (fields) => {
  const { nodes, byKey, cycles } = graphOf(fields);
  if (!fields.some(({ type }) => type !== 'section')) return [{ code: 'no_fields' }];
  return nodes.flatMap((node) => {
    const { key, label } = node.field;
    const fault =
      byKey.get(key) === node
        ? (ownFault(node.field) ??
          cycleFault(node, cycles) ??
          ruleFault(node, byKey) ??
          meaningFault(node, fields))
        : { code: 'repeated_key' };
    return fault ? [{ key, label, ...fault }] : [];
  });
};
