import { t } from '../../i18n/i18n.js';
import { seasonTitle } from '../../i18n/seasons.js';
import { findRow } from '../../models/rows.js';
import { findSeasons, yearId } from '../../models/seasons.js';

const seasonName = async (db, seasonId) => {
  const [season] = await findSeasons(db, [seasonId]);
  if (!season) return t('season_year', { year: seasonId.replace(yearId(''), '') });
  return seasonTitle(season);
};

/** The names of a filter's asset, template and season; blank for no filter. */
export const nameFilter = async (db, { assetId, templateId, seasonId }) =>
  [
    assetId && (await findRow(db, 'assets', assetId))?.name,
    templateId && (await findRow(db, 'templates', templateId))?.name,
    seasonId && (await seasonName(db, seasonId)),
  ]
    .filter(Boolean)
    .join(' · ');
