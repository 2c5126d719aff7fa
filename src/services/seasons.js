import { plantedHa, totalInputs, totalYield } from '../../rules/seasons/totals.js';
import { worksInSeasons } from '../models/recordFacts.js';
import { refreshSeasons } from '../models/seasonIndex.js';
import { findSeasons } from '../models/seasons.js';

/** Seasons with their `works`, planted `areaHa`, total `inputs` and `harvest`, in the order of the ids. */
export const summariseSeasons = async (db, ids) => {
  await refreshSeasons(db);
  const [seasons, allWorks] = [await findSeasons(db, ids), await worksInSeasons(db, ids)];
  return seasons
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
    .map((season) => {
      const works = allWorks.filter(({ seasonId }) => seasonId === season.id);
      const areaHa = plantedHa(works, season.assetId) ?? season.areaHa;
      const totals = { inputs: totalInputs(works), harvest: totalYield(works, season) };
      return { ...season, ...totals, areaHa, works };
    });
};

/** Moves a record to a season of its field; with no `season`, its date decides again. */
export const moveToSeason = (workspace, { recordId, season }) =>
  workspace.write((tx) =>
    tx.save('records', {
      id: recordId,
      seasonChoice: season
        ? {
            recordId: season.anchorId,
            crop: (season.crop ?? '').slice(0, 200),
            day: season.plantedOn ?? season.harvestedOn ?? `${season.harvestYear}-07-01`,
          }
        : null,
    }),
  );
