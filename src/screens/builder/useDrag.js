import { useEffect, useMemo, useRef, useState } from 'react';
import { Animated } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';

const EDGE = 64;
const SCROLL_STEP = 10;
// Sooner than the page's own scrolling would claim the touch.
const START_AFTER = [-2, 2];

const frameOf = (view) =>
  new Promise((resolve) => {
    view.measureInWindow((x, top, width, height) => resolve({ top, height }));
  });

const measureScroller = async (scroller) => {
  const [port, content] = await Promise.all(
    [scroller.getNativeScrollRef(), scroller.getInnerViewRef()].map(frameOf),
  );
  return { ...port, offset: port.top - content.top, most: content.height - port.height };
};

/**
 * A vertical drag by a handle, which scrolls the page near its edges. `onMove(distance)` and
 * `onDrop(distance)` are told how far it has come, scrolling included; a cancelled drag drops at 0.
 */
const useDrag = (scrollRef, listeners) => {
  const [shift] = useState(() => new Animated.Value(0));
  const latest = useRef(listeners);
  const drag = useRef(null);
  useEffect(() => {
    latest.current = listeners;
  });
  useEffect(() => () => clearInterval(drag.current?.timer), []);

  const config = useMemo(() => {
    const follow = () => {
      const distance = drag.current.moved + drag.current.scrolled;
      shift.setValue(distance);
      latest.current.onMove(distance);
    };
    const scrollAtEdge = () => {
      const { page, fingerY, scrolled } = drag.current;
      if (!page) return;
      const way =
        Number(fingerY > page.top + page.height - EDGE) - Number(fingerY < page.top + EDGE);
      if (!way) return;
      const y = Math.max(0, Math.min(page.most, page.offset + scrolled + way * SCROLL_STEP));
      scrollRef.current.scrollTo({ y, animated: false });
      drag.current.scrolled = y - page.offset;
      follow();
    };
    return {
      disableReanimated: true,
      activeOffsetY: START_AFTER,
      onActivate: ({ absoluteY }) => {
        const timer = setInterval(scrollAtEdge, 16);
        const started = { startY: absoluteY, fingerY: absoluteY, moved: 0, scrolled: 0, timer };
        drag.current = started;
        follow();
        measureScroller(scrollRef.current).then((page) => Object.assign(started, { page }));
      },
      onUpdate: ({ absoluteY }) => {
        if (!drag.current) return;
        Object.assign(drag.current, { fingerY: absoluteY, moved: absoluteY - drag.current.startY });
        follow();
      },
      onDeactivate: ({ canceled }) => {
        const { timer, moved, scrolled } = drag.current;
        clearInterval(timer);
        drag.current = null;
        shift.setValue(0);
        latest.current.onDrop(canceled ? 0 : moved + scrolled);
      },
    };
  }, [scrollRef, shift]);

  return { shift, gesture: usePanGesture(config) };
};

export default useDrag;
