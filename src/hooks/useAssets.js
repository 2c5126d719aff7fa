import { findAssets, listAssets, listBelow, parentChain } from '../models/assets.js';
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

/** The current assets with these ids. The last answer stands while the next is read. */
export const useAssetsById = (ids) =>
  useLocalQuery(['assetsById', ids], ['assets'], (db) => findAssets(db, ids), {
    placeholderData: (last) => last,
  }).data;

/** The current assets below one; undefined while they load. */
export const useAssetsBelow = (id) =>
  useLocalQuery(['assetsBelow', id], ['assets'], (db) => listBelow(db, id)).data;
