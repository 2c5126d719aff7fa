// The steps that bring the season index up to date; seasonIndex.js decides which to take. Each takes
// a transaction and the `memory` of one database: its `lineage`, and `readers` by form version.
import { factReader } from '../../rules/seasons/facts.js';
import { createLineage } from '../../rules/seasons/lineage.js';
import { deriveSeasons } from '../../rules/seasons/seasons.js';
import selectPacked from './packedRows.js';
import { decodeRow, findRows, LIST } from './rows.js';

// Short transactions, so that a first download's backlog never holds up a save.
export const RECORDS_AT_ONCE = 500;
export const FIELDS_AT_ONCE = 100;

const LINEAGE = ['id', 'parentId', 'level', 'areaHa', 'successorIds', 'deleted'];

const insert = async (tx, table, rows) => {
  if (!rows.length) return;
  const columns = rows[0].map((_, i) => `value ->> ${i}`);
  await tx.run(`INSERT OR IGNORE INTO ${table} SELECT ${columns} FROM json_each(?)`, [
    JSON.stringify(rows),
  ]);
};

const markFields = (tx, ids) =>
  insert(
    tx,
    'staleFields',
    [...new Set(ids)].map((id) => [id]),
  );

/** Reads the lineage again if an asset has changed, and marks the fields that this affects. */
export const readAssets = async (tx, memory) => {
  const stale = await tx.all('SELECT DISTINCT id FROM staleAssets');
  if (memory.lineage && !stale.length) return;
  const assets = await selectPacked(tx, LINEAGE, `SELECT ${LINEAGE} FROM assets`);
  memory.lineage = createLineage(assets.map((asset) => decodeRow('assets', asset)));
  await tx.run(
    `INSERT OR IGNORE INTO staleFields SELECT seasons.assetId
     FROM seasonSpans JOIN seasons ON seasons.id = seasonId
     WHERE seasonSpans.assetId IN (SELECT id FROM staleAssets)`,
  );
  if (await tx.get('SELECT 1 FROM recordFacts LIMIT 1')) {
    await markFields(
      tx,
      stale.flatMap(({ id }) => memory.lineage.affectedBy(id)),
    );
  }
  await tx.run('DELETE FROM staleAssets');
};

// A record whose form has not arrived yet stays on the list until it has.
const nextRecords = (among) => `
  SELECT staleRecords.rowid AS entry, staleRecords.id, templateVersionId
  FROM staleRecords LEFT JOIN records ON records.id = staleRecords.id
  WHERE (records.id IS NULL OR templateVersionId IN (SELECT id FROM templateVersions))
    ${among ? `AND staleRecords.rowid IN ${LIST}` : ''}
  LIMIT ${RECORDS_AT_ONCE}`;

const readFacts = async (tx, { readers }, stale) => {
  const versionIds = [...new Set(stale.map(({ templateVersionId }) => templateVersionId))];
  const unread = versionIds.filter((id) => id && !readers.has(id));
  for (const version of await findRows(tx, 'templateVersions', unread)) {
    readers.set(version.id, factReader(version));
  }
  const telling = versionIds.filter((id) => readers.get(id)?.hasMeanings);
  const rows = await tx.all(
    `SELECT id, templateVersionId, assetId, areaHa, capturedAt, utcOffsetMin, seasonChoice, "values"
     FROM records WHERE id IN ${LIST} AND +deleted = 0 AND +status = 'submitted'
       AND (+templateVersionId IN ${LIST} OR seasonChoice IS NOT NULL)`,
    [JSON.stringify(stale.map(({ id }) => id)), JSON.stringify(telling)],
  );
  return rows
    .map((row) => readers.get(row.templateVersionId).read(decodeRow('records', row)))
    .filter(Boolean);
};

