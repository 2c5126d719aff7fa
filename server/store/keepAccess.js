// A restore takes farm data back, but not who may sign in. Otherwise it would strand those who have
// joined since, and let in again those whose access or password has ended.
import { readEntries, lockOrg, writeEntries } from './rows.js';

const all = (db, table) => db.selectFrom(table).selectAll().execute();

const lastEdit = async (db) =>
  (
    await db
      .selectFrom('rows')
      .select((eb) => eb.fn.max('editedAt').as('at'))
      .executeTakeFirst()
  ).at;

const isLaterState = async (current, backup) => {
  const ids = new Set((await all(backup, 'orgs')).map(({ id }) => id));
  const isSameServer = (await all(current, 'orgs')).some(({ id }) => ids.has(id));
  return isSameServer && (await lastEdit(current)) >= (await lastEdit(backup));
};

// Both stores are SQLite. A row that clashes, as an email that has been registered again does, stays
// as the backup has it, and what points at that row is left out.
const upsert = async (trx, table, row) => {
  try {
    await trx
      .insertInto(table)
      .values(row)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
      .execute();
    return true;
  } catch (error) {
    if (error.code?.startsWith('SQLITE_CONSTRAINT')) return false;
    throw error;
  }
};

const copyEntry = async (current, trx, orgId, table, id) => {
  const [entry] = await readEntries(current, orgId, table, 'id', [id]);
  const { seq } = await lockOrg(trx, orgId, 1);
  await writeEntries(trx, [{ ...entry, seq }]);
};

/**
 * Lays the accounts, sessions, invites and memberships of the `current` database over a `backup` of
 * it. An organisation founded since is kept empty, for its devices to fill. Does nothing if the
 * current database is another server's, or older than the backup.
 */
export const keepAccess = async (current, backup) => {
  if (!(await isLaterState(current, backup))) return;
  await backup.transaction().execute(async (trx) => {
    const known = new Set((await all(trx, 'orgs')).map(({ id }) => id));
    for (const { id } of (await all(current, 'orgs')).filter((org) => !known.has(org.id))) {
      await trx.insertInto('orgs').values({ id }).execute();
      await copyEntry(current, trx, id, 'organisations', id);
    }
    for (const table of ['sessions', 'invites']) await trx.deleteFrom(table).execute();
    for (const table of ['users', 'sessions', 'invites', 'members']) {
      for (const row of await all(current, table)) {
        const isKept = await upsert(trx, table, row);
        if (isKept && table === 'members') await copyEntry(current, trx, row.orgId, table, row.id);
      }
    }
  });
};
