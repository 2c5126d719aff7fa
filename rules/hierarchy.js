import Problem from './problem.js';
import { LEVELS } from './tables/assets.js';

/** The level that a shape of this type makes: a boundary is a field, and most others are features. */
export const levelOf = (featureType) => {
  if (featureType === 'boundary') return 'field';
  return featureType === 'zone' ? 'zone' : 'feature';
};

/** Whether an asset may sit under a parent of this level, or at the top (null). */
export const canSitUnder = (level, parentLevel) => {
  if (level === 'field') return parentLevel === 'farm' || parentLevel === 'grower';
  return !parentLevel || LEVELS.indexOf(parentLevel) < LEVELS.indexOf(level);
};

/** The levels that may hold an asset of this level, highest first. */
export const parentLevels = (level) => LEVELS.filter((parent) => canSitUnder(level, parent));

/** Throws a Problem unless `asset` may sit under `parent`, which is null at the top. */
export const checkPlacement = (asset, parent) => {
  if (canSitUnder(asset.level, parent?.level ?? null)) return;
  throw new Problem(asset.level === 'field' ? 'field_needs_farm' : 'parent_too_low');
};

/** An asset's `[west, south, east, north]`, or null if it has no shape. */
export const boundsOf = ({ west, south, east, north }) =>
  Number.isFinite(west) ? [west, south, east, north] : null;
