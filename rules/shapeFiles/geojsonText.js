import { parseStrictly } from '../jsonText.js';
import Problem from '../problem.js';

const KEY = '"coordinates"';
const BEFORE_LISTS = /^\s*:\s*(?=\[\s*\[)/;

// A string, which is kept, or what programs and people put in JSON that it does not allow: NaN and
// Infinity, a comma after the last item, comments, and the fence of a pasted code block.
const SLIP =
  /("[^"\\]*(?:\\.[^"\\]*)*"?)|(-?\b(?:NaN|Infinity)\b)|,(?=\s*[}\]])|(?:\/\/|```).*|\/\*[^]*?(?:\*\/|$)/g;

const withoutSlips = (text) =>
  text.replace(SLIP, (_, string, unknown) => string || (unknown ? 'null' : ''));

const countOf = (text, mark) => text.split(mark).length;

/** Parses JSON, forgiving the usual slips, or throws a Problem that names what is wrong with it. */
export const parseJson = (text) => {
  try {
    return parseStrictly(text) ?? JSON.parse(withoutSlips(text));
  } catch (error) {
    if (countOf(text, '{') > countOf(text, '}')) throw new Problem('import_cut_short');
    if (/}\s*\n\s*{/.test(text)) throw new Problem('import_wrong_kind', { kind: 'JSON Lines' });
    throw new Problem('import_bad_json', { reason: error.message.slice(0, 120) });
  }
};

/**
 * Parses one of the `lists` of a file's `text`: `{ coordinates, text }`, where the text is strict
 * JSON. If that fails, the whole has the same fault, and names its place in the file.
 */
export const parseList = (list, text) => {
  const coordinates = parseStrictly(list);
  if (coordinates) return { coordinates, text: list };
  const mended = withoutSlips(list).trim();
  return { coordinates: parseStrictly(mended) ?? parseJson(text), text: mended };
};

// Lists of numbers hold no quote or brace, so they end at the last bracket before either.
const cutOutLists = (text) => {
  const lists = [];
  let rest = '';
  let from = 0;
  for (let key = text.indexOf(KEY); key >= 0; key = text.indexOf(KEY, key + 1)) {
    const after = key + KEY.length;
    const quote = text.indexOf('"', after);
    const ahead = text.slice(after, quote < 0 ? text.length : quote);
    const brace = ahead.indexOf('}');
    const start = BEFORE_LISTS.exec(ahead)?.[0].length;
    const end = ahead.lastIndexOf(']', brace < 0 ? ahead.length : brace) + 1;
    if (!start || !end) continue;
    rest += text.slice(from, after + start) + lists.length;
    lists.push(ahead.slice(start, end));
    from = after + end;
  }
  return { lists, rest: rest + text.slice(from) };
};

/**
 * Parses a feature collection without its lines' and polygons' coordinates, which are most of the
 * work. Gives `{ json, lists }`, where each such geometry's `coordinates` is the index of their text
 * in `lists`; or null if the file is of any other form, or is not JSON.
 */
export const parseAroundLists = (text) => {
  const { lists, rest } = cutOutLists(text);
  const json = parseStrictly(rest) ?? parseStrictly(withoutSlips(rest));
  if (!Array.isArray(json?.features)) return null;
  const indexes = json.features
    .map((feature) => feature?.geometry?.coordinates)
    .filter((coordinates) => typeof coordinates === 'number');
  const isWhole = indexes.length === lists.length && indexes.every((index, i) => index === i);
  return isWhole ? { json, lists } : null;
};
