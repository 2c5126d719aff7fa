import { convert } from '../../../rules/units.js';
import NumberField from '../../components/NumberField.js';

/** The props of a Bound input for a temperature in `unit`. */
export const temperatureField = (control, unit) => ({
  as: NumberField,
  signed: true,
  control,
  unit,
});

/** A stored temperature as it is typed in `unit`, without the dust of conversion. Blank stays blank. */
export const typedIn = (unit, valueC) =>
  Number.isFinite(valueC) ? Number(convert(valueC, '°C', unit).toFixed(4)) : null;
