import { z } from 'zod';
import { allFields } from './fields.js';

// The shape of a template's fields. docs/forms.md describes each setting and each answer;
// faults.js holds what a template must also satisfy to be published.

export const FIELD_TYPES = [
  'text',
  'number',
  'singleChoice',
  'multiChoice',
  'yesNo',
  'date',
  'dateTime',
  'photo',
  'location',
  'asset',
  'equipment',
  'person',
  'sensor',
  'signature',
  'calculated',
  'group',
  'section',
];

/** The types that a repeating group may hold. */
export const ROW_TYPES = FIELD_TYPES.filter((type) => type !== 'group' && type !== 'section');

export const LIMITS = {
  fields: 500,
  options: 1000,
  rows: 200,
  checks: 20,
  tests: 20,
  terms: 20,
  depth: 16,
  label: 200,
  help: 1000,
  unit: 40,
  units: 20,
  text: 10000,
  signature: 50000,
  characters: 500000,
  fileBytes: 2000000,
};

export const TOTALS = ['sum', 'mean', 'count', 'min', 'max'];
export const COMPARISONS = ['gt', 'gte', 'lt', 'lte', 'eq', 'ne'];
/** Operations on two or more terms, taken from left to right. */
export const CHAINS = ['add', 'subtract', 'multiply', 'divide', 'least', 'greatest', 'first'];
/** Operations on one term. */
export const FUNCTIONS = ['root', 'size', 'roundUp'];

// A key names a property of the answers, so it must not be one that every object has.
const key = z
  .string()
  .regex(/^[a-z]\w{0,59}$/)
  .refine((name) => !(name in Object.prototype) && name !== 'prototype');
const label = z.string().max(LIMITS.label);
const unit = z.string().min(1).max(LIMITS.unit);
const options = z.array(label.min(1)).max(LIMITS.options);

const term = (op, shape) => z.object({ op: z.literal(op), ...shape });

const SIMPLE_TERMS = [
  term('answer', { key }),
  term('amount', { value: z.number(), unit: unit.optional() }),
  term('date', { date: z.iso.date() }),
  term('total', { how: z.enum(TOTALS), key }),
  term('lookUp', {
    key,
    cases: z.array(z.object({ option: label, value: z.number() })).max(LIMITS.options),
    unit: unit.optional(),
  }),
  term(['area', 'today']),
];

// Built level by level, not recursively, so that no input can be followed deeper than the limit.
const formulaOfDepth = (depth) => {
  if (depth === 0) return z.discriminatedUnion('op', SIMPLE_TERMS);
  const terms = z.array(formulaOfDepth(depth - 1));
  return z.discriminatedUnion('op', [
    ...SIMPLE_TERMS,
    term(CHAINS, { of: terms.min(2).max(LIMITS.terms) }),
    term(FUNCTIONS, { of: terms.length(1) }),
  ]);
};

const formula = formulaOfDepth(LIMITS.depth);

const test = z.discriminatedUnion('is', [
  z.object({ left: formula, is: z.enum(COMPARISONS), right: formula }),
  z.object({ left: SIMPLE_TERMS[0], is: z.enum(['oneOf', 'noneOf']), options }),
  z.object({ left: SIMPLE_TERMS[0], is: z.enum(['yes', 'no', 'answered', 'blank']) }),
]);

const condition = z.object({
  match: z.enum(['all', 'any']),
  tests: z.array(test).min(1).max(LIMITS.tests),
});

const check = condition.extend({ warn: z.boolean().optional(), message: label.optional() });

const BASICS = { help: z.string().max(LIMITS.help), showWhen: condition };
const CHECKED = {
  ...BASICS,
  checks: z.array(check).max(LIMITS.checks),
  meaning: z.string().max(60),
};
const ASKED = { ...CHECKED, required: z.boolean(), requiredWhen: condition, keepLast: z.boolean() };
const CHOSEN = { ...ASKED, options, allowOther: z.boolean() };
const MEASURED = {
  unit,
  units: z.array(unit).max(LIMITS.units),
  min: z.number(),
  max: z.number(),
  warnMin: z.number(),
  warnMax: z.number(),
};

const SETTINGS = {
  text: { ...ASKED, multiline: z.boolean(), default: z.string().max(LIMITS.text) },
  number: {
    ...ASKED,
    ...MEASURED,
    integer: z.boolean(),
    default: z.object({ value: z.number(), unit: unit.nullish() }),
    defaultFrom: z.literal('area'),
  },
  singleChoice: { ...CHOSEN, default: label },
  multiChoice: { ...CHOSEN, default: options },
  yesNo: { ...ASKED, default: z.boolean() },
  date: { ...ASKED, default: z.iso.date(), defaultFrom: z.literal('now') },
  dateTime: { ...ASKED, default: z.iso.datetime(), defaultFrom: z.literal('now') },
  person: { ...ASKED, defaultFrom: z.literal('me') },
  sensor: { ...ASKED, unit },
  calculated: {
    ...CHECKED,
    ...MEASURED,
    formula,
    result: z.enum(['number', 'date', 'dateTime']),
    decimals: z.int().min(0).max(6),
  },
  group: { ...ASKED, itemLabel: label },
  section: BASICS,
};

const fieldOf = (type, shape) =>
  z
    .object(SETTINGS[type] ?? ASKED)
    .partial()
    .extend({ key, type: z.literal(type), label, ...shape });

const rowFields = ROW_TYPES.map((type) => fieldOf(type));

/** One field, finished or not. Settings that its type does not have are dropped. */
export const fieldSchema = z.discriminatedUnion('type', [
  ...rowFields,
  fieldOf('section'),
  fieldOf('group', { fields: z.array(z.discriminatedUnion('type', rowFields)).max(LIMITS.fields) }),
]);

/** Whether a template as a whole is within the limits. */
export const isWithinLimits = (fields) =>
  allFields(fields).length <= LIMITS.fields && JSON.stringify(fields).length <= LIMITS.characters;

/** A template's fields, finished or not. */
export const fieldsSchema = z
  .array(z.unknown())
  .max(LIMITS.fields)
  .pipe(z.array(fieldSchema))
  .refine(isWithinLimits);
