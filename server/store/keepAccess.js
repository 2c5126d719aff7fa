// A restore takes farm data back, but not who may sign in. Otherwise it would strand those who have
// joined since, and let in again those whose access or password has ended.
import { lockOrg, readEntries, writeEntries } from './rows.js';

const all = (db, table) => db.selectFrom(table).selectAll().execute();

const lastEdit = async (db) =>
  (
    await db
      .selectFrom('rows')
      .select((eb) => eb.fn.max('editedAt').as('at'))
      .executeTakeFirst()
  ).at;

const isSameServer = async (current, backup) => {
  const ids = new Set((await all(backup, 'orgs')).map(({ id }) => id));
  return (await all(current, 'orgs')).some(({ id }) => ids.has(id));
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

// Dated as the current database is, so that a second restore still knows how recent this access is.
const copyEntry = async (current, trx, orgId, table, id, editedAt) => {
  const [entry] = await readEntries(current, orgId, table, 'id', [id]);
  const { seq } = await lockOrg(trx, orgId, 1);
  await writeEntries(trx, [{ ...entry, seq, editedAt }]);
};

/**
 * Lays the accounts, sessions, invites and memberships of the `current` database over a `backup` of
 * it. An organisation founded since is kept empty, for its devices to fill. Does nothing if the
 * current database is another server's, or older than the backup.
 */
export const keepAccess = async (current, backup) => {
  const at = await lastEdit(current);
  if (!(await isSameServer(current, backup)) || at < (await lastEdit(backup))) return;
  await backup.transaction().execute(async (trx) => {
    const known = new Set((await all(trx, 'orgs')).map(({ id }) => id));
    for (const { id } of (await all(current, 'orgs')).filter((org) => !known.has(org.id))) {
      await trx.insertInto('orgs').values({ id }).execute();
      await copyEntry(current, trx, id, 'organisations', id, at);
    }
    for (const table of ['sessions', 'invites']) await trx.deleteFrom(table).execute();
    for (const table of ['users', 'sessions', 'invites', 'members']) {
      for (const row of await all(current, table)) {
        const isKept = await upsert(trx, table, row);
        if (isKept && table === 'members')
          await copyEntry(current, trx, row.orgId, table, row.id, at);
      }
    }
  });
};
