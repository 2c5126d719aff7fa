import { PHOTO_FILES } from './outbox.js';
import { recordFilter } from './recordFilter.js';
import { findRows, LIST, selectRows } from './rows.js';
import { listUnsynced } from './syncItems.js';

/** The newest records of a filter, each with its form `version`, `assetName` and `authorName`. */
export const listRecords = async (db, filter, limit) => {
  const { sql, params } = await recordFilter(db, filter);
  // The page is chosen first, so that a sort never carries answers or names.
  const records = await selectRows(
    db,
    'records',
    `SELECT page.id, templateId, templateVersionId, assetId, authorId, status, capturedAt, batch,
       "values", assets.name AS assetName, members.displayName AS authorName
     FROM records AS page
     LEFT JOIN assets ON assets.id = assetId LEFT JOIN members ON members.id = authorId
     WHERE page.rowid IN (
       SELECT records.rowid FROM records WHERE ${sql} ORDER BY records.capturedAt DESC LIMIT ?)
     ORDER BY capturedAt DESC, page.rowid DESC`,
    [...params, limit],
  );
  const versionIds = [...new Set(records.map(({ templateVersionId }) => templateVersionId))];
  const versions = await findRows(db, 'templateVersions', versionIds);
  const byId = new Map(versions.map((version) => [version.id, version]));
  // A first download can bring a record a moment before its form.
  return records
    .map((record) => ({ ...record, version: byId.get(record.templateVersionId) }))
    .filter(({ version }) => version);
};

/** The answers that a member last submitted on a template, or undefined. */
export const lastAnswers = async (db, authorId, templateId) =>
  (await listRecords(db, { authorId, templateId, status: 'submitted' }, 1))[0]?.values;

/** The `id` and form `name` of a member's latest submitted record, rapid points and archived forms aside. */
export const lastJob = (reader, authorId) =>
  reader.get(
    `SELECT id, (SELECT name FROM templateVersions WHERE id = templateVersionId) AS name
     FROM records WHERE authorId = ? AND deleted = 0 AND status = 'submitted' AND +sessionId IS NULL
       AND +templateId NOT IN (SELECT id FROM templates WHERE archived OR deleted)
     ORDER BY capturedAt DESC LIMIT 1`,
    [authorId],
  );

/** The name and area of each of these assets, in the order given. */
export const assetAreas = (reader, ids) =>
  reader.all(
    `SELECT assets.id, name, areaHa FROM json_each(?) AS chosen
     JOIN assets ON assets.id = chosen.value ORDER BY chosen.key`,
    [JSON.stringify(ids)],
  );

/** `rejected` or `pending` while the server lacks any of these records or their photos; else null. */
export const deliveryOf = async (reader, ids) => {
  const photos = await reader.all(`SELECT id FROM photos WHERE recordId IN ${LIST}`, [
    JSON.stringify(ids),
  ]);
  const [records, files] = [
    await listUnsynced(reader, 'records'),
    await listUnsynced(reader, PHOTO_FILES),
  ];
  const states = [...ids.map((id) => records.get(id)), ...photos.map(({ id }) => files.get(id))];
  return ['rejected', 'pending'].find((state) => states.includes(state)) ?? null;
};
