import { daysBetween } from './days.js';
import { cropKey, grainOf } from './grains.js';

/** Plantings of one crop this close together, with no harvest between them, are one season. */
const SAME_PLANTING_DAYS = 90;
/** A harvest this soon after the final one is a late part of it. */
const LATE_HARVEST_DAYS = 60;
/** A crop can be harvested this long after another was sown among it. */
const UNDERSOWN_DAYS = 240;
/** A harvest sooner than this after planting more likely belongs to the crop before. */
const YOUNG_DAYS = 20;

const last = (list) => list[list.length - 1];
const compare = (a, b) => Number(a > b) - Number(a < b);

// Nothing is harvested on the day that it is planted, so on one day harvests come first.
const inOrder = (a, b) =>
  compare(a.day, b.day) || compare(a.kind, b.kind) || compare(a.at, b.at) || compare(a.id, b.id);

/** Whether a crop (`{ assetIds }`) grows on any of an asset's ground. */
export const growsOn = ({ assetIds }, assetId, overlap) =>
  assetIds.some((id) => overlap(id, assetId));

/** The first planting of a later crop on a crop's ground, after its own last planting. */
export const nextPlanting = (crop, crops, overlap) => {
  const { day } = last(crop.plantings) ?? crop.first;
  return crops
    .slice(crops.indexOf(crop) + 1)
    .flatMap(({ plantings }) => plantings)
    .filter((planting) => planting.day >= day && growsOn(crop, planting.assetId, overlap))
    .sort(inOrder)[0];
};

/**
 * The crop that someone moved a record to. If the record that it was known by has since been deleted,
 * as a duplicate may be, the same crop at about the same time stands in.
 */
export const chosenCrop = (crops, choice) => {
  if (!choice) return undefined;
  const holds = ({ plantings, harvests }) =>
    [...plantings, ...harvests].some(({ id }) => id === choice.recordId);
  const resembles = ({ keys, first }) =>
    keys.includes(cropKey(choice.crop)) &&
    Math.abs(daysBetween(first.day, choice.day)) <= SAME_PLANTING_DAYS;
  return crops.find(holds) ?? crops.find(resembles);
};

const cropPlanted = (crops, planting) =>
  crops.find(
    ({ keys, first, harvests }) =>
      !harvests.length &&
      keys[0] === cropKey(planting.crop) &&
      daysBetween(first.day, planting.day) <= SAME_PLANTING_DAYS,
  );

const cropHarvested = (crops, harvest, overlap) => {
  const key = cropKey(harvest.crop);
  const age = ({ day }) => daysBetween(day, harvest.day);
  const fits = (crop) => {
    if (!growsOn(crop, harvest.assetId, overlap)) return false;
    const closed = crop.harvests.some(({ final }) => final);
    const next = nextPlanting(crop, crops, overlap);
    if (closed && age(last(crop.harvests)) > LATE_HARVEST_DAYS) return false;
    if (next && age(next) > UNDERSOWN_DAYS) return false;
    // A name that matches nothing may be another word for the standing crop, but not for a grain.
    const renamed = !closed && !next && !(grainOf(key) && grainOf(crop.keys[0]));
    return !key || crop.keys.includes(key) || renamed;
  };
  const rank = ({ keys, plantings }) =>
    2 * Number(Boolean(key) && keys.includes(key)) +
    Number(!plantings.length || age(plantings[0]) >= YOUNG_DAYS);
  return last(crops.filter(fits).sort((a, b) => rank(a) - rank(b)));
};

/**
 * Gathers a field's plantings and harvests into crops, oldest first, whatever order they come in:
 * `{ first, name, keys, assetIds, plantings, harvests }`. A harvest that fits no planting, as in an
 * orchard or a farm's first year, makes a crop of its own.
 */
export const gatherCrops = (events, overlap) => {
  const crops = [];
  for (const event of events.filter(({ kind }) => kind !== 'work').sort(inOrder)) {
    const planted = event.kind === 'planting';
    let crop = planted
      ? cropPlanted(crops, event)
      : (chosenCrop(crops, event.choice) ?? cropHarvested(crops, event, overlap));
    if (!crop) {
      const name = event.crop ?? (planted ? null : (last(crops)?.name ?? null));
      const keys = [cropKey(name)];
      crop = { first: event, name, keys, assetIds: [event.assetId], plantings: [], harvests: [] };
      crops.push(crop);
    }
    crop[planted ? 'plantings' : 'harvests'].push(event);
    crop.name ??= event.crop;
    if (event.crop && !crop.keys.includes(cropKey(event.crop))) crop.keys.push(cropKey(event.crop));
    if (planted && !crop.assetIds.includes(event.assetId)) crop.assetIds.push(event.assetId);
  }
  return crops;
};
