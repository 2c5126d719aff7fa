import { z } from 'zod';
import { bearingDeg, destination, distanceM } from '../geometry/measure.js';
import { metresPerDegree, RADIANS } from '../geometry/plane.js';

const DEGREES_PER_STEP = 3;

/** The least and the most of each setting of a pivot or a block of plots. */
export const LAYOUT_LIMITS = {
  radiusM: [5, 2000],
  bearing: [0, 360],
  endBearing: [0, 360],
  rows: [1, 99],
  columns: [1, 99],
  widthM: [0.2, 1000],
  lengthM: [0.2, 2000],
  columnGapM: [0, 100],
  rowGapM: [0, 100],
};

export const MOST_PLOTS = 1000;

const within = (name) => {
  const [least, most] = LAYOUT_LIMITS[name];
  const number = z.number('invalid_number').min(least, 'layout_range').max(most, 'layout_range');
  return ['rows', 'columns'].includes(name) ? number.int('layout_whole') : number;
};

const settings = (...names) => Object.fromEntries(names.map((name) => [name, within(name)]));

/** What a person may type for each layout. Messages are text keys. */
export const LAYOUT_INPUTS = {
  pivot: z
    .object({ ...settings('radiusM', 'bearing', 'endBearing'), sector: z.boolean() })
    .refine(({ sector, bearing, endBearing }) => !sector || (endBearing - bearing) % 360 !== 0, {
      path: ['endBearing'],
      message: 'layout_no_sweep',
    }),
  plots: z
    .object(settings('rows', 'columns', 'widthM', 'lengthM', 'columnGapM', 'rowGapM', 'bearing'))
    .refine(({ rows, columns }) => rows * columns <= MOST_PLOTS, {
      path: ['columns'],
      message: 'layout_too_many',
    }),
};

/** Each layout's first settings: a quarter-section pivot, and a small block of drilled plots. */
export const firstLayout = (tool, unitSystem) => {
  const size = (metres, feet) => (unitSystem === 'imperial' ? feet * 0.3048 : metres);
  const [widthM, lengthM] = [size(3, 10), size(10, 30)];
  return tool === 'pivot'
    ? { radiusM: size(400, 1320), sector: false, bearing: 90, endBearing: 0 }
    : { rows: 3, columns: 4, widthM, lengthM, columnGapM: 0, rowGapM: 0, bearing: 0 };
};

/** A pivot's circle, or its sector clockwise from `bearing` to `endBearing`, with the exact area. */
export const pivotPolygon = (centre, { radiusM, sector, bearing, endBearing }) => {
  const sweep = (sector && (endBearing - bearing + 360) % 360) || 360;
  const steps = Math.ceil(sweep / DEGREES_PER_STEP);
  const step = (sweep / steps) * RADIANS;
  // Chords cut inside the circle, so the corners sit a few centimetres outside it to make up.
  const reach = radiusM * Math.sqrt(step / Math.sin(step));
  const arc = Array.from({ length: steps + 1 }, (_, i) =>
    destination(centre, bearing + sweep - (sweep * i) / steps, reach),
  );
  const ring = sweep === 360 ? arc.slice(1) : [centre, ...arc];
  return { type: 'Polygon', coordinates: [[...ring, ring[0]]] };
};

/**
 * A block of plots from its front left corner: `[{ label, geometry }]`. Rows follow each other
 * along `bearing`, and plot 203 is the third from the left in the second row.
 */
export const plotBlock = (corner, layout) => {
  const { rows, columns, widthM, lengthM, columnGapM, rowGapM, bearing } = layout;
  const [sin, cos] = [Math.sin(bearing * RADIANS), Math.cos(bearing * RADIANS)];
  const [, perLat] = metresPerDegree(corner[1]);
  const at = ([right, ahead]) => {
    const lat = corner[1] + (ahead * cos - right * sin) / perLat;
    return [corner[0] + (ahead * sin + right * cos) / metresPerDegree(lat)[0], lat];
  };
  return Array.from({ length: rows * columns }, (_, i) => {
    const [row, column] = [Math.floor(i / columns), i % columns];
    const [left, right] = [column, column + 1].map((n) => n * widthM + column * columnGapM);
    const [front, back] = [row, row + 1].map((n) => n * lengthM + row * rowGapM);
    const ring = [
      [left, front],
      [right, front],
      [right, back],
      [left, back],
      [left, front],
    ].map(at);
    return {
      label: String((row + 1) * 100 + column + 1),
      geometry: { type: 'Polygon', coordinates: [ring] },
    };
  });
};

/** Where a layout's handles stand, by the bearing that each one sets. */
export const layoutHandles = (origin, layout) => {
  const reach = layout.radiusM ?? layout.rows * (layout.lengthM + layout.rowGapM) - layout.rowGapM;
  return (layout.sector ? ['bearing', 'endBearing'] : ['bearing']).map((id) => ({
    id,
    position: destination(origin, layout[id], reach),
  }));
};

/** A layout with one handle pulled to a position. That turns it, and sets a pivot's radius. */
export const pullHandle = (origin, layout, handle, position) => {
  const turned = { ...layout, [handle]: Math.round(bearingDeg(origin, position) * 10) / 10 };
  if (!layout.radiusM || handle !== 'bearing') return turned;
  const [least, most] = LAYOUT_LIMITS.radiusM;
  const radiusM = Math.round(distanceM(origin, position) * 10) / 10;
  return { ...turned, radiusM: Math.min(most, Math.max(least, radiusM)) };
};
