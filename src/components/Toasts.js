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
        <Text color='page' style={styles.message}>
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
            <Text variant='strong' color='band'>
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

// Below the header, so that it covers neither Back nor the main button at the foot.
const Toasts = () => <Toast config={KINDS} topOffset={useSafeAreaInsets().top + 64} />;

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
