import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// The only host that the app contacts is its own server, which may be on a network with no internet.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports whether the device has a network, now and on each change. Returns a function that stops. */
const watchConnection = (onChange) => {
  const stop = NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
  // iOS says nothing of a change that came while the app was in the background.
  const appState = AppState.addEventListener(
    'change',
    (state) => state === 'active' && NetInfo.refresh(),
  );
  return () => {
    stop();
    appState.remove();
  };
};

export default watchConnection;
