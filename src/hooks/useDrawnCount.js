import { useDeferredValue } from 'react';

// More than a screenful.
const DRAWN_FIRST = 24;

/** How many of a long run of rows to draw: a screenful at once, and the rest once that has shown. */
const useDrawnCount = (length) => useDeferredValue(Math.max(DRAWN_FIRST, length), DRAWN_FIRST);

export default useDrawnCount;
