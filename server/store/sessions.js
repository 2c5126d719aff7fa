import { newId } from '../../rules/ids.js';
import Problem from '../../rules/problem.js';
import { hashToken, newToken, tokenFrom } from './secrets.js';

const ACCESS_MS = 15 * 60 * 1000;
// Long enough for a phone that spends a winter in a drawer.
export const SESSION_MS = 180 * 24 * 60 * 60 * 1000;

const iso = (time) => new Date(time).toISOString();

const issue = (now, makeToken) => {
  const tokens = { accessToken: makeToken('access'), refreshToken: makeToken('refresh') };
  const columns = {
    accessHash: hashToken(tokens.accessToken),
    accessExpiresAt: iso(now + ACCESS_MS),
    refreshHash: hashToken(tokens.refreshToken),
    expiresAt: iso(now + SESSION_MS),
  };
  return { tokens, columns };
};

const heldBy = (refreshToken) => (eb) =>
  eb('refreshHash', '=', hashToken(refreshToken)).or('previousHash', '=', hashToken(refreshToken));

/** Signs a user in on one device and returns its tokens. */
export const startSession = async (db, userId, now) => {
  const { tokens, columns } = issue(now, newToken);
  await db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('expiresAt', '<', iso(now))
    .execute();
  await db
    .insertInto('sessions')
    .values({ id: newId(), userId, ...columns })
    .execute();
  return tokens;
};

/**
 * Rotates both tokens. A reply may be lost, or a request overtaken by its own retry, so the token
 * presented lasts until its successor is used, and gives the same successor each time.
 */
export const refreshSession = async (db, refreshToken, now) => {
  const held = await db
    .selectFrom('sessions')
    .select('id')
    .where(heldBy(refreshToken))
    .executeTakeFirst();
  if (!held) throw new Problem('signed_out');
  // A session's id never leaves the server.
  const { tokens, columns } = issue(now, (use) => tokenFrom(held.id, `${use} ${refreshToken}`));
  const session = await db
    .updateTable('sessions')
    .set({ ...columns, previousHash: hashToken(refreshToken) })
    .where(heldBy(refreshToken))
    .where('expiresAt', '>', iso(now))
    .returning('id')
    .executeTakeFirst();
  if (!session) throw new Problem('signed_out');
  return tokens;
};

/** Signs one device out. */
export const endSession = (db, refreshToken) =>
  db.deleteFrom('sessions').where(heldBy(refreshToken)).execute();

/** Who holds an access token, with their active membership of `orgId` if they have one. */
export const findCaller = (db, accessToken, orgId, now) =>
  db
    .selectFrom('sessions')
    .leftJoin('members', (join) =>
      join
        .onRef('members.userId', '=', 'sessions.userId')
        .on('members.orgId', '=', orgId)
        .on('members.active', '=', 1),
    )
    .select([
      'sessions.id as sessionId',
      'sessions.userId',
      'members.id as memberId',
      'members.role',
    ])
    .where('accessHash', '=', hashToken(accessToken))
    .where('accessExpiresAt', '>', iso(now))
    .executeTakeFirst();
