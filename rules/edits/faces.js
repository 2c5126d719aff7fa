import { placeInRing } from '../geometry/edges.js';

/** A position as text, the same for the same place. */
export const keyOf = (position) => `${position[0]} ${position[1]}`;

/** Twice a closed ring's area in square degrees: positive if it runs anticlockwise. */
export const signedSpan = (ring) => {
  const [x, y] = ring[0];
  let sum = 0;
  for (let i = 2; i < ring.length; i += 1)
    sum += (ring[i - 1][0] - x) * (ring[i][1] - y) - (ring[i - 1][1] - y) * (ring[i][0] - x);
  return sum;
};

const angleOf = (from, to) => Math.atan2(to[1] - from[1], to[0] - from[0]);

// The sharpest turn to the left keeps the same face on the left. Turning back is the last choice.
const sharpestLeft = ([from, at], choices) => {
  const turn = ([, to]) => (angleOf(at, from) - angleOf(at, to) + 2 * Math.PI) % (2 * Math.PI) || 7;
  return choices.reduce((best, edge) => (turn(edge) < turn(best) ? edge : best));
};

// A walk that passes a vertex twice holds several rings, and stubs that enclose nothing.
const ringsOf = (walk) => {
  const rings = [];
  const trail = [];
  const seen = new Map();
  for (const point of walk) {
    const index = seen.get(keyOf(point));
    if (index !== undefined) {
      const loop = trail.splice(index);
      loop.forEach((passed) => seen.delete(keyOf(passed)));
      if (loop.length > 2) rings.push([...loop, loop[0]]);
    }
    seen.set(keyOf(point), trail.length);
    trail.push(point);
  }
  return rings;
};

const traceRings = (edges) => {
  const leaving = new Map();
  for (const edge of edges)
    leaving.set(keyOf(edge[0]), [...(leaving.get(keyOf(edge[0])) ?? []), edge]);
  const unwalked = new Set(edges);
  return edges.flatMap((first) => {
    const walk = [first[0]];
    let edge = first;
    while (unwalked.delete(edge)) {
      walk.push(edge[1]);
      edge = sharpestLeft(edge, leaving.get(keyOf(edge[1])));
    }
    return ringsOf(walk);
  });
};

const encloses = (shell, hole) =>
  hole.every((point) => placeInRing(shell, point) >= 0) &&
  signedSpan(shell) > -signedSpan(hole) * (1 + 1e-9);

/** The polygons (lists of rings) that lie to the left of `[from, to]` edges, which meet only at ends. */
export const traceFaces = (edges) => {
  const rings = traceRings(edges);
  const faces = rings
    .filter((ring) => signedSpan(ring) > 0)
    .sort((a, b) => signedSpan(a) - signedSpan(b))
    .map((shell) => [shell]);
  for (const hole of rings.filter((ring) => signedSpan(ring) < 0))
    faces.find(([shell]) => encloses(shell, hole))?.push(hole);
  return faces;
};
