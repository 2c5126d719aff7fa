import { acceptInvite, listOrganisations, register, signIn } from '../api/accounts.js';
import { createApi } from '../api/client.js';
import tokenStore from '../platform/keychain.js';

const WAYS_IN = { signIn, register, acceptInvite };

/** This device's client of a server. */
export const connectTo = (baseUrl, onSignedOut) => createApi({ baseUrl, tokenStore, onSignedOut });

/** Signs in by password, new account or invite code, and gives what the account slice keeps. */
export const enter = async (way, { serverUrl, ...input }) => {
  const api = connectTo(serverUrl);
  const { user, orgId } = await WAYS_IN[way](api, input);
  return { serverUrl, user, orgId, organisations: await listOrganisations(api) };
};
