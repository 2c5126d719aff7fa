import Problem from '../../../rules/problem.js';
import { endingAt, stopAllButLatest } from '../../../rules/timers.js';
import { mayRead } from '../audience.js';

const checkAssigned = async ({ row, member, store }) => {
  const order = await store.entry('workOrders', row.workOrderId);
  // Hours worked before a reassignment reached the device still count.
  if (!mayRead(member, order) && !order.pastAudience.includes(member.id))
    throw new Problem('not_allowed');
};

/** Gives the row as it stands once the member has one timer, and stops any other. */
const keepOneTimer = async (row, store) => {
  const entries = await store.where('timeEntries', 'memberId', row.memberId);
  const running = entries.filter(({ id, end }) => !end && id !== row.id);
  const stopped = stopAllButLatest([...running, row]);
  for (const { id, end, minutes } of stopped) {
    if (id !== row.id) await store.amend('timeEntries', id, { end, minutes });
  }
  return stopped.find(({ id }) => id === row.id) ?? row;
};

/**
 * Time goes on work that is, or was, the member's, and moves it from Open to In progress. Minutes
 * follow from the start and end. Of two running timers, the earlier stops where the later starts.
 */
const timeEntries = async (change) => {
  const { row, store, changed } = change;
  if (row.end && row.end < row.start)
    throw new Problem('invalid', { fields: { end: 'work_end_before_start' } });
  if (changed('workOrderId')) {
    await checkAssigned(change);
    const { id, status } = await store.get('workOrders', row.workOrderId);
    if (status === 'open') await store.amend('workOrders', id, { status: 'inProgress' });
  }
  if (row.end) return { ...row, ...endingAt(row, row.end) };
  return row.deleted ? row : keepOneTimer({ ...row, minutes: null }, store);
};

export default timeEntries;
