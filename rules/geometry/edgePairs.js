import { findInMeetingBoxes } from './boxes.js';

const LONGEST_RUN = 16;

// A run is a stretch of edges that keeps going one way along an axis, so it cannot meet itself.
// It is its box, followed by its ring's number and its first and last vertex.
const addRuns = (runs, ring, ringIndex) => {
  const last = ring.length - 1;
  let from = 0;
  while (from < last) {
    let x = ring[from][0];
    let y = ring[from][1];
    let west = x;
    let east = x;
    let south = y;
    let north = y;
    const wayX = ring[from + 1][0] - x;
    const wayY = ring[from + 1][1] - y;
    const limit = Math.min(last, from + LONGEST_RUN);
    let steadyX = true;
    let steadyY = true;
    let to = from;
    while (to < limit) {
      const next = ring[to + 1];
      steadyX &&= (next[0] - x) * wayX > 0;
      steadyY &&= (next[1] - y) * wayY > 0;
      if (!steadyX && !steadyY && to > from) break;
      /* eslint-disable prefer-destructuring -- Destructuring costs an iterator without a JIT. */
      x = next[0];
      y = next[1];
      /* eslint-enable prefer-destructuring */
      if (x < west) west = x;
      else if (x > east) east = x;
      if (y < south) south = y;
      else if (y > north) north = y;
      to += 1;
    }
    runs.push([west, south, east, north, ringIndex, from, to]);
    from = to;
  }
};

// The edges of a run that are not wholly to one side of a box.
const edgesReaching = (ring, run, box) => {
  const { 0: west, 1: south, 2: east, 3: north } = box;
  const edges = [];
  let { 0: lastX, 1: lastY } = ring[run[5]];
  for (let i = run[5], end = run[6]; i < end; i += 1) {
    const { 0: x, 1: y } = ring[i + 1];
    const isBeside = x < west ? lastX < west : x > east && lastX > east;
    if (!isBeside && !(y < south ? lastY < south : y > north && lastY > north)) edges.push(i);
    lastX = x;
    lastY = y;
  }
  return edges;
};

/**
 * Calls `test(ringA, edgeA, ringB, edgeB)` for the pairs of edges that lie close enough to meet,
 * and returns its first truthy answer or null. No ring may repeat a vertex twice in a row.
 */
export const findInEdgePairs = (rings, test) => {
  const runs = [];
  rings.forEach((ring, index) => addRuns(runs, ring, index));
  return findInMeetingBoxes(runs, (first, second) => {
    const a = runs[first];
    const b = runs[second];
    const ofA = edgesReaching(rings[a[4]], a, b);
    const ofB = ofA.length ? edgesReaching(rings[b[4]], b, a) : ofA;
    for (let i = 0; i < ofA.length; i += 1) {
      for (let j = 0; j < ofB.length; j += 1) {
        const found = test(a[4], ofA[i], b[4], ofB[j]);
        if (found) return found;
      }
    }
    return null;
  });
};
