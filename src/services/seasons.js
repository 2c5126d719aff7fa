import { alikeLoads, withoutRepeats } from '../../rules/seasons/repeats.js';
import { plantedHa, totalInputs, totalYield } from '../../rules/seasons/totals.js';
import { worksInSeasons } from '../models/recordFacts.js';
import { findRows } from '../models/rows.js';
import { findSeasons, refreshChosen } from '../models/seasons.js';

const readAlike = async (db, works) => {
  const ids = alikeLoads(works).flatMap((group) => group.map(({ work }) => work.event.id));
  if (!ids.length) return new Map();
  const records = await findRows(db, 'records', ids);
  const versionIds = records.map(({ templateVersionId }) => templateVersionId);
  const versions = await findRows(db, 'templateVersions', versionIds);
  const fieldsOf = new Map(versions.map(({ id, fields }) => [id, fields]));
  return new Map(
    records.map((record) => [
      record.id,
      { ...record, fields: fieldsOf.get(record.templateVersionId) },
    ]),
  );
};

/** Seasons with their `works`, planted `areaHa`, total `inputs` and `harvest`, in the order of the ids. */
export const summariseSeasons = async (db, ids) => {
  await refreshChosen(db, ids);
  const [seasons, allWorks] = [await findSeasons(db, ids), await worksInSeasons(db, ids)];
  const alike = await readAlike(db, allWorks);
  return seasons
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
    .map((season) => {
      const works = withoutRepeats(
        allWorks.filter(({ seasonId }) => seasonId === season.id),
        alike,
      );
      const areaHa = plantedHa(works, season.assetId) ?? season.areaHa;
      const totals = { inputs: totalInputs(works), harvest: totalYield(works, season) };
      return { ...season, ...totals, areaHa, works };
    });
};

/**
 * Moves a record to a season of its field; with no `season`, its date decides again. A `separate`
 * harvest counts there in full, whichever other it resembles.
 */
export const moveToSeason = (workspace, { recordId, season, separate }) =>
  workspace.write((tx) =>
    tx.save('records', {
      id: recordId,
      seasonChoice: season
        ? {
            recordId: season.anchorId,
            crop: (season.crop ?? '').slice(0, 200),
            day: season.plantedOn ?? season.harvestedOn ?? `${season.harvestYear}-07-01`,
            separate,
          }
        : null,
    }),
  );
