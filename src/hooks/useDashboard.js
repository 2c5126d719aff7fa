import { keepPreviousData } from '@tanstack/react-query';
import { readDashboard } from '../models/dashboard.js';
import { countRecords } from '../models/recordCounts.js';
import { FILTER_TABLES } from '../models/recordFilter.js';
import { nameFilter } from '../services/export/filterName.js';
import { useMe } from './useMembers.js';
import { useLocalQuery } from './useWorkspace.js';

const TABLES = [
  ...FILTER_TABLES,
  'templates',
  'workOrders',
  'timeEntries',
  'equipment',
  'dailyWeather',
];

/** A filter's figures and its `name`. The last ones stay on show while the next load. */
export const useDashboard = (filter) => {
  const me = useMe();
  const read = async (db) => ({
    ...(await readDashboard(db, filter, me)),
    name: await nameFilter(db, filter),
  });
  return useLocalQuery(['dashboard', filter, me.role], TABLES, read, {
    placeholderData: keepPreviousData,
  }).data;
};

/** A filter's submitted records by category; undefined while they are counted. */
export const useRecordCounts = (filter) =>
  useLocalQuery(['recordCounts', filter], FILTER_TABLES, (db) => countRecords(db, filter)).data;
