import { useState } from 'react';
import { Platform } from 'react-native';
import { parseNumber } from '../../rules/numbers.js';
import { decimalMark, formatUnit } from '../i18n/format.js';
import { t } from '../i18n/i18n.js';
import TextField from './TextField.js';

const written = (value) =>
  Number.isFinite(value) ? String(value).replace('.', decimalMark()) : '';

// Only Android's number pad has a minus key.
const SIGNED_KEYS = Platform.select({
  android: 'numeric',
  ios: 'numbers-and-punctuation',
  default: 'default',
});

// react-native-web selects after a timeout, by when a quick first key would be selected and lost.
const SELECT_ON_FOCUS = Platform.select({
  web: { onFocus: ({ target }) => target.select() },
  default: { selectTextOnFocus: true },
});

/**
 * A number typed with either decimal mark. `onChange(value, text)` gives null for a blank and NaN for
 * unreadable text. Set `signed` when the value may be below zero. `initialText` brings back
 * unreadable text that was kept.
 */
const NumberField = ({
  value = null,
  onChange,
  unit,
  signed,
  initialText = null,
  error,
  warning,
  onBlur,
  ...props
}) => {
  const [typed, setTyped] = useState(initialText);
  const [left, setLeft] = useState(false);
  // What was typed stands for as long as it still means the value, so `1.` and `1.50` survive.
  const read = typed === null ? null : parseNumber(typed, decimalMark());
  const current = read && Object.is(read.value, value);
  const unreadable = current && left && Number.isNaN(value) && t('invalid_number');
  const understood = current && read.ambiguous && t('number_read_as', { value: written(value) });
  return (
    <TextField
      keyboardType={signed ? SIGNED_KEYS : 'decimal-pad'}
      // The decimal pad on iOS has no key that closes it, and this gives it a Done bar.
      returnKeyType={Platform.OS === 'ios' ? 'done' : undefined}
      autoCorrect={false}
      {...SELECT_ON_FOCUS}
      suffix={(typeof unit === 'string' ? formatUnit(unit) : unit) || undefined}
      value={current ? typed : written(value)}
      error={unreadable || error}
      warning={understood || warning}
      onChange={(text) => {
        setTyped(text);
        setLeft(false);
        onChange(parseNumber(text, decimalMark()).value, text);
      }}
      onBlur={() => {
        setLeft(true);
        onBlur?.();
      }}
      {...props}
    />
  );
};

export default NumberField;
