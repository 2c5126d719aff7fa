import { useSyncExternalStore } from 'react';

// A browser has no event for its text size, but a box of one `rem` changes with it.
const ruler = document.body.appendChild(document.createElement('span'));
Object.assign(ruler.style, { position: 'fixed', width: '1rem' });

const listeners = new Set();
let scale = ruler.offsetWidth / 16;

new ResizeObserver(() => {
  scale = ruler.offsetWidth / 16;
  listeners.forEach((listener) => listener());
}).observe(ruler);

const subscribe = (listener) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

/** How many times its usual size the user's text is. */
const useTextScale = () => useSyncExternalStore(subscribe, () => scale);

export default useTextScale;