/** Reads the next stale records, of any or of some `entries` in their list. Gives whether there were any. */
export const indexRecords = async (tx, memory, entries) => {
  await readAssets(tx, memory);
  const stale = await tx.all(nextRecords(entries), entries ? [JSON.stringify(entries)] : []);
  if (!stale.length) return false;
  const ids = [JSON.stringify(stale.map(({ id }) => id))];
  const facts = await readFacts(tx, memory, stale);
  const before = await tx.all(`SELECT assetId FROM recordFacts WHERE recordId IN ${LIST}`, ids);
  await tx.run(`DELETE FROM recordFacts WHERE recordId IN ${LIST}`, ids);
  await tx.run(`DELETE FROM recordNames WHERE recordId IN ${LIST}`, ids);
  await insert(
    tx,
    'recordFacts',
    facts.map(({ event, detail, clearsAt }) => [event.id, event.assetId, clearsAt, event, detail]),
  );
  await insert(
    tx,
    'recordNames',
    facts.flatMap(({ event, names }) =>
      names.map(({ kind, key, name }) => [kind, key, event.at, event.id, name]),
    ),
  );
  const assetIds = new Set([...before, ...facts.map(({ event }) => event)].map((f) => f.assetId));
  await markFields(
    tx,
    [...assetIds].filter(Boolean).flatMap((id) => [...memory.lineage.holdersOf(id).keys()]),
  );
  await tx.run(`DELETE FROM staleRecords WHERE rowid IN ${LIST}`, [
    JSON.stringify(stale.map(({ entry }) => entry)),
  ]);
  return true;
};

const seasonRow = (season, fieldId, position) => [
  ...[season.id, fieldId, season.first?.id, position, season.status, season.crop, season.variety],
  ...[season.harvestYear, season.plantedOn, season.harvestedOn],
];

/** Works out the seasons of the next stale fields, of any or of some `fieldIds`. Gives whether there were any. */
export const indexFields = async (tx, memory, fieldIds) => {
  await readAssets(tx, memory);
  const { lineage } = memory;
  const stale = await tx.all(
    `SELECT id FROM staleFields ${fieldIds ? `WHERE id IN ${LIST}` : ''} LIMIT ${FIELDS_AT_ONCE}`,
    fieldIds ? [JSON.stringify(fieldIds)] : [],
  );
  if (!stale.length) return false;
  const ids = [JSON.stringify(stale.map(({ id }) => id))];
  const theirs = `seasonId IN (SELECT id FROM seasons WHERE assetId IN ${LIST})`;
  await tx.run(`DELETE FROM seasonRecords WHERE ${theirs}`, ids);
  await tx.run(`DELETE FROM seasonSpans WHERE ${theirs}`, ids);
  await tx.run(`DELETE FROM seasons WHERE assetId IN ${LIST}`, ids);
  await tx.run(`DELETE FROM staleFields WHERE id IN ${LIST}`, ids);

  const fields = stale.map(({ id }) => ({ fieldId: id, sources: lineage.sourcesOf(id) }));
  const found = await tx.all(
    `SELECT assetId, json_group_array(json(event)) AS events FROM recordFacts
     WHERE assetId IN ${LIST} GROUP BY assetId`,
    [JSON.stringify(fields.flatMap(({ sources }) => [...sources.keys()]))],
  );
  const eventsOn = new Map(found.map(({ assetId, events }) => [assetId, JSON.parse(events)]));
  const [seasons, links, spans] = [[], [], []];
  for (const { fieldId, sources } of fields) {
    const events = [...sources.keys()].flatMap((id) => eventsOn.get(id) ?? []);
    if (!events.length) continue;
    deriveSeasons({ fieldId, events, sources, overlap: lineage.overlap }).forEach((season, i) => {
      seasons.push(seasonRow(season, fieldId, i));
      season.links.forEach((link) =>
        links.push([season.id, link.recordId, link.share, link.member]),
      );
      season.spans.forEach((since, id) => spans.push([season.id, id, since, season.until]));
    });
  }
  await insert(tx, 'seasons', seasons);
  await insert(tx, 'seasonRecords', links);
  await insert(tx, 'seasonSpans', spans);
  return true;
};
