import colors from '../src/themes/mapColors.js';
import { clearOf, createLabeller, setFont } from './labels.js';
import { disc, figureOf, fill, isIn, pixelOf, stroke, traceFigure } from './paths.js';
import createSurface, { frameOf } from './surface.js';

const SHAPE_STYLES = {
  preview: { ink: colors.action, ground: colors.action, opacity: 0.15, width: 2 },
  selected: { ink: colors.text, ground: colors.chosen, opacity: 0.3, width: 3 },
  overlap: { ink: colors.warning, ground: colors.warning, opacity: 0.6, width: 2 },
  guide: { ink: colors.text, ground: colors.text, opacity: 0, width: 1.5 },
};

const MARKER_STYLES = {
  point: { radius: 13, ground: colors.text },
  hollow: { radius: 13, ground: colors.page, edge: colors.text },
  muted: { radius: 11, ground: colors.divider, edge: colors.noCrop },
  active: { radius: 17, ground: colors.action, edge: colors.chosen, width: 4 },
  problem: { radius: 14, ground: colors.action, label: '!' },
  // Small and hard to hit by chance, since most taps near one are meant for its field.
  cluster: { radius: 11, reach: 16, ground: colors.page, edge: colors.action },
  pin: { radius: 10, ground: colors.action, lift: 20 },
};

const REACH = 24;

const styleOf = (marker) => MARKER_STYLES[marker.style] ?? MARKER_STYLES.point;

/** Navy or white, whichever reads better on a `#rrggbb` ground. */
const inkOn = (ground) => {
  const [red, green, blue] = [1, 3, 5].map((at) => parseInt(ground.slice(at, at + 2), 16));
  return 0.299 * red + 0.587 * green + 0.114 * blue > 150 ? colors.text : colors.page;
};

const paintPin = (context, x, y, { radius, lift }, ground) => {
  context.beginPath();
  context.moveTo(x, y);
  context.arc(x, y - lift, radius, (5 * Math.PI) / 6, Math.PI / 6);
  context.closePath();
  fill(context, ground);
  stroke(context, colors.page, 2);
  disc(context, x, y - lift, 3, colors.page, colors.page, 1);
};

const paintMarker = (context, marker, [x, y]) => {
  const style = styleOf(marker);
  const ground = marker.color ?? style.ground;
  if (style.lift) {
    paintPin(context, x, y, style, ground);
    return;
  }
  const label = String(marker.label ?? style.label ?? '');
  const radius = Math.max(style.radius, 4 + 3.2 * label.length);
  disc(context, x, y, radius, ground, style.edge ?? colors.page, style.width);
  context.fillStyle = inkOn(ground);
  context.fillText(label, x, y + 0.5);
};

/** What a screen lays over the map: `scene.shapes` and `scene.markers`. `assets` is the layer below. */
const createMarkLayer = (map, scene, assets) => {
  let shapes = [];
  let held = null;

  // A cluster stands for an area, so it may step aside from a name.
  const placed = (frame) => {
    const taken = assets.labels.map((label) => {
      const [x, y] = pixelOf(label.position, frame);
      return { ...label, x, y };
    });
    return (scene.markers ?? []).flatMap((marker) => {
      const [x, y] = pixelOf(held?.id === marker.id ? held.position : marker.position, frame);
      if (!isIn(frame, x, y, 30)) return [];
      if (marker.style !== 'cluster') return { marker, x, y };
      const { radius } = styleOf(marker);
      const box = { x, y, across: radius, down: radius };
      taken.push({ ...box, y: clearOf(taken, box) });
      return { marker, x, y: taken.at(-1).y };
    });
  };

  const paintShapes = (context, frame) => {
    for (const { figure, style } of shapes) {
      const { ink, ground, opacity, width } = SHAPE_STYLES[style] ?? SHAPE_STYLES.preview;
      traceFigure(context, figure, frame);
      if (figure.kind !== 'line') fill(context, ground, figure.kind === 'point' ? 1 : opacity);
      stroke(context, ink, shapes.length > 200 ? 1 : width);
    }
    const write = createLabeller(context);
    for (const { name, figure } of shapes.slice(0, 200)) {
      if (name && figure.paths.length) write([{ text: name }], middleOf(figure.paths[0], frame));
    }
  };

  const surface = createSurface(map, {
    name: 'marks',
    zIndex: 350,
    isEmpty: () => !shapes.length && !scene.markers?.length,
    paint: (context, frame) => {
      paintShapes(context, frame);
      setFont(context, 12);
      for (const { marker, x, y } of placed(frame)) paintMarker(context, marker, [x, y]);
    },
  });

  map.on(
    'labelled',
    () => scene.markers?.some(({ style }) => style === 'cluster') && surface.redraw(),
  );

  return {
    ...surface,
    keys: ['shapes', 'markers'],
    update: (changes) => {
      if ('shapes' in changes) {
        shapes = (scene.shapes ?? []).map((shape) => ({
          ...shape,
          figure: figureOf(shape.geometry),
        }));
      }
      surface.redraw();
    },
    /** The marker nearest a finger: `{ target, position, draggable }`, or null. */
    find: (finger) => {
      let [found, nearest] = [null, REACH];
      for (const { marker, x, y } of placed(frameOf(map))) {
        const { lift = 0, reach = REACH } = styleOf(marker);
        const distance = Math.hypot(x - finger.x, y - lift / 2 - finger.y);
        if (distance <= Math.min(nearest, reach) && marker.style !== 'problem')
          [found, nearest] = [marker, distance];
      }
      return found && { ...found, target: { kind: 'marker', id: found.id } };
    },
    hold: (drag) => {
      held = drag && { id: drag.target.id, position: drag.position };
      surface.redraw();
    },
  };
};

const middleOf = (path, { scale, left, top }) => {
  const middle = (offset) => {
    const values = path.filter((_, i) => i % 2 === offset).sort();
    return ((values[0] + values.at(-1)) / 2) * scale;
  };
  return { x: middle(0) - left, y: middle(1) - top };
};

export default createMarkLayer;
