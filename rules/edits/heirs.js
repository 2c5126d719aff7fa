import { contains } from '../geometry/hit.js';
import { kindOf, measure } from '../geometry/measure.js';
import { pathsOf } from '../geometry/parts.js';
import { sharedGround } from './combine.js';

const SAMPLES_PER_EDGE = [0, 0.25, 0.5, 0.75];

const shareIn = (piece, geometry) => {
  if (kindOf(geometry) === 'polygon') return measure(sharedGround(piece, geometry)).areaHa ?? 0;
  return pathsOf(geometry)
    .flatMap((path) =>
      path.flatMap((a, i) => {
        const b = path[i + 1] ?? a;
        return SAMPLES_PER_EDGE.map((along) => [0, 1].map((n) => a[n] + (b[n] - a[n]) * along));
      }),
    )
    .filter((position) => contains(piece, position)).length;
};

/** Which of the assets that replace a field holds most of a geometry: the first, if none does. */
export const heirOf = (heirs, geometry) => {
  if (!geometry || heirs.length === 1) return heirs[0];
  const shares = heirs.map((heir) => shareIn(heir.geometry, geometry));
  return heirs[shares.indexOf(Math.max(...shares))];
};
