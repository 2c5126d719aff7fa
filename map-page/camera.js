import { metresPerPixelAt } from '../rules/mercator.js';

export const MAX_ZOOM = 22;
// The buttons stand at the right, banners at the top and the legend at the foot.
const fitIn = ({ clientHeight }) => {
  const room = Math.min(76, clientHeight / 6);
  return { paddingTopLeft: [24, room], paddingBottomRight: [72, room], animate: false };
};
// A block of trial plots needs a closer look than a well, which needs its surroundings.
const [SHAPE_ZOOM, POINT_ZOOM] = [20, 18];
const FIELD_ZOOM = 16;

export const toLeafletBounds = ([west, south, east, north]) => [
  [south, west],
  [north, east],
];

const viewOf = (map) => {
  const [{ lng, lat }, zoom, bounds] = [map.getCenter(), map.getZoom(), map.getBounds()];
  return {
    center: [lng, lat],
    zoom,
    bbox: [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
    metresPerPixel: metresPerPixelAt(lat, zoom),
  };
};

/** Moves the map as the app asks, keeps it steady as its box changes, and reports each view. */
const createCamera = (map, scene, send) => {
  const container = map.getContainer();
  const hasSize = () => container.clientWidth > 0 && container.clientHeight > 0;
  // What the app last asked for, or where the user last touched: a resize keeps that in sight.
  let [asked, touched] = [null, null];
  let [started, moving, zooming, afterZoom] = [false, false, false, null];

  const show = ({ bbox, center, zoom = Math.max(map.getZoom(), FIELD_ZOOM) }) => {
    const maxZoom = bbox && bbox[0] === bbox[2] && bbox[1] === bbox[3] ? POINT_ZOOM : SHAPE_ZOOM;
    if (bbox) map.fitBounds(toLeafletBounds(bbox), { ...fitIn(container), maxZoom });
    else map.setView([center[1], center[0]], zoom, { animate: false });
  };

  const move = (view) => {
    // Leaflet ignores a move during a zoom's animation.
    if (zooming) afterZoom = { ...view, by: view.by && view.by + (afterZoom?.by ?? 0) };
    else if (view.by) {
      asked = null;
      map.setZoom(map.getZoom() + view.by);
    } else {
      [asked, started] = [view, true];
      if (hasSize()) show(view);
    }
  };

  new ResizeObserver(() => {
    if (!hasSize()) return;
    const { x, y } = map.getSize();
    const turned = x !== container.clientWidth && y !== container.clientHeight;
    // Any further out, the world would be narrower than the map.
    map.options.minZoom = Math.max(1, Math.log2(container.clientWidth / 256));
    map.invalidateSize({ animate: false, pan: turned || Boolean(scene.crosshair) });
    if (asked) show(asked);
    else if (touched && !turned && !scene.crosshair) {
      map.panInside(touched, {
        paddingTopLeft: [32, 32],
        paddingBottomRight: [96, 32],
        animate: false,
      });
    }
    touched = null;
  }).observe(container);

  const takeOver = (event) => {
    asked = null;
    touched = event.type === 'pointerdown' ? map.mouseEventToLatLng(event) : null;
  };
  for (const type of ['pointerdown', 'wheel', 'keydown'])
    container.addEventListener(type, takeOver);

  map.on({
    movestart: () => {
      moving = true;
    },
    zoomanim: () => {
      zooming = true;
    },
    moveend: () => {
      [moving, zooming] = [false, false];
      if (started && hasSize()) send({ type: 'view', ...viewOf(map) });
      const next = afterZoom;
      afterZoom = null;
      if (next) requestAnimationFrame(() => move(next));
    },
  });

  return { move, view: () => viewOf(map), isBusy: () => moving || !started };
};

export default createCamera;
