import { fromParts, kindOf, mapChanged, partsOf, samePosition, withoutRepeats } from './parts.js';
import { fault } from './ringFaults.js';
import { signedArea } from './tidyRings.js';
import { resolveTouches } from './tidyTouches.js';
import { findFault, findUnrepeatingFault, surveySoundRing } from './validity.js';

// No reading of these has one meaning.
const HOPELESS = ['empty', 'bad_position', 'date_line'];

/** The faults of edges that really cross, which only a repair or the editor can mend. */
export const REPAIRABLE = ['crosses_itself', 'edges_cross'];

// Each of these gives back the list that it was given if there is nothing to tidy.
const closed = (ring) => (samePosition(ring[0], ring.at(-1)) ? ring : [...ring, ring[0]]);

const wound = (ring, isHole) => (signedArea(ring) < 0 === isHole ? ring : [...ring].reverse());

const tidyPart = (rings) =>
  rings[0]?.length
    ? mapChanged(rings, (ring, i) => ring.length && wound(closed(withoutRepeats(ring)), i > 0))
    : null;

const tidyLine = (line) => {
  const kept = withoutRepeats(line);
  return kept.length > 1 ? kept : null;
};

const TIDY_PART = { polygon: tidyPart, line: tidyLine, point: (position) => position };

const rebuild = (geometry, found) => {
  const { parts, twist } = resolveTouches(partsOf(geometry));
  if (twist) return { geometry, fault: fault('crosses_itself', twist) };
  if (!parts.length) return { geometry, fault: found };
  const rebuilt = fromParts('polygon', parts);
  const left = findFault(rebuilt);
  if (!left) return { geometry: rebuilt, tidied: true };
  // Rings that are still wrongly nested must have crossed at a vertex.
  const isPlain = left.kind === 'no_area' || REPAIRABLE.includes(left.kind);
  return { geometry, fault: isPlain ? left : fault('edges_cross', left.at) };
};

// The usual field needs one pass, where the steps for any shape take five.
const tidyUsual = (geometry) => {
  const { type, coordinates: rings } = geometry;
  const star = type === 'Polygon' && rings.length === 1 && surveySoundRing(rings[0]);
  if (!star) return null;
  const { isClockwise, box } = star;
  return isClockwise
    ? { geometry: { type, coordinates: [[...rings[0]].reverse()] }, tidied: true, box }
    : { geometry, tidied: false, box };
};

/**
 * Mends what has only one meaning: open rings, repeated points, winding, empty rings, spikes, shared
 * edges, wrong nesting and rings that touch themselves. Gives `{ geometry, tidied }`, with its `box`
 * if that was found on the way, or `{ geometry, fault }` if it still cannot be saved. Every position
 * must be a pair of numbers.
 */
export const tidy = (given) => {
  const usual = tidyUsual(given);
  if (usual) return usual;
  const kind = kindOf(given);
  const written = partsOf(given);
  const parts = mapChanged(written, TIDY_PART[kind]);
  if (!parts.length) return { geometry: given, fault: findFault(given) };
  const geometry = fromParts(kind, parts);
  const found = findUnrepeatingFault(geometry);
  if (!found) return { geometry, tidied: parts !== written };
  return kind === 'polygon' && !HOPELESS.includes(found.kind)
    ? rebuild(geometry, found)
    : { geometry, fault: found };
};
