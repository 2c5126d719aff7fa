import { Pressable, StyleSheet } from 'react-native';
import theme from '../themes/theme.js';

/** Anything tappable: big enough for a glove, and dimmed while pressed or disabled. */
const Touchable = ({ role = 'button', style, disabled, ...props }) => (
  <Pressable
    role={role}
    disabled={disabled}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: theme.touch, minWidth: theme.touch, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});

export default Touchable;
