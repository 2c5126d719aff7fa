import { keepPreviousData } from '@tanstack/react-query';
import { useEffect } from 'react';
import { showProblem } from '../components/notices.js';
import { FILTER_TABLES } from '../models/recordFilter.js';
import { deliveryOf, lastJob, listRecords } from '../models/records.js';
import { indexRecords } from '../models/recordSearch.js';
import { readRecord, RECORD_TABLES } from '../models/recordDetail.js';
import { SYNC_TABLES } from '../models/syncItems.js';
import { useLocalQuery, useOnShow, useWorkspace } from './useWorkspace.js';

// Long enough for the screen's own reads to go first.
const INDEX_AFTER_MS = 1500;

/** The newest `limit` records of a filter. The last list stays on show while the next one loads. */
export const useRecords = (filter, limit) => {
  const bySync = ['pending', 'rejected'].includes(filter.status);
  return useLocalQuery(
    ['records', filter, limit],
    bySync ? [...FILTER_TABLES, 'outbox'] : FILTER_TABLES,
    (db) => listRecords(db, filter, limit),
    { placeholderData: keepPreviousData },
  ).data;
};

/** One record with all that its page shows: undefined while it loads, null if there is none. */
export const useRecord = (id) =>
  useLocalQuery(['record', id], RECORD_TABLES, (db) => readRecord(db, id)).data;

/** The `{ id, name }` of the record that "Repeat last" would repeat, or null. */
export const useLastJob = () => {
  const { memberId } = useWorkspace();
  return useLocalQuery(['lastJob'], ['records', 'templates'], (db) => lastJob(db, memberId)).data;
};

/** `deliveryOf` for some records. They count as pending until it is known. */
export const useDelivery = (ids) =>
  useLocalQuery(['delivery', ids], SYNC_TABLES, (db) => deliveryOf(db, ids), {
    placeholderData: 'pending',
    gcTime: 0,
  }).data;

/** Indexes records in the background while the screen shows, so that a search need not wait. */
export const useSearchIndexing = () => {
  const { db } = useWorkspace();
  const onShow = useOnShow();
  useEffect(() => {
    let wanted = onShow;
    const timer = setTimeout(
      () => indexRecords(db, () => wanted).catch(showProblem),
      INDEX_AFTER_MS,
    );
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [db, onShow]);
};
