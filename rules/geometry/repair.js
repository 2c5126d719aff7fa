import { difference } from '@turf/difference';
import { union } from '@turf/union';
import { placeInRing } from './edges.js';
import { partsOf } from './parts.js';
import { tidy } from './tidy.js';
import { ringsAround } from './tidyRings.js';

const SAMPLED_VERTICES = 32;
const MOSTLY = 0.75;

const liesMostlyIn = (inner, outer) => {
  const stride = Math.ceil(inner.length / SAMPLED_VERTICES);
  const sample = inner.slice(1).filter((_, i) => i % stride === 0);
  return sample.filter((p) => placeInRing(outer, p) >= 0).length >= sample.length * MOSTLY;
};

const polygonOf = (ring) => ({
  type: 'Feature',
  geometry: { type: 'Polygon', coordinates: [ring] },
});

const collect = (features) => ({ type: 'FeatureCollection', features: features.filter(Boolean) });

// Outlines first, then the holes in them, then the islands in those.
const layersOf = (parts) => {
  const rings = parts.flatMap((part) =>
    part.map((ring, i) => ({ ring, isHole: i > 0 })).filter(({ ring }) => ring.length > 3),
  );
  const around = ringsAround(
    rings.map(({ ring }) => ring),
    liesMostlyIn,
  );
  const layers = [];
  rings.forEach(({ ring, isHole }, i) => {
    const depth = Math.max(around[i].length, Number(isHole));
    layers[depth] ??= [];
    layers[depth].push(polygonOf(ring));
  });
  return layers;
};

/**
 * The likeliest meaning of a polygon whose edges cross, or null if there is none: every loop of an
 * outline is field, overlapping parts count once, and holes are cut out. It is a guess, so the user
 * is shown the area before and after.
 */
export const repair = (geometry) => {
  let field = null;
  try {
    layersOf(partsOf(geometry)).forEach((rings, depth) => {
      // Turf joins no fewer than two shapes.
      if (depth % 2 === 0) field = union(collect([field ?? rings[0], ...rings]));
      else if (field) field = difference(collect([field, ...rings]));
    });
  } catch {
    // The clipper gives up on some tangles.
    return null;
  }
  const repaired = field && tidy(field.geometry);
  return repaired && !repaired.fault ? repaired.geometry : null;
};
