import { UNIT_SYSTEMS } from '../../../rules/tables/people.js';
import Chips from '../../components/Chips.js';
import { t } from '../../i18n/i18n.js';

const UnitSystemChips = (props) => (
  <Chips
    label={t('units')}
    hint={t('units_hint')}
    options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`units_${value}`) }))}
    {...props}
  />
);

export default UnitSystemChips;
