import { foldText } from '../text.js';

const DAY_MS = 86_400_000;
// A spreadsheet counts days from here, and writes the count when a cell loses its date format.
const SHEET_EPOCH = Date.UTC(1899, 11, 30);
// English, Spanish, German, French and Portuguese, by their first letters.
const MONTHS =
  'jan|ene fe[bv] ma?r|maer a[pbv]r ma[yi] jun|juin jul|juil a[ug][go]|aou se[pt] o[ckua]t nov d[ei][cz]'
    .split(' ')
    .map((starts) => new RegExp(`^(${starts})`));

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/;
const CLOCK =
  /(?:,?\s+(?:at\s+)?|t|_)(\d{1,2})[:h](\d\d)(?::(\d\d(?:[.,]\d+)?))?\s*(?:([ap])\.?\s?m\.?)?\s*(z|utc|gmt|(?:utc|gmt)?\s*[+-]\d{1,2}(?::?\d\d)?)?$/;
const PACKED = /^((?:19|20)\d\d)(\d\d)(\d\d)(?:[t ]?(\d\d):?(\d\d)?(\d\d)?(z)?)?$/;
const NUMERIC = /^(\d{4}|\d{1,2})([-/.]) ?(\d{1,2})\2 ?(\d{4}|\d{1,2})\.?$/;
const DAY_FIRST =
  /^(\d{1,2})(?:st|nd|rd|th)?(?: de)?[-/. ]*([a-z]{3,})(?: de)?[-/., ]*(\d{4}|\d\d)$/;
const MONTH_FIRST = /^([a-z]{3,})[-/. ]*(\d{1,2})(?:st|nd|rd|th)?[-/., ]+(\d{4}|\d\d)$/;
const YEAR_FIRST = /^(\d{4})[-/. ]([a-z]{3,})[-/. ](\d{1,2})$/;

const fullYear = (year) => (year.length > 2 ? Number(year) : (year < 69 ? 2000 : 1900) + +year);

const midnightOf = (year, month, day) => {
  const date = new Date(Date.UTC(fullYear(year), month - 1, day));
  const real = date.getUTCMonth() === month - 1 && date.getUTCDate() === Number(day);
  return real && date.getUTCFullYear() >= 1700 ? date.getTime() : NaN;
};

const namedMonth = (year, name, day) =>
  midnightOf(year, MONTHS.findIndex((starts) => starts.test(name)) + 1, day);

/** Minutes east of UTC in text such as `GMT-04:00`, `+0530` or `UTC`. */
export const offsetMinutes = (text) => {
  const [, sign, hours = 0, minutes = 0] = /([+-])\s?(\d{1,2}?)(?::?(\d\d))?$/.exec(text) ?? [];
  return (sign === '-' ? -1 : 1) * (hours * 60 + Number(minutes));
};

const readDay = (text) => {
  const [numeric, a, mark, b, c] = NUMERIC.exec(text) ?? [];
  if (numeric && a.length === 4) return { any: midnightOf(a, b, c) };
  if (numeric && c.length > 1) {
    const ymd = mark === '-' && a.length === 2 && c.length === 2 ? midnightOf(a, b, c) : NaN;
    return { dmy: midnightOf(c, b, a), mdy: midnightOf(c, a, b), ymd };
  }
  let parts = DAY_FIRST.exec(text);
  if (parts) return { any: namedMonth(parts[3], parts[2], parts[1]) };
  parts = MONTH_FIRST.exec(text);
  if (parts) return { any: namedMonth(parts[3], parts[1], parts[2]) };
  parts = YEAR_FIRST.exec(text);
  if (parts) return { any: namedMonth(parts[1], parts[2], parts[3]) };
  parts = PACKED.exec(text);
  return parts && { any: midnightOf(parts[1], parts[2], parts[3]) };
};

const readClock = ([hours, minutes = 0, seconds = '0', half, zone]) => {
  const hour = half ? (hours % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  const second = Number(seconds.replace(',', '.'));
  const clockMs = Math.round(((hour * 60 + Number(minutes)) * 60 + second) * 1000);
  if ((half && hours > 12) || minutes > 59 || second > 60 || clockMs > DAY_MS) return null;
  return { clockMs, offset: zone && offsetMinutes(zone) };
};

const fromCount = (time, offset) => ({
  days: { any: time - (time % DAY_MS) },
  clockMs: time % DAY_MS,
  offset,
});

/**
 * A date or time as written, or null: `{ days, clockMs, offset }`. `days` holds the day's UTC
 * midnight under `any` or, where the spelling leaves it open, under each of `dmy`, `mdy` and `ymd`
 * (NaN if there is no such day). `clockMs` and `offset` are set only if the text gives them.
 */
export const readTime = (cell) => {
  const text = foldText(cell).replace(/\s+/g, ' ').replace(WEEKDAY, '');
  if (/^[2-6]\d{4}([.,]\d+)?$/.test(text)) {
    return fromCount(SHEET_EPOCH + Math.round(text.replace(',', '.') * 86_400) * 1000);
  }
  if (/^1[0-8]\d{8}(\d{3})?$/.test(text)) return fromCount(Number(text.padEnd(13, '0')), 0);
  const packed = PACKED.exec(text);
  const clock = CLOCK.exec(text);
  const days = readDay(clock && !packed ? text.slice(0, clock.index) : text);
  const clockParts = packed?.[4] ? [...packed.slice(4, 7), null, packed[7]] : clock?.slice(1);
  const time = clockParts ? readClock(clockParts) : {};
  return days && time && { days, ...time };
};

const clockText = ([first, minute]) => {
  if (first === undefined) return '';
  if (/^\d{1,2}$/.test(first)) return ` ${first}:${(minute ?? '0').padStart(2, '0')}`;
  return ` ${first.replace(/^(\d{1,2})(\d\d)$/, '$1:$2')}`;
};

/**
 * Joins a time that is spread over columns into one text: a date and a time of day; a year and a day
 * of the year; or a year, month and day. An hour and a minute may follow.
 */
export const joinTime = (written, { dayOfYear }) => {
  const cells = written.map((cell) => cell.replace(/^(\d+)[.,]0+$/, '$1'));
  const [first, second, third] = cells;
  if (cells.length === 1) return first;
  if (!/^\d{4}$/.test(first)) return first + clockText(cells.slice(1));
  if (!dayOfYear) return `${first}-${second}-${third}${clockText(cells.slice(3))}`;
  const date = new Date(Date.UTC(first, 0, /^\d+$/.test(second) ? second : NaN));
  if (date.getUTCFullYear() !== Number(first)) return cells.join(' ');
  return date.toISOString().slice(0, 10) + clockText(cells.slice(2));
};
