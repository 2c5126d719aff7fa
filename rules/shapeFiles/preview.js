import { fromParts, partsOf, pathsOf } from '../geometry/parts.js';

const MOST_VERTICES = 40_000;
const FEWEST_IN_PATH = 8;

/**
 * Geometries by shape id, with so few vertices in all that a map draws them at once. A file of
 * ordinary size is left whole. They are for looking at only.
 */
export const previewGeometries = (shapes) => {
  let vertices = 0;
  for (const { geometry } of shapes) for (const path of pathsOf(geometry)) vertices += path.length;
  const thin = (path) => {
    const stride = Math.min(
      Math.ceil(vertices / MOST_VERTICES),
      Math.ceil(path.length / FEWEST_IN_PATH),
    );
    const kept = [];
    for (let i = 0; i < path.length - 1; i += stride) kept.push(path[i]);
    return [...kept, path.at(-1)];
  };
  const thinned = ({ kind, geometry }) =>
    kind === 'point' || vertices <= MOST_VERTICES
      ? geometry
      : fromParts(
          kind,
          partsOf(geometry).map((part) => (kind === 'line' ? thin(part) : part.map(thin))),
        );
  return new Map(shapes.map((shape) => [shape.id, thinned(shape)]));
};
