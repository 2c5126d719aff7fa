import { z } from 'zod';
import { day, instant, uuid } from './tables/define.js';
import { PRIORITIES, WORK_KINDS } from './tables/work.js';
import { convert } from './units.js';
import { isPossible } from './weather/metrics.js';

// What people type about work, equipment and weather. Messages are text keys.
const text = (limit) => z.string('invalid_required').trim().max(limit, 'invalid_too_long');
const name = text(200).min(1, 'invalid_required');
const number = z.number({
  error: ({ input }) => (Number.isNaN(input) ? 'invalid_number' : 'invalid_required'),
});
const given = (schema) => z.string('invalid_required').pipe(schema);
const at = (path, message) => ({ path: [path], message });

export const workOrderInput = z.object({
  title: name,
  kind: z.enum(WORK_KINDS),
  assetId: uuid.nullable(),
  assigneeMemberIds: z.array(uuid),
  equipmentIds: z.array(uuid),
  dueDate: day.nullable(),
  priority: z.enum(PRIORITIES),
  notes: text(10_000),
});

/** Time entered by hand, which has to be over by `now()`. */
export const timeEntryInput = (now) =>
  z
    .object({
      memberId: uuid,
      equipmentId: uuid.nullable(),
      start: given(instant),
      end: given(instant),
    })
    .refine(({ start, end }) => end > start, at('end', 'work_end_before_start'))
    .refine(({ end }) => Date.parse(end) <= now(), at('end', 'work_in_future'));

export const equipmentInput = z.object({
  name,
  kind: text(200),
  identifier: text(200),
  active: z.boolean(),
});

export const sensorInput = z.object({ name, assetId: given(uuid), metric: name, unit: text(40) });

/** One reading of a sensor, taken by `now()`. */
export const readingInput = ({ metric, unit }, now) =>
  z.object({
    value: number.refine((value) => isPossible(metric, value, unit), 'weather_impossible'),
    at: given(instant).refine((time) => Date.parse(time) <= now(), 'work_in_future'),
  });

const celsius = (unit) =>
  number
    .refine((value) => isPossible('airTemperature', value, unit), 'weather_impossible')
    .transform((value) => convert(value, unit, '°C'));

/** A station's day, typed in `unit` and given back in °C. */
export const dayInput = (unit, today) =>
  z
    .object({
      date: given(day).refine((date) => date <= today, 'work_in_future'),
      tMaxC: celsius(unit),
      tMinC: celsius(unit),
    })
    .refine(({ tMaxC, tMinC }) => tMinC <= tMaxC, at('tMinC', 'weather_min_above_max'));

/** The GDD settings, typed in `unit` and given back in °C. */
export const gddInput = (unit) =>
  z
    .object({ baseC: celsius(unit), capC: celsius(unit), seasonStart: day.nullable() })
    .refine(({ baseC, capC }) => capC > baseC, at('capC', 'gdd_cap_below_base'));

export const stationInput = z.object({ stationId: text(200) });
