import { intervalsOpenOn, totalYield } from '../../../rules/seasons/totals.js';
import { dotted } from '../../components/assetLook.js';
import { formatNumber } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import {
  describeInput,
  describeInterval,
  describeLots,
  describeYield,
  inputName,
} from '../../i18n/seasons.js';

const shareText = ({ share, member }) => {
  if (!member) return t('season_shared');
  if (!share) return t('season_duplicate');
  return share < 0.9995 && t('season_share', { percent: formatNumber(share * 100, 1) });
};

/** What one record adds to a season, as the `lines` and `warnings` of a TimelineRow. */
const workLines = (work, season, unitSystem) => {
  const { event, detail, share } = work;
  const inputs = detail.inputs.map(({ amount, lot, ...input }) => {
    const amounts = amount && share ? [{ ...amount, value: amount.value * share }] : [];
    const { total } = describeInput(input.kind, amounts, { unitSystem });
    return dotted(inputName(input), total, describeLots(lot ? [lot] : []));
  });
  const harvest = totalYield([work], season);
  const applied = season.works.filter((other) => other.event.at <= event.at);
  return {
    lines: [
      ...inputs,
      dotted(harvest && describeYield(harvest, unitSystem).total, describeLots(detail.lots)),
      shareText(work),
    ],
    warnings: [
      work.repeated > 0 && t('season_load_repeated', { count: work.repeated }),
      work.alike > 0 && t('season_load_alike'),
      ...(event.kind === 'harvest'
        ? intervalsOpenOn(applied, event.day).map(describeInterval)
        : []),
    ],
  };
};

export default workLines;
