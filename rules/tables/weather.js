import { z } from 'zod';
import { day, defineTable, instant, optional, title, uuid } from './define.js';

export const sensors = defineTable({
  name: 'sensors',
  fields: { assetId: uuid, name: title, metric: title, unit: z.string().max(40) },
  refs: { assetId: 'assets' },
  under: ['assetId'],
});

export const sensorReadings = defineTable({
  name: 'sensorReadings',
  fields: { sensorId: uuid, at: instant, value: z.number() },
  refs: { sensorId: 'sensors' },
  under: ['sensorId'],
});

export const dailyWeather = defineTable({
  name: 'dailyWeather',
  fields: {
    stationId: title,
    date: day,
    tMaxC: z.number(),
    tMinC: z.number(),
    fetchedAt: optional(instant),
  },
});

export const gddSettings = defineTable({
  name: 'gddSettings',
  fields: {
    baseC: z.number().default(10),
    capC: z.number().default(30),
    seasonStart: optional(day),
  },
});
