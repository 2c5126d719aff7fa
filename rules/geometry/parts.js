const TYPES = { polygon: 'Polygon', line: 'LineString', point: 'Point' };

const KINDS = new Map(
  Object.entries(TYPES).flatMap(([kind, type]) => [
    [type, kind],
    [`Multi${type}`, kind],
  ]),
);

/** `polygon`, `line` or `point`; null for no geometry or any other type. */
export const kindOf = (geometry) => KINDS.get(geometry?.type) ?? null;

/** The coordinates of each part, whether the geometry has one or several. */
export const partsOf = ({ type, coordinates }) =>
  type.startsWith('Multi') ? coordinates : [coordinates];

/** The geometry of a kind with these parts; null for none. */
export const fromParts = (kind, parts) => {
  if (!parts.length) return null;
  return parts.length === 1
    ? { type: TYPES[kind], coordinates: parts[0] }
    : { type: `Multi${TYPES[kind]}`, coordinates: parts };
};

/** Every ring or line as a list of positions. Each point is a list of one. */
export const pathsOf = (geometry) => {
  if (geometry.type === 'Polygon') return geometry.coordinates;
  const parts = partsOf(geometry);
  if (geometry.type === 'MultiPolygon') return parts.flat();
  return kindOf(geometry) === 'point' ? parts.map((position) => [position]) : parts;
};

/** Whether two positions are the same place, whatever their heights. */
export const samePosition = (a, b) => a[0] === b[0] && a[1] === b[1];

/** Maps a list and drops the falsy results. Gives back the same list if nothing changed. */
export const mapChanged = (list, change) => {
  let changed = null;
  for (let i = 0; i < list.length; i += 1) {
    const item = change(list[i], i);
    if (!item || item !== list[i]) changed ??= list.slice(0, i);
    if (item) changed?.push(item);
  }
  return changed ?? list;
};

/** A path without the positions that repeat the one before; the same list if none does. */
export const withoutRepeats = (path) => {
  let lastX = NaN;
  for (let i = 0; i < path.length; i += 1) {
    const x = path[i][0];
    if (x === lastX && path[i][1] === path[i - 1][1])
      return path.filter((position, at) => !at || !samePosition(position, path[at - 1]));
    lastX = x;
  }
  return path;
};
