import { dailyGdd } from '../../../rules/gdd.js';
import ListRow from '../../components/ListRow.js';
import SyncBadge from '../../components/SyncBadge.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { useUnsynced } from '../../hooks/useSync.js';
import { formatDate } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import { formatCelsius, formatGdd } from '../../i18n/measures.js';

/** A day's temperatures, and the degree days that they give between the `limits`. */
const DayRow = ({ day, limits, onPress }) => {
  const unitSystem = useUnitSystem();
  return (
    <ListRow
      title={formatDate(day.date)}
      detail={t('weather_range', {
        max: formatCelsius(day.tMaxC, unitSystem),
        min: formatCelsius(day.tMinC, unitSystem),
      })}
      figure={formatGdd(dailyGdd(day, limits), unitSystem, 2)}
      onPress={onPress}
    >
      <SyncBadge state={useUnsynced('dailyWeather')?.get(day.id)} />
    </ListRow>
  );
};

export default DayRow;
