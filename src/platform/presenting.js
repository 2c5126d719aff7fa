// iOS lets a screen or a sheet present one thing at a time. A second sheet, a file picker or a share
// sheet that comes while the first is still there never shows, or leaves the app deaf to touches.
import { createContext, useContext, useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';

// An unmounted Modal does not say when it has gone. With no animation it takes a frame or two.
const CLOSING_MS = 100;

const takesTurns = () => Platform.OS === 'ios';
const pause = (ms) =>
  new Promise((resolve) => {
    setTimeout(resolve, ms);
  });

let closing = null;

const noteClosing = () => {
  const wait = pause(CLOSING_MS).then(() => {
    if (closing === wait) closing = null;
  });
  closing = wait;
};

const whenClosed = (next) => (closing ? closing.then(() => whenClosed(next)) : next());

/** Calls `present()` once any sheet that the same tap has closed is gone, and gives its result. */
export const afterSheets = async (present) => {
  // React has yet to act on that tap.
  if (takesTurns()) await pause(0);
  return whenClosed(present);
};

/** The sheets that the enclosing sheet has opened, or outside any the app's own, oldest first. */
export const SheetQueue = createContext([]);

/** Whether a sheet may show. On iOS, of those in one queue only the newest does, after the last has gone. */
export const useSheetTurn = () => {
  const queue = useContext(SheetQueue);
  const [showing, setShowing] = useState(!takesTurns() || !(queue.length || closing));
  useLayoutEffect(() => {
    const showNewest = () => whenClosed(() => queue.at(-1)?.(true));
    if (takesTurns() && queue.length) {
      queue.at(-1)(false);
      noteClosing();
    }
    queue.push(setShowing);
    showNewest();
    return () => {
      queue.splice(queue.indexOf(setShowing), 1);
      if (takesTurns()) noteClosing();
      showNewest();
    };
  }, [queue]);
  return showing;
};
