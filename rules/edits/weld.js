import { boxOfPaths, indexBoxes } from '../geometry/boxes.js';
import { distanceM } from '../geometry/measure.js';
import { fromParts, partsOf, pathsOf, samePosition } from '../geometry/parts.js';
import { growBox, nearestOnPaths } from '../geometry/plane.js';

// Files from other programs round their coordinates to about this.
const ROUNDING_M = 0.01;

/**
 * Gives a function that makes a path pass exactly through those of `vertices` that it passes within
 * `reachM` of. A point snapped to an edge is never exactly on it, and without this the two
 * shapes would keep a hairline gap or overlap.
 */
export const welderTo = (vertices, reachM = 0.001) => {
  if (!vertices.length) return (path) => path;
  const index = indexBoxes(vertices.map(([x, y]) => [x, y, x, y]));
  const near = (...ends) =>
    index
      .search(...growBox(boxOfPaths([ends]), reachM))
      .map((i) => vertices[i])
      .filter((vertex) => nearestOnPaths([ends], vertex, reachM))
      .sort((a, b) => distanceM(ends[0], a) - distanceM(ends[0], b));
  return (path) =>
    path
      .map((point) => near(point)[0] ?? point)
      .flatMap((point, i, moved) => {
        const next = moved[i + 1];
        const isBetween = (vertex) => [point, next].every((end) => distanceM(end, vertex) > reachM);
        return [point, ...(next ? near(point, next).filter(isBetween) : [])];
      })
      .filter((point, i, all) => !i || !samePosition(point, all[i - 1]));
};

/** A polygon made to pass through the vertices of `others` that lie on its edges. */
export const weldPolygon = (geometry, others) => {
  const weld = welderTo(others.flatMap(pathsOf).flat(), ROUNDING_M);
  return fromParts(
    'polygon',
    partsOf(geometry).map((rings) => rings.map(weld)),
  );
};
