const listeners = new Set();
let state = { isConnected: true };

/** Turns airplane mode off or on. */
export const setConnected = (isConnected) => {
  state = { isConnected };
  listeners.forEach((listener) => listener(state));
};

export default {
  configure: () => {},
  addEventListener: (listener) => {
    listeners.add(listener);
    listener(state);
    return () => listeners.delete(listener);
  },
};
