import Problem from '../problem.js';
import { parseAroundLists, parseJson, parseList } from './geojsonText.js';
import { checkFeatureCount } from './limits.js';
import { plainProperties } from './properties.js';

const isGeometry = (item) => Boolean(item?.type && (item.coordinates ?? item.geometries));

const itemsOf = (json) => {
  if (!json) throw new Problem('import_not_geojson');
  if (json.type === 'Topology') throw new Problem('import_wrong_kind', { kind: 'TopoJSON' });
  if (json.geometryType) throw new Problem('import_wrong_kind', { kind: 'Esri JSON' });
  if (Array.isArray(json.features)) return json.features;
  const items = [json].flat();
  if (items.some((item) => item?.type === 'Feature' || isGeometry(item))) return items;
  throw new Problem('import_not_geojson');
};

// The member that GeoJSON had until 2016. A link to a definition is never followed.
const systemOf = (crs) => {
  if (!crs) return null;
  const { name, code, href } = crs.properties ?? {};
  const system = String(name ?? code ?? href ?? crs);
  return /CRS:*84$|\b4326$/i.test(system) ? null : system;
};

const featureOf = (item) => {
  if (isGeometry(item)) return { geometry: item, properties: {} };
  const given = (typeof item?.properties === 'object' && item.properties) || {};
  // `Object.entries` is several times slower.
  const properties = plainProperties(Object.keys(given).map((key) => [key, given[key]]));
  if (['string', 'number'].includes(typeof item?.id)) properties.id ??= item.id;
  return { geometry: item?.geometry, properties };
};

/**
 * Reads a collection, a feature, a bare geometry or a list of them into one layer. A feature whose
 * coordinates are still as `written` has their `text`, and `read()` for what `parseList` gives.
 */
export const readGeoJson = (text) => {
  const { json, lists } = parseAroundLists(text) ?? { json: parseJson(text), lists: [] };
  const items = itemsOf(json);
  checkFeatureCount(items.length);
  const features = items.map((item) => {
    const feature = featureOf(item);
    const index = feature.geometry?.coordinates;
    const list = typeof index === 'number' && lists[index];
    if (list) feature.written = { text: list, read: () => parseList(list, text) };
    return feature;
  });
  return { features, system: systemOf(json.crs ?? items[0]?.geometry?.crs) };
};
