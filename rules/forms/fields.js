const NO_FIELDS = [];

/** Every field in form order, each group followed by its own. */
export const allFields = (fields) =>
  fields.flatMap((field) => [field, ...(field.fields ?? NO_FIELDS)]);

/** The field with this key, at any level, or undefined. */
export const findField = (fields, key) => allFields(fields).find((field) => field.key === key);

/** The group that holds a field, or undefined for a field at the top level. */
export const groupOf = (fields, key) =>
  fields.find((field) => field.fields?.some((child) => child.key === key));

/** The type of a field's answer: for a calculated value, that of its result. */
export const answerType = (field) =>
  field.type === 'calculated' ? (field.result ?? 'number') : field.type;

/** The units that a field's answer may have, the usual one first. */
export const unitsOf = (field) => (field.unit ? [field.unit, ...(field.units ?? [])] : []);

/** Whether people answer this field themselves. */
export const isInput = ({ type }) => type !== 'section' && type !== 'calculated';

/** Whether a field is answered from a list of options. */
export const isChoice = ({ type }) => type === 'singleChoice' || type === 'multiChoice';

const termsOfFormula = (formula, terms) => {
  if (!formula) return;
  terms.push(formula);
  formula.of?.forEach((term) => termsOfFormula(term, terms));
};

/** Every term, at any depth, of some conditions and a formula. Any of them may be missing. */
export const termsOf = (conditions, formula) => {
  const terms = [];
  conditions.forEach((condition) =>
    condition?.tests.forEach(({ left, right }) => {
      termsOfFormula(left, terms);
      termsOfFormula(right, terms);
    }),
  );
  termsOfFormula(formula, terms);
  return terms;
};

/** All of a field's conditions: when it shows, when it is required, and its checks. */
export const conditionsOf = (field) =>
  [field.showWhen, field.requiredWhen, ...(field.checks ?? [])].filter(Boolean);
