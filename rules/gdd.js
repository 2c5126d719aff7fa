import { datesBetween } from './weather/days.js';

/** One day's growing degree days, in °C. Only the maximum is capped, and only the minimum raised. */
export const dailyGdd = ({ tMaxC, tMinC }, { baseC, capC }) =>
  Math.max(0, (Math.min(tMaxC, capC) + Math.max(tMinC, baseC)) / 2 - baseC);

/**
 * Adds up a station's days from `from` to `to`: `{ total, daysMissing, points }`. There is a point for
 * each date; its `total` is the sum so far, or null where the station has no day.
 */
export const accumulateGdd = (days, { from, to, ...limits }) => {
  const byDate = new Map(days.map((day) => [day.date, day]));
  let total = 0;
  const points = datesBetween(from, to).map((date) => {
    if (!byDate.has(date)) return { date, total: null };
    total += dailyGdd(byDate.get(date), limits);
    return { date, total };
  });
  return { total, points, daysMissing: points.filter((point) => point.total === null).length };
};

/** Degree days in a unit system. They are a difference of temperatures, so 32 is never added. */
export const gddIn = (unitSystem, gddC) => (unitSystem === 'imperial' ? gddC * 1.8 : gddC);
