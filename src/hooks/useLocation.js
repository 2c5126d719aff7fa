import { useCallback, useSyncExternalStore } from 'react';
import { followLocation, locationState, requestLocation } from '../services/location.js';
import { useOnShow } from './useWorkspace.js';

const OFF = { fix: null, status: 'off' };
const off = () => OFF;

/**
 * The device's position while the screen shows: `{ fix, status, request }`. `status` is `off`,
 * `waiting`, `ready`, `denied` or `unavailable`. Permission is asked for by `ask` or `request()`.
 */
const useLocation = ({ enabled = true, ask = false } = {}) => {
  const following = useOnShow() && enabled;
  const subscribe = useCallback(
    (onChange) => (following ? followLocation(onChange, ask) : () => {}),
    [following, ask],
  );
  const state = useSyncExternalStore(subscribe, following ? locationState : off);
  return { ...state, request: requestLocation };
};

export default useLocation;
