import { measure } from '../geometry/measure.js';
import { fromParts, kindOf, mapChanged, partsOf } from '../geometry/parts.js';
import { fault } from '../geometry/ringFaults.js';
import { tidy } from '../geometry/tidy.js';
import { JsonText } from '../jsonText.js';
import { checkDepth } from './limits.js';

export const KINDS = ['polygon', 'line', 'point'];

const LISTS_IN_PART = { polygon: 2, line: 1, point: 0 };
const BEFORE_COORDINATES = Object.fromEntries(
  ['Polygon', 'MultiPolygon', 'LineString', 'MultiLineString'].map((type) => [
    type,
    `{"type":"${type}","coordinates":`,
  ]),
);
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
  if (lists) return mapChanged(coordinates, (inner) => placed(inner, lists - 1, project));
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

// Writing numbers out costs as much as reading them, so the file's `text` for the parts is kept if
// they need no tidying.
const shapeOf = (kind, parts, thin, text) => {
  const { geometry, tidied, box, fault: flaw } = tidy(fromParts(kind, parts));
  if (flaw) return { kind, geometry, fault: flaw };
  return {
    kind,
    tidied,
    size: measure(geometry, box),
    geometry:
      text && !tidied
        ? new JsonText(BEFORE_COORDINATES[geometry.type], text, '}')
        : new JsonText(JSON.stringify(geometry)),
    outline: thin(geometry),
  };
};

// A line or polygon whose coordinates are still text, as in most GeoJSON.
const writtenShape = (kind, source, text, project, thin) => {
  const given = partsOf(source);
  const parts = placed(given, LISTS_IN_PART[kind] + 1, project);
  if (parts !== given) return shapeOf(kind, parts, thin);
  // A single part is stored without the list around it.
  const isWrapped = parts === source.coordinates && parts.length === 1;
  return shapeOf(kind, parts, thin, isWrapped ? text.slice(1, -1) : text);
};

/**
 * What a feature holds, tidied and measured: its polygons as one shape, its lines as another, and
 * each point by itself. A shape has its `kind`, `size`, whether it was `tidied`, its `geometry` as a
 * JsonText and the `outline` that `thin` makes of it; or else a `fault` and a plain `geometry`.
 */
export const shapesOf = (feature, project, thin) => {
  if (feature.fault) return [{ fault: fault(feature.fault) }];
  const written = feature.written?.read();
  const source = written
    ? { type: feature.geometry.type, coordinates: written.coordinates }
    : feature.geometry;
  const kind = kindOf(source);
  if (written && (kind === 'polygon' || kind === 'line'))
    return [writtenShape(kind, source, written.text, project, thin)];
  const found = gather(source, { polygon: [], line: [], point: [] }, project, 1);
  const shapes = found.point.map((position) => shapeOf('point', [position], thin));
  if (found.line.length) shapes.unshift(shapeOf('line', found.line, thin));
  if (found.polygon.length) shapes.unshift(shapeOf('polygon', found.polygon, thin));
  if (found.unsupported) shapes.push({ fault: fault('unsupported') });
  return shapes.length ? shapes : [{ fault: fault('empty') }];
};
