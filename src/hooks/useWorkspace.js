import { NavigationContext } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';
import { findRow } from '../models/rows.js';

export const WorkspaceContext = createContext(null);

/** The open workspace, which services take as their first argument. */
export const useWorkspace = () => useContext(WorkspaceContext);

/** Whether the enclosing screen is the one on show; true outside any screen. */
export const useOnShow = () => {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange) => {
      const stops = ['focus', 'blur'].map((event) => navigation?.addListener(event, onChange));
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
};

/**
 * Reads the local database with `read(db)`, and again after each commit to one of `tables`.
 * A hidden screen waits until it is shown. Further options are react-query's.
 */
export const useLocalQuery = (key, tables, read, { enabled = true, ...options } = {}) => {
  const { db, memberId } = useWorkspace();
  const onShow = useOnShow();
  return useQuery({
    queryKey: [memberId, ...key],
    queryFn: async () => (await read(db)) ?? null,
    meta: { tables },
    throwOnError: true,
    enabled: enabled && onShow,
    ...options,
  });
};

/** One row of a synced table: undefined while it loads, null if there is none. */
export const useRow = (table, id) => {
  const read = (db) => findRow(db, table, id);
  const { data } = useLocalQuery(['row', table, id], [table], read, { enabled: Boolean(id) });
  return id ? data : null;
};

/** A mutation that runs `act(workspace, input)`. A failure is shown to the user. */
export const useAction = (act, options) => {
  const workspace = useWorkspace();
  return useMutation({ mutationFn: (input) => act(workspace, input), ...options });
};
