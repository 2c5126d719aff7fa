// Seasons are never stored in synced rows. Triggers note which records and assets have changed, by
// an edit or by sync, and the readers call `refreshSeasons` first. So every device that holds the
// same records holds the same seasons, in whatever order the records came.
import { factReader } from '../../rules/seasons/facts.js';
import { createLineage } from '../../rules/seasons/lineage.js';
import { deriveSeasons } from '../../rules/seasons/seasons.js';
import { decodeRow, findRows, LIST, selectRows } from './rows.js';

// Short transactions, so that a first download's backlog never holds up a save.
const RECORDS_AT_ONCE = 1000;
const FIELDS_AT_ONCE = 100;

const memories = new WeakMap();

const memoryOf = (db) => {
  if (!memories.has(db)) memories.set(db, { lineage: null, readers: new Map() });
  return memories.get(db);
};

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

const readAssets = async (tx, memory) => {
  const stale = await tx.all('SELECT DISTINCT id FROM staleAssets');
  if (memory.lineage && !stale.length) return;
  const columns = 'id, parentId, level, areaHa, successorIds, deleted';
  memory.lineage = createLineage(await selectRows(tx, 'assets', `SELECT ${columns} FROM assets`));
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
const NEXT_RECORDS = `
  SELECT staleRecords.rowid AS entry, staleRecords.id, templateVersionId
  FROM staleRecords LEFT JOIN records ON records.id = staleRecords.id
  WHERE records.id IS NULL OR templateVersionId IN (SELECT id FROM templateVersions)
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

const indexRecords = async (tx, memory) => {
  await readAssets(tx, memory);
  const stale = await tx.all(NEXT_RECORDS);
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

const indexFields = async (tx, { lineage }) => {
  const stale = await tx.all(`SELECT id FROM staleFields LIMIT ${FIELDS_AT_ONCE}`);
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

const ANY_STALE = `SELECT 1 WHERE EXISTS (SELECT 1 FROM staleRecords)
  OR EXISTS (SELECT 1 FROM staleAssets) OR EXISTS (SELECT 1 FROM staleFields)`;

/** Brings the derived tables up to date with the records. With nothing changed it costs one query. */
export const refreshSeasons = async (db) => {
  const memory = memoryOf(db);
  const step = async (tx) => (await indexRecords(tx, memory)) || indexFields(tx, memory);
  let more = await db.get(ANY_STALE);
  while (more) more = await db.transaction(step);
};

/** How the organisation's assets descend from one another, as of now. */
export const readLineage = async (db) => {
  const memory = memoryOf(db);
  await refreshSeasons(db);
  if (!memory.lineage) await db.transaction((tx) => readAssets(tx, memory));
  return memory.lineage;
};
