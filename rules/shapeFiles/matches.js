import { indexBoxes } from '../geometry/boxes.js';
import { growBox } from '../geometry/plane.js';
import { boundsOf } from '../hierarchy.js';
import { foldText } from '../text.js';

// About 10 cm, so that the same field matches after a trip through another format.
const SAME_DEGREES = 1e-6;
const SAME_SIZE = 1e-3;
// A point or a straight line has no box to speak of, and a new survey moves it this much.
const RESURVEY_M = 15;
const MOSTLY_THE_SAME_GROUND = 0.5;
const PERFECT = 6.999;

const kindOfSize = ({ areaHa, lengthM }) => {
  if (areaHa !== null) return 'polygon';
  return lengthM === null ? 'point' : 'line';
};

const reachOf = (size) =>
  size.areaHa === null ? growBox(boundsOf(size), RESURVEY_M) : boundsOf(size);

const overlapOf = (a, b) => {
  const areaOf = (box) => Math.max(0, box[2] - box[0]) * Math.max(0, box[3] - box[1]);
  const shared = areaOf([
    Math.max(a[0], b[0]),
    Math.max(a[1], b[1]),
    Math.min(a[2], b[2]),
    Math.min(a[3], b[3]),
  ]);
  return shared / (areaOf(a) + areaOf(b) - shared);
};

const isSameShape = (a, b) => {
  const amount = (size) => size.areaHa ?? size.lengthM ?? 0;
  return (
    ['west', 'south', 'east', 'north'].every(
      (side) => Math.abs(a[side] - b[side]) <= SAME_DEGREES,
    ) && Math.abs(amount(a) - amount(b)) <= amount(a) * SAME_SIZE
  );
};

// The same shape counts most, then the same name, then the ground shared. Zero is no match.
const likeness = ({ name, size }, reach, asset) => {
  if (kindOfSize(size) !== kindOfSize(asset)) return 0;
  const overlap = overlapOf(reach, reachOf(asset));
  if (!(overlap >= MOSTLY_THE_SAME_GROUND)) return 0;
  const score = 4 * isSameShape(size, asset) + 2 * (foldText(name) === foldText(asset.name));
  return score && score + overlap;
};

/**
 * Pairs drafts with the assets that they already are: those of the same shape, or of the same name
 * on mostly the same ground. Names alone never match, since farms share them. Gives a Map from a
 * draft's id to its asset, and uses no asset twice.
 */
export const matchDrafts = (drafts, assets) => {
  const matches = new Map();
  if (!assets.length) return matches;
  const index = indexBoxes(assets.map(reachOf));
  const taken = new Set();
  let waiting = drafts.filter(({ size }) => size);
  // The surest pairs are made first, so that a lookalike cannot take another draft's asset.
  for (const atLeast of [6, 4, 2]) {
    waiting = waiting.filter((draft) => {
      const reach = reachOf(draft.size);
      const [x, y] = [(reach[0] + reach[2]) / 2, (reach[1] + reach[3]) / 2];
      let [best, bestScore] = [-1, atLeast];
      for (const i of index.search(x, y, x, y, (at) => !taken.has(at))) {
        const score = likeness(draft, reach, assets[i]);
        if (score > bestScore) [best, bestScore] = [i, score];
        if (score > PERFECT) break;
      }
      if (best < 0) return true;
      taken.add(best);
      matches.set(draft.id, assets[best]);
      return false;
    });
  }
  return matches;
};
