import { idFrom, newId } from '../../rules/ids.js';
import Problem from '../../rules/problem.js';
import { lockOrg, readRow, writeOwnRow } from './rows.js';

// `members` decides access; the synced row is its copy for devices.
const publish = (trx, member, displayName, now) =>
  writeOwnRow(trx, 'members', { ...member, displayName, active: Boolean(member.active) }, now);

/**
 * Adds a user to an organisation. A deactivated member returns as the same member, with their work.
 * So does one whom a backup lacks: the id, which names a device's database, follows from the email.
 */
export const addMember = async (trx, { orgId, user, role }, now) => {
  await lockOrg(trx, orgId);
  const member = await trx
    .insertInto('members')
    .values({ id: idFrom('member', orgId, user.email), orgId, userId: user.id, role, active: 1 })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'orgId'])
        .doUpdateSet({ role, active: 1 })
        .where('members.active', '=', 0),
    )
    .returningAll()
    .executeTakeFirst();
  if (!member) throw new Problem('already_a_member');
  await publish(trx, member, user.displayName, now);
  return member;
};

/** Creates an organisation with the user as its first admin. */
export const createOrg = (db, user, { name, unitSystem }, now) =>
  db.transaction().execute(async (trx) => {
    const org = { id: newId(), name, unitSystem, createdAt: new Date(now).toISOString() };
    await trx.insertInto('orgs').values({ id: org.id }).execute();
    await writeOwnRow(trx, 'organisations', { ...org, orgId: org.id }, now);
    const member = await addMember(trx, { orgId: org.id, user, role: 'admin' }, now);
    return { ...org, memberId: member.id, role: member.role };
  });

/** Changes a member's role or ends their access, unless that would leave no admin. */
export const changeMember = (db, { orgId, memberId, role, active }, now) =>
  db.transaction().execute(async (trx) => {
    await lockOrg(trx, orgId);
    const row = await readRow(trx, orgId, 'members', memberId);
    if (!row) throw new Problem('not_found');
    const member = await trx
      .updateTable('members')
      .set({ role: role ?? row.role, active: Number(active ?? row.active) })
      .where('id', '=', memberId)
      .returningAll()
      .executeTakeFirstOrThrow();
    const admin = await trx
      .selectFrom('members')
      .select('id')
      .where((eb) => eb.and({ orgId, role: 'admin', active: 1 }))
      .executeTakeFirst();
    if (!admin) throw new Problem('last_admin');
    // Any unused code may be one that this admin made, and could come back with.
    if (row.role === 'admin' && row.active && !member.active) {
      await trx.deleteFrom('invites').where('orgId', '=', orgId).execute();
    }
    await publish(trx, member, row.displayName, now);
    return { id: member.id, role: member.role, active: Boolean(member.active) };
  });

/** The organisations in which a user is active. */
export const listOrgs = async (db, userId) => {
  const memberships = await db
    .selectFrom('members')
    .selectAll()
    .where((eb) => eb.and({ userId, active: 1 }))
    .execute();
  return Promise.all(
    memberships.map(async ({ id: memberId, orgId, role }) => {
      const { name, unitSystem, createdAt } = await readRow(db, orgId, 'organisations', orgId);
      return { id: orgId, name, unitSystem, createdAt, memberId, role };
    }),
  );
};
