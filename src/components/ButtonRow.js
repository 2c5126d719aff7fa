import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import theme from '../themes/theme.js';

/** Buttons or short fields side by side in equal widths, wrapping when there is no room. */
const ButtonRow = ({ children }) => (
  <View style={styles.row}>
    {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.md },
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: theme.withText(140) },
});

export default ButtonRow;
