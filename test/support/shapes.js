import assert from 'node:assert/strict';
import { destination } from '../../rules/geometry/measure.js';
import { metresPerDegree } from '../../rules/geometry/plane.js';
import { seededRandom } from '../../demo/random.js';

export const HOME = [-93.6, 42];

/** The position so many metres east and north of `origin`, on a grid that is square in degrees. */
export const at = (east, north, origin = HOME) => {
  const [perLon, perLat] = metresPerDegree(origin[1]);
  return [origin[0] + east / perLon, origin[1] + north / perLat];
};

export const polygonOf = (...rings) => ({
  type: 'Polygon',
  coordinates: rings.map((ring) => [...ring, ring[0]]),
});

/** The four corners of a rectangle given in metres from `origin`. */
export const cornersOf = (west, south, east, north, origin = HOME) => [
  at(west, south, origin),
  at(east, south, origin),
  at(east, north, origin),
  at(west, north, origin),
];

export const rectangle = (...sides) => polygonOf(cornersOf(...sides));

/** A valid boundary of `count` vertices, about 400 m from its centre. */
export const wavyRing = (count) =>
  polygonOf(
    Array.from({ length: count }, (_, i) =>
      destination(HOME, (360 * i) / count, 400 + 30 * Math.sin((i / count) * 2 * Math.PI * 17)),
    ),
  );

/** A valid 800 m square of `count` vertices, each up to half a metre off its side, as GPS logs it. */
export const jitteredSquare = (count) => {
  const random = seededRandom(1);
  const perSide = count / 4;
  return polygonOf(
    Array.from({ length: count }, (_, i) => {
      const along = ((i % perSide) / perSide) * 800 - 400;
      const out = 400 + (Math.abs(along) < 398 ? random() - 0.5 : 0);
      const sides = [
        [along, -out],
        [out, along],
        [-along, out],
        [-out, -along],
      ];
      return at(...sides[Math.floor(i / perSide)]);
    }),
  );
};

/** Asserts that a figure is within a share of the expected one. */
export const assertNear = (actual, expected, share = 1e-5) =>
  assert.ok(Math.abs(actual / expected - 1) < share, `${actual} is not ${expected}`);
