import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mergePolygons } from '../../rules/edits/combine.js';
import { splitPolygon } from '../../rules/edits/split.js';
import { listAssets, subtreeIds } from '../../src/models/assets.js';
import { listEarlierShapes } from '../../src/models/earlierShapes.js';
import { findRow } from '../../src/models/rows.js';
import { listShapeDrafts } from '../../src/models/shapeDrafts.js';
import { createAsset } from '../../src/services/assets.js';
import { keepShapeDraft, saveShape, saveShapes } from '../../src/services/shapes.js';
import localWorkspace from '../support/localWorkspace.js';
import { at, polygonOf, rectangle } from '../support/shapes.js';

const farmWithField = async () => {
  const workspace = await localWorkspace();
  const farm = await createAsset(workspace, { name: 'Home', level: 'farm' });
  const boundary = { name: 'North', featureType: 'boundary', parentId: farm.id };
  const field = await saveShape(workspace, { ...boundary, geometry: rectangle(0, 0, 300, 100) });
  return { workspace, farm, field, boundary };
};

test('two corners, a repeated corner and a straight line leave no asset and nothing pending', async () => {
  const workspace = await localWorkspace();
  const [a, b] = [at(0, 0), at(40, 70)];
  for (const ring of [
    [a, b],
    [a, b, b],
    [a, b, at(80, 140)],
  ]) {
    const shape = { name: 'Bad', featureType: 'other', geometry: polygonOf(ring) };
    await assert.rejects(saveShape(workspace, shape), { code: 'shape_invalid' });
  }
  assert.deepEqual(
    await workspace.db.all('SELECT id FROM assets UNION SELECT rowId FROM outbox'),
    [],
  );
});

test('a changed shape keeps the earlier one, and a new name does not', async () => {
  const { workspace, field } = await farmWithField();
  await saveShape(workspace, { ...field, name: 'Renamed' });
  const changed = await saveShape(workspace, { ...field, geometry: rectangle(0, 0, 100, 100) });
  const earlier = await listEarlierShapes(workspace.db, field.id);
  assert.deepEqual(
    [changed, ...earlier].map(({ areaHa }) => Math.round(areaHa)),
    [1, 3],
  );
});

test('a refused save keeps the unfinished shape, and a good one drops it', async () => {
  const { workspace, field, boundary } = await farmWithField();
  await keepShapeDraft(workspace, {
    id: 'd',
    draft: { id: 'd', details: { draw: { names: ['South'] } } },
  });
  const shape = { ...boundary, geometry: field.geometry, draftId: 'd' };
  await assert.rejects(saveShape(workspace, { ...shape, parentId: null }), {
    code: 'field_needs_farm',
  });
  await assert.rejects(saveShape(workspace, { ...shape, featureType: 'well' }), {
    code: 'shape_wrong_type',
  });
  assert.deepEqual(await listShapeDrafts(workspace.db), [{ id: 'd', name: 'South' }]);
  await saveShape(workspace, shape);
  assert.deepEqual(await listShapeDrafts(workspace.db), []);
});

test('a type that could not hold what is under it is refused, and a farm stays a farm', async () => {
  const { workspace, farm, field } = await farmWithField();
  await saveShape(workspace, {
    name: 'Wet',
    featureType: 'zone',
    parentId: field.id,
    geometry: field.geometry,
  });
  await assert.rejects(saveShape(workspace, { ...field, featureType: 'other' }), {
    code: 'type_cannot_hold',
  });
  assert.equal((await saveShape(workspace, { ...farm, geometry: field.geometry })).level, 'farm');
});

test('a split and then a merge leave everything of the old field reachable', async () => {
  const { workspace, field, boundary } = await farmWithField();
  const { db } = workspace;
  const under = (featureType, geometry) =>
    saveShape(workspace, { name: featureType, featureType, parentId: field.id, geometry });
  const zone = await under('zone', rectangle(190, 10, 260, 50));
  const well = await under('well', { type: 'Point', coordinates: at(20, 20) });
  const sensor = await workspace.write((tx) =>
    tx.save('sensors', { assetId: field.id, name: 'Mast', metric: 'airTemperature', unit: '°C' }),
  );
  const shapes = splitPolygon(field.geometry, [at(200, -9), at(200, 109)]).map((geometry, i) => ({
    name: `North ${i}`,
    geometry,
  }));
  const [west, east] = await saveShapes(workspace, { ...boundary, shapes, replaces: [field.id] });

  assert.deepEqual((await findRow(db, 'assets', field.id)).successorIds, [west.id, east.id]);
  assert.deepEqual(new Set(await subtreeIds(db, east.id)), new Set([east.id, zone.id, field.id]));
  assert.deepEqual(new Set(await subtreeIds(db, west.id)), new Set([west.id, well.id, field.id]));
  assert.equal((await findRow(db, 'sensors', sensor.id)).assetId, west.id);
  await assert.rejects(saveShape(workspace, field), { code: 'shape_gone' });

  const whole = [{ name: 'Whole', geometry: mergePolygons([west.geometry, east.geometry]) }];
  const [merged] = await saveShapes(workspace, {
    ...boundary,
    shapes: whole,
    replaces: [west.id, east.id],
  });
  assert.equal((await subtreeIds(db, merged.id)).length, 6);
  assert.deepEqual(
    (await listAssets(db, { levels: ['field'] })).map(({ name }) => name),
    ['Whole'],
  );
});
