import assert from 'node:assert/strict';
import { test } from 'node:test';
import simulateSeeds from '../sync/simulation.js';

test('devices converge and lose no edit through random faults', async () => {
  for await (const { seed, edits, error } of simulateSeeds(1, 15)) {
    assert.ok(!error, `npm run test:sync -- --runs 1 --seed ${seed}\n${error?.stack}`);
    assert.ok(edits > 0);
  }
});
