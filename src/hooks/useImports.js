import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { matchDrafts } from '../../rules/shapeFiles/matches.js';
import { listShapedAssets } from '../models/imports.js';
import { useLocalQuery } from './useWorkspace.js';

/** The ids of the drafts that are already on the map, as keys of a Map. `paused` keeps the last answer. */
export const useMatches = (drafts, paused = false) => {
  const { data: assets } = useLocalQuery(['shapedAssets'], ['assets'], listShapedAssets, {
    enabled: drafts.length > 0 && !paused,
  });
  return useMemo(() => matchDrafts(drafts, assets ?? []), [drafts, assets]);
};

/**
 * One long job at a time. `run(work)` calls `work({ onProgress, signal })` and gives its result, or
 * undefined if it failed, which sets `error`, or was cancelled. Leaving the screen cancels it.
 */
export const useJob = () => {
  const running = useRef(null);
  const [progress, setProgress] = useState(null);
  const [error, setError] = useState(null);
  const cancel = useCallback(() => running.current?.abort(), []);
  useEffect(() => cancel, [cancel]);

  const run = useCallback(async (work) => {
    if (running.current) return undefined;
    running.current = new AbortController();
    setError(null);
    setProgress(0);
    try {
      return await work({ onProgress: setProgress, signal: running.current.signal });
    } catch (failure) {
      if (failure.code !== 'cancelled') setError(failure);
      return undefined;
    } finally {
      running.current = null;
      setProgress(null);
    }
  }, []);
  return { run, cancel, busy: progress !== null, progress, error };
};
