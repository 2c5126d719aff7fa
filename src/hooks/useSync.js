import { createContext, useContext, useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { countItems, findRejection, listUnsynced, SYNC_TABLES } from '../models/syncItems.js';
import { selectOnline } from '../redux/connection.js';
import { syncStatusChanged, syncStatusCleared } from '../redux/syncStatus.js';
import { createSchedule } from '../services/sync/schedule.js';
import { syncOnce } from '../services/sync/sync.js';
import { useLocalQuery } from './useWorkspace.js';

export const SyncContext = createContext(null);

/** A function that syncs now, and resolves when that round has ended. */
export const useSyncNow = () => useContext(SyncContext);

const createRunner = (workspace, dispatch) => {
  // A round that outlives its workspace must not report into the next one's status.
  let open = false;
  const report = (status) => open && dispatch(syncStatusChanged(status));
  const round = () => syncOnce(workspace, (progress) => report({ progress }));
  const attach = () => {
    open = true;
    return () => {
      open = false;
      dispatch(syncStatusCleared());
    };
  };
  return { ...createSchedule(round, report), attach };
};

/** Keeps a workspace in sync while it is open, and returns its `syncNow`. */
export const useSyncRunner = (workspace) => {
  const dispatch = useDispatch();
  const online = useSelector(selectOnline);
  const runner = useMemo(() => createRunner(workspace, dispatch), [workspace, dispatch]);

  useEffect(() => runner.attach(), [runner]);
  useEffect(() => {
    if (!online) return undefined;
    runner.wake();
    const stop = workspace.db.subscribe((tables) => {
      if (tables.has('localValues:lastStamp')) runner.saved();
    });
    const watch = AppState.addEventListener('change', (state) => {
      if (state === 'active') runner.wake();
      if (state !== 'background') return;
      // A phone goes into the pocket straight after Submit.
      runner.rest();
      runner.syncNow();
    });
    return () => {
      watch.remove();
      stop();
      runner.rest();
    };
  }, [workspace, online, runner]);
  return runner.syncNow;
};

/** A Map from row id to `pending` or `rejected`, for the rows of a table that the server lacks. */
export const useUnsynced = (table) =>
  useLocalQuery(['unsynced', table], SYNC_TABLES, (db) => listUnsynced(db, table)).data;

/** The server's reason for refusing a row, or nothing. */
export const useRejection = (table, id) =>
  useLocalQuery(['rejection', table, id], SYNC_TABLES, (db) => findRejection(db, table, id)).data;

/** How many items the sync sheet has of each kind; undefined while it loads. */
export const useSyncCounts = () => useLocalQuery(['syncCounts'], SYNC_TABLES, countItems).data;

/** How many changes and photos have not reached the server, rejected ones included. */
export const usePendingCount = () => {
  const counts = useSyncCounts();
  return counts ? counts.pending + counts.rejected : 0;
};
