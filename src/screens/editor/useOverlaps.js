import { useMemo } from 'react';
import { countPoints, geometryOf } from '../../../rules/edits/outline.js';
import { holdsFields } from '../../../rules/edits/details.js';
import { useLocalQuery } from '../../hooks/useWorkspace.js';
import { boundaryOverlaps, MOST_LIVE_POINTS } from '../../services/shapeEditing.js';

/**
 * The fields that a changed boundary overlaps, or undefined for none. They are looked for after each
 * edit and never during a drag, and not while the map is `farOut`.
 */
const useOverlaps = ({ id, asset, step: { shape, tool }, details, shapeChanged, walk }, farOut) => {
  const wanted =
    shapeChanged &&
    !walk &&
    !farOut &&
    !holdsFields(asset) &&
    (tool === 'draw' || tool === 'move') &&
    countPoints(shape) <= MOST_LIVE_POINTS;
  const { kind, paths } = shape;
  const geometry = useMemo(
    () => (wanted && kind === 'polygon' ? geometryOf({ kind, paths }) : null),
    [wanted, kind, paths],
  );
  const input = { id, geometry, featureType: details.draw.featureType };
  const read = (db) => boundaryOverlaps(db, input);
  const options = { enabled: Boolean(geometry), gcTime: 0, structuralSharing: false };
  const { data } = useLocalQuery(['overlaps', input], ['assets'], read, options);
  return data?.length ? data : undefined;
};

export default useOverlaps;
