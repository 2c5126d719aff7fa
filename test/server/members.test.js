import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import {
  acceptInvite,
  changeMember,
  createInvite,
  joinOrganisation,
  listInvites,
  listOrganisations,
  revokeInvite,
  signIn,
} from '../../src/api/accounts.js';
import { clientOf, createAdmin, createMember, newAccount, openDevice } from '../support/people.js';
import { startServer } from '../support/server.js';

let skew = 0;
let server;
before(async () => {
  server = await startServer({ now: () => Date.now() + skew });
});
after(() => server.close());

const accept = (code, account = newAccount('Test worker')) =>
  acceptInvite(clientOf(server.url), { ...account, code });

test('an invite code works once, however it is typed, even in a race', async () => {
  const admin = await createAdmin(server.url);
  const { code } = await createInvite(admin, 'manager');
  const tries = await Promise.allSettled([
    accept(code.toLowerCase()),
    accept(code.replaceAll('-', ' ')),
  ]);
  assert.deepEqual(
    tries.map(({ value, reason }) => value?.orgId ?? reason.code).sort(),
    [admin.orgId, 'bad_invite'].sort(),
  );
  assert.deepEqual(await listInvites(admin), []);
});

test('an admin who is deactivated cannot come back with a code of their own', async () => {
  const admin = await createAdmin(server.url);
  const leaver = await createMember(admin, 'admin');
  const { code } = await createInvite(leaver, 'admin');
  await changeMember(admin, leaver.memberId, { active: false });
  await assert.rejects(joinOrganisation(leaver.api, { code }), { code: 'bad_invite' });
  await assert.rejects(changeMember(admin, '%00', { active: false }), { code: 'not_found' });
});

test('a revoked or expired code makes no account', async () => {
  const admin = await createAdmin(server.url);
  const [revoked, expired] = [
    await createInvite(admin, 'worker'),
    await createInvite(admin, 'worker'),
  ];
  const account = newAccount('Test worker');
  await revokeInvite(admin, revoked.id);
  await assert.rejects(accept(revoked.code, account), { code: 'bad_invite' });
  skew += 8 * 86_400_000;
  await assert.rejects(accept(expired.code, account), { code: 'bad_invite' });
  await assert.rejects(signIn(clientOf(server.url), account), { code: 'wrong_credentials' });
});

test('an existing account joins only with its password, and a refusal keeps the code', async () => {
  const [admin, other] = [await createAdmin(server.url), await createAdmin(server.url)];
  const { code } = await createInvite(admin, 'worker');
  await assert.rejects(accept(code, { ...other, api: undefined, password: 'not-theirs' }), {
    code: 'wrong_credentials',
  });
  await assert.rejects(joinOrganisation(admin.api, { code }), { code: 'already_a_member' });
  await joinOrganisation(other.api, { code });
  assert.deepEqual((await listOrganisations(other.api)).map(({ role }) => role).sort(), [
    'admin',
    'worker',
  ]);
});

test('only admins of the organisation manage its members', async () => {
  const admin = await createAdmin(server.url);
  const stranger = await createAdmin(server.url);
  const manager = await createMember(admin, 'manager');
  for (const [caller, code] of [
    [manager, 'not_allowed'],
    [{ ...stranger, orgId: admin.orgId }, 'not_a_member'],
  ]) {
    await assert.rejects(createInvite(caller, 'admin'), { code });
    await assert.rejects(listInvites(caller), { code });
    await assert.rejects(changeMember(caller, manager.memberId, { role: 'admin' }), { code });
  }
  await assert.rejects(changeMember(stranger, manager.memberId, { active: false }), {
    code: 'not_found',
  });
});

test('deactivation ends access at once, and reactivation restores it', async () => {
  const admin = await createAdmin(server.url);
  const worker = await createMember(admin, 'worker');
  const device = await openDevice(worker);
  await changeMember(admin, worker.memberId, { active: false });
  await assert.rejects(device.sync(), { code: 'not_a_member' });
  assert.deepEqual(await listOrganisations(worker.api), []);
  await changeMember(admin, worker.memberId, { active: true, role: 'manager' });
  await device.sync();
  assert.deepEqual(
    await device.db.get('SELECT role FROM members WHERE id = ?', [worker.memberId]),
    { role: 'manager' },
  );
});

test('the last admin stays, even when two step down at once', async () => {
  const first = await createAdmin(server.url);
  await assert.rejects(changeMember(first, first.memberId, { active: false }), {
    code: 'last_admin',
  });
  const second = await createMember(first, 'admin');
  const tries = await Promise.allSettled(
    [first, second].map((admin) => changeMember(admin, admin.memberId, { role: 'worker' })),
  );
  assert.deepEqual(tries.map(({ reason }) => reason?.code).filter(Boolean), ['last_admin']);
});
