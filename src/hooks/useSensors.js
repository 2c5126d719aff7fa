import { listSensors } from '../models/sensors.js';
import { useLocalQuery } from './useWorkspace.js';

/** Every sensor with its asset's name and latest reading; undefined while it loads. */
export const useSensors = () =>
  useLocalQuery(['sensors'], ['sensors', 'sensorReadings', 'assets'], listSensors).data;
