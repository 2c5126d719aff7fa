import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import Problem from '../../rules/problem.js';
import { createSchedule } from '../../src/services/sync/schedule.js';

const SECOND = 1000;

/** A schedule on a pretend clock, with the second at which each round began. */
const rig = (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  t.mock.method(Math, 'random', () => 0);
  const state = { second: 0, rounds: [], status: {}, round: async () => {} };
  const schedule = createSchedule(
    () => {
      state.rounds.push(state.second);
      return state.round();
    },
    (status) => Object.assign(state.status, status),
  );
  const wait = async (seconds) => {
    for (let i = 0; i < seconds; i += 1) {
      await settle();
      state.second += 1;
      t.mock.timers.tick(SECOND);
    }
    await settle();
  };
  return { schedule, state, wait };
};

test('it syncs on waking, soon after saves, every ten seconds, and not at rest', async (t) => {
  const { schedule, state, wait } = rig(t);
  schedule.wake();
  await wait(12);
  schedule.saved();
  schedule.saved();
  await wait(12);
  schedule.rest();
  schedule.saved();
  await wait(60);
  assert.deepEqual(state.rounds, [0, 10, 13, 23]);
});

test('failures back off to two minutes, and a success ends that', async (t) => {
  const { schedule, state, wait } = rig(t);
  state.round = () => Promise.reject(new Problem('unreachable'));
  schedule.wake();
  await wait(250);
  assert.deepEqual(state.rounds, [0, 2, 6, 14, 30, 62, 126, 246]);
  assert.equal(state.status.problem.code, 'unreachable');
  state.round = async () => {};
  await wait(130);
  assert.deepEqual([state.rounds.slice(8), state.status.problem], [[366, 376], null]);
});

test('many requests during a round make one more', async (t) => {
  const { schedule, state, wait } = rig(t);
  state.round = () =>
    new Promise((resolve) => {
      setTimeout(resolve, 3 * SECOND);
    });
  schedule.syncNow();
  await wait(1);
  for (let i = 0; i < 5; i += 1) schedule.syncNow();
  await wait(30);
  assert.deepEqual(state.rounds, [0, 3]);
});
