import fs from 'node:fs';
import { parseArgs } from 'node:util';
import Problem from '../../rules/problem.js';
import { findColumn, guessColumns, statedUnit } from '../../rules/tableFiles/columns.js';
import { offsetMinutes } from '../../rules/tableFiles/dates.js';
import { DATE_ORDERS, readDays, readReadings } from '../../rules/tableFiles/series.js';
import { checkTableSize, readTable } from '../../rules/tableFiles/table.js';
import { describeProblem } from '../../src/i18n/i18n.js';
import { describeSkipped } from '../../src/i18n/tableReport.js';

const USAGE = `Usage: farm-data inspect FILE [--json] [--time COLUMN]...
         [--max COLUMN --min COLUMN --unit C|F | --value COLUMN [--utc-offset=-04:00]]
         [--date-order dmy|mdy|ymd] [--decimal point|comma]`;

const OPTIONS = {
  json: { type: 'boolean' },
  time: { type: 'string', multiple: true },
  ...Object.fromEntries(
    ['max', 'min', 'value', 'unit', 'date-order', 'decimal', 'utc-offset'].map((name) => [
      name,
      { type: 'string' },
    ]),
  ),
};

// How the command line answers each question that the app would ask.
const ANSWERS = {
  table_choose_unit: '--unit C|F',
  table_date_order: '--date-order dmy|mdy|ymd',
  table_decimal_mark: '--decimal point|comma',
};

const oneOf = (options, name, meanings) => {
  const given = options[name]?.toLowerCase();
  if (given === undefined || Object.hasOwn(meanings, given)) return meanings[given];
  throw new Error(`--${name} takes ${Object.keys(meanings).join(' or ')}.`);
};

const offsetOf = (given) => {
  if (given === undefined) return undefined;
  if (!/^[+-](0?\d|1[0-4])(:?[0-5]\d)?$/.test(given))
    throw new Error('--utc-offset takes a value such as -04:00.');
  return offsetMinutes(given);
};

const read = (table, options) => {
  const column = (option, name, guess) => {
    const index = name === undefined ? (guess ?? -1) : findColumn(table, name);
    if (index >= 0) return index;
    const cause = name === undefined ? `Give --${option}.` : `There is no column "${name}".`;
    throw new Error(
      `${cause} The columns are: ${table.columns.map((each) => `"${each}"`).join(', ')}`,
    );
  };
  const guessed = guessColumns(table, options.value);
  const choice = {
    time: options.time?.map((name) => column('time', name)) ?? guessed.time,
    dateOrder: oneOf(
      options,
      'date-order',
      Object.fromEntries(DATE_ORDERS.map((order) => [order, order])),
    ),
    decimalMark: oneOf(options, 'decimal', { point: '.', comma: ',' }),
  };
  if (options.value) {
    const [value, offset] = [column('value', options.value), offsetOf(options['utc-offset'])];
    return readReadings(table, { ...choice, value, offset }, Date.now());
  }
  const [max, min] = ['max', 'min'].map((key) => column(key, options[key], guessed[key]));
  const unit = oneOf(options, 'unit', { c: '°C', f: '°F' }) ?? statedUnit(table, max);
  if (!unit) throw new Problem('table_choose_unit');
  return readDays(table, { ...choice, max, min, unit }, Date.now());
};

const inspect = (file, options) => {
  const stat = fs.statSync(file, { throwIfNoEntry: false });
  if (!stat || stat.isDirectory()) throw new Error(`There is no file ${file}.`);
  try {
    checkTableSize(stat.size);
    return read(readTable(fs.readFileSync(file)), options);
  } catch (error) {
    if (!(error instanceof Problem)) throw error;
    const answer = ANSWERS[error.code] ? ` Use ${ANSWERS[error.code]}.` : '';
    throw new Error(describeProblem(error) + answer, { cause: error });
  }
};

/** Shows what importing a station's or logger's file would give. */
export default (args) => {
  const { values: options, positionals } = parseArgs({
    args,
    options: OPTIONS,
    allowPositionals: true,
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const result = inspect(positionals[0], options);
  const [items, report] = [result.days ?? result.readings, describeSkipped(result.skipped)];
  if (!items.length) throw new Error(['No row can be used.', ...report].join('\n'));
  if (options.json) {
    console.log(JSON.stringify(result));
    return;
  }
  const [first, last] = [items[0], items.at(-1)].map(({ date, at }) => date ?? at);
  console.log(`${result.days ? 'Days' : 'Readings'}: ${items.length}, from ${first} to ${last}`);
  console.table(items.slice(0, 5));
  console.log([`Skipped: ${result.skipped.length}`, ...report].join('\n  '));
};
