import { useMemo, useState } from 'react';
import { boundsOf } from '../../../rules/hierarchy.js';
import { boxAround } from '../../../rules/records/position.js';
import { useRow } from '../../hooks/useWorkspace.js';
import { t } from '../../i18n/i18n.js';
import Button from '../Button.js';
import MapView from '../map/MapView.js';
import Sheet from '../Sheet.js';

/** A map on which a tap places a position. Until there is one, it shows the asset. */
const PositionSheet = ({ title, value, assetId, onPlaced, onClose }) => {
  const asset = useRow('assets', assetId);
  const [position, setPosition] = useState(value && [value.lon, value.lat]);
  const [moved, setMoved] = useState(false);
  const markers = useMemo(
    () => (position ? [{ id: 'place', position, style: 'active' }] : []),
    [position],
  );
  const fit = value ? boxAround(value) : (boundsOf(asset ?? {}) ?? undefined);
  const onTap = (tap) => {
    setPosition(tap.position);
    setMoved(true);
  };
  return (
    <Sheet
      tall
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={t(moved ? 'fill_use_place' : 'fill_tap_map')}
          disabled={!moved}
          onPress={() => onPlaced({ lat: position[1], lon: position[0] })}
        />
      }
    >
      {asset !== undefined && <MapView {...{ fit, markers, onTap }} />}
    </Sheet>
  );
};

export default PositionSheet;
