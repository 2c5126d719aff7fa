import { difference } from '@turf/difference';
import { intersect } from '@turf/intersect';
import { union } from '@turf/union';
import { boxesMeet } from '../geometry/boxes.js';
import { boxOf, measure, perimeterM } from '../geometry/measure.js';
import { fromParts, kindOf, partsOf } from '../geometry/parts.js';
import Problem from '../problem.js';
import { weldPolygon } from './weld.js';

// A strip narrower than this on average comes from rounding, and nobody drew it.
const SLIVER_M = 0.05;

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

/** The ground that two valid polygons share, or null. */
export const sharedGround = (a, b) =>
  boxesMeet(boxOf(a), boxOf(b)) ? clip(intersect, a, b) : null;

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

/** The assets that a polygon overlaps: `[{ asset, geometry, areaHa }]` for the shared ground. */
export const findOverlaps = (geometry, assets) =>
  assets.flatMap((asset) => {
    const shared = sharedGround(geometry, asset.geometry);
    return shared ? [{ asset, geometry: shared, areaHa: measure(shared).areaHa }] : [];
  });
