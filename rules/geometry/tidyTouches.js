import { boxOfPaths, indexBoxes } from './boxes.js';
import { nestRings, ringsAround, signedArea } from './tidyRings.js';

// About a millimetre. Decimal coordinates that were meant to lie on an edge miss it by less.
const TOUCH = 1e-8;

// Makes each place one object, and puts each vertex into every edge that it touches.
const joinAtTouches = (rings) => {
  const places = new Map();
  const shared = rings.map((ring) =>
    ring.map((position) => {
      const key = `${Math.round(position[0] / TOUCH)} ${Math.round(position[1] / TOUCH)}`;
      if (!places.has(key)) places.set(key, position);
      return places.get(key);
    }),
  );
  const vertices = [...places.values()];
  const index = indexBoxes(vertices.map((p) => [p[0], p[1], p[0], p[1]]));
  const touching = (a, b) => {
    const dx = b[0] - a[0];
    const dy = b[1] - a[1];
    const length = Math.hypot(dx, dy);
    const along = (p) => ((p[0] - a[0]) * dx + (p[1] - a[1]) * dy) / length;
    const isOnEdge = (p) =>
      p !== a &&
      p !== b &&
      Math.abs((p[0] - a[0]) * dy - (p[1] - a[1]) * dx) <= TOUCH * length &&
      along(p) > 0 &&
      along(p) < length;
    return index
      .search(
        Math.min(a[0], b[0]) - TOUCH,
        Math.min(a[1], b[1]) - TOUCH,
        Math.max(a[0], b[0]) + TOUCH,
        Math.max(a[1], b[1]) + TOUCH,
        (i) => isOnEdge(vertices[i]),
      )
      .map((i) => vertices[i])
      .sort((p, q) => along(p) - along(q));
  };
  return shared.map((ring) =>
    ring.flatMap((position, i) => [...(i ? touching(ring[i - 1], position) : []), position]),
  );
};

// Cuts a closed walk wherever it comes back to a place. Spikes enclose nothing, and fall away.
const loopsOf = (walk) => {
  const loops = [];
  const path = [];
  const visited = new Map();
  for (const place of walk) {
    if (visited.has(place)) {
      const between = path.splice(visited.get(place) + 1);
      between.forEach((passed) => visited.delete(passed));
      if (between.length > 1) loops.push([place, ...between, place]);
    } else {
      visited.set(place, path.length);
      path.push(place);
    }
  }
  return loops;
};

// Each loop turned to have the field on its left: inside an odd number of others, it is a hole.
const facingInwards = (loops) => {
  const around = ringsAround(loops);
  return loops.map((loop, i) =>
    signedArea(loop) > 0 === (around[i].length % 2 === 0) ? loop : [...loop].reverse(),
  );
};

// A ring that only touches itself has the field on one side all the way round.
const findTwist = (loops) => {
  if (loops.length < 2) return null;
  const kept = facingInwards(loops).map((loop, i) => loop === loops[i]);
  return loops.find((_, i) => kept[i] !== kept[0])?.[0];
};

// Where each place leads. An edge that is walked both ways has field on both sides, and goes.
const waysOf = (loops) => {
  const ways = new Map(loops.flat().map((place) => [place, []]));
  for (const loop of loops) {
    for (let i = 1; i < loop.length; i += 1) {
      const back = ways.get(loop[i]).indexOf(loop[i - 1]);
      if (back < 0) ways.get(loop[i - 1]).push(loop[i]);
      else ways.get(loop[i]).splice(back, 1);
    }
  }
  return ways;
};

const turnAt = (a, b, c) => {
  const [dx, dy, ex, ey] = [b[0] - a[0], b[1] - a[1], c[0] - b[0], c[1] - b[1]];
  return Math.atan2(dx * ey - dy * ex, dx * ex + dy * ey);
};

// Always taking the sharpest left turn goes once round one connected piece of field.
const walkRound = (ways, start) => {
  const first = ways.get(start).at(-1);
  const walk = [start, first];
  for (;;) {
    const from = walk[walk.length - 2];
    const here = walk[walk.length - 1];
    const onward = ways.get(here);
    if (onward.length > 1) onward.sort((p, q) => turnAt(from, here, p) - turnAt(from, here, q));
    const next = onward.pop();
    if (here === start && next === first) return walk;
    walk.push(next);
  }
};

// The same ring written twice in the same role says nothing new.
const withoutCopies = (parts) => {
  const all = parts.flatMap((part) =>
    part.map((ring, i) => ({ ring, place: `${i > 0} ${boxOfPaths([ring])}` })),
  );
  const counts = new Map();
  for (const { place } of all) counts.set(place, (counts.get(place) ?? 0) + 1);
  const rings = new Map();
  for (const { ring, place } of all) {
    // Only rings with the same bounds are worth spelling out.
    const vertices = counts.get(place) > 1 ? [...new Set(ring.map(String))].sort() : [];
    rings.set(`${place} ${vertices}`, ring);
  }
  return [...rings.values()];
};

/**
 * Rebuilds a polygon whose rings touch, overlap along edges or are wrongly nested, without moving
 * its outline. Gives `{ parts }`, which keep any edges that cross, or `{ twist }`: the vertex at
 * which a ring crosses itself.
 */
export const resolveTouches = (parts) => {
  const loopsByRing = joinAtTouches(withoutCopies(parts)).map(loopsOf);
  const twist = loopsByRing.map(findTwist).find(Boolean);
  if (twist) return { twist };
  const ways = waysOf(facingInwards(loopsByRing.flat()));
  const walks = [];
  for (const [place, onward] of ways) while (onward.length) walks.push(walkRound(ways, place));
  return { parts: nestRings(walks.flatMap(loopsOf)) };
};
