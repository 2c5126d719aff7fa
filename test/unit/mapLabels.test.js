import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clearOf } from '../../map-page/labels.js';

const name = (y) => ({ x: 100, y, across: 30, down: 8 });
const badge = (x, y) => ({ x, y, across: 11, down: 11 });

test('a count stays put unless it covers a name, and then goes under it, or else over it', () => {
  assert.equal(clearOf([name(100)], badge(150, 100)), 100);
  assert.equal(clearOf([name(100)], badge(110, 95)), 119.5);
  assert.equal(clearOf([name(100), name(125)], badge(110, 95)), 80.5);
});
