import Problem from '../problem.js';

const MOST_TYPED_POINTS = 500;

const AXIS = { N: 1, S: 1, E: 0, W: 0, O: 0, LAT: 1, LON: 0 };
const TOKEN = /LAT|LON|[NSEWO]|[+-]?(?:\d+(?:\.\d*)?|\.\d+)°?|[,;/]/g;
const PUNCTUATION = /^[\s'"′″’”‘“´`:=()[\].]*$/;

// A comma between digits is a decimal mark, unless the text uses points or holds only that comma.
const withDecimalPoints = (text) => {
  if (/\d\.\d/.test(text) || /^[^,\s;]*,[^,\s;]*$/.test(text)) return text;
  return text.replace(/(\d),(\d+)/g, '$1.$2');
};

const tokensOf = (typed) => {
  const link = /(?:^geo:|@|[?&](?:q|ll|query)=)(-?[\d.]+)(?:,|%2C)\+?(-?[\d.]+)/i.exec(typed);
  if (link) return link.slice(1);
  const text = withDecimalPoints(
    typed
      .toUpperCase()
      .replace(/[−–—]/g, '-')
      .replace(/\s*[º˚°]|\s*DEG(?:REES)?/g, '°')
      .replace(/LATITUDE?/g, 'LAT')
      .replace(/LONGITUDE?|LONG|LNG/g, 'LON')
      .replace(/(NOR|SOU|EAS|WES)TH?/g, (word) => word[0])
      .replace(/([+-])\s+/g, '$1')
      .trim(),
  );
  return PUNCTUATION.test(text.replace(TOKEN, '')) ? (text.match(TOKEN) ?? []) : [];
};

const isNumber = (token) => /\d/.test(token);
const isMark = (token) => /[,;/]/.test(token);

// Reads degrees with optional minutes and seconds, and the axis that a letter or a label names.
const readAngle = (tokens) => {
  const numbers = tokens.filter(isNumber);
  const letters = tokens.filter((token) => token in AXIS);
  const [degrees, ...rest] = numbers.map((token) => Math.abs(parseFloat(token)));
  const south = letters.some((letter) => 'SWO'.includes(letter));
  const minus = numbers[0]?.startsWith('-');
  const form = tokens.map((token) => (isNumber(token) ? 'n' : 'l')).join('');
  const readable =
    /^l{0,2}n{1,3}l?$/.test(form) &&
    !tokens.some(isMark) &&
    letters.filter((letter) => letter.length === 1).length < 2 &&
    new Set(letters.map((letter) => AXIS[letter])).size < 2 &&
    !(minus && letters.some((letter) => 'NE'.includes(letter))) &&
    numbers.slice(0, -1).every((token) => !token.includes('.')) &&
    numbers.slice(1).every((token) => /^[\d.]+$/.test(token)) &&
    rest.every((part) => part < 60);
  if (!readable) return null;
  const size = degrees + (rest[0] ?? 0) / 60 + (rest[1] ?? 0) / 3600;
  return { value: south || minus ? -size : size, axis: AXIS[letters[0]], form };
};

// Every way to cut the tokens into two angles. Both are normally written in the same form.
const readPair = (tokens) => {
  const pairs = tokens
    .map((token, i) => [tokens.slice(0, i), tokens.slice(isMark(token) ? i + 1 : i)].map(readAngle))
    .filter(([a, b]) => a && b && (a.axis === undefined || a.axis !== b.axis));
  return pairs.length === 1 ? pairs[0] : pairs.find(([a, b]) => a.form === b.form);
};

/**
 * Reads one typed place as `[lon, lat]`, or null. It takes decimal degrees with a point or a comma,
 * degrees with minutes and seconds, compass letters, labels and map links. Latitude comes first,
 * unless a letter, a label or a figure over 90 says otherwise.
 */
export const parsePosition = (typed) => {
  const tokens = typed.length > 500 ? [] : tokensOf(typed);
  const [a, b] = readPair(isMark(tokens.at(-1) ?? '') ? tokens.slice(0, -1) : tokens) ?? [];
  if (!a) return null;
  const named = a.axis !== undefined || b.axis !== undefined;
  const lonFirst = named ? a.axis === 0 || b.axis === 1 : Math.abs(a.value) > 90;
  const [lon, lat] = lonFirst ? [a.value, b.value] : [b.value, a.value];
  return Math.abs(lon) <= 180 && Math.abs(lat) <= 90 ? [lon, lat] : null;
};

/** Reads one place per line, or throws a Problem that names the first line that it cannot read. */
export const parsePositions = (typed) => {
  const lines = typed
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
  if (!lines.length) throw new Problem('coordinates_blank');
  if (lines.length > MOST_TYPED_POINTS)
    throw new Problem('coordinates_too_many', { most: MOST_TYPED_POINTS });
  return lines.map((line) => {
    const position = parsePosition(line);
    if (!position) throw new Problem('coordinates_unreadable', { line: line.slice(0, 40) });
    return position;
  });
};
