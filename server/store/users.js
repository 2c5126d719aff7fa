import { newId } from '../../rules/ids.js';
import Problem from '../../rules/problem.js';
import { hashPassword } from './secrets.js';

/** The account with this email or id, or undefined. */
export const findUser = (db, column, value) =>
  db.selectFrom('users').selectAll().where(column, '=', value).executeTakeFirst();

/** Adds an account, or refuses an email that is in use. */
export const createUser = async (db, { email, displayName, passwordHash }) => {
  const user = await db
    .insertInto('users')
    .values({ id: newId(), email, displayName, passwordHash })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!user) throw new Problem('email_taken');
  return user;
};

/** Sets a password and signs the user out everywhere but in `keptSessionId`. */
export const setPassword = async (db, userId, password, keptSessionId = '') => {
  const passwordHash = await hashPassword(password);
  await db.transaction().execute(async (trx) => {
    await trx.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
    await trx
      .deleteFrom('sessions')
      .where('userId', '=', userId)
      .where('id', '!=', keptSessionId)
      .execute();
  });
};
