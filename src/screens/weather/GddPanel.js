import Detail from '../../components/Detail.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { useSeasons } from '../../hooks/useSeasons.js';
import { useGdd, useStationOf } from '../../hooks/useWeather.js';
import { formatDate } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import { formatGddTotal, hasDays } from '../../i18n/measures.js';
import GddCard from './GddCard.js';

/** An asset's GDD for the season and, while a crop stands on it, since that was planted. */
const GddPanel = ({ asset }) => {
  const unitSystem = useUnitSystem();
  const stationId = useStationOf(asset.id);
  const crop = useSeasons(asset.id)?.find(
    ({ status, plantedOn }) => status === 'growing' && plantedOn,
  );
  const sincePlanting = useGdd({ stationId: crop && stationId, from: crop?.plantedOn });
  if (stationId === undefined || (!stationId && ['region', 'grower'].includes(asset.level)))
    return null;
  const total = sincePlanting && formatGddTotal(sincePlanting, unitSystem);
  return (
    <GddCard period={{ stationId }}>
      {crop && sincePlanting && (
        <Detail
          label={t('gdd_since_planting', { date: formatDate(crop.plantedOn) })}
          value={
            sincePlanting.daysMissing && hasDays(sincePlanting)
              ? t('gdd_with_missing', { total, count: sincePlanting.daysMissing })
              : total
          }
        />
      )}
    </GddCard>
  );
};

export default GddPanel;
