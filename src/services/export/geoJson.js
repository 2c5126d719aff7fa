import Problem from '../../../rules/problem.js';
import { LEVELS } from '../../../rules/tables/assets.js';
import { t } from '../../i18n/i18n.js';
import { readDirectory, selectRecords, selectShapes } from '../../models/exportRows.js';
import { findSeasons } from '../../models/seasons.js';
import { distinct, placeNames, PLACES, recordTable } from './recordTable.js';

const SHAPE_KEYS = ['name', 'kind', 'level', 'featureType', 'parent', 'areaHa', 'lengthM'];

const feature = (id, geometry, properties) =>
  JSON.stringify({ type: 'Feature', id, geometry, properties });

const shapeFeature = (asset, directory) => {
  const { id, geometry, name, level, featureType, parentId, areaHa, lengthM } = asset;
  const own = {
    name,
    kind: 'asset',
    level,
    featureType,
    parent: directory.get(parentId)?.name,
    areaHa,
    lengthM,
  };
  const properties = { ...own, ...placeNames(directory, id) };
  // What the shape was imported with follows, under other names where they would clash.
  const imported = Object.entries(asset.properties ?? {}).filter(
    ([key]) => !SHAPE_KEYS.includes(key),
  );
  const names = distinct(
    imported.map(([key]) => key),
    Object.keys(properties),
  );
  return feature(id, geometry, {
    ...properties,
    ...Object.fromEntries(imported.map(([, value], i) => [names[i], value])),
  });
};

const pointOf = (record) => {
  const place = [record, ...Object.values(record.values)].find((each) =>
    Number.isFinite(each?.lat),
  );
  return place ? { type: 'Point', coordinates: [place.lon, place.lat] } : null;
};

const recordFeatures = (selection, directory, unitSystem) => {
  const { headings, cellsOf } = recordTable(selection, directory, unitSystem);
  // A record's Farm and a shape's farm share a column, so that a GIS gets one layer with no twins.
  const levelOf = new Map(PLACES.map((level) => [t(`level_${level}`), level]));
  const keys = distinct(headings, [...SHAPE_KEYS, ...LEVELS]).map(
    (key, column) => levelOf.get(headings[column]) ?? key,
  );
  const formNames = new Map(selection.versions.map(({ id, name }) => [id, name]));
  return (record) => {
    const properties = { name: formNames.get(record.templateVersionId), kind: 'record' };
    cellsOf(record).forEach((cell, column) => {
      properties[keys[column]] = cell;
    });
    return feature(record.id, pointOf(record), properties);
  };
};

/**
 * Writes GeoJSON through `write(text)`: the shapes under the filter's asset and, `withRecords`, a
 * point for each of its submitted records. A record with no position has a null geometry.
 */
export const writeGeoJson = async (
  { db },
  { filter, unitSystem, withRecords = true, write, onProgress },
) => {
  const selection = withRecords ? await selectRecords(db, filter) : null;
  const [season] = await findSeasons(db, [filter.seasonId ?? null]);
  const shapes = await selectShapes(db, filter.assetId ?? season?.assetId);
  if (!shapes.count && !selection?.count) throw new Problem('export_empty');
  const directory = await readDirectory(db);
  let separator = '';
  const add = async (features) => {
    await write(separator + features.join(',\n'));
    separator = ',\n';
  };

  await write('{"type":"FeatureCollection","features":[\n');
  await shapes.eachPage((assets) => add(assets.map((asset) => shapeFeature(asset, directory))));
  if (selection) {
    const toFeature = recordFeatures(selection, directory, unitSystem);
    await selection.eachPage(async (records, done) => {
      await add(records.map(toFeature));
      onProgress?.((done + records.length) / selection.count);
    });
  }
  await write('\n]}\n');
};
