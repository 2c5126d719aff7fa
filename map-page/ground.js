import colors from '../src/themes/mapColors.js';
import { createLabeller, roomIn } from './labels.js';
import { fill, stroke, touches, traceFigure } from './paths.js';
import createSurface from './surface.js';

// The coast is only good to a few kilometres, so closer in it would put real farms in the sea.
const [FADE_FROM, FADE_TO] = [7.5, 9.5];

const decodeRing = (steps, size) => {
  const path = Float64Array.from(steps, (step) => step / size);
  const box = { x0: path[0], y0: path[1], x1: path[0], y1: path[1] };
  for (let i = 2; i < path.length; i += 2) {
    path[i] += path[i - 2];
    path[i + 1] += path[i - 1];
    box.x0 = Math.min(box.x0, path[i]);
    box.x1 = Math.max(box.x1, path[i]);
    box.y0 = Math.min(box.y0, path[i + 1]);
    box.y1 = Math.max(box.y1, path[i + 1]);
  }
  return { ...box, kind: 'area', paths: [path] };
};

const decodeWorld = (text) => {
  const { size, lands } = JSON.parse(text);
  return lands.map(([name, steps]) => ({ name, ...decodeRing(steps, size) }));
};

function* paintWorld(context, frame, lands) {
  context.fillStyle = colors.sea;
  context.fillRect(0, 0, frame.width, frame.height);
  const shown = lands.filter(
    (land) => touches(land, frame) && (land.x1 - land.x0) * frame.scale > 1,
  );
  for (const land of shown) {
    traceFigure(context, land, frame);
    fill(context, colors.land);
    stroke(context, colors.border, 0.75);
    yield;
  }
  const write = createLabeller(context, 12);
  for (const land of shown.filter(({ name, x0, x1 }) => name && (x1 - x0) * frame.scale > 30)) {
    const spot = roomIn(land, land, frame);
    const fits = land.name.length * 6 < spot.room;
    if (fits) write([{ text: land.name, color: colors.muted }], { ...spot, room: Infinity });
    yield;
  }
}

/** Plain land under a faint grid, which shows the map moving where there is nothing else. */
const paintGrid = (context, { zoom, left, top, width, height }, opacity) => {
  context.globalAlpha = opacity;
  context.fillStyle = colors.land;
  context.fillRect(0, 0, width, height);
  context.fillStyle = colors.grid;
  const step = 32 * 2 ** (zoom % 1);
  for (let x = -(left % step); x < width; x += step) context.fillRect(Math.round(x), 0, 1, height);
  for (let y = -(top % step); y < height; y += step) context.fillRect(0, Math.round(y), width, 1);
  context.globalAlpha = 1;
};

/** The base map: countries from afar, squared paper close up. `worldText` is read when first needed. */
const createGround = (map, worldText) => {
  let lands;
  return createSurface(map, {
    name: 'ground',
    zIndex: 100,
    *paintSlowly(context, frame) {
      if (frame.zoom < FADE_TO) {
        lands ??= decodeWorld(worldText);
        yield* paintWorld(context, frame, lands);
      }
      const opacity = (frame.zoom - FADE_FROM) / (FADE_TO - FADE_FROM);
      if (opacity > 0) paintGrid(context, frame, Math.min(1, opacity));
    },
  });
};

export default createGround;
