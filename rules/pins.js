import { boxOfPaths } from './geometry/boxes.js';
import { kindOf, partsOf, pathsOf } from './geometry/parts.js';
import { scaleAt, xOf, yOf } from './mercator.js';

// In pixels: the side of a counting cell, and the least distance between two pins.
const [CELL, GAP] = [32, 40];
// The box that is read grows in steps of this many cells, so that a small pan reads nothing again.
const STEP = 8;

/**
 * The grid on which a view's records are counted: its cell in degrees, and the box to read. Each side
 * of a cell is 360 halved some number of times, so that smaller cells add up to it exactly.
 */
export const pinGrid = ({ zoom, center, bbox: [west, south, east, north] }) => {
  const across = (360 * CELL) / scaleAt(Math.round(zoom));
  const squeeze = Math.cos((Math.round(center[1] / 10) * 10 * Math.PI) / 180);
  const down = across * 2 ** Math.round(Math.log2(Math.max(squeeze, 0.1)));
  const before = (value, cell) => Math.floor(value / cell / STEP - 0.5) * STEP * cell;
  const beyond = (value, cell) => Math.ceil(value / cell / STEP + 0.5) * STEP * cell;
  return {
    across,
    down,
    bbox: [before(west, across), before(south, down), beyond(east, across), beyond(north, down)],
  };
};

/**
 * Joins counted cells, `[count, lon, lat, west, south, east, north]`, into pins that do not cover
 * each other at this zoom: `{ count, position, boxes }`.
 */
export const clusterCells = (cells, zoom) => {
  const scale = scaleAt(zoom) / GAP;
  const squares = new Map();
  const pins = [];
  const near = (x, y) => {
    for (let column = Math.floor(x) - 1; column <= x + 1; column += 1) {
      for (let row = Math.floor(y) - 1; row <= y + 1; row += 1) {
        const found = squares
          .get(`${column} ${row}`)
          ?.find((pin) => Math.hypot(pin.x - x, pin.y - y) < 1);
        if (found) return found;
      }
    }
    return null;
  };
  for (const [count, lon, lat, ...box] of [...cells].sort((a, b) => b[0] - a[0])) {
    const [x, y] = [xOf(lon) * scale, yOf(lat) * scale];
    const pin = near(x, y);
    if (pin) {
      pin.count += count;
      pin.boxes.push(box);
    } else {
      const square = `${Math.floor(x)} ${Math.floor(y)}`;
      pins.push({ x, y, count, position: [lon, lat], boxes: [box] });
      squares.set(square, [...(squares.get(square) ?? []), pins.at(-1)]);
    }
  }
  return pins;
};

const largest = (list, sizeOf) =>
  list.reduce((best, each) => (sizeOf(each) > sizeOf(best) ? each : best));

const spotInside = (parts) => {
  const rings = largest(parts, ([shell]) => {
    const [west, south, east, north] = boxOfPaths([shell]);
    return (east - west) * (north - south);
  });
  const [, south, , north] = boxOfPaths(rings);
  // Above the middle, so that the name stays clear.
  const lat = south + (north - south) * 0.62;
  const crossings = rings
    .flatMap((ring) => ring.slice(1).map((to, i) => [ring[i], to]))
    .filter(([from, to]) => from[1] > lat !== to[1] > lat)
    .map(([[x0, y0], [x1, y1]]) => x0 + ((x1 - x0) * (lat - y0)) / (y1 - y0))
    .sort((a, b) => a - b);
  const runs = crossings.flatMap((lon, i) => (i % 2 ? [[crossings[i - 1], lon]] : []));
  const [west, east] = largest(runs, ([from, to]) => to - from);
  return [(west + east) / 2, lat];
};

/** Where records with no position of their own stand: inside a polygon, or on a line or point. */
export const pinSpot = (geometry) => {
  if (kindOf(geometry) === 'polygon') return spotInside(partsOf(geometry));
  const path = largest(pathsOf(geometry), ({ length }) => length);
  const middle = (path.length - 1) / 2;
  return [0, 1].map((axis) => (path[Math.floor(middle)][axis] + path[Math.ceil(middle)][axis]) / 2);
};

/** Pins as the map's markers, each with its place in the list as its id. */
export const pinMarkers = (pins) =>
  pins.map(({ count, position }, id) =>
    count > 1 ? { id, position, style: 'cluster', label: count } : { id, position, style: 'pin' },
  );
