import { useEffect, useRef, useState } from 'react';
import useLocalValue from '../../hooks/useLocalValue.js';
import { useMapIndex } from '../../hooks/useMapData.js';

// Further out than this the map shows countries, which is no view to come back to.
const LEAST_ZOOM = 4;

/**
 * `[view, onViewChange]` for the Map screen. The view is kept for the next launch and for other
 * screens' maps. When the organisation's first shapes arrive, the map goes to them.
 */
const useRememberedView = (map) => {
  const [view, setView] = useState(null);
  const [, keep] = useLocalValue('mapView');
  const bbox = useMapIndex()?.bbox;

  const wasEmpty = useRef(false);
  useEffect(() => {
    if (bbox && wasEmpty.current) map.current.fitTo(bbox);
    wasEmpty.current = bbox === null;
  }, [bbox, map]);

  const onViewChange = (next) => {
    setView(next);
    keep(next.zoom < LEAST_ZOOM ? null : { center: next.center, zoom: next.zoom });
  };
  return [view, onViewChange];
};

export default useRememberedView;
