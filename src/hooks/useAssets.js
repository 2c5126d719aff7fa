import { listAssets, parentChain } from '../models/assets.js';
import { useLocalQuery } from './useWorkspace.js';

/** Current assets without geometry, of these levels or of all; undefined while they load. */
export const useAssets = (levels) =>
  useLocalQuery(['assets', levels], ['assets'], (db) => listAssets(db, { levels }), {
    structuralSharing: false,
  }).data;

/** The assets above this one, from the top down; undefined while they load. */
export const useParentChain = (id) =>
  useLocalQuery(['parentChain', id], ['assets'], (db) => parentChain(db, id), {
    enabled: Boolean(id),
  }).data;
