import Problem from '../../rules/problem.js';
import { endingAt, isOpen, nextStatuses } from '../../rules/timers.js';
import { findRow } from '../models/rows.js';
import { listTimeEntries, runningTimers } from '../models/timeEntries.js';
import { showAsBegun } from '../models/workOrders.js';

const instantOf = ({ now }) => new Date(now()).toISOString();

const findWork = async (tx, id) => {
  const order = await findRow(tx, 'workOrders', id);
  if (!order || order.deleted) throw new Problem('work_gone');
  return order;
};

const stop = (tx, timers, at) =>
  tx.save(
    'timeEntries',
    timers.map((timer) => ({ id: timer.id, ...endingAt(timer, at) })),
  );

const addEntry = async (tx, order, entry) => {
  if (order.status === 'open') await showAsBegun(tx, order.id);
  return tx.save('timeEntries', { ...entry, workOrderId: order.id });
};

/** Creates an action item or work order, or changes the one with this `id`. */
export const saveWorkOrder = (workspace, order) =>
  workspace.write((tx) =>
    tx.save(
      'workOrders',
      order.id ? order : { kind: 'workOrder', ...order, createdBy: workspace.memberId },
    ),
  );

/** Finishes, cancels or reopens work. Closing it stops the member's own timer on it. */
export const setWorkStatus = (workspace, { id, status }) =>
  workspace.write(async (tx) => {
    const order = await findWork(tx, id);
    const me = await findRow(tx, 'members', workspace.memberId);
    if (!nextStatuses(me, order).includes(status)) throw new Problem('not_allowed');
    const timers = (await runningTimers(tx, me.id)).filter(({ workOrderId }) => workOrderId === id);
    await stop(tx, timers, instantOf(workspace));
    const begun = status === 'open' && (await listTimeEntries(tx, id)).length > 0;
    return tx.save('workOrders', { id, status: begun ? 'inProgress' : status });
  });

/** Starts the member's timer on some work, and stops the one that was running. */
export const startTimer = (workspace, { workOrderId, equipmentId = null }) =>
  workspace.write(async (tx) => {
    const { memberId } = workspace;
    const order = await findWork(tx, workOrderId);
    if (!isOpen(order)) throw new Problem('work_closed');
    const start = instantOf(workspace);
    await stop(tx, await runningTimers(tx, memberId), start);
    return addEntry(tx, order, { memberId, equipmentId, start });
  });

/** Stops the member's timer, and gives the finished entry. */
export const stopTimer = (workspace) =>
  workspace.write(async (tx) => {
    const timers = await runningTimers(tx, workspace.memberId);
    return (await stop(tx, timers, instantOf(workspace)))[0];
  });

/** Adds time from `start` to `end` by hand, or corrects the entry with this `id`. */
export const saveTimeEntry = (workspace, { workOrderId, ...typed }) =>
  workspace.write(async (tx) => {
    const entry = { ...typed, ...endingAt(typed, typed.end) };
    if (entry.id) return tx.save('timeEntries', entry);
    return addEntry(tx, await findWork(tx, workOrderId), {
      memberId: workspace.memberId,
      ...entry,
    });
  });
