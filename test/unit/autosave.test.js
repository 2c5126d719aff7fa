import assert from 'node:assert/strict';
import { test } from 'node:test';
import createAutosave from '../../src/services/autosave.js';

const AN_HOUR = 3_600_000;

const typist = () => {
  const [saved, outcomes] = [[], []];
  let text;
  const save = async () => {
    if (text === 'fail') throw new Error('disk is full');
    saved.push(text);
  };
  const autosave = createAutosave(save, (error) => outcomes.push(Boolean(error)), AN_HOUR);
  const type = async (...texts) => {
    for (text of texts) {
      autosave.changed();
      await new Promise(setImmediate);
    }
  };
  return { autosave, type, saved, outcomes };
};

test('the first keystroke is saved at once, the rest together, and a failure is told', async () => {
  const { autosave, type, saved, outcomes } = typist();
  await type('S', 'So', 'Soi', 'Soil');
  assert.deepEqual(saved, ['S']);
  await autosave.flush();
  assert.deepEqual(saved, ['S', 'Soil']);
  await type('fail');
  await autosave.flush();
  assert.deepEqual(outcomes, [false, false, true]);
});

test('nothing is saved after a last step, unless that step fails', async () => {
  const { autosave, type, saved } = typist();
  await type('a', 'ab');
  await assert.rejects(autosave.finish(() => Promise.reject(new Error('refused'))));
  assert.deepEqual(saved, ['a', 'ab']);
  await type('abc');
  await autosave.finish(() => {});
  await type('abcd');
  await autosave.flush();
  assert.deepEqual(saved, ['a', 'ab']);
});
