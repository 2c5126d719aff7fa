import { foldText } from '../text.js';
import { offsetMinutes } from './dates.js';

const wordsOf = (name) =>
  foldText(name.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();

const DATE = /\b(date|datetime|timestamp|datum|fecha|data|yyyymmdd)\b(?! quality)/;
const CLOCK = /\b(time|hour|hr|zeit|uhrzeit|hora|heure)\b(?! zone)/;
const YEAR = /^(year|yr|yyyy|jahr|ano|annee)$/;
const MONTH = /^(month|mo|mm|monat|mes|mois)$/;
const DAY = /^(day|dy|dd|tag|dia|jour)$/;
const DAY_OF_YEAR = /^(doy|yday|jday|julian( day)?|day of (the )?year)$/;
const TEMPERATURE = /temp|tmp|\bt ?(2 ?m|max|min|x|n)|\b[cf]$/;
const NOT_AIR = /flag|attribute|quality|soil|ground|grass|erdb|dew|wind|humid|\btime\b/;
const HIGH = /max|\b(high|hi|tx|txk)\b/;
const LOW = /min|\b(low|lo|tn|tnk)\b/;
const METRIC_WORDS = {
  airTemperature: TEMPERATURE,
  humidity: /humid|humed|feucht|\brh/,
  windSpeed: /wind|viento|\bws/,
};

const UNIT_WORDS = {
  '°C': /[°º\uFFFD]\s?c\b|[([]c[)\]]|deg(rees)?[ _]?c\b|celsius|(temp\w*|max|min)[ _]c$/i,
  '°F': /[°º\uFFFD]\s?f\b|[([]f[)\]]|deg(rees)?[ _]?f\b|fahrenheit|(temp\w*|max|min)[ _]f$/i,
  '%': /%/,
  'm/s': /m\/s/i,
  'km/h': /km\/?h|kph/i,
  mph: /mph/i,
};

/** Whether a heading names a date, a time or a part of one. */
export const namesTime = (name) =>
  [DATE, CLOCK, YEAR, DAY].some((words) => words.test(wordsOf(name)));

/** Whether a heading names the day of the year. */
export const namesDayOfYear = (name) => DAY_OF_YEAR.test(wordsOf(name));

/** The position of the column with this heading, whatever its case and punctuation; or -1. */
export const findColumn = ({ columns }, name) => {
  const bare = (text) => foldText(text).replace(/[\s_.,;()[\]°º\uFFFD-]/g, '');
  if (columns.includes(name)) return columns.indexOf(name);
  return columns.findIndex((column) => bare(column) === bare(name));
};

/** The unit that a heading or a cell's ending states, or undefined. */
export const unitIn = (text) => Object.keys(UNIT_WORDS).find((unit) => UNIT_WORDS[unit].test(text));

// Brackets let a bare `C` or `F` under a heading be read as a unit.
const headingsOf = ({ columns, subheadings }, column) => [
  columns[column] ?? '',
  ...subheadings.map((cells) => `(${cells[column] ?? ''})`),
];

/** The unit that a column's heading, or a row of units under it, states; or undefined. */
export const statedUnit = (table, column) => headingsOf(table, column).map(unitIn).find(Boolean);

/** The minutes east of UTC that the time's headings or the lines above them state, or undefined. */
export const statedOffset = (table, time) => {
  const { preamble } = table;
  const offset = /(?:gmt|utc)\s?[+-]\s?\d{1,2}(?::?\d\d)?/i;
  const headings = time
    .flatMap((column) => headingsOf(table, column))
    .join(' ')
    .replace('−', '-');
  const [text] =
    offset.exec(headings) ??
    /(?:^|[^a-z])(?:gmt|utc)\b(?!\W*\d)/i.exec(headings) ??
    offset.exec(preamble) ??
    /time ?zone\W+(?:gmt|utc)\b/i.exec(preamble) ??
    [];
  return text && offsetMinutes(text);
};

const guessTime = (find, withClock) => {
  const [date, clock, year] = [find(DATE), find(CLOCK), find(YEAR)];
  const ofDay = withClock && clock !== date ? [clock, find(/^(minute|min)$/)] : [];
  if (date !== null) return [date, ...ofDay];
  if (year === null) return [clock ?? find(DAY) ?? 0];
  const dayOfYear = find(DAY_OF_YEAR);
  return [year, ...(dayOfYear === null ? [find(MONTH), find(DAY)] : [dayOfYear]), ...ofDay];
};

/**
 * The likeliest columns, by their headings, for the user to confirm: `time`, `max`, `min`, and `value`
 * for a sensor of `metric`. A column that no heading suggests is null.
 */
export const guessColumns = ({ columns }, metric) => {
  const names = columns.map(wordsOf);
  const where = (test) => (names.some(test) ? names.findIndex(test) : null);
  const find = (words) => where((name) => words.test(name));
  const extreme = (words) =>
    where((name) => words.test(name) && TEMPERATURE.test(name) && !NOT_AIR.test(name)) ??
    where((name) => words.test(name) && !NOT_AIR.test(name));
  const time = guessTime(find, Boolean(metric)).filter((column) => column !== null);
  if (!metric) return { time, max: extreme(HIGH), min: extreme(LOW) };
  const others = names.map((_, column) => column).filter((column) => !time.includes(column));
  const named = Object.hasOwn(METRIC_WORDS, metric)
    ? find(METRIC_WORDS[metric])
    : where((name) => name.includes(wordsOf(metric)));
  return { time, value: others.length === 1 ? others[0] : named };
};
