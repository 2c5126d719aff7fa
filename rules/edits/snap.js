import { boxesMeet } from '../geometry/boxes.js';
import { distanceM } from '../geometry/measure.js';
import { pathsOf } from '../geometry/parts.js';
import { growBox, nearestOnPaths } from '../geometry/plane.js';

const nearestVertex = (paths, position, [west, south, east, north], reachM) => {
  let best = null;
  for (const path of paths) {
    for (let i = 0; i < path.length; i += 1) {
      const vertex = path[i];
      if (vertex[0] < west || vertex[0] > east || vertex[1] < south || vertex[1] > north) continue;
      const metres = distanceM(position, vertex);
      if (metres <= (best?.metres ?? reachM)) best = { vertex, metres };
    }
  }
  return best?.vertex.slice(0, 2);
};

/**
 * Where a position snaps to on `{ geometry, box }` neighbours: the nearest vertex within `reachM`,
 * or else the nearest edge, or else null.
 */
export const snapTo = (neighbours, position, reachM) => {
  const reach = growBox([...position, ...position], reachM);
  const paths = neighbours
    .filter(({ box }) => boxesMeet(box, reach))
    .flatMap(({ geometry }) => pathsOf(geometry));
  return (
    nearestVertex(paths, position, reach, reachM) ??
    nearestOnPaths(paths, position, reachM)?.position ??
    null
  );
};
