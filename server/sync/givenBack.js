// After a restore, devices give back the rows that the backup lacks, other people's among them.
import { idFrom } from '../../rules/ids.js';
import { isManager } from '../../rules/roles.js';
import { uuid } from '../../rules/tables/define.js';
import { anyoneOn, deviceOf } from './editors.js';

const GIVE_BACK_MS = 30 * 24 * 60 * 60 * 1000;

/**
 * Whether a new row may name another author, or a member since lost. The server cannot tell it from
 * a forgery, so it takes one only from a manager, and only for a while after the restore.
 */
export const isGivenBack = ({ store: { org }, member, stored, row, now }) =>
  !stored &&
  isManager(member) &&
  row.updatedAt < (org.restoredAt ?? '') &&
  now < Date.parse(org.restoredAt) + GIVE_BACK_MS;

/** The editor to tell if a pushed row's content loses: the device that wrote it, whichever sent it. */
export const writerOf = (org, row, editor) => {
  const isRelayed = org.restoredAt && deviceOf(editor) && deviceOf(editor) !== row.deviceId;
  return isRelayed && uuid.safeParse(row.deviceId).success ? anyoneOn(row.deviceId) : editor;
};

/** Notes in a record's history, as an edit with no changes, who gave it back for its author. */
export const noteGivenBack = (ledger, record, { member, now }) => {
  const editedAt = new Date(now).toISOString();
  const { id: recordId, orgId, deleted, deletionId } = record;
  const row = {
    id: idFrom(recordId, ledger.org.epoch),
    orgId,
    updatedAt: editedAt,
    deviceId: 'server',
    deleted,
    deletionId,
    recordId,
    authorId: member.id,
    editedAt,
    changes: [],
  };
  return ledger.put('recordEdits', row, { editedAt, editor: '', receipts: '{}' });
};
