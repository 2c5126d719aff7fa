import { StyleSheet, View } from 'react-native';
import theme from '../themes/theme.js';
import { isChosen, toggled } from './choices.js';
import FieldNote from './FieldNote.js';
import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

/**
 * A few `{ value, label, icon }` options, each one tap away. A `clearable` choice is emptied by a
 * second tap. `hideLabel` keeps the label for screen readers only.
 */
const Chips = ({
  label,
  hideLabel,
  required,
  options,
  value,
  onChange,
  multiple,
  clearable,
  error,
  warning,
  hint,
}) => (
  <View>
    {!hideLabel && (
      <Text variant='small' color={error ? 'action' : 'muted'} style={styles.label}>
        {required ? `${label} *` : label}
      </Text>
    )}
    <View role={multiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.chips}>
      {options.map((option) => {
        const chosen = isChosen(value, option.value, multiple);
        const single = chosen && clearable ? null : option.value;
        const icon = multiple && chosen ? 'check' : option.icon;
        return (
          <Touchable
            key={String(option.value)}
            role={multiple ? 'checkbox' : 'radio'}
            aria-checked={chosen}
            style={[styles.chip, chosen && styles.chosen]}
            onPress={() => onChange(multiple ? toggled(value, option.value) : single)}
          >
            {icon && <Icon name={icon} size={20} color={chosen ? 'page' : 'text'} />}
            <Text color={chosen ? 'page' : 'text'} style={styles.words}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
    <FieldNote error={error} warning={warning} hint={hint} />
  </View>
);

const styles = StyleSheet.create({
  label: { marginBottom: 6 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: theme.colors.muted,
    borderRadius: theme.radius,
    backgroundColor: theme.colors.page,
  },
  chosen: { borderColor: theme.colors.text, backgroundColor: theme.colors.text },
  words: { flexShrink: 1 },
});

export default Chips;
