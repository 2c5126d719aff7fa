import { customAlphabet } from 'nanoid';
import { newId } from '../../rules/ids.js';
import Problem from '../../rules/problem.js';
import { addMember } from './members.js';
import { hashToken } from './secrets.js';

const INVITE_MS = 7 * 24 * 60 * 60 * 1000;
// No 0, O, 1, I or L: codes are read aloud and copied from paper.
const newCode = customAlphabet('23456789ABCDEFGHJKMNPQRSTUVWXYZ', 12);

/** Makes a single-use code. Only its hash is kept, so this is the one time that it can be shown. */
export const createInvite = async (db, { orgId, role }, now) => {
  const code = newCode();
  const invite = { id: newId(), role, expiresAt: new Date(now + INVITE_MS).toISOString() };
  await db
    .insertInto('invites')
    .values({ ...invite, orgId, codeHash: hashToken(code) })
    .execute();
  return { ...invite, code: code.match(/.{4}/g).join('-') };
};

/** An organisation's unused, unexpired invites. */
export const listInvites = (db, orgId, now) =>
  db
    .selectFrom('invites')
    .select(['id', 'role', 'expiresAt'])
    .where('orgId', '=', orgId)
    .where('expiresAt', '>', new Date(now).toISOString())
    .orderBy('expiresAt', 'desc')
    .execute();

/** Withdraws an invite. */
export const revokeInvite = (db, orgId, id) =>
  db
    .deleteFrom('invites')
    .where((eb) => eb.and({ orgId, id }))
    .execute();

/** Uses up a code, and adds the user that `getUser(trx)` gives to its organisation. */
export const acceptInvite = (db, code, getUser, now) =>
  db.transaction().execute(async (trx) => {
    const invite = await trx
      .deleteFrom('invites')
      .where('codeHash', '=', hashToken(code))
      .where('expiresAt', '>', new Date(now).toISOString())
      .returning(['orgId', 'role'])
      .executeTakeFirst();
    if (!invite) throw new Problem('bad_invite');
    return addMember(trx, { ...invite, user: await getUser(trx) }, now);
  });
