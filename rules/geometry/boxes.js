import Flatbush from 'flatbush';

// Below this many boxes, comparing them all costs less than building an index.
const INDEX_FROM = 48;

/** `[west, south, east, north]` around lists of positions. */
export const boxOfPaths = (paths) => {
  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  for (let p = 0; p < paths.length; p += 1) {
    const path = paths[p];
    for (let i = 0; i < path.length; i += 1) {
      const x = path[i][0];
      const y = path[i][1];
      if (x < west) west = x;
      if (x > east) east = x;
      if (y < south) south = y;
      if (y > north) north = y;
    }
  }
  return [west, south, east, north];
};

/** Whether two boxes overlap or touch. */
export const boxesMeet = (a, b) => a[0] <= b[2] && b[0] <= a[2] && a[1] <= b[3] && b[1] <= a[3];

/** A spatial index over one or more boxes. */
export const indexBoxes = (boxes) => {
  const index = new Flatbush(boxes.length);
  boxes.forEach((box) => index.add(box[0], box[1], box[2], box[3]));
  index.finish();
  return index;
};

/** Calls `test(i, j)`, with i < j, for boxes that meet, and returns its first truthy answer or null. */
export const findInMeetingBoxes = (boxes, test) => {
  const index = boxes.length >= INDEX_FROM && indexBoxes(boxes);
  for (let i = 0; i < boxes.length; i += 1) {
    const box = boxes[i];
    const near = index && index.search(box[0], box[1], box[2], box[3]);
    const count = near ? near.length : boxes.length;
    for (let k = near ? 0 : i + 1; k < count; k += 1) {
      const j = near ? near[k] : k;
      const found = j > i && boxesMeet(box, boxes[j]) && test(i, j);
      if (found) return found;
    }
  }
  return null;
};
