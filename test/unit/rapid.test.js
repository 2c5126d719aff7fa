import assert from 'node:assert/strict';
import { test } from 'node:test';
import { contains } from '../../rules/geometry/hit.js';
import { distanceM } from '../../rules/geometry/measure.js';
import { planGrid } from '../../rules/rapid/grid.js';
import { classify, pointAnswers } from '../../rules/rapid/points.js';
import { listStarters } from '../../rules/starters/index.js';
import { spreadOf, tellingField } from '../../rules/rapid/spread.js';
import { number, q } from '../support/formFields.js';
import { of } from '../support/seasonFarm.js';
import { assertNear, cornersOf, polygonOf, rectangle, wavyRing } from '../support/shapes.js';

test('a grid is walked row by row, one spacing at a time, at any latitude', () => {
  for (const lat of [0, 42, -60]) {
    const grid = planGrid(rectangle(0, 0, 400, 250, [10, lat]), 50);
    assert.equal(grid.length, 40);
    grid.slice(1).forEach((position, i) => assertNear(distanceM(grid[i], position), 50, 1e-3));
  }
});

test('no point falls in a hole, and a grid with none says so', () => {
  const ring = polygonOf(cornersOf(0, 0, 400, 400), cornersOf(100, 100, 300, 300));
  const grid = planGrid(ring, 50);
  assert.equal(grid.filter((position) => contains(ring, position)).length, 48);
  assert.equal(grid.length, 48);
  assert.throws(() => planGrid(ring, 500), { code: 'grid_empty' });
  for (const spacing of [9.9, 501, NaN, null])
    assert.throws(() => planGrid(ring, spacing), { code: 'grid_spacing' });
});

test('past 500 points, the smallest spacing that fits is given', () => {
  const field = wavyRing(300);
  assert.throws(
    () => planGrid(field, 10),
    ({ details: { fitsM } }) => {
      assert.throws(() => planGrid(field, fitsM - 1), { code: 'grid_too_dense' });
      return planGrid(field, fitsM).length <= 500;
    },
  );
});

test('a point keeps the previous answers, but never photos or the sample ID', () => {
  const fields = listStarters('metric').flatMap(({ id, fields: own }) =>
    ['pest', 'soil'].includes(id) ? own : [],
  );
  const previous = { pest: 'Aphid', photos: ['photo'], sampleId: 'old' };
  const session = { id: 'abcd-ef', startedAt: '2026-06-01T10:00:00.000Z' };
  const { values, kept } = pointAnswers(
    fields,
    { point: { number: 7 }, session, previous },
    { now: 0, utcOffsetMin: 0 },
  );
  assert.deepEqual([kept, values.photos, values.sampleId], [['pest'], undefined, '260601-ABCD-7']);
});

test('numbers are coloured in five ranges of one unit, and a blank is in none', () => {
  const answers = [of(0, 'm'), of(500, 'cm'), of(10, 'm'), undefined];
  const { classOf } = classify({ type: 'number', unit: 'm' }, answers);
  assert.deepEqual(answers.map(classOf), [0, 2, 4, -1]);
});

test('a session is summed up in the answer that varies, in one unit', () => {
  const [depth, height] = [number('depth', 'cm'), number('height', 'cm')];
  const records = [10, 30].map((cm) => ({ depth: q(15, 'cm'), height: q(cm, 'cm') }));
  assert.equal(tellingField([depth, height], [...records, {}]), height);
  assert.equal(tellingField([depth], records), undefined);
  assert.deepEqual(spreadOf(height, [q(10, 'cm'), undefined, q(0.5, 'm')]), {
    mean: 30,
    low: 10,
    high: 50,
    unit: 'cm',
  });
  assert.equal(spreadOf(height, [undefined]), null);
});
