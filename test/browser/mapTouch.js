// Real touch input on the map that is showing, at positions given as [lon, lat].
import { scaleAt, xOf, yOf } from '../../rules/mercator.js';
import { expect } from './harness.js';

const mapFrame = (page) => page.locator('iframe').filter({ visible: true }).last();

/** What the map shows once it has finished drawing: `{ names, markers, shapes, sketch, view, ... }`. */
export const mapScene = async (page) => {
  let scene;
  const inspect = ({ contentWindow }) =>
    new Promise((resolve) => {
      // Two frames let a message or a resize that is under way arrive first.
      const read = () => resolve({ ...contentWindow.farmMap?.inspect(), assets: undefined });
      requestAnimationFrame(() => requestAnimationFrame(read));
    });
  await expect
    .poll(
      async () => {
        scene = await mapFrame(page).evaluate(inspect);
        return scene.busy;
      },
      { intervals: [20, 50, 100] },
    )
    .toBe(false);
  return scene;
};

const moveMap = async (page, view) => {
  await mapScene(page);
  await mapFrame(page).evaluate(
    ({ contentWindow }, to) => contentWindow.farmMap.receive({ type: 'camera', ...to }),
    view,
  );
  await mapScene(page);
};

/** Moves the map to show `[west, south, east, north]`. */
export const viewMap = (page, bbox) => moveMap(page, { bbox });

/** A position's pixel on the page. */
export const pixelOnMap = async (page, [lon, lat]) => {
  const { zoom, bbox } = (await mapScene(page)).view;
  const box = await mapFrame(page).boundingBox();
  return {
    x: box.x + (xOf(lon) - xOf(bbox[0])) * scaleAt(zoom),
    y: box.y + (yOf(lat) - yOf(bbox[3])) * scaleAt(zoom),
  };
};

/** A position's pixel, once the map has been panned if it is out of view or near a button. */
const reach = async (page, position) => {
  const pixel = await pixelOnMap(page, position);
  const isClear = await mapFrame(page).evaluate(
    (frame, { x, y }) =>
      [-14, 14].every((a) =>
        [-14, 14].every((b) => document.elementFromPoint(x + a, y + b) === frame),
      ),
    pixel,
  );
  if (isClear) return pixel;
  await moveMap(page, { center: position, zoom: (await mapScene(page)).view.zoom });
  return pixelOnMap(page, position);
};

export const tapMap = async (page, position) => {
  const { x, y } = await reach(page, position);
  await page.touchscreen.tap(x, y);
};

export const dragMap = async (page, from, to, steps = 6) => {
  const start = await reach(page, from);
  const end = await pixelOnMap(page, to);
  const session = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', start);
  for (let i = 1; i <= steps; i += 1) {
    const along = (axis) => start[axis] + ((end[axis] - start[axis]) * i) / steps;
    await touch('touchMove', { x: along('x'), y: along('y') });
  }
  await touch('touchEnd');
  await session.detach();
  await mapScene(page);
};
