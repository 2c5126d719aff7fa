import { t } from '../i18n/i18n.js';
import { describeInterval } from '../i18n/seasons.js';
import { findRow } from '../models/rows.js';
import { preHarvestWarnings } from '../services/safety.js';
import { confirm } from './notices.js';

const MOST_LINES = 6;

/** Resolves to whether records may be submitted, asking first if any is a harvest inside an interval. */
const confirmHarvest = async (workspace, records) => {
  const lines = new Set();
  for (const record of records) {
    const warnings = await preHarvestWarnings(workspace, record);
    const asset = warnings.length > 0 && (await findRow(workspace.db, 'assets', record.assetId));
    warnings.forEach((warning) => lines.add(`${asset.name}: ${describeInterval(warning)}`));
  }
  if (!lines.size) return true;
  const more = lines.size > MOST_LINES && t('safety_more', { count: lines.size - MOST_LINES });
  return confirm({
    title: t('safety_too_early'),
    message: [...[...lines].slice(0, MOST_LINES), more].filter(Boolean).join('\n\n'),
    action: t('safety_submit_anyway'),
  });
};

export default confirmHarvest;
