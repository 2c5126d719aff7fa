// People for tests that need many of them: put straight into the store, with no password to hash.
import { newId } from '../../rules/ids.js';
import { addMember, createOrg } from '../../server/store/members.js';
import { startSession } from '../../server/store/sessions.js';
import { createUser } from '../../server/store/users.js';
import { createApi } from '../../src/api/client.js';

const newUser = (db, role) =>
  createUser(db, {
    email: `${newId()}@example.org`,
    displayName: `Test ${role}`,
    passwordHash: 'none',
  });

/** A new organisation, as a list of people with these roles after its admin. */
export const seedCrew = async (db, roles, now = Date.now()) => {
  const founder = await newUser(db, 'admin');
  const details = { name: 'North Acres', unitSystem: 'metric' };
  const { id: orgId, memberId } = await createOrg(db, founder, details, now);
  const crew = [{ orgId, memberId, userId: founder.id, role: 'admin' }];
  for (const role of roles) {
    const user = await newUser(db, role);
    const { id } = await db
      .transaction()
      .execute((trx) => addMember(trx, { orgId, user, role }, now));
    crew.push({ orgId, memberId: id, userId: user.id, role });
  }
  return crew;
};

/** The app's real client, signed in as a person on a session of its own. */
export const signInAs = async ({ app, url }, { userId }, { now = Date.now(), adapter } = {}) => {
  let { refreshToken } = await startSession(app.db, userId, now);
  const write = async (next) => {
    refreshToken = next;
  };
  const tokenStore = { headers: {}, read: async () => refreshToken, write };
  return createApi({ baseUrl: url, tokenStore, adapter });
};

/** Copies an organisation's data as a backup would, and gives a function that puts the copy back. */
export const snapshotOrg = async (db, orgId) => {
  const copy = (table) => db.selectFrom(table).selectAll().where('orgId', '=', orgId).execute();
  const org = await db.selectFrom('orgs').selectAll().where('id', '=', orgId).executeTakeFirst();
  const tables = {};
  for (const table of ['rows', 'notices', 'members']) tables[table] = await copy(table);
  return async () => {
    await db.updateTable('orgs').set(org).where('id', '=', orgId).execute();
    for (const [table, rows] of Object.entries(tables)) {
      await db.deleteFrom(table).where('orgId', '=', orgId).execute();
      for (const row of rows) await db.insertInto(table).values(row).execute();
    }
  };
};
