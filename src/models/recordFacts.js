import { DAY_MS } from '../../rules/seasons/days.js';
import { searchKey } from '../../rules/seasons/names.js';
import { LIST } from './rows.js';
import { readLineage, refreshReentry, refreshSeasons } from './seasonIndex.js';

const worksOf = (rows) =>
  rows
    .map((row) => ({ ...row, event: JSON.parse(row.event), detail: JSON.parse(row.detail) }))
    .sort((a, b) => (a.event.at + a.event.id < b.event.at + b.event.id ? -1 : 1));

/** What the records of some seasons say, oldest first: `{ seasonId, event, detail, share, member }`. */
export const worksInSeasons = async (db, seasonIds) =>
  worksOf(
    await db.all(
      `SELECT seasonId, share, member, event, detail
       FROM seasonRecords CROSS JOIN recordFacts USING (recordId) WHERE seasonId IN ${LIST}`,
      [JSON.stringify(seasonIds)],
    ),
  );

/** What the records on some assets say, oldest first: `{ event, detail }`. */
export const worksOnAssets = async (db, assetIds) =>
  worksOf(
    await db.all(`SELECT event, detail FROM recordFacts WHERE assetId IN ${LIST}`, [
      JSON.stringify(assetIds),
    ]),
  );

/**
 * The assets that are under a re-entry interval at an instant: `{ assetId, clearsAt, recordId }`.
 * With `recentDays` it comes sooner after a large download, and may then lack older records' intervals.
 */
export const listReentry = async (db, now, recentDays) => {
  await refreshReentry(db, recentDays && new Date(now - recentDays * DAY_MS).toISOString());
  const rows = await db.all(
    'SELECT recordId, assetId, clearsAt FROM recordFacts WHERE clearsAt > ? ORDER BY clearsAt',
    [new Date(now).toISOString()],
  );
  const lineage = rows.length && (await readLineage(db));
  const closed = new Map();
  for (const { recordId, assetId: treatedId, clearsAt } of rows.filter(({ assetId }) => assetId)) {
    for (const assetId of lineage.closedWith(treatedId)) {
      closed.set(assetId, { assetId, clearsAt, recordId });
    }
  }
  return [...closed.values()];
};

const wordTests = (text) => {
  const params = text.split(/\s+/).map(searchKey).filter(Boolean);
  return { sql: params.map(() => " AND instr(replace(key, '-', ''), ?)").join(''), params };
};

/**
 * The names of these meanings that hold every word of a text, an exact match first and then the most
 * recently used: `{ kind, key, name, at, recordId }`, of the last record to use each.
 */
export const searchNames = async (db, kinds, text, limit) => {
  await refreshSeasons(db);
  const words = wordTests(text);
  // Hopping from key to key in the index reads each name once, however often it was used.
  return db.all(
    `WITH RECURSIVE known (ofKind, key) AS (
       SELECT value, (SELECT min(key) FROM recordNames WHERE kind = value) FROM json_each(?)
       UNION ALL
       SELECT ofKind, (SELECT min(key) FROM recordNames WHERE kind = ofKind AND key > known.key)
       FROM known WHERE key IS NOT NULL),
     found AS (
       SELECT ofKind, key AS ofKey, replace(key, '-', '') = ? AS exact,
         (SELECT max(at) FROM recordNames WHERE kind = ofKind AND key = known.key) AS last
       FROM known WHERE key IS NOT NULL ${words.sql} ORDER BY exact DESC, last DESC LIMIT ?)
     SELECT kind, key, name, at, max(recordId) AS recordId
     FROM found CROSS JOIN recordNames ON kind = ofKind AND key = ofKey AND at = last
     GROUP BY kind, key ORDER BY exact DESC, at DESC`,
    [JSON.stringify(kinds), searchKey(text), ...words.params, limit],
  );
};

/**
 * The uses of a name, newest first, as `{ seasonId, recordId }`: one for each season that it reached,
 * and one for each record that is on no field.
 */
export const listUses = async (db, { kind, key }, limit) => {
  await refreshSeasons(db);
  return db.all(
    `SELECT seasonId, recordId, max(at) AS at FROM (
       SELECT seasonId, recordId, at FROM recordNames LEFT JOIN seasonRecords USING (recordId)
       WHERE kind = ? AND key = ?)
     GROUP BY coalesce(seasonId, recordId) ORDER BY at DESC, seasonId LIMIT ?`,
    [kind, key, limit],
  );
};
