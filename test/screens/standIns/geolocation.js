// The phone's position: none until a test gives one or refuses permission.
const watchers = new Map();
let tell = () => {};
let lastId = 0;

const report = (next) => {
  tell = next;
  watchers.forEach(tell);
};

export const setFix = ([longitude, latitude], accuracy = 4) =>
  report(({ onPosition }) =>
    onPosition({ coords: { longitude, latitude, accuracy }, timestamp: Date.now() }),
  );

export const denyLocation = () => report(({ onError }) => onError({ code: 1 }));

export default {
  setRNConfiguration: () => {},
  watchPosition: (onPosition, onError) => {
    lastId += 1;
    watchers.set(lastId, { onPosition, onError });
    Promise.resolve().then(() => watchers.forEach(tell));
    return lastId;
  },
  clearWatch: (id) => watchers.delete(id),
};
