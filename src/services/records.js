import moment from 'moment';
import { settleAnswers } from '../../rules/forms/record.js';
import { contains } from '../../rules/geometry/hit.js';
import { idFrom, newId } from '../../rules/ids.js';
import Problem from '../../rules/problem.js';
import { changesBetween } from '../../rules/records/changes.js';
import { placePhotos } from '../../rules/records/photos.js';
import { rebaseInput } from '../../rules/records/rebase.js';
import { onPart, shareAnswers } from '../../rules/records/shares.js';
import { editedWeather, mergeWeather } from '../../rules/records/weather.js';
import { ownerWrites } from '../../rules/tables/records.js';
import { readLocalValue, writeLocalValue } from '../models/localValues.js';
import { listPhotos } from '../models/recordDetail.js';
import { assetAreas } from '../models/records.js';
import { findRow } from '../models/rows.js';
import { weatherFor } from '../models/sensors.js';
import planPhotos from './recordPhotos.js';

const GIVEN = 'assetId sessionId pointId lat lon accuracyM capturedAt utcOffsetMin notes'.split(
  ' ',
);
const NO_POSITION = { lat: null, lon: null, accuracyM: null };

/** The key of the local value that holds an unfinished edit of a submitted record. */
export const editKey = (recordId) => `recordEdit:${recordId}`;

/** The key of the local value that says, by field, which of a form's numbers to share out by area. */
export const sharingKey = (templateId) => `sharedAnswers:${templateId}`;

/** Refuses a record that this member may not change. */
export const checkOwner = async (reader, memberId, record) => {
  if (!ownerWrites(await findRow(reader, 'members', memberId), record)) {
    throw new Problem('not_allowed');
  }
};

// A draft deleted while its form is open, as with its field, goes on under a new id.
const findTarget = async (reader, id) => {
  const stored = await findRow(reader, 'records', id);
  if (!stored?.deleted) return { id, stored };
  if (stored.status === 'submitted') throw new Problem('record_deleted');
  return findTarget(reader, idFrom(id, 'continued'));
};

const withPhotos = async (reader, fields, record) => ({
  ...record,
  ...placePhotos(fields, record.values, await listPhotos(reader, record.id)),
});

/** The record that the input describes, laid over the stored one, with its answers still as typed. */
const compose = async (reader, { memberId, now }, form) => {
  const { id, stored } = await findTarget(reader, form.id ?? newId());
  if (stored) await checkOwner(reader, memberId, stored);
  const versionId = stored?.templateVersionId ?? form.templateVersionId;
  const version = await findRow(reader, 'templateVersions', versionId);
  const input =
    form.base && stored?.status === 'submitted'
      ? rebaseInput(version.fields, form, await withPhotos(reader, version.fields, stored))
      : form;
  const given = GIVEN.filter((key) => input[key] !== undefined).map((key) => [key, input[key]]);
  const record = {
    ...NO_POSITION,
    id,
    templateId: version.templateId,
    templateVersionId: version.id,
    category: version.category,
    authorId: memberId,
    assetId: null,
    capturedAt: new Date(now()).toISOString(),
    ...stored,
    ...Object.fromEntries(given),
    values: input.values ?? stored?.values ?? {},
  };
  if (input.utcOffsetMin === undefined && record.capturedAt !== stored?.capturedAt) {
    record.utcOffsetMin = moment(record.capturedAt).utcOffset();
  }
  record.notes = record.notes?.trim() ? record.notes : null;
  const asset = record.assetId && (await findRow(reader, 'assets', record.assetId));
  const keepsArea = stored?.status === 'submitted' && stored.assetId === record.assetId;
  record.areaHa = input.areaHa ?? (keepsArea ? stored.areaHa : (asset?.areaHa ?? null));
  return { input, record, stored, asset, fields: version.fields };
};

const settle = async (reader, workspace, input) => {
  const parts = await compose(reader, workspace, input);
  const { record, stored, asset, fields } = parts;
  if (asset?.deleted) throw new Problem('record_asset_deleted', { name: asset.name });
  const { values, errors } = settleAnswers(fields, record.values, record);
  if (errors.length) {
    const labels = [...new Set(errors.map(({ label }) => label))].join(', ');
    throw new Problem('record_invalid', { errors, labels, assetName: asset?.name });
  }
  const typed = input.weather === undefined ? stored?.weather : input.weather;
  const weather =
    stored?.status === 'submitted'
      ? editedWeather(stored.weather, typed)
      : mergeWeather(asset && (await weatherFor(reader, asset.id, record.capturedAt)), typed);
  // Of several fields, only the one that the user stands in gets the position.
  const elsewhere =
    input.oneOfSeveral &&
    !(record.lat !== null && asset.geometry && contains(asset.geometry, [record.lon, record.lat]));
  Object.assign(record, elsewhere && NO_POSITION, {
    values,
    weather,
    status: 'submitted',
    batch: null,
  });
  return parts;
};

