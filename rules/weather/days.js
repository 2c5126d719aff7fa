import { idFrom } from '../ids.js';
import { isPossible } from './metrics.js';

const DAY_MS = 86_400_000;

/** The most days that one request or one chart covers: ten years. */
export const MAX_DAYS = 3660;

/** The calendar date so many days after another. */
export const addDays = (date, days) =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

/** How many dates lie from one to another, both included. */
export const countDays = (from, to) =>
  Math.max(0, (Date.parse(to) - Date.parse(from)) / DAY_MS + 1);

/** Every date from one to another, both included. */
export const datesBetween = (from, to) =>
  Array.from({ length: countDays(from, to) }, (_, index) => addDays(from, index));

/**
 * A station's `days`, newest first, with a `{ id, date, since, missing }` in place of each run of
 * dates that it lacks: between its days, and out to `from` and `to`. `date` is the run's last.
 */
export const withGaps = (days, { from, to }) => {
  const rows = [];
  let next = to;
  const gapBackTo = (since) => {
    const missing = countDays(since, next);
    if (missing) rows.push({ id: `gap ${next}`, date: next, since, missing });
  };
  for (const day of days) {
    gapBackTo(addDays(day.date, 1));
    rows.push(day);
    if (day.date <= next) next = addDays(day.date, -1);
  }
  gapBackTo(from);
  return rows;
};

/** A station's day has the same id on every device, so it is stored once however often it is entered. */
export const dayId = (orgId, stationId, date) => idFrom('dailyWeather', orgId, stationId, date);

/** Why a day's temperatures cannot be right (`impossible` or `min_above_max`), or null. */
export const dayFault = ({ tMaxC, tMinC }) => {
  if (![tMaxC, tMinC].every((value) => isPossible('airTemperature', value, '°C')))
    return 'impossible';
  return tMinC > tMaxC ? 'min_above_max' : null;
};
