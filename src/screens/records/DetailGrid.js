import { StyleSheet, View } from 'react-native';
import theme from '../../themes/theme.js';

// The most letters that fit half a line on a phone, and on a tablet.
const [SHORT, LONG] = [18, 36];

const shareFor = (text) => {
  if (!text || text.length > LONG) return styles.whole;
  return [styles.half, text.length > SHORT && styles.long];
};

/** A place in a DetailGrid: half a line if its `text` fits there, and otherwise a whole one. */
export const DetailCell = ({ text, children }) => <View style={shareFor(text)}>{children}</View>;

/** Details two to a line where they fit, each in a DetailCell. */
const DetailGrid = ({ children }) => <View style={styles.grid}>{children}</View>;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.md },
  half: { flexGrow: 1, flexBasis: '40%', minWidth: theme.withText(130) },
  long: { minWidth: 280 },
  whole: { width: '100%' },
});

export default DetailGrid;
