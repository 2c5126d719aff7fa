import { convert, dimensionOf, SYSTEM_UNITS } from '../units.js';

// The usual unit for a total, and the one for less than one of those.
const TOTAL_UNITS = {
  metric: { volume: ['L', 'mL'], mass: ['kg', 'g'] },
  imperial: { volume: ['gal', 'fl oz'], mass: ['lb', 'oz'] },
};

const as = ({ value, unit }, wanted) => ({ value: convert(value, unit, wanted), unit: wanted });

const perArea = ({ value, unit }, areaHa, unitSystem) => {
  const { area } = SYSTEM_UNITS[unitSystem];
  return areaHa
    ? { value: value / convert(areaHa, 'ha', area), unit: `${unit ?? ''}/${area}` }
    : null;
};

const handy = (amount, unitSystem) => {
  const [usual, small] = TOTAL_UNITS[unitSystem][dimensionOf(amount.unit)] ?? [];
  return usual ? as(amount, as(amount, usual).value < 1 ? small : usual) : amount;
};

/** An input's amount as people quote it: `{ total, rate }`, where water's rate is a depth. */
export const inputFigures = (kind, amount, { areaHa, unitSystem }) => {
  const metric = unitSystem === 'metric';
  if (kind === 'water') {
    const depth = areaHa && { value: as(amount, 'm³').value / (areaHa * 10_000), unit: 'm' };
    return {
      total: as(amount, metric ? 'm³' : 'ac-in'),
      rate: depth ? as(depth, metric ? 'mm' : 'in') : null,
    };
  }
  const total = handy(amount, unitSystem);
  const each = areaHa && { ...total, value: perArea(total, areaHa, unitSystem).value };
  return {
    total,
    rate: each ? perArea(as(total, handy(each, unitSystem).unit), areaHa, unitSystem) : null,
  };
};

/** A harvested amount as people quote it, `{ total, rate }`: tonnes, or bushels of grain, or pounds. */
export const yieldFigures = (amount, { areaHa, kgPerBushel }, unitSystem) => {
  let total = amount;
  if (amount.unit === 'kg') {
    if (unitSystem === 'metric') total = as(amount, amount.value < 1000 ? 'kg' : 't');
    else total = kgPerBushel ? { value: amount.value / kgPerBushel, unit: 'bu' } : as(amount, 'lb');
  }
  return { total, rate: perArea(total, areaHa, unitSystem) };
};
