import { useState } from 'react';
import { isChosen } from './choices.js';
import OptionSheet from './OptionSheet.js';
import PickerField from './PickerField.js';

/** A field that picks one of `options`, or several if `multiple`, in an OptionSheet. */
const SelectField = ({
  options,
  value,
  onChange,
  multiple,
  clearable,
  create,
  emptyMessage,
  ...field
}) => {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const chosen = options.filter((option) => isChosen(value, option.value, multiple));
  const onCreate = () => {
    close();
    create.onPress();
  };
  return (
    <>
      <PickerField
        {...field}
        text={chosen.map(({ label }) => label).join(', ')}
        onPress={() => setOpen(true)}
        onClear={clearable ? () => onChange(multiple ? [] : null) : undefined}
      />
      {open && (
        <OptionSheet
          {...{ options, value, onChange, multiple, emptyMessage }}
          title={field.label}
          create={create && { ...create, onPress: onCreate }}
          onClose={close}
        />
      )}
    </>
  );
};

export default SelectField;
