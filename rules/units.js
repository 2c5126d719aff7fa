const FOOT = 0.3048;
const POUND = 0.45359237;
const GALLON = 0.003785411784;
const ACRE = 4046.8564224;

// Each unit's dimension and its exact size in SI. A rate is written as two of them: `L/ha`.
const UNITS = {
  mm: ['length', 0.001],
  cm: ['length', 0.01],
  m: ['length', 1],
  km: ['length', 1000],
  in: ['length', FOOT / 12],
  ft: ['length', FOOT],
  mi: ['length', FOOT * 5280],
  'm²': ['area', 1],
  ha: ['area', 10000],
  'ft²': ['area', FOOT * FOOT],
  ac: ['area', ACRE],
  kg: ['mass', 1],
  lb: ['mass', POUND],
  L: ['volume', 0.001],
  gal: ['volume', GALLON],
  'm/s': ['speed', 1],
  'km/h': ['speed', 1 / 3.6],
  mph: ['speed', (FOOT * 5280) / 3600],
};

/** A value in another unit of the same dimension; null when the two do not convert. */
export const convert = (value, from, to) => {
  if (from === to) return value;
  if (from === '°C' && to === '°F') return value * 1.8 + 32;
  if (from === '°F' && to === '°C') return (value - 32) / 1.8;
  const [source, target] = [UNITS[from], UNITS[to]];
  return source && source[0] === target?.[0] ? (value * source[1]) / target[1] : null;
};

/** The units that each system shows for what the app itself measures. */
export const SYSTEM_UNITS = {
  metric: { area: 'ha', smallArea: 'm²', length: 'm', temperature: '°C', speed: 'm/s' },
  imperial: { area: 'ac', smallArea: 'ft²', length: 'ft', temperature: '°F', speed: 'mph' },
};
