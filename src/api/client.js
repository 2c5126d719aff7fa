import axios from 'axios';
import Problem from '../../rules/problem.js';

const TIMEOUT_MS = 20_000;

const parsed = (data) => {
  try {
    return typeof data === 'string' ? JSON.parse(data) : data;
  } catch {
    return null;
  }
};

/** The one place where a failed call becomes a Problem. `details.status` is set if the server answered. */
export const problemFrom = ({ response, code }) => {
  if (!response) {
    if (code === 'ERR_CANCELED') return new Problem('cancelled');
    return new Problem(code === 'ECONNABORTED' ? 'timeout' : 'unreachable');
  }
  const { status } = response;
  const body = parsed(response.data);
  // An answer with no code of ours comes from a proxy, a captive portal or another site.
  if (typeof body?.code === 'string') return new Problem(body.code, { ...body, status });
  return new Problem(status === 413 ? 'too_large' : 'unreachable', { status });
};

/**
 * The client of one server. The access token stays in memory and the refresh token in `tokenStore`.
 * A 401 causes one refresh and one retry; a refused refresh calls `onSignedOut`.
 */
export const createApi = ({ baseUrl, tokenStore, onSignedOut = () => {}, adapter }) => {
  const http = axios.create({
    baseURL: baseUrl,
    timeout: TIMEOUT_MS,
    headers: tokenStore.headers,
    adapter,
  });
  let accessToken = null;
  let refreshing = null;
  // Calls still under way at sign-out must never pick up the next user's token.
  let ended = false;

  const send = (config) =>
    http.request(config).then(
      ({ data }) => data,
      (error) => Promise.reject(problemFrom(error)),
    );

  const obtainTokens = async (url, data) => {
    const reply = await send({ method: 'POST', url, data }).catch((error) => {
      throw error.code === 'not_found' ? new Problem('unreachable') : error;
    });
    if (!reply?.accessToken) throw new Problem('unreachable');
    if (ended) throw new Problem('cancelled');
    await tokenStore.write(reply.refreshToken);
    accessToken = reply.accessToken;
    return reply;
  };

  const refresh = async () => {
    try {
      await obtainTokens('/auth/refresh', { refreshToken: await tokenStore.read() });
    } catch (error) {
      if (error.code === 'signed_out' && !ended) {
        ended = true;
        onSignedOut();
      }
      throw error;
    } finally {
      refreshing = null;
    }
  };

  const renew = async (staleToken) => {
    if (ended) throw new Problem('signed_out');
    if (accessToken !== staleToken) return;
    refreshing ??= refresh();
    await refreshing;
  };

  /** Runs `call(headers)` signed in. For transfers that cannot go through axios. */
  const authorised = async (call) => {
    await renew(null);
    const used = accessToken;
    try {
      return await call({ Authorization: `Bearer ${used}` });
    } catch (error) {
      if (error.code !== 'signed_out') throw error;
      await renew(used);
      return call({ Authorization: `Bearer ${accessToken}` });
    }
  };

  return {
    baseUrl,
    authorised,
    obtainTokens,
    /** Sends an axios request signed in, and gives the reply's body. */
    request: (config) =>
      authorised((headers) => send({ ...config, headers: { ...config.headers, ...headers } })),
    /** Forgets the tokens here, and ends the session on the server if it can be reached. */
    signOut: async () => {
      ended = true;
      const data = { refreshToken: await tokenStore.read() };
      await tokenStore.clear();
      await Promise.allSettled([
        send({ method: 'POST', url: '/auth/logout', data, timeout: 3000 }),
      ]);
    },
  };
};
