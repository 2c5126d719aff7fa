import { all, answerOf, compare, is } from '../forms/build.js';
import { GRAINS } from '../seasons/grains.js';
import { convert } from '../units.js';

// Short ways to write the builder's own field format.

const field =
  (type, preset) =>
  (key, label, settings = {}) => ({ key, type, label, ...preset, ...settings });

export const text = field('text');
export const note = field('text', { multiline: true });
export const number = field('number', { min: 0 });
export const count = field('number', { min: 0, integer: true });
export const percent = field('number', { min: 0, max: 100, unit: '%' });
export const date = field('date');
export const today = field('date', { required: true, defaultFrom: 'now' });
export const now = field('dateTime', { required: true, defaultFrom: 'now' });
export const yesNo = field('yesNo');
export const photo = field('photo');
export const person = field('person');
export const me = field('person', { defaultFrom: 'me' });
export const equipment = field('equipment');
export const signature = field('signature');
export const section = field('section');

export const REQUIRED = { required: true };
export const KEPT = { keepLast: true };
export const DETAIL = { meaning: 'productDetail' };

/** A single choice from options written with commas between them. */
export const choice = (key, label, options, settings) =>
  field('singleChoice')(key, label, { options: options.split(', '), ...settings });

/** A value that the form works out. */
export const calculated = (key, label, formula, settings) =>
  field('calculated')(key, label, { formula, ...settings });

/** A repeating group that needs at least one row. */
export const group = (key, label, itemLabel, fields) =>
  field('group')(key, label, { required: true, itemLabel, fields });

const CROPS = `${Object.keys(GRAINS).join(', ')}, Canola, Alfalfa, Cotton, Potatoes`;

/** The crop, from a list that takes any other name too. */
export const crop = (settings) => choice('crop', 'Crop', CROPS, { allowOther: true, ...settings });

/** Settings for a field that is shown, and then required, only when a condition holds. */
export const neededWhen = (condition) => ({ showWhen: condition, required: true });

/** A condition on a yes/no field. */
export const whenYes = (key) => all(is(key, 'yes'));

/** A check of one field against another. */
export const versus = (key, how, otherKey, settings) => ({
  ...all(compare(answerOf(key), how, answerOf(otherKey))),
  ...settings,
});

/** What a starter needs to suit a unit system. */
export const kitFor = (unitSystem) => {
  const pick = (metric, imperial) => (unitSystem === 'imperial' ? imperial : metric);
  /** `unit` and `units` from each system's list, the usual unit first. */
  const units = (metric, imperial) => {
    const [unit, ...others] = pick(metric, imperial).split(', ');
    return { unit, ...(others.length && { units: others }) };
  };
  /** Units with a usual range, which is given in the first imperial unit and only warns. */
  const usual = (metric, imperial, low, high) => {
    const settings = units(metric, imperial);
    const own = (value) =>
      pick(Number(convert(value, imperial.split(', ')[0], settings.unit).toPrecision(2)), value);
    return { ...settings, ...(low && { warnMin: own(low) }), warnMax: own(high) };
  };
  const area = (label, settings) =>
    number('area', label, {
      required: true,
      defaultFrom: 'area',
      ...units('ha', 'ac'),
      ...settings,
    });
  return { pick, units, usual, area };
};
