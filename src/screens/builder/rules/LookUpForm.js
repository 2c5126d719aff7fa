import { useState } from 'react';
import { titleOf } from '../../../i18n/formSentences.js';
import { lookUp } from '../../../../rules/forms/build.js';
import Button from '../../../components/Button.js';
import NumberField from '../../../components/NumberField.js';
import SelectField from '../../../components/SelectField.js';
import { t } from '../../../i18n/i18n.js';
import UnitField from '../UnitField.js';

/** A number for each option of a choice field, such as each crop's weight per bushel. */
const LookUpForm = ({ current, choices, onChoose }) => {
  const [key, setKey] = useState(current?.key ?? choices[0].key);
  const [unit, setUnit] = useState(current?.unit);
  const [values, setValues] = useState(
    () => new Map(current?.cases.map(({ option, value }) => [option, value])),
  );
  const options = choices.find((field) => field.key === key)?.options ?? [];
  const given = options
    .map((option) => [option, values.get(option) ?? null])
    .filter(([, value]) => value !== null);
  const ready = given.length > 0 && given.every(([, value]) => Number.isFinite(value));
  return (
    <>
      <SelectField
        label={t('builder_depends_on')}
        hint={t('builder_look_up_hint')}
        options={choices.map((field) => ({ value: field.key, label: titleOf(field) }))}
        value={key}
        onChange={setKey}
      />
      <UnitField label={t('setting_unit')} value={unit} onChange={setUnit} />
      {options.map((option) => (
        <NumberField
          key={option}
          signed
          label={option}
          unit={unit}
          value={values.get(option)}
          onChange={(value) => setValues(new Map(values).set(option, value))}
        />
      ))}
      <Button
        label={t('builder_use')}
        disabled={!ready}
        onPress={() => onChoose(lookUp(key, Object.fromEntries(given), unit))}
      />
    </>
  );
};

export default LookUpForm;
