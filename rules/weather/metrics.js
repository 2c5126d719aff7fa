import { convert } from '../units.js';

/**
 * The sensor metrics that fill a record's weather: the units that each may be kept in, and the key,
 * unit and possible range that it has on a record. Any other metric is named in the user's own words.
 */
export const WEATHER_METRICS = {
  airTemperature: { units: ['°C', '°F'], key: 'tempC', unit: '°C', range: [-90, 65] },
  humidity: { units: ['%'], key: 'humidityPct', unit: '%', range: [0, 105] },
  windSpeed: { units: ['m/s', 'km/h', 'mph'], key: 'windMs', unit: 'm/s', range: [0, 115] },
};

/** Whether a sensor's metric is one of WEATHER_METRICS. */
export const isWeatherMetric = (metric) => Object.hasOwn(WEATHER_METRICS, metric);

/** The units that can be converted to this one, itself included; none if it is not a weather unit. */
export const unitsLike = (unit) =>
  Object.values(WEATHER_METRICS).find(({ units }) => units.includes(unit))?.units ?? [];

/** Whether the weather can take this value. Nothing is known of other metrics, so all of theirs pass. */
export const isPossible = (metric, value, unit) => {
  if (!isWeatherMetric(metric)) return true;
  const { range, unit: rangeUnit } = WEATHER_METRICS[metric];
  const converted = convert(value, unit, rangeUnit);
  return converted >= range[0] && converted <= range[1];
};
