import { readLocalValue, writeLocalValue } from './localValues.js';

/** What a query over unfinished shapes watches. */
export const SHAPE_DRAFTS = 'shapeDrafts';

/** One unfinished shape on this device, or null. */
export const readShapeDraft = (reader, id) => readLocalValue(reader, `shapeDraft:${id}`);

/** Keeps an unfinished shape on this device; null drops it. */
export const writeShapeDraft = async (tx, id, draft) => {
  await writeLocalValue(tx, `shapeDraft:${id}`, draft);
  tx.touch(SHAPE_DRAFTS);
};

/** The `{ id, name }` of each unfinished shape, the latest first. */
export const listShapeDrafts = (reader) =>
  reader.all(
    `SELECT value ->> 'id' AS id, value ->> '$.details.draw.names[0]' AS name FROM localValues
     WHERE key GLOB 'shapeDraft:*' ORDER BY rowid DESC`,
  );
