import { convert } from '../../rules/units.js';
import { WEATHER_METRICS } from '../../rules/weather/metrics.js';

const HOUR_MS = 3_600_000;

const newestOf = (sensorId) =>
  `FROM sensorReadings WHERE sensorId = ${sensorId} AND deleted = 0 ORDER BY at DESC`;

/** Every sensor by name, with its `assetName` and its `latest` reading (`{ at, value }` or null). */
export const listSensors = async (reader) => {
  const rows = await reader.all(
    `SELECT s.id, s.assetId, s.name, s.metric, s.unit, a.name AS assetName, r.at, r.value
     FROM sensors s LEFT JOIN assets a ON a.id = s.assetId
     LEFT JOIN sensorReadings r ON r.id = (SELECT id ${newestOf('s.id')} LIMIT 1)
     WHERE s.deleted = 0 ORDER BY s.name COLLATE NOCASE`,
  );
  return rows.map(({ at, value, ...sensor }) => ({ ...sensor, latest: at && { at, value } }));
};

/** A sensor's newest readings, as `{ id, at, value }` in the sensor's own unit. */
export const listReadings = (reader, sensorId, limit) =>
  reader.all(`SELECT id, at, value ${newestOf('?')} LIMIT ?`, [sensorId, limit]);

/**
 * The weather on an asset at an instant. Each figure is the reading nearest in time, within an hour,
 * from the asset's own sensors, or null; `source` names those sensors. Null if there is no reading.
 */
export const weatherFor = async (reader, assetId, at) => {
  const time = new Date(at).getTime();
  const readings = await reader.all(
    `SELECT s.name, s.metric, s.unit, r.at, r.value
     FROM sensors s JOIN sensorReadings r ON r.sensorId = s.id
     WHERE s.assetId = ? AND s.deleted = 0 AND r.deleted = 0 AND r.at BETWEEN ? AND ?
     ORDER BY r.at, s.id`,
    [assetId, ...[time - HOUR_MS, time + HOUR_MS].map((edge) => new Date(edge).toISOString())],
  );
  const gap = (reading) => Math.abs(Date.parse(reading.at) - time);
  readings.sort((a, b) => gap(a) - gap(b));

  const weather = {};
  const names = new Set();
  for (const [metric, { units, key, unit }] of Object.entries(WEATHER_METRICS)) {
    const nearest = readings.find((each) => each.metric === metric && units.includes(each.unit));
    weather[key] = nearest ? convert(nearest.value, nearest.unit, unit) : null;
    if (nearest) names.add(nearest.name);
  }
  return names.size ? { ...weather, source: [...names].join(', ') } : null;
};
