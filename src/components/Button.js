import { ActivityIndicator, StyleSheet } from 'react-native';
import theme from '../themes/theme.js';
import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

const INK = { main: 'page', outline: 'action', text: 'action', quiet: 'text' };

/** `kind`: `main` (one per page), `outline` (second choice), `quiet` (navy on tint) or `text`. */
const Button = ({ label, icon, kind = 'main', busy, disabled, style, ...props }) => (
  <Touchable
    aria-busy={busy}
    dataSet={{ kind }}
    disabled={disabled || busy}
    style={[styles.button, styles[kind], style]}
    {...props}
  >
    {busy && <ActivityIndicator aria-hidden color={theme.colors[INK[kind]]} />}
    {icon && !busy && <Icon name={icon} color={INK[kind]} size={22} />}
    <Text variant='strong' color={INK[kind]} style={styles.label}>
      {label}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm,
    minHeight: theme.control,
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.sm,
    borderRadius: theme.radius,
  },
  main: { backgroundColor: theme.colors.action },
  outline: {
    backgroundColor: theme.colors.page,
    borderWidth: 1.5,
    borderColor: theme.colors.action,
  },
  quiet: { backgroundColor: theme.colors.tint, minHeight: theme.touch },
  text: { minHeight: theme.touch, paddingHorizontal: theme.space.md },
  label: { flexShrink: 1, textAlign: 'center' },
});

export default Button;
