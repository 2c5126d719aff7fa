import { gddIn } from '../../rules/gdd.js';
import { convert, SYSTEM_UNITS } from '../../rules/units.js';
import { isWeatherMetric } from '../../rules/weather/metrics.js';
import { formatDate, formatQuantity } from './format.js';
import { t } from './i18n.js';

/** Minutes as `2 h 5 min`. */
export const formatMinutes = (minutes) =>
  t(minutes < 60 ? 'work_minutes' : 'work_hours_minutes', {
    hours: Math.floor(minutes / 60),
    minutes: minutes % 60,
  });

/** A temperature kept in °C, as the unit system shows it. */
export const formatCelsius = (valueC, unitSystem) => {
  const { temperature } = SYSTEM_UNITS[unitSystem];
  return formatQuantity(convert(valueC, '°C', temperature), temperature, 1);
};

/** Degree days kept in °C, as the unit system shows them. */
export const formatGdd = (gddC, unitSystem) =>
  formatQuantity(
    gddIn(unitSystem, gddC),
    t('gdd_unit', { unit: SYSTEM_UNITS[unitSystem].temperature }),
    1,
  );

/** The station, dates and limits behind a GDD figure. */
export const describeGdd = ({ stationId, from, to, baseC, capC }, unitSystem) =>
  t(from > to ? 'gdd_not_started' : 'gdd_basis', {
    station: stationId,
    from: formatDate(from),
    to: formatDate(to),
    base: formatCelsius(baseC, unitSystem),
    cap: formatCelsius(capC, unitSystem),
  });

/** What a sensor measures. */
export const metricName = (metric) =>
  isWeatherMetric(metric) ? t(`sensor_metric_${metric}`) : metric;
