import assert from 'node:assert/strict';
import { test } from 'node:test';
import geographiclib from 'geographiclib-geodesic';
import { contains, hits } from '../../rules/geometry/hit.js';
import {
  bearingDeg,
  destination,
  distanceM,
  measure,
  perimeterM,
} from '../../rules/geometry/measure.js';
import { findFault, suitsType } from '../../rules/geometry/validity.js';
import { validInJsts } from '../support/jsts.js';
import { seededRandom } from '../../demo/random.js';
import {
  assertNear,
  at,
  cornersOf,
  HOME,
  jitteredSquare,
  polygonOf,
  rectangle,
  wavyRing,
} from '../support/shapes.js';

const exact = (ring) => {
  const polygon = geographiclib.Geodesic.WGS84.Polygon(false);
  ring.forEach(([lon, lat]) => polygon.AddPoint(lat, lon));
  const { area, perimeter } = polygon.Compute(false, true);
  return { areaHa: Math.abs(area) / 10000, perimeter };
};

const faultOf = (...rings) => findFault(polygonOf(...rings))?.kind;

test('a field with a hole has its WGS84 area at any latitude', () => {
  for (const lat of [0, 30, 42, 60, -45]) {
    const rings = [cornersOf(0, 0, 800, 600, [10, lat]), cornersOf(90, 90, 200, 300, [10, lat])];
    const [shell, hole] = rings.map(exact);
    assertNear(measure(polygonOf(...rings)).areaHa, shell.areaHa - hole.areaHa);
    assertNear(perimeterM(polygonOf(...rings)), shell.perimeter + hole.perimeter);
  }
});

test('triangles from 10 m to 300 km agree with GeographicLib', () => {
  const random = seededRandom(3);
  for (let run = 0; run < 2000; run += 1) {
    const centre = [random() * 300 - 150, random() * 150 - 75];
    const size = 10 * 30000 ** random();
    const turn = random() * 360;
    const ring = [0, 120, 240].map((bearing) =>
      destination(centre, turn + bearing + random() * 50, size * (0.1 + random())),
    );
    assertNear(measure(polygonOf(ring)).areaHa, exact(ring).areaHa);
    assertNear(perimeterM(polygonOf(ring)), exact(ring).perimeter);
  }
});

test('lines have a length, points and missing shapes have no figures', () => {
  const end = destination(HOME, 250, 320);
  assertNear(measure({ type: 'LineString', coordinates: [HOME, end] }).lengthM, 320);
  assertNear(distanceM(HOME, end), 320);
  assertNear(bearingDeg(HOME, end), 250);
  assert.deepEqual(Object.values(measure({ type: 'Point', coordinates: [1, 2] })), [
    null,
    null,
    1,
    2,
    1,
    2,
  ]);
  assert.deepEqual(new Set(Object.values(measure(null))), new Set([null]));
  assert.equal(measure(polygonOf([HOME, end])).areaHa, 0);
});

test('a tap hits a polygon but not its hole, and a line only within reach', () => {
  const field = polygonOf(cornersOf(0, 0, 100, 100), cornersOf(40, 40, 60, 60));
  assert.deepEqual([contains(field, at(10, 10)), contains(field, at(50, 50))], [true, false]);
  const line = { type: 'LineString', coordinates: [at(0, 0), at(100, 0)] };
  assert.deepEqual([hits(line, at(50, 4), 5), hits(line, at(50, 6), 5)], [true, false]);
  assert.ok(hits({ type: 'Point', coordinates: HOME }, at(3, 3), 5));
});

test('each fault is named', () => {
  const [a, b, c, d] = cornersOf(0, 0, 100, 100);
  assert.equal(faultOf([a, b, b, c, d]), undefined);
  assert.equal(faultOf([a, b]), 'too_few_corners');
  assert.equal(faultOf([a, b, b]), 'too_few_corners');
  assert.equal(faultOf([at(0, 0), at(33, 71), at(99, 213)]), 'no_area');
  assert.equal(faultOf([a, b, c, d], cornersOf(90, 10, 110, 20)), 'edges_cross');
  assert.equal(faultOf([a, b, c, d], cornersOf(110, 10, 120, 20)), 'hole_outside');
  assert.equal(
    faultOf([a, b, c, d], cornersOf(10, 10, 50, 50), cornersOf(20, 20, 30, 30)),
    'hole_in_hole',
  );
  assert.equal(faultOf([a, b, c, d], [a, at(60, 40), c, at(40, 60)]), 'cut_apart');
  assert.equal(faultOf([a, b, [500000, 4600000]]), 'bad_position');
  assert.equal(faultOf([a, b, [NaN, 1]]), 'bad_position');
  assert.equal(
    faultOf([
      [179.9, 0],
      [-179.9, 0],
      [179.9, 1],
    ]),
    'date_line',
  );
  assert.equal(findFault({ type: 'Polygon', coordinates: [[a, b, c]] }).kind, 'not_closed');
  assert.equal(findFault({ type: 'LineString', coordinates: [a, a] }).kind, 'too_few_points');
  assert.equal(findFault({ type: 'MultiPolygon', coordinates: [null] }).kind, 'empty');
  assert.equal(findFault({ type: 'GeometryCollection' }).kind, 'unsupported');
});

