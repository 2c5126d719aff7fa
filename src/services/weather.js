import { idFrom } from '../../rules/ids.js';
import { foldText } from '../../rules/text.js';
import { dayId } from '../../rules/weather/days.js';
import { findRows, storeRows } from '../models/rows.js';
import { listStations } from '../models/weather.js';
import { saveSeries } from './series.js';

/** Stores a station's `[{ date, tMaxC, tMinC }]`. It has one row for each date. */
export const saveDays = (workspace, { stationId, days }) => {
  const fetchedAt = new Date(workspace.now()).toISOString();
  const rows = days.map((day) => ({
    ...day,
    id: dayId(workspace.orgId, stationId, day.date),
    stationId,
    fetchedAt,
  }));
  return saveSeries(workspace, 'dailyWeather', rows, ['tMaxC', 'tMinC']);
};

/** Names a farm's station; a blank name clears it. A known name keeps its spelling, and so its days. */
export const setStation = (workspace, { assetId, stationId }) =>
  workspace.write(async (tx) => {
    const known = (await listStations(tx)).find((name) => foldText(name) === foldText(stationId));
    return tx.save('assets', { id: assetId, stationId: known ?? (stationId || null) });
  });

/** Changes the organisation's `{ baseC, capC, seasonStart }`. */
export const saveGddSettings = (workspace, settings) =>
  workspace.write((tx) =>
    tx.save('gddSettings', { ...settings, id: idFrom('gddSettings', workspace.orgId) }),
  );

/**
 * Fetches a station's days from the server and keeps them for use with no signal. A day that was
 * changed on this device, or that it holds a later copy of, is left as it is.
 */
export const refreshDays = async ({ api, db, orgId }, { stationId, from, to }) => {
  const { days } = await api.request({
    url: '/weather/daily',
    params: { orgId, stationId, from, to },
  });
  return db.transaction(async (tx) => {
    const held = await findRows(
      tx,
      'dailyWeather',
      days.map(({ id }) => id),
    );
    const stamps = new Map(held.map(({ id, updatedAt }) => [id, updatedAt]));
    const unsent = await tx.all("SELECT rowId FROM outbox WHERE tableName = 'dailyWeather'");
    const own = new Set(unsent.map(({ rowId }) => rowId));
    const news = days.filter(
      ({ id, updatedAt }) => !own.has(id) && updatedAt > (stamps.get(id) ?? ''),
    );
    if (news.length) await storeRows(tx, 'dailyWeather', JSON.stringify(news));
    return news.length;
  });
};
