import { StyleSheet, View } from 'react-native';
import theme from '../../themes/theme.js';

const HALF_LETTERS = 18;

/** A place in a DetailGrid: half a line if it is given a short `text`, and otherwise a whole one. */
export const DetailCell = ({ text, children }) => (
  <View style={text && text.length <= HALF_LETTERS ? styles.half : styles.whole}>{children}</View>
);

/** Details two to a line where they fit, each in a DetailCell. */
const DetailGrid = ({ children }) => <View style={styles.grid}>{children}</View>;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.md },
  half: { flexGrow: 1, flexBasis: '40%', minWidth: theme.withText(130) },
  whole: { width: '100%' },
});

export default DetailGrid;
