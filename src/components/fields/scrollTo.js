import theme from '../../themes/theme.js';
import focusIn from './focusIn.js';

// Enough of what comes before to show where this is, such as the title of a group's row.
const LEAD = theme.touch + theme.space.xl;

/** Scrolls a view inside a ScrollView near to its top. */
export const bringIntoView = (scrollRef, view) => {
  const scroller = scrollRef?.current;
  if (!scroller) return;
  view?.measureLayout(scroller.getInnerViewRef(), (x, y) =>
    scroller.scrollTo({ y: Math.max(0, y - LEAD) }),
  );
};

/** Brings a view into sight and focuses it, or the text `input` that it holds. */
const scrollTo = (scrollRef, view, input) => {
  if (!view) return;
  focusIn(view, input);
  // A frame later, when the errors above it have taken their room.
  requestAnimationFrame(() => bringIntoView(scrollRef, view));
};

export default scrollTo;
