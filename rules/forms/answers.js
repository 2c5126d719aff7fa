import { convert } from '../units.js';
import { unitsOf } from './fields.js';
import { LIMITS } from './schema.js';

const DAY = /^\d{4}-\d\d-\d\d$/;
const INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,3})?)?Z$/;

const isText = (value, limit = LIMITS.label) => typeof value === 'string' && value.length <= limit;
const isWithin = (value, limit) => Number.isFinite(value) && Math.abs(value) <= limit;

// Parsing alone would take 30 February for 2 March.
const isTime = (value, pattern) => {
  const time = isText(value) && pattern.test(value) ? Date.parse(value) : NaN;
  return !Number.isNaN(time) && new Date(time).toISOString().startsWith(value.slice(0, 10));
};

const isOption = (value, field) =>
  isText(value) && (field.allowOther || (field.options ?? []).includes(value));

const isListOf = (value, isItem) =>
  Array.isArray(value) && value.length <= LIMITS.options && value.every((item) => isItem(item));

const isId = (value) => isText(value);

const FITS = {
  text: (value) => typeof value === 'string',
  number: ({ value, unit }, field) =>
    Number.isFinite(value) &&
    (!unit || (isText(unit) && unitsOf(field).some((own) => convert(1, unit, own) !== null))),
  date: (value) => isTime(value, DAY),
  dateTime: (value) => isTime(value, INSTANT),
  singleChoice: isOption,
  multiChoice: (value, field) => isListOf(value, (item) => isOption(item, field)),
  yesNo: (value) => typeof value === 'boolean',
  photo: (value) => isListOf(value, isId),
  location: ({ lat, lon }) => isWithin(lat, 90) && isWithin(lon, 180),
  asset: isId,
  equipment: isId,
  person: isId,
  sensor: ({ value, unit }) => Number.isFinite(value) && (!unit || isText(unit)),
  signature: ({ path }) => isText(path, LIMITS.signature),
};

/** Whether a value is a plain object, as a row of a group is. */
export const isObject = (value) =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const isString = (value) => typeof value === 'string';
const isStrings = (value) => Array.isArray(value) && value.every(isString);
const isFigure = (answer) =>
  isObject(answer) &&
  [answer.unit, answer.text, answer.whole?.unit].every((part) => isString(part ?? ''));

const SHAPES = {
  number: isFigure,
  sensor: isFigure,
  multiChoice: isStrings,
  photo: isStrings,
  yesNo: FITS.yesNo,
  location: ({ lat, lon }) => Number.isFinite(lat) && Number.isFinite(lon),
  signature: ({ path }) => isString(path),
};

/** Whether an answer, finished or not, is the kind of value that a type of field holds. */
export const hasShape = (type, answer) => (SHAPES[type] ?? isString)(answer);

/** Whether nothing was answered. Zero and "no" are answers; so is a number that cannot be read. */
export const isBlank = (answer) => {
  if (answer === undefined || answer === null) return true;
  if (typeof answer === 'string') return !answer.trim();
  if (Array.isArray(answer)) return !answer.length;
  return typeof answer === 'object' && answer.value === null && !answer.text;
};

/** Whether a person gave this answer, as against leaving it blank or to the asset's area. */
export const isGiven = (answer) => !isBlank(answer) && !answer.auto;

/** Why an answer that is not blank cannot stand in this field, as a violation's code; else null. */
export const flawOf = (field, answer) => {
  if (field.type === 'text' && answer.length > LIMITS.text) return 'too_long';
  if (FITS[field.type](answer, field)) return null;
  return field.type === 'number' && !Number.isFinite(answer.value) ? 'number' : 'invalid';
};

/**
 * A sound answer as it is stored: text trimmed, and a number with its unit. One field's share of a
 * total also keeps the `whole` that was typed.
 */
export const tidyAnswer = (field, answer) => {
  if (field.type === 'text') return answer.trim();
  if (field.type !== 'number') return answer;
  const figure = ({ value, unit }) => ({ value, unit: unit || field.unit || null });
  const { whole } = answer;
  return whole ? { ...figure(answer), whole: figure(whole) } : figure(answer);
};
