const FOOT = 0.3048;
const POUND = 0.45359237;
const GALLON = 0.003785411784;
const ACRE = 4046.8564224;

// Each unit's exact size in SI, by dimension. A rate is written as two of them: `L/ha`.
const SIZES = {
  length: { mm: 0.001, cm: 0.01, m: 1, km: 1000, in: FOOT / 12, ft: FOOT, mi: FOOT * 5280 },
  area: { 'm²': 1, ha: 10000, 'ft²': FOOT * FOOT, ac: ACRE },
  volume: {
    mL: 1e-6,
    L: 0.001,
    hL: 0.1,
    '100 L': 0.1,
    'm³': 1,
    'fl oz': GALLON / 128,
    pt: GALLON / 8,
    qt: GALLON / 4,
    gal: GALLON,
    '100 gal': GALLON * 100,
    'ac-in': (ACRE * FOOT) / 12,
  },
  mass: {
    mg: 1e-6,
    g: 0.001,
    kg: 1,
    t: 1000,
    oz: POUND / 16,
    lb: POUND,
    cwt: POUND * 100,
    ton: POUND * 2000,
  },
  time: { s: 1, min: 60, h: 3600, d: 86400, wk: 604800 },
  calendar: { months: 1, years: 12 },
  speed: { 'm/s': 1, 'km/h': 1 / 3.6, mph: (FOOT * 5280) / 3600, kn: 1852 / 3600 },
  temperature: { '°C': 1, '°F': 1 / 1.8 },
  temperatureChange: { 'Δ°C': 1, 'Δ°F': 1 / 1.8 },
  pressure: { kPa: 1000, bar: 100000, psi: (POUND * 9.80665) / (FOOT / 12) ** 2 },
  ratio: { '%': 0.01, ppm: 1e-6, 'mg/kg': 1e-6 },
  count: { seeds: 1, plants: 1, count: 1 },
  // A bushel of grain is a weight that depends on the crop, so it converts to nothing by itself.
  bushel: { bu: 1 },
};

const UNITS = new Map(
  Object.entries(SIZES).flatMap(([dimension, sizes]) =>
    Object.entries(sizes).map(([unit, size]) => [
      unit,
      { dimension, size, zero: unit === '°F' ? 32 : 0 },
    ]),
  ),
);

const simple = (unit) => UNITS.get(unit) ?? { dimension: `(${unit})`, size: 1, zero: 0 };

/**
 * A unit's `dimension`, its `size` in SI and its reading at SI's `zero`. An unknown unit, such as
 * bales, is a dimension of its own.
 */
export const readUnit = (unit) => {
  if (!unit) return { dimension: 'none', size: 1, zero: 0 };
  if (UNITS.has(unit) || !unit.includes('/')) return simple(unit);
  const parts = unit.split('/').map((part) => simple(part.trim()));
  const dimension = parts.map((part) => part.dimension).join('/');
  return {
    dimension: dimension === 'length/time' ? 'speed' : dimension,
    size: parts.slice(1).reduce((size, part) => size / part.size, parts[0].size),
    zero: 0,
  };
};

/** What a unit measures: `mass`, `volume/area`, and so on; `none` for no unit. */
export const dimensionOf = (unit) => readUnit(unit).dimension;

/** A value in another unit of the same dimension; null when the two do not convert. */
export const convert = (value, from, to) => {
  if (from === to) return value;
  if (from === '°C' && to === '°F') return value * 1.8 + 32;
  if (from === '°F' && to === '°C') return (value - 32) / 1.8;
  const [source, target] = [readUnit(from), readUnit(to)];
  return source.dimension === target.dimension ? (value * source.size) / target.size : null;
};

/** The units that each system shows for what the app itself measures. */
export const SYSTEM_UNITS = {
  metric: { area: 'ha', smallArea: 'm²', length: 'm', temperature: '°C', speed: 'm/s' },
  imperial: { area: 'ac', smallArea: 'ft²', length: 'ft', temperature: '°F', speed: 'mph' },
};

