import { nameKey } from '../../rules/seasons/names.js';
import { listUses, searchNames } from '../models/recordFacts.js';
import { summariseSeasons } from './seasons.js';

const TRACED = ['harvestLot', 'product', 'productLot', 'seedLot'];

/** The lots and products that match a search; for an empty one, the latest harvest lots. */
export const searchTraceable = (db, text, limit) =>
  searchNames(db, text.trim() ? TRACED : ['harvestLot'], text, limit);

const isHarvest = ({ event }) => event.kind === 'harvest';

const backFromLot = (season, key) => ({
  sources: season.works.filter((work) => !isHarvest(work) && work.event.applies),
  harvests: season.works.filter(({ detail }) => detail.lots.some((lot) => nameKey(lot) === key)),
});

const onFromInput = (season, key, kind) => {
  const matches = (input) =>
    input.kind === (kind === 'seedLot' ? 'seed' : 'product') &&
    nameKey((kind === 'product' ? input.name : input.lot) ?? '') === key;
  const sources = season.works
    .map((work) => ({
      ...work,
      detail: { ...work.detail, inputs: work.detail.inputs.filter(matches) },
    }))
    .filter(({ detail }) => detail.inputs.length);
  const reached = ({ event }) => sources.some((source) => source.event.day <= event.day);
  return { sources, harvests: season.works.filter(isHarvest).filter(reached) };
};

/**
 * Traces a harvest lot back to every input of its seasons, or a product, product lot or seed lot on
 * to the harvests that followed it. Gives the latest `limit` seasons, each with `sources` and
 * `harvests`, the ids of records that are on no field, and whether there are `more`.
 */
export const trace = async (db, { kind, key }, limit) => {
  const found = await listUses(db, { kind, key }, limit + 1);
  const uses = found.slice(0, limit);
  const seasons = await summariseSeasons(db, uses.map(({ seasonId }) => seasonId).filter(Boolean));
  const follow = kind === 'harvestLot' ? backFromLot : onFromInput;
  return {
    seasons: seasons.map((season) => ({ ...season, ...follow(season, key, kind) })),
    unplaced: uses
      .filter(({ seasonId }) => !seasonId)
      .map(({ recordId, at }) => ({ recordId, at })),
    more: found.length > limit,
  };
};
