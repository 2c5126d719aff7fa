import { Keyboard } from 'react-native';
import theme from '../../themes/theme.js';

/** Scrolls a view inside a ScrollView to its top. */
const scrollTo = (scrollRef, view) => {
  const scroller = scrollRef?.current;
  if (!scroller || !view) return;
  Keyboard.dismiss();
  // A frame later, when the errors above it have taken their room.
  requestAnimationFrame(() =>
    view.measureLayout(scroller.getInnerViewRef(), (x, y) =>
      scroller.scrollTo({ y: Math.max(0, y - theme.space.lg) }),
    ),
  );
};

export default scrollTo;
