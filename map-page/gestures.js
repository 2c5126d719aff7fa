import { metresPerPixelAt } from '../rules/mercator.js';
import watchKeys from './keys.js';

// A gloved finger wanders this many pixels during a tap.
const TAP_SLOP = 10;
// How long a dropped handle stays where it was left, while the app takes the change in.
const SETTLE_MS = 250;

/**
 * Reports taps, and drags of what `layers` find under the finger. Any other touch is left to
 * Leaflet, which pans and zooms.
 */
const watchGestures = (map, layers, send) => {
  let press = null;
  let settling = null;

  const placeOf = (pixel) => {
    const { lng, lat } = map.containerPointToLatLng(pixel);
    return { position: [lng, lat], metresPerPixel: metresPerPixelAt(lat, map.getZoom()) };
  };

  const settle = () => {
    clearTimeout(settling);
    settling = null;
    layers.forEach((layer) => layer.hold(null));
  };

  // The handle keeps its distance from the finger, so it does not jump when first moved.
  const reportDrag = (phase, pixel) => {
    const { layer, target, start, anchor } = press;
    const drag = {
      ...placeOf(anchor.add(pixel).subtract(start)),
      from: placeOf(anchor).position,
      target,
      phase,
    };
    layer.hold(drag);
    send({ type: 'drag', ...drag });
  };

  const finish = (phase, pixel) => {
    if (press.draggable && press.moved) {
      reportDrag(phase, pixel);
      settling = setTimeout(settle, phase === 'end' ? SETTLE_MS : 0);
    }
    map.dragging.enable();
    press = null;
  };

  const onDown = (event) => {
    // A second finger makes it a pinch.
    if (press) finish('cancel', press.start);
    if (!event.isPrimary || event.button) return;
    if (settling) settle();
    const start = map.mouseEventToContainerPoint(event);
    press = { start, pointerId: event.pointerId, target: null };
    for (const layer of layers) {
      const { target, position, draggable } = layer.find(start) ?? {};
      if (!target) continue;
      const anchor = position
        ? map.project([position[1], position[0]]).subtract(map.getPixelBounds().min)
        : start;
      Object.assign(press, { layer, target, anchor, draggable });
      break;
    }
    if (press.draggable) map.dragging.disable();
  };

  const onMove = (event) => {
    if (event.pointerId !== press?.pointerId) return;
    const pixel = map.mouseEventToContainerPoint(event);
    if (!press.moved && pixel.distanceTo(press.start) > TAP_SLOP) {
      press.moved = true;
      if (press.draggable) reportDrag('start', press.start);
    }
    if (press.moved && press.draggable) reportDrag('move', pixel);
  };

  const onUp = (event) => {
    if (event.pointerId !== press?.pointerId) return;
    const pixel = map.mouseEventToContainerPoint(event);
    const lifted = event.type === 'pointerup';
    if (lifted && !press.moved) send({ type: 'tap', ...placeOf(pixel), target: press.target });
    finish(lifted ? 'end' : 'cancel', pixel);
  };

  // In the capture phase, so that panning is off before Leaflet sees the touch.
  document.addEventListener('pointerdown', onDown, true);
  document.addEventListener('pointermove', onMove, true);
  document.addEventListener('pointerup', onUp, true);
  document.addEventListener('pointercancel', onUp, true);
  // The click that follows a touch would land on whatever the tap has just opened.
  document.addEventListener('touchend', (event) => event.cancelable && event.preventDefault());
  watchKeys(map, (pixel) => {
    const { target = null } = layers.map((layer) => layer.find(pixel)).find(Boolean) ?? {};
    send({ type: 'tap', ...placeOf(pixel), target });
  });
  return { isBusy: () => Boolean(settling) };
};

export default watchGestures;
