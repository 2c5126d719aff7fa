import { describeProblem, t } from '../../i18n/i18n.js';

const angle = (degrees, ahead, behind) =>
  `${Math.abs(degrees).toFixed(6)}° ${t(`editor_${degrees < 0 ? behind : ahead}`)}`;

/** A position with its compass letters, which can also be typed back in. */
export const formatPosition = ([lon, lat]) =>
  `${angle(lat, 'north', 'south')}, ${angle(lon, 'east', 'west')}`;

/** Words why an edit or a save was refused, naming the fault of an invalid shape. */
export const describeRefusal = (error) =>
  error.code === 'shape_invalid' ? t(`shape_fault_${error.details.kind}`) : describeProblem(error);
