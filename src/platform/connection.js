import NetInfo from '@react-native-community/netinfo';

// The only host that the app contacts is its own server, which may be on a network with no internet.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports whether the device has a network, now and on each change. Returns a function that stops. */
const watchConnection = (onChange) =>
  NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));

export default watchConnection;
