import Problem from '../problem.js';

const MEGABYTE = 1024 * 1024;

/** The most that one import takes. `depth` is for nested elements, collections and links. */
export const LIMITS = { fileMb: 10, unpackedMb: 40, features: 5000, depth: 64 };

const refuseAbove =
  (code, limit, unit = 1) =>
  (amount) => {
    if (amount > limit * unit) throw new Problem(code, { count: limit });
  };

/** Each throws a Problem that names its limit. Sizes are in bytes. */
export const checkFileSize = refuseAbove('import_too_large', LIMITS.fileMb, MEGABYTE);
export const checkUnpackedSize = refuseAbove('import_unpacks_large', LIMITS.unpackedMb, MEGABYTE);
export const checkFeatureCount = refuseAbove('import_too_many', LIMITS.features);
export const checkDepth = refuseAbove('import_too_deep', LIMITS.depth);
