import { Text as NativeText } from 'react-native';
import theme from '../themes/theme.js';

/** All text. `variant` is a key of `theme.type`, and `color` a key of `theme.colors`. */
const Text = ({ variant = 'body', color = 'text', style, ...props }) => (
  <NativeText
    maxFontSizeMultiplier={2}
    style={[theme.type[variant], { color: theme.colors[color] }, style]}
    {...props}
  />
);

export default Text;
