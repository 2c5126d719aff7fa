import { convert } from '../units.js';
import { valueIn } from './answers.js';
import { addDays } from './days.js';

export const NUTRIENTS = ['nitrogen', 'phosphate', 'potash'];

/** A rate per area times an area; null for any other rate. */
const spread = (rate, areaHa) => {
  const [unit, per] = rate?.unit?.split('/') ?? [];
  const area = per && areaHa !== null ? convert(areaHa, 'ha', per) : null;
  return area === null ? null : { value: rate.value * area, unit };
};

/** A figure as a total: one that is given per area is multiplied out. Null if that cannot be done. */
export const amountOver = (figure, areaHa) =>
  figure?.unit?.includes('/') ? spread(figure, areaHa) : figure;

const waterVolume = (water, areaHa) => {
  const depthM = valueIn(water, 'm');
  if (depthM === null) return water;
  return areaHa === null ? null : { value: depthM * areaHa * 10_000, unit: 'm³' };
};

// Rounding first keeps 504 h at 21 days whatever the last bit of the conversion.
const wholeDays = (days) => Math.ceil(Number(days.toFixed(6)));

/**
 * What a record put on the ground: `{ kind, name, lot, amount, rate, harvestFrom }` for each product,
 * seed, nutrient and watering. `harvestFrom` is the first date outside its pre-harvest interval.
 */
export const inputsOf = (answers, { areaHa, endDay, crop, planting }) => {
  const areaOf = (scope) => valueIn(scope.area, 'ha') ?? areaHa;
  const product = (scope) => {
    const wait = valueIn(scope.preHarvestInterval, 'd');
    return {
      kind: 'product',
      name: scope.product ?? null,
      lot: scope.productLot,
      rate: scope.rate,
      amount: amountOver(scope.productAmount, areaOf(scope)) ?? spread(scope.rate, areaOf(scope)),
      harvestFrom: wait ? addDays(endDay, wholeDays(wait)) : undefined,
    };
  };
  const rows = answers.having('product', 'rate', 'productAmount', 'preHarvestInterval');
  // A product named above a group of other products, such as a carrier, is one more input.
  const besides = answers.top.product && answers.rows.some((row) => row.product);
  const seeds = planting ? answers.having('seedLot', 'seedRate', 'variety') : [];
  return [
    ...(besides ? [answers.top, ...answers.rows.filter((row) => row.product)] : rows).map(product),
    ...seeds.map((scope) => ({
      kind: 'seed',
      name: [scope.crop ?? crop, scope.variety].filter(Boolean).join(' ') || null,
      lot: scope.seedLot,
      rate: scope.seedRate,
      amount: spread(scope.seedRate, areaOf(scope)),
    })),
    ...NUTRIENTS.flatMap((kind) =>
      answers.having(kind).map((scope) => ({
        kind,
        amount: amountOver(scope[kind], areaOf(scope)),
      })),
    ),
    ...answers
      .having('water')
      .map((scope) => ({ kind: 'water', amount: waterVolume(scope.water, areaOf(scope)) })),
  ];
};
