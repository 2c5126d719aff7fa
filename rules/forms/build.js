// Formulas and conditions are plain data. These make them; schema.js says what is allowed.

const operation =
  (op) =>
  (...of) => ({ op, of });

/** Another field's answer; inside a repeating group, that of the same row. */
export const answerOf = (key) => ({ op: 'answer', key });
/** A fixed number, with its unit if it has one. */
export const amount = (value, unit) => ({ op: 'amount', value, ...(unit && { unit }) });
/** A fixed calendar date. */
export const onDate = (date) => ({ op: 'date', date });
/** The `sum`, `mean`, `count`, `min` or `max` of a field over the rows of its group. */
export const totalOf = (how, key) => ({ op: 'total', how, key });
/** A number that depends on a choice, from `{ option: value }`. */
export const lookUp = (key, values, unit) => ({
  op: 'lookUp',
  key,
  cases: Object.entries(values).map(([option, value]) => ({ option, value })),
  ...(unit && { unit }),
});

/** The area of the record's asset. */
export const AREA = { op: 'area' };
/** The day of the record, where it was made. */
export const TODAY = { op: 'today' };

export const plus = operation('add');
export const minus = operation('subtract');
export const times = operation('multiply');
export const over = operation('divide');
export const greatest = operation('greatest');
export const firstOf = operation('first');
export const rootOf = operation('root');
export const sizeOf = operation('size');
export const roundUp = operation('roundUp');

/** A condition that holds when every test does. */
export const all = (...tests) => ({ match: 'all', tests });
/** A condition that holds when some test does. */
export const any = (...tests) => ({ match: 'any', tests });

/** Tests one formula against another with `eq`, `ne`, `gt`, `gte`, `lt` or `lte`. */
export const compare = (left, how, right) => ({ left, is: how, right });
/** Tests that a field is `yes`, `no`, `answered` or `blank`. */
export const is = (key, state) => ({ left: answerOf(key), is: state });
/** Tests that a choice or text is one of the options. */
export const oneOf = (key, ...options) => ({ ...is(key, 'oneOf'), options });
/** Tests that a choice or text is answered, and is none of the options. */
export const noneOf = (key, ...options) => ({ ...is(key, 'noneOf'), options });
