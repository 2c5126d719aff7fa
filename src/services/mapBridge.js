import { sketchChange } from '../../rules/sketchChanges.js';

const differs = (a, b) =>
  a !== b && (typeof a === 'string' || JSON.stringify(a) !== JSON.stringify(b));

/**
 * The app's end of the talk with the map page. It sends only what has changed, and everything
 * again whenever the page starts afresh. `answer(name, input)` serves the page's questions.
 */
const createMapBridge = (answer) => {
  let send;
  let listeners = {};
  let wanted = {};
  // What the running page has been told; null until it has started.
  let told = null;
  let camera = null;
  let view = null;
  let starts = 0;

  const flush = () => {
    if (!told) return;
    const changes = {};
    for (const key of Object.keys({ ...told, ...wanted })) {
      const [value, before] = [wanted[key] ?? null, told[key] ?? null];
      if (key !== 'sketch') {
        if (differs(value, before)) changes[key] = value;
      } else if (value !== before) changes.sketchChange = sketchChange(before, value);
    }
    told = wanted;
    if (Object.keys(changes).length) send({ type: 'scene', changes });
  };

  const reply = async ({ id, name, input }) => {
    const asker = starts;
    const value = await answer(name, input).catch((error) => {
      listeners.error?.(error);
      return null;
    });
    if (asker === starts) send({ type: 'answer', id, value });
  };

  return {
    /** Sets the way to the page, and who hears each `tap`, `drag`, `view` and `error`. */
    connect: (...ends) => {
      [send, listeners] = ends;
    },
    /** Sets all that the page should draw. */
    setScene: (scene) => {
      wanted = scene;
      flush();
    },
    /** Moves to `{ bbox }` or `{ center, zoom }`, or zooms `{ by }` some levels. */
    move: (to) => {
      if (!to.by) camera = to;
      if (told) send({ type: 'camera', ...to });
    },
    hasCamera: () => Boolean(camera),
    view: () => view,
    receive: ({ type, ...message }) => {
      if (type === 'ready') {
        starts += 1;
        told = {};
        if (camera) send({ type: 'camera', ...camera });
        flush();
      } else if (type === 'ask') reply(message);
      else {
        if (type === 'view') {
          view = message;
          camera = { center: view.center, zoom: view.zoom };
        }
        listeners[type]?.(message);
      }
    },
  };
};

export default createMapBridge;
