import Problem from '../problem.js';

const firstPosition = ({ geometry, written }) => {
  if (written) {
    const end = written.text.indexOf(']');
    const [x, y] = written.text.slice(written.text.lastIndexOf('[', end) + 1, end).split(',');
    return [Number(x), Number(y)];
  }
  let list = (geometry?.geometries?.[0] ?? geometry)?.coordinates;
  while (Array.isArray(list?.[0])) [list] = list;
  return Array.isArray(list) ? [Number(list[0]), Number(list[1])] : [NaN, NaN];
};

// Enough features, spread through the file, to tell what most of its coordinates are like.
const SAMPLED = 200;

const isLarge = ([x, y]) => Math.abs(x) > 360 || Math.abs(y) > 360;
const isSwapped = ([x, y]) => Math.abs(x) <= 90 && Math.abs(y) > 90 && Math.abs(y) <= 180;

/**
 * The projection that puts a layer on the map, or null if it is in plain degrees. Coordinates that
 * do not fit the system that is stated, or `chosen` by the user, are refused and never guessed at.
 */
export const placeLayer = async ({ features, system }, chosen) => {
  const stated = chosen ?? system;
  const projection =
    stated && (await (await import('./projection.js')).projectionOf(stated.trim()));
  const placeable = features.filter(({ geometry }) => geometry);
  const stride = Math.ceil(placeable.length / SAMPLED);
  const positions = placeable
    .filter((_, i) => i % stride === 0)
    .map(firstPosition)
    .filter(([x, y]) => Number.isFinite(x + y));
  const most = (test) => positions.filter(test).length > positions.length / 2;
  const details = {
    name: projection?.name,
    sample: (positions.find(isLarge) ?? positions[0])?.map((n) => Number(n.toFixed(2))).join(', '),
  };

  if (projection && !projection.inDegrees) {
    const isOnEarth = ([x, y]) => Math.abs(projection.project(x, y)[1]) < 90;
    if (positions.length && !(most(isLarge) && most(isOnEarth)))
      throw new Problem('import_system_wrong', details);
  } else if (most(isLarge)) {
    throw new Problem(projection ? 'import_system_wrong' : 'import_system_missing', details);
  } else if (most(isSwapped)) throw new Problem('import_swapped');
  return projection;
};
