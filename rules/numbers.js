const PLAIN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED = /^[+-]?[1-9]\d{0,2}([.,\s'])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d*)?$/;

/**
 * Reads a number as people type it, with a decimal point or comma and optional grouping.
 * Gives `value` null for a blank and NaN for anything unreadable. Text such as `1,500` is read by
 * the locale's `decimalMark` and marked `ambiguous`, so that it can be shown back as understood.
 */
export const parseNumber = (typed, decimalMark = '.') => {
  const text = typed.trim().replace('−', '-');
  if (!text) return { value: null, ambiguous: false };
  const groupMark = GROUPED.exec(text)?.[1];
  const plain = PLAIN.test(text);
  if (!groupMark && !plain) return { value: NaN, ambiguous: false };
  const grouped = groupMark && !(plain && groupMark === decimalMark);
  const value = Number((grouped ? text.split(groupMark).join('') : text).replace(',', '.'));
  return { value: Number.isFinite(value) ? value : NaN, ambiguous: Boolean(groupMark) && plain };
};
