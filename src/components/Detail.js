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
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    columnGap: theme.space.md,
  },
  // The label wraps first. Once it is down to this width, the value takes a line of its own.
  label: { flexGrow: 1, flexShrink: 1, flexBasis: theme.withText(64) },
  value: { flexShrink: 1, maxWidth: '100%', textAlign: 'right' },
});

export default Detail;
