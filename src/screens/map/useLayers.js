import { useMemo } from 'react';
import { KINDS_OF_TYPE } from '../../../rules/geometry/validity.js';
import { FEATURE_TYPES } from '../../../rules/tables/assets.js';
import useLocalValue from '../../hooks/useLocalValue.js';
import { useMapIndex } from '../../hooks/useMapData.js';
import { t } from '../../i18n/i18n.js';
import mapColors from '../../themes/mapColors.js';

const DEFAULTS = { colourBy: 'type', hideTypes: [], names: true, pins: true, imagery: true };

const typeEntry = (type) => ({
  label: t(`type_${type}`),
  color: mapColors.types[type],
  kind: KINDS_OF_TYPE[type][0],
});

/** The Map's layer choices, kept on this device, with the `scene` and `legend` that they make. */
const useLayers = () => {
  const [stored, keep] = useLocalValue('mapLayers');
  const layers = useMemo(() => ({ ...DEFAULTS, ...stored }), [stored]);
  const present = useMapIndex()?.types ?? [];
  const types = FEATURE_TYPES.filter((type) => present.includes(type));
  const shown = types.filter((type) => !layers.hideTypes.includes(type));
  return {
    layers,
    types,
    keep,
    legend: shown.map(typeEntry),
    scene: { hideTypes: layers.hideTypes, hideNames: !layers.names },
  };
};

export default useLayers;
