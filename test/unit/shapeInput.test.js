import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parsePosition, parsePositions } from '../../rules/edits/coordinates.js';
import { recordFix, simplifyTrack, startWalk } from '../../rules/edits/walk.js';
import { distanceM, measure } from '../../rules/geometry/measure.js';
import { findFault } from '../../rules/geometry/validity.js';
import { seededRandom } from '../../demo/random.js';
import { assertNear, at, polygonOf } from '../support/shapes.js';

test('one place is read however it is typed', () => {
  const spellings = [
    '42.5125, -93.755',
    '42.5125,-93.755',
    ' (42.5125 −93.755) ',
    '42.5125\t-93.755,',
    '42,5125 -93,755',
    '42,5125, -93,755',
    '42,5125,-93,755',
    '42,5125; -93,755',
    '42.5125° N, 93.755° W',
    '42.5125n 93.755w',
    'N42.5125 W93.755',
    '93.755 W 42.5125 N',
    '42.5125 north 93.755 west',
    '42,5125º N 93,755º O',
    `42°30'45"N 93°45'18"W`,
    '42° 30′ 45.0″ N, 93° 45′ 18.0″ W',
    '42°30’45”N 93°45’18”W',
    `42°30'45" -93°45'18"`,
    '42 30 45 N 93 45 18 W',
    '42:30:45, -93:45:18',
    'N 42° 30.750 W 093° 45.300',
    '42 30.75 -93 45.3',
    'Latitude: 42.5125, Longitude: -93.755',
    'lng=-93.755 lat=42.5125',
    '[-93.755, 42.5125]',
    'geo:42.5125,-93.755?z=16',
    'https://maps.example.org/place/@42.5125,-93.755,17z',
  ];
  for (const typed of spellings)
    assert.ok(distanceM(parsePosition(typed) ?? [0, 0], [-93.755, 42.5125]) < 0.001, typed);
  assert.deepEqual(parsePosition(`0°30'S 30°15'E`), [30.25, -0.5]);
  assert.deepEqual(parsePosition('-0 30, 30 15'), [30.25, -0.5]);
  assert.deepEqual(parsePosition('42,-93'), [-93, 42]);
});

test('what is not one place on Earth is refused', () => {
  const wrong = [
    '',
    '42.5',
    '42,5125',
    'the north gate',
    '95, 95',
    '42 N 43 N',
    '-42 N 93 W',
    `42°61'N 93°W`,
    '15T 448000 4650000',
    '448000, 4650000',
    '42.5, -93.7, 310.2',
    '42.5.1, -93.7',
    '42.5 1 -93.7',
    '42 30 15',
  ];
  for (const typed of wrong) assert.equal(parsePosition(typed), null, typed);
  assert.throws(() => parsePositions('42, -93\n\nbarn'), { details: { line: 'barn' } });
  assert.throws(() => parsePositions('1, 2\n'.repeat(501)), { code: 'coordinates_too_many' });
});

test('a walk drops poor fixes and jumps, and records nothing while paused or still', () => {
  const fix = (second, east, accuracyM = 3) => ({
    position: at(east, 0),
    accuracyM,
    at: second * 1000,
  });
  const fixes = [fix(1, 0), fix(2, 0.5), fix(3, 5), fix(4, 10, 30), fix(5, 900), fix(6, 15)];
  const walk = fixes.reduce(recordFix, startWalk());
  assert.deepEqual([walk.track, walk.dropped], [[at(0, 0), at(5, 0), at(15, 0)], 2]);
  assert.equal(recordFix({ ...walk, paused: true }, fix(9, 30)).track.length, 3);
});

test('a noisy walk past its start becomes a short, valid boundary', () => {
  const random = seededRandom(2);
  for (let run = 0; run < 20; run += 1) {
    const track = Array.from({ length: 400 + run }, (_, i) => {
      const along = (i % 100) * 3;
      const spot = [
        [along, 0],
        [300, along],
        [300 - along, 300],
        [0, 300 - along],
      ][Math.floor(i / 100) % 4];
      return at(...spot.map((metres) => metres + random() * 1.4 - 0.7));
    });
    const points = simplifyTrack(track, true);
    assert.ok(points.length < 30, `${points.length} points`);
    assert.equal(findFault(polygonOf(points)), null);
    assertNear(measure(polygonOf(points)).areaHa, 9, 0.01);
  }
});

test('the loop of a turn in a corner is untied', () => {
  const track = [
    [0, 0],
    [310, 0],
    [310, -10],
    [300, -10],
    [300, 300],
    [0, 300],
  ].map((spot) => at(...spot));
  assertNear(measure(polygonOf(simplifyTrack(track, true))).areaHa, 9, 0.001);
});
