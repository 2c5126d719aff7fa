const listeners = new Set();
let state = { isConnected: true };

const report = () => listeners.forEach((listener) => listener(state));

/** Turns airplane mode off or on. In the background that goes `unheard`. */
export const setConnected = (isConnected, { unheard } = {}) => {
  state = { isConnected };
  if (!unheard) report();
};

export default {
  configure: () => {},
  refresh: async () => report(),
  addEventListener: (listener) => {
    listeners.add(listener);
    listener(state);
    return () => listeners.delete(listener);
  },
};
