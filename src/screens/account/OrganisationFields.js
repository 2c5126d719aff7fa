import Bound from '../../components/Bound.js';
import { t } from '../../i18n/i18n.js';
import UnitSystemChips from './UnitSystemChips.js';

/** An organisation's name and units, in a form. */
const OrganisationFields = ({ control, onSubmit }) => (
  <>
    <Bound
      control={control}
      name='name'
      label={t('organisation_name')}
      onSubmitEditing={onSubmit}
    />
    <Bound as={UnitSystemChips} control={control} name='unitSystem' />
  </>
);

export default OrganisationFields;
