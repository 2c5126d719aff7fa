import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { changePassword, listOrganisations, register, signIn } from '../../src/api/accounts.js';
import { clientOf, newAccount, PASSWORD } from '../support/people.js';
import { startServer } from '../support/server.js';

const MINUTE = 60_000;
let skew = 0;
let server;
before(async () => {
  server = await startServer({ now: () => Date.now() + skew });
});
after(() => server.close());

const post = (url, payload, more) => server.app.inject({ method: 'POST', url, payload, ...more });
const refresh = (refreshToken) => post('/auth/refresh', { refreshToken });

test('an email signs in however it is cased, and only with its password', async () => {
  const account = newAccount('Test user');
  await register(clientOf(server.url), account);
  const { user } = await signIn(clientOf(server.url), {
    email: ` ${account.email.toUpperCase()} `,
    password: PASSWORD,
  });
  assert.equal(user.email, account.email);
  for (const wrong of [{ password: 'another-one' }, { email: 'nobody@example.org' }]) {
    await assert.rejects(signIn(clientOf(server.url), { ...account, ...wrong }), {
      code: 'wrong_credentials',
    });
  }
  await assert.rejects(register(clientOf(server.url), account), { code: 'email_taken' });
});

test('bad input is a 422 with a message per field, and an oversized body a 413', async () => {
  const reply = await post('/auth/register', {
    email: 'no',
    password: 'short',
    displayName: 'a\0b',
  });
  assert.equal(reply.statusCode, 422);
  assert.deepEqual(Object.keys(reply.json().fields), ['email', 'password', 'displayName']);
  assert.equal((await post('/auth/login', { email: { toString: 1 } })).statusCode, 422);
  assert.equal((await post('/auth/%zz', {})).json().code, 'bad_request');
  assert.equal((await post('/auth/login', { email: 'x'.repeat(70_000) })).statusCode, 413);
  assert.equal(
    (await post('/auth/login', '{', { headers: { 'content-type': 'application/json' } }))
      .statusCode,
    400,
  );
});

test('neither passwords nor tokens are stored', async () => {
  const tokens = (await post('/auth/register', newAccount('Test user'))).json();
  const dump = (table) => server.app.db.selectFrom(table).selectAll().execute();
  const stored = JSON.stringify([await dump('users'), await dump('sessions')]);
  assert.ok(stored.includes(tokens.user.id));
  for (const secret of [PASSWORD, tokens.accessToken, tokens.refreshToken])
    assert.ok(!stored.includes(secret));
});

test('a refresh token survives a lost reply, and dies once its successor is used', async () => {
  const { refreshToken: first } = (await post('/auth/register', newAccount('Test user'))).json();
  await refresh(first);
  const { refreshToken: second } = (await refresh(first)).json();
  assert.equal((await refresh(second)).statusCode, 200);
  assert.equal((await refresh(first)).statusCode, 401);
});

test('a refresh that arrives after its own retry signs nobody out', async () => {
  const { refreshToken: first } = (await post('/auth/register', newAccount('Test user'))).json();
  const { accessToken, refreshToken } = (await refresh(first)).json();
  await refresh(first);
  const headers = { authorization: `Bearer ${accessToken}` };
  assert.equal((await server.app.inject({ url: '/orgs', headers })).statusCode, 200);
  assert.equal((await refresh(refreshToken)).statusCode, 200);
});

test('the web keeps its refresh token in an HttpOnly cookie that needs the header', async () => {
  const headers = { 'x-token-store': 'cookie' };
  const reply = await post('/auth/register', newAccount('Test user'), { headers });
  assert.equal(reply.json().refreshToken, undefined);
  const [{ name, value, httpOnly, sameSite }] = reply.cookies;
  assert.deepEqual([httpOnly, sameSite], [true, 'Strict']);
  const cookies = { [name]: value };
  assert.equal((await post('/auth/refresh', {}, { cookies })).statusCode, 401);
  assert.equal((await post('/auth/refresh', {}, { cookies, headers })).statusCode, 200);
  await post('/auth/logout', {}, { cookies, headers });
  assert.equal((await post('/auth/refresh', {}, { cookies, headers })).statusCode, 401);
});

test('calls that meet an expired token share one refresh and are retried', async () => {
  let refreshes = 0;
  const count = ({ url }) => {
    refreshes += Number(url === '/auth/refresh');
  };
  const api = clientOf(server.url);
  await register(api, newAccount('Test user'));
  skew += 16 * MINUTE;
  server.app.server.on('request', count);
  const lists = await Promise.all([1, 2, 3].map(() => listOrganisations(api)));
  server.app.server.off('request', count);
  assert.deepEqual(lists, [[], [], []]);
  assert.equal(refreshes, 1);
});

test('a new password signs out every other device', async () => {
  const account = newAccount('Test user');
  let signedOut = 0;
  const here = clientOf(server.url);
  const there = clientOf(server.url, {
    onSignedOut: () => {
      signedOut += 1;
    },
  });
  await register(here, account);
  await signIn(there, account);
  await assert.rejects(changePassword(here, { password: 'guess', newPassword: 'hail-on-wheat' }), {
    code: 'invalid',
  });
  await changePassword(here, { password: PASSWORD, newPassword: 'hail-on-wheat' });
  assert.deepEqual(await listOrganisations(here), []);
  await assert.rejects(listOrganisations(there), { code: 'signed_out' });
  assert.equal(signedOut, 1);
});

test('sign-in attempts are limited per account, and sign-up can be closed', async (t) => {
  const strict = await startServer({ attemptsPerMinute: 2, openSignUp: false });
  t.after(strict.close);
  const attempt = (email) =>
    signIn(clientOf(strict.url), { email, password: 'guess' }).catch(({ code }) => code);
  const codes = [];
  for (const email of ['a@example.org', 'A@example.org', 'a@example.org', 'b@example.org'])
    codes.push(await attempt(email));
  assert.deepEqual(codes, [
    'wrong_credentials',
    'wrong_credentials',
    'too_many_attempts',
    'wrong_credentials',
  ]);
  await assert.rejects(register(clientOf(strict.url), newAccount('Test user')), {
    code: 'sign_up_closed',
  });
});

test('no cache may keep a reply of the API, even a refusal', async () => {
  const { accessToken } = (await post('/auth/register', newAccount('Test user'))).json();
  for (const [authorization, status] of [
    [`Bearer ${accessToken}`, 200],
    ['Bearer none', 401],
  ]) {
    const reply = await server.app.inject({ url: '/orgs', headers: { authorization } });
    assert.deepEqual([reply.statusCode, reply.headers['cache-control']], [status, 'no-store']);
  }
});
