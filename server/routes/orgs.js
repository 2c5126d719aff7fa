import { inviteInput, memberInput, organisationInput } from '../../rules/accounts.js';
import Problem from '../../rules/problem.js';
import { uuid } from '../../rules/tables/define.js';
import { parseInput } from '../problems.js';
import { createInvite, listInvites, revokeInvite } from '../store/invites.js';
import { changeMember, createOrg, listOrgs } from '../store/members.js';
import { findUser } from '../store/users.js';

const idIn = (text) => {
  if (!uuid.safeParse(text).success) throw new Problem('not_found');
  return text;
};

const orgRoutes = async (app, { db, now, guards }) => {
  const forUsers = { onRequest: guards.user };
  const forAdmins = { onRequest: guards.admin };

  app.get('/orgs', forUsers, ({ caller }) => listOrgs(db, caller.userId));

  app.post('/orgs', forUsers, async ({ body, caller }) => {
    const input = parseInput(organisationInput, body);
    return createOrg(db, await findUser(db, 'id', caller.userId), input, now());
  });

  app.patch('/orgs/:orgId/members/:memberId', forAdmins, ({ body, member, params }) => {
    const change = { ...parseInput(memberInput, body), orgId: member.orgId };
    return changeMember(db, { ...change, memberId: idIn(params.memberId) }, now());
  });

  app.get('/orgs/:orgId/invites', forAdmins, ({ member }) => listInvites(db, member.orgId, now()));

  app.post('/orgs/:orgId/invites', forAdmins, ({ body, member }) =>
    createInvite(db, { ...parseInput(inviteInput, body), orgId: member.orgId }, now()),
  );

  app.delete('/orgs/:orgId/invites/:id', forAdmins, async ({ member, params }) => {
    await revokeInvite(db, member.orgId, idIn(params.id));
    return {};
  });
};

export default orgRoutes;
