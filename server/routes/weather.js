import { z } from 'zod';
import { day, title } from '../../rules/tables/define.js';
import { countDays, datesBetween, dayId, MAX_DAYS } from '../../rules/weather/days.js';
import { parseInput } from '../problems.js';
import { readEntries } from '../store/rows.js';

const rangeInput = z
  .object({ stationId: title, from: day, to: day })
  .refine(({ from, to }) => from <= to, { path: ['to'], message: 'Must not be before from' })
  .refine(({ from, to }) => countDays(from, to) <= MAX_DAYS, {
    path: ['to'],
    message: `At most ${MAX_DAYS} days`,
  });

const weatherRoutes = async (app, { db, guards }) => {
  app.get('/weather/daily', { onRequest: guards.member }, async ({ query, member: { orgId } }) => {
    const { stationId, from, to } = parseInput(rangeInput, query);
    const ids = datesBetween(from, to).map((date) => dayId(orgId, stationId, date));
    const entries = await readEntries(db, orgId, 'dailyWeather', 'id', ids);
    const days = entries.map(({ row }) => row).filter(({ deleted }) => !deleted);
    return { days: days.sort((a, b) => a.date.localeCompare(b.date)) };
  });
};

export default weatherRoutes;
