import { useEquipment } from '../../hooks/useEquipment.js';
import { t } from '../../i18n/i18n.js';
import { dotted } from '../assetLook.js';
import SelectField from '../SelectField.js';

const EquipmentAnswer = ({ value, ...input }) => {
  const options = (useEquipment() ?? [])
    .filter(({ id, active }) => active || id === value)
    .map(({ id, name, kind, identifier }) => ({
      value: id,
      label: name,
      detail: dotted(kind, identifier),
    }));
  return (
    <SelectField
      clearable
      {...input}
      {...{ value, options }}
      emptyMessage={t('fill_no_equipment')}
    />
  );
};

export default EquipmentAnswer;
