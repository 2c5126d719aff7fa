import { setImmediate as nextTurn } from 'node:timers/promises';
import { SYNC_LIMITS } from '../../rules/sync.js';
import { applyPushes } from './push.js';

const takeGroup = (waiting) => {
  let rows = 0;
  const end = waiting.findIndex(({ changes }, i) => {
    rows += changes.length;
    return i > 0 && rows > SYNC_LIMITS.pushRows;
  });
  return waiting.splice(0, end < 0 ? waiting.length : end);
};

/**
 * Gives `push(orgId, request)`. An organisation's pushes take turns anyway, so those that arrive
 * together share one commit and one wait for the disk. None is answered before it has committed.
 */
export const createPushQueue = (db) => {
  const queues = new Map();

  const drain = async (orgId, waiting) => {
    while (waiting.length) {
      await nextTurn();
      const group = takeGroup(waiting);
      const outcomes = await applyPushes(db, orgId, group).catch((reason) =>
        group.map(() => ({ reason })),
      );
      outcomes.forEach(({ value, reason }, i) =>
        reason ? group[i].reject(reason) : group[i].resolve(value),
      );
    }
    queues.delete(orgId);
  };

  return (orgId, request) =>
    new Promise((resolve, reject) => {
      const push = { ...request, resolve, reject };
      if (queues.has(orgId)) {
        queues.get(orgId).push(push);
        return;
      }
      queues.set(orgId, [push]);
      drain(orgId, queues.get(orgId));
    });
};
