import Problem from '../problem.js';
import { kindOf, partsOf, samePosition } from './parts.js';
import { fault, findRingFault } from './ringFaults.js';

// Points tapped or typed in a line are never exactly so: thinner than this share of its length is flat.
const FLAT = 1e-4;

const isList = (value) => Array.isArray(value) && value.length > 0;

// Adds the path's positions to `kept`, without those that repeat the one before.
const findPathFault = (path, kept) => {
  if (!isList(path)) return fault('empty');
  let lastX = NaN;
  let lastY = NaN;
  for (let i = 0; i < path.length; i += 1) {
    const x = path[i]?.[0];
    const y = path[i]?.[1];
    if (typeof x !== 'number' || typeof y !== 'number') return fault('bad_position');
    if (!(x >= -180 && x <= 180 && y >= -90 && y <= 90)) return fault('bad_position');
    if (x === lastX && y === lastY) continue;
    if (x - lastX > 180 || lastX - x > 180) return fault('date_line', path[i]);
    kept.push(path[i]);
    lastX = x;
    lastY = y;
  }
  return null;
};

const isFlat = (ring) => {
  const [x, y] = ring[0];
  const reach = (p) => (p[0] - x) ** 2 + (p[1] - y) ** 2;
  const spread = (a, b) => Math.abs((a[0] - x) * (b[1] - y) - (a[1] - y) * (b[0] - x));
  const [third, twoThirds] = [1, 2].map((n) => ring[Math.floor((n * (ring.length - 1)) / 3)]);
  if (spread(third, twoThirds) > 0.01 * (reach(third) + reach(twoThirds))) return false;
  const far = ring.reduce((a, b) => (reach(b) > reach(a) ? b : a));
  return ring.every((p) => spread(p, far) <= FLAT * reach(far));
};

const findPolygonFault = (parts) => {
  const tidy = [];
  for (const rings of parts) {
    if (!isList(rings)) return fault('empty');
    const tidyRings = [];
    for (const ring of rings) {
      const kept = [];
      const found = findPathFault(ring, kept);
      if (found) return found;
      const closed = samePosition(kept[0], kept[kept.length - 1]);
      if (kept.length - Number(closed) < 3) return fault('too_few_corners', kept[0]);
      if (!closed) return fault('not_closed', kept[0]);
      tidyRings.push(kept);
    }
    tidy.push(tidyRings);
  }
  if (tidy.every((rings) => isFlat(rings[0]))) return fault('no_area', tidy[0][0][1]);
  return findRingFault(tidy);
};

/**
 * Why a geometry cannot be saved, or null: `{ kind, at }`, worded by `shape_fault_<kind>`. `at` is
 * the place, or null. Polygons follow the simple-features rules; a line may cross itself.
 */
export const findFault = (geometry) => {
  const kind = kindOf(geometry);
  if (!kind) return fault(geometry ? 'unsupported' : 'empty');
  const parts = partsOf(geometry);
  if (!isList(parts)) return fault('empty');
  if (kind === 'polygon') return findPolygonFault(parts);
  for (const part of parts) {
    const kept = [];
    const found = findPathFault(kind === 'point' ? [part] : part, kept);
    if (found) return found;
    if (kind === 'line' && kept.length < 2) return fault('too_few_points', kept[0]);
  }
  return null;
};

/** The kinds of geometry that each feature type takes. */
export const KINDS_OF_TYPE = {
  boundary: ['polygon'],
  trial: ['polygon', 'line', 'point'],
  zone: ['polygon'],
  tileLine: ['line'],
  well: ['point'],
  bin: ['point'],
  other: ['polygon', 'line', 'point'],
};

/** Whether a feature type takes this geometry. Wells and bins are single points. */
export const suitsType = (geometry, featureType) =>
  Boolean(KINDS_OF_TYPE[featureType]?.includes(kindOf(geometry))) &&
  !(geometry.type === 'MultiPoint' && ['well', 'bin'].includes(featureType));

/** Throws the Problem `shape_invalid` or `shape_wrong_type` unless the geometry can be saved. */
export const checkShape = (geometry, featureType) => {
  const found = findFault(geometry);
  if (found) throw new Problem('shape_invalid', found);
  if (!suitsType(geometry, featureType)) throw new Problem('shape_wrong_type');
};
