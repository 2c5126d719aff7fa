// Counts that would mean reading most records are kept. `recordCounts` has the whole organisation's.
// `assetCounts` has each asset's, in all or in a harvest year, from when they are first asked for
// until a trigger drops them because its records or seasons have changed.
import { subtreeIds } from './assets.js';
import { recordFilter } from './recordFilter.js';
import { LIST } from './rows.js';
import { isYear } from './seasons.js';

const MOST_FIRST = 'GROUP BY 1 ORDER BY 2 DESC, 1';
const IN_ANY_SEASON =
  'SELECT json_group_array(assetId) AS ids FROM (SELECT DISTINCT assetId FROM seasonSpans)';
// For more assets than this, one pass over all records is quicker than looking up theirs.
const MANY_ASSETS = 500;

const keepCounts = async (tx, assetIds, seasonId, { sql, params }) => {
  const { count, ids } = await tx.get(
    `SELECT count(*) AS count, json_group_array(value) AS ids FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM assetCounts WHERE assetId = value AND seasonId = ?)`,
    [assetIds, seasonId],
  );
  if (!count) return;
  await tx.run(
    `INSERT INTO assetCounts
     SELECT assetId, ?, json_group_array(json_array(templateId, category, count)) FROM (
       SELECT assetId, templateId, category, count(*) AS count
       FROM records ${count > MANY_ASSETS ? 'NOT INDEXED' : 'INDEXED BY recordsByAsset'}
       WHERE assetId IN ${LIST} AND ${sql} GROUP BY 1, 2, 3)
     GROUP BY assetId`,
    [seasonId, ids, ...params],
  );
  await tx.run(`INSERT OR IGNORE INTO assetCounts SELECT value, ?, '[]' FROM json_each(?)`, [
    seasonId,
    ids,
  ]);
};

const countByAsset = async (db, { assetId, seasonId, templateId }) => {
  const condition = await recordFilter(db, { seasonId, status: 'submitted' });
  const assetIds = assetId
    ? JSON.stringify(await subtreeIds(db, assetId))
    : (await db.get(IN_ANY_SEASON)).ids;
  return db.transaction(async (tx) => {
    await keepCounts(tx, assetIds, seasonId, condition);
    return tx.all(
      `SELECT kind.value ->> 1 AS category, sum(kind.value ->> 2) AS count
       FROM assetCounts, json_each(counts) AS kind
       WHERE assetId IN ${LIST} AND seasonId = ? AND (? IS NULL OR kind.value ->> 0 = ?) ${MOST_FIRST}`,
      [assetIds, seasonId, templateId, templateId],
    );
  });
};

/** A filter's submitted records as `[{ category, count }]`, most first. */
export const countRecords = async (db, filter) => {
  const { assetId, seasonId, templateId = null, ...others } = filter;
  if (Object.values(others).some(Boolean) || (seasonId && !isYear(seasonId))) {
    const { sql, params } = await recordFilter(db, { ...filter, status: 'submitted' });
    const counting = `SELECT category, count(*) AS count FROM records WHERE ${sql} ${MOST_FIRST}`;
    return db.all(counting, params);
  }
  if (assetId || seasonId)
    return countByAsset(db, { assetId, seasonId: seasonId || '', templateId });
  return db.all(
    `SELECT category, sum(count) AS count FROM recordCounts
     WHERE count > 0 AND templateId = coalesce(?, templateId) ${MOST_FIRST}`,
    [templateId],
  );
};
