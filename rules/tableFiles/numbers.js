import { parseNumber } from '../numbers.js';
import Problem from '../problem.js';

const MISSING_WORD = /^(|[-–—*?./]+|#?n\/?a|n\.a\.|nan|null|none|m|mm|missing|no data)$/i;
// 999 and -99 are left out: they are a real air pressure and a real signal strength.
const MISSING_NUMBER = /^(-9{3,}([.,][09]*)?|-99[.,]9+0*|9{4,}([.,][09]*)?|-[67]999|-888[.,]88+)$/;
const NUMBER = /^([-+−]?[\d.,][\d.,\s']*?)(?:e([-+]?\d+))?\s*(°\s?[CF]|%|m\/s|km\/h|mph)?$/i;

/** Whether a cell is blank, or one of the marks that stations write for "no value". */
export const isMissing = (cell) => MISSING_WORD.test(cell) || MISSING_NUMBER.test(cell);

/** A cell as `{ value, ambiguous, unit }`. `value` is NaN for text; `unit` is what follows the figure. */
export const readNumber = (cell, decimalMark) => {
  const [, digits, exponent, unit] = NUMBER.exec(cell) ?? [];
  if (!digits) return { value: NaN };
  const { value, ambiguous } = parseNumber(digits, decimalMark);
  return { value: exponent ? Number(`${value}e${exponent}`) : value, ambiguous, unit };
};

const markShownBy = (cell) => {
  const { value, ambiguous } = readNumber(cell);
  return Number.isNaN(value) || ambiguous ? undefined : /([.,])[^.,]*$/.exec(cell)?.[1];
};

/**
 * The decimal mark of some columns. `1,013` alone does not show it, so it is taken from another
 * cell; if none shows it, the user has to be asked.
 */
export const findDecimalMark = ({ rows, delimiter }, columns) => {
  let doubtful;
  for (const { number, cells } of rows) {
    for (const cell of columns.map((column) => cells[column] ?? '')) {
      const mark = markShownBy(cell);
      if (mark && !isMissing(cell)) return mark;
      if (readNumber(cell).ambiguous) doubtful ??= { row: number, text: cell };
    }
  }
  if (!doubtful || (delimiter !== ';' && doubtful.text.includes('.'))) return '.';
  throw new Problem('table_decimal_mark', doubtful);
};
