import { findInEdgePairs } from '../geometry/edgePairs.js';
import { meetingOf, sideOf } from '../geometry/edges.js';
import { contains } from '../geometry/hit.js';
import { boxOf, distanceM, measure } from '../geometry/measure.js';
import { fromParts, partsOf } from '../geometry/parts.js';
import { findFault } from '../geometry/validity.js';
import Problem from '../problem.js';
import { keyOf, signedSpan, traceFaces } from './faces.js';
import { welderTo } from './weld.js';

const MOST_PIECES = 26;

const edgesOf = (path) => path.slice(1).map((to, i) => [path[i], to]);
const edgeKey = (edge) => edge.map(keyOf).sort().join();
const polygon = (...faces) => fromParts('polygon', faces);

const centreOf = (face) => {
  const [west, south, east, north] = boxOf(polygon(face));
  return [(west + east) / 2, (south + north) / 2];
};

// Shells run anticlockwise and holes clockwise, which puts the ground on the left of every edge.
const orientedRings = (geometry) =>
  partsOf(geometry).flatMap((rings) =>
    rings.map((ring, i) => (signedSpan(ring) > 0 === (i === 0) ? ring : [...ring].reverse())),
  );

// Gives the rings and the line a shared vertex wherever they meet.
const joinAtCrossings = (rings, line) => {
  const snapped = welderTo(rings.flat())(line);
  const paths = [...rings.map(welderTo(snapped)), snapped];
  const crossings = [];
  findInEdgePairs(paths, (a, i, b, j) => {
    if (b !== rings.length || (a === b && j === i + 1)) return;
    const meeting = meetingOf(paths[a][i], paths[a][i + 1], paths[b][j], paths[b][j + 1]);
    if (meeting && a === b) throw new Problem('split_crosses_itself');
    if (meeting) crossings.push(meeting.at);
  });
  return paths.map(welderTo(crossings));
};

const groupFaces = (faces, cuts, line) => {
  const cutKeys = new Set(cuts.map(edgeKey));
  const isCut = (face) => face.flatMap(edgesOf).some((edge) => cutKeys.has(edgeKey(edge)));
  const groups = faces.filter(isCut).map((face) => [face]);
  if (!groups.length) {
    const isLeft = (face) => sideOf(line[0], line.at(-1), centreOf(face)) > 0;
    return cuts.length ? [] : [faces.filter(isLeft), faces.filter((face) => !isLeft(face))];
  }
  for (const face of faces.filter((whole) => !isCut(whole))) {
    const away = ([cut]) => distanceM(centreOf(cut), centreOf(face));
    groups.reduce((best, group) => (away(group) < away(best) ? group : best)).push(face);
  }
  return groups;
};

/**
 * Splits a valid polygon along a line of positions, into pieces that share their cut edges exactly,
 * largest first. A part that the line misses joins the nearest piece.
 */
export const splitPolygon = (geometry, line) => {
  const paths = joinAtCrossings(orientedRings(geometry), line);
  const border = paths.slice(0, -1).flatMap(edgesOf);
  const borderKeys = new Set(border.map(edgeKey));
  const cuts = edgesOf(paths.at(-1)).filter(
    ([a, b]) =>
      !borderKeys.has(edgeKey([a, b])) &&
      contains(geometry, [(a[0] + b[0]) / 2, (a[1] + b[1]) / 2]),
  );
  const faces = traceFaces([...border, ...cuts, ...cuts.map(([a, b]) => [b, a])]);
  const pieces = groupFaces(faces, cuts, line)
    .filter((group) => group.length)
    .map((group) => polygon(...group));
  if (pieces.length < 2) throw new Problem('split_misses');
  if (pieces.length > MOST_PIECES) throw new Problem('split_too_many', { most: MOST_PIECES });
  if (pieces.some(findFault)) throw new Problem('split_too_thin');
  return pieces.sort((a, b) => measure(b).areaHa - measure(a).areaHa);
};
