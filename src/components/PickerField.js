import { StyleSheet } from 'react-native';
import { t } from '../i18n/i18n.js';
import theme from '../themes/theme.js';
import FieldFrame from './FieldFrame.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

/** An outlined field that shows `text` and opens a picker. Give `onClear` if it may be emptied. */
const PickerField = ({
  text,
  placeholder,
  icon = 'chevron-down',
  onPress,
  onClear,
  disabled,
  ...frame
}) => (
  <FieldFrame {...frame}>
    <Touchable
      aria-label={text ? `${frame.label}: ${text}` : frame.label}
      disabled={disabled}
      onPress={onPress}
      style={styles.target}
    >
      <Text color={text ? 'text' : 'muted'} style={styles.text}>
        {text || placeholder}
      </Text>
      {!(onClear && text) && <Icon name={icon} color='muted' />}
    </Touchable>
    {onClear && Boolean(text) && (
      <IconButton
        icon='close'
        color='muted'
        label={t('clear_named', { label: frame.label })}
        onPress={onClear}
      />
    )}
  </FieldFrame>
);

const styles = StyleSheet.create({
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: theme.control - 2,
    paddingHorizontal: 14,
  },
  text: { flex: 1, paddingVertical: theme.space.md },
});

export default PickerField;
