import { newId } from '../../rules/ids.js';
import {
  acceptInvite,
  createInvite,
  createOrganisation,
  listOrganisations,
  register,
} from '../../src/api/accounts.js';
import { createApi } from '../../src/api/client.js';
import { openWorkspace } from '../../src/models/workspace.js';
import { syncOnce } from '../../src/services/sync/sync.js';
import memoryPhotoFiles from './photoFiles.js';
import sqliteDriver from './sqliteDriver.js';

export const PASSWORD = 'rain-on-barley';

/** The app's real client, with its refresh token in memory. */
export const clientOf = (baseUrl, options) => {
  let token;
  const write = async (next) => {
    token = next;
  };
  const tokenStore = { headers: {}, read: async () => token, write, clear: write };
  return createApi({ baseUrl, tokenStore, ...options });
};

/** Details for a new account. */
export const newAccount = (displayName) => ({
  email: `${newId()}@example.org`,
  password: PASSWORD,
  displayName,
});

/** A new organisation's admin: `{ api, email, password, orgId, memberId, orgName }`. */
export const createAdmin = async (url, { name = 'North Acres', unitSystem = 'metric' } = {}) => {
  const [api, account] = [clientOf(url), newAccount('Test Admin')];
  await register(api, account);
  const { id: orgId, memberId } = await createOrganisation(api, { name, unitSystem });
  return { ...account, api, orgId, memberId, orgName: name };
};

/** A new member of the admin's organisation, in the same shape. */
export const createMember = async (admin, role, displayName = `Test ${role}`) => {
  const [api, account] = [clientOf(admin.api.baseUrl), newAccount(displayName)];
  const { code } = await createInvite(admin, role);
  await acceptInvite(api, { ...account, code });
  const [{ memberId }] = await listOrganisations(api);
  return { ...account, api, orgId: admin.orgId, memberId, orgName: admin.orgName };
};

/** A person's device without screens: a synced workspace on real SQLite, with `sync()`. */
export const openDevice = async ({ api, orgId, memberId }, options) => {
  const device = await openWorkspace({
    api,
    orgId,
    memberId,
    driver: sqliteDriver(),
    photoFiles: memoryPhotoFiles(),
    ...options,
  });
  device.sync = () => syncOnce(device);
  await device.sync();
  return device;
};
