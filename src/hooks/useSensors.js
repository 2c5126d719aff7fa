import { keepPreviousData } from '@tanstack/react-query';
import { listReadings, listSensors } from '../models/sensors.js';
import { useLocalQuery } from './useWorkspace.js';

/** Every sensor with its asset's name and latest reading; undefined while it loads. */
export const useSensors = () =>
  useLocalQuery(['sensors'], ['sensors', 'sensorReadings', 'assets'], listSensors).data;

/** A sensor's newest readings; undefined while they load. */
export const useReadings = (sensorId, limit) =>
  useLocalQuery(
    ['readings', sensorId, limit],
    ['sensorReadings'],
    (db) => listReadings(db, sensorId, limit),
    {
      placeholderData: keepPreviousData,
    },
  ).data;
