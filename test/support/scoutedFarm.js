import { createAsset } from '../../src/services/assets.js';
import { submitRecord } from '../../src/services/records.js';
import { saveShape } from '../../src/services/shapes.js';
import { publishTemplate } from '../../src/services/templates.js';
import { field, number, q } from './formFields.js';

const box = (west) => ({
  type: 'Polygon',
  coordinates: [
    [
      [west, 42],
      [west + 0.004, 42],
      [west + 0.004, 42.003],
      [west, 42.003],
      [west, 42],
    ],
  ],
});

/** A farm with two fields. North has two scouting records and a spray; South has one scouting record. */
const scoutedFarm = async (workspace) => {
  const farm = await createAsset(workspace, { name: 'Home farm', level: 'farm', parentId: null });
  const draw = (name, west) =>
    saveShape(workspace, { name, featureType: 'boundary', parentId: farm.id, geometry: box(west) });
  const [north, south] = [await draw('Peña 北', -93), await draw('South', -93.01)];
  const scouting = await publishTemplate(workspace, {
    name: 'Scouting',
    category: 'scouting',
    fields: [field('pest', 'text', { label: 'Pest' }), number('height', 'cm', { label: 'Height' })],
  });
  const spray = await publishTemplate(workspace, {
    name: 'Spray',
    category: 'input',
    fields: [field('product', 'text')],
  });
  const submit = (version, asset, values, extra) =>
    submitRecord(workspace, { templateVersionId: version.id, assetId: asset.id, values, ...extra });
  const on = (day) => ({ capturedAt: `2026-05-0${day}T10:00:00.000Z`, lat: 42.001, lon: -92.999 });
  await submit(scouting, north, { pest: 'Aphid', height: q(12.5, 'cm') }, on(1));
  await submit(scouting, north, { pest: 'Slug' }, on(2));
  await submit(spray, north, { product: 'Soap' }, on(3));
  await submit(scouting, south, { pest: 'Mite' }, { capturedAt: on(4).capturedAt });
  return { farm, north, south, scouting, spray, submit };
};

export default scoutedFarm;
