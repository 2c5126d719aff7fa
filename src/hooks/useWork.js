import { keepPreviousData } from '@tanstack/react-query';
import { subtreeIds } from '../models/assets.js';
import { listTimeEntries, runningTimers } from '../models/timeEntries.js';
import { listWork } from '../models/workOrders.js';
import { useMe } from './useMembers.js';
import { useLocalQuery, useWorkspace } from './useWorkspace.js';

/** The work that this member may see, by `{ statuses, assigneeId, assetId }`; undefined while it loads. */
export const useWork = ({ assetId, ...filter }) => {
  const viewer = useMe();
  const read = async (db) =>
    listWork(db, { ...filter, viewer, assetIds: assetId && (await subtreeIds(db, assetId)) });
  const key = ['work', viewer.role, assetId, filter];
  return useLocalQuery(key, ['workOrders', 'assets'], read, { placeholderData: keepPreviousData })
    .data;
};

/** This member's running timer, or null. */
export const useTimer = () => {
  const { memberId } = useWorkspace();
  const read = async (db) => (await runningTimers(db, memberId))[0];
  return useLocalQuery(['timer'], ['timeEntries', 'workOrders'], read).data;
};

/** The time on a work order; undefined while it loads. */
export const useTimeEntries = (workOrderId) =>
  useLocalQuery(['timeEntries', workOrderId], ['timeEntries', 'members', 'equipment'], (db) =>
    listTimeEntries(db, workOrderId),
  ).data;
