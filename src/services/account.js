import Problem from '../../rules/problem.js';
import { acceptInvite, listOrganisations, register, signIn } from '../api/accounts.js';
import { createApi } from '../api/client.js';
import tokenStore from '../platform/keychain.js';
import { CAN_CHOOSE_SERVER } from '../platform/server.js';

const WAYS_IN = { signIn, register, acceptInvite };

/** This device's client of a server. */
export const connectTo = (baseUrl, onSignedOut) => createApi({ baseUrl, tokenStore, onSignedOut });

/** Signs in by password, new account or invite code, and gives what the account slice keeps. */
export const enter = async (way, { serverUrl, ...input }) => {
  const api = connectTo(serverUrl);
  const { user, orgId } = await WAYS_IN[way](api, input).catch((error) => {
    // A release build's system refuses plain HTTP, and reports it as any other network failure.
    const blocked = CAN_CHOOSE_SERVER && !__DEV__ && /^http:/i.test(serverUrl);
    throw blocked && error.code === 'unreachable' ? new Problem('plain_http') : error;
  });
  return { serverUrl, user, orgId, organisations: await listOrganisations(api) };
};
