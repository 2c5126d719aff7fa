import { measure } from '../geometry/measure.js';
import { fromParts, kindOf, mapChanged, partsOf } from '../geometry/parts.js';
import { fault } from '../geometry/ringFaults.js';
import { tidy } from '../geometry/tidy.js';
import { JsonText } from '../jsonText.js';
import { checkDepth } from './limits.js';

export const KINDS = ['polygon', 'line', 'point'];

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

// Writing numbers out costs as much as reading them, so the file's own text is kept where it can be.
const textOf = (geometry, source, written) => {
  const sourceParts = written && partsOf(source);
  if (!written || !partsOf(geometry).every((part, i) => part === sourceParts[i]))
    return new JsonText(JSON.stringify(geometry));
  const list = geometry.type === source.type ? written.text : written.text.slice(1, -1);
  return new JsonText(`{"type":"${geometry.type}","coordinates":`, list, '}');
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
  const found = gather(source, { polygon: [], line: [], point: [] }, project, 1);
  const shapes = [];
  const add = (kind, parts) => {
    const { geometry, tidied, fault: flaw } = tidy(fromParts(kind, parts));
    shapes.push(
      flaw
        ? { kind, geometry, fault: flaw }
        : {
            kind,
            tidied,
            size: measure(geometry),
            geometry: textOf(geometry, source, !tidied && written),
            outline: thin(geometry),
          },
    );
  };
  if (found.polygon.length) add('polygon', found.polygon);
  if (found.line.length) add('line', found.line);
  for (const position of found.point) add('point', [position]);
  if (found.unsupported) shapes.push({ fault: fault('unsupported') });
  return shapes.length ? shapes : [{ fault: fault('empty') }];
};
