import { boxOfPaths, indexBoxes } from '../geometry/boxes.js';
import { distanceM } from '../geometry/measure.js';
import { fromParts, partsOf, pathsOf, samePosition } from '../geometry/parts.js';
import { growBox, nearestOnPaths } from '../geometry/plane.js';

const WELD_M = 0.01;

/**
 * Gives a function that makes a path pass exactly through those of `vertices` that it passes within
 * a centimetre of. A point snapped to an edge is never exactly on it, and without this the two
 * shapes would keep a hairline gap or overlap.
 */
export const welderTo = (vertices) => {
  if (!vertices.length) return (path) => path;
  const index = indexBoxes(vertices.map(([x, y]) => [x, y, x, y]));
  const near = (...ends) =>
    index
      .search(...growBox(boxOfPaths([ends]), WELD_M))
      .map((i) => vertices[i])
      .filter((vertex) => nearestOnPaths([ends], vertex, WELD_M))
      .sort((a, b) => distanceM(ends[0], a) - distanceM(ends[0], b));
  return (path) =>
    path
      .map((point) => near(point)[0] ?? point)
      .flatMap((point, i, moved) => {
        const next = moved[i + 1];
        const isBetween = (vertex) => [point, next].every((end) => distanceM(end, vertex) > WELD_M);
        return [point, ...(next ? near(point, next).filter(isBetween) : [])];
      })
      .filter((point, i, all) => !i || !samePosition(point, all[i - 1]));
};

/** A polygon made to pass through the vertices of `others` that lie on its edges. */
export const weldPolygon = (geometry, others) => {
  const weld = welderTo(others.flatMap(pathsOf).flat());
  return fromParts(
    'polygon',
    partsOf(geometry).map((rings) => rings.map(weld)),
  );
};
