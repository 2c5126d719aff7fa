import moment from 'moment';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import DatePicker from 'react-native-date-picker';
import { formatDate, formatDateTime } from '../i18n/format.js';
import { currentLocale, t } from '../i18n/i18n.js';
import Button from './Button.js';
import PickerField from './PickerField.js';
import Sheet from './Sheet.js';

/** A calendar date as `YYYY-MM-DD` or, `withTime`, a UTC instant shown in local time. Blank is null. */
const DateField = ({ value, onChange, withTime, clearable = true, ...field }) => {
  const [picked, setPicked] = useState(null);
  const close = () => setPicked(null);
  const accept = () => {
    close();
    onChange(
      withTime
        ? moment(picked).startOf('minute').toISOString()
        : moment(picked).format('YYYY-MM-DD'),
    );
  };
  return (
    <>
      <PickerField
        {...field}
        icon='calendar'
        text={withTime ? formatDateTime(value) : formatDate(value)}
        onPress={() => setPicked(moment(value ?? undefined).toDate())}
        onClear={clearable ? () => onChange(null) : undefined}
      />
      {picked && (
        // Inline in the app's own sheet: the library's modal mode is patched out (see patches/).
        <Sheet
          title={field.label}
          onClose={close}
          footer={<Button label={t('done')} onPress={accept} />}
        >
          <DatePicker
            date={picked}
            onDateChange={setPicked}
            mode={withTime ? 'datetime' : 'date'}
            locale={currentLocale()}
            theme='light'
            style={styles.wheels}
          />
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });

export default DateField;
