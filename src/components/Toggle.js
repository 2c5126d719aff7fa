import { StyleSheet, View } from 'react-native';
import theme from '../themes/theme.js';
import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

/** An on/off setting whose whole row is the target, since a bare switch is too small for a glove. */
const Toggle = ({ label, hint, value, onChange, disabled }) => (
  <Touchable
    role='switch'
    aria-checked={Boolean(value)}
    disabled={disabled}
    style={styles.row}
    onPress={() => onChange(!value)}
  >
    <View style={styles.words}>
      <Text>{label}</Text>
      {Boolean(hint) && (
        <Text variant='small' color='muted'>
          {hint}
        </Text>
      )}
    </View>
    <Icon
      name={value ? 'toggle-switch' : 'toggle-switch-off-outline'}
      color={value ? 'success' : 'muted'}
      size={48}
    />
  </Touchable>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.space.md },
  words: { flex: 1 },
});

export default Toggle;
