import { cropKey } from '../../rules/seasons/grains.js';
import { LIST } from './rows.js';
import { readLineage, refreshFields, refreshSeasons } from './seasonIndex.js';

/** The synced tables that seasons are worked out from. */
export const SEASON_TABLES = ['records', 'assets', 'templateVersions'];

const YEAR = /^year:(\d+)$/;

/** The id under which every season of one harvest year is filtered. */
export const yearId = (harvestYear) => `year:${harvestYear}`;

/** Whether a filter's season is a whole harvest year. */
export const isYear = (seasonId) => YEAR.test(seasonId);

/** Brings up to date some seasons, or the whole of a harvest year. A season's id starts with its field's. */
export const refreshChosen = (db, seasonIds) =>
  seasonIds.some(isYear)
    ? refreshSeasons(db)
    : refreshFields(
        db,
        seasonIds.map((id) => id.split(':')[0]),
      );

/** SQL for the ids of a record's seasons: by what it says if it has facts, and else by its time. */
const seasonIdsOf = (record) => `
  SELECT seasonId FROM seasonRecords WHERE recordId = ${record}.id AND member
  UNION ALL
  SELECT seasonId FROM seasonSpans AS span
  WHERE span.assetId = ${record}.assetId
    AND ${record}.capturedAt > since AND ${record}.capturedAt <= until
    AND NOT EXISTS (SELECT 1 FROM recordFacts WHERE recordId = ${record}.id)`;

/** A WHERE term, as `{ sql, params }`, for the records of one season or of a harvest year. */
export const seasonCondition = async (db, seasonId, alias = 'records') => {
  await refreshChosen(db, [seasonId]);
  const theirs = `SELECT 1 FROM (${seasonIdsOf(alias)})`;
  const year = YEAR.exec(seasonId)?.[1];
  if (year) {
    const sql = `EXISTS (${theirs} CROSS JOIN seasons ON seasons.id = seasonId WHERE harvestYear = ?)`;
    return { sql, params: [Number(year)] };
  }
  const sql = `(${alias}.assetId IN (SELECT assetId FROM seasonSpans WHERE seasonId = ?)
    AND EXISTS (${theirs} WHERE seasonId = ?))`;
  return { sql, params: [seasonId, seasonId] };
};

const SEASONS = `SELECT seasons.*, assets.name AS assetName, assets.areaHa
  FROM seasons CROSS JOIN assets ON assets.id = seasons.assetId`;

/** The seasons with these ids, each with its field's name. Refresh first. */
export const findSeasons = (db, ids) =>
  db.all(`${SEASONS} WHERE seasons.id IN ${LIST} ORDER BY assetName, position`, [
    JSON.stringify(ids),
  ]);

/** The seasons of the field that an asset is, lies in or has become, newest first. */
export const listSeasons = async (db, { assetId }) => {
  await refreshFields(db, [assetId]);
  const fieldIds = [...(await readLineage(db)).holdersOf(assetId).keys()];
  return db.all(`${SEASONS} WHERE assetId IN ${LIST} ORDER BY position DESC, assetName`, [
    JSON.stringify(fieldIds),
  ]);
};

/** The harvest years that have a season, newest first. */
export const listHarvestYears = async (db) => {
  await refreshSeasons(db);
  const rows = await db.all(
    `WITH RECURSIVE years (year) AS (
       SELECT max(harvestYear) FROM seasons
       UNION ALL
       SELECT (SELECT max(harvestYear) FROM seasons WHERE harvestYear < year) FROM years WHERE year)
     SELECT year FROM years WHERE year`,
  );
  return rows.map(({ year }) => year);
};

/** The seasons that a record belongs to, each with the `kind` and `day` of the record's event if it has one. */
export const seasonOfRecord = async (db, recordId) => {
  const places = await db.all(
    `SELECT assetId FROM records WHERE id = ? AND assetId IS NOT NULL
     UNION SELECT assetId FROM recordFacts WHERE recordId = ? AND assetId IS NOT NULL
     UNION SELECT assetId FROM seasonRecords CROSS JOIN seasons ON id = seasonId WHERE recordId = ?`,
    [recordId, recordId, recordId],
  );
  await refreshFields(
    db,
    places.map(({ assetId }) => assetId),
  );
  const row = await db.get(
    `SELECT (SELECT json_group_array(seasonId) FROM (${seasonIdsOf('records')})) AS ids,
       event ->> 'kind' AS kind, event ->> 'day' AS day
     FROM records LEFT JOIN recordFacts ON recordId = id WHERE id = ?`,
    [recordId],
  );
  const seasons = row ? await findSeasons(db, JSON.parse(row.ids)) : [];
  return seasons.map((season) => ({ ...season, kind: row.kind, day: row.day }));
};

/** A Map from each field with a standing crop to its name, in one spelling for each crop. */
export const readCrops = async (db) => {
  await refreshSeasons(db);
  const rows = await db.all(
    "SELECT assetId, crop FROM seasons WHERE status = 'growing' AND crop IS NOT NULL ORDER BY position",
  );
  const spellings = [...new Set(rows.map(({ crop }) => crop))].sort();
  const keys = spellings.map(cropKey);
  const usual = new Map(spellings.map((crop, i) => [crop, spellings[keys.indexOf(keys[i])]]));
  return new Map(rows.map(({ assetId, crop }) => [assetId, usual.get(crop)]));
};

/** A season's submitted records, newest first. A rapid session is one entry, with its `count`. */
export const listTimeline = async (db, seasonId, limit) => {
  const { sql, params } = await seasonCondition(db, seasonId);
  return db.all(
    `SELECT entries.*, (SELECT name FROM templateVersions WHERE id = templateVersionId) AS form
     FROM (
       SELECT records.id, records.assetId, sessionId, category, templateVersionId, count(*) AS count,
         event ->> 'day' AS day, max(coalesce(event ->> 'at', capturedAt)) AS at
       FROM records LEFT JOIN recordFacts ON recordId = records.id
       WHERE ${sql} AND deleted = 0 AND status = 'submitted'
       GROUP BY coalesce(sessionId, records.id) ORDER BY at DESC, records.id LIMIT ?) AS entries`,
    [...params, limit],
  );
};
