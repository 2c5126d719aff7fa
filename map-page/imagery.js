import { GridLayer, setOptions } from 'leaflet';
import { MAX_ZOOM, toLeafletBounds } from './camera.js';

/** One tile pack on this device. The app reads each tile: as base64 on a phone, a Blob in a browser. */
const PackLayer = GridLayer.extend({
  initialize(options) {
    setOptions(this, options);
  },
  createTile({ z, x, y }, done) {
    const image = Object.assign(new Image(), { alt: '' });
    const { ask, id } = this.options;
    ask('tile', { id, z, x, y }).then((tile) => {
      if (!tile) return done(new Error('No tile here'), image);
      // Browsers tell an image's real format from its bytes.
      image.src =
        typeof tile === 'string' ? `data:image/png;base64,${tile}` : URL.createObjectURL(tile);
      const finish = (error) => {
        URL.revokeObjectURL(image.src);
        done(error, image);
      };
      return Object.assign(image, { onload: () => finish(null), onerror: finish });
    });
    return image;
  },
});

/** The packs in `scene.imagery`, the most detailed on top, each enlarged beyond its last zoom level. */
const createImagery = (map, scene, ask) => {
  let layers = [];
  return {
    keys: ['imagery'],
    update: () => {
      layers.forEach((layer) => layer.remove());
      layers = (scene.imagery ?? []).map(({ id, bounds, minZoom, maxZoom }) =>
        new PackLayer({
          ask,
          id,
          bounds: toLeafletBounds(bounds),
          // Two levels further out costs at most sixteen times the tiles.
          minZoom: minZoom - 2,
          minNativeZoom: minZoom,
          maxNativeZoom: maxZoom,
          maxZoom: MAX_ZOOM,
          zIndex: maxZoom,
          updateWhenIdle: false,
          updateWhenZooming: false,
        }).addTo(map),
      );
    },
    isBusy: () => layers.some((layer) => layer.isLoading()),
  };
};

export default createImagery;
