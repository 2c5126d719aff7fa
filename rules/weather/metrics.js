/**
 * The sensor metrics that fill a record's weather: the units that each may be kept in, and the key
 * and unit that it has on a record. A sensor of any other metric names it in the user's own words.
 */
export const WEATHER_METRICS = {
  airTemperature: { units: ['°C', '°F'], key: 'tempC', unit: '°C' },
  humidity: { units: ['%'], key: 'humidityPct', unit: '%' },
  windSpeed: { units: ['m/s', 'km/h', 'mph'], key: 'windMs', unit: 'm/s' },
};
