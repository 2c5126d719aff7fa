import { simplify } from '@turf/simplify';
import { findInEdgePairs } from '../geometry/edgePairs.js';
import { meetingOf } from '../geometry/edges.js';
import { distanceM } from '../geometry/measure.js';
import { metresPerDegree, nearestOnPaths } from '../geometry/plane.js';
import { signedSpan } from './faces.js';
import { addTrack } from './outline.js';

/** The accuracies in metres that a person may ask of fixes. */
export const WALK_LIMITS_M = [5, 10, 25];

// No farm vehicle goes faster, so a longer jump is a reflected signal.
const FASTEST_MS = 40;
const SMALLEST_STEP_M = 2;
const STRAIGHT_M = 1.5;
const OVERSHOOT_M = 10;
const SMALL_LOOP = 0.02;

/** A walk that has recorded nothing yet. */
export const startWalk = () => ({ track: [], lastAt: 0, dropped: 0, paused: false, limitM: 10 });

/** Whether a fix is accurate enough for a walk. */
export const isGoodFix = (walk, { accuracyM }) =>
  Number.isFinite(accuracyM) && accuracyM <= walk.limitM;

/** A walk after one more fix. Poor fixes and jumps are counted as dropped; standing still adds nothing. */
export const recordFix = (walk, fix) => {
  if (walk.paused || fix.at === walk.lastAt) return walk;
  const metres = walk.track.length ? distanceM(walk.track.at(-1), fix.position) : Infinity;
  const seconds = Math.max(1, Math.abs(fix.at - walk.lastAt) / 1000);
  if (!isGoodFix(walk, fix) || (walk.track.length && metres / seconds > FASTEST_MS))
    return { ...walk, dropped: walk.dropped + 1 };
  if (metres < Math.max(SMALLEST_STEP_M, fix.accuracyM / 2)) return walk;
  return { ...walk, track: [...walk.track, fix.position], lastAt: fix.at };
};

// People finish a little past their start, which would lay the last stretch over the first.
const withoutOvershoot = (track) => {
  const [start] = track;
  const furthest = track.reduce(
    (best, point, i) => (distanceM(start, point) > distanceM(start, track[best]) ? i : best),
    0,
  );
  const reach = Math.min(OVERSHOOT_M, distanceM(start, track[furthest]) / 10);
  const back = nearestOnPaths([track.slice(furthest)], start, reach);
  return back ? track.slice(0, furthest + back.index + 1) : track;
};

const straightened = (track) => {
  const [[lon, lat], [perLon, perLat]] = [track[0], metresPerDegree(track[0][1])];
  const coordinates = track.map(([x, y], i) => [(x - lon) * perLon, (y - lat) * perLat, i]);
  const options = { tolerance: STRAIGHT_M, highQuality: true };
  return simplify({ type: 'LineString', coordinates }, options).coordinates.map(
    ([, , i]) => track[i],
  );
};

// Wandering fixes, and a tractor's turn in a corner, tie small loops in the ring.
const withoutLoops = (points) => {
  const ring = [...points, points[0]];
  const untied = findInEdgePairs([ring], (_, i, __, j) => {
    if (j === i + 1 || j - i === points.length - 1) return null;
    const at = meetingOf(ring[i], ring[i + 1], ring[j], ring[j + 1])?.at;
    if (!at) return null;
    const size = (loop) => Math.abs(signedSpan([...loop, loop[0]]));
    const [small, large] = [
      [at, ...points.slice(i + 1, j + 1)],
      [...points.slice(0, i + 1), at, ...points.slice(j + 1)],
    ].sort((a, b) => size(a) - size(b));
    return size(small) < SMALL_LOOP * size(large) && large;
  });
  return untied && untied.length < points.length ? withoutLoops(untied) : points;
};

/** A track as few enough points to edit, within 1.5 m of it. `closed` if it is a whole ring. */
export const simplifyTrack = (track, closed) => {
  const points = closed && track.length > 3 ? withoutOvershoot(track) : track;
  if (points.length < 3) return points;
  return closed ? withoutLoops(straightened(points)) : straightened(points);
};

/** An outline with a finished walk's track added, simplified. */
export const finishWalk = (outline, { track }) => {
  const isWhole = !outline.paths[outline.open]?.points.length;
  return addTrack(outline, simplifyTrack(track, outline.kind === 'polygon' && isWhole));
};
