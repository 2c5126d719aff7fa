import { mapAnswers, placesOf } from './paths.js';

/** Photos are resized to this many pixels on their longest side: sharp enough to read a label. */
export const LONGEST_SIDE = 1600;
export const QUALITY = 0.8;

/** The type of an image from its first bytes, or null unless it is a JPEG or a PNG. */
export const mimeOf = ([first, second, third]) => {
  if (first === 0xff && second === 0xd8 && third === 0xff) return 'image/jpeg';
  return first === 0x89 && second === 0x50 && third === 0x4e ? 'image/png' : null;
};

/** A Map from the id of each photo in the answers to the path of its field. */
export const photoPaths = (fields, values) =>
  new Map(
    placesOf(fields, values)
      .filter(({ field }) => field.type === 'photo')
      .flatMap(({ path, answer }) => (answer ?? []).map((id) => [id, path])),
  );

/**
 * Lays a record's photo rows over its answers. The rows decide which photos there are, because of
 * two offline edits only one's answers survive. `photoIds` are those that belong to no field.
 */
export const placePhotos = (fields, values, photos) => {
  const paths = photoPaths(fields, values);
  const loose = new Set(photos.map(({ id }) => id));
  const placed = mapAnswers(fields, values, ({ field, path, answer }) => {
    if (field.type !== 'photo') return answer;
    const ids = photos
      .filter(({ id, fieldPath }) => (paths.get(id) ?? fieldPath) === path)
      .map(({ id }) => id);
    ids.forEach((id) => loose.delete(id));
    return ids.length ? ids : undefined;
  });
  return { values: placed, photoIds: [...loose] };
};
