import Papa from 'papaparse';
import Problem from '../../../rules/problem.js';
import { readDirectory, selectRecords } from '../../models/exportRows.js';
import { recordTable } from './recordTable.js';

// Excel reads a file as UTF-8 only if it starts with this mark.
const BYTE_ORDER_MARK = '\uFEFF';
// All that a spreadsheet could run. A negative number starts alike, and has to stay a number.
const LIKE_A_FORMULA = /^(?!-\d+([.,]\d+)?(e[-+]\d+)?$)(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

// Text that needs neither quotes nor escaping, as dates and ids do not.
const PLAIN = /^\w(?:[\w .:/-]*\w)?$/;
const MOST_REMEMBERED = 2000;

/** A function that writes a row as a line. Papa Parse is asked about each other text only once. */
const lineWriter = (decimalComma) => {
  const delimiter = decimalComma ? ';' : ',';
  const options = {
    delimiter,
    escapeFormulae: LIKE_A_FORMULA,
    quotes: (text) => /[;\t]/.test(text),
  };
  const written = new Map();
  const write = (cell) => {
    if (typeof cell === 'number') return decimalComma ? String(cell).replace('.', ',') : cell;
    if (PLAIN.test(cell)) return cell;
    if (written.size > MOST_REMEMBERED) written.clear();
    if (!written.has(cell)) written.set(cell, Papa.unparse([[cell]], options));
    return written.get(cell);
  };
  return (cells) => `${cells.map(write).join(delimiter)}\r\n`;
};

/**
 * Writes a filter's submitted records as CSV, a row for each, through `write(text)`.
 * `decimalComma` gives the semicolons and decimal commas that Excel expects in much of the world.
 */
export const writeCsv = async ({ db }, { filter, unitSystem, decimalComma, write, onProgress }) => {
  const selection = await selectRecords(db, filter);
  if (!selection.count) throw new Problem('export_empty');
  const { headings, cellsOf } = recordTable(selection, await readDirectory(db), unitSystem);
  const lineOf = lineWriter(decimalComma);
  await write(BYTE_ORDER_MARK + lineOf(headings));
  await selection.eachPage(async (records, done) => {
    await write(records.map((record) => lineOf(cellsOf(record))).join(''));
    onProgress?.((done + records.length) / selection.count);
  });
};
