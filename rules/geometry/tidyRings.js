import { boxOfPaths, findInMeetingBoxes } from './boxes.js';
import { placeInRing } from './edges.js';
import { samePosition } from './parts.js';

/** A closed ring's area in its own units: positive if it runs anticlockwise. */
export const signedArea = (ring) => {
  if (!ring.length) return 0;
  const [x, y] = ring[0];
  let twice = 0;
  let lastX = 0;
  let lastY = 0;
  for (let i = 1; i < ring.length; i += 1) {
    const position = ring[i];
    const dx = position[0] - x;
    const dy = position[1] - y;
    twice += lastX * dy - dx * lastY;
    lastX = dx;
    lastY = dy;
  }
  return twice / 2;
};

const sharesEdge = (ring, a, b) =>
  ring.some(
    (position, i) =>
      samePosition(position, a) && [ring[i - 1], ring[i + 1]].some((n) => n && samePosition(n, b)),
  );

// For rings that do not cross, any point off the outer one decides.
const liesWithin = (inner, outer) => {
  for (const position of inner) {
    const place = placeInRing(outer, position);
    if (place) return place > 0;
  }
  const own = inner.findIndex((position, i) => i && !sharesEdge(outer, inner[i - 1], position));
  if (own < 0) return true;
  const [a, b] = [inner[own - 1], inner[own]];
  return placeInRing(outer, [(a[0] + b[0]) / 2, (a[1] + b[1]) / 2]) >= 0;
};

/** For each ring, the indexes of the rings around it, the tightest first. */
export const ringsAround = (rings, isInside = liesWithin) => {
  const sizes = rings.map((ring) => Math.abs(signedArea(ring)));
  const around = rings.map(() => []);
  findInMeetingBoxes(
    rings.map((ring) => boxOfPaths([ring])),
    (i, j) => {
      const [outer, inner] = sizes[j] > sizes[i] ? [j, i] : [i, j];
      if (isInside(rings[inner], rings[outer])) around[inner].push(outer);
    },
  );
  return around.map((indexes) => indexes.sort((a, b) => sizes[a] - sizes[b]));
};

/**
 * Groups rings into a polygon's parts: each clockwise ring is a hole in the tightest anticlockwise
 * ring around it, and a part of its own if there is none.
 */
export const nestRings = (rings) => {
  if (rings.length < 2) return rings.map((ring) => [ring]);
  const parts = rings.map((ring) => (signedArea(ring) < 0 ? null : [ring]));
  const loose = [];
  ringsAround(rings).forEach((around, i) => {
    if (parts[i]) return;
    const shell = around.find((j) => parts[j]);
    if (shell === undefined) loose.push([rings[i]]);
    else parts[shell].push(rings[i]);
  });
  return [...parts.filter(Boolean), ...loose];
};
