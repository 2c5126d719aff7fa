import { useQuery } from '@tanstack/react-query';
import moment from 'moment';
import { useSelector } from 'react-redux';
import { SYSTEM_UNITS } from '../../rules/units.js';
import {
  listDays,
  listStationHolders,
  listStations,
  readGdd,
  readGddSettings,
  stationOf,
} from '../models/weather.js';
import { selectOnline } from '../redux/connection.js';
import { refreshDays } from '../services/weather.js';
import { useUnitSystem } from './useMembers.js';
import { useLocalQuery, useWorkspace } from './useWorkspace.js';

const FRESH_MS = 15 * 60_000;

/** The date on this device. */
export const today = () => moment().format('YYYY-MM-DD');

/** `°C` or `°F`, as the organisation shows temperatures. */
export const useTemperatureUnit = () => SYSTEM_UNITS[useUnitSystem()].temperature;

export const useGddSettings = () =>
  useLocalQuery(['gddSettings'], ['gddSettings'], readGddSettings).data;

export const useStationHolders = () =>
  useLocalQuery(['stationHolders'], ['assets'], listStationHolders).data;

export const useStations = () =>
  useLocalQuery(['stations'], ['assets', 'dailyWeather'], listStations).data;

/** The station that serves an asset: undefined while it loads, null if there is none. */
export const useStationOf = (assetId) =>
  useLocalQuery(['stationOf', assetId], ['assets'], (db) => stationOf(db, assetId)).data;

export const useDays = (stationId) =>
  useLocalQuery(['days', stationId], ['dailyWeather'], (db) => listDays(db, stationId)).data;

/**
 * A station's GDD for `{ stationId, from, until }`, as `readGdd` gives it, from the days on this
 * device. While there is signal the server is asked for any that it lacks.
 */
export const useGdd = (period) => {
  const workspace = useWorkspace();
  const online = useSelector(selectOnline);
  const wanted = { ...period, today: today() };
  const { data: gdd } = useLocalQuery(
    ['gdd', wanted],
    ['dailyWeather', 'gddSettings'],
    (db) => readGdd(db, wanted),
    {
      enabled: Boolean(period.stationId),
    },
  );
  // A failed call needs no message: the days that are missing are counted and shown as gaps.
  useQuery({
    queryKey: [workspace.memberId, 'serverDays', gdd?.stationId, gdd?.from, gdd?.to],
    queryFn: () => refreshDays(workspace, gdd),
    enabled: online && gdd?.daysMissing > 0,
    staleTime: FRESH_MS,
  });
  return gdd;
};
