import { checkPlacement } from '../../rules/hierarchy.js';
import Problem from '../../rules/problem.js';
import { listLeftBehind } from '../models/assets.js';
import { findRow } from '../models/rows.js';

/** Saves an asset within a transaction, once its parent is known to exist and to take it. */
export const placeAsset = async (tx, asset) => {
  const parent = asset.parentId ? await findRow(tx, 'assets', asset.parentId) : null;
  if (asset.parentId && (!parent || parent.deleted)) throw new Problem('parent_gone');
  checkPlacement(asset, parent);
  return tx.save('assets', asset);
};

/** Makes an asset that has no shape, such as a farm. */
export const createAsset = (workspace, { name, level, parentId = null }) =>
  workspace.write((tx) => placeAsset(tx, { name, level, parentId }));

/** Gives an asset a new name. */
export const renameAsset = (workspace, { id, name }) =>
  workspace.write((tx) => tx.save('assets', { id, name }));

// Old records hang on the fields that this one replaced. Left behind, they would count for the
// old farm and be deleted with it.
const bringPredecessors = async (tx, id, parentId) => {
  for (const old of await listLeftBehind(tx, id)) {
    await tx.save('assets', { id: old.id, parentId });
    await bringPredecessors(tx, old.id, parentId);
  }
};

/** Puts an asset, with all below it, under another parent or at the top. */
export const moveAsset = (workspace, { id, level, parentId }) =>
  workspace.write(async (tx) => {
    await placeAsset(tx, { id, level, parentId });
    await bringPredecessors(tx, id, parentId);
  });
