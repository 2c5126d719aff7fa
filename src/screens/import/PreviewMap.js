import { memo, useMemo } from 'react';
import { growBox } from '../../../rules/geometry/plane.js';
import { drawnOutline } from '../../../rules/shapeFiles/preview.js';
import { totalsOf } from '../../../rules/shapeFiles/read.js';
import MapView from '../../components/map/MapView.js';

// More names than this hide the shapes.
const MOST_NAMED = 12;
const MARGIN_M = 10;

/** The `drafts` that are ticked among a file's `shapes`, over what is already on the map. */
const PreviewMap = ({ shapes, drafts }) => {
  const geometries = useMemo(
    () => new Map(shapes.map(({ id, outline }) => [id, drawnOutline(outline)])),
    [shapes],
  );
  const bbox = useMemo(() => totalsOf(shapes).bbox, [shapes]);
  const shown = useMemo(
    () =>
      drafts.map(({ id, name }) => ({
        id,
        geometry: geometries.get(id),
        name: drafts.length <= MOST_NAMED ? name : undefined,
        style: 'preview',
      })),
    [drafts, geometries],
  );
  return <MapView controls={false} fit={bbox && growBox(bbox, MARGIN_M)} shapes={shown} />;
};

export default memo(PreviewMap);
