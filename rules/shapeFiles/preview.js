import { fromParts, kindOf, partsOf, pathsOf } from '../geometry/parts.js';

const MOST_VERTICES = 40_000;
const FEWEST_IN_PATH = 8;

const mapPaths = (geometry, change) => {
  const kind = kindOf(geometry);
  const changePart = kind === 'line' ? change : (rings) => rings.map(change);
  return fromParts(kind, partsOf(geometry).map(changePart));
};

// One list of numbers takes a fraction of the memory that a list for each position does.
const thinPath = (path, share) => {
  const stride = Math.min(Math.ceil(1 / share), Math.ceil(path.length / FEWEST_IN_PATH));
  const last = path.length - 1;
  const numbers = Array(2 * Math.ceil(last / stride) + 2);
  for (let i = 0; i < numbers.length; i += 2) {
    const position = path[Math.min((i / 2) * stride, last)];
    ({ 0: numbers[i], 1: numbers[i + 1] } = position);
  }
  return numbers;
};

const pairsOf = (numbers) => {
  const path = [];
  for (let i = 0; i < numbers.length; i += 2) path.push([numbers[i], numbers[i + 1]]);
  return path;
};

/**
 * Gives `thin(geometry)` for a file of `count` features. Its outlines have so few vertices in all
 * that a map draws them at once, and are for looking at only. Each shape has an equal allowance,
 * with what earlier ones left over, so the fields of an ordinary file stay whole.
 */
export const createThinner = (count) => {
  const each = MOST_VERTICES / count;
  let allowance = 0;
  return (geometry) => {
    if (kindOf(geometry) === 'point') return geometry;
    const vertices = pathsOf(geometry).reduce((sum, path) => sum + path.length, 0);
    const share = (allowance + each) / vertices;
    allowance = Math.max(0, allowance + each - vertices);
    return mapPaths(geometry, (path) => thinPath(path, share));
  };
};

/** The geometry to draw for an outline. */
export const drawnOutline = (outline) =>
  kindOf(outline) === 'point' ? outline : mapPaths(outline, pairsOf);
