import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon.js';
import Text from '../../components/Text.js';
import Touchable from '../../components/Touchable.js';
import theme from '../../themes/theme.js';

/** A grid of `{ icon, label, onPress }`, two across on a phone, so that a long menu is seen at once. */
const Tiles = ({ tiles }) => (
  <View style={styles.grid}>
    {tiles.map(({ icon, label, onPress }) => (
      <Touchable key={label} style={styles.tile} onPress={onPress}>
        <Icon name={icon} size={22} />
        <Text variant='smallStrong' style={styles.label}>
          {label}
        </Text>
      </Touchable>
    ))}
  </View>
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.sm },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: theme.withText(140),
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm,
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.xs,
    borderRadius: theme.radius,
    backgroundColor: theme.colors.tint,
  },
  label: { flex: 1 },
});

export default Tiles;
