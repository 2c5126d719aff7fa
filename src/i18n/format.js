import moment from 'moment';
import { convert, SYSTEM_UNITS } from '../../rules/units.js';
import { currentLocale, t } from './i18n.js';

const formatters = new Map();

const formatter = (Format, options) => {
  const key = `${currentLocale()} ${JSON.stringify(options)}`;
  if (!formatters.has(key)) formatters.set(key, new Format(currentLocale(), options));
  return formatters.get(key);
};

const DAY = { day: 'numeric', month: 'short', year: 'numeric' };
const TIME = { hour: 'numeric', minute: '2-digit' };

const dateText = (options) => (value) =>
  value ? formatter(Intl.DateTimeFormat, options).format(moment(value).toDate()) : '';

/** A number with at most `decimals` places; blank for no number. */
export const formatNumber = (value, decimals = 2) =>
  Number.isFinite(value)
    ? formatter(Intl.NumberFormat, { maximumFractionDigits: decimals }).format(value + 0)
    : '';

/** The locale's decimal point or comma. */
export const decimalMark = () => (formatNumber(1.5).includes(',') ? ',' : '.');

/** A unit as the user reads it: words such as `seeds` are translated, and symbols stay. */
export const formatUnit = (unit) =>
  unit?.replace(/[a-z]{4,}/g, (word) => t(`symbol_${word}`, { defaultValue: word })) ?? '';

/** A number with its unit; blank for no number. */
export const formatQuantity = (value, unit, decimals) =>
  Number.isFinite(value) ? `${formatNumber(value, decimals)} ${formatUnit(unit)}`.trim() : '';

/** Hectares as ha or ac. A small plot gets more places. */
export const formatArea = (areaHa, unitSystem) => {
  if (!Number.isFinite(areaHa)) return '';
  const { area } = SYSTEM_UNITS[unitSystem];
  const value = convert(areaHa, 'ha', area);
  return formatQuantity(value, area, value < 1 ? 4 : 2);
};

/** Metres as m or ft. */
export const formatLength = (metres, unitSystem) => {
  if (!Number.isFinite(metres)) return '';
  const { length } = SYSTEM_UNITS[unitSystem];
  return formatQuantity(convert(metres, 'm', length), length, 1);
};

/** A calendar date (`YYYY-MM-DD`), or the local day of an instant. */
export const formatDate = dateText(DAY);
export const formatMonth = dateText({ month: 'short' });
export const formatMonthYear = dateText({ month: 'long', year: 'numeric' });
export const formatTime = dateText(TIME);
export const formatDateTime = dateText({ ...DAY, ...TIME });
