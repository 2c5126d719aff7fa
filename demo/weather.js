import moment from 'moment';
import { saveReadings, saveSensor } from '../src/services/sensors.js';
import { saveDays, saveGddSettings, setStation } from '../src/services/weather.js';

const STATION = 'Home mast';
const DAYS = 150;
// The mast was down for two days, so the chart shows a gap.
const MISSED = [61, 62];

const SENSORS = [
  ['Air temperature', 'airTemperature', '°C', 23, 6],
  ['Humidity', 'humidity', '%', 64, -18],
  ['Wind', 'windSpeed', 'm/s', 2.6, 1.4],
];

/** Gives every farm a station with a season of days, and the first field a week of readings. */
const recordWeather = async ({ devices: { manager }, farms, fields, between, ago }) => {
  const dayOf = (days) => moment(ago(days)).format('YYYY-MM-DD');
  for (const { id } of farms) await setStation(manager, { assetId: id, stationId: STATION });
  await saveGddSettings(manager, { seasonStart: dayOf(DAYS) });
  const days = Array.from({ length: DAYS }, (_, i) => i + 1)
    .filter((day) => !MISSED.includes(day))
    .map((day) => {
      const spell = 3 * Math.sin(day / 9);
      const [tMaxC, tMinC] = [28, 16].map((usual) =>
        between(usual + spell - 2, usual + spell + 2, 1),
      );
      return { date: dayOf(day), tMaxC, tMinC };
    });
  await saveDays(manager, { stationId: STATION, days });

  const hours = Array.from({ length: 7 * 24 + new Date().getHours() + 1 }, (_, hour) => hour);
  for (const [name, metric, unit, mean, swing] of SENSORS) {
    const sensor = await saveSensor(manager, { assetId: fields[0].id, name, metric, unit });
    const readings = hours.map((hour) => {
      const value = mean + swing * Math.sin(((hour - 9) / 12) * Math.PI);
      return { at: ago(7, hour), value: between(value * 0.95, value * 1.05, 1) };
    });
    await saveReadings(manager, { sensorId: sensor.id, readings });
  }
  await manager.sync();
};

export default recordWeather;
