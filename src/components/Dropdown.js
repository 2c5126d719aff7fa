import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import PickerSelect from 'react-native-picker-select';
import { t } from '../i18n/i18n.js';
import theme from '../themes/theme.js';
import FieldFrame, { inputStyle } from './FieldFrame.js';
import Icon from './Icon.js';

const NO_PLACEHOLDER = {};

/** The system's own picker, for a setting that always has one of a few `{ value, label }` options. */
const Dropdown = ({ options, value, onChange, ...frame }) => {
  const choose = (chosen) => chosen !== value && onChange(chosen);
  // iOS's wheel reports each option that it passes, so the choice counts only once it is put away.
  const [turnedTo, setTurnedTo] = useState(null);
  const turn = (option) => setTurnedTo(option === value ? null : option);
  const onDismiss = () => {
    setTurnedTo(null);
    choose(turnedTo ?? value);
  };
  return (
    <FieldFrame {...frame}>
      <View style={styles.fill}>
        <PickerSelect
          items={options}
          value={turnedTo ?? value}
          onValueChange={Platform.OS === 'ios' ? turn : choose}
          modalProps={{ onDismiss }}
          fixAndroidTouchableBug
          placeholder={NO_PLACEHOLDER}
          doneText={t('done')}
          useNativeAndroidPickerStyle={false}
          pickerProps={{ accessibilityLabel: frame.label }}
          touchableWrapperProps={{ accessibilityLabel: frame.label }}
          style={PICKER_STYLES}
        />
      </View>
      <Icon name='chevron-down' color='muted' style={styles.chevron} />
    </FieldFrame>
  );
};

const input = { ...inputStyle, flex: undefined };

const PICKER_STYLES = {
  inputIOS: input,
  inputIOSContainer: { pointerEvents: 'none' },
  inputAndroid: input,
  inputWeb: {
    ...input,
    outlineWidth: undefined,
    outlineStyle: undefined,
    appearance: 'none',
    borderWidth: 0,
    backgroundColor: 'transparent',
  },
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  chevron: { position: 'absolute', right: theme.space.md, pointerEvents: 'none' },
});

export default Dropdown;
