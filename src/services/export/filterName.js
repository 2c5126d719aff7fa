import { t } from '../../i18n/i18n.js';
import { findRow } from '../../models/rows.js';
import { findSeasons } from '../../models/seasons.js';

const seasonName = async (db, seasonId) => {
  const [season] = await findSeasons(db, [seasonId]);
  if (!season) return t('dashboard_year', { year: seasonId.replace('year:', '') });
  return [season.crop, season.harvestYear].filter(Boolean).join(' ');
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