const settleAll = async (reader, workspace, { batch, ...input }) => {
  if (!batch) return [await settle(reader, workspace, input)];
  const version = await findRow(reader, 'templateVersions', input.templateVersionId);
  const assets = await assetAreas(
    reader,
    batch.map(({ assetId }) => assetId),
  );
  const byId = new Map(assets.map((asset) => [asset.id, asset]));
  const places = batch.map(({ assetId, areaHa }) => ({
    assetId,
    name: byId.get(assetId)?.name,
    areaHa: areaHa ?? byId.get(assetId)?.areaHa,
  }));
  const choices = await readLocalValue(reader, sharingKey(version.templateId));
  const answers = shareAnswers(version, input.values, places, choices);
  const all = [];
  for (const [i, { assetId, areaHa }] of batch.entries()) {
    // Ids follow from the form's, so that a second Submit of the same form adds nothing.
    const id = i && input.id ? idFrom(input.id, assetId) : input.id;
    const own = {
      ...onPart(version.fields, answers[i], areaHa),
      id,
      assetId,
      base: null,
      oneOfSeveral: true,
    };
    all.push(await settle(reader, workspace, { ...input, ...own }));
  }
  return all;
};

const store = async (tx, { memberId, now }, { input, record, stored, fields }) => {
  const { photos = [], photoIds = [] } = input;
  const owner = { fields, recordId: record.id, authorId: memberId };
  const plan = await planPhotos(tx, owner, { values: record.values, photos, photoIds });
  const next = { ...record, values: plan.values };
  let changes = null;
  if (stored?.status === 'submitted') {
    const before = await withPhotos(tx, fields, stored);
    const after = { ...next, photoIds: input.photoIds ? plan.photoIds : before.photoIds };
    changes = changesBetween(fields, before, after);
    await writeLocalValue(tx, editKey(stored.id), null);
    if (!changes.length) return stored;
  }
  const saved = await tx.save('records', next);
  await plan.write();
  if (changes) {
    const editedAt = new Date(now()).toISOString();
    await tx.save('recordEdits', { recordId: saved.id, authorId: memberId, editedAt, changes });
  }
  return saved;
};

/** Keeps a form as it stands, with no rule applied. Takes the same input as `submitRecords`. */
export const saveDraft = (workspace, input) =>
  workspace.write(async (tx) => {
    const parts = await compose(tx, workspace, input);
    if (parts.stored?.status === 'submitted') throw new Problem('record_submitted');
    Object.assign(parts.record, parts.asset?.deleted && { assetId: null }, {
      status: 'draft',
      batch: input.batch ?? null,
      weather: mergeWeather(null, input.weather),
    });
    return store(tx, workspace, parts);
  });

/** The records that `submitRecords` would store, for a last look. Nothing is written. */
export const previewRecords = async (workspace, input) =>
  (await settleAll(workspace.db, workspace, input)).map(({ record }) => record);

/**
 * Submits a form: `{ id?, templateVersionId, assetId, values }`, and optionally `lat`, `lon`,
 * `accuracyM`, `capturedAt`, `notes`, typed `weather`, `photos`, `photoIds`, `sessionId`, `pointId`.
 * With a `batch` of `{ assetId, areaHa? }`, each asset gets a record of its own, or none does.
 * The id of a submitted record makes this an edit, which is kept in its history. Given the `base`
 * that `openForm` gave, an edit applies only what differs from that.
 */
export const submitRecords = (workspace, input) =>
  workspace.write(async (tx) => {
    const saved = [];
    for (const parts of await settleAll(tx, workspace, input)) {
      saved.push(await store(tx, workspace, parts));
    }
    return saved;
  });

/** `submitRecords` for one asset. Gives the record. */
export const submitRecord = async (workspace, input) => (await submitRecords(workspace, input))[0];

/** Moves a record to the trash. Gives the id of the deletion, or nothing if it was never saved. */
export const deleteRecord = (workspace, recordId) =>
  workspace.write(async (tx) => {
    const { stored } = await findTarget(tx, recordId);
    if (!stored) return undefined;
    await checkOwner(tx, workspace.memberId, stored);
    return tx.remove('records', [stored.id]);
  });
