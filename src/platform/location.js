import AsyncStorage from '@react-native-async-storage/async-storage';
import Geolocation from '@react-native-community/geolocation';
import { AppState, PermissionsAndroid, Platform } from 'react-native';

const ALLOWED = 'locationAllowed';
const DENIED = 1;
// iOS begins with the last position that it knows, however old.
const OLDEST_MS = 15_000;
const { ACCESS_COARSE_LOCATION: COARSE, ACCESS_FINE_LOCATION: FINE } =
  PermissionsAndroid.PERMISSIONS;

const isAndroid = () => Platform.OS === 'android';

const observe = (onPosition, onError, enableHighAccuracy) => {
  // Both systems would otherwise report only every 100 m.
  const options = { enableHighAccuracy, distanceFilter: 0 };
  const id = Geolocation.watchPosition(onPosition, onError, options);
  return () => Geolocation.clearWatch(id);
};

// The library would ask at every start, and finds no provider if only an approximate place is allowed.
const grantedOnAndroid = async (ask) => {
  const check = (permission) => PermissionsAndroid.check(permission);
  if (ask) await PermissionsAndroid.requestMultiple([FINE, COARSE]);
  return { fine: await check(FINE), coarse: await check(COARSE) };
};

const observeOnIos = (onPosition, onError) => {
  // iOS also reports a failure while it is still searching.
  const onRefusal = (error) => error.code === DENIED && onError(error);
  // A watch hears of a refusal only when it is made. A single request is told of an earlier one.
  Geolocation.getCurrentPosition(() => {}, onRefusal, { timeout: 1000 });
  let noted = null;
  const onFix = (position) => {
    noted ??= AsyncStorage.setItem(ALLOWED, 'yes');
    if (Date.now() - position.timestamp < OLDEST_MS) onPosition(position);
  };
  return observe(onFix, onRefusal, true);
};

/** Whether the position can be watched without the system asking. iOS cannot say, so it is noted. */
export const isLocationAllowed = async () =>
  isAndroid() ? PermissionsAndroid.check(COARSE) : Boolean(await AsyncStorage.getItem(ALLOWED));

/**
 * Watches the position as a browser's `watchPosition` does, asking if need be. It rests while the app
 * is in the background, calling `onRest`, and starts afresh when the app returns. Returns a stop.
 */
export const watchLocation = (onPosition, onError, onRest) => {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: isAndroid(),
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });
  let current = null;
  const halt = () => {
    current?.stop?.();
    current = null;
  };
  const start = async (ask) => {
    const attempt = {};
    current = attempt;
    const granted = isAndroid() && (await grantedOnAndroid(ask));
    if (current !== attempt) return;
    if (!granted) attempt.stop = observeOnIos(onPosition, onError);
    else if (granted.coarse) attempt.stop = observe(onPosition, onError, granted.fine);
    else onError({ code: DENIED });
  };
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'background') {
      halt();
      onRest();
    } else if (state === 'active' && !current) start(false).catch(onError);
  });
  start(true).catch(onError);
  return () => {
    appState.remove();
    halt();
  };
};
