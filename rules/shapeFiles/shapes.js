import { measure } from '../geometry/measure.js';
import { fromParts, kindOf, partsOf } from '../geometry/parts.js';
import { fault } from '../geometry/ringFaults.js';
import { tidy } from '../geometry/tidy.js';
import { checkDepth } from './limits.js';

const LISTS_IN_PART = { polygon: 2, line: 1, point: 0 };
const UNREADABLE = [NaN, NaN];

const numberOf = (value) => {
  if (typeof value === 'string' && value.trim()) return Number(value);
  return typeof value === 'number' ? value : NaN;
};

const isPlainPath = (path) => {
  for (let i = 0; i < path.length; i += 1) {
    const position = path[i];
    if (
      position?.length !== 2 ||
      typeof position[0] !== 'number' ||
      typeof position[1] !== 'number'
    )
      return false;
  }
  return true;
};

// Pairs of degrees, without heights or measures. What cannot be read stays in place, as NaN.
const placed = (coordinates, lists, project) => {
  if (!Array.isArray(coordinates)) return lists ? [placed(null, lists - 1)] : UNREADABLE;
  if (lists === 1 && !project && isPlainPath(coordinates)) return coordinates;
  if (lists) return coordinates.map((inner) => placed(inner, lists - 1, project));
  const x = numberOf(coordinates[0]);
  const y = numberOf(coordinates[1]);
  return project ? project(x, y) : [x, y];
};

const gather = (geometry, found, project, depth) => {
  checkDepth(depth);
  const kind = kindOf(geometry);
  if (Array.isArray(geometry?.geometries)) {
    for (const inner of geometry.geometries) gather(inner, found, project, depth + 1);
  } else if (!kind) found.unsupported ||= Boolean(geometry?.type);
  else if (Array.isArray(geometry.coordinates) && geometry.coordinates.length) {
    for (const part of partsOf(geometry))
      found[kind].push(placed(part, LISTS_IN_PART[kind], project));
  }
  return found;
};

const shapeOf = (kind, parts) => {
  const shape = tidy(fromParts(kind, parts));
  return shape.fault ? { kind, ...shape } : { kind, ...shape, size: measure(shape.geometry) };
};

/**
 * What a feature holds, tidied and measured: its polygons as one shape, its lines as another, and
 * each point by itself. A shape has `{ kind, geometry, size, tidied }`, or a `fault`.
 */
export const shapesOf = (feature, project) => {
  if (feature.fault) return [{ fault: fault(feature.fault) }];
  const found = gather(feature.geometry, { polygon: [], line: [], point: [] }, project, 1);
  const shapes = ['polygon', 'line']
    .filter((kind) => found[kind].length)
    .map((kind) => shapeOf(kind, found[kind]))
    .concat(found.point.map((position) => shapeOf('point', [position])));
  if (found.unsupported) shapes.push({ fault: fault('unsupported') });
  return shapes.length ? shapes : [{ fault: fault('empty') }];
};
