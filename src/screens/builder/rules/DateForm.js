import { useState } from 'react';
import { onDate } from '../../../../rules/forms/build.js';
import Button from '../../../components/Button.js';
import DateField from '../../../components/DateField.js';
import { t } from '../../../i18n/i18n.js';

/** A fixed date. */
const DateForm = ({ current, onChoose }) => {
  const [date, setDate] = useState(current?.date ?? null);
  return (
    <>
      <DateField label={t('field_type_date')} value={date} onChange={setDate} />
      <Button label={t('builder_use')} disabled={!date} onPress={() => onChoose(onDate(date))} />
    </>
  );
};

export default DateForm;
