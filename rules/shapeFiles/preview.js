import { fromParts, kindOf, partsOf, pathsOf } from '../geometry/parts.js';

const MOST_VERTICES = 40_000;
const FEWEST_IN_PATH = 8;

const thinPath = (path, share) => {
  const stride = Math.min(Math.ceil(1 / share), Math.ceil(path.length / FEWEST_IN_PATH));
  const kept = [];
  for (let i = 0; i < path.length - 1; i += stride) kept.push(path[i]);
  kept.push(path[path.length - 1]);
  return kept;
};

/**
 * Gives `thin(geometry)` for a file of `count` features. Its results have so few vertices in all
 * that a map draws them at once, and are for looking at only. Each shape has an equal allowance,
 * with what earlier ones left over, so the fields of an ordinary file stay whole.
 */
export const createThinner = (count) => {
  const each = MOST_VERTICES / count;
  let allowance = 0;
  return (geometry) => {
    const kind = kindOf(geometry);
    if (kind === 'point') return geometry;
    const vertices = pathsOf(geometry).reduce((sum, path) => sum + path.length, 0);
    const share = (allowance + each) / vertices;
    allowance = Math.max(0, allowance + each - vertices);
    if (share >= 1) return geometry;
    const thin = (path) => thinPath(path, share);
    return fromParts(
      kind,
      partsOf(geometry).map((part) => (kind === 'line' ? thin(part) : part.map(thin))),
    );
  };
};
