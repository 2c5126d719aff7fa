import { nameKey } from './names.js';

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const areaOf = ({ areaHa, assetAreaHa }) => areaHa ?? assetAreaHa ?? 0;

/**
 * The hectares that some work (`{ event, share }`) covered on a field, or null if unknown. Several
 * passes over one asset cover no more than the area that it had then.
 */
export const coveredHa = (works, fieldId) => {
  const limitOf = (assetId) =>
    Math.max(
      ...works
        .filter(({ event }) => event.assetId === assetId)
        .map(({ event, share }) => Math.max(areaOf(event), event.assetAreaHa ?? Infinity) * share),
    );
  const assetIds = [...new Set(works.map(({ event }) => event.assetId))];
  const covered = assetIds.map((assetId) => {
    const passes = works.filter(({ event }) => event.assetId === assetId);
    return Math.min(sum(passes.map(({ event, share }) => areaOf(event) * share)), limitOf(assetId));
  });
  return Math.min(sum(covered), assetIds.includes(fieldId) ? limitOf(fieldId) : Infinity) || null;
};

const varietiesOf = ({ varieties }) => varieties.map(nameKey).sort().join();

/**
 * Whether a planting repeats earlier ones of its crop, as when two people record the same job: the
 * same asset, day and variety, and together more ground than there is.
 */
export const repeatsPlanting = (planting, earlier) => {
  const same = earlier.filter(
    (other) =>
      other.assetId === planting.assetId &&
      other.day === planting.day &&
      (varietiesOf(other) === varietiesOf(planting) ||
        !(varietiesOf(other) && varietiesOf(planting))),
  );
  // Planters overlap their passes, so a little more than the boundary is still one planting.
  const room = (planting.assetAreaHa ?? 0) * 1.1;
  return same.length > 0 && sum([planting, ...same].map(areaOf)) >= room;
};
