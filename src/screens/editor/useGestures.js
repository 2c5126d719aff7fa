import { useState } from 'react';
import { addMidpoint } from '../../../rules/edits/outline.js';
import {
  activeOutline,
  dragTarget,
  editOutline,
  placePoint,
  toggleMerged,
} from '../../../rules/edits/steps.js';
import { contains } from '../../../rules/geometry/hit.js';
import Problem from '../../../rules/problem.js';
import { useAction } from '../../hooks/useWorkspace.js';
import { assetsInBox } from '../../models/assets.js';

const polygonsAt = async ({ db }, position) =>
  (await assetsInBox(db, [...position, ...position]))
    .filter(({ geometry }) => contains(geometry, position))
    .sort((a, b) => a.areaHa - b.areaHa);

/** Turns the map's taps and drags into edits. `drag` is the one under way, for live figures. */
const useGestures = (editor, snap) => {
  const [drag, setDrag] = useState(null);
  const { step, edit, amend } = editor;

  const pickNeighbour = useAction(polygonsAt, {
    onSuccess: (assets) =>
      edit((current) => {
        const type = editor.details.draw.featureType ?? 'boundary';
        const found = assets.find(
          ({ id, featureType }) => id !== editor.id && featureType === type,
        );
        if (!found) throw new Problem('merge_nothing');
        return toggleMerged(current, found);
      }),
  });

  const onTap = (tap) => {
    const { kind, path, index } = tap.target ?? {};
    const { open, paths } = activeOutline(step);
    // The edge that closes a ring being drawn is only where the next point will go.
    const onMidpoint =
      kind === 'midpoint' && !(path === open && index === paths[path].points.length);
    if (editor.walk || step.tool === 'move' || kind === 'marker') return;
    if (step.tool === 'merge') pickNeighbour.mutate(tap.position);
    else if (kind === 'vertex')
      amend((current) =>
        editOutline(current, (outline) => ({ ...outline, selected: { path, index } })),
      );
    else if (onMidpoint)
      edit((current) => editOutline(current, (outline) => addMidpoint(outline, { path, index })));
    else edit((current) => placePoint(current, snap(tap) ?? tap.position));
  };

  const onDrag = (event) => {
    const snapped = ['vertex', 'midpoint'].includes(event.target.kind) ? snap(event) : null;
    const moved = { ...event, snapped, position: snapped ?? event.position };
    setDrag(event.phase === 'move' ? { ...moved, step } : null);
    if (event.phase === 'end') edit((current) => dragTarget(current, moved));
  };

  return { drag: drag?.step === step ? drag : null, onTap, onDrag };
};

export default useGestures;
