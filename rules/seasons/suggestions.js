import { keptAnswers } from '../forms/defaults.js';
import { isInput } from '../forms/fields.js';
import { nameKey } from './names.js';

/** The meanings for which earlier answers are offered. */
export const SUGGESTED = ['product', 'crop', 'variety'];

const PRODUCT_DETAILS = ['productDetail', 'rate', 'reentryInterval', 'preHarvestInterval'];

/** The fields and answers, of the top level or of one row, in which a record gave a name. */
export const scopeNaming = (fields, values, { kind, key }) =>
  [
    { fields, answers: values },
    ...fields
      .filter((field) => field.fields && Array.isArray(values[field.key]))
      .flatMap((group) => values[group.key].map((answers) => ({ fields: group.fields, answers }))),
  ]
    .map((scope) => ({ ...scope, field: scope.fields.find(({ meaning }) => meaning === kind) }))
    .find(({ field, answers }) => field && nameKey(answers[field.key] ?? '') === key);

/**
 * The details of an earlier use of a product, as answers for other fields, which may be another
 * form's. A detail that it lacked is null, so that the last product's interval is never left behind.
 */
export const productDetails = (earlier, fields) => {
  const wanted = fields.filter((one) => isInput(one) && PRODUCT_DETAILS.includes(one.meaning));
  const sourceOf = ({ meaning, key, label }) =>
    earlier.fields.find(
      (source) =>
        source.meaning === meaning &&
        (meaning !== 'productDetail' || source.key === key || source.label === label),
    );
  const found = wanted.map((field) => [field.key, earlier.answers[sourceOf(field)?.key]]);
  return {
    ...Object.fromEntries(wanted.map(({ key }) => [key, null])),
    ...keptAnswers(wanted, Object.fromEntries(found)),
  };
};
