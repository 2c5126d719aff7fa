import { keepPreviousData } from '@tanstack/react-query';
import { listPoints, listSessions } from '../models/rapidSessions.js';
import { useLocalQuery } from './useWorkspace.js';

export const useSessions = (limit) =>
  useLocalQuery(
    ['rapidSessions', limit],
    ['rapidSessions', 'records', 'assets'],
    (db) => listSessions(db, limit),
    {
      placeholderData: keepPreviousData,
    },
  ).data;

/** A session's points, each with its record; undefined while they load. */
export const usePoints = (sessionId) =>
  useLocalQuery(['rapidPoints', sessionId], ['rapidPoints', 'records'], (db) =>
    listPoints(db, sessionId),
  ).data;
