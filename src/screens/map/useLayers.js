import { useMemo } from 'react';
import { KINDS_OF_TYPE } from '../../../rules/geometry/validity.js';
import { FEATURE_TYPES } from '../../../rules/tables/assets.js';
import useLocalValue from '../../hooks/useLocalValue.js';
import { useMapIndex } from '../../hooks/useMapData.js';
import { useCrops, useReentry } from '../../hooks/useSeasons.js';
import { formatDateTime } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';
import mapColors from '../../themes/mapColors.js';

const DEFAULTS = { colourBy: 'type', hideTypes: [], names: true, pins: true, imagery: true };

const typeEntry = (type) => ({
  label: t(`type_${type}`),
  color: mapColors.types[type],
  kind: KINDS_OF_TYPE[type][0],
});

/** Each field's crop colour and re-entry warning for the map page, and the crops' legend. */
const lookOfFields = (crops, reentry) => {
  const names = [...new Set(crops?.values())].sort();
  const colorOf = (crop) => mapColors.crops[names.indexOf(crop) % mapColors.crops.length];
  const looks = new Map();
  crops?.forEach((crop, id) => looks.set(id, { color: colorOf(crop), note: crop }));
  reentry?.forEach((clearsAt, id) => {
    const warning = [t('map_no_entry_until'), formatDateTime(clearsAt)];
    looks.set(id, { ...looks.get(id), warning });
  });
  const noCrop = { label: t('map_no_crop'), color: mapColors.noCrop };
  return {
    fieldLooks: [...looks],
    cropLegend: [...names.map((label) => ({ label, color: colorOf(label) })), noCrop],
  };
};

/** The Map's layer choices, kept on this device, with the `scene` and `legend` that they make. */
const useLayers = () => {
  const [stored, keep] = useLocalValue('mapLayers');
  const layers = useMemo(() => ({ ...DEFAULTS, ...stored }), [stored]);
  const present = useMapIndex()?.types ?? [];
  const types = FEATURE_TYPES.filter((type) => present.includes(type));
  const shown = types.filter((type) => !layers.hideTypes.includes(type));
  const byCrop = layers.colourBy === 'crop';
  const [crops, reentry] = [useCrops(byCrop), useReentry()];
  const { fieldLooks, cropLegend } = useMemo(() => lookOfFields(crops, reentry), [crops, reentry]);
  return {
    layers,
    types,
    keep,
    legend: shown.flatMap((type) => (byCrop && type === 'boundary' ? cropLegend : typeEntry(type))),
    scene: {
      hideTypes: layers.hideTypes,
      hideNames: !layers.names,
      fieldLooks,
      fieldColor: byCrop ? mapColors.noCrop : null,
    },
  };
};

export default useLayers;
