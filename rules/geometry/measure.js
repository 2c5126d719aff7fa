import { area as sphericalArea } from '@turf/area';
import geographiclib from 'geographiclib-geodesic';
import { boxOfPaths } from './boxes.js';
import { kindOf, partsOf, pathsOf } from './parts.js';
import { metresPerDegree, RADIANS } from './plane.js';
import { signedArea } from './tidyRings.js';

export { kindOf };

const { WGS84 } = geographiclib.Geodesic;
const TURF_METRES_PER_DEGREE = 6371008.8 * RADIANS;
// Within these spans, in degrees, the quick formulas stay inside 0.001% of GeographicLib's.
const LOCAL_SHAPE = 0.2;
const LOCAL_EDGE = 0.05;

const isNear = (a, b) => Math.abs(b[0] - a[0]) <= LOCAL_EDGE && Math.abs(b[1] - a[1]) <= LOCAL_EDGE;

/** The WGS84 distance between two positions. */
export const distanceM = (a, b) => {
  if (!isNear(a, b)) return WGS84.Inverse(a[1], a[0], b[1], b[0]).s12;
  const dx = b[0] - a[0];
  const dy = b[1] - a[1];
  const scale = metresPerDegree(a[1] + dy / 2);
  return Math.hypot(dx * scale[0], dy * scale[1]);
};

/** The direction from `a` to `b`, clockwise from true north, from 0 up to 360. */
export const bearingDeg = (a, b) => (WGS84.Inverse(a[1], a[0], b[1], b[0]).azi1 + 360) % 360;

/** The position reached by going `metres` along a bearing. */
export const destination = (position, bearing, metres) => {
  const { lon2, lat2 } = WGS84.Direct(position[1], position[0], bearing, metres);
  return [lon2, lat2];
};

const pathLengthM = (path) => {
  let total = 0;
  for (let i = 1; i < path.length; i += 1) total += distanceM(path[i - 1], path[i]);
  return total;
};

/** The length of every ring, holes included, or of every line. */
export const perimeterM = (geometry) =>
  kindOf(geometry) ? pathsOf(geometry).reduce((sum, path) => sum + pathLengthM(path), 0) : 0;

// Positions to hand to Turf, used again for every ring: making them costs more than its sum.
const scratch = [];

// Turf measures on a sphere, with edges that are straight only near its equator. So a small ring is
// first carried there by a map that keeps its WGS84 area and keeps geodesics straight.
const toEquator = (ring, lon, lat) => {
  const scale = metresPerDegree(lat);
  const perLon = scale[0] / TURF_METRES_PER_DEGREE;
  const perLat = scale[1] / TURF_METRES_PER_DEGREE;
  const narrowing = perLat * Math.sin(lat * RADIANS) * RADIANS;
  const bend = (perLon * Math.sin(lat * RADIANS) * RADIANS) / 2;
  while (scratch.length < ring.length) scratch.push([NaN, NaN]);
  for (let i = 0; i < ring.length; i += 1) {
    const position = ring[i];
    const dx = position[0] - lon;
    const dy = position[1] - lat;
    const moved = scratch[i];
    moved[0] = dx * (perLon - narrowing * dy);
    moved[1] = dy * perLat + bend * dx * dx;
  }
  return scratch.slice(0, ring.length);
};

const turfArea = (ring) => sphericalArea({ type: 'Polygon', coordinates: [ring] });

// GeographicLib is slow over many vertices. It gets a corner every few kilometres, and what the
// ring adds or takes away between those is measured as small rings.
const largeRingArea = (ring) => {
  const polygon = WGS84.Polygon(false);
  let between = 0;
  let from = 0;
  ring.forEach((position, i) => {
    if (i && i < ring.length - 1 && isNear(ring[from], ring[i + 1])) return;
    polygon.AddPoint(position[1], position[0]);
    if (i - from > 1) {
      const moved = toEquator([...ring.slice(from, i + 1), ring[from]], ...ring[from]);
      between += Math.sign(signedArea(moved)) * turfArea(moved);
    }
    from = i;
  });
  return Math.abs(polygon.Compute(false, true).area + between);
};

const areaM2 = (parts, box) => {
  const isLocal = box[2] - box[0] < LOCAL_SHAPE && box[3] - box[1] < LOCAL_SHAPE;
  let total = 0;
  for (const rings of parts) {
    for (let i = 0; i < rings.length; i += 1) {
      const area = isLocal
        ? turfArea(toEquator(rings[i], (box[0] + box[2]) / 2, (box[1] + box[3]) / 2))
        : largeRingArea(rings[i]);
      total += i ? -area : area;
    }
  }
  return Math.max(0, total);
};

const NOTHING = { areaHa: null, lengthM: null, west: null, south: null, east: null, north: null };

/**
 * An asset's measured columns: a polygon's WGS84 area or a line's length, and the bounds, which are
 * `knownBox` if that is given.
 */
export const measure = (geometry, knownBox) => {
  const kind = kindOf(geometry);
  const box = kind && (knownBox ?? boxOfPaths(pathsOf(geometry)));
  if (!box || !Number.isFinite(box[0])) return { ...NOTHING };
  return {
    areaHa: kind === 'polygon' ? areaM2(partsOf(geometry), box) / 10000 : null,
    lengthM: kind === 'line' ? perimeterM(geometry) : null,
    west: box[0],
    south: box[1],
    east: box[2],
    north: box[3],
  };
};

/** `[west, south, east, north]` around a geometry. */
export const boxOf = (geometry) => boxOfPaths(pathsOf(geometry));
