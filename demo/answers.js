const of = (value, unit) => ({ value, unit });

const CROPS = [
  { crop: 'Corn', variety: 'Hybrid 112', seeds: 80_000, rowCm: 76, tonnes: 11, moisture: 19 },
  { crop: 'Soybean', variety: 'Group 7', seeds: 320_000, rowCm: 45, tonnes: 3.8, moisture: 14 },
  { crop: 'Sorghum', variety: 'Red 40', seeds: 180_000, rowCm: 50, tonnes: 6, moisture: 16 },
];

// Invented products: their rates and intervals are no label's.
const PRODUCTS = [
  ['Weeds', 'Demo herbicide', 'Herbicide', 2, 12, 30],
  ['Rust', 'Demo fungicide', 'Fungicide', 0.6, 72, 14],
];

/** The crop that the field at this place in the list grows. */
export const cropOf = (index) => CROPS[index % CROPS.length];

/** For each starter form that the demo uses, its answers for a `{ field, index, at, date }`. */
export const answersFor = ({ between, pick, machines }) => ({
  planting: ({ index, date }) => {
    const { crop, variety, seeds, rowCm } = cropOf(index);
    return {
      crop,
      variety,
      date,
      seedLot: `${crop[0]}-${101 + (index % 9)}`,
      population: of(seeds, 'seeds/ha'),
      rowWidth: of(rowCm, 'cm'),
      planter: machines.planter,
    };
  },
  fertiliser: ({ date }) => ({
    fertiliser: 'NPK 10-26-26',
    rate: of(between(18, 30) * 10, 'kg/ha'),
    date,
    n: of(10, '%'),
    p: of(26, '%'),
    k: of(26, '%'),
    method: 'Banded',
  }),
  spray: ({ at, late }) => {
    const [target, product, kind, rate, hours, days] = PRODUCTS[late ? 1 : 0];
    const intervals = { rei: of(hours, 'h'), phi: of(days, 'd') };
    return {
      start: new Date(Date.parse(at) - 2 * 3_600_000).toISOString(),
      end: at,
      target,
      products: [{ product, kind, registration: 'DEMO-1', rate: of(rate, 'L/ha'), ...intervals }],
      sprayer: machines.sprayer,
      carrier: of(120, 'L/ha'),
      tank: of(3000, 'L'),
      wind: of(between(4, 14), 'km/h'),
    };
  },
  irrigation: ({ date }) => ({ source: 'Well 1', date, depth: of(between(12, 30), 'mm') }),
  stand: ({ index }) => {
    const { seeds, rowCm } = cropOf(index);
    const seedsInLength = (seeds * 5 * rowCm) / 1_000_000;
    const count = () => ({ plants: of(between(seedsInLength * 0.85, seedsInLength), 'plants') });
    return {
      rowWidth: of(rowCm, 'cm'),
      length: of(5, 'm'),
      counts: [count(), count(), count()],
      seeded: of(seeds, 'seeds/ha'),
    };
  },
  pest: () => {
    const affected = between(0, 9);
    return {
      pest: pick(['Armyworm', 'Aphids', 'Stink bug', 'Rust', 'Pigweed', 'Leaf blight']),
      checked: of(20, null),
      affected: of(affected, null),
      severity: String(Math.ceil(affected / 2)),
      action: ['None', 'Watch', 'Watch', 'Treat'][Math.floor(affected / 3)],
    };
  },
  soil: ({ point }) => ({
    sampleId: `S-${point.number}`,
    hasResults: true,
    ph: of(between(5.4, 6.8, 1), null),
    phosphorus: of(between(12, 48), 'ppm'),
    potassium: of(between(90, 220), 'ppm'),
    extraction: 'Mehlich-3',
  }),
  grain: ({ field, index, date }) => {
    const { crop, tonnes, moisture } = cropOf(index);
    const load = () => ({
      gross: of(14_000 + between(0.85, 1.1, 3) * tonnes * Math.round(field.areaHa) * 250, 'kg'),
      tare: of(14_000, 'kg'),
      moisture: of(between(moisture - 1, moisture + 1, 1), '%'),
      destination: 'Bin 1',
    });
    return {
      crop,
      date,
      lot: `H-${index + 1}`,
      final: true,
      loads: [load(), load(), load(), load()],
    };
  },
});
