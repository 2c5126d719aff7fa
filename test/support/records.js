import { answerOf, times } from '../../rules/forms/build.js';
import { createAsset } from '../../src/services/assets.js';
import { saveShape } from '../../src/services/shapes.js';
import { calculated, field, group, number } from './formFields.js';
import { rectangle } from './shapes.js';

/** A PNG of one pixel. */
export const PICTURE = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

export const TANK_MIX = [
  number('area', 'ha', { defaultFrom: 'area' }),
  group(
    'products',
    [
      field('product', 'text'),
      number('rate', 'L/ha', { required: true, min: 0 }),
      calculated('total', times(answerOf('rate'), answerOf('area')), 'L'),
    ],
    { required: true, itemLabel: 'Product' },
  ),
];

const plain = (types) => types.split(' ').map((type) => field(type, type));

/** A field of each type. Only the location is required. */
export const EVERY_TYPE = [
  ...plain('section text date dateTime yesNo'),
  number('number', '°C', { min: -40 }),
  ...['singleChoice', 'multiChoice'].map((type) =>
    field(type, type, { options: ['Corn', 'Wheat'], allowOther: true }),
  ),
  calculated('calculated', answerOf('number'), '°F'),
  group('group', [field('child', 'text')]),
  ...plain('photo asset equipment person sensor signature'),
  field('location', 'location', { required: true }),
];

/** A farm with a `north` field of 1 ha and a `south` field of 8 ha. */
export const seedFields = async (workspace) => {
  const farm = await createAsset(workspace, { name: 'Home farm', level: 'farm', parentId: null });
  const draw = (name, geometry) =>
    saveShape(workspace, { name, featureType: 'boundary', parentId: farm.id, geometry });
  return {
    farm,
    north: await draw('North', rectangle(0, 0, 100, 100)),
    south: await draw('South', rectangle(0, -300, 400, -100)),
  };
};
