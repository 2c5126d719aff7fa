import { factReader } from '../../rules/seasons/facts.js';
import { deriveSeasons } from '../../rules/seasons/seasons.js';
import { intervalsOpenOn } from '../../rules/seasons/totals.js';
import { worksOnAssets } from '../models/recordFacts.js';
import { findRow } from '../models/rows.js';
import { readLineage, refreshFields } from '../models/seasonIndex.js';

/** The works that would be in a harvest's season on a field, were the harvest submitted. */
const worksBefore = async (db, lineage, fieldId, harvest) => {
  const sources = lineage.sourcesOf(fieldId);
  const stored = await worksOnAssets(db, [...sources.keys()]);
  const works = stored.filter(({ event }) => event.id !== harvest.id);
  const events = [...works.map(({ event }) => event), harvest];
  const ids = deriveSeasons({ fieldId, events, sources, overlap: lineage.overlap })
    .map(({ links }) => links.map(({ recordId }) => recordId))
    .find((recordIds) => recordIds.includes(harvest.id));
  return works.filter(
    ({ event }) => ids.includes(event.id) && lineage.overlap(event.assetId, harvest.assetId),
  );
};

/**
 * The pre-harvest intervals that a record would break, the latest to clear first:
 * `{ recordId, product, appliedOn, clearsOn }`. None unless the record is a harvest.
 */
export const preHarvestWarnings = async ({ db, now }, record) => {
  if (!record.assetId) return [];
  const version = await findRow(db, 'templateVersions', record.templateVersionId);
  const capturedAt = record.capturedAt ?? new Date(now()).toISOString();
  const harvest = factReader(version).read({
    ...record,
    id: record.id ?? 'new',
    utcOffsetMin: record.utcOffsetMin ?? -new Date(capturedAt).getTimezoneOffset(),
    capturedAt,
  })?.event;
  if (harvest?.kind !== 'harvest') return [];

  await refreshFields(db, [record.assetId]);
  const lineage = await readLineage(db);
  // Work recorded on a whole farm is in no field's season, but its intervals hold there all the same.
  const fieldIds = [...lineage.holdersOf(record.assetId).keys()];
  const works = await worksOnAssets(
    db,
    fieldIds.flatMap((id) => lineage.above(id).slice(1)),
  );
  for (const id of fieldIds) works.push(...(await worksBefore(db, lineage, id, harvest)));
  const once = new Map(works.map((work) => [work.event.id, work]));
  return intervalsOpenOn([...once.values()], harvest.day);
};
