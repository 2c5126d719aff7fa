const MINUTE = 60_000;
export const DAY_MS = 1440 * MINUTE;

const [FIRST, LAST] = ['0001-01-01', '9998-12-31'].map(Date.parse);

/** An instant moved by some milliseconds. It stays on the calendar, however long a mistyped interval. */
export const shifted = (instant, ms) =>
  new Date(Math.min(LAST, Math.max(FIRST, Date.parse(instant) + ms))).toISOString();

/** The calendar date of an instant where the clocks were `utcOffsetMin` ahead of UTC. */
export const localDay = (instant, utcOffsetMin) =>
  shifted(instant, utcOffsetMin * MINUTE).slice(0, 10);

/** The calendar date some days later. */
export const addDays = (day, count) => shifted(day, count * DAY_MS).slice(0, 10);

/** Days from one calendar date to another. */
export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/**
 * When a date or date-and-time answer of a record happened: `{ at, day }`. A blank, or the date of
 * the record itself, is the moment of capture. Any other date is taken at noon, or at its `end`.
 */
export const momentOf = (answer, { capturedAt, utcOffsetMin }, end = false) => {
  if (answer?.length > 10) return { at: shifted(answer, 0), day: localDay(answer, utcOffsetMin) };
  const day = localDay(capturedAt, utcOffsetMin);
  if (!answer || answer === day) return { at: capturedAt, day };
  const sinceMidnight = end ? DAY_MS - 1 : DAY_MS / 2;
  return { at: shifted(answer, sinceMidnight - utcOffsetMin * MINUTE), day: answer };
};
