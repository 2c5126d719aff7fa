/** Signs in with an email and password. */
export const signIn = (api, input) => api.obtainTokens('/auth/login', input);

/** Creates an account and signs in. */
export const register = (api, input) => api.obtainTokens('/auth/register', input);

/** Joins by invite code with a new or existing account, and signs in. */
export const acceptInvite = (api, input) => api.obtainTokens('/auth/invite/accept', input);

/** Changes the user's own password. */
export const changePassword = (api, data) =>
  api.request({ method: 'POST', url: '/auth/password', data });

/** The user's organisations, each with their member id and role. */
export const listOrganisations = (api) => api.request({ url: '/orgs' });

/** Creates an organisation with the user as its admin. */
export const createOrganisation = (api, data) =>
  api.request({ method: 'POST', url: '/orgs', data });

/** Joins an organisation by invite code while signed in. */
export const joinOrganisation = (api, data) =>
  api.request({ method: 'POST', url: '/orgs/join', data });

/** Changes a member's role, or ends or restores their access. */
export const changeMember = ({ api, orgId }, memberId, data) =>
  api.request({ method: 'PATCH', url: `/orgs/${orgId}/members/${memberId}`, data });

/** The organisation's unused invites. */
export const listInvites = ({ api, orgId }) => api.request({ url: `/orgs/${orgId}/invites` });

/** Makes a single-use invite code for a role. */
export const createInvite = ({ api, orgId }, role) =>
  api.request({ method: 'POST', url: `/orgs/${orgId}/invites`, data: { role } });

/** Withdraws an invite. */
export const revokeInvite = ({ api, orgId }, id) =>
  api.request({ method: 'DELETE', url: `/orgs/${orgId}/invites/${id}` });
