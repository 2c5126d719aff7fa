// A path is a flat list of x and y on the Mercator square; a figure is `{ kind, paths }`.
import { xOf, yOf } from '../rules/mercator.js';

/** A list of positions as a path. */
export const pathOf = (positions) => {
  const path = new Float64Array(positions.length * 2);
  for (let i = 0; i < positions.length; i += 1) {
    path[2 * i] = xOf(positions[i][0]);
    path[2 * i + 1] = yOf(positions[i][1]);
  }
  return path;
};

const PARTS = {
  Point: ['point', (coordinates) => [[coordinates]]],
  MultiPoint: ['point', (coordinates) => coordinates.map((position) => [position])],
  LineString: ['line', (coordinates) => [coordinates]],
  MultiLineString: ['line', (coordinates) => coordinates],
  Polygon: ['area', (coordinates) => coordinates],
  MultiPolygon: ['area', (coordinates) => coordinates.flat()],
};

/** GeoJSON geometry as a figure. */
export const figureOf = (geometry) => {
  const [kind, partsOf] = PARTS[geometry?.type] ?? ['line', () => []];
  return { kind, paths: partsOf(geometry?.coordinates).map(pathOf) };
};

/** A position's place in a frame, in pixels. */
export const pixelOf = ([lon, lat], { scale, left, top }) => [
  xOf(lon) * scale - left,
  yOf(lat) * scale - top,
];

/** Whether a pixel is in a frame, or within `slack` of it. */
export const isIn = ({ width, height }, x, y, slack = 0) =>
  x > -slack && y > -slack && x < width + slack && y < height + slack;

/** Whether a box on the square, `{ x0, y0, x1, y1 }`, touches a frame. */
export const touches = ({ x0, y0, x1, y1 }, { scale, left, top, width, height }) =>
  x1 * scale > left && x0 * scale < left + width && y1 * scale > top && y0 * scale < top + height;

// In pixels: how far beyond the frame a line may still show, and the least bend that is drawn.
const [OUTSIDE, BEND] = [16, 0.4];

/** Adds a path to the context's own, less steps and bends too small to see, and runs beyond one edge. */
export const trace = (context, path, { scale, left, top, width, height }, closed) => {
  const sideOf = (x, y) => {
    if (x < -OUTSIDE) return 1;
    if (x > width + OUTSIDE) return 2;
    if (y < -OUTSIDE) return 3;
    return y > height + OUTSIDE ? 4 : 0;
  };
  let lastX = path[0] * scale - left;
  let lastY = path[1] * scale - top;
  // The direction in which the path left the last point that was drawn.
  let heading = null;
  const runsOn = (x, y, nextX, nextY) => {
    if (!heading) {
      const length = Math.hypot(x - lastX, y - lastY);
      heading = { x: (x - lastX) / length, y: (y - lastY) / length };
    }
    const aside = (nextX - lastX) * heading.y - (nextY - lastY) * heading.x;
    return Math.abs(aside) < BEND && (nextX - x) * heading.x + (nextY - y) * heading.y >= 0;
  };
  context.moveTo(lastX, lastY);
  for (let i = 2; i < path.length; i += 2) {
    const x = path[i] * scale - left;
    const y = path[i + 1] * scale - top;
    if (i + 2 < path.length) {
      if (Math.abs(x - lastX) + Math.abs(y - lastY) < 1.5) continue;
      const nextX = path[i + 2] * scale - left;
      const nextY = path[i + 3] * scale - top;
      const side = sideOf(x, y);
      if (side && side === sideOf(lastX, lastY) && side === sideOf(nextX, nextY)) continue;
      if (runsOn(x, y, nextX, nextY)) continue;
    }
    context.lineTo(x, y);
    heading = null;
    lastX = x;
    lastY = y;
  }
  if (closed) context.closePath();
};

/** Strokes the context's path. */
export const stroke = (context, color, width) => {
  context.strokeStyle = color;
  context.lineWidth = width;
  context.stroke();
};

/** Fills the context's path, leaving its holes. */
export const fill = (context, color, opacity = 1) => {
  context.fillStyle = color;
  context.globalAlpha = opacity;
  context.fill('evenodd');
  context.globalAlpha = 1;
};

/** Draws a filled circle with an outline. */
export const disc = (context, x, y, radius, color, outline, width = 2) => {
  context.beginPath();
  context.arc(x, y, radius, 0, 2 * Math.PI);
  fill(context, color);
  stroke(context, outline, width);
};

/** Makes a figure the context's path. Its points become circles of `radius`. */
export const traceFigure = (context, { kind, paths }, frame, radius = 7) => {
  context.beginPath();
  for (const path of paths) {
    if (kind === 'point') {
      const [x, y] = [path[0] * frame.scale - frame.left, path[1] * frame.scale - frame.top];
      context.moveTo(x + radius, y);
      context.arc(x, y, radius, 0, 2 * Math.PI);
    } else trace(context, path, frame, kind === 'area');
  }
};
