import { coveredHa, repeatsPlanting } from './areas.js';
import { chosenCrop, gatherCrops, growsOn, nextPlanting } from './crops.js';
import { DAY_MS, shifted } from './days.js';
import { cropKey } from './grains.js';
import { nameKey } from './names.js';

const [EVER, NEVER] = ['', '9999'];
/** An input this long before planting can reach a crop, though an unharvested one then stood there. */
const CARRY_OVER_DAYS = 90;
/** A crop planted from this month on is expected to be harvested in the next year. */
const AUTUMN = '09';

const latest = (instants) => instants.reduce((a, b) => (a > b ? a : b), EVER);

/** A crop's state, and the last instant of its season. */
const endOf = (crop, next) => {
  const harvest = crop.harvests[crop.harvests.length - 1];
  const handover = next && shifted(next.at, -1);
  if (!harvest) return { status: next ? 'ended' : 'growing', until: handover ?? NEVER };
  const replaced = next?.day >= harvest.day;
  if (!replaced && !crop.harvests.some(({ final }) => final)) {
    return { status: 'growing', until: NEVER };
  }
  const until = next?.day === harvest.day && handover < harvest.at ? handover : harvest.at;
  return { status: 'harvested', until, harvestedOn: harvest.day };
};

const harvestYearOf = ({ first, harvests }) => {
  const [year, month] = (harvests[0] ?? first).day.split('-');
  return Number(year) + Number(!harvests.length && month >= AUTUMN);
};

const varietyOf = ({ plantings, harvests }) => {
  const names = (plantings.length ? plantings : harvests).flatMap(({ varieties }) => varieties);
  const keys = names.map(nameKey);
  return names.filter((_, i) => keys.indexOf(keys[i]) === i).join(', ') || null;
};

/** Where a piece of work counts (`weight` above 0), and which other crops it only touched. */
const placeWork = (work, seasons, overlap) => {
  const chosen = chosenCrop(seasons.slice(0, -1), work.choice);
  if (chosen) return [{ season: chosen, weight: 1 }];
  const open = seasons.filter((one) => work.at <= one.until && growsOn(one, work.assetId, overlap));
  const homes = open.filter(({ spans }) => work.at > spans.get(work.assetId));
  const others = open.filter((season) => !homes.includes(season) && work.at > season.exposedSince);
  const key = cropKey(work.crop);
  const named = [...homes, ...others].find(({ keys }) => key && keys.includes(key));
  if (named) return [{ season: named, weight: 1 }];
  const planted = homes.reduce((sum, { plantedHa }) => sum + plantedHa, 0);
  return [
    ...homes.map((season) => ({ season, weight: season.plantedHa / planted })),
    ...(work.applies ? others.map((season) => ({ season, weight: 0 })) : []),
  ];
};

/**
 * A field's seasons, oldest first, from the events of its `sources` (a Map from asset to the field's
 * share of it). The last is always the `upcoming` one, which holds work that waits for a planting.
 *
 * Each season has `links` (`{ recordId, share, member }`: an input that only touched the crop is no
 * member) and, for records that have no event, the times that it covers on each source: after
 * `spans.get(assetId)`, up to and including `until`.
 */
export const deriveSeasons = ({ fieldId, events, sources, overlap }) => {
  const crops = gatherCrops(events, overlap);
  const shareOf = ({ assetId }) => sources.get(assetId);
  const seasons = crops.map((crop) => {
    const plantings = crop.plantings.map((event, i) => ({
      event,
      share: repeatsPlanting(event, crop.plantings.slice(0, i)) ? 0 : shareOf(event),
    }));
    const harvests = crop.harvests.map((event) => ({ event, share: shareOf(event) }));
    const counted = plantings.filter(({ share }) => share);
    return {
      ...crop,
      ...endOf(crop, nextPlanting(crop, crops, overlap)),
      id: `${fieldId}:${crop.first.id}`,
      crop: crop.name,
      variety: varietyOf(crop),
      harvestYear: harvestYearOf(crop),
      plantedOn: crop.plantings[0]?.day,
      plantedHa: coveredHa(counted.length ? counted : harvests, fieldId) ?? 1,
      links: [...plantings, ...harvests].map(({ event, share }) => ({
        recordId: event.id,
        share,
        member: true,
      })),
    };
  });
  const waiting = { status: 'upcoming', until: NEVER, assetIds: [fieldId], keys: [], plantedHa: 1 };
  seasons.push({ ...waiting, id: `${fieldId}:upcoming`, links: [] });

  seasons.forEach((season, i) => {
    const before = seasons
      .slice(0, i)
      .filter((earlier) => season.assetIds.some((id) => growsOn(earlier, id, overlap)));
    const sinceOn = (assetId) =>
      growsOn(season, assetId, overlap)
        ? latest(before.filter((one) => growsOn(one, assetId, overlap)).map(({ until }) => until))
        : NEVER;
    season.spans = new Map([...sources.keys()].map((assetId) => [assetId, sinceOn(assetId)]));
    if (!season.plantedOn) return;
    const plantedAt = season.first.at;
    const cleared = before.filter((one) => one.status === 'harvested' && one.until < plantedAt);
    const carryOver = shifted(plantedAt, -CARRY_OVER_DAYS * DAY_MS);
    season.exposedSince = latest([carryOver, ...cleared.map(({ until }) => until)]);
  });

  for (const work of events.filter(({ kind }) => kind === 'work')) {
    for (const { season, weight } of placeWork(work, seasons, overlap)) {
      season.links.push({ recordId: work.id, share: weight * shareOf(work), member: weight > 0 });
    }
  }
  return seasons;
};
