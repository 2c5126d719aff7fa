import { holdsFields } from '../../../rules/edits/details.js';
import { dotted } from '../../components/assetLook.js';
import Detail from '../../components/Detail.js';
import Text from '../../components/Text.js';
import { useUnitSystem } from '../../hooks/useMembers.js';
import { formatArea } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';

const countOf = ({ level, count }) => t(`count_${level}`, { count });

/** Each of `levelTotals` with its area. Those with none, or only their fields' again, share a line. */
const LevelTotals = ({ totals }) => {
  const unitSystem = useUnitSystem();
  const fieldHa = totals.find(({ level }) => level === 'field')?.areaHa;
  const repeatsFields = (total) => holdsFields(total) && Math.abs(total.areaHa - fieldHa) < 1e-6;
  const measured = totals.filter((total) => total.areaHa && !repeatsFields(total));
  const others = dotted(...totals.filter((total) => !measured.includes(total)).map(countOf));
  return (
    <>
      {measured.map((total) => (
        <Detail
          key={total.level}
          inline
          label={countOf(total)}
          value={formatArea(total.areaHa, unitSystem)}
        />
      ))}
      {Boolean(others) && (
        <Text variant='small' color='muted'>
          {others}
        </Text>
      )}
    </>
  );
};

export default LevelTotals;
