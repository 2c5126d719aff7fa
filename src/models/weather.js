import { accumulateGdd } from '../../rules/gdd.js';
import { addDays, MAX_DAYS } from '../../rules/weather/days.js';
import { CURRENT, parentChain } from './assets.js';
import { findRow, LIST } from './rows.js';

/** The organisation's `{ baseC, capC, seasonStart }`. With no start set, a season is a calendar year. */
export const readGddSettings = async (reader) =>
  (await reader.get('SELECT baseC, capC, seasonStart FROM gddSettings WHERE deleted = 0')) ?? {
    baseC: 10,
    capC: 30,
    seasonStart: null,
  };

/** What can have a station: every farm, and each grower that holds fields with no farm between. */
export const listStationHolders = (reader) =>
  reader.all(
    `SELECT id, name, stationId FROM assets a WHERE ${CURRENT} AND (level = 'farm' OR level = 'grower'
       AND EXISTS (SELECT 1 FROM assets WHERE parentId = a.id AND level = 'field' AND ${CURRENT}))
     ORDER BY name COLLATE NOCASE`,
  );

/** The names of the stations that these assets use or, given none, that any uses or that have days. */
export const listStations = async (reader, assetIds) => {
  const used = `SELECT DISTINCT stationId FROM assets WHERE stationId IS NOT NULL AND ${CURRENT}`;
  const rows = assetIds
    ? await reader.all(`${used} AND id IN ${LIST}`, [JSON.stringify(assetIds)])
    : await reader.all(
        `${used} UNION SELECT DISTINCT stationId FROM dailyWeather WHERE deleted = 0`,
      );
  return rows.map(({ stationId }) => stationId).sort((a, b) => a.localeCompare(b));
};

/** The station of an asset, or of the nearest one above it; or null. */
export const stationOf = async (reader, assetId) => {
  const chain = [...(await parentChain(reader, assetId)), await findRow(reader, 'assets', assetId)];
  return chain.reverse().find((asset) => asset?.stationId)?.stationId ?? null;
};

/** A station's days, newest first. */
export const listDays = (reader, stationId, from = '0', to = '9') =>
  reader.all(
    `SELECT id, date, tMaxC, tMinC FROM dailyWeather
     WHERE stationId = ? AND date BETWEEN ? AND ? AND deleted = 0 ORDER BY date DESC`,
    [stationId, from, to],
  );

/**
 * A station's growing degree days, in °C, with the settings and the dates used. They run from `from`
 * (or the season's start) to `until` or yesterday, whichever is first, and over ten years at most.
 */
export const readGdd = async (reader, { stationId, today, from, until }) => {
  const { baseC, capC, seasonStart } = await readGddSettings(reader);
  const to = until && until < today ? until : addDays(today, -1);
  const starts = [from ?? seasonStart ?? `${today.slice(0, 4)}-01-01`, addDays(to, 1 - MAX_DAYS)];
  const period = { stationId, baseC, capC, from: starts.sort()[1], to };
  return {
    ...period,
    ...accumulateGdd(await listDays(reader, stationId, period.from, to), period),
  };
};
