import { useState } from 'react';
import NumberField from '../../../components/NumberField.js';
import { t } from '../../../i18n/i18n.js';

/** A number that is stored as it is typed. Unreadable text stays on show, and is stored as blank. */
const NumberSetting = ({ value = null, onChange, ...props }) => {
  const [unreadable, setUnreadable] = useState(false);
  const pending = unreadable && value === null;
  return (
    <NumberField
      signed
      {...props}
      value={pending ? NaN : value}
      hint={pending ? t('invalid_number') : props.hint}
      onChange={(typed) => {
        setUnreadable(Number.isNaN(typed));
        onChange(Number.isNaN(typed) ? null : typed);
      }}
    />
  );
};

export default NumberSetting;
