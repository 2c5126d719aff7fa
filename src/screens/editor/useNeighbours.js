import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { geometryOf } from '../../../rules/edits/outline.js';
import { snapTo } from '../../../rules/edits/snap.js';
import { boxOf } from '../../../rules/geometry/measure.js';
import { growBox } from '../../../rules/geometry/plane.js';
import { boundsOf } from '../../../rules/hierarchy.js';
import useLocalValue from '../../hooks/useLocalValue.js';
import { useLocalQuery } from '../../hooks/useWorkspace.js';
import { assetsInBox } from '../../models/assets.js';
import { FIELD_METRES_PER_PIXEL } from './camera.js';

const SNAP_PIXELS = 16;
const MARGIN_PIXELS = 100;

/** The shapes in view, and snapping to them. None are read while the map is `farOut`. */
const useNeighbours = ({ id, step }) => {
  const [box, setBox] = useState();
  const [snapOff, keepSnapOff] = useLocalValue('snapOff');
  const read = async (db) =>
    (box ? await assetsInBox(db, box) : [])
      .filter((asset) => asset.id !== id)
      .map((asset) => ({ geometry: asset.geometry, box: boundsOf(asset) }));
  const { data: neighbours = [] } = useLocalQuery(['neighbours', id, box], ['assets'], read, {
    gcTime: 0,
    structuralSharing: false,
    placeholderData: keepPreviousData,
  });

  return {
    farOut: box === null,
    snapping: !snapOff,
    toggleSnapping: () => keepSnapOff(!snapOff),
    onViewChange: ({ bbox, metresPerPixel }) =>
      setBox(
        metresPerPixel > FIELD_METRES_PER_PIXEL
          ? null
          : growBox(bbox, MARGIN_PIXELS * metresPerPixel),
      ),
    /** Where a point put at `position` snaps to, or null. A tool's points snap to the shape too. */
    snap: ({ position, metresPerPixel }) => {
      if (snapOff) return null;
      const geometry = step.scratch && geometryOf(step.shape);
      const targets = geometry ? [{ geometry, box: boxOf(geometry) }, ...neighbours] : neighbours;
      return snapTo(targets, position, SNAP_PIXELS * metresPerPixel);
    },
  };
};

export default useNeighbours;
