import { idFrom } from '../../rules/ids.js';
import { saveSeries } from './series.js';

/** Registers a sensor on an asset, or changes the one with this `id`. */
export const saveSensor = (workspace, sensor) =>
  workspace.write((tx) => tx.save('sensors', sensor));

/** Stores `[{ at, value }]` in the sensor's unit. It has one reading for each instant. */
export const saveReadings = (workspace, { sensorId, readings }) =>
  saveSeries(
    workspace,
    'sensorReadings',
    readings.map(({ at, value }) => ({ id: idFrom(sensorId, at), sensorId, at, value })),
    ['value'],
  );
