import moment from 'moment';
import { startingAnswers } from '../../rules/forms/defaults.js';
import { newId } from '../../rules/ids.js';
import Problem from '../../rules/problem.js';
import { needsAsset } from '../../rules/records/areas.js';
import { baseOf, rebaseInput } from '../../rules/records/rebase.js';
import { repeatedAnswers } from '../../rules/records/repeat.js';
import { CURRENT } from '../models/assets.js';
import { readLocalValue, writeLocalValue } from '../models/localValues.js';
import { readRecord } from '../models/recordDetail.js';
import { lastAnswers } from '../models/records.js';
import { findRow } from '../models/rows.js';
import { latestVersion } from '../models/templates.js';
import { checkOwner, editKey } from './records.js';

// An edit that release 1.0.0 left unfinished has no base, so all that differs counts as its own.
const resume = (unsaved, { record, version, photos }) => ({
  ...rebaseInput(version.fields, { base: record, ...unsaved }, record),
  photos: [...(unsaved.photos ?? []), ...photos],
});

const reopen = async ({ db, memberId }, recordId) => {
  const found = await readRecord(db, recordId);
  if (!found) throw new Problem('record_deleted');
  const { record, version, photos } = found;
  await checkOwner(db, memberId, record);
  const submitted = record.status === 'submitted';
  const unsaved = submitted && (await readLocalValue(db, editKey(recordId)));
  return {
    version,
    stored: record,
    editing: submitted,
    restored: Boolean(unsaved),
    input: unsaved ? resume(unsaved, found) : { ...record, photos, base: baseOf(record) },
  };
};

const begin = async ({ db, memberId, now }, { templateId, repeatRecordId, assetIds, position }) => {
  const earlier = repeatRecordId && (await findRow(db, 'records', repeatRecordId));
  const version = await latestVersion(db, earlier?.templateId ?? templateId);
  if (!version) throw new Problem('record_no_form');
  const context = { now: now(), utcOffsetMin: moment(now()).utcOffset(), memberId };
  const values = earlier
    ? repeatedAnswers(version, earlier.values, context)
    : startingAnswers(version.fields, {
        ...context,
        last: await lastAnswers(db, memberId, templateId),
      });
  return {
    version,
    repeatedFrom: earlier?.capturedAt,
    input: {
      id: newId(),
      values,
      capturedAt: new Date(context.now).toISOString(),
      batch: assetIds?.map((assetId) => ({ assetId, areaHa: null })),
      ...(position && { lon: position[0], lat: position[1] }),
    },
  };
};

/**
 * All that Form Fill starts from: the form `version` and the record's `input`, for a new record, a
 * repeat, a draft or an edit. A stored record always opens in the version that it was begun on.
 */
export const openForm = async (workspace, params) => {
  const form = await (params.recordId
    ? reopen(workspace, params.recordId)
    : begin(workspace, params));
  const anyAsset = await workspace.db.get(`SELECT 1 FROM assets WHERE ${CURRENT} LIMIT 1`);
  return { ...form, assetRequired: Boolean(anyAsset) && needsAsset(form.version) };
};

/** Keeps an unfinished edit of a submitted record on this device, or with no `input` drops it. */
export const keepEdit = ({ db }, recordId, input = null) =>
  db.transaction((tx) => writeLocalValue(tx, editKey(recordId), input));
