import { DomUtil, point } from 'leaflet';
import { scaleAt } from '../rules/mercator.js';

const SLICE_MS = 6;
const MARGIN = 128;
// A third pixel per point cannot be seen, and would more than double the work and memory.
const MAX_RATIO = 2;

const newCanvas = () => DomUtil.create('canvas', 'leaflet-zoom-animated');

const release = (canvas) => {
  canvas.remove();
  // WebKit frees a canvas's memory only once it has no size.
  canvas.width = 0;
};

/** The view as a rectangle of the projected world, in pixels, with `margin` on every side. */
export const frameOf = (map, margin = 0) => {
  const [{ min }, size, zoom] = [map.getPixelBounds(), map.getSize(), map.getZoom()];
  return {
    zoom,
    margin,
    scale: scaleAt(zoom),
    left: min.x - margin,
    top: min.y - margin,
    width: size.x + 2 * margin,
    height: size.y + 2 * margin,
  };
};

const covers = (drawn, view) => {
  const growth = view.scale / drawn.scale;
  return (
    growth < 2 &&
    drawn.left * growth <= view.left &&
    drawn.top * growth <= view.top &&
    (drawn.left + drawn.width) * growth >= view.left + view.width &&
    (drawn.top + drawn.height) * growth >= view.top + view.height
  );
};

const prepare = (canvas, { width, height }) => {
  const ratio = Math.min(window.devicePixelRatio, MAX_RATIO);
  const [across, down] = [Math.round(width * ratio), Math.round(height * ratio)];
  const context = canvas.getContext('2d');
  if (canvas.width === across && canvas.height === down) context.clearRect(0, 0, width, height);
  else Object.assign(canvas, { width: across, height: down });
  Object.assign(canvas.style, { width: `${width}px`, height: `${height}px` });
  context.setTransform(ratio, 0, 0, ratio, 0, 0);
  return Object.assign(context, { lineJoin: 'round', lineCap: 'round' });
};

/**
 * A canvas that slides and scales with the map, and is painted again when the view settles or
 * leaves it. `paint(context, frame)` draws at once. `paintSlowly` is a generator that draws out of
 * sight over as many animation frames as it needs, so that no gesture waits for it.
 */
const createSurface = (map, { name, zIndex, marginOf, isEmpty, paint, paintSlowly }) => {
  const pane = map.createPane(name);
  pane.style.zIndex = zIndex;
  let [shown, spare] = [newCanvas(), newCanvas()];
  let [drawn, job, stale, waiting, zooming] = [null, null, false, false, false];

  const place = (zoom = map.getZoom(), origin = map.getPixelOrigin()) => {
    if (!drawn) return;
    const growth = scaleAt(zoom) / drawn.scale;
    const corner = point(drawn.left, drawn.top).multiplyBy(growth);
    DomUtil.setTransform(shown, corner.subtract(origin), growth);
  };

  const show = (frame) => {
    drawn = frame;
    place();
    if (!shown.parentNode) pane.append(shown);
  };

  const begin = () => {
    stale = false;
    const frame = frameOf(map, marginOf?.() ?? MARGIN);
    if (isEmpty?.()) {
      drawn = null;
      release(shown);
    } else if (paint) {
      paint(prepare(shown, frame), frame);
      show(frame);
    } else job = { frame, steps: paintSlowly(prepare(spare, frame), frame) };
  };

  const advance = () => {
    const until = performance.now() + SLICE_MS;
    while (!job.steps.next().done) if (performance.now() > until) return;
    [shown, spare] = [spare, shown];
    show(job.frame);
    release(spare);
    job = null;
  };

  const schedule = () => {
    if (waiting || zooming || !(stale || job)) return;
    waiting = true;
    requestAnimationFrame(() => {
      waiting = false;
      if (zooming) return;
      if (!job) begin();
      if (job) advance();
      schedule();
    });
  };

  const redraw = () => {
    stale = true;
    schedule();
  };

  map.on({
    zoomanim: ({ center, zoom }) => {
      zooming = true;
      const corner = map.project(center, zoom).subtract(map.getSize().divideBy(2));
      place(zoom, corner.subtract(map.containerPointToLayerPoint([0, 0])).round());
    },
    'zoom viewreset': () => place(),
    move: () => drawn && !job && !covers(drawn, frameOf(map)) && redraw(),
    moveend: () => {
      zooming = false;
      job = null;
      redraw();
    },
  });
  return { redraw, isBusy: () => stale || Boolean(job) };
};

export default createSurface;
