// Rows that are saved together share most of their values, so they are checked a column at a time.
import { z } from 'zod';

const BOUNDS = ['greater_than', 'less_than'];

// eslint-disable-next-line no-underscore-dangle -- Zod's own way to look into a check.
const isBound = (check) => BOUNDS.includes(check._zod.def.check);

// Whether a schema that takes two numbers also takes all those between.
const isRange = ({ def }) =>
  !def.format &&
  (def.checks ?? []).every(isBound) &&
  (def.innerType ? isRange(def.innerType) : def.type === 'number');

const extremesOf = (values) => {
  let least = Infinity;
  let most = -Infinity;
  for (let i = 0; i < values.length; i += 1) {
    const value = values[i];
    if (!Number.isFinite(value)) return null;
    if (value < least) least = value;
    if (value > most) most = value;
  }
  return [least, most];
};

// Gives `parse(values)`, for the parsed values or undefined if one is refused. Numbers are checked by
// their extremes, and each text once, however many rows hold it.
const columnParser = (schema) => {
  const list = z.array(schema);
  const takesRange = isRange(schema);
  return (values) => {
    const extremes = takesRange && extremesOf(values);
    if (extremes) return list.safeParse(extremes).data && values;
    const distinct = typeof values[0] === 'string' ? [...new Set(values)] : values;
    const { data } = list.safeParse(distinct);
    if (!data || distinct.length === values.length) return data;
    const outcomes = new Map(distinct.map((value, i) => [value, data[i]]));
    return values.map((value) => outcomes.get(value));
  };
};

/** Gives `(rows, shared)`: what `schema.parse` gives or throws for each row with `shared` laid over it. */
const rowsParser = (schema) => {
  const parsers = {};
  return (given, shared) => {
    const parseRow = (row) => schema.parse({ ...row, ...shared });
    const first = parseRow(given[0]);
    const rows = given.map(() => ({ ...first }));
    for (const column of Object.keys(schema.shape)) {
      const usual = given[0][column];
      if (column in shared || given.every((row) => row[column] === usual)) continue;
      parsers[column] ??= columnParser(schema.shape[column]);
      const values = parsers[column](given.map((row) => row[column]));
      // A row's own error names the field.
      if (!values) return given.map(parseRow);
      for (let i = 0; i < rows.length; i += 1) rows[i][column] = values[i];
    }
    return rows;
  };
};

export default rowsParser;
