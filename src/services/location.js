// One watch of the position, shared by every screen and stopped when none needs it.
import { isLocationAllowed, watchLocation } from '../platform/location.js';

const PERMISSION_DENIED = 1;
const PATIENCE_MS = 30_000;

const listeners = new Set();
let state = { fix: null, status: 'off' };
let stopWatching = null;

const publish = (status, fix = null) => {
  state = { fix, status };
  [...listeners].forEach((listener) => listener());
};

const watch = () => {
  stopWatching?.();
  publish('waiting');
  stopWatching = watchLocation(
    ({ coords: { longitude, latitude, accuracy }, timestamp }) =>
      publish('ready', { position: [longitude, latitude], accuracyM: accuracy, at: timestamp }),
    ({ code }) => publish(code === PERMISSION_DENIED ? 'denied' : 'unavailable'),
    // The last fix would otherwise pass for the present one, wherever the phone is next taken out.
    () => publish('waiting'),
  );
};

/** The latest `{ fix, status }`. A fix is dropped once it is no longer kept up to date. */
export const locationState = () => state;

/** Calls back on each change. The user is asked for permission only if `ask`. Returns a stop. */
export const followLocation = (listener, ask) => {
  listeners.add(listener);
  // A screen that opens again does not repeat a question that the user has refused.
  const asking = ask && state.status !== 'denied';
  Promise.resolve(asking || isLocationAllowed()).then(
    (allowed) => allowed && listeners.size && !stopWatching && watch(),
    () => publish('unavailable'),
  );
  return () => {
    listeners.delete(listener);
    if (listeners.size) return;
    stopWatching?.();
    stopWatching = null;
    publish(state.status === 'denied' ? 'denied' : 'off');
  };
};

/** Asks for permission if need be, and resolves to a fix, or to null if none can be had. */
export const requestLocation = async () => {
  if (state.fix) return state.fix;
  if (state.status !== 'waiting') watch();
  let timer;
  let stop;
  await new Promise((resolve) => {
    const check = () => state.status !== 'waiting' && resolve();
    stop = followLocation(check);
    timer = setTimeout(() => publish('unavailable'), PATIENCE_MS);
    check();
  });
  const { fix } = state;
  clearTimeout(timer);
  stop();
  return fix;
};
