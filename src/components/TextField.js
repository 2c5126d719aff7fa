import { useId, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { t } from '../i18n/i18n.js';
import theme from '../themes/theme.js';
import enterKey from './enterKey.js';
import FieldFrame, { inputStyle } from './FieldFrame.js';
import IconButton from './IconButton.js';
import Text from './Text.js';

/** An outlined text input. `suffix` is a unit or a control at its right; other props are TextInput's. */
const TextField = ({
  label,
  required,
  error,
  warning,
  hint,
  value,
  onChange,
  onFocus,
  onBlur,
  suffix,
  secret,
  ...props
}) => {
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const noteId = useId();
  return (
    <FieldFrame {...{ label, required, error, warning, hint, focused, noteId }}>
      <TextInput
        aria-label={label}
        aria-required={required}
        aria-describedby={error || warning || hint ? noteId : undefined}
        aria-invalid={Boolean(error)}
        maxFontSizeMultiplier={2}
        placeholderTextColor={theme.colors.muted}
        secureTextEntry={secret && !revealed}
        value={value ?? ''}
        onChangeText={onChange}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        style={[inputStyle, props.multiline && styles.multiline]}
        {...(secret && { autoCapitalize: 'none', autoCorrect: false })}
        {...enterKey}
        {...props}
      />
      {typeof suffix === 'string' ? (
        <Text color='muted' style={styles.unit}>
          {suffix}
        </Text>
      ) : (
        suffix
      )}
      {secret && (
        <IconButton
          icon={revealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(revealed ? 'hide_password' : 'show_password')}
          color='muted'
          onPress={() => setRevealed(!revealed)}
        />
      )}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  multiline: { minHeight: 96, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
  unit: { paddingRight: 14 },
});

export default TextField;
