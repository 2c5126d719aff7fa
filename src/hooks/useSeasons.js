import { keepPreviousData, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { listReentry } from '../models/recordFacts.js';
import { refreshSeasons } from '../models/seasonIndex.js';
import {
  listHarvestYears,
  listSeasons,
  listTimeline,
  readCrops,
  SEASON_TABLES,
  seasonOfRecord,
} from '../models/seasons.js';
import { summariseSeasons } from '../services/seasons.js';
import { suggestAnswers } from '../services/suggestions.js';
import { searchTraceable, trace } from '../services/trace.js';
import { useLocalQuery, useWorkspace } from './useWorkspace.js';

const REENTRY_CHECK_MS = 20_000;
const REENTRY_FIRST_DAYS = 14;
const STEADY = { placeholderData: keepPreviousData };

// Each of these is undefined while it loads.
const useDerived = (key, read, options) => useLocalQuery(key, SEASON_TABLES, read, options).data;

/** The seasons of an asset's field, newest first. */
export const useSeasons = (assetId) =>
  useDerived(['seasons', assetId], (db) => (assetId ? listSeasons(db, { assetId }) : []));

export const useHarvestYears = () => useDerived(['harvestYears'], listHarvestYears);

/** A season with its totals, or null if its records have gone. */
export const useSeason = (id) =>
  useDerived(['season', id], async (db) => (await summariseSeasons(db, [id]))[0]);

export const useTimeline = (seasonId, limit) =>
  useDerived(['timeline', seasonId, limit], (db) => listTimeline(db, seasonId, limit), STEADY);

export const useRecordSeasons = (recordId) =>
  useDerived(['recordSeasons', recordId], (db) => seasonOfRecord(db, recordId));

/**
 * A Map from each field with a standing crop to the crop's name, or null unless it is `wanted`.
 * Either way the season index is kept up to date, so that no other screen need wait for it.
 */
export const useCrops = (wanted) =>
  useDerived(['crops', wanted], wanted ? readCrops : refreshSeasons);

/** What is under a re-entry interval now: `{ assetId, clearsAt, recordId }`. It follows the clock. */
export const useReentryList = () => {
  const { now, memberId } = useWorkspace();
  const queryClient = useQueryClient();
  const read = async (db) => {
    // After a first download, the latest sprays are marked while the older ones are being read.
    const key = [memberId, 'reentry'];
    if (!queryClient.getQueryData(key)) {
      queryClient.setQueryData(key, await listReentry(db, now(), REENTRY_FIRST_DAYS));
    }
    return listReentry(db, now());
  };
  const clock = { staleTime: 0, refetchInterval: REENTRY_CHECK_MS };
  return useDerived(['reentry'], read, clock);
};

/** A Map from each asset under a re-entry interval to the instant that it clears. */
export const useReentry = () => {
  const closed = useReentryList();
  return useMemo(
    () => closed && new Map(closed.map(({ assetId, clearsAt }) => [assetId, clearsAt])),
    [closed],
  );
};

/** Earlier answers that match what is typed. Saving a draft changes none, so they watch no table. */
export const useSuggestions = (field, siblings, typed) =>
  useLocalQuery(
    ['suggestions', field, siblings.map(({ key }) => key), typed],
    [],
    (db) => suggestAnswers(db, { field, siblings, typed }),
    { ...STEADY, gcTime: 0 },
  ).data;

export const useTraceSearch = (text, limit) =>
  useDerived(['traceSearch', text, limit], (db) => searchTraceable(db, text, limit), STEADY);

export const useTrace = ({ kind, key }, limit) =>
  useDerived(['trace', kind, key, limit], (db) => trace(db, { kind, key }, limit), STEADY);
