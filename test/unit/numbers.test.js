import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseNumber } from '../../rules/numbers.js';

test('either decimal mark reads the same in any locale', () => {
  const cases = {
    '1,5': 1.5,
    2.5: 2.5,
    ' -0,250 ': -0.25,
    '.5': 0.5,
    '3.': 3,
    '1234,567': 1234.567,
    '1,234.5': 1234.5,
    '1.234,5': 1234.5,
    '1 234 567': 1234567,
    '1,234,567': 1234567,
  };
  for (const mark of ['.', ',']) {
    for (const [text, value] of Object.entries(cases)) {
      assert.deepEqual(parseNumber(text, mark), { value, ambiguous: false }, text);
    }
  }
});

test('1,500 follows the locale and is marked ambiguous', () => {
  assert.deepEqual(parseNumber('1,500', '.'), { value: 1500, ambiguous: true });
  assert.deepEqual(parseNumber('1,500', ','), { value: 1.5, ambiguous: true });
});

test('a blank is null, and anything else unreadable is NaN', () => {
  assert.equal(parseNumber('  ').value, null);
  for (const text of ['-', '1,2,3', '12 kg', '0x10', '1e3', '1..2']) {
    assert.equal(parseNumber(text).value, NaN, text);
  }
});
