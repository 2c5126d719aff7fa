import { boxOfPaths } from '../geometry/boxes.js';
import { contains } from '../geometry/hit.js';
import { distanceM, measure } from '../geometry/measure.js';
import { kindOf, partsOf } from '../geometry/parts.js';
import { metresPerDegree } from '../geometry/plane.js';
import Problem from '../problem.js';

export const SPACING_M = { min: 10, max: 500 };
export const MOST_POINTS = 500;
// A point keeps about a centimetre from the edge, so that rounding cannot put it outside.
const MARGIN = 1e-7;

/** Where a line at `level` on one axis crosses some rings, in order along the other. */
const crossings = (rings, across, level) => {
  const found = [];
  for (const ring of rings) {
    for (let i = 1; i < ring.length; i += 1) {
      const [a, b] = [ring[i - 1], ring[i]];
      if (a[across] > level === b[across] > level) continue;
      const part = (level - a[across]) / (b[across] - a[across]);
      found.push(a[1 - across] + part * (b[1 - across] - a[1 - across]));
    }
  }
  return found.sort((a, b) => a - b);
};

/** The unbroken runs of points in one polygon, on a lattice centred on it, along its longer side. */
const runsIn = (rings, spacingM) => {
  const box = boxOfPaths(rings);
  const axes = metresPerDegree((box[1] + box[3]) / 2).map((metres, axis) => {
    const step = spacingM / metres;
    const count = Math.max(1, Math.round((box[axis + 2] - box[axis]) / step));
    return { step, count, start: (box[axis] + box[axis + 2] - (count - 1) * step) / 2 };
  });
  const across = axes[0].count >= axes[1].count ? 1 : 0;
  const [rows, { step, start }] = [axes[across], axes[1 - across]];
  const runs = [];
  for (let row = 0; row < rows.count; row += 1) {
    const level = rows.start + row * rows.step;
    const edges = crossings(rings, across, level);
    const place = (i) => (across ? [start + i * step, level] : [level, start + i * step]);
    for (let i = 1; i < edges.length; i += 2) {
      const first = Math.max(0, Math.ceil((edges[i - 1] + MARGIN - start) / step));
      const last = Math.min(
        axes[1 - across].count - 1,
        Math.floor((edges[i] - MARGIN - start) / step),
      );
      if (last >= first) runs.push({ rings, row, first, last, place });
    }
  }
  return runs;
};

const runsOf = (geometry, spacingM) => partsOf(geometry).flatMap((part) => runsIn(part, spacingM));
const countOf = (runs) => runs.reduce((count, { first, last }) => count + last - first + 1, 0);

const beside = (a, b) =>
  a.rings === b.rings && Math.abs(a.row - b.row) === 1 && a.first <= b.last && b.first <= a.last;

/** Up one run and back down the one beside it; at a dead end, on to the nearest that is left. */
const walk = (runs) => {
  const left = new Set(runs);
  const path = [];
  let next = runs[0] && { run: runs[0], back: false };
  while (next) {
    const { run, back } = next;
    left.delete(run);
    for (let i = 0; i <= run.last - run.first; i += 1) {
      path.push(run.place(back ? run.last - i : run.first + i));
    }
    const neighbours = [...left].filter((other) => beside(run, other));
    [next] = (neighbours.length ? neighbours : [...left])
      .flatMap((other) =>
        [other.first, other.last].map((end, i) => ({
          run: other,
          back: i === 1,
          metres: distanceM(path.at(-1), other.place(end)),
        })),
      )
      .sort((a, b) => a.metres - b.metres);
  }
  return path;
};

const smallestFitting = (geometry, tooSmallM, stepM) => {
  const guessM = Math.sqrt((measure(geometry).areaHa * 10_000) / MOST_POINTS);
  const from = Math.floor(Math.max(tooSmallM, guessM * 0.8) / stepM) + 1;
  for (let steps = from; steps * stepM <= SPACING_M.max; steps += 1) {
    if (countOf(runsOf(geometry, steps * stepM)) <= MOST_POINTS) return steps * stepM;
  }
  return null;
};

/**
 * A soil grid's positions inside a boundary, in walking order. Throws a Problem if there can be none
 * or too many; `grid_too_dense` gives the smallest `fitsM` that is a whole number of `stepM`.
 */
export const planGrid = (geometry, spacingM, stepM = 1) => {
  if (kindOf(geometry) !== 'polygon') throw new Problem('grid_no_boundary');
  if (!(spacingM >= SPACING_M.min && spacingM <= SPACING_M.max)) throw new Problem('grid_spacing');
  const runs = runsOf(geometry, spacingM);
  const count = countOf(runs);
  if (count > MOST_POINTS) {
    const fitsM = smallestFitting(geometry, spacingM, stepM);
    throw new Problem(fitsM ? 'grid_too_dense' : 'grid_too_large', { points: count, fitsM });
  }
  const positions = walk(runs).filter((position) => contains(geometry, position));
  if (!positions.length) throw new Problem('grid_empty');
  return positions;
};
