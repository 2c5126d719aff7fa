import { isManager } from '../../rules/roles.js';
import { LIST, selectRows } from './rows.js';

const ASSIGNED = 'EXISTS (SELECT 1 FROM json_each(w.assigneeMemberIds) WHERE value = ?)';

/**
 * A WHERE clause over `workOrders w` for `{ viewer, statuses, assigneeId, assetIds }`.
 * A worker's device may hold other work, from before a change of role, so the viewer limits it too.
 */
export const workCondition = ({ viewer, statuses, assigneeId, assetIds }) => {
  const terms = [
    viewer && !isManager(viewer) && [ASSIGNED, viewer.id],
    assigneeId && [ASSIGNED, assigneeId],
    statuses && [`w.status IN ${LIST}`, JSON.stringify(statuses)],
    assetIds && [`w.assetId IN ${LIST}`, JSON.stringify(assetIds)],
  ].filter(Boolean);
  return {
    sql: ['w.deleted = 0', ...terms.map(([sql]) => sql)].join(' AND '),
    params: terms.map(([, param]) => param),
  };
};

/** Work with its `assetName`: what is still to do first, by due date and priority; then the rest, newest first. */
export const listWork = (reader, filter) => {
  const { sql, params } = workCondition(filter);
  return selectRows(
    reader,
    'workOrders',
    `SELECT w.id, w.kind, w.title, w.status, w.priority, w.dueDate, w.assigneeMemberIds,
       w.equipmentIds, a.name AS assetName
     FROM workOrders w LEFT JOIN assets a ON a.id = w.assetId WHERE ${sql}
     ORDER BY iif(w.status IN ('done', 'cancelled'), w.updatedAt, 'z') DESC, w.dueDate NULLS LAST,
       w.priority <> 'high', w.priority = 'low', w.title COLLATE NOCASE`,
    params,
  );
};

/**
 * Moves work to In progress on this device only. The server does the same when the time entry
 * arrives, so a timer started offline never overwrites a manager's edit of the work.
 */
export const showAsBegun = async (tx, id) => {
  await tx.run("UPDATE workOrders SET status = 'inProgress' WHERE id = ?", [id]);
  tx.touch('workOrders');
};