test('a bow-tie is marked where it crosses', () => {
  const [a, b, c, d] = cornersOf(0, 0, 100, 100);
  const found = findFault(polygonOf([a, b, d, c]));
  assert.equal(found.kind, 'crosses_itself');
  assert.ok(distanceM(found.at, at(50, 50)) < 0.01);
});

test('wells are single points, and boundaries are polygons', () => {
  assert.ok(suitsType({ type: 'Point', coordinates: HOME }, 'well'));
  assert.ok(!suitsType({ type: 'MultiPoint', coordinates: [HOME, HOME] }, 'well'));
  assert.ok(!suitsType(rectangle(0, 0, 9, 9), 'tileLine'));
});

test('validity agrees with jsts on a coarse grid, where rings often touch', () => {
  const random = seededRandom(7);
  const pick = (count) => Math.floor(random() * count);
  const ring = (size) => {
    const [x, y] = [pick(9 - size), pick(9 - size)];
    const points =
      random() < 0.3
        ? [
            [x, y],
            [x + size, y],
            [x + size, y + size],
            [x, y + size],
          ]
        : Array.from({ length: 3 + pick(3) * pick(2) }, () => [
            x + pick(size + 1),
            y + pick(size + 1),
          ]);
    return [...points, points[0]];
  };
  const frame = [
    [0, 0],
    [8, 0],
    [8, 8],
    [0, 8],
    [0, 0],
  ];
  const part = () => [
    random() < 0.5 ? frame : ring(2 + pick(7)),
    ...Array.from({ length: pick(4) * pick(2) }, () => ring(1 + pick(6))),
  ];
  const seen = new Set();
  for (let run = 0; run < 8000; run += 1) {
    const geometry = {
      type: 'MultiPolygon',
      coordinates: Array.from({ length: 1 + pick(2) }, part),
    };
    const found = findFault(geometry);
    seen.add(found?.kind);
    assert.equal(!found, validInJsts(geometry), JSON.stringify({ geometry, found }));
  }
  assert.equal(seen.size, 9);
});

test('validity agrees with jsts on long rings with one vertex moved', () => {
  const random = seededRandom(11);
  const answers = new Set();
  for (let run = 0; run < 60; run += 1) {
    const geometry = run % 2 ? wavyRing(1000) : jitteredSquare(1000);
    const [ring] = geometry.coordinates;
    const index = 1 + Math.floor(random() * 998);
    ring[index] = destination(ring[index], random() * 360, 900 * random() ** 3);
    answers.add(validInJsts(geometry));
    assert.equal(!findFault(geometry), validInJsts(geometry));
  }
  assert.equal(answers.size, 2);
});

test('validity agrees with jsts on rings that go round a middle, once or more and not always forwards', () => {
  const random = seededRandom(5);
  const answers = new Set();
  for (let run = 0; run < 3000; run += 1) {
    const [corners, laps] = [5 + Math.floor(random() * 12), [1, -1, 1, 2][run % 4]];
    const geometry = polygonOf(
      Array.from({ length: corners }, (_, i) => {
        const angle = ((i + random() * (run % 3)) / corners) * 2 * Math.PI * laps;
        const reach = 2 + random() * 6;
        return [Math.round(reach * Math.cos(angle)), Math.round(reach * Math.sin(angle))];
      }),
    );
    answers.add(validInJsts(geometry));
    assert.equal(!findFault(geometry), validInJsts(geometry), JSON.stringify(geometry));
  }
  assert.equal(answers.size, 2);
});

test('a county-sized outline of many vertices agrees with GeographicLib, whichever way it runs', () => {
  for (const lat of [0, 42, -65]) {
    const ring = Array.from({ length: 3000 }, (_, i) =>
      destination([10, lat], i * 0.12, 30_000 + 2000 * Math.sin(i / 9)),
    );
    for (const path of [ring, [...ring].reverse()])
      assertNear(measure(polygonOf(path)).areaHa, exact(path).areaHa, 1e-6);
  }
});
