import { gddIn } from '../../rules/gdd.js';
import { convert, SYSTEM_UNITS } from '../../rules/units.js';
import { landmarksOf } from '../../rules/weather/chart.js';
import { isWeatherMetric } from '../../rules/weather/metrics.js';
import { formatDate, formatMonth, formatNumber, formatQuantity } from './format.js';
import { t } from './i18n.js';

/** Minutes as `2 h 5 min`. */
export const formatMinutes = (total) => {
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  return [
    hours > 0 && t('work_hours', { hours: formatNumber(hours) }),
    (minutes > 0 || !hours) && t('work_minutes', { minutes }),
  ]
    .filter(Boolean)
    .join(' ');
};

/** A temperature kept in °C, as the unit system shows it. */
export const formatCelsius = (valueC, unitSystem) => {
  const { temperature } = SYSTEM_UNITS[unitSystem];
  return formatQuantity(convert(valueC, '°C', temperature), temperature, 1);
};

/** Degree days kept in °C, as the unit system shows them. */
export const formatGdd = (gddC, unitSystem, decimals = 1) =>
  formatQuantity(
    gddIn(unitSystem, gddC),
    t('gdd_unit', { unit: SYSTEM_UNITS[unitSystem].temperature }),
    decimals,
  );

/** Whether a station has any day of a period. */
export const hasDays = ({ points, daysMissing }) => points.length > daysMissing;

/** A period's sum. With every day missing it is unknown, which is not zero. */
export const formatGddTotal = (gdd, unitSystem) =>
  gdd.daysMissing && !hasDays(gdd) ? t('gdd_unknown') : formatGdd(gdd.total, unitSystem);

/** The station, dates and limits behind a GDD figure. */
export const describeGdd = ({ stationId, from, to, baseC, capC }, unitSystem) =>
  t(from > to ? 'gdd_not_started' : 'gdd_basis', {
    station: stationId,
    from: formatDate(from),
    to: formatDate(to),
    base: formatCelsius(baseC, unitSystem),
    cap: formatCelsius(capC, unitSystem),
  });

/** The GDD chart in words. */
export const describeGddChart = (gdd, unitSystem) =>
  [
    t('gdd_chart'),
    ...landmarksOf(gdd).map(
      ({ date, total }) => `${formatDate(date)}: ${formatGdd(total, unitSystem, 0)}.`,
    ),
  ].join(' ');

/** The text of a mark on the GDD chart's date axis. */
export const markText = ({ date, month }) => (month ? formatMonth : formatDate)(date);

/** What a sensor measures. */
export const metricName = (metric) =>
  isWeatherMetric(metric) ? t(`sensor_metric_${metric}`) : metric;
