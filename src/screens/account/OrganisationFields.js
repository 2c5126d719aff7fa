import { UNIT_SYSTEMS } from '../../../rules/tables/people.js';
import Bound from '../../components/Bound.js';
import Chips from '../../components/Chips.js';
import { t } from '../../i18n/i18n.js';

/** An organisation's name and units, in a form. */
const OrganisationFields = ({ control, onSubmit }) => (
  <>
    <Bound
      control={control}
      name='name'
      label={t('organisation_name')}
      onSubmitEditing={onSubmit}
    />
    <Bound
      as={Chips}
      control={control}
      name='unitSystem'
      label={t('units')}
      hint={t('units_hint')}
      options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`units_${value}`) }))}
    />
  </>
);

export default OrganisationFields;
