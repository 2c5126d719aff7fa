import { readDays, readReadings } from '../../../rules/tableFiles/series.js';
import { unitsLike } from '../../../rules/weather/metrics.js';
import { formatDate, formatDateTime, formatQuantity } from '../../i18n/format.js';
import { formatCelsius } from '../../i18n/measures.js';
import { saveReadings } from '../../services/sensors.js';
import { saveDays } from '../../services/weather.js';

/** How the import screen reads, shows and stores a file of a station's days. */
export const stationTarget = (stationId, unitSystem) => ({
  name: stationId,
  lead: 'table_lead_days',
  valueKeys: ['max', 'min'],
  units: unitsLike('°C'),
  read: (table, choice) => {
    const { days, skipped } = readDays(table, choice, Date.now());
    return { items: days, skipped };
  },
  describe: ({ date, tMaxC, tMinC }) => ({
    label: formatDate(date),
    value: [tMaxC, tMinC].map((value) => formatCelsius(value, unitSystem)).join(' / '),
  }),
  save: (workspace, days) => saveDays(workspace, { stationId, days }),
});

/** The same for a file of a sensor's readings. */
export const sensorTarget = (sensor) => ({
  name: sensor.name,
  lead: 'table_lead_readings',
  metric: sensor.metric,
  valueKeys: ['value'],
  units: unitsLike(sensor.unit),
  read: (table, choice) => {
    const { readings, skipped } = readReadings(table, choice, Date.now(), sensor);
    return { items: readings, skipped };
  },
  describe: ({ at, value }) => ({
    label: formatDateTime(at),
    value: formatQuantity(value, sensor.unit, 3),
  }),
  save: (workspace, readings) => saveReadings(workspace, { sensorId: sensor.id, readings }),
});
