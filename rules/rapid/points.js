import { keptAnswers, startingAnswers } from '../forms/defaults.js';
import { answerType } from '../forms/fields.js';
import { valueIn } from '../seasons/answers.js';
import { localDay } from '../seasons/days.js';

const CLASSES = 5;

/** A stored point as `[lon, lat]`. */
export const positionOf = ({ lon, lat }) => [lon, lat];

/** The point whose record was saved last, or null. */
export const lastSaved = (points) =>
  points
    .filter(({ record }) => record)
    .reduce((a, b) => (a?.record.capturedAt > b.record.capturedAt ? a : b), null);

/** The point to go to next: the first still to do after the last one saved, or else from the start. */
export const nextPoint = (points) => {
  const after = lastSaved(points)?.number ?? 0;
  const waiting = points.filter(({ record, skipped }) => !record && !skipped);
  return waiting.find(({ number }) => number > after) ?? waiting[0] ?? null;
};

/**
 * What a point's form starts with, as `{ values, kept }`: the previous point's answers, whose keys
 * are `kept`, with a sample ID and a location of its own. Photos and signatures are never carried.
 */
export const pointAnswers = (fields, { point, session, previous }, context) => {
  const repeatable = fields.filter(({ meaning }) => meaning !== 'sampleId');
  const kept = keptAnswers(repeatable, previous);
  const values = { ...startingAnswers(fields, context), ...kept };
  // Part of the session's id keeps two sessions on one day apart at the laboratory.
  const day = localDay(session.startedAt, context.utcOffsetMin).slice(2).replace(/-/g, '');
  const sampleId = `${day}-${session.id.slice(0, 4).toUpperCase()}-${point.number}`;
  for (const { key, type, meaning } of fields) {
    if (meaning === 'sampleId') values[key] = sampleId;
    if (type === 'location') values[key] = { lat: point.lat, lon: point.lon };
  }
  return { values, kept: Object.keys(kept) };
};

/** Whether points can be coloured by a field. */
export const canColour = (field) =>
  ['number', 'sensor', 'singleChoice', 'multiChoice', 'yesNo'].includes(answerType(field));

const numberClasses = (field, answers) => {
  const unit = field.unit ?? answers[0]?.unit ?? null;
  const numberOf = (answer) => valueIn(answer, unit);
  const numbers = answers.map(numberOf).filter(Number.isFinite);
  const [low, high] = [Math.min(...numbers), Math.max(...numbers)];
  const count = high > low ? CLASSES : Math.min(1, numbers.length);
  const width = (high - low) / count;
  return {
    graded: true,
    classes: Array.from({ length: count }, (_, i) => ({
      from: low + i * width,
      to: low + (i + 1) * width,
      unit,
    })),
    classOf: (answer) =>
      Number.isFinite(numberOf(answer))
        ? Math.min(count - 1, Math.floor((numberOf(answer) - low) / (width || 1)))
        : -1,
  };
};

/**
 * Sorts a field's answers into `classes`: five equal ranges `{ from, to, unit }` of a number, or an
 * `{ answer }` for each choice made. `classOf(answer)` gives an index, or -1 for no answer.
 */
export const classify = (field, given) => {
  const answers = given.filter((answer) => answer !== undefined && answer !== null);
  if (['number', 'sensor'].includes(answerType(field))) return numberClasses(field, answers);
  const keyOf = (answer) => JSON.stringify([answer].flat().sort());
  const place = (answer) => (field.options ?? []).indexOf([answer].flat()[0]);
  const distinct = [...new Map(answers.map((answer) => [keyOf(answer), answer])).values()].sort(
    (a, b) => place(a) - place(b) || keyOf(a).localeCompare(keyOf(b)),
  );
  const keys = distinct.map(keyOf);
  return {
    graded: distinct.every((answer) => /^\d+$/.test(answer)),
    classes: distinct.map((answer) => ({ answer })),
    classOf: (answer) => keys.indexOf(keyOf(answer)),
  };
};
