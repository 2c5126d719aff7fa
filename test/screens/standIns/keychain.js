const secrets = new Map();

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly',
};
export const getGenericPassword = async ({ service }) => secrets.get(service) ?? false;
export const setGenericPassword = async (username, password, { service }) =>
  secrets.set(service, { username, password });
export const resetGenericPassword = async ({ service }) => secrets.delete(service);
