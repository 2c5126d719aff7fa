import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { listOrganisations, signIn } from '../../src/api/accounts.js';
import { clientOf, openDevice } from '../support/people.js';
import { scratchFolder, startServer } from '../support/server.js';

const setUp = (t) => {
  const scratch = scratchFolder();
  t.after(() => fs.rmSync(scratch, { recursive: true }));
  const env = { ...process.env, FARM_DATA_DIR: path.join(scratch, 'real') };
  const folder = path.join(scratch, 'demo');
  const demo = (...args) =>
    promisify(execFile)(
      process.execPath,
      ['bin/farm-data.js', 'demo', folder, '--fill-only', ...args],
      { env },
    );
  return { scratch, folder, demo };
};

test('the demo prints a sign-in for each role, and each finds the whole farm', async (t) => {
  const { scratch, folder, demo } = setUp(t);
  const { stdout } = await demo('--records', '90', '--fields', '13');
  assert.deepEqual(fs.readdirSync(scratch), ['demo']);
  const signIns = stdout.trim().split('\n').slice(1);
  assert.equal((await demo()).stdout.trim(), signIns.join('\n').trim());
  await assert.rejects(demo('--records', '5'), /already holds a demo/);

  const server = await startServer({ dataDir: folder, databaseUrl: undefined, inMemory: false });
  try {
    assert.equal(signIns.length, 3);
    for (const [role, email, password] of signIns.map((line) => line.trim().split(/ +/))) {
      const api = clientOf(server.url);
      await signIn(api, { email, password });
      const [{ id: orgId, memberId, role: held }] = await listOrganisations(api);
      assert.equal(held, role);
      const { db } = await openDevice({ api, orgId, memberId });
      const count = async (rows) => (await db.get(`SELECT count(*) AS n FROM ${rows}`)).n;
      assert.equal(await count("records WHERE status = 'submitted'"), 90);
      assert.equal(await count("assets WHERE level = 'field'"), 13);
      assert.equal(await count('dailyWeather'), 148);
      assert.equal(await count('workOrders'), role === 'worker' ? 5 : 7);
    }
  } finally {
    await server.close();
  }
});

test('the demo refuses a bad size, and a folder that holds anything else', async (t) => {
  const { folder, demo } = setUp(t);
  await assert.rejects(demo('--records', 'many'), /--records takes a whole number from 1 to/);
  await assert.rejects(demo('--fields', '10001'), /--fields takes a whole number/);
  fs.mkdirSync(folder);
  fs.writeFileSync(path.join(folder, 'farm-data.sqlite'), 'a real farm');
  await assert.rejects(demo(), /holds other files/);
  assert.deepEqual(fs.readdirSync(folder), ['farm-data.sqlite']);
});
