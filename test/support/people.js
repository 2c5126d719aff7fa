import { newId } from '../../rules/ids.js';
import {
  acceptInvite,
  createInvite,
  createOrganisation,
  listOrganisations,
  register,
} from '../../src/api/accounts.js';
import { clientOf, openHeadless } from '../../src/services/headless.js';
import memoryPhotoFiles from './photoFiles.js';

export const PASSWORD = 'rain-on-barley';

export { clientOf };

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

/** A person's device without screens, which keeps its photos in memory. */
export const openDevice = (person, options) =>
  openHeadless(person, { photoFiles: memoryPhotoFiles(), ...options });
