import { boxOfPaths, findInMeetingBoxes } from './boxes.js';
import { findInEdgePairs } from './edgePairs.js';
import { doublesBack, meetingOf, placeInRing, sideOf } from './edges.js';
import { samePosition } from './parts.js';
import surveyStar from './star.js';

/** A fault of a kind, at a position if it has one. */
export const fault = (kind, at) => ({ kind, at: at ? [at[0], at[1]] : null });

// The vertices before and after a position on an edge of a ring.
const neighboursAt = (ring, edge, at) => [
  samePosition(ring[edge], at) ? ring[(edge || ring.length - 1) - 1] : ring[edge],
  samePosition(ring[edge + 1], at) ? (ring[edge + 2] ?? ring[1]) : ring[edge + 1],
];

const passesThrough = (at, [before, after], others) => {
  const onLeft = (p) =>
    sideOf(before, at, after) > 0
      ? sideOf(before, at, p) > 0 && sideOf(at, after, p) > 0
      : sideOf(before, at, p) > 0 || sideOf(at, after, p) > 0;
  return onLeft(others[0]) !== onLeft(others[1]);
};

const findCrossing = (rings, onTouch) =>
  findInEdgePairs(rings, (ringA, i, ringB, j) => {
    const a = rings[ringA];
    const b = rings[ringB];
    if (a === b && j === i + 1)
      return doublesBack(a[i], a[j], a[j + 1]) && fault('crosses_itself', a[j]);
    if (a === b && i === 0 && j === a.length - 2)
      return doublesBack(a[j], a[0], a[1]) && fault('crosses_itself', a[0]);
    const meeting = meetingOf(a[i], a[i + 1], b[j], b[j + 1]);
    if (!meeting) return null;
    const { at, touch } = meeting;
    if (a === b) return fault('crosses_itself', at);
    if (!touch || passesThrough(at, neighboursAt(a, i, at), neighboursAt(b, j, at)))
      return fault('edges_cross', at);
    onTouch(ringA, ringB, at);
    return null;
  });

// Rings that do not cross lie wholly in or out of each other, so any point off the outer decides.
const liesIn = (inner, outer) => {
  for (const along of [0, 0.5, 0.25]) {
    for (let i = 1; i < inner.length; i += 1) {
      const [a, b] = [inner[i - 1], inner[i]];
      const place = placeInRing(outer, [
        a[0] + (b[0] - a[0]) * along,
        a[1] + (b[1] - a[1]) * along,
      ]);
      if (place) return place > 0;
    }
  }
  return true;
};

const findNested = (items, ringOf, isInside) =>
  findInMeetingBoxes(
    items.map((item) => boxOfPaths([ringOf(item)])),
    (i, j) =>
      (isInside(items[i], items[j]) && ringOf(items[i])) ||
      (isInside(items[j], items[i]) && ringOf(items[j])),
  );

const findMisplacedRing = (parts) => {
  for (const [shell, ...holes] of parts) {
    const outside = holes.find((hole) => !liesIn(hole, shell));
    if (outside) return fault('hole_outside', outside[0]);
    const nested = findNested(holes, (hole) => hole, liesIn);
    if (nested) return fault('hole_in_hole', nested[0]);
  }
  const covered = findNested(
    parts,
    ([shell]) => shell,
    ([inner], [shell, ...holes]) =>
      liesIn(inner, shell) && !holes.some((hole) => liesIn(inner, hole)),
  );
  return covered && fault('part_in_part', covered[0]);
};

// Rings of one part that touch in a loop cut its inside in two.
const findLoop = (touches) => {
  const joined = new Map();
  const rootOf = (node) => {
    let root = node;
    while (joined.has(root)) root = joined.get(root);
    return root;
  };
  for (const { ring, place, at } of touches) {
    const [a, b] = [rootOf(ring), rootOf(place)];
    if (a === b) return fault('cut_apart', at);
    joined.set(b, a);
  }
  return null;
};

/** The first breach of the simple-features rules among parts made of closed, unrepeating rings. */
export const findRingFault = (parts) => {
  if (parts.length === 1 && parts[0].length === 1)
    return surveyStar(parts[0][0]) ? null : findCrossing(parts[0]);
  const partOf = parts.flatMap((rings, part) => rings.map(() => part));
  const touches = new Map();
  const onTouch = (ringA, ringB, at) => {
    if (partOf[ringA] !== partOf[ringB]) return;
    const place = `${partOf[ringA]} ${at[0]} ${at[1]}`;
    for (const ring of [ringA, ringB]) touches.set(`${ring} ${place}`, { ring, place, at });
  };
  return (
    findCrossing(parts.flat(), onTouch) ?? findMisplacedRing(parts) ?? findLoop(touches.values())
  );
};
