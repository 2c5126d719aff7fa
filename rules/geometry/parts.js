const KINDS = {
  Polygon: 'polygon',
  MultiPolygon: 'polygon',
  LineString: 'line',
  MultiLineString: 'line',
  Point: 'point',
  MultiPoint: 'point',
};

const TYPES = { polygon: 'Polygon', line: 'LineString', point: 'Point' };

/** `polygon`, `line` or `point`; null for no geometry or any other type. */
export const kindOf = (geometry) =>
  Object.hasOwn(KINDS, geometry?.type) ? KINDS[geometry.type] : null;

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
