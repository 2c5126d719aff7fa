import { placePhotos } from '../../rules/records/photos.js';
import { findRow, LIST, selectRows } from './rows.js';

const NAME_COLUMNS = { assets: 'name', equipment: 'name', sensors: 'name', members: 'displayName' };
const NAMED = Object.keys(NAME_COLUMNS);

/** The tables that `readRecord` reads. */
export const RECORD_TABLES = ['records', 'templateVersions', 'photos', 'recordEdits', ...NAMED];

/** A Map from id to name for each asset, machine, sensor and member that `data` mentions. */
export const namesIn = async (reader, data) => {
  const ids = JSON.stringify(JSON.stringify(data).match(/[0-9a-f-]{36}/g) ?? []);
  const rows = await reader.all(
    NAMED.map(
      (table) => `SELECT id, ${NAME_COLUMNS[table]} AS name FROM ${table} WHERE id IN ${LIST}`,
    ).join(' UNION ALL '),
    NAMED.map(() => ids),
  );
  return new Map(rows.map(({ id, name }) => [id, name]));
};

const rowsUnder = (reader, table, recordId, order) =>
  selectRows(
    reader,
    table,
    `SELECT * FROM ${table} WHERE recordId = ? AND deleted = 0 ORDER BY ${order}`,
    [recordId],
  );

/** A record's photos, oldest first. */
export const listPhotos = (reader, recordId) =>
  rowsUnder(reader, 'photos', recordId, 'takenAt, id');

/**
 * A record with its form `version`, `photos`, `edits` (newest first) and the `names` of what they
 * mention. `record.photoIds` are the photos that belong to no field. Null if deleted or unknown.
 */
export const readRecord = async (reader, id) => {
  const stored = await findRow(reader, 'records', id);
  const version = stored && (await findRow(reader, 'templateVersions', stored.templateVersionId));
  if (!version || stored.deleted) return null;
  const photos = await listPhotos(reader, id);
  const edits = await rowsUnder(reader, 'recordEdits', id, 'editedAt DESC, rowid DESC');
  const record = { ...stored, ...placePhotos(version.fields, stored.values, photos) };
  return { record, version, photos, edits, names: await namesIn(reader, [record, edits]) };
};
