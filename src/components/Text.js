import { createContext, useContext } from 'react';
import { Platform, Text as NativeText } from 'react-native';
import theme from '../themes/theme.js';

/** The most that text inside may grow, for bars and notices that would otherwise crowd out the page. */
export const TextGrowth = createContext(null);

// A browser has no `maxFontSizeMultiplier`, so the limit goes into the sizes themselves.
const limited = ({ fontSize, lineHeight }, most) => {
  const atMost = (rem) => `min(${rem}, ${parseFloat(rem) * 16 * most}px)`;
  return Platform.OS === 'web' && { fontSize: atMost(fontSize), lineHeight: atMost(lineHeight) };
};

/** All text. `variant` is a key of `theme.type`, and `color` a key of `theme.colors`. */
const Text = ({ variant = 'body', color = 'text', maxFontSizeMultiplier, style, ...props }) => {
  const growth = useContext(TextGrowth);
  const [type, most] = [theme.type[variant], maxFontSizeMultiplier ?? growth];
  return (
    <NativeText
      maxFontSizeMultiplier={most ?? 2}
      style={[type, most && limited(type, most), { color: theme.colors[color] }, style]}
      {...props}
    />
  );
};

export default Text;
