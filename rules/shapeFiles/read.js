import Problem from '../problem.js';
import { columnsOf } from './columns.js';
import { readLayers } from './layers.js';
import { checkFeatureCount, checkFileSize } from './limits.js';
import { placeLayer } from './placing.js';
import { createThinner } from './preview.js';
import { shapesOf } from './shapes.js';
import stepWithin from './stepWithin.js';
import { encodingNamed } from './text.js';

// A letter that could not be read, or a letter of UTF-8 that was read as two.
const GARBLED = /\ufffd|[ÂÃ][\x80-\xbf]/;

const isUnreadable = (value) => typeof value === 'string' && GARBLED.test(value);

const isGarbled = ({ properties, folders }) =>
  Object.values(properties).some(isUnreadable) || folders?.some(isUnreadable);

// In an archive of several layers, their paths stand for folders: machinery software writes
// grower/farm/field.shp.
const foldersOf = (feature, { path }, layers) =>
  layers.length > 1
    ? [...path.replace(/\.\w+$/, '').split(/[/\\]/), ...(feature.folders ?? [])]
    : feature.folders;

const countOutsideLinks = (layers) => {
  const fileOf = (path = '') => path.split('/').at(-1).replace(/%20/g, ' ');
  const inside = new Set(layers.map(({ path }) => fileOf(path)));
  const links = layers.flatMap((layer) => layer.links ?? []);
  return links.filter((link) => link.includes('://') || !inside.has(fileOf(link))).length;
};

/**
 * Reads GeoJSON, KML, KMZ or a zipped shapefile. `system` and `encoding` overrule the file's own.
 * `step(done)` is awaited often, with the share done, so that a screen can draw or cancel.
 *
 * Gives the count of `features`; the `shapes` that can be imported and those `skipped`, each with an
 * `id`, its feature's `index`, `properties` and `folders`; the `columns`; the `systems` converted
 * from; the count of `outsideLinks`; and whether some text is `garbled`.
 */
export const readShapeFile = async (bytes, { system, encoding, step = () => {} } = {}) => {
  checkFileSize(bytes.length);
  const all = await readLayers(bytes, {
    encoding: encoding ? encodingNamed(encoding) : undefined,
    step: stepWithin(step, 0, 0.5),
  });
  const layers = all.filter(({ features }) => features.length);
  const outsideLinks = countOutsideLinks(all);
  if (!layers.length) throw new Problem(outsideLinks ? 'import_only_links' : 'import_no_features');

  const total = layers.reduce((sum, layer) => sum + layer.features.length, 0);
  const [features, shapes, skipped, systems] = [[], [], [], new Map()];
  const thin = createThinner(total);
  let counted = total;
  // Each point becomes an asset of its own, so each counts against the limit.
  const numberPoints = (points) => {
    if (points.length < 2) return;
    counted += points.length - 1;
    checkFeatureCount(counted);
    points.forEach((shape, i) => Object.assign(shape, { point: i + 1 }));
  };
  const add = (feature, folders, project) => {
    const { properties } = feature;
    const index = features.push({ properties, folders }) - 1;
    const found = shapesOf(feature, project, thin);
    numberPoints(found.filter(({ kind }) => kind === 'point'));
    for (let i = 0; i < found.length; i += 1) {
      const shape = found[i];
      shape.id = `${index}.${i}`;
      shape.index = index;
      shape.properties = properties;
      shape.folders = folders;
      (shape.fault ? skipped : shapes).push(shape);
    }
  };
  for (const layer of layers) {
    const projection = await placeLayer(layer, system);
    if (projection?.project) systems.set(projection.name, projection.approximate);
    for (const feature of layer.features) {
      add(feature, foldersOf(feature, layer, layers), projection?.project);
      await step(0.5 + features.length / total / 2);
    }
  }
  return {
    features: total,
    shapes,
    skipped,
    columns: columnsOf(features),
    systems: [...systems].map(([name, approximate]) => ({ name, approximate })),
    outsideLinks,
    garbled: features.some(isGarbled),
  };
};

/** Counts by kind, the total area and length, and the `bbox` (null for none) of shapes. */
export const totalsOf = (shapes) => {
  const totals = { polygon: 0, line: 0, point: 0, tidied: 0, areaHa: 0, lengthM: 0 };
  const bbox = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { kind, tidied, size } of shapes) {
    totals[kind] += 1;
    totals.tidied += tidied ? 1 : 0;
    totals.areaHa += size.areaHa ?? 0;
    totals.lengthM += size.lengthM ?? 0;
    bbox[0] = Math.min(bbox[0], size.west);
    bbox[1] = Math.min(bbox[1], size.south);
    bbox[2] = Math.max(bbox[2], size.east);
    bbox[3] = Math.max(bbox[3], size.north);
  }
  return { ...totals, bbox: shapes.length ? bbox : null };
};
