import { formatArea } from '../../i18n/format.js';
import { describeProblem, t } from '../../i18n/i18n.js';

const angle = (degrees, ahead, behind) =>
  `${Math.abs(degrees).toFixed(6)}° ${t(`editor_${degrees < 0 ? behind : ahead}`)}`;

/** A position with its compass letters, which can also be typed back in. */
export const formatPosition = ([lon, lat]) =>
  `${angle(lat, 'north', 'south')}, ${angle(lon, 'east', 'west')}`;

/** Words which fields a boundary overlaps, and by how much. */
export const describeOverlaps = (overlaps, unitSystem) =>
  t('editor_overlaps', {
    count: overlaps.length,
    name: overlaps[0].asset.name,
    area: formatArea(
      overlaps.reduce((sum, { areaHa }) => sum + areaHa, 0),
      unitSystem,
    ),
  });

/** Words why an edit or a save was refused, naming the fault of an invalid shape. */
export const describeRefusal = (error) =>
  error.code === 'shape_invalid' ? t(`shape_fault_${error.details.kind}`) : describeProblem(error);
