import { useMemo } from 'react';
import { layoutHandles } from '../../../rules/edits/layouts.js';
import { addTrack, geometryOf } from '../../../rules/edits/outline.js';
import {
  activeOutline,
  dragTarget,
  editOutline,
  originOf,
  resultOf,
} from '../../../rules/edits/steps.js';
import { findFault } from '../../../rules/geometry/validity.js';
import Problem from '../../../rules/problem.js';

// Every shape starts out with these, so they are mentioned only when it is saved.
const UNFINISHED = ['empty', 'too_few_corners', 'too_few_points', 'no_area'];
const NONE = [];

// What a layout or a cutting line would make, as soon as it makes anything.
const previewOf = (step) => {
  try {
    return step.layout || step.tool === 'split' ? resultOf(step) : NONE;
  } catch (error) {
    if (error instanceof Problem) return NONE;
    throw error;
  }
};

const shapesOf = ({ scratch, shape, merged }, pieces, overlaps) =>
  [
    scratch && { geometry: geometryOf(shape), style: 'guide' },
    ...merged.map(({ geometry, name }) => ({ geometry, name, style: 'selected' })),
    ...pieces.map(({ geometry, label }) => ({ geometry, name: label, style: 'preview' })),
    ...overlaps.map(({ geometry }) => ({ geometry, style: 'overlap' })),
  ]
    .filter((item) => item?.geometry)
    .map((item, id) => ({ ...item, id }));

const markersOf = (step, faultAt) => [
  ...(originOf(step) ? layoutHandles(originOf(step), step.layout) : NONE).map((handle) => ({
    ...handle,
    style: 'hollow',
    label: '↔',
    draggable: true,
  })),
  ...(faultAt ? [{ id: 'fault', position: faultAt, style: 'problem' }] : NONE),
];

/**
 * What the map draws for the editor, with the `live` step and its `pieces` for the figures. During
 * a drag the page moves the handle itself, so only the place that it snaps to is sent.
 */
const useScene = ({ id, step, walk, refusal }, drag, overlaps = NONE) => {
  const track = walk?.track;
  const shown = useMemo(
    () => (track ? editOutline(step, (outline) => addTrack(outline, track)) : step),
    [step, track],
  );
  const live = useMemo(() => (drag ? dragTarget(shown, drag) : shown), [shown, drag]);
  const previewed = step.layout ? live : step;
  const pieces = useMemo(() => previewOf(previewed), [previewed]);

  const { kind, paths, selected } = activeOutline(shown);
  const fault = useMemo(() => {
    const found = !track && findFault(geometryOf({ kind, paths }));
    return found && !UNFINISHED.includes(found.kind) ? found : null;
  }, [kind, paths, track]);
  const faultAt = refusal?.details?.at ?? fault?.at;
  const snap = drag?.snapped;
  const { tool, merged } = step;

  const sketch = useMemo(
    () => ({
      paths: paths.map(({ points }) => ({ points, closed: kind === 'polygon' })),
      handles: !track && tool !== 'move' && tool !== 'merge',
      movable: tool === 'move',
      invalid: Boolean(fault),
      selected,
      snap,
    }),
    [kind, paths, selected, track, tool, fault, snap],
  );
  const shapes = useMemo(() => shapesOf(step, pieces, overlaps), [step, pieces, overlaps]);
  const markers = useMemo(() => markersOf(step, faultAt), [step, faultAt]);
  const hideIds = useMemo(() => [id, ...merged.map((asset) => asset.id)], [id, merged]);
  return { live, pieces, fault, scene: { sketch, shapes, markers, hideIds } };
};

export default useScene;
