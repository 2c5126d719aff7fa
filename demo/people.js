import { ROLES } from '../rules/roles.js';
import { newToken } from '../server/store/secrets.js';
import {
  acceptInvite,
  createInvite,
  createOrganisation,
  listOrganisations,
  register,
} from '../src/api/accounts.js';
import { clientOf, openHeadless } from '../src/services/headless.js';

/** Makes the organisation and a member of each role. Gives their `devices` by role, and `signIns`. */
const signUpCrew = async (url) => {
  const password = newToken().replace(/\W|_/g, '').slice(0, 12);
  const signIns = ROLES.map((role) => ({ role, email: `${role}@example.org`, password }));
  const devices = {};
  for (const { role, email } of signIns) {
    const api = clientOf(url);
    const account = { email, password, displayName: `Demo ${role}` };
    if (role === 'admin') {
      await register(api, account);
      await createOrganisation(api, { name: 'Demo Farms', unitSystem: 'metric' });
    } else {
      const { code } = await createInvite(devices.admin, role);
      await acceptInvite(api, { ...account, code });
    }
    const [{ id: orgId, memberId }] = await listOrganisations(api);
    devices[role] = await openHeadless({ api, orgId, memberId });
  }
  return { devices, signIns };
};

export default signUpCrew;
