import { StyleSheet, View } from 'react-native';
import Touchable from '../../components/Touchable.js';
import theme from '../../themes/theme.js';

/** A row of a SortableList: its drag `handle`, a tappable body, and `trailing` buttons. */
const HandleRow = ({ handle, trailing, tinted, onPress, children }) => (
  <View style={[styles.row, tinted && styles.tinted]}>
    {handle}
    <Touchable style={styles.body} onPress={onPress}>
      {children}
    </Touchable>
    {trailing}
  </View>
);

const styles = StyleSheet.create({
  body: { flex: 1, gap: 2, paddingVertical: 10 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: theme.colors.divider,
  },
  tinted: { backgroundColor: theme.colors.tint },
});

export default HandleRow;
