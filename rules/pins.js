import { scaleAt, xOf, yOf } from './mercator.js';

// In pixels: the side of a counting cell, and the least distance between two pins.
const [CELL, GAP] = [28, 40];
// The box that is read grows in steps of this many cells, so that a small pan reads nothing again.
const STEP = 8;

/** The grid on which a view's records are counted: its cell in degrees, and the box to read. */
export const pinGrid = ({ zoom, center, bbox: [west, south, east, north] }) => {
  const across = (360 * CELL) / scaleAt(Math.round(zoom));
  const down = across * Math.cos((Math.round(center[1] / 10) * 10 * Math.PI) / 180);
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

/** Pins as the map's markers, each with its place in the list as its id. */
export const pinMarkers = (pins) =>
  pins.map(({ count, position }, id) =>
    count > 1 ? { id, position, style: 'cluster', label: count } : { id, position, style: 'pin' },
  );
