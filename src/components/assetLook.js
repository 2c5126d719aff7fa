import { formatArea, formatLength } from '../i18n/format.js';
import { t } from '../i18n/i18n.js';

const ICONS = {
  region: 'earth',
  grower: 'account-outline',
  farm: 'barn',
  field: 'vector-polygon',
  zone: 'select-group',
  trial: 'view-grid-outline',
  tileLine: 'vector-polyline',
  well: 'water-well-outline',
  bin: 'silo-outline',
};

/** The icon of an asset's type, or else of its level. */
export const iconOf = ({ level, featureType }) =>
  ICONS[featureType] ?? ICONS[level] ?? 'map-marker-outline';

/** What an asset is, in a word: its level, or for a feature its type. */
export const kindLabel = ({ level, featureType }) =>
  t(level === 'feature' && featureType ? `type_${featureType}` : `level_${level}`);

/** An asset's area, or a line's length; blank for a point or no shape. */
export const sizeLabel = ({ areaHa, lengthM }, unitSystem) =>
  areaHa ? formatArea(areaHa, unitSystem) : formatLength(lengthM || null, unitSystem);

/** The parts of a muted line that are not blank, with dots between. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');
