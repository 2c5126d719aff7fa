import { answerOf, AREA, TODAY, totalOf } from '../build.js';
import { groupOf, isChoice } from '../fields.js';
import { kindsOf, kindsOfField } from '../infer.js';
import { commonKind } from '../kinds.js';
import { COMPARISONS, TOTALS } from '../schema.js';

/**
 * The terms that a rule of the field `key` can use, nearest first: answers of its own row, answers
 * at the top level, then totals down each group. `self` lets a check use the field's own answer.
 */
export const termsOnOffer = (fields, key, self) => {
  const others = (list) => list.filter((field) => self || field.key !== key);
  const answers = others([...(groupOf(fields, key)?.fields ?? []), ...fields])
    .filter(({ type }) => type !== 'section' && type !== 'group')
    .map((field) => answerOf(field.key));
  const totals = others(fields)
    .filter(({ type }) => type === 'group')
    .flatMap((group) => [
      ...others(group.fields).flatMap((child) => {
        const hows = kindsOfField(child).length ? TOTALS : ['count'];
        const fits = (term) => kindsOf(term, () => child).length;
        return hows.map((how) => totalOf(how, child.key)).filter(fits);
      }),
      totalOf('count', group.key),
    ]);
  return [...answers, AREA, TODAY, ...totals];
};

/** Whether a term is a number or a date and, if `other` is given, can be compared with that. */
export const isQuantity = (term, fieldOf, other) => {
  const kinds = kindsOf(term, fieldOf);
  const others = other ? kindsOf(other, fieldOf) : kinds;
  return kinds.some((a) => others.some((b) => commonKind(a, b) !== null));
};

/** The tests that can be put to a term. */
export const testsOnOffer = (left, fieldOf) => {
  if (left.op !== 'answer') return COMPARISONS;
  const field = fieldOf(left.key) ?? {};
  return [
    ...(kindsOfField(field).length ? COMPARISONS : []),
    ...(isChoice(field) || field.type === 'text' ? ['oneOf', 'noneOf'] : []),
    ...(field.type === 'yesNo' ? ['yes', 'no'] : []),
    'answered',
    'blank',
  ];
};
