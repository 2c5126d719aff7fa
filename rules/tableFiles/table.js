import { strFromU8 } from 'fflate';
import Papa from 'papaparse';
import Problem from '../problem.js';
import { namesTime } from './columns.js';
import { readTime } from './dates.js';
import { isMissing, readNumber } from './numbers.js';

const MAX_MEGABYTES = 10;
const MAX_ROWS = 120_000;
const MAX_COLUMNS = 500;
const DELIMITERS = [',', ';', '\t', '|'];
// The delimiter and the headings are looked for in this many rows.
const SAMPLE_ROWS = 150;
// No figure or date is longer, and patterns need not be tried on a whole paragraph.
const MAX_CELL = 200;
// Loggers write up to two rows under the headings: the unit, and how the value was sampled.
const MAX_SUBHEADINGS = 2;

/** Refuses a file that is too large, before it is read. */
export const checkTableSize = (bytes) => {
  if (bytes > MAX_MEGABYTES * 2 ** 20)
    throw new Problem('table_too_large', { limit: MAX_MEGABYTES });
};

// A space after the delimiter hides a cell's quotes from the parser.
const tidy = (cell) =>
  cell
    .trim()
    .slice(0, MAX_CELL)
    .replace(/^"(.*)"$/, '$1')
    .replace(/^'/, '');

const rowsOf = (data) =>
  data
    .map((cells, index) => ({ number: index + 1, cells: cells.slice(0, MAX_COLUMNS).map(tidy) }))
    .filter(({ cells }) => cells.some(Boolean));

const isValue = (cell) => !Number.isNaN(readNumber(cell).value) || Boolean(readTime(cell));

// The right delimiter is the one that frees the most figures and dates. Counting cells would not do:
// decimal commas split a row of semicolons just as evenly.
const findDelimiter = (text) => {
  const scores = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse(text.slice(0, 100_000), { delimiter, preview: SAMPLE_ROWS });
    return rowsOf(data).flatMap(({ cells }) => cells.filter(isValue)).length;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
};

// The headings are the row with the most words that stand above figures or dates.
const findHeadings = (rows) => {
  const valueBelow = [];
  let best = { index: -1, score: 1 };
  for (let index = Math.min(rows.length, SAMPLE_ROWS) - 1; index >= 0; index -= 1) {
    const { cells } = rows[index];
    const values = cells.map(isValue);
    const words = cells.filter((cell, i) => valueBelow[i] && !values[i] && !isMissing(cell));
    const score = words.length + (words.some(namesTime) ? 0.5 : 0);
    if (score >= best.score && cells.filter(Boolean).length > 1) best = { index, score };
    values.forEach((value, i) => {
      valueBelow[i] ||= value;
    });
  }
  return best.index;
};

/**
 * Reads a station's or logger's text file as `{ columns, subheadings, rows, delimiter, preamble }`.
 * Each row is `{ number, cells }`, numbered as a spreadsheet would. `subheadings` are the cells of any
 * rows of units under the headings, and `preamble` is the text above them.
 */
export const readTable = (bytes) => {
  checkTableSize(bytes.length);
  if (bytes.subarray(0, 16).includes(0)) throw new Problem('table_not_text');
  // A logger that loses power leaves NUL characters in its file.
  const text = strFromU8(bytes)
    .replace(/\r\n?/g, '\n')
    .replaceAll('\0', '')
    .replace(/[！-～]/g, (wide) => wide.normalize('NFKC'));
  const delimiter = findDelimiter(text);
  const { data, errors } = Papa.parse(text, { delimiter, preview: 2 * MAX_ROWS + SAMPLE_ROWS });
  const unclosed = errors.find(({ code }) => code === 'MissingQuotes');
  if (unclosed) throw new Problem('table_open_quote', { row: unclosed.row + 1 });
  const rows = rowsOf(data);
  if (rows.length > MAX_ROWS || data.length >= 2 * MAX_ROWS + SAMPLE_ROWS) {
    throw new Problem('table_too_long', { limit: MAX_ROWS });
  }
  if (!rows.length) throw new Problem('table_empty');
  const index = findHeadings(rows);
  if (index < 0) throw new Problem('table_no_headings');
  const below = rows.slice(index + 1);
  const firstData = Math.min(
    below.findIndex(({ cells }) => cells.some(isValue)),
    MAX_SUBHEADINGS,
  );
  return {
    delimiter,
    subheadings: below.slice(0, firstData).map(({ cells }) => cells),
    columns: rows[index].cells.map((name) => name.replace(/^#\s*(?=\S)/, '').replace(/\s+/g, ' ')),
    preamble: rows
      .slice(0, index)
      .map(({ cells }) => cells.join(' '))
      .join('\n'),
    rows: below.slice(firstData),
  };
};
