import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import theme from '../themes/theme.js';

/** The frame of every screen: a `header`, a body clear of the keyboard and safe areas, and a `footer`. */
const Screen = ({ header, footer, children }) => {
  const { left, right, bottom } = useSafeAreaInsets();
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = { paddingLeft: left, paddingRight: right, paddingBottom: aboveTabs ? 0 : bottom };
  return (
    // Android draws edge to edge, so it no longer resizes the window for the keyboard either.
    <KeyboardAvoidingView behavior='padding' style={styles.screen}>
      {header}
      <View style={[styles.body, insets]}>
        <View style={styles.body}>{children}</View>
        {footer && (
          <View style={styles.footer}>
            <View style={styles.footerColumn}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: theme.colors.page },
  body: { flex: 1 },
  footer: { borderTopWidth: 1, borderColor: theme.colors.divider },
  footerColumn: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: theme.contentWidth,
    gap: theme.space.sm,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.md,
  },
});

export default Screen;
