import proj4 from 'proj4';
import Problem from '../problem.js';
import { definitionOf, shiftOfDatum } from './epsg.js';

const WGS84_RADIUS = 6378137;
// A tenth of a millimetre.
const PLACES = 1e9;

const isWkt = (system) => /^[A-Z_]+\s*\[/i.test(system);

const codeOf = (system) => /(?:^|(?:EPSG|ESRI)\b.*?)(\d{4,6})(?:\/\w*\/?)?$/i.exec(system)?.[1];

const withShift = async (wkt) => {
  const shift =
    !/TOWGS84/i.test(wkt) && (await shiftOfDatum(/DATUM\s*\[\s*"([^"]*)/i.exec(wkt)?.[1] ?? ''));
  return shift
    ? wkt.replace(/SPHEROID\s*\[[^[\]]*(\[[^\]]*\]\s*)?\]/i, `$&,TOWGS84[${shift}]`)
    : wkt;
};

const nameOf = (system) => {
  if (isWkt(system)) return /"([^"]*)"/.exec(system)?.[1].replace(/_/g, ' ') ?? 'WKT';
  return codeOf(system) ? `EPSG:${codeOf(system)}` : system;
};

const definitionFor = (system) => {
  if (isWkt(system)) return withShift(system);
  return system.startsWith('+proj=') ? system : definitionOf(codeOf(system));
};

const parse = async (system) => {
  const definition = await definitionFor(system);
  try {
    return definition ? new proj4.Proj(definition) : null;
  } catch {
    return null;
  }
};

/**
 * How to carry positions to WGS84 from a system given as WKT, a PROJ string or an EPSG code:
 * `{ name, inDegrees, approximate, project(x, y) }`. It is `approximate` if its datum is an old one,
 * whose shift is good to a few metres. A datum whose shift is unknown is refused.
 */
export const projectionOf = async (system) => {
  const name = nameOf(system).replace(/\s+/g, ' ').slice(0, 80);
  const source = await parse(system);
  const shift = source?.datum.datum_params?.slice(0, 3);
  const isModern =
    source &&
    !shift?.some((metres) => Math.abs(metres) > 2) &&
    Math.abs(source.a - WGS84_RADIUS) < 3;
  if (
    !source ||
    source.local ||
    source.datum.grids?.some((grid) => !grid.isNull) ||
    !(isModern || shift?.some(Boolean))
  )
    throw new Problem('import_system_unknown', { name });
  const { forward } = proj4(source, proj4.WGS84);
  // South Africa's grids count west and south. Other axis orders are not what files follow.
  const facesSouth = source.axis === 'wsu';
  const inDegrees = source.projName === 'longlat';
  const project = (x, y) => {
    const point = Number.isFinite(x + y) ? forward({ x, y }, facesSouth) : null;
    if (!point) return [NaN, NaN];
    return [Math.round(point.x * PLACES) / PLACES, Math.round(point.y * PLACES) / PLACES];
  };
  return {
    name,
    inDegrees,
    approximate: !isModern,
    project: inDegrees && isModern ? null : project,
  };
};
