import { useEffect, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { keyboardTop, watchKeyboard } from '../platform/keyboard.js';

// Less than this above the keyboard, as on a phone held sideways, has no room for a footer.
const CRAMPED_BELOW = 280;

/**
 * For a view that starts at the top of the window and takes `onLayout`: how much of its foot the
 * keyboard covers, the safe area's `insets` that remain, and whether what is left is `cramped`.
 * KeyboardAvoidingView would miss a keyboard that was open before it mounted.
 */
const useKeyboardRoom = () => {
  const insets = useSafeAreaInsets();
  const [top, setTop] = useState(keyboardTop);
  const [height, setHeight] = useState(0);
  useEffect(() => watchKeyboard(setTop), []);
  const covered = top === null ? 0 : Math.max(0, height - top);
  return {
    covered,
    cramped: covered > 0 && top < CRAMPED_BELOW,
    insets: covered ? { ...insets, bottom: 0 } : insets,
    onLayout: ({ nativeEvent: { layout } }) => setHeight(layout.height),
  };
};

export default useKeyboardRoom;
