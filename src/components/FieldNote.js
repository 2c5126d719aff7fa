import { StyleSheet, View } from 'react-native';
import theme from '../themes/theme.js';
import Icon from './Icon.js';
import Text from './Text.js';

/** The line under an input: its error, or else its warning, or else its hint. */
const FieldNote = ({ id, error, warning, hint }) => {
  if (!error && !warning && !hint) return null;
  const color = (error && 'action') || (warning && 'warning') || 'muted';
  return (
    <View id={id} role={error ? 'alert' : undefined} style={styles.note}>
      {color !== 'muted' && (
        <Icon name={error ? 'alert-circle' : 'alert'} color={color} size={18} />
      )}
      <Text variant='small' color={color} style={styles.words}>
        {error || warning || hint}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: theme.space.xs, marginTop: theme.space.xs },
  words: { flex: 1 },
});

export default FieldNote;
