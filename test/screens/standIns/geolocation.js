// The phone's position: none until a test gives one or refuses permission.
import { PermissionsAndroid, Platform } from 'react-native';

const watchers = new Map();
let place = null;
let refused = false;
let lastId = 0;

const DENIED = { code: 1 };
const UNAVAILABLE = { code: 2 };

const tell = ({ onPosition, blind }) => {
  if (place && !blind) onPosition({ coords: place.coords, timestamp: Date.now() - place.ageMs });
};

/** Allows location and moves the phone. `ageMs` is how long ago it was there. */
export const setFix = ([longitude, latitude], accuracy = 4, ageMs = 0) => {
  [place, refused] = [{ coords: { longitude, latitude, accuracy }, ageMs }, false];
  watchers.forEach(tell);
};

/** Leaves the phone searching, which iOS reports as a failure. */
export const loseFix = () => {
  place = null;
  watchers.forEach(({ onError }) => onError(UNAVAILABLE));
};

/** Refuses location on iOS, which tells only the watches that are running. */
export const denyLocation = () => {
  [place, refused] = [null, true];
  watchers.forEach(({ onError }) => onError(DENIED));
};

export const isWatching = () => watchers.size > 0;

const start = async (id, { enableHighAccuracy }) => {
  const { ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  const fine = await (Platform.OS === 'ios' || PermissionsAndroid.check(ACCESS_FINE_LOCATION));
  const watcher = watchers.get(id);
  if (!watcher) return;
  // Android's GPS needs the precise permission, and the library then tries no other provider.
  watcher.blind = enableHighAccuracy && !fine;
  if (watcher.blind) watcher.onError(UNAVAILABLE);
  tell(watcher);
};

export default {
  setRNConfiguration: () => {},
  getCurrentPosition: (onPosition, onError) => refused && Promise.resolve(DENIED).then(onError),
  watchPosition: (onPosition, onError, options) => {
    lastId += 1;
    watchers.set(lastId, { onPosition, onError });
    start(lastId, options);
    return lastId;
  },
  clearWatch: (id) => watchers.delete(id),
};
