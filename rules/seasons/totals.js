import { convert } from '../units.js';
import { coveredHa } from './areas.js';
import { cropKey, grainOf } from './grains.js';
import { amountOver, NUTRIENTS } from './inputs.js';
import { nameKey } from './names.js';

const KINDS = ['seed', 'product', ...NUTRIENTS, 'water'];

/** Adds an amount to the total that it converts to. Litres and kilograms stay apart. */
const addAmount = (totals, { value, unit }, share) => {
  const total = totals.find((other) => convert(value, unit, other.unit) !== null);
  if (total) total.value += convert(value, unit, total.unit) * share;
  else totals.push({ value: value * share, unit });
};

/**
 * The inputs of a season's works (`{ event, detail, share }`), totalled per product:
 * `{ key, kind, name, amounts, lots, uses, unmeasured }`. `unmeasured` counts uses with no amount.
 */
export const totalInputs = (works) => {
  const totals = new Map();
  for (const { detail, share } of works.filter((work) => work.share > 0)) {
    for (const { kind, name, lot, amount } of detail.inputs) {
      const key = `${kind} ${nameKey(name ?? '')}`;
      if (!totals.has(key)) {
        totals.set(key, { key, kind, name, amounts: [], lots: [], uses: 0, unmeasured: 0 });
      }
      const total = totals.get(key);
      total.uses += 1;
      if (amount) addAmount(total.amounts, amount, share);
      else total.unmeasured += 1;
      if (lot && !total.lots.map(nameKey).includes(nameKey(lot))) total.lots.push(lot);
    }
  }
  return [...totals.values()].sort((a, b) => KINDS.indexOf(a.kind) - KINDS.indexOf(b.kind));
};

const ofKind = (works, kind) =>
  works.filter(({ event, share }) => event.kind === kind && share > 0);

/** The hectares that a season's plantings covered on its field, or null. */
export const plantedHa = (works, fieldId) => coveredHa(ofKind(works, 'planting'), fieldId);

/**
 * What a season yielded, or null before any harvest with an amount. Each load is brought to one
 * reference moisture, the latest that a harvest gave or else the grain's own, before they are added.
 * Gives `{ amounts, areaHa, reference, kgPerBushel, uncorrected, unweighed, repeated }`; weights are
 * in kilograms.
 */
export const totalYield = (works, { assetId, crop }) => {
  const harvests = ofKind(works, 'harvest').filter(({ detail }) => detail.loads.length);
  const loads = harvests.flatMap(({ event, detail, share }) =>
    detail.loads.map((load) => ({
      ...load,
      share,
      amount: amountOver(load.amount, event.areaHa ?? event.assetAreaHa) ?? load.amount,
    })),
  );
  if (!loads.length) return null;

  const grain = grainOf(cropKey(crop));
  const given = (figure) => loads.findLast((load) => load[figure] !== null)?.[figure];
  const kgPerBushel = given('kgPerBushel') || (grain && convert(grain.pounds, 'lb', 'kg'));
  const wanted = given('reference') ?? grain?.moisture;
  const reference = given('moisture') !== undefined && wanted < 100 ? wanted : null;

  const amounts = [];
  for (const { amount, moisture, share } of loads) {
    const dry = reference === null || moisture === null ? 1 : (100 - moisture) / (100 - reference);
    const kg =
      amount.unit === 'bu' && kgPerBushel
        ? amount.value * kgPerBushel
        : convert(amount.value, amount.unit, 'kg');
    addAmount(amounts, kg === null ? amount : { value: kg, unit: 'kg' }, dry * share);
  }
  const measured = harvests.every(({ event }) => event.areaHa !== null);
  return {
    amounts,
    areaHa: (measured ? null : plantedHa(works, assetId)) ?? coveredHa(harvests, assetId),
    reference,
    kgPerBushel,
    uncorrected: reference === null ? 0 : loads.filter(({ moisture }) => moisture === null).length,
    unweighed: ofKind(works, 'harvest').reduce(
      (count, { detail }) => count + (detail.unweighed ?? 0),
      0,
    ),
    repeated: works.reduce((count, { repeated = 0 }) => count + repeated, 0),
  };
};

/**
 * The products among some works whose pre-harvest interval has not passed on a harvest's date, the
 * latest to clear first: `{ recordId, product, appliedOn, clearsOn }`.
 */
export const intervalsOpenOn = (works, day) =>
  works
    .flatMap(({ event, detail }) =>
      detail.inputs
        .filter(({ harvestFrom }) => event.day <= day && day < harvestFrom)
        .map(({ name, harvestFrom }) => ({
          recordId: event.id,
          product: name,
          appliedOn: event.day,
          clearsOn: harvestFrom,
        })),
    )
    .sort((a, b) => b.clearsOn.localeCompare(a.clearsOn));
