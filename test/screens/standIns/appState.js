const listeners = new Set();

/** Sends the app to the `background`, or makes it `active` again. */
export const setAppState = (state) => [...listeners].forEach((listener) => listener(state));

export default {
  currentState: 'active',
  addEventListener: (event, listener) => {
    if (event === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
};
