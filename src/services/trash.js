import Problem from '../../rules/problem.js';
import { findDeletedParent } from '../models/trash.js';

/** Brings back all that one deletion took, unless it would hang under something still deleted. */
export const restoreDeletion = (workspace, deletionId) =>
  workspace.write(async (tx) => {
    const name = await findDeletedParent(tx, deletionId);
    if (name !== null) throw new Problem('restore_parent_first', { name });
    await tx.restore(deletionId);
  });
