import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fromParts, partsOf } from '../../rules/geometry/parts.js';
import { repair } from '../../rules/geometry/repair.js';
import { tidy } from '../../rules/geometry/tidy.js';
import { signedArea } from '../../rules/geometry/tidyRings.js';
import { validInJsts } from '../support/jsts.js';
import { seededRandom } from '../../demo/random.js';

// '00 40 44' is the ring through (0, 0), (4, 0) and (4, 4). A bar starts a hole.
const ringOf = (text) =>
  text
    .trim()
    .split(' ')
    .map((pair) => [...pair].map(Number));
const shapeOf = (...parts) =>
  fromParts(
    'polygon',
    parts.map((part) => part.split('|').map(ringOf)),
  );
const areaOf = (geometry) =>
  partsOf(geometry)
    .flat()
    .reduce((sum, ring) => sum + signedArea(ring), 0);
const SQUARE = '00 40 44 04 00';

for (const [fault, area, ...parts] of [
  ['an open ring', 16, '00 40 44 04'],
  ['a repeated point', 16, '00 40 40 44 04 00'],
  ['clockwise winding', 16, '00 04 44 40 00'],
  ['a sliver ring', 16, `${SQUARE}|11 22 11`],
  ['a spike', 16, '00 40 44 47 44 04 00'],
  ['parts that share an edge', 20, SQUARE, '41 61 63 43 41'],
  ['a hole on the edge', 14, `${SQUARE}|10 11 31 30 10`],
  ['a hole written as a part', 15, SQUARE, '11 21 22 12 11'],
  ['a part written as a hole', 17, `${SQUARE}|66 76 77 67 66`],
  ['a part written twice', 16, SQUARE, SQUARE],
  ['a ring that touches itself', 15, '00 20 11 31 20 40 44 04 00'],
]) {
  test(`${fault} is tidied`, () => {
    const { geometry, tidied } = tidy(shapeOf(...parts));
    assert.ok(tidied && validInJsts(geometry));
    assert.equal(areaOf(geometry), area);
  });
}

for (const [fault, area, ...parts] of [
  ['a bow-tie', 8, '00 44 40 04 00'],
  ['a bow-tie through a vertex', 8, '00 22 44 40 22 04 00'],
  ['overlapping parts', 31, SQUARE, '33 73 77 37 33'],
  ['a hole across the edge', 15, `${SQUARE}|31 32 52 51 31`],
]) {
  test(`${fault} is left for a repair`, () => {
    const { geometry, fault: found } = tidy(shapeOf(...parts));
    assert.match(found.kind, /cross/);
    assert.equal(areaOf(repair(geometry)), area);
  });
}

test('whatever tidying accepts among random tangles is valid, and what is valid is accepted', () => {
  const random = seededRandom(7);
  const below = (limit) => Math.floor(random() * limit);
  const randomRing = () => {
    const corners = Array.from({ length: 3 + below(4) }, () => `${below(5)}${below(5)}`);
    return [...corners, corners[0]].join(' ');
  };
  for (let i = 0; i < 5000; i += 1) {
    const parts = Array.from({ length: 1 + below(3) }, randomRing);
    const { geometry, fault } = tidy(shapeOf(...parts));
    assert.ok(fault ? !validInJsts(shapeOf(...parts)) : validInJsts(geometry), parts.join(', '));
  }
});

test('a plain ring is refused if it is out of range, spans the date line or is a sliver', () => {
  const faultOf = (west, east, north) => {
    const ring = [
      [west, 0],
      [east, 0],
      [east, north],
      [west, north],
      [west, 0],
    ];
    return tidy(fromParts('polygon', [[ring]])).fault?.kind;
  };
  assert.deepEqual(
    [
      faultOf(0, 1, 1),
      faultOf(179, 181, 1),
      faultOf(0, 1, 91),
      faultOf(-179, 179, 1),
      faultOf(0, 1, 1e-6),
    ],
    [undefined, 'bad_position', 'bad_position', 'date_line', 'no_area'],
  );
});
