import { z } from 'zod';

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
  depth: 8,
  label: 200,
  help: 1000,
  unit: 40,
  text: 10000,
  signature: 50000,
  fileBytes: 1000000,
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

const settings = z
  .object({
    help: z.string().max(LIMITS.help),
    required: z.boolean(),
    requiredWhen: condition,
    showWhen: condition,
    checks: z.array(check).max(LIMITS.checks),
    default: z.union([
      z.string().max(LIMITS.text),
      z.boolean(),
      options,
      z.object({ value: z.number(), unit: unit.nullish() }),
    ]),
    defaultFrom: z.enum(['now', 'me', 'area']),
    keepLast: z.boolean(),
    meaning: z.string().max(60),
    multiline: z.boolean(),
    unit,
    units: z.array(unit).max(20),
    min: z.number(),
    max: z.number(),
    warnMin: z.number(),
    warnMax: z.number(),
    integer: z.boolean(),
    options,
    allowOther: z.boolean(),
    formula,
    result: z.enum(['number', 'date', 'dateTime']),
    decimals: z.int().min(0).max(6),
    itemLabel: label,
  })
  .partial().shape;

const fieldOf = (type, shape) => z.object({ key, type, label, ...settings, ...shape });

const field = z.discriminatedUnion('type', [
  fieldOf(z.enum([...ROW_TYPES, 'section'])),
  fieldOf(z.literal('group'), { fields: z.array(fieldOf(z.enum(ROW_TYPES))).max(LIMITS.fields) }),
]);

const countOf = (fields) => fields.reduce((n, each) => n + 1 + (each.fields?.length ?? 0), 0);

/** A template's fields, finished or not. Settings that it does not know are dropped. */
export const fieldsSchema = z
  .array(field)
  .max(LIMITS.fields)
  .refine((fields) => countOf(fields) <= LIMITS.fields);
