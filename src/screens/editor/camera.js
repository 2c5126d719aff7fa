import { originOf, resultOf } from '../../../rules/edits/steps.js';
import { boxOfPaths } from '../../../rules/geometry/boxes.js';
import { pathsOf } from '../../../rules/geometry/parts.js';

/** From further out than this a finger covers whole fields, and the view may hold thousands. */
export const FIELD_METRES_PER_PIXEL = 20;

/** Brings positions into view, unless they already are at a scale that shows fields. */
export const keepInView = (map, positions) => {
  const box = boxOfPaths([positions]);
  const { bbox, metresPerPixel } = map?.view() ?? {};
  const inView =
    bbox && box[0] > bbox[0] && box[1] > bbox[1] && box[2] < bbox[2] && box[3] < bbox[3];
  if (inView && metresPerPixel < FIELD_METRES_PER_PIXEL) return;
  if (positions.length > 1) map?.fitTo(box);
  else map?.centreOn(positions[0]);
};

/** The box around `{ geometry }` shapes. */
export const boxAroundShapes = (shapes) =>
  boxOfPaths(shapes.flatMap(({ geometry }) => pathsOf(geometry)));

/** Fits the map to a step's pivot or plots, if it has them. */
export const showLayout = (map, step) => {
  if (step && originOf(step)) map.fitTo(boxAroundShapes(resultOf(step)));
};
