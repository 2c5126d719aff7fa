/** Whether the position can be watched without the browser asking the user. */
export const isLocationAllowed = async () =>
  (await navigator.permissions.query({ name: 'geolocation' })).state === 'granted';

/** Watches the position, asking if need be. Returns a stop. */
export const watchLocation = (onPosition, onError) => {
  const id = navigator.geolocation.watchPosition(onPosition, onError, { enableHighAccuracy: true });
  return () => navigator.geolocation.clearWatch(id);
};
