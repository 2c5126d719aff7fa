import { positionAt } from '../rules/mercator.js';
import { applySketchChange } from '../rules/sketchChanges.js';
import colors from '../src/themes/mapColors.js';
import { disc, fill, isIn, pathOf, pixelOf, stroke, trace } from './paths.js';
import createSurface, { frameOf } from './surface.js';

// In pixels: a finger's reach, the least gap between handles, and the least edge with a midpoint.
const [REACH, HANDLE_GAP, MIDPOINT_FROM] = [26, 20, 64];

const projected = (paths) => paths.map(({ points, closed }) => ({ closed, flat: pathOf(points) }));

/** The held paths, projected, as they look under the finger before the app has answered. */
const draggedPaths = ({ paths, flats, target, position, from }, snap) => {
  if (target.kind === 'shape') {
    const shift = ([lon, lat]) => [lon + position[0] - from[0], lat + position[1] - from[1]];
    return projected(paths.map((path) => ({ ...path, points: path.points.map(shift) })));
  }
  const { closed, flat: before } = flats[target.path];
  const after = before.subarray(2 * target.index + (target.kind === 'vertex' ? 2 : 0));
  const flat = new Float64Array(2 * target.index + 2 + after.length);
  flat.set(before.subarray(0, 2 * target.index));
  flat.set(pathOf([snap ?? position]), 2 * target.index);
  flat.set(after, 2 * target.index + 2);
  return flats.map((path, i) => (i === target.path ? { closed, flat } : path));
};

const spans = (across, down, length) => across * across + down * down >= length * length;

/** The handles in a frame. Where vertices crowd, only some get one until the user zooms in. */
const handlesOf = (paths, { handles = true, midpoints = true, selected }, frame) => {
  const found = [];
  const add = (kind, path, index, x, y) => {
    if (isIn(frame, x, y, REACH)) found.push({ kind, path, index, x, y });
  };
  (handles ? paths : []).forEach(({ flat, closed }, path) => {
    const count = flat.length / 2;
    const xAt = (i) => flat[2 * (i % count)] * frame.scale - frame.left;
    const yAt = (i) => flat[2 * (i % count) + 1] * frame.scale - frame.top;
    let last = 0;
    for (let i = 0; i < count; i += 1) {
      const x = xAt(i);
      const y = yAt(i);
      const isEnd = i === 0 || i === count - 1 || (selected?.path === path && selected.index === i);
      if (isEnd || spans(x - xAt(last), y - yAt(last), HANDLE_GAP)) {
        add('vertex', path, i, x, y);
        last = i;
      }
      const hasEdge = midpoints && (i < count - 1 || (closed && count > 2));
      if (hasEdge && spans(xAt(i + 1) - x, yAt(i + 1) - y, MIDPOINT_FROM)) {
        add('midpoint', path, i + 1, (x + xAt(i + 1)) / 2, (y + yAt(i + 1)) / 2);
      }
    }
  });
  return found;
};

const traceAll = (context, paths, frame) => {
  context.beginPath();
  for (const { flat, closed } of paths) if (flat.length) trace(context, flat, frame, closed);
};

const paintSketch = (context, frame, paths, sketch) => {
  const ink = sketch.invalid ? colors.action : colors.text;
  traceAll(
    context,
    paths.filter(({ closed }) => closed),
    frame,
  );
  fill(context, sketch.invalid ? colors.action : colors.chosen, 0.25);
  traceAll(context, paths, frame);
  stroke(context, colors.page, 5.5);
  stroke(context, ink, 2.5);
  for (const { kind, path, index, x, y } of handlesOf(paths, sketch, frame)) {
    const chosen = sketch.selected?.path === path && sketch.selected.index === index;
    if (kind === 'midpoint') disc(context, x, y, 5, ink, colors.page);
    else if (chosen) disc(context, x, y, 11, colors.action, colors.page, 3);
    else disc(context, x, y, 8, colors.page, ink, 2.5);
  }
  if (sketch.snap) {
    context.beginPath();
    context.arc(...pixelOf(sketch.snap, frame), 20, 0, 2 * Math.PI);
    stroke(context, colors.me, 3);
  }
};

/** The shape being edited, with its handles. */
const createSketchLayer = (map, scene) => {
  let held = null;

  const surface = createSurface(map, {
    name: 'sketch',
    zIndex: 340,
    // The map stands still during a drag, whose every frame costs by the size of the canvas.
    marginOf: () => (held ? 0 : 48),
    isEmpty: () => !scene.sketch,
    paint: (context, frame) => {
      const { sketch } = scene;
      const paths = held ? draggedPaths(held, sketch.snap) : projected(sketch.paths);
      const selected = held ? held.target : sketch.selected;
      paintSketch(context, frame, paths, { ...sketch, selected });
    },
  });

  const isOnShape = (paths, frame, { x, y }) => {
    const context = document.createElement('canvas').getContext('2d');
    traceAll(context, paths, frame);
    context.lineWidth = 2 * REACH;
    return context.isPointInStroke(x, y) || (paths[0]?.closed && context.isPointInPath(x, y));
  };

  return {
    ...surface,
    keys: ['sketchChange'],
    update: ({ sketchChange }) => {
      scene.sketch = applySketchChange(scene.sketch, sketchChange);
      surface.redraw();
    },
    /** The handle nearest a finger, or the whole shape if it may be moved. */
    find: (finger) => {
      if (!scene.sketch) return null;
      const [frame, paths] = [frameOf(map), projected(scene.sketch.paths)];
      const distance = ({ x, y }) => Math.hypot(x - finger.x, y - finger.y);
      const [handle] = handlesOf(paths, scene.sketch, frame)
        .filter((candidate) => distance(candidate) <= REACH)
        .sort((a, b) => distance(a) - distance(b));
      if (scene.sketch.movable) {
        const grabbed = handle || isOnShape(paths, frame, finger);
        return grabbed ? { target: { kind: 'shape' }, draggable: true } : null;
      }
      if (!handle) return null;
      const { x, y, ...target } = handle;
      const position = positionAt((x + frame.left) / frame.scale, (y + frame.top) / frame.scale);
      return { target, position, draggable: true };
    },
    hold: (drag) => {
      const { paths } = scene.sketch ?? {};
      held = drag && paths && { ...(held ?? { paths, flats: projected(paths) }), ...drag };
      surface.redraw();
    },
  };
};

export default createSketchLayer;
