import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addPart,
  cutHole,
  findOverlaps,
  mergePolygons,
  sharedGround,
  trimPolygon,
} from '../../rules/edits/combine.js';
import { firstLayout, LAYOUT_INPUTS, pivotPolygon, plotBlock } from '../../rules/edits/layouts.js';
import {
  addPoint,
  emptyOutline,
  geometryOf,
  moveOutline,
  outlineOf,
  removePoint,
  selectedEdgesM,
} from '../../rules/edits/outline.js';
import { snapTo } from '../../rules/edits/snap.js';
import { splitPolygon } from '../../rules/edits/split.js';
import { contains } from '../../rules/geometry/hit.js';
import { boxOf, destination, distanceM, measure } from '../../rules/geometry/measure.js';
import { findFault } from '../../rules/geometry/validity.js';
import { validInJsts } from '../support/jsts.js';
import { seededRandom } from '../../demo/random.js';
import { assertNear, at, cornersOf, HOME, polygonOf, rectangle } from '../support/shapes.js';

const hectares = (geometry) => measure(geometry).areaHa;
const rounded = (geometries) => geometries.map((geometry) => Number(hectares(geometry).toFixed(2)));
const neighbour = (geometry) => ({ geometry, box: boxOf(geometry) });
const field = rectangle(0, 0, 200, 100);

test('points join the end of a new outline, and the nearest edge of a saved one', () => {
  const corners = cornersOf(0, 0, 200, 100);
  const drawn = [...corners, corners[3]].reduce(addPoint, emptyOutline('polygon'));
  assert.deepEqual(geometryOf(drawn), field);
  assert.deepEqual(selectedEdgesM(drawn).map(Math.round), [200, 100]);
  assert.deepEqual(addPoint(outlineOf(field), at(210, 50)).selected, { path: 0, index: 2 });
  const line = outlineOf({ type: 'LineString', coordinates: [at(0, 0), at(100, 0)] });
  const places = [at(-9, 3), at(50, 3), at(120, 3)].map((p) => addPoint(line, p).selected.index);
  assert.deepEqual(places, [0, 1, 2]);
});

test('holes and parts survive the editor, and a hole goes with its third corner', () => {
  const holed = polygonOf(cornersOf(0, 0, 200, 100), [at(20, 20), at(40, 20), at(30, 40)]);
  const both = {
    type: 'MultiPolygon',
    coordinates: [holed.coordinates, rectangle(300, 0, 400, 50).coordinates],
  };
  assert.deepEqual(geometryOf(outlineOf(both)), both);
  assert.deepEqual(geometryOf(removePoint(outlineOf(holed), { path: 1, index: 0 })), field);
});

test('a shape keeps its area when it is moved far north', () => {
  const moved = geometryOf(moveOutline(outlineOf(field), HOME, at(5000, 90000)));
  assertNear(hectares(moved), hectares(field), 1e-4);
});

test('a vertex snaps before an edge, and nothing snaps out of reach', () => {
  assert.deepEqual(snapTo([neighbour(field)], at(197, 101), 5), at(200, 100));
  assert.ok(distanceM(snapTo([neighbour(field)], at(100, 103), 5), at(100, 100)) < 0.001);
  assert.equal(snapTo([neighbour(field)], at(100, 106), 5), null);
});

test('a hole inside is a hole, over the edge a notch, and right across makes parts', () => {
  const [hole, notch, waterway] = [
    [50, 25, 100, 75],
    [150, 50, 250, 150],
    [90, -9, 110, 109],
  ].map((sides) => cutHole(field, rectangle(...sides)));
  assert.deepEqual(rounded([hole, notch, waterway]), [1.75, 1.75, 1.8]);
  assert.deepEqual(
    [hole.coordinates.length, notch.coordinates.length, waterway.type],
    [2, 1, 'MultiPolygon'],
  );
  assert.throws(() => cutHole(field, rectangle(300, 0, 400, 50)), { code: 'hole_misses' });
  assert.throws(() => cutHole(field, rectangle(-9, -9, 400, 400)), { code: 'nothing_left' });
});

test('a part that touches grows the shape, and one apart stands beside it', () => {
  assert.equal(addPart(field, rectangle(150, 0, 300, 100)).type, 'Polygon');
  assert.equal(addPart(field, rectangle(250, 0, 300, 100)).type, 'MultiPolygon');
});

