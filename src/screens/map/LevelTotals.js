import Detail from '../../components/Detail.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { formatArea } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';

/** A line for each of `levelTotals`: how many there are, and their area. */
const LevelTotals = ({ totals }) => {
  const unitSystem = useUnitSystem();
  return totals.map(({ level, count, areaHa }) => (
    <Detail
      key={level}
      inline
      label={t(`count_${level}`, { count })}
      value={formatArea(areaHa || null, unitSystem)}
    />
  ));
};

export default LevelTotals;
