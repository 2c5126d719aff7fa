import { difference } from '@turf/difference';
import { intersect } from '@turf/intersect';
import { union } from '@turf/union';
import { boxesMeet } from '../geometry/boxes.js';
import { findInEdgePairs } from '../geometry/edgePairs.js';
import { meetingOf } from '../geometry/edges.js';
import { contains } from '../geometry/hit.js';
import { boxOf, measure, perimeterM } from '../geometry/measure.js';
import { fromParts, kindOf, partsOf, pathsOf } from '../geometry/parts.js';
import Problem from '../problem.js';
import { weldPolygon } from './weld.js';

// A strip narrower than this on average comes from rounding, and nobody drew it.
const SLIVER_M = 0.05;
const MOST_OVERLAPS = 20;

const isSliver = (rings) => {
  const part = { type: 'Polygon', coordinates: rings };
  return (2 * measure(part).areaHa * 10000) / perimeterM(part) < SLIVER_M;
};

const withoutSlivers = (geometry) =>
  fromParts(
    'polygon',
    partsOf(geometry)
      .filter((rings) => !isSliver(rings))
      .map((rings) => rings.filter((ring, i) => !i || !isSliver([ring]))),
  );

const clip = (operation, subject, other) => {
  const welded = weldPolygon(subject, [other]);
  const features = [welded, weldPolygon(other, [welded])].map((geometry) => ({
    type: 'Feature',
    properties: {},
    geometry,
  }));
  const result = operation({ type: 'FeatureCollection', features });
  return result && withoutSlivers(result.geometry);
};

// Clipping is slow on long rings, and most shapes that are merely close need none.
const areApart = (a, b) => {
  if (!boxesMeet(boxOf(a), boxOf(b))) return true;
  const holdsPartOf = (outer, inner) => partsOf(inner).some(([[first]]) => contains(outer, first));
  if (holdsPartOf(a, b) || holdsPartOf(b, a)) return false;
  const ofA = pathsOf(a).length;
  const rings = [...pathsOf(a), ...pathsOf(b)];
  return !findInEdgePairs(
    rings,
    (m, i, n, j) =>
      m < ofA && n >= ofA && meetingOf(rings[m][i], rings[m][i + 1], rings[n][j], rings[n][j + 1]),
  );
};

/** The ground that two valid polygons share, or null. */
export const sharedGround = (a, b) => (areApart(a, b) ? null : clip(intersect, a, b));

/** One polygon that covers all of these. Those that do not touch become its parts. */
export const mergePolygons = (geometries) =>
  geometries.reduce((all, next) => clip(union, all, next));

/** A polygon without the ground that `others` cover. */
export const trimPolygon = (geometry, others) =>
  others.reduce((left, other) => {
    const next = clip(difference, left, other);
    if (!next) throw new Problem('nothing_left');
    return next;
  }, geometry);

/** Cuts a hole out of a polygon. One that crosses the edge makes a notch, or parts. */
export const cutHole = (geometry, hole) => {
  if (!sharedGround(geometry, hole)) throw new Problem('hole_misses');
  return trimPolygon(geometry, [hole]);
};

/** Adds a part to a polygon or a line. Polygons that touch grow into one. */
export const addPart = (geometry, part) =>
  kindOf(geometry) === 'polygon'
    ? mergePolygons([geometry, part])
    : fromParts('line', [...partsOf(geometry), ...partsOf(part)]);

/** The first 20 assets that a polygon overlaps: `[{ asset, geometry, areaHa }]` for the shared ground. */
export const findOverlaps = (geometry, assets) => {
  const overlaps = [];
  for (const asset of assets) {
    const shared = overlaps.length < MOST_OVERLAPS && sharedGround(geometry, asset.geometry);
    if (shared) overlaps.push({ asset, geometry: shared, areaHa: measure(shared).areaHa });
  }
  return overlaps;
};
