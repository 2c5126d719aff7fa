import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dailyGdd } from '../../rules/gdd.js';
import { layOutGddChart } from '../../rules/weather/chart.js';
import { datesBetween, withGaps } from '../../rules/weather/days.js';
import { gddInput } from '../../rules/workInputs.js';
import {
  describeGddChart,
  formatGdd,
  formatGddTotal,
  formatMinutes,
} from '../../src/i18n/measures.js';
import { listSensors, weatherFor } from '../../src/models/sensors.js';
import { listDays, readGdd, stationOf } from '../../src/models/weather.js';
import { createAsset } from '../../src/services/assets.js';
import { saveReadings, saveSensor } from '../../src/services/sensors.js';
import { saveDays, saveGddSettings, setStation } from '../../src/services/weather.js';
import localWorkspace from '../support/localWorkspace.js';

const day = (date, tMaxC, tMinC) => ({ date: `2026-05-0${date}`, tMaxC, tMinC });
const farmIn = (workspace, name = 'Home') =>
  createAsset(workspace, { name, level: 'farm', parentId: null });

test('a day is capped at the top and raised at the bottom only, and is never below zero', () => {
  const limits = { baseC: 10, capC: 30 };
  const cases = [day(1, 28, 12), day(2, 35, 8), day(3, 9, 2), day(4, 45, 34)];
  assert.deepEqual(
    cases.map((each) => dailyGdd(each, limits)),
    [10, 10, 0, 22],
  );
});

test('degree days become Fahrenheit by 1.8 alone, and a base typed as 50 °F is 10 °C', () => {
  assert.equal(formatGdd(20, 'imperial'), '36 °F-days');
  assert.deepEqual(gddInput('°F').parse({ baseC: 50, capC: 86, seasonStart: null }), {
    baseC: 10,
    capC: 30,
    seasonStart: null,
  });
});

test('GDD runs from the season start to yesterday, with gaps where days are missing', async () => {
  const workspace = await localWorkspace();
  const days = [day(1, 30, 20), day(2, 28, 12), day(5, 35, 8), day(6, 30, 20)];
  await saveDays(workspace, { stationId: 'Hill', days });
  await saveDays(workspace, { stationId: 'Vale', days: [day(3, 30, 20)] });
  await saveGddSettings(workspace, { seasonStart: '2026-05-02' });
  const gdd = await readGdd(workspace.db, { stationId: 'Hill', today: '2026-05-06' });
  assert.deepEqual(
    gdd.points.map(({ total }) => total),
    [10, null, null, 20],
  );
  assert.deepEqual([gdd.total, gdd.daysMissing], [20, 2]);

  const { path, gaps } = layOutGddChart(gdd, { width: 466, height: 142, unitSystem: 'metric' });
  assert.equal(path, 'M54.0 116.0L154.0 66.0M354.0 66.0L454.0 16.0');
  assert.deepEqual(gaps, [{ x: 154, width: 200 }]);
  assert.match(describeGddChart(gdd, 'imperial'), /2026: 18 °F-days\. .*2026: 36 °F-days\.$/);
  const unknown = await readGdd(workspace.db, { stationId: 'Dale', today: '2026-05-05' });
  assert.equal(formatGddTotal(unknown, 'metric'), 'No temperatures for these days');
  const early = await readGdd(workspace.db, { stationId: 'Hill', today: '2026-04-01' });
  assert.deepEqual([early.total, early.daysMissing], [0, 0]);
});

test('the date axis names as many months as fit, and the two ends of a short or very long period', () => {
  const marked = (from, to, width) => {
    const points = datesBetween(from, to).map((date) => ({ date, total: 1 }));
    const { marks } = layOutGddChart({ points, total: 1 }, { width, height: 190 });
    return marks.map(({ date, month }) => (month ? date.slice(5, 7) : date)).join(' ');
  };
  assert.equal(marked('2026-03-20', '2026-10-20', 640), '04 05 06 07 08 09 10');
  assert.equal(marked('2026-03-20', '2026-10-20', 290), '04 06 08 10');
  assert.equal(marked('2026-05-01', '2026-06-10', 640), '2026-05-01 2026-06-10');
  assert.equal(marked('2023-05-01', '2026-06-10', 640), '2023-05-01 2026-06-10');
});

