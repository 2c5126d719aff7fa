import { positionAt } from '../rules/mercator.js';
import colors from '../src/themes/mapColors.js';
import createAssetStore from './assetStore.js';
import { createLabeller, roomIn } from './labels.js';
import { fill, stroke, touches, traceFigure } from './paths.js';
import createSurface, { frameOf } from './surface.js';

// In pixels: below the first a shape is drawn as its box, and below the second it has no name.
const [OUTLINE_FROM, NAME_FROM] = [8, 36];
const POINTS_FROM_ZOOM = 13;
const MARGIN = 128;

const stripes = (context) => {
  const tile = Object.assign(document.createElement('canvas'), { width: 14, height: 14 });
  const pen = tile.getContext('2d');
  for (const x of [0, 14, 28]) {
    pen.moveTo(x + 2, -2);
    pen.lineTo(x - 16, 16);
  }
  stroke(pen, colors.action, 3);
  return context.createPattern(tile, 'repeat');
};

const paintBox = (context, { x0, y0, x1, y1 }, { scale, left, top }, color) => {
  const [width, height] = [Math.max(3, (x1 - x0) * scale), Math.max(3, (y1 - y0) * scale)];
  context.fillStyle = color;
  context.fillRect(
    Math.round(x0 * scale - left),
    Math.round(y0 * scale - top),
    Math.floor(width),
    Math.floor(height),
  );
};

const paintFigure = (context, { figure, extent }, frame, { color, warning, chosen, faint }) => {
  const large = extent * frame.scale > NAME_FROM;
  traceFigure(context, figure, frame, frame.zoom < POINTS_FROM_ZOOM ? 3 : 7);
  if (figure.kind === 'point') {
    if (chosen) stroke(context, colors.chosen, 14);
    fill(context, color);
    stroke(context, colors.page, 2);
    return;
  }
  if (figure.kind === 'area') {
    fill(context, chosen ? colors.chosen : color, (chosen ? 0.45 : 0.3) * (faint ? 0.4 : 1));
    if (warning) fill(context, warning, 0.45);
  }
  if (chosen) stroke(context, colors.chosen, 9);
  // A white edge keeps a dark line in sight on imagery.
  else if (faint && large) stroke(context, colors.page, 5);
  const ink = warning ? colors.action : color;
  stroke(context, chosen ? colors.text : ink, large ? 2.5 : 1);
};

const nameSpot = (entry, frame) => {
  const { kind, paths } = entry.figure;
  if (kind === 'area') return roomIn(entry.figure, entry, frame);
  const [path] = paths;
  const last = path.length / 2 - 1;
  const [a, b] = [2 * Math.floor(last / 2), 2 * Math.ceil(last / 2)];
  return {
    x: ((path[a] + path[b]) / 2) * frame.scale - frame.left,
    y: ((path[a + 1] + path[b + 1]) / 2) * frame.scale - frame.top + (kind === 'point' ? 19 : 0),
  };
};

/** The organisation's shapes, coloured by type or as `scene.fieldLooks` says, with their names. */
const createAssetLayer = (map, scene, ask) => {
  const layer = { names: [], labels: [], count: 0 };
  let looks = new Map();

  const inFrame = (frame) => {
    const hidden = new Set([...(scene.hideIds ?? []), ...(scene.hideTypes ?? [])]);
    return store.entries.filter(
      (entry) => touches(entry, frame) && !hidden.has(entry.type) && !hidden.has(entry.id),
    );
  };
  const isOutlined = ({ extent }, { scale }) => !extent || extent * scale >= OUTLINE_FROM;
  const loadOutlines = (entries, frame) =>
    store.load(entries.filter((entry) => !entry.figure && isOutlined(entry, frame)));

  function* paintNames(context, entries, frame) {
    const write = createLabeller(context);
    const [names, labels] = [[], []];
    const hasRoom = ({ figure, extent }) =>
      figure?.paths.length &&
      (extent ? extent * frame.scale > NAME_FROM : frame.zoom > POINTS_FROM_ZOOM + 1);
    // Warnings take their room first.
    const isWarned = ({ id }) => Number(Boolean(looks.get(id)?.warning));
    for (const entry of entries.filter(hasRoom).sort((a, b) => isWarned(b) - isWarned(a))) {
      const { note, warning } = looks.get(entry.id) ?? {};
      const spot = nameSpot(entry, frame);
      const lines = [
        !scene.hideNames && { text: entry.name },
        note && { text: note, color: colors.muted },
        ...(warning ?? []).map((text) => ({ text, color: colors.action })),
      ].filter(Boolean);
      // A warning may spill over its field's edge: it must never be cut short.
      const room = warning ? 260 : spot.room;
      // A crop that is too long for its field does not take the name with it.
      const lastResort = note && !warning && !scene.hideNames && [lines[0]];
      const box =
        lines.length > 0 &&
        (write(lines, { ...spot, room }) || (lastResort && write(lastResort, spot)));
      if (box) {
        names.push(...box.lines.map(({ text }) => text));
        const { scale, left, top } = frame;
        labels.push({
          ...box,
          position: positionAt((box.x + left) / scale, (box.y + top) / scale),
        });
      }
      yield;
    }
    Object.assign(layer, { names, labels });
    map.fire('labelled');
  }

  const surface = createSurface(map, {
    name: 'assets',
    zIndex: 300,
    marginOf: () => MARGIN,
    isEmpty: () => !store.entries.length,
    *paintSlowly(context, frame) {
      const entries = inFrame(frame);
      loadOutlines(entries, frame);
      const selected = new Set(scene.selectedIds);
      const [pattern, faint] = [stripes(context), scene.imagery?.length > 0];
      const draw = (entry, chosen) => {
        const look = looks.get(entry.id);
        const fieldColor = entry.type === 'boundary' && (look?.color ?? scene.fieldColor);
        const color = fieldColor || (colors.types[entry.type] ?? colors.types.other);
        const warning = look?.warning && pattern;
        if (!isOutlined(entry, frame)) {
          paintBox(
            context,
            entry,
            frame,
            (chosen && colors.chosen) || (warning ? colors.action : color),
          );
        } else if (entry.figure)
          paintFigure(context, entry, frame, { color, warning, chosen, faint });
      };
      for (let i = 0; i < entries.length; i += 1) {
        if (!selected.has(entries[i].id)) draw(entries[i], false);
        if (i % 20 === 0) yield;
      }
      for (const entry of entries.filter(({ id }) => selected.has(id))) {
        draw(entry, true);
        yield;
      }
      yield* paintNames(context, entries, frame);
      layer.count = entries.length;
    },
  });

  const store = createAssetStore(ask, (more) => {
    if (more) {
      const frame = frameOf(map, MARGIN);
      loadOutlines(inFrame(frame), frame);
    }
    surface.redraw();
  });

  return Object.assign(layer, {
    keys: [
      'assets',
      'fieldLooks',
      'fieldColor',
      'selectedIds',
      'hideIds',
      'hideTypes',
      'hideNames',
      'imagery',
    ],
    update: (changes) => {
      if ('assets' in changes) store.setIndex(scene.assets ?? '[]');
      if ('fieldLooks' in changes) looks = new Map(scene.fieldLooks);
      surface.redraw();
    },
    isBusy: () => surface.isBusy() || store.isLoading(),
  });
};

export default createAssetLayer;
