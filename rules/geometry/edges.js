import { orient2d } from 'robust-predicates';
import { samePosition } from './parts.js';

/** Exactly which side of the line from `a` to `b` a position is on: 1 left, -1 right, 0 on it. */
export const sideOf = (a, b, p) => -Math.sign(orient2d(a[0], a[1], b[0], b[1], p[0], p[1]));

const between = (p, a, b) =>
  (p[0] - a[0]) * (p[0] - b[0]) <= 0 && (p[1] - a[1]) * (p[1] - b[1]) <= 0;

const crossingOf = (a, b, c, d) => {
  const [dx, dy, ex, ey] = [b[0] - a[0], b[1] - a[1], d[0] - c[0], d[1] - c[1]];
  const along = ((c[0] - a[0]) * ey - (c[1] - a[1]) * ex) / (dx * ey - dy * ex);
  const within = Math.max(0, Math.min(1, along || 0));
  return [a[0] + dx * within, a[1] + dy * within];
};

/**
 * Where the edges a–b and c–d meet, or null: `{ at, touch }`. A `touch` is at a single vertex;
 * otherwise they cross, or share a stretch.
 */
export const meetingOf = (a, b, c, d) => {
  const sideC = sideOf(a, b, c);
  const sideD = sideOf(a, b, d);
  if (sideC * sideD > 0) return null;
  const sideA = sideOf(c, d, a);
  const sideB = sideOf(c, d, b);
  if (sideA * sideB > 0) return null;
  if (sideA && sideB && sideC && sideD) return { at: crossingOf(a, b, c, d), touch: false };
  const shared = [
    !sideA && between(a, c, d) && a,
    !sideB && between(b, c, d) && b,
    !sideC && between(c, a, b) && c,
    !sideD && between(d, a, b) && d,
  ].filter(Boolean);
  if (!shared.length) return null;
  return { at: shared[0], touch: shared.every((p) => samePosition(p, shared[0])) };
};

/** Whether the path a–b–c turns straight back on itself at `b`. */
export const doublesBack = (a, b, c) =>
  (a[0] - b[0]) * (c[0] - b[0]) + (a[1] - b[1]) * (c[1] - b[1]) > 0 && !sideOf(a, b, c);

/** Exactly where a position lies against a closed ring: 1 inside, -1 outside, 0 on it. */
export const placeInRing = (ring, p) => {
  let inside = false;
  for (let i = 1; i < ring.length; i += 1) {
    const a = ring[i - 1];
    const b = ring[i];
    if ((a[1] < p[1] && b[1] < p[1]) || (a[1] > p[1] && b[1] > p[1])) continue;
    const side = sideOf(a, b, p);
    if (!side && between(p, a, b)) return 0;
    if (a[1] > p[1] !== b[1] > p[1] && side > 0 === b[1] > a[1]) inside = !inside;
  }
  return inside ? 1 : -1;
};
