import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { newId } from '../../rules/ids.js';
import { backUp, restore } from '../../server/backup.js';
import { readRow } from '../../server/store/rows.js';
import { startNewEpoch } from '../../server/sync/cursor.js';
import * as accounts from '../../src/api/accounts.js';
import { readRecord } from '../../src/models/recordDetail.js';
import { countItems } from '../../src/models/syncItems.js';
import { syncOnce } from '../../src/services/sync/sync.js';
import { clientOf, createAdmin, createMember, openDevice } from '../support/people.js';
import { scratchFolder, startServer } from '../support/server.js';
import { snapshotOrg } from '../sync/crew.js';
import { plantFarm, recordRow } from '../sync/farm.js';
import { NOTHING, scenesOnOneServer, syncAll } from '../sync/scene.js';

const newScene = scenesOnOneServer();

const serverOnDisk = async (t) => {
  const server = await startServer({ inMemory: false });
  t.after(server.close);
  return server;
};

/** A backup, and a worker who joined after it, with one record synced and one not. */
const joinedSince = async (t, beforeBackup = () => {}) => {
  const [server, scratch] = [await serverOnDisk(t), scratchFolder()];
  t.after(() => fs.rmSync(scratch, { recursive: true }));
  const admin = await createAdmin(server.url);
  const office = await openDevice(admin);
  const { plot, version } = await plantFarm(office);
  await office.sync();
  const [earlier, backup] = [await beforeBackup(admin), path.join(scratch, 'backup')];
  await backUp(server, backup);
  const worker = await createMember(admin, 'worker');
  const phone = await openDevice(worker);
  const record = () => phone.write((tx) => tx.save('records', recordRow(phone, version, plot.id)));
  const records = [await record()];
  await phone.sync();
  records.push(await record());
  const assertSent = async ({ app }) => {
    for (const row of records) {
      assert.deepEqual(await readRow(app.db, admin.orgId, 'records', row.id), row);
    }
    assert.deepEqual(await countItems(phone.db), NOTHING);
  };
  return { server, backup, admin, earlier, worker, phone, assertSent };
};

test('a restore keeps who has access: a new member’s work arrives, and a leaver stays out', async (t) => {
  const scene = await joinedSince(t, async (admin) => ({
    leaver: await createMember(admin, 'manager'),
    invite: await accounts.createInvite(admin, 'admin'),
  }));
  const { server, backup, admin, earlier, phone, assertSent } = scene;
  await accounts.changeMember(admin, earlier.leaver.memberId, { active: false });
  await accounts.revokeInvite(admin, earlier.invite.id);
  const newOrg = await accounts.createOrganisation(admin.api, { name: 'B', unitSystem: 'metric' });
  const laptop = await openDevice({ ...admin, orgId: newOrg.id, memberId: newOrg.memberId });
  const { plot } = await plantFarm(laptop);
  await laptop.sync();
  await restore(server, backup);

  for (const device of [phone, laptop]) await device.sync();
  await assertSent(server);
  assert.deepEqual(await readRow(server.app.db, newOrg.id, 'assets', plot.id), plot);
  await assert.rejects(openDevice(earlier.leaver), { code: 'not_a_member' });
  assert.deepEqual(await accounts.listInvites(admin), []);
});

test('with the old database lost, a member who joins again gets their own work back', async (t) => {
  const { backup, admin, worker, phone, assertSent } = await joinedSince(t);
  const server = await serverOnDisk(t);
  await restore(server, backup);
  const [adminApi, api] = [clientOf(server.url), clientOf(server.url)];
  await accounts.signIn(adminApi, { email: admin.email, password: admin.password });
  const { code } = await accounts.createInvite({ ...admin, api: adminApi }, 'worker');
  const { email, password, displayName } = worker;
  await accounts.acceptInvite(api, { email, password, displayName, code });
  // The app opens the database that this id names.
  assert.equal((await accounts.listOrganisations(api))[0].memberId, phone.memberId);
  await syncOnce({ ...phone, api });
  await assertSent(server);
});

/** A worker's record that the manager's device holds and the restored server lacks. */
const restored = async () => {
  const scene = await newScene();
  const { server, worker, manager, admin, clock } = scene;
  const putBack = await snapshotOrg(server.app.db, worker.orgId);
  const lost = await scene.record(worker, { notes: 'First' });
  await syncAll(worker, manager, admin);
  await putBack();
  await startNewEpoch(server.app.db, clock.time);
  return { ...scene, lost };
};

test('when a row that a manager gave back is overwritten, its author is told', async () => {
  const { worker, manager, admin, other, lost } = await restored();
  await admin.save('records', { id: lost.id, notes: 'Second' });
  await syncAll(manager, worker, admin, manager, worker, other);
  const kept = await worker.items('overwritten');
  assert.deepEqual(
    kept.map(({ row }) => row.notes),
    ['First'],
  );
  assert.deepEqual([await manager.counts(), await other.counts()], [NOTHING, NOTHING]);
});

test('a record given back for its author says so, and after 30 days none is taken', async () => {
  const { manager, worker, lost, clock, stored } = await restored();
  await syncAll(manager, worker);
  const [edit] = (await readRecord(worker.device.db, lost.id)).edits;
  assert.deepEqual([edit.authorId, edit.changes], [manager.memberId, []]);

  clock.time += 31 * 86_400_000;
  const row = { ...lost, id: newId() };
  const data = { changes: [{ table: 'records', row }] };
  const { results } = await manager.request({ method: 'POST', url: '/sync/push', data });
  assert.deepEqual(
    [results[0].code, await stored('records', row.id)],
    ['not_the_author', undefined],
  );
});
