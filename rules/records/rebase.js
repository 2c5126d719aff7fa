// Lays an edit over a record that others have changed since the edit began. Each function takes
// the `base` that both started from, `mine` and `theirs`.
import { isGiven, tidyAnswer } from '../forms/answers.js';
import { isInput } from '../forms/fields.js';
import { WEATHER_FIGURES } from './weather.js';

const POSITION = ['lat', 'lon', 'accuracyM'];

const textOf = (field, answers) => {
  const answer = answers?.[field.key];
  return isGiven(answer) ? JSON.stringify(tidyAnswer(field, answer)) : null;
};

const mergeLists = (base, mine, theirs) => {
  const [before, own, others] = [base ?? [], mine ?? [], theirs ?? []];
  const isKept = (item) => !before.includes(item) || (own.includes(item) && others.includes(item));
  return [...new Set([...others, ...own])].filter(isKept);
};

const isSameRow = (fields, a, b) => fields.every((field) => textOf(field, a) === textOf(field, b));

/** For each row of the base, the row that it became. Rows have no ids, so the most alike is taken. */
const successorsOf = (fields, base, rows) => {
  const texts = (row) => fields.map((field) => textOf(field, row));
  const later = rows.map(texts);
  const pairs = base.map(texts).flatMap((before, i) =>
    later.map((after, j) => ({
      i,
      j,
      unlike: before.filter((text, k) => text !== after[k]).length,
      related: i === j || before.some((text, k) => text !== null && text === after[k]),
    })),
  );
  pairs.sort((a, b) => a.unlike - b.unlike || Math.abs(a.i - a.j) - Math.abs(b.i - b.j));
  const found = [];
  for (const { i, j, related } of pairs) {
    if (related && !found[i] && !found.includes(rows[j])) found[i] = rows[j];
  }
  return found;
};

const mergeRows = (allFields, base, mine, theirs) => {
  const fields = allFields.filter(isInput);
  const [own, others] = [mine, theirs].map((rows) => successorsOf(fields, base, rows));
  const kept = theirs.flatMap((row) => {
    const i = others.indexOf(row);
    if (i < 0) return [row];
    return own[i] ? [mergeAnswers(fields, base[i], own[i], row)] : [];
  });
  // A row that they removed comes back only if this edit changed it.
  const added = mine.filter((row) => {
    const i = own.indexOf(row);
    return i < 0 || (!others[i] && !isSameRow(fields, base[i], row));
  });
  return [...kept, ...added];
};

const mergeAnswers = (fields, ...sides) => {
  const [base, mine] = sides;
  const answerOf = (field) => {
    const answers = sides.map((side) => side[field.key]);
    if (field.type === 'group')
      return mergeRows(field.fields, ...answers.map((rows) => rows ?? []));
    if (field.type === 'photo' || field.type === 'multiChoice') return mergeLists(...answers);
    return answers[textOf(field, base) === textOf(field, mine) ? 2 : 1] ?? null;
  };
  return Object.fromEntries(fields.filter(isInput).map((field) => [field.key, answerOf(field)]));
};

/** The part of a record that a form can change, to keep beside an edit as its `base`. */
export const baseOf = (record) => {
  const { values, assetId, capturedAt, lat, lon, accuracyM, weather, notes, photoIds } = record;
  return { values, assetId, capturedAt, lat, lon, accuracyM, weather, notes, photoIds };
};

/**
 * A form's input with all that its user left as it was in `input.base` taken from `theirs`, the
 * record as it is now. Where both changed one answer, the input's stands.
 */
export const rebaseInput = (fields, input, theirs) => {
  const { base } = input;
  const mine = { ...base, ...input };
  const settle = (keys, part = (side) => side) => {
    const read = (side, key) => (part(side)?.[key] === '' ? null : (part(side)?.[key] ?? null));
    const side = keys.some((key) => read(mine, key) !== read(base, key)) ? mine : theirs;
    return keys.map((key) => [key, read(side, key)]);
  };
  const figures = Object.keys(WEATHER_FIGURES).flatMap((name) =>
    settle([name], ({ weather }) => weather),
  );
  const details = [['assetId'], ['capturedAt'], POSITION, ['notes']].flatMap((keys) =>
    settle(keys),
  );
  return {
    ...input,
    ...Object.fromEntries(details),
    weather: Object.fromEntries(figures),
    values: mergeAnswers(fields, base.values, mine.values, theirs.values),
    photoIds: mergeLists(base.photoIds, mine.photoIds, theirs.photoIds),
    base: baseOf(theirs),
  };
};
