import { isBlank } from '../../rules/forms/answers.js';
import { answerType } from '../../rules/forms/fields.js';
import { TYPED, WEATHER_FIGURES } from '../../rules/records/weather.js';
import { inSystem } from '../../rules/units.js';
import { formatDate, formatDateTime, formatLength, formatQuantity } from './format.js';
import { t } from './i18n.js';

const AS_TYPED = 8;

const joined = (parts) => parts.filter(Boolean).join(' · ');

const describeNumber = (answer, field, { unitSystem, withOriginal }) => {
  if (!Number.isFinite(answer.value)) return answer.text ?? '';
  const rounded = ({ value, unit }) =>
    formatQuantity(value, unit, field.decimals ?? (Math.abs(value) < 1 ? 4 : 2));
  const own =
    field.type === 'calculated' || answer.auto
      ? rounded(answer)
      : formatQuantity(answer.value, answer.unit, AS_TYPED);
  const shown = unitSystem && answer.unit ? inSystem(answer, unitSystem) : answer;
  const converted = shown.unit !== answer.unit;
  const { value, unit } = answer.whole ?? {};
  const original = joined([
    converted && own,
    Number.isFinite(value) &&
      t('record_share_of', { whole: formatQuantity(value, unit, AS_TYPED) }),
  ]);
  const text = converted ? rounded(shown) : own;
  return withOriginal && original ? `${text} (${original})` : text;
};

/** Latitude and longitude to about a metre, and the accuracy if GPS gave one. */
export const describePosition = ({ lat, lon, accuracyM }, unitSystem = 'metric') =>
  joined([
    `${lat.toFixed(5)}, ${lon.toFixed(5)}`,
    Number.isFinite(accuracyM) && `±${formatLength(accuracyM, unitSystem)}`,
  ]);

/** A record's weather in one line; blank for none. */
export const describeWeather = (weather, unitSystem) =>
  joined(
    Object.entries(WEATHER_FIGURES).map(([name, { unit }]) => {
      if (!Number.isFinite(weather?.[name])) return '';
      const shown = inSystem({ value: weather[name], unit }, unitSystem);
      return t(`record_weather_${name}`, { value: formatQuantity(shown.value, shown.unit, 1) });
    }),
  );

/** Where a record's weather came from. */
export const describeWeatherSource = ({ source = '' }) =>
  source
    .split(', ')
    .map((part) => (part === TYPED ? t('record_weather_typed') : part))
    .join(', ');

const nameOf = (id, field, { names }) => names?.get(id) ?? '';

const DESCRIBE = {
  text: (answer) => answer,
  number: describeNumber,
  date: formatDate,
  dateTime: formatDateTime,
  singleChoice: (answer) => answer,
  multiChoice: (answer) => answer.join(', '),
  yesNo: (answer) => t(answer ? 'yes' : 'no'),
  photo: (answer) => t('photo_count', { count: answer.length }),
  location: (answer, field, { unitSystem }) => describePosition(answer, unitSystem),
  asset: nameOf,
  equipment: nameOf,
  person: nameOf,
  sensor: (answer, field, context) =>
    joined([
      describeNumber(answer, field, context),
      nameOf(answer.sensorId, field, context),
      formatDateTime(answer.at),
    ]),
  signature: () => t('signature_signed'),
  group: (rows) => t('fill_row_count', { count: rows.length }),
};

/**
 * An answer as text; blank for no answer. `names` (from `namesIn`) names the rows that it points to.
 * With a `unitSystem` numbers are converted to it, and `withOriginal` adds them as entered.
 */
export const describeAnswer = (field, answer, context = {}) =>
  isBlank(answer) ? '' : DESCRIBE[answerType(field)](answer, field, context);

/** The title of one row of a repeating group, counted from zero. */
export const rowTitle = (group, row) => `${group.itemLabel || group.label} ${row + 1}`;
