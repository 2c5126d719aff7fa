import { idFrom } from '../../rules/ids.js';
import { mapAnswers } from '../../rules/records/paths.js';
import { photoPaths } from '../../rules/records/photos.js';
import { findRows } from '../models/rows.js';

/**
 * Works out a record's photo rows from what its form holds. `photos` are all that the form has seen:
 * one that is no longer used is removed, and one added meanwhile on another device is left alone.
 * A photo that already belongs to another record is copied under an id of its own.
 * Gives the `values` and `photoIds` to store, and `write()` for once the record is saved.
 */
const planPhotos = async (tx, { fields, recordId, authorId }, { values, photos, photoIds }) => {
  const ids = photos.flatMap(({ id }) => [id, idFrom(recordId, id)]);
  const rows = new Map((await findRows(tx, 'photos', ids)).map((row) => [row.id, row]));
  const ownId = (id) =>
    (rows.get(id)?.recordId ?? recordId) === recordId ? id : idFrom(recordId, id);
  const paths = photoPaths(fields, values);
  const [added, dropped] = [[], []];

  for (const { id, hash, mime, takenAt } of photos) {
    const row = rows.get(ownId(id));
    const used = paths.has(id) || photoIds.includes(id);
    const fieldPath = paths.get(id) ?? null;
    if (used && !row)
      added.push({ id: ownId(id), recordId, authorId, fieldPath, hash, mime, takenAt });
    if (!used && row && !row.deleted) dropped.push(row.id);
  }
  return {
    values: mapAnswers(fields, values, ({ field, answer }) =>
      field.type === 'photo' ? answer?.map(ownId) : answer,
    ),
    photoIds: photoIds.map(ownId),
    write: async () => {
      await tx.save('photos', added);
      await tx.remove('photos', dropped);
    },
  };
};

export default planPhotos;
