import { StyleSheet, View } from 'react-native';
import Touchable from '../../components/Touchable.js';
import theme from '../../themes/theme.js';
import MoveButtons from './MoveButtons.js';

/**
 * A row of a SortableList: its drag `handle`, a tappable body, and a `trailing` button. With
 * `movingAmong`, the number of rows, up and down buttons take that button's place.
 */
const HandleRow = ({ handle, trailing, tinted, onPress, children, movingAmong, ...move }) => (
  <View style={[styles.row, tinted && styles.tinted]}>
    {handle}
    <Touchable style={styles.body} onPress={onPress}>
      {children}
    </Touchable>
    {movingAmong ? <MoveButtons {...move} count={movingAmong} /> : trailing}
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
