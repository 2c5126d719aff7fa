import { PixelRatio, Platform } from 'react-native';
import colors from './colors.js';

const WEB = Platform.OS === 'web';

// A browser scales `rem` with the user's text size, as a phone scales a font's points.
const scalable = (points) => (WEB ? `${points / 16}rem` : points);

const font = (fontFamily, size, lineHeight) => ({
  fontFamily,
  fontSize: scalable(size),
  lineHeight: scalable(lineHeight),
});

const [REGULAR, BOLD] = ['Inter-Regular', 'Inter-SemiBold'];

/** The app's whole look. LOOK.md gives the reasons. */
const theme = {
  colors,
  type: {
    figure: font(BOLD, 26, 32),
    title: font(BOLD, 20, 26),
    heading: font(BOLD, 17, 24),
    body: font(REGULAR, 16, 22),
    strong: font(BOLD, 16, 22),
    small: font(REGULAR, 14, 19),
    smallStrong: font(BOLD, 14, 19),
    tab: font(BOLD, 12, 16),
  },
  /** A width or height that grows with the user's text size, for a box that holds text. */
  withText: (points) => (WEB ? scalable(points) : points * Math.min(PixelRatio.getFontScale(), 2)),
  /** The most that text grows in a bar of tools, in a header or the tabs, and on what stays put over a map or a page. */
  growth: { tools: 1.2, bar: 1.3, overMap: 1.5 },
  space: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 },
  radius: 6,
  touch: 48,
  control: 54,
  column: { alignSelf: 'center', width: '100%', maxWidth: 760 },
  panelWidth: 380,
  wideFrom: 768,
  shadow: { boxShadow: '0 2px 8px rgba(11, 57, 84, 0.3)' },
};

export default theme;