test("a station's list names each run of missing days, out to the ends of the season", () => {
  const listed = (dates, from, to) =>
    withGaps(
      dates.map((date) => day(date)),
      { from: day(from).date, to: day(to).date },
    )
      .map(({ date, since, missing }) => (missing ? `${since.at(-1)}-${date.at(-1)}` : date.at(-1)))
      .join(' ');
  assert.equal(listed([7, 6, 3], 1, 8), '8-8 7 6 4-5 3 1-2');
  assert.equal(listed([9, 8, 7], 7, 8), '9 8 7');
  assert.equal(listed([9, 4], 9, 5), '9 5-5 4');
});

test('whole hours are written without minutes', () => {
  assert.deepEqual([0, 59, 120, 61_001].map(formatMinutes), [
    '0 min',
    '59 min',
    '2 h',
    '1,016 h 41 min',
  ]);
});

test('a second import adds no duplicates, corrects what differs, and brings back a deleted day', async () => {
  const workspace = await localWorkspace();
  await saveDays(workspace, {
    stationId: 'Hill',
    days: [day(1, 20, 5), day(2, 20, 5), day(3, 20, 5)],
  });
  const [third] = await listDays(workspace.db, 'Hill');
  await workspace.write((tx) => tx.remove('dailyWeather', [third.id]));
  const counts = await saveDays(workspace, {
    stationId: 'Hill',
    days: [day(1, 20, 5), day(2, 21, 5), day(3, 22, 5)],
  });
  assert.deepEqual(counts, { added: 1, changed: 1, same: 1 });
  assert.deepEqual(
    (await listDays(workspace.db, 'Hill')).map(({ tMaxC }) => tMaxC),
    [22, 21, 20],
  );
});

test("a field uses its farm's station, and a station typed in another case is the same one", async () => {
  const workspace = await localWorkspace();
  const [home, away] = [await farmIn(workspace), await farmIn(workspace, 'Away')];
  const field = await createAsset(workspace, { name: 'Top', level: 'field', parentId: away.id });
  assert.equal(await stationOf(workspace.db, field.id), null);
  await setStation(workspace, { assetId: home.id, stationId: 'Río Hill' });
  await setStation(workspace, { assetId: away.id, stationId: 'rio hill' });
  assert.equal(await stationOf(workspace.db, field.id), 'Río Hill');
});

test("a record's weather is each metric's nearest reading within an hour on that asset", async () => {
  const workspace = await localWorkspace();
  const [home, away] = [await farmIn(workspace), await farmIn(workspace, 'Away')];
  const at = (time) => `2026-05-01T${time}:00.000Z`;
  const sense = async ({ id: assetId }, name, metric, unit, byTime) => {
    const { id: sensorId } = await saveSensor(workspace, { assetId, name, metric, unit });
    const readings = Object.entries(byTime).map(([time, value]) => ({ at: at(time), value }));
    await saveReadings(workspace, { sensorId, readings });
  };
  await sense(home, 'Air', 'airTemperature', '°F', { '11:30': 50, '12:10': 68 });
  await sense(home, 'Damp', 'humidity', '%', { '13:01': 80 });
  await sense(home, 'Mast', 'windSpeed', 'km/h', { '11:00': 0 });
  await sense(home, 'Probe', 'Soil temperature', '°C', { '12:00': 7 });
  await sense(away, 'Shed', 'humidity', '%', { '12:00': 40 });
  assert.deepEqual(await weatherFor(workspace.db, home.id, at('12:00')), {
    tempC: 20,
    humidityPct: null,
    windMs: 0,
    source: 'Air, Mast',
  });
  assert.equal(await weatherFor(workspace.db, home.id, at('09:59')), null);
  assert.deepEqual((await listSensors(workspace.db))[0].latest, { at: at('12:10'), value: 68 });
});
