import * as Keychain from 'react-native-keychain';

const service = 'org.farmdata.app.refresh-token';

/** Where the refresh token is kept. */
const tokenStore = {
  headers: {},
  read: async () => (await Keychain.getGenericPassword({ service }))?.password,
  write: (token) =>
    Keychain.setGenericPassword('refresh-token', token, {
      service,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clear: () => Keychain.resetGenericPassword({ service }),
};

export default tokenStore;
