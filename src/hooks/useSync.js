import { createContext, useContext, useEffect, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectOnline } from '../redux/connection.js';
import { syncStatusChanged } from '../redux/syncStatus.js';
import { syncOnce } from '../services/sync/sync.js';
import { useLocalQuery } from './useWorkspace.js';

export const SyncContext = createContext(null);

/** A function that syncs now, and resolves when that round has ended. */
export const useSyncNow = () => useContext(SyncContext);

const createSyncNow = (workspace, dispatch) => {
  let last = Promise.resolve();
  const round = async () => {
    dispatch(syncStatusChanged({ running: true }));
    const problem = await syncOnce(workspace).then(
      () => null,
      ({ code, message }) => ({ code, message }),
    );
    dispatch(syncStatusChanged({ running: false, problem }));
  };
  return () => {
    last = last.then(round);
    return last;
  };
};

/** Keeps a workspace in sync while it is open, and returns its `syncNow`. */
export const useSyncRunner = (workspace) => {
  const dispatch = useDispatch();
  const online = useSelector(selectOnline);
  const syncNow = useMemo(() => createSyncNow(workspace, dispatch), [workspace, dispatch]);

  useEffect(() => {
    if (!online) return undefined;
    let timer = setTimeout(syncNow, 0);
    const stop = workspace.db.subscribe((tables) => {
      if (!tables.has('localValues:lastStamp')) return;
      clearTimeout(timer);
      timer = setTimeout(syncNow, 1000);
    });
    return () => {
      clearTimeout(timer);
      stop();
    };
  }, [workspace, online, syncNow]);
  return syncNow;
};

/** A Map from row id to `pending` or `rejected`, for the rows of a table that the server lacks. */
export const useUnsynced = (table) =>
  useLocalQuery(['unsynced', table], ['outbox'], async (db) => {
    const entries = await db.all('SELECT rowId, state FROM outbox WHERE tableName = ?', [table]);
    return new Map(entries.map(({ rowId, state }) => [rowId, state]));
  }).data;
