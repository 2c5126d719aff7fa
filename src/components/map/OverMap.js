import { StyleSheet, View } from 'react-native';
import theme from '../../themes/theme.js';
import { TextGrowth } from '../Text.js';

/** A column of notices across the top of a map. Taps between them reach the map. */
const OverMap = ({ children }) => (
  <TextGrowth value={theme.growth.overMap}>
    <View style={styles.column}>{children}</View>
  </TextGrowth>
);

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    top: theme.space.sm,
    left: theme.space.sm,
    right: theme.space.sm,
    maxWidth: theme.withText(440),
    gap: theme.space.sm,
    pointerEvents: 'box-none',
  },
});

export default OverMap;
