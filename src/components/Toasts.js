import { useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import theme from '../themes/theme.js';
import Icon from './Icon.js';
import Text from './Text.js';

const toast = (icon, backgroundColor) => {
  const render = ({ text1, isVisible, hide, props: { action } }) =>
    isVisible && (
      <View role='alert' style={[styles.toast, { backgroundColor }]}>
        <Icon name={icon} color='page' />
        <Text color='page' maxFontSizeMultiplier={theme.growth.bar} style={styles.message}>
          {text1}
        </Text>
        {action && (
          <Pressable
            role='button'
            style={styles.action}
            onPress={() => {
              hide();
              action.onPress();
            }}
          >
            <Text variant='strong' color='band' maxFontSizeMultiplier={theme.growth.bar}>
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    );
  return render;
};

const KINDS = {
  success: toast('check-circle', theme.colors.text),
  error: toast('alert-circle', theme.colors.action),
};

let latest = null;

/** Shows a toast, as react-native-toast-message describes one, in the topmost `Toasts`. */
export const showToast = (options) => {
  const onHide = () => {
    if (latest === options) latest = null;
  };
  latest = options;
  Toast.show({ ...options, onHide });
};

/** Where toasts show. A sheet covers the app's, so each has its own, and hands its toast on as it closes. */
const Toasts = () => {
  useEffect(() => {
    const earlier = latest;
    return () => {
      if (latest && latest !== earlier) showToast(latest);
    };
  }, []);
  // Below the header, so that it covers neither Back nor the main button at the foot.
  return <Toast config={KINDS} topOffset={useSafeAreaInsets().top + 64} />;
};

const styles = StyleSheet.create({
  toast: {
    ...theme.shadow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    maxWidth: '90%',
    paddingHorizontal: theme.space.lg,
    borderRadius: theme.radius,
  },
  message: { flexShrink: 1, paddingVertical: theme.space.md },
  action: { minHeight: theme.touch, minWidth: theme.touch, justifyContent: 'center' },
});

export default Toasts;
