import { contains } from '../../rules/geometry/hit.js';
import { LEVELS } from '../../rules/tables/assets.js';
import { LIST, selectRows } from './rows.js';

/** SQL for assets that are neither deleted nor replaced by a split or a merge. */
export const CURRENT = 'deleted = 0 AND successorIds IS NULL';

const LISTED = 'id, parentId, level, featureType, name, areaHa, lengthM, west, south, east, north';

/** Current assets by name, without geometry. */
export const listAssets = (reader, { levels = LEVELS } = {}) =>
  reader.all(
    `SELECT ${LISTED} FROM assets WHERE ${CURRENT} AND level IN ${LIST}
     ORDER BY name COLLATE NOCASE`,
    [JSON.stringify(levels)],
  );

/** The assets above this one, from the top down, without geometry. */
export const parentChain = (reader, id) =>
  reader.all(
    `WITH RECURSIVE chain (assetId, height) AS (
       SELECT parentId, 1 FROM assets WHERE id = ?
       UNION ALL
       SELECT parentId, height + 1 FROM assets JOIN chain ON id = assetId
       WHERE height < ${LEVELS.length})
     SELECT ${LISTED}, stationId FROM chain JOIN assets ON id = assetId ORDER BY height DESC`,
    [id],
  );

/**
 * The ids whose records count for an asset: itself, all below it, and the fields that any of
 * those were split or merged from.
 */
export const subtreeIds = async (reader, id) => {
  const rows = await reader.all(
    `WITH RECURSIVE
       replaced (oldId, newId) AS MATERIALIZED (
         SELECT assets.id, value FROM assets, json_each(successorIds)
         WHERE successorIds IS NOT NULL AND deleted = 0),
       below (assetId) AS (
         SELECT ?
         UNION SELECT id FROM assets JOIN below ON parentId = assetId WHERE deleted = 0
         UNION SELECT oldId FROM replaced JOIN below ON newId = assetId)
     SELECT assetId FROM below`,
    [id],
  );
  return rows.map(({ assetId }) => assetId);
};

/** The current assets, whole, whose bounds touch `[west, south, east, north]`. */
export const assetsInBox = (reader, [west, south, east, north]) =>
  selectRows(
    reader,
    'assets',
    `SELECT * FROM assets
     WHERE ${CURRENT} AND west <= ? AND east >= ? AND south <= ? AND north >= ?`,
    [east, west, north, south],
  );

/** The field that holds a position, the smallest if several do, or null. */
export const fieldAt = async (reader, position) =>
  (await assetsInBox(reader, [...position, ...position]))
    .filter(({ level, geometry }) => level === 'field' && contains(geometry, position))
    .sort((a, b) => a.areaHa - b.areaHa)[0] ?? null;
