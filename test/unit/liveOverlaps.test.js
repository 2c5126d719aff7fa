import assert from 'node:assert/strict';
import { test } from 'node:test';
import { boundaryOverlaps } from '../../src/services/shapeEditing.js';
import saveFarm from '../support/farm.js';
import localWorkspace from '../support/localWorkspace.js';
import { at, polygonOf, rectangle } from '../support/shapes.js';

test('while drawing, only a valid shape that is or looks like a boundary overlaps fields', async () => {
  const workspace = await localWorkspace();
  const { south } = await saveFarm(workspace);
  const overlapped = async (geometry, more) =>
    (await boundaryOverlaps(workspace.db, { geometry, ...more })).map(({ asset }) => asset.name);
  const [across, inside] = [rectangle(-200, 50, 100, 250), rectangle(50, 50, 100, 250)];
  const bowTie = polygonOf([at(-200, 50), at(100, 250), at(100, 50), at(-200, 250)]);

  assert.deepEqual(await overlapped(across), ['Côte Sud']);
  assert.deepEqual(await overlapped(across, { id: south.id }), []);
  assert.deepEqual(await overlapped(across, { featureType: 'zone' }), []);
  assert.deepEqual(await overlapped(inside), []);
  assert.deepEqual(await overlapped(inside, { featureType: 'boundary' }), ['Côte Sud']);
  assert.deepEqual(await overlapped(bowTie), []);
});
