import Config from 'react-native-config';

/** The server's address until the user types another. */
export const DEFAULT_SERVER = Config.SERVER_URL ?? '';
export const CAN_CHOOSE_SERVER = true;
