import { StyleSheet, View } from 'react-native';
import theme from '../themes/theme.js';
import Text from './Text.js';

/** A small muted label over its value, or `inline` beside it as in a card of totals. */
const Detail = ({ label, value, inline, children }) => (
  <View style={inline ? styles.inline : styles.stacked}>
    <Text variant='small' color='muted' style={inline && styles.label}>
      {label}
    </Text>
    {children ?? (
      <Text variant={inline ? 'strong' : 'body'} style={inline && styles.value}>
        {value === 0 ? 0 : value || '–'}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({
  stacked: { gap: 2 },
  inline: { flexDirection: 'row', alignItems: 'baseline', gap: theme.space.md },
  label: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1, textAlign: 'right' },
});

export default Detail;
