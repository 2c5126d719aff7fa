import {
  acceptInviteInput,
  joinInput,
  passwordInput,
  registerInput,
  signInInput,
} from '../../rules/accounts.js';
import Problem from '../../rules/problem.js';
import { parseInput } from '../problems.js';
import { acceptInvite } from '../store/invites.js';
import { checkPassword, hashPassword } from '../store/secrets.js';
import { endSession, refreshSession, SESSION_MS, startSession } from '../store/sessions.js';
import { createUser, findUser, setPassword } from '../store/users.js';

const COOKIE = 'refreshToken';
const COOKIE_OPTIONS = { httpOnly: true, sameSite: 'strict', secure: 'auto', path: '/auth' };

// The web app asks for this, so that its scripts never hold a refresh token. Another site cannot
// send the header, and so cannot use the cookie.
const wantsCookie = (request) => request.headers['x-token-store'] === 'cookie';

const refreshTokenOf = (request) => {
  const token = wantsCookie(request) ? request.cookies[COOKIE] : request.body?.refreshToken;
  return typeof token === 'string' ? token : '';
};

const handOver = (reply, { accessToken, refreshToken }) => {
  if (!wantsCookie(reply.request)) return { accessToken, refreshToken };
  reply.setCookie(COOKIE, refreshToken, { ...COOKIE_OPTIONS, maxAge: SESSION_MS / 1000 });
  return { accessToken };
};

const attemptLimit = (app, max, keyGenerator) => {
  const count = app.createRateLimit({ max, timeWindow: 60_000, keyGenerator });
  return async (request, reply) => {
    const { isExceeded, ttlInSeconds } = await count(request);
    if (!isExceeded) return;
    reply.header('retry-after', ttlInSeconds);
    throw new Problem('too_many_attempts');
  };
};

const authRoutes = async (app, { db, now, guards, openSignUp, attemptsPerMinute }) => {
  const accountOf = ({ body, caller }) =>
    caller?.userId ?? signInInput.shape.email.safeParse(body?.email).data;
  // A crew shares one address, so an address gets ten times the attempts of one account.
  const limited = {
    preHandler: [
      attemptLimit(app, attemptsPerMinute * 10, (request) => request.ip),
      attemptLimit(app, attemptsPerMinute, (request) => `${request.ip} ${accountOf(request)}`),
    ],
  };

  const signIn = async (reply, { id, email, displayName }) => ({
    ...handOver(reply, await startSession(db, id, now())),
    user: { id, email, displayName },
  });

  app.post('/auth/register', limited, async (request, reply) => {
    if (!openSignUp) throw new Problem('sign_up_closed');
    const input = parseInput(registerInput, request.body);
    const passwordHash = await hashPassword(input.password);
    return signIn(reply, await createUser(db, { ...input, passwordHash }));
  });

  app.post('/auth/login', limited, async (request, reply) => {
    const { email, password } = parseInput(signInInput, request.body);
    const user = await findUser(db, 'email', email);
    if (!(await checkPassword(password, user?.passwordHash)))
      throw new Problem('wrong_credentials');
    return signIn(reply, user);
  });

  app.post('/auth/invite/accept', limited, async (request, reply) => {
    const input = parseInput(acceptInviteInput, request.body);
    const known = await findUser(db, 'email', input.email);
    if (known && !(await checkPassword(input.password, known.passwordHash))) {
      throw new Problem('wrong_credentials');
    }
    const passwordHash = known ? null : await hashPassword(input.password);
    const getUser = (trx) => known ?? createUser(trx, { ...input, passwordHash });
    const { userId, orgId } = await acceptInvite(db, input.code, getUser, now());
    return { ...(await signIn(reply, await findUser(db, 'id', userId))), orgId };
  });

  app.post('/orgs/join', { ...limited, onRequest: guards.user }, async ({ body, caller }) => {
    const getUser = (trx) => findUser(trx, 'id', caller.userId);
    const { orgId } = await acceptInvite(db, parseInput(joinInput, body).code, getUser, now());
    return { orgId };
  });

  app.post('/auth/refresh', async (request, reply) =>
    handOver(reply, await refreshSession(db, refreshTokenOf(request), now())),
  );

  app.post('/auth/logout', async (request, reply) => {
    await endSession(db, refreshTokenOf(request));
    if (wantsCookie(request)) reply.clearCookie(COOKIE, COOKIE_OPTIONS);
    return {};
  });

  app.post('/auth/password', { ...limited, onRequest: guards.user }, async ({ body, caller }) => {
    const { password, newPassword } = parseInput(passwordInput, body);
    const user = await findUser(db, 'id', caller.userId);
    if (!(await checkPassword(password, user.passwordHash))) {
      throw new Problem('invalid', { fields: { password: 'invalid_wrong_password' } });
    }
    await setPassword(db, user.id, newPassword, caller.sessionId);
    return {};
  });
};

export default authRoutes;