test('fields snapped along a slanted edge neither overlap nor keep a seam', () => {
  const random = seededRandom(5);
  for (let run = 0; run < 30; run += 1) {
    const lean = 20 + random() * 60;
    const old = polygonOf([at(0, 0), at(100, 0), at(100 + lean, 300), at(0, 300)]);
    const onEdge = (north) => snapTo([neighbour(old)], at(101 + (lean * north) / 300, north), 5);
    const drawn = polygonOf([
      onEdge(20 + random() * 90),
      at(400, 20),
      at(400, 280),
      onEdge(150 + random() * 90),
    ]);
    assert.deepEqual(findOverlaps(drawn, [{ geometry: old }]), []);
    const merged = mergePolygons([drawn, old]);
    assert.deepEqual(
      [merged.type, merged.coordinates.length, findFault(merged)],
      ['Polygon', 1, null],
    );
    const over = polygonOf([at(50, 40 * random()), at(400, 20), at(400, 280), at(70, 250)]);
    const trimmed = trimPolygon(over, [old]);
    assertNear(hectares(trimmed), hectares(over) - hectares(sharedGround(over, old)), 1e-4);
    assert.deepEqual([sharedGround(trimmed, old), findFault(trimmed)], [null, null]);
  }
});

test('a split cuts only where the line runs', () => {
  const u = cutHole(rectangle(0, 0, 300, 200), rectangle(100, 100, 200, 250));
  assert.deepEqual(rounded(splitPolygon(u, [at(-9, 150), at(150, 150)])), [4.5, 0.5]);
  assert.deepEqual(rounded(splitPolygon(u, [at(-9, 150), at(350, 150)])), [4, 0.5, 0.5]);
  assert.deepEqual(rounded(splitPolygon(field, [at(0, 0), at(200, 100)])), [1, 1]);
  assert.deepEqual(rounded(splitPolygon(field, [at(50, 0), at(50, 100)])), [1.5, 0.5]);
  assert.throws(() => splitPolygon(field, [at(50, -9), at(50, 60)]), { code: 'split_misses' });
  assert.throws(() => splitPolygon(field, [at(0, 0), at(200, 0)]), { code: 'split_misses' });
  const knot = [at(50, -9), at(90, 60), at(90, 30), at(20, 110)];
  assert.throws(() => splitPolygon(field, knot), { code: 'split_crosses_itself' });
});

test('a split keeps holes and parts with the right piece', () => {
  const shape = addPart(cutHole(field, rectangle(20, 20, 40, 70)), rectangle(250, 0, 300, 100));
  const [east, west] = splitPolygon(shape, [at(100, -9), at(100, 109)]);
  assert.deepEqual(rounded([east, west]), [1.5, 0.9]);
  assert.deepEqual(rounded(splitPolygon(shape, [at(225, -9), at(225, 109)])), [1.9, 0.5]);
  assert.throws(() => splitPolygon(shape, [at(-9, 50), at(30, 50)]), { code: 'split_misses' });
});

test('random splits give valid pieces that add up and merge back', () => {
  const random = seededRandom(9);
  for (let run = 0; run < 60; run += 1) {
    const star = Array.from({ length: 14 }, (_, i) =>
      destination(HOME, (i * 360) / 14, 120 + random() * 300),
    );
    const shape = polygonOf(star, cornersOf(-40, -40, 40, 40));
    const line = [-500, -150, 0, 150, 500].map((east) => at(east, random() * 160 - 80));
    const pieces = splitPolygon(shape, line);
    assert.ok(pieces.every(validInJsts));
    assertNear(
      pieces.reduce((sum, piece) => sum + hectares(piece), 0),
      hectares(shape),
      1e-4,
    );
    if (run < 15) assert.equal(mergePolygons(pieces).coordinates.length, 2);
  }
});

test('a pivot has the area of its circle or sector', () => {
  const circle = pivotPolygon(HOME, firstLayout('pivot', 'metric'));
  assertNear(hectares(circle), Math.PI * 16);
  const sector = pivotPolygon(HOME, { radiusM: 400, sector: true, bearing: 270, endBearing: 180 });
  assertNear(hectares(sector), Math.PI * 12);
  assert.deepEqual(
    [at(50, 50), at(-50, -50)].map((p) => contains(sector, p)),
    [true, false],
  );
  assert.deepEqual([findFault(circle), findFault(sector)], [null, null]);
});

test('plots have their size, spacing and numbers at any bearing', () => {
  const layout = {
    rows: 3,
    columns: 4,
    widthM: 3,
    lengthM: 10,
    columnGapM: 0.5,
    rowGapM: 2,
    bearing: 37,
  };
  const plots = plotBlock([10, 60], layout);
  assert.deepEqual([plots.length, plots[0].label, plots.at(-1).label], [12, '101', '304']);
  plots.forEach(({ geometry }) => assertNear(hectares(geometry), 0.003, 1e-4));
  const expected = destination(destination([10, 60], 37, 24), 127, 10.5);
  assert.ok(distanceM(plots.at(-1).geometry.coordinates[0][0], expected) < 0.005);
  const { error } = LAYOUT_INPUTS.plots.safeParse({ ...layout, rows: 40, columns: 40 });
  assert.equal(error.issues[0].message, 'layout_too_many');
});
