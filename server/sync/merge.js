import { changedFields, stampAfter } from '../../rules/sync.js';
import { TABLES } from '../../rules/tables/index.js';
import { namesOf } from './editors.js';

const beats = (table, row, entry) => {
  const { milestone } = TABLES[table];
  if (milestone && milestone.reached(row) !== milestone.reached(entry.row)) {
    return milestone.reached(row);
  }
  if (row.updatedAt !== entry.editedAt) return row.updatedAt > entry.editedAt;
  return row.deviceId > entry.row.deviceId;
};

/**
 * What a pushed change makes of a stored entry. Content and tombstone are settled apart, so that a
 * delete or restore from a device that is behind never puts old content back.
 *
 * Gives the merged `row`; whether the change's content was `taken` or `lost`; and whether it was
 * `concurrent`: made without sight of the stored content.
 */
export const merge = ({ table, row, base, edited, restores }, entry, editor) => {
  if (!entry) return { row, taken: true, lost: false, concurrent: false };
  const stored = entry.row;
  const concurrent = !namesOf(editor).includes(entry.editor) && entry.editedAt > (base ?? '');
  const differs = edited && changedFields(table, row, stored).length > 0;
  const taken = differs && (!concurrent || beats(table, row, entry));
  const { deleted, deletionId } =
    stored.deleted && !restores.includes(stored.deletionId) ? stored : row;
  const outcome = { taken, lost: differs && !taken, concurrent };
  if (!taken && deleted === stored.deleted && deletionId === stored.deletionId) {
    return { ...outcome, row: stored };
  }
  // A row's stamps only rise, so that a stamp names one version of it.
  const updatedAt = row.updatedAt > stored.updatedAt ? row.updatedAt : stampAfter(stored.updatedAt);
  return { ...outcome, row: { ...(taken ? row : stored), updatedAt, deleted, deletionId } };
};
