import { createAsset } from '../../src/services/assets.js';
import { saveShape } from '../../src/services/shapes.js';
import { at, rectangle } from './shapes.js';

/** Saves a small farm with a shape of every type, and gives its assets by a short name. */
const saveFarm = async (workspace) => {
  const farm = await createAsset(workspace, { name: 'Home Farm', level: 'farm' });
  const add = (name, featureType, geometry, parent = farm) =>
    saveShape(workspace, { name, featureType, geometry, parentId: parent.id });
  const north = await add('North 40', 'boundary', rectangle(0, 420, 400, 820));
  const south = await add('Côte Sud', 'boundary', rectangle(0, 0, 400, 400));
  const east = await add('East <b>Strip</b>', 'boundary', rectangle(420, 0, 680, 820));
  const zone = await add('Wet corner', 'zone', rectangle(20, 20, 220, 140), south);
  const drain = { type: 'LineString', coordinates: [at(450, 40), at(500, 150), at(650, 250)] };
  const line = await add('Main drain', 'tileLine', drain, east);
  const well = await add('Well 1', 'well', { type: 'Point', coordinates: at(80, 760) }, north);
  return { farm, north, south, east, zone, line, well };
};

export default saveFarm;
