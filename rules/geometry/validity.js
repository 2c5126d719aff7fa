import Problem from '../problem.js';
import { kindOf, partsOf, samePosition, withoutRepeats } from './parts.js';
import { fault, findRingFault } from './ringFaults.js';
import surveyStar from './star.js';

// Points tapped or typed in a line are never exactly so: thinner than this share of its length is flat.
const FLAT = 1e-4;

const isList = (value) => Array.isArray(value) && value.length > 0;

const findPathFault = (path) => {
  if (!isList(path)) return fault('empty');
  let lastX = path[0]?.[0];
  for (let i = 0; i < path.length; i += 1) {
    const position = path[i];
    if (!position) return fault('bad_position');
    const x = position[0];
    const y = position[1];
    if (typeof x !== 'number' || typeof y !== 'number') return fault('bad_position');
    if (!(x >= -180 && x <= 180 && y >= -90 && y <= 90)) return fault('bad_position');
    if (x - lastX > 180 || lastX - x > 180) return fault('date_line', position);
    lastX = x;
  }
  return null;
};

const isFlat = (ring) => {
  const start = ring[0];
  const reach = (p) => (p[0] - start[0]) ** 2 + (p[1] - start[1]) ** 2;
  const spread = (a, b) =>
    Math.abs((a[0] - start[0]) * (b[1] - start[1]) - (a[1] - start[1]) * (b[0] - start[0]));
  const third = ring[Math.floor((ring.length - 1) / 3)];
  const twoThirds = ring[Math.floor((2 * (ring.length - 1)) / 3)];
  if (spread(third, twoThirds) > 0.01 * (reach(third) + reach(twoThirds))) return false;
  const far = ring.reduce((a, b) => (reach(b) > reach(a) ? b : a));
  return ring.every((p) => spread(p, far) <= FLAT * reach(far));
};

const findPolygonFault = (parts, unrepeat) => {
  const tidy = [];
  for (const rings of parts) {
    if (!isList(rings)) return fault('empty');
    const tidyRings = [];
    for (const ring of rings) {
      const found = findPathFault(ring);
      if (found) return found;
      const kept = unrepeat(ring);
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

const findFaultWith = (geometry, unrepeat) => {
  const kind = kindOf(geometry);
  if (!kind) return fault(geometry ? 'unsupported' : 'empty');
  const parts = partsOf(geometry);
  if (!isList(parts)) return fault('empty');
  if (kind === 'polygon') return findPolygonFault(parts, unrepeat);
  for (const part of parts) {
    const found = findPathFault(kind === 'point' ? [part] : part);
    if (found) return found;
    if (kind === 'line' && unrepeat(part).length < 2) return fault('too_few_points', part[0]);
  }
  return null;
};

/**
 * Why a geometry cannot be saved, or null: `{ kind, at }`, worded by `shape_fault_<kind>`. `at` is
 * the place, or null. Polygons follow the simple-features rules; a line may cross itself.
 */
export const findFault = (geometry) => findFaultWith(geometry, withoutRepeats);

/** `findFault` for a geometry in which no position repeats the one before. */
export const findUnrepeatingFault = (geometry) => findFaultWith(geometry, (path) => path);

/** What `surveyStar` gives, if that is enough to show that a ring is a sound polygon by itself. */
export const surveySoundRing = (ring) => {
  const star = ring.length > 3 && samePosition(ring[0], ring[ring.length - 1]) && surveyStar(ring);
  if (!star || isFlat(ring)) return null;
  const corners = [star.box.slice(0, 2), star.box.slice(2)];
  return findPathFault(corners) ? null : star;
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
