import { placesOf } from './paths.js';

const DETAILS = {
  asset: ({ assetId }) => assetId,
  time: ({ capturedAt }) => capturedAt,
  position: ({ lat, lon }) => (lat === null ? null : { lat, lon }),
  weather: ({ weather }) => weather,
  notes: ({ notes }) => notes,
  photos: ({ photoIds }) => (photoIds.length ? photoIds : null),
};

// Keys are sorted, since their order can change on the way through the server.
const textOf = (value) =>
  JSON.stringify(value, (key, part) =>
    part?.constructor === Object ? Object.entries(part).sort(([a], [b]) => (a < b ? -1 : 1)) : part,
  );

/**
 * What an edit changed, as `{ path, from, to }` for answers and `{ detail, from, to }` for the rest.
 * Both records carry `photoIds`, their photos that belong to no field.
 */
export const changesBetween = (fields, before, after) => {
  const rowCount = ({ key }) =>
    Math.max(before.values[key]?.length ?? 0, after.values[key]?.length ?? 0);
  const later = placesOf(fields, after.values, rowCount);
  return [
    ...placesOf(fields, before.values, rowCount).map(({ path, answer }, i) => ({
      path,
      from: answer ?? null,
      to: later[i].answer ?? null,
    })),
    ...Object.entries(DETAILS).map(([detail, read]) => ({
      detail,
      from: read(before),
      to: read(after),
    })),
  ].filter(({ from, to }) => textOf(from) !== textOf(to));
};
