import { Dimensions, Keyboard, TextInput } from 'react-native';

const topOf = (frame) =>
  // An iPad's floating keyboard is narrow, and iOS reports 0 when it prefers cross-fades.
  frame?.screenY > 0 && frame.width > Dimensions.get('window').width / 2 ? frame.screenY : null;

/** Where the keyboard's top edge is in the window, or null while it covers nothing. */
export const keyboardTop = () => topOf(Keyboard.metrics());

/** Reports the keyboard's top edge on each change. Returns a stop. */
export const watchKeyboard = (onChange) => {
  // Only iOS gives notice beforehand.
  const watches = ['Will', 'Did'].flatMap((when) => [
    Keyboard.addListener(`keyboard${when}Show`, (event) => onChange(topOf(event.endCoordinates))),
    Keyboard.addListener(`keyboard${when}Hide`, () => onChange(null)),
  ]);
  return () => watches.forEach((watch) => watch.remove());
};

/** The input that is being typed in, if any. */
export const focusedInput = () => TextInput.State.currentlyFocusedInput();