const pairs = (text) => new Map(text.split(', ').map((pair) => pair.split('>')));

const COUNTERPARTS = {
  metric: pairs(
    'in>cm, ft>m, mi>km, ft²>m², ac>ha, fl oz>mL, pt>L, qt>L, gal>L, 100 gal>100 L, ac-in>m³, ' +
      'oz>g, lb>kg, cwt>kg, ton>t, mph>km/h, °F>°C, Δ°F>Δ°C, psi>bar',
  ),
  imperial: pairs(
    'mm>in, cm>in, m>ft, km>mi, m²>ft², ha>ac, mL>fl oz, L>gal, 100 L>100 gal, m³>gal, ' +
      'g>oz, kg>lb, t>ton, m/s>mph, km/h>mph, °C>°F, Δ°C>Δ°F, kPa>psi, bar>psi',
  ),
};

/** The unit that stands for this one in a unit system. Grain measures, like shared units, stay. */
export const unitInSystem = (unit, unitSystem) => {
  if (!unit) return unit;
  const parts = UNITS.has(unit) ? [unit] : unit.split('/');
  if (parts.includes('bu') || parts.includes('hL')) return unit;
  return parts.map((part) => COUNTERPARTS[unitSystem].get(part) ?? part).join('/');
};

/** A `{ value, unit }` as a unit system shows it. */
export const inSystem = ({ value, unit }, unitSystem) => {
  const shown = unitInSystem(unit, unitSystem);
  return { value: convert(value, unit, shown), unit: shown };
};

const LISTED_FIRST =
  '%, kg, lb, t, ton, L, gal, ha, ac, m, ft, cm, in, h, d, °C, °F, ' +
  'L/ha, mL/ha, m³/ha, gal/ac, qt/ac, pt/ac, fl oz/ac, kg/ha, g/ha, t/ha, lb/ac, oz/ac, cwt/ac, ' +
  'ton/ac, seeds/ha, seeds/ac, seeds/m², plants/ha, plants/ac, plants/m², bu/ac, bu/ha, lb/bu, ' +
  'kg/bu, kg/L, g/L, lb/gal, L/100 L, mL/100 L, gal/100 gal, L/min, L/h, m³/h, gal/min, gal/h, ' +
  'ha/h, ac/h';

/** The units that the builder offers by name. Any other may be typed. */
export const COMMON_UNITS = [...new Set([...LISTED_FIRST.split(', '), ...UNITS.keys()])].filter(
  (unit) => !unit.startsWith('100 '),
);

const SPELLINGS = new Map([
  ...[...UNITS.keys()].map((unit) => [unit.toLowerCase(), unit]),
  ...pairs(
    'm2>m², ft2>ft², m3>m³, sq m>m², sq ft>ft², acre>ac, hectare>ha, litre>L, liter>L, 100l>100 L, ' +
      'gallon>gal, floz>fl oz, pint>pt, quart>qt, gram>g, kilo>kg, kilogram>kg, pound>lb, ' +
      'ounce>oz, tonne>t, inch>in, inches>in, foot>ft, feet>ft, metre>m, meter>m, mile>mi, ' +
      'hr>h, hour>h, minute>min, day>d, week>wk, month>months, year>years, kph>km/h, ' +
      'bushel>bu, seed>seeds, plant>plants, percent>%, ºc>°C, ºf>°F',
  ),
]);

/** A typed unit in this module's spelling, so that `lbs per acre` converts. Others stay as typed. */
export const tidyUnit = (typed) =>
  typed
    .split(/\/|\sper\s/i)
    .map((part) => part.trim())
    .filter(Boolean)
    .map((part) => {
      // Mg is a tonne and mg a milligram, so there case matters.
      if (part === 'Mg') return 't';
      const name = part.toLowerCase();
      const singular = name.length > 2 && name.replace(/s$/, '');
      return SPELLINGS.get(name) ?? SPELLINGS.get(singular) ?? part;
    })
    .join('/');
