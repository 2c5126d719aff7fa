import { sortByName } from '../../rules/assetTree.js';
import { contains, hits } from '../../rules/geometry/hit.js';
import { growBox } from '../../rules/geometry/plane.js';
import { LEVELS } from '../../rules/tables/assets.js';
import selectPacked from './packedRows.js';
import { LIST, selectRows } from './rows.js';

/** SQL for assets that are neither deleted nor replaced by a split or a merge. */
export const CURRENT = 'deleted = 0 AND successorIds IS NULL';

const LISTED =
  'id, parentId, level, featureType, name, areaHa, lengthM, west, south, east, north'.split(', ');

/** Current assets by name, without geometry. */
export const listAssets = async (reader, { levels = LEVELS } = {}) =>
  sortByName(
    await selectPacked(
      reader,
      LISTED,
      `SELECT ${LISTED} FROM assets WHERE ${CURRENT} AND level IN ${LIST}`,
      [JSON.stringify(levels)],
    ),
  );

/** The current assets with these ids, by name, without geometry. */
export const findAssets = async (reader, ids) =>
  sortByName(
    await reader.all(`SELECT ${LISTED} FROM assets WHERE ${CURRENT} AND id IN ${LIST}`, [
      JSON.stringify(ids),
    ]),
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
  const { ids } = await reader.get(
    `WITH RECURSIVE
       replaced (oldId, newId) AS MATERIALIZED (
         SELECT assets.id, value FROM assets, json_each(successorIds)
         WHERE successorIds IS NOT NULL AND deleted = 0),
       below (assetId) AS (
         SELECT ?
         UNION SELECT id FROM assets JOIN below ON parentId = assetId WHERE deleted = 0
         UNION SELECT oldId FROM replaced JOIN below ON newId = assetId)
     SELECT json_group_array(assetId) AS ids FROM below`,
    [id],
  );
  return JSON.parse(ids);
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

/**
 * The assets under a tap, smallest first. A polygon that the tap only comes near is left out when
 * another holds it, so that a tap beside a fence needs no choice.
 */
export const assetsAt = async (reader, position, toleranceM) => {
  const near = (await assetsInBox(reader, growBox([...position, ...position], toleranceM)))
    .filter(({ geometry }) => hits(geometry, position, toleranceM))
    .sort((a, b) => a.areaHa - b.areaHa);
  const holding = near.filter(({ geometry }) => contains(geometry, position));
  return holding.length ? near.filter((asset) => !asset.areaHa || holding.includes(asset)) : near;
};

const BELOW = `WITH RECURSIVE below (assetId) AS (
  SELECT ? UNION SELECT id FROM assets JOIN below ON parentId = assetId WHERE deleted = 0)`;

/** The current assets below one, by name, without geometry. */
export const listBelow = async (reader, id) =>
  sortByName(
    await selectPacked(
      reader,
      LISTED,
      `${BELOW} SELECT ${LISTED} FROM below JOIN assets ON id = assetId
       WHERE ${CURRENT} AND id != ?`,
      [id, id],
    ),
  );

/** How many `assets`, `records` and `workOrders` would be deleted along with an asset. */
export const countBelow = (reader, id) =>
  reader.get(
    `${BELOW} SELECT
       (SELECT count(*) FROM assets WHERE ${CURRENT} AND id IN below AND id != ?) AS assets,
       (SELECT count(*) FROM records WHERE deleted = 0 AND assetId IN below) AS records,
       (SELECT count(*) FROM workOrders WHERE deleted = 0 AND assetId IN below) AS workOrders`,
    [id, id],
  );

/** The fields that this one was split or merged from, if none of their successors is left beside them. */
export const listLeftBehind = (reader, id) =>
  reader.all(
    `SELECT id FROM assets AS old
     WHERE successorIds IS NOT NULL AND deleted = 0
       AND ? IN (SELECT value FROM json_each(successorIds))
       AND NOT EXISTS (
         SELECT 1 FROM json_each(old.successorIds) JOIN assets ON assets.id = value
         WHERE assets.deleted = 0 AND assets.parentId IS old.parentId)`,
    [id],
  );
