import { PHOTO_FILES } from './outbox.js';

/**
 * Those of these hashes whose files nothing on this device needs: no photo of a record, trashed or
 * not, nothing unsent, no kept edit and no unfinished one.
 */
const listNeedlessPhotos = async (reader, hashes) => {
  const rows = await reader.all(
    `WITH unused AS MATERIALIZED (
       SELECT value AS hash FROM json_each(?) WHERE value NOT IN (
         SELECT hash FROM photos
         WHERE NOT deleted
           OR id IN (SELECT rowId FROM outbox WHERE tableName IN ('photos', ?))
           OR EXISTS (SELECT 1 FROM records WHERE records.id = recordId AND records.deleted)))
     SELECT hash FROM unused
     WHERE NOT EXISTS (SELECT 1 FROM keptEdits WHERE instr(copy, hash))
       AND NOT EXISTS (SELECT 1 FROM localValues WHERE instr(value, hash))`,
    [JSON.stringify(hashes), PHOTO_FILES],
  );
  return rows.map(({ hash }) => hash);
};

export default listNeedlessPhotos;
