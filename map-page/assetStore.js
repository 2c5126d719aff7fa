import { xOf, yOf } from '../rules/mercator.js';
import { figureOf } from './paths.js';

const BATCH = 400;

const entryOf = ([id, stamp, type, name, west, south, east, north]) => {
  const [x0, y0, x1, y1] = [xOf(west), yOf(north), xOf(east), yOf(south)];
  const extent = Math.max(x1 - x0, y1 - y0);
  const figure = extent ? null : { kind: 'point', paths: [[x0, y0]] };
  return { id, stamp, type, name, x0, y0, x1, y1, extent, figure };
};

/**
 * The organisation's shapes. The app sends only their names and bounds; the page asks for an
 * outline once it is large enough to see, and keeps it until the asset changes.
 */
const createAssetStore = (ask, onLoaded) => {
  let byId = new Map();
  let loading = false;
  const store = {
    /** Fields, then the rest, each from the largest down so that none hides a smaller one. */
    entries: [],
    isLoading: () => loading,

    setIndex: (text) => {
      store.entries = JSON.parse(text)
        .map((row) => (byId.get(row[0])?.stamp === row[1] ? byId.get(row[0]) : entryOf(row)))
        .sort((a, b) => (b.type === 'boundary') - (a.type === 'boundary') || b.extent - a.extent);
      byId = new Map(store.entries.map((entry) => [entry.id, entry]));
    },

    /** Fetches the next batch of these entries' outlines. `onLoaded` is told if more remain. */
    load: async (entries) => {
      if (loading || !entries.length) return;
      loading = true;
      const batch = entries.slice(0, BATCH);
      const answer = await ask('outlines', { ids: batch.map(({ id }) => id) });
      loading = false;
      if (answer === null) return;
      const geometries = JSON.parse(answer);
      for (const entry of batch) entry.figure = figureOf(geometries[entry.id]);
      onLoaded(entries.length > BATCH);
    },
  };
  return store;
};

export default createAssetStore;
