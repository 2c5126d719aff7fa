// An outline is a shape as it is edited: `{ kind, paths: [{ points, hole }], open, selected }`.
// A ring does not repeat its first point, and holes follow their shell. New points go on the end of
// the path numbered `open`, or else into the nearest edge. `selected` is `{ path, index }` or null.
import { distanceM } from '../geometry/measure.js';
import { fromParts, kindOf, partsOf, pathsOf, samePosition } from '../geometry/parts.js';
import { metresPerDegree, nearestOnPaths } from '../geometry/plane.js';

const ANY_DISTANCE_M = 4e7;
const FEWEST_POINTS = { polygon: 3, line: 2, point: 1 };

/** An outline with nothing placed yet. */
export const emptyOutline = (kind) => ({ kind, paths: [{ points: [] }], open: 0, selected: null });

const opened = (ring) => (samePosition(ring[0], ring.at(-1)) ? ring.slice(0, -1) : ring);

/** The outline of a geometry, valid or not. */
export const outlineOf = (geometry) => {
  const kind = kindOf(geometry);
  const paths =
    kind === 'polygon'
      ? partsOf(geometry).flatMap((rings) =>
          rings
            .filter((ring) => ring.length)
            .map((ring, i) => ({ points: opened(ring), hole: i > 0 })),
        )
      : pathsOf(geometry).map((points) => ({ points }));
  return paths.length ? { kind, paths, open: null, selected: null } : emptyOutline(kind);
};

/** How many points an outline has. */
export const countPoints = ({ paths }) => paths.reduce((sum, { points }) => sum + points.length, 0);

const traced = (kind, points) =>
  kind === 'polygon' && points.length ? [...points, points[0]] : points;

/** The GeoJSON of an outline, valid or not; null while it is empty. */
export const geometryOf = ({ kind, paths }) => {
  const parts = [];
  for (const { points, hole } of paths.filter((path) => path.points.length)) {
    if (kind !== 'polygon') parts.push(kind === 'point' ? points[0] : points);
    else if (hole && parts.length) parts.at(-1).push(traced(kind, points));
    else parts.push([traced(kind, points)]);
  }
  return fromParts(kind, parts);
};

const spliced = (outline, { path, index }, removed, added) => ({
  ...outline,
  paths: outline.paths.map((old, i) =>
    i === path
      ? {
          ...old,
          points: old.points.slice(0, index).concat(added, old.points.slice(index + removed)),
        }
      : old,
  ),
  selected: added.length ? { path, index: index + added.length - 1 } : null,
});

/** Puts a new point at `{ path, index }`, and selects it. */
export const insertPoint = (outline, place, position) => spliced(outline, place, 0, [position]);

/** Moves the point at `{ path, index }`, and selects it. */
export const movePoint = (outline, place, position) => spliced(outline, place, 1, [position]);

const nearestPlace = ({ kind, paths }, position) => {
  const lines = paths.map(({ points }) => traced(kind, points));
  const { path, index, position: foot } = nearestOnPaths(lines, position, ANY_DISTANCE_M);
  const isEnd = (end) => kind === 'line' && distanceM(foot, end) < 0.001;
  if (isEnd(lines[path].at(-1))) return { path, index: lines[path].length };
  return { path, index: isEnd(lines[path][0]) ? 0 : index + 1 };
};

/** Adds a point where it belongs. A second tap on the last point adds nothing. */
export const addPoint = (outline, position) => {
  const { kind, paths, open, selected } = outline;
  if (kind === 'point') return movePoint(outline, selected ?? { path: 0, index: 0 }, position);
  if (open === null) return insertPoint(outline, nearestPlace(outline, position), position);
  const { points } = paths[open];
  return points.length && samePosition(points.at(-1), position)
    ? outline
    : insertPoint(outline, { path: open, index: points.length }, position);
};

/** Splits the edge that ends at `{ path, index }` in the middle. */
export const addMidpoint = (outline, { path, index }) => {
  const { points } = outline.paths[path];
  const [a, b] = [points[index - 1], points[index % points.length]];
  return insertPoint(outline, { path, index }, [(a[0] + b[0]) / 2, (a[1] + b[1]) / 2]);
};

/** Adds a walked track to the path being drawn. It replaces a shape that was already finished. */
export const addTrack = (outline, track) => {
  if (!track.length) return outline;
  const base = outline.open === null ? emptyOutline(outline.kind) : outline;
  return spliced(base, { path: base.open, index: base.paths[base.open].points.length }, 0, track);
};

/** Deletes a whole line or hole, or a part with its holes. */
export const removePath = (outline, path) => {
  const { kind, paths } = outline;
  let end = path + 1;
  while (!paths[path].hole && paths[end]?.hole) end += 1;
  const left = [...paths.slice(0, path), ...paths.slice(end)];
  return left.length ? { kind, paths: left, open: null, selected: null } : emptyOutline(kind);
};

/** Deletes a point and selects the one before. A hole or extra part left too small goes with it. */
export const removePoint = (outline, { path, index }) => {
  const next = spliced(outline, { path, index }, 1, []);
  const { length } = next.paths[path].points;
  const tooFew = length < FEWEST_POINTS[outline.kind];
  const isOnlyShell = outline.paths.every(({ hole }, i) => hole || i === path);
  if (!length || (tooFew && (outline.paths[path].hole || !isOnlyShell)))
    return removePath(outline, path);
  const selected = { path, index: Math.max(0, index - 1) };
  return { ...next, selected, open: tooFew ? path : next.open };
};

/** Moves the whole shape as far as from `from` to `to`, keeping its size on the ground. */
export const moveOutline = (outline, from, to) => {
  const [before, after] = [metresPerDegree(from[1]), metresPerDegree(to[1])];
  const moved = (point) =>
    [0, 1].map((axis) => to[axis] + ((point[axis] - from[axis]) * before[axis]) / after[axis]);
  return {
    ...outline,
    paths: outline.paths.map((path) => ({ ...path, points: path.points.map(moved) })),
  };
};

/** The selected point's position, or null. */
export const selectedPosition = ({ paths, selected }) =>
  selected && paths[selected.path].points[selected.index];

/** The lengths of the edges into and out of the selected point. */
export const selectedEdgesM = ({ kind, paths, selected }) => {
  if (!selected) return [];
  const { points } = paths[selected.path];
  const loops = kind === 'polygon' && points.length > 2;
  return [selected.index - 1, selected.index + 1]
    .map((index) => points[loops ? (index + points.length) % points.length : index])
    .filter(Boolean)
    .map((neighbour) => distanceM(points[selected.index], neighbour));
};
