import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import useKeyboardRoom from '../hooks/useKeyboardRoom.js';
import theme from '../themes/theme.js';
import { TextGrowth } from './Text.js';

/** The frame of every screen: a `header`, a body clear of the keyboard and safe areas, and a `footer`. */
const Screen = ({ header, footer, children }) => {
  const { covered, cramped, insets, onLayout } = useKeyboardRoom();
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const padding = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: covered + (aboveTabs ? 0 : insets.bottom),
  };
  return (
    <View testID='screen' style={styles.screen} onLayout={onLayout}>
      {header}
      <View style={[styles.body, padding]}>
        <View style={styles.body}>{children}</View>
        {footer && (
          <View style={[styles.footer, cramped && styles.hidden]}>
            <View style={styles.footerColumn}>
              <TextGrowth value={theme.growth.overMap}>{footer}</TextGrowth>
            </View>
          </View>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: theme.colors.page },
  body: { flex: 1 },
  footer: { borderTopWidth: 1, borderColor: theme.colors.divider },
  hidden: { display: 'none' },
  footerColumn: {
    ...theme.column,
    gap: theme.space.sm,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.md,
  },
});

export default Screen;
