const BULLET = /^(?:[•●○◦▪■‣·☐☑✓]\s*|[-–—*+]\s+)(?:\[[ x]?\]\s*)?/i;
const NUMBERING = /^\(?(\d+|[a-z])[.)]\s+/i;
// Separators do not count inside quotes or brackets, or in a name such as 2,4-D.
const UNBROKEN = String.raw`\s*["“][^"”]*["”](?=\s*(?:[,;|\t]|$))|\([^()]*\)|\b\d(?:,\d)+-[A-Za-z]`;
const SEPARATORS = ['\\t', ';', '\\|', ',\\s', '[,，、]'];

const splitLine = (line) =>
  SEPARATORS.map((mark) => {
    // A quote opens only at the start of an item, so that `30" rows` is left alone.
    const item = new RegExp(`(?:(?<!\\d)(?:${UNBROKEN})|(?!${mark}).)+`, 'g');
    return line.match(item) ?? [];
  }).find((items) => items.length > 1) ?? [line];

const unquoted = (item) =>
  /^["“].*["”]$/.test(item) ? item.slice(1, -1).replace(/""/g, '"') : item;

// Letters count only in their order, so that `E. coli` keeps its initial.
const isNumbered = (item, index) => {
  const mark = NUMBERING.exec(item)?.[1] ?? '';
  return /\d/.test(mark) || mark.toLowerCase() === String.fromCharCode(97 + index);
};

const withoutNumbering = (items) =>
  items.length > 1 && items.every(isNumbered)
    ? items.map((item) => item.replace(NUMBERING, ''))
    : items;

/**
 * The choices in typed or pasted text: one per line, or on a single line parted by tabs, semicolons
 * or commas. Bullets, numbering, quotes, blanks and repeats (of `existing` too) are dropped.
 */
export const readChoices = (text, existing = []) => {
  const lines = text
    .replace(/[\u200b\ufeff]/g, '')
    .split(/[\n\r\v\u2028\u2029]+/)
    .map((line) => line.trim().replace(BULLET, ''))
    .filter(Boolean);
  const items = (lines.length === 1 ? splitLine(lines[0]) : lines)
    .map((item) =>
      item
        .replace(/\s+/g, ' ')
        .trim()
        .replace(/ ?[,;]$/, ''),
    )
    .filter(Boolean);
  const seen = new Set(existing.map((option) => option.toLowerCase()));
  return withoutNumbering(items)
    .map((item) => unquoted(item).trim())
    .filter((item) => item && !seen.has(item.toLowerCase()) && seen.add(item.toLowerCase()));
};
