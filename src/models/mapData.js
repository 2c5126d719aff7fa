// SQLite writes the JSON that the map page reads, so the app itself never parses a shape for it.
import { CURRENT } from './assets.js';
import { LIST } from './rows.js';

/** Every shape's name and bounds as JSON `text`, with the `bbox` and the `types` of them all. */
export const readMapIndex = async (reader) => {
  const { text, types, west, south, east, north } = await reader.get(
    `SELECT json_group_array(json_array(
              id, updatedAt, featureType, name, west, south, east, north)) AS text,
            group_concat(DISTINCT featureType) AS types,
            min(west) AS west, min(south) AS south, max(east) AS east, max(north) AS north
     FROM assets WHERE ${CURRENT} AND west IS NOT NULL`,
  );
  return {
    text,
    types: types?.split(',') ?? [],
    bbox: west === null ? null : [west, south, east, north],
  };
};

/** These assets' geometry, as the text of a JSON object by id. */
export const readOutlines = async (reader, ids) =>
  (
    await reader.get(
      `SELECT '{' || coalesce(group_concat('"' || id || '":' || geometry), '') || '}' AS text
       FROM assets WHERE id IN ${LIST}`,
      [JSON.stringify(ids)],
    )
  ).text;
