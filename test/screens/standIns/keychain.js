const secrets = new Map();

/** Leaves the secrets unreadable, as when Android moves an app to a new phone. */
export const loseKey = () => secrets.forEach((secret) => Object.assign(secret, { lost: true }));

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly',
};
export const getGenericPassword = async ({ service }) => {
  if (secrets.get(service)?.lost) throw new Error('Decryption failed');
  return secrets.get(service) ?? false;
};
export const setGenericPassword = async (username, password, { service }) =>
  secrets.set(service, { username, password });
export const resetGenericPassword = async ({ service }) => secrets.delete(service);
