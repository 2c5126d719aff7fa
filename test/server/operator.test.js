import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { listOrganisations, signIn } from '../../src/api/accounts.js';
import { clientOf, createAdmin, openDevice } from '../support/people.js';
import { scratchFolder, startServer } from '../support/server.js';

const farmData = ({ dataDir, databaseUrl = '' }, ...args) =>
  promisify(execFile)(process.execPath, ['bin/farm-data.js', ...args], {
    env: { ...process.env, FARM_DATA_DIR: dataDir, DATABASE_URL: databaseUrl },
  });

const setUp = async (t) => {
  const server = await startServer({ inMemory: false });
  const scratch = scratchFolder();
  t.after(() => server.close().then(() => fs.rmSync(scratch, { recursive: true })));
  return { server, backup: path.join(scratch, 'backup'), admin: await createAdmin(server.url) };
};

const addFarm = async (device, name) => {
  await device.write((tx) => tx.save('assets', { level: 'farm', name }));
  await device.sync();
};

const farmsOn = async ({ db }) =>
  (await db.all('SELECT name FROM assets ORDER BY name')).map(({ name }) => name);

test('a backup of a running server restores on another, files and all', async (t) => {
  const { server, backup, admin } = await setUp(t);
  await addFarm(await openDevice(admin), 'Home');
  const photo = path.join('photos', admin.orgId, 'a1');
  fs.mkdirSync(path.dirname(path.join(server.dataDir, photo)), { recursive: true });
  fs.writeFileSync(path.join(server.dataDir, photo), 'picture');
  await farmData(server, 'backup', backup);
  await assert.rejects(farmData(server, 'backup', backup), /is not empty/);

  const other = await startServer({ inMemory: false });
  t.after(other.close);
  await farmData(other, 'restore', backup);
  const api = clientOf(other.url);
  await signIn(api, { email: admin.email, password: admin.password });
  assert.deepEqual(await farmsOn(await openDevice({ ...admin, api })), ['Home']);
  assert.equal(fs.readFileSync(path.join(other.dataDir, photo), 'utf8'), 'picture');
});

test('after a restore, a device sends again what the backup lacks', async (t) => {
  const { server, backup, admin } = await setUp(t);
  const device = await openDevice(admin);
  await addFarm(device, 'Before');
  await farmData(server, 'backup', backup);
  await addFarm(device, 'Since');
  await farmData(server, 'restore', backup);
  assert.deepEqual(await farmsOn(await openDevice(admin)), ['Before']);
  await device.sync();
  assert.deepEqual(await farmsOn(await openDevice(admin)), ['Before', 'Since']);
});

test('a wrong folder is refused and changes nothing', async (t) => {
  const { server, backup, admin } = await setUp(t);
  await assert.rejects(
    farmData({ dataDir: backup }, 'backup', `${backup}2`),
    /There is no database in/,
  );
  await assert.rejects(farmData(server, 'restore', backup), /is not a Farm Data backup/);
  assert.equal((await listOrganisations(admin.api)).length, 1);
});

test('reset-password prints a password that works, and ends the old sessions', async (t) => {
  const { server, admin } = await setUp(t);
  const { stdout } = await farmData(server, 'reset-password', admin.email.toUpperCase());
  await assert.rejects(listOrganisations(admin.api), { code: 'signed_out' });
  const { user } = await signIn(clientOf(server.url), {
    email: admin.email,
    password: stdout.trim().split(' ').at(-1),
  });
  assert.equal(user.email, admin.email);
});
