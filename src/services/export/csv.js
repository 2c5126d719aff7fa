import Papa from 'papaparse';
import Problem from '../../../rules/problem.js';
import { readDirectory, selectRecords } from '../../models/exportRows.js';
import { recordTable } from './recordTable.js';

// Excel reads a file as UTF-8 only if it starts with this mark.
const BYTE_ORDER_MARK = '\uFEFF';
// All that a spreadsheet could run. A negative number starts alike, and has to stay a number.
const LIKE_A_FORMULA = /^(?!-\d+([.,]\d+)?(e[-+]\d+)?$)(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

const withDecimalComma = (cell) =>
  typeof cell === 'number' ? String(cell).replace('.', ',') : cell;

/**
 * Writes a filter's submitted records as CSV, a row for each, through `write(text)`.
 * `decimalComma` gives the semicolons and decimal commas that Excel expects in much of the world.
 */
export const writeCsv = async ({ db }, { filter, unitSystem, decimalComma, write, onProgress }) => {
  const selection = await selectRecords(db, filter);
  if (!selection.count) throw new Problem('export_empty');
  const { headings, cellsOf } = recordTable(selection, await readDirectory(db), unitSystem);
  const options = {
    delimiter: decimalComma ? ';' : ',',
    escapeFormulae: LIKE_A_FORMULA,
    quotes: (cell) => typeof cell === 'string' && /[;\t]/.test(cell),
  };
  const lines = (rows) =>
    `${Papa.unparse(decimalComma ? rows.map((row) => row.map(withDecimalComma)) : rows, options)}\r\n`;
  await write(BYTE_ORDER_MARK + lines([headings]));
  await selection.eachPage(async (records, done) => {
    await write(lines(records.map(cellsOf)));
    onProgress?.((done + records.length) / selection.count);
  });
};
