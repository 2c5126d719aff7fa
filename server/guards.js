import Problem from '../rules/problem.js';
import { isAdmin, isManager } from '../rules/roles.js';
import { findCaller } from './store/sessions.js';

/**
 * Hooks for a route's `onRequest`, so that a stranger's body is never read. They set
 * `request.caller`, and all but `user` set `request.member` from the `orgId` in the path or query.
 */
const createGuards = ({ db, now }) => {
  const orgIdOf = ({ params, query }) =>
    String(params.orgId ?? query.orgId ?? '').replaceAll('\0', '');

  const user = async (request) => {
    const [, token = ''] = /^Bearer (.+)$/.exec(request.headers.authorization) ?? [];
    request.caller = await findCaller(db, token, orgIdOf(request), now());
    if (!request.caller) throw new Problem('signed_out');
  };

  const memberWho = (allowed) => async (request) => {
    await user(request);
    const { memberId: id, role } = request.caller;
    if (!id) throw new Problem('not_a_member');
    request.member = { id, role, orgId: orgIdOf(request) };
    if (!allowed(request.member)) throw new Problem('not_allowed');
  };

  return {
    user,
    member: memberWho(() => true),
    manager: memberWho(isManager),
    admin: memberWho(isAdmin),
  };
};

export default createGuards;
