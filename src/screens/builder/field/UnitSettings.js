import { withUnits } from '../../../../rules/forms/building/results.js';
import { t } from '../../../i18n/i18n.js';
import UnitField from '../UnitField.js';
import { useDraft } from '../useDraft.js';

/** A number's unit, and the others that may be picked with each answer. */
const UnitSettings = ({ field }) => {
  const { editField } = useDraft();
  const setUnits = (units) => editField(field.key, (now) => withUnits(now, units));
  const others = field.units ?? [];
  return (
    <>
      <UnitField
        label={t('setting_unit')}
        value={field.unit}
        onChange={(unit) => setUnits([unit, ...others])}
      />
      {field.type === 'number' && Boolean(field.unit) && (
        <UnitField
          multiple
          label={t('setting_units')}
          hint={t('builder_units_hint')}
          value={others}
          onChange={(units) => setUnits([field.unit, ...units])}
        />
      )}
    </>
  );
};

export default UnitSettings;
