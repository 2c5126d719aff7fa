import { useContext, useImperativeHandle, useRef } from 'react';
import { ScrollView } from 'react-native';
import { focusedInput } from '../platform/keyboard.js';
import { SheetQueue } from '../platform/presenting.js';

// Room for an input's label above it, and its error below.
const MARGIN = 32;

/** A ScrollView for inputs. When the keyboard shortens it, the one being typed in stays in view. */
const FormScroll = ({ ref, ...props }) => {
  const scroller = useRef(null);
  const offset = useRef(0);
  const sheetsAbove = useContext(SheetQueue);
  useImperativeHandle(ref, () => scroller.current);

  const revealInput = ({ nativeEvent: { layout } }) => {
    if (sheetsAbove.length) return;
    focusedInput()?.measureLayout(scroller.current.getInnerViewRef(), (x, top, width, height) => {
      const y = Math.min(top - MARGIN, top + height + MARGIN - layout.height);
      if (y > offset.current) scroller.current.scrollTo({ y });
    });
  };

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps='handled'
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        offset.current = nativeEvent.contentOffset.y;
      }}
      onLayout={revealInput}
      {...props}
    />
  );
};

export default FormScroll;
