import moment from 'moment';
import FieldFrame, { inputStyle } from './FieldFrame.js';

const LOCAL_MINUTE = 'YYYY-MM-DDTHH:mm';
// The input cannot wrap, so large text on a narrow screen would push the minutes out of sight.
const FITS = { fontSize: `min(${inputStyle.fontSize}, 6vw)` };

/** The browser's own date input, with the same values as on a phone. */
const DateField = ({ value, onChange, withTime, clearable = true, ...frame }) => (
  <FieldFrame {...frame}>
    <input
      type={withTime ? 'datetime-local' : 'date'}
      aria-label={frame.label}
      max={withTime ? '9999-12-31T23:59' : '9999-12-31'}
      value={(value && withTime ? moment(value).format(LOCAL_MINUTE) : value) ?? ''}
      onChange={({ target: { value: typed } }) => {
        if (typed) onChange(withTime ? moment(typed, LOCAL_MINUTE).toISOString() : typed);
        else if (clearable) onChange(null);
      }}
      style={{
        ...inputStyle,
        padding: '0 14px',
        border: 0,
        background: 'none',
        ...(withTime && FITS),
      }}
    />
  </FieldFrame>
);

export default DateField;
