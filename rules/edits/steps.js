// A step is one undoable state of the editor: `{ shape, tool, scratch, layout, merged }`. `scratch`
// is the outline that a tool draws for itself, such as a hole or a cutting line. `layout` is the
// settings of a pivot or of plots, and `merged` the neighbours chosen for a merge.
import { findFault } from '../geometry/validity.js';
import Problem from '../problem.js';
import { addPart, cutHole, mergePolygons, trimPolygon } from './combine.js';
import { firstLayout, pivotPolygon, plotBlock, pullHandle } from './layouts.js';
import {
  addPoint,
  emptyOutline,
  geometryOf,
  insertPoint,
  moveOutline,
  movePoint,
  outlineOf,
} from './outline.js';
import { splitPolygon } from './split.js';

const SCRATCH_KINDS = { hole: 'polygon', split: 'line', pivot: 'point', plots: 'point' };

/** The step that edits a shape with no tool. */
export const stepOf = (shape) => ({ shape, tool: 'draw', scratch: null, layout: null, merged: [] });

/** The outline that points go into: the tool's own, or else the shape. */
export const activeOutline = ({ scratch, shape }) => scratch ?? shape;

/** A step after `edit(outline)` on its active outline. */
export const editOutline = (step, edit) => {
  const edited = edit(activeOutline(step));
  return edited === activeOutline(step)
    ? step
    : { ...step, [step.scratch ? 'scratch' : 'shape']: edited };
};

const checked = (geometry) => {
  const fault = findFault(geometry);
  if (fault) throw new Problem('shape_invalid', fault);
  return geometry;
};

const validGeometry = (outline) => checked(geometryOf(outline));

/** Takes up a tool. One that works on the shape needs it to be valid. */
export const chooseTool = ({ shape }, tool, unitSystem) => {
  if (['hole', 'part', 'split', 'merge'].includes(tool)) validGeometry(shape);
  const kind = tool === 'part' ? shape.kind : SCRATCH_KINDS[tool];
  return {
    ...stepOf(shape),
    tool,
    scratch: kind ? emptyOutline(kind) : null,
    layout: ['pivot', 'plots'].includes(tool) ? firstLayout(tool, unitSystem) : null,
  };
};

/** A pivot's centre or a block's corner, once it is placed. */
export const originOf = ({ layout, scratch }) => (layout && scratch.paths[0].points[0]) ?? null;

const pulled = (step, handle, position) => ({
  ...step,
  layout: pullHandle(originOf(step), step.layout, handle, position),
});

/** Places a point. After a layout's origin, the next sets its direction and a pivot's radius. */
export const placePoint = (step, position) =>
  originOf(step)
    ? pulled(step, 'bearing', position)
    : editOutline(step, (outline) => addPoint(outline, position));

/** A step after one of the map's targets is dragged `from` one position to another. */
export const dragTarget = (step, { target: { kind, id, path, index }, from, position }) => {
  if (kind === 'marker') return pulled(step, id, position);
  if (kind === 'shape') return editOutline(step, (outline) => moveOutline(outline, from, position));
  const edit = kind === 'vertex' ? movePoint : insertPoint;
  return editOutline(step, (outline) => edit(outline, { path, index }, position));
};

/** Adds an asset to those to be merged, or takes it out again. */
export const toggleMerged = (step, { id, name, geometry }) => {
  const others = step.merged.filter((asset) => asset.id !== id);
  const wasChosen = others.length < step.merged.length;
  return { ...step, merged: wasChosen ? others : [...others, { id, name, geometry }] };
};

/** Takes the ground of other polygons out of the shape. */
export const trimShape = (step, others) => ({
  ...step,
  shape: outlineOf(trimPolygon(validGeometry(step.shape), others)),
});

const requireOrigin = (step) => {
  if (!originOf(step)) throw new Problem(`${step.tool}_not_placed`);
  return originOf(step);
};

const RESULTS = {
  draw: ({ shape }) => [{ geometry: validGeometry(shape) }],
  move: ({ shape }) => [{ geometry: geometryOf(shape) }],
  hole: ({ shape, scratch }) => [{ geometry: cutHole(geometryOf(shape), validGeometry(scratch)) }],
  part: ({ shape, scratch }) => [{ geometry: addPart(geometryOf(shape), validGeometry(scratch)) }],
  pivot: (step) => [{ geometry: pivotPolygon(requireOrigin(step), step.layout) }],
  plots: (step) => plotBlock(requireOrigin(step), step.layout),
  split: ({ shape, scratch }) => {
    if (findFault(geometryOf(scratch))) throw new Problem('split_misses');
    const pieces = splitPolygon(geometryOf(shape), scratch.paths[0].points);
    return pieces.map((geometry, i) => ({ geometry, label: String.fromCharCode(65 + i) }));
  },
  merge: ({ shape, merged }) => {
    if (!merged.length) throw new Problem('merge_nothing');
    const geometries = [geometryOf(shape), ...merged.map(({ geometry }) => geometry)];
    return [{ geometry: checked(mergePolygons(geometries)) }];
  },
};

/** The `{ geometry, label }` shapes that a step's tool makes, or a Problem that says why it cannot. */
export const resultOf = (step) => RESULTS[step.tool](step);

/** Whether a step's result is saved as it is. Other tools hand theirs back for more editing. */
export const savesResult = ({ tool }) => ['draw', 'split', 'merge', 'plots'].includes(tool);

/** Ends a tool, with its result as the shape. */
export const applyTool = (step) =>
  stepOf(step.tool === 'move' ? step.shape : outlineOf(resultOf(step)[0].geometry));
