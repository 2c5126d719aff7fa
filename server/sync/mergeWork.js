import { isManager } from '../../rules/roles.js';
import { changedFields } from '../../rules/sync.js';
import { isOpen } from '../../rules/timers.js';
import { anyoneOn, deviceOf } from './editors.js';
import { merge } from './merge.js';

/**
 * `merge` for a work order, whose status is settled apart from the rest: finishing work and editing
 * its notes are no conflict. The entry's receipts keep `status`, `{ at, by }` of its last change.
 *
 * Also gives that `status` anew, whether the change was `statusOnly` and so leaves the rest its
 * editor's, and the editor whose status it `displaced` unseen.
 */
export const mergeWork = (change, entry, { member, editor }) => {
  const { row: sent, base, edited } = change;
  // With no base, as after a restore, there is no telling what the sender had seen.
  if (!entry || !base || !edited) return merge(change, entry, editor);
  const stored = entry.row;
  const { status: last } = JSON.parse(entry.receipts);
  const missed = last?.at > base && last.by !== editor;
  // Someone who has not seen the work closed cannot be reopening it.
  const status = missed && isOpen(sent) && !isOpen(stored) ? stored.status : sent.status;
  const moves = status !== stored.status;
  const statusOnly =
    !isManager(member) || changedFields('workOrders', sent, stored).every((f) => f === 'status');
  if (statusOnly && moves && missed && sent.updatedAt < last.at) return { row: stored, lost: true };

  const { updatedAt, deviceId, deleted, deletionId } = sent;
  const merged = merge(
    statusOnly
      ? {
          ...change,
          base: stored.updatedAt,
          row: { ...stored, status, updatedAt, deviceId, deleted, deletionId },
        }
      : { ...change, row: { ...sent, status } },
    entry,
    editor,
  );
  if (!moves || !merged.taken) return { ...merged, statusOnly };
  // By device, so that the notice goes only to someone who may still read the work.
  const displaced = missed ? anyoneOn(deviceOf(last.by)) : null;
  return { ...merged, statusOnly, displaced, status: { at: merged.row.updatedAt, by: editor } };
};
