import Problem from '../problem.js';

const KEY = '"coordinates"';
const BEFORE_LISTS = /^\s*:\s*(?=\[\s*\[)/;

const countOf = (text, mark) => text.split(mark).length;

/** Parses JSON, or throws a Problem that names what is wrong with it. */
export const parseJson = (text) => {
  try {
    return JSON.parse(text);
  } catch (error) {
    if (countOf(text, '{') > countOf(text, '}')) throw new Problem('import_cut_short');
    if (/}\s*\n\s*{/.test(text)) throw new Problem('import_wrong_kind', { kind: 'JSON Lines' });
    throw new Problem('import_bad_json', { reason: error.message.slice(0, 120) });
  }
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
  try {
    const json = JSON.parse(rest);
    const indexes = json.features
      .map((feature) => feature?.geometry?.coordinates)
      .filter((coordinates) => typeof coordinates === 'number');
    const isWhole = indexes.length === lists.length && indexes.every((index, i) => index === i);
    return isWhole ? { json, lists } : null;
  } catch {
    return null;
  }
};
