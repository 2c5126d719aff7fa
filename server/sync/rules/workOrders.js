import Problem from '../../../rules/problem.js';
import { isManager } from '../../../rules/roles.js';
import { isOpen } from '../../../rules/timers.js';

const statusOnly = ({ status, updatedAt, deviceId, deleted }, stored) => {
  const reopens = !isOpen(stored) && status !== stored.status;
  if (reopens || deleted !== stored.deleted) throw new Problem('not_allowed');
  return { ...stored, status, updatedAt, deviceId };
};

/**
 * A worker moves only the status of their work, and cannot reopen it; the rest of their copy may be
 * days old. Work that has time on it never goes back to Open.
 */
const workOrders = async ({ row: sent, stored, member, store }) => {
  const row = isManager(member) ? sent : statusOnly(sent, stored);
  const stale = stored && row.status === 'open' && stored.status !== 'open';
  const begun = stale && (await store.where('timeEntries', 'workOrderId', row.id)).length > 0;
  return begun ? { ...row, status: 'inProgress' } : row;
};

export default workOrders;
