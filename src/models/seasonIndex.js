// Seasons are never stored in synced rows. Triggers and rows.js note which records and assets have
// changed, by an edit or by sync, and the readers call `refreshSeasons` first. So every device that
// holds the same records holds the same seasons, in whatever order the records came.
//
// A first download leaves a backlog that takes many seconds. What concerns one field, or safety, is
// taken out of turn, so that neither waits for the rest.
import { LIST } from './rows.js';
import {
  FIELDS_AT_ONCE,
  indexFields,
  indexRecords,
  readAssets,
  RECORDS_AT_ONCE,
} from './seasonSteps.js';

const memories = new WeakMap();

const memoryOf = (db) => {
  if (!memories.has(db)) {
    memories.set(db, { lineage: null, readers: new Map(), refreshed: Promise.resolve() });
  }
  return memories.get(db);
};

const ANY_STALE = `SELECT 1 WHERE EXISTS (SELECT 1 FROM staleRecords)
  OR EXISTS (SELECT 1 FROM staleAssets) OR EXISTS (SELECT 1 FROM staleFields)`;

const BACKLOG = `SELECT 1 WHERE EXISTS (SELECT 1 FROM staleRecords LIMIT 1 OFFSET ${RECORDS_AT_ONCE})
  OR EXISTS (SELECT 1 FROM staleFields LIMIT 1 OFFSET ${FIELDS_AT_ONCE})`;

/** Brings the derived tables up to date with the records. With nothing changed it costs one query. */
export const refreshSeasons = async (db) => {
  if (!(await db.get(ANY_STALE))) return;
  const memory = memoryOf(db);
  const step = async (tx) => (await indexRecords(tx, memory)) || indexFields(tx, memory);
  const refresh = memory.refreshed.then(async () => {
    while (await db.transaction(step)) if (await db.get(BACKLOG)) await db.idle();
  });
  memory.refreshed = refresh.catch(() => {});
  await refresh;
};

/** How the organisation's assets descend from one another, as of now. */
export const readLineage = async (db) => {
  const memory = memoryOf(db);
  if (!memory.lineage || (await db.get('SELECT 1 FROM staleAssets LIMIT 1'))) {
    await db.transaction((tx) => readAssets(tx, memory));
  }
  return memory.lineage;
};

/** Reads those stale records whose ids a query gives. */
const indexFirst = async (db, idsSql, params) => {
  const found = await db.all(
    `SELECT rowid AS entry FROM staleRecords WHERE id IN (${idsSql})`,
    params,
  );
  for (let at = 0; at < found.length; at += RECORDS_AT_ONCE) {
    const entries = found.slice(at, at + RECORDS_AT_ONCE).map(({ entry }) => entry);
    await db.transaction((tx) => indexRecords(tx, memoryOf(db), entries));
  }
};

/** Brings up to date the seasons of some assets' fields, and the facts of the records on and above those. */
export const refreshFields = async (db, assetIds) => {
  const lineage = await readLineage(db);
  if (!(await db.get(BACKLOG))) {
    await refreshSeasons(db);
    return;
  }
  const fieldIds = assetIds.flatMap((id) => [id, ...lineage.holdersOf(id).keys()]);
  const ground = JSON.stringify(
    fieldIds.flatMap((id) => [...lineage.sourcesOf(id).keys(), ...lineage.above(id)]),
  );
  await indexFirst(
    db,
    `SELECT id FROM records WHERE assetId IN ${LIST}
     UNION ALL SELECT recordId FROM recordFacts WHERE assetId IN ${LIST}`,
    [ground, ground],
  );
  let more = true;
  while (more) more = await db.transaction((tx) => indexFields(tx, memoryOf(db), fieldIds));
};

/** Brings up to date the re-entry intervals of all records, or at least of those captured `since`. */
export const refreshReentry = async (db, since = '') => {
  if (!(await db.get(BACKLOG))) return refreshSeasons(db);
  return indexFirst(
    db,
    `SELECT id FROM records WHERE capturedAt >= ? AND templateId IN (
       SELECT templateId FROM templateVersions WHERE instr(fields, '"reentryInterval"'))
     UNION ALL SELECT recordId FROM recordFacts WHERE clearsAt IS NOT NULL`,
    [since],
  );
};
