import { StyleSheet, View } from 'react-native';
import Icon from '../components/Icon.js';
import Text from '../components/Text.js';
import Touchable from '../components/Touchable.js';
import theme from '../themes/theme.js';

/** The tabs: at the foot of a phone, and a rail at the left of a landscape screen. */
const TabBar = ({ state, descriptors, navigation, insets }) => {
  const rail = descriptors[state.routes[0].key].options.tabBarPosition === 'left';
  const padding = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingTop: rail ? insets.top : 0,
  };
  return (
    <View role='tablist' style={[rail ? styles.rail : styles.bar, padding]}>
      {state.routes.map(({ key, name }, index) => {
        const { title, icon } = descriptors[key].options;
        const current = index === state.index;
        const open = () => {
          navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          if (!current) navigation.navigate(name);
        };
        return (
          <Touchable
            key={key}
            role='tab'
            aria-selected={current}
            onPress={open}
            style={[styles.tab, rail ? styles.railTab : styles.barTab]}
          >
            <View style={[styles.pill, current && styles.current]}>
              <Icon name={current ? icon : `${icon}-outline`} color={current ? 'text' : 'muted'} />
            </View>
            <Text
              variant='tab'
              color={current ? 'text' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={theme.growth.bar}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const edge = { borderColor: theme.colors.divider, backgroundColor: theme.colors.page };

const styles = StyleSheet.create({
  bar: { ...edge, flexDirection: 'row', borderTopWidth: 1 },
  rail: { ...edge, borderRightWidth: 1 },
  tab: { alignItems: 'center', gap: 2 },
  barTab: { flex: 1, paddingVertical: 6 },
  railTab: { flexBasis: 76, flexShrink: 1, minWidth: 84, paddingHorizontal: theme.space.xs },
  pill: { paddingHorizontal: theme.space.lg, paddingVertical: 3, borderRadius: theme.radius },
  current: { backgroundColor: theme.colors.band },
});

export default TabBar;
