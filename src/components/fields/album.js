/**
 * The photos that a form has seen, by id. Submit waits for any that are still being stored.
 * `beforePick` is called before the camera or gallery opens, where the app may be killed.
 */
const createAlbum = (photos, beforePick) => {
  const byId = new Map(photos?.map((photo) => [photo.id, photo]));
  let work = Promise.resolve();
  return {
    beforePick,
    get: (id) => byId.get(id),
    add: (photo) => byId.set(photo.id, photo),
    all: () => [...byId.values()],
    track: (promise) => {
      work = Promise.allSettled([work, promise]);
      return promise;
    },
    settled: () => work,
  };
};

export default createAlbum;
