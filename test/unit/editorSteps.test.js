import assert from 'node:assert/strict';
import { test } from 'node:test';
import { likelyParentId, likelyType } from '../../rules/edits/details.js';
import { advance, redo, startHistory, undo } from '../../rules/edits/history.js';
import { emptyOutline, geometryOf, outlineOf } from '../../rules/edits/outline.js';
import { applyTool, chooseTool, placePoint, resultOf, stepOf } from '../../rules/edits/steps.js';
import { startWalk } from '../../rules/edits/walk.js';
import { createAsset } from '../../src/services/assets.js';
import { openShape, surveyShape } from '../../src/services/shapeEditing.js';
import { keepShapeDraft, saveShape } from '../../src/services/shapes.js';
import localWorkspace from '../support/localWorkspace.js';
import { at, cornersOf, rectangle } from '../support/shapes.js';

const geometry = rectangle(0, 0, 200, 100);

const savedField = async () => {
  const workspace = await localWorkspace();
  const { id: parentId } = await createAsset(workspace, { name: 'Home', level: 'farm' });
  const field = await saveShape(workspace, {
    name: 'North',
    featureType: 'boundary',
    parentId,
    geometry,
  });
  return { workspace, field };
};

test('undo walks back through a tool, and a new step ends redo', () => {
  const changes = [
    (step) => chooseTool(step, 'hole'),
    ...cornersOf(20, 20, 40, 40).map((corner) => (step) => placePoint(step, corner)),
    applyTool,
  ];
  const done = changes.reduce(
    (history, change) => advance(history, change(history.present)),
    startHistory(stepOf(outlineOf(geometry))),
  );
  assert.equal(done.present.shape.paths.length, 2);
  assert.equal(undo(done).present.scratch.paths[0].points.length, 4);
  assert.deepEqual(redo(undo(done)), done);
  assert.deepEqual(geometryOf(changes.reduce(undo, done).present.shape), geometry);
  assert.deepEqual(advance(undo(done), stepOf(emptyOutline('line'))).future, []);
});

test('a tool that has nothing to work with says so', () => {
  const step = stepOf(outlineOf(geometry));
  const codes = {
    split: 'split_misses',
    merge: 'merge_nothing',
    pivot: 'pivot_not_placed',
    hole: 'shape_invalid',
  };
  for (const [tool, code] of Object.entries(codes))
    assert.throws(() => resultOf(chooseTool(step, tool)), { code });
  assert.throws(() => chooseTool(stepOf(emptyOutline('polygon')), 'split'), {
    code: 'shape_invalid',
  });
});

test('unfinished work reopens paused, and as a new shape if its field was deleted meanwhile', async () => {
  const { workspace, field } = await savedField();
  const { id, history, details } = await openShape(workspace.db, { assetId: field.id });
  const step = placePoint(history.present, at(100, 150));
  await keepShapeDraft(workspace, { id, draft: { id, step, details, walk: startWalk() } });
  const again = await openShape(workspace.db, { assetId: id });
  assert.deepEqual([again.history.present, again.walk.paused], [step, true]);
  assert.deepEqual(geometryOf(undo(again.history).present.shape), geometry);
  await workspace.write((tx) => tx.remove('assets', [id]));
  const orphan = await openShape(workspace.db, { draftId: id });
  assert.deepEqual(
    [orphan.asset, orphan.history.present, orphan.details.draw.names],
    [null, step, ['North']],
  );
});

test('a polygon in a field is offered as its zone, and one beside it as a field of its farm', async () => {
  const { workspace, field } = await savedField();
  const offer = async (drawn) => {
    const { parents, overlaps } = await surveyShape(workspace, { geometry: drawn, ownIds: [] });
    const type = likelyType('polygon', parents[0]);
    return [type, likelyParentId(type, parents), overlaps.length];
  };
  assert.deepEqual(await offer(rectangle(10, 10, 50, 50)), ['zone', field.id, 1]);
  assert.deepEqual(await offer(rectangle(150, 0, 400, 100)), ['boundary', field.parentId, 1]);
  assert.deepEqual(await offer(rectangle(200, 0, 400, 100)), ['boundary', field.parentId, 0]);
});
