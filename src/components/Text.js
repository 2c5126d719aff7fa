import { Platform, Text as NativeText } from 'react-native';
import theme from '../themes/theme.js';

// A browser has no `maxFontSizeMultiplier`, so the limit goes into the sizes themselves.
const limited = ({ fontSize, lineHeight }, most) => {
  const atMost = (rem) => `min(${rem}, ${parseFloat(rem) * 16 * most}px)`;
  return Platform.OS === 'web' && { fontSize: atMost(fontSize), lineHeight: atMost(lineHeight) };
};

/** All text. `variant` is a key of `theme.type`, and `color` a key of `theme.colors`. */
const Text = ({
  variant = 'body',
  color = 'text',
  maxFontSizeMultiplier: most,
  style,
  ...props
}) => (
  <NativeText
    maxFontSizeMultiplier={most ?? 2}
    style={[
      theme.type[variant],
      most && limited(theme.type[variant], most),
      { color: theme.colors[color] },
      style,
    ]}
    {...props}
  />
);

export default Text;
