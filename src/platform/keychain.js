import * as Keychain from 'react-native-keychain';

const service = 'org.farmdata.app.refresh-token';

/** Where the refresh token is kept. */
const tokenStore = {
  headers: {},
  // Android moves the token to a new phone but not its key. One that cannot be read ends the session.
  read: async () => (await Keychain.getGenericPassword({ service }).catch(() => null))?.password,
  write: (token) =>
    Keychain.setGenericPassword('refresh-token', token, {
      service,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clear: () => Keychain.resetGenericPassword({ service }),
};

export default tokenStore;
