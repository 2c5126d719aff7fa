import { useState } from 'react';
import { amount } from '../../../../rules/forms/build.js';
import { unitBeside } from '../../../../rules/forms/building/results.js';
import Button from '../../../components/Button.js';
import NumberField from '../../../components/NumberField.js';
import { useUnitSystem } from '../../../hooks/useMembers.js';
import { t } from '../../../i18n/i18n.js';
import UnitField from '../UnitField.js';
import { useDraft } from '../useDraft.js';

/** A fixed number and its unit. */
const AmountForm = ({ current, beside, onChoose }) => {
  const { fieldOf } = useDraft();
  const unitSystem = useUnitSystem();
  const [value, setValue] = useState(current?.value ?? null);
  const [unit, setUnit] = useState(() =>
    current ? current.unit : beside && unitBeside(beside, fieldOf, unitSystem),
  );
  const ready = Number.isFinite(value);
  const accept = () => ready && onChoose(amount(value, unit));
  return (
    <>
      <NumberField
        autoFocus
        signed
        label={t('field_type_number')}
        value={value}
        onChange={setValue}
        onSubmitEditing={accept}
      />
      <UnitField
        label={t('setting_unit')}
        hint={!beside && t('builder_amount_hint')}
        value={unit}
        onChange={setUnit}
      />
      <Button label={t('builder_use')} disabled={!ready} onPress={accept} />
    </>
  );
};

export default AmountForm;
