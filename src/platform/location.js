import AsyncStorage from '@react-native-async-storage/async-storage';
import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';

const ALLOWED = 'locationAllowed';
// Android would otherwise report only every 100 m.
const OPTIONS = { enableHighAccuracy: true, distanceFilter: 0 };

// On iOS the library cannot read the permission, and reports a refusal only once per launch.
let refusal = null;

/** Whether the position can be watched without the system asking the user. */
export const isLocationAllowed = async () =>
  Platform.OS === 'android'
    ? PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION)
    : Boolean(await AsyncStorage.getItem(ALLOWED));

/** Watches the position as a browser's `watchPosition` does, asking if need be. Returns a stop. */
export const watchLocation = (onPosition, onError) => {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: false,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });
  let noted = false;
  const id = Geolocation.watchPosition(
    (position) => {
      if (!noted) AsyncStorage.setItem(ALLOWED, 'yes');
      noted = true;
      refusal = null;
      onPosition(position);
    },
    (error) => {
      if (Platform.OS === 'ios' && error.code === 1) refusal = error;
      onError(error);
    },
    OPTIONS,
  );
  if (refusal) onError(refusal);
  return () => Geolocation.clearWatch(id);
};
