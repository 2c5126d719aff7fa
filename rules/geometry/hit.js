import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { kindOf, pathsOf } from './parts.js';
import { nearestOnPaths } from './plane.js';

/** Whether a position lies in a polygon or on its edge. A hole is outside. */
export const contains = (geometry, position) =>
  kindOf(geometry) === 'polygon' && booleanPointInPolygon(position, geometry);

/** Whether a position lies in a polygon, or within `toleranceM` of any edge, line or point. */
export const hits = (geometry, position, toleranceM) =>
  contains(geometry, position) ||
  Boolean(kindOf(geometry) && nearestOnPaths(pathsOf(geometry), position, toleranceM));
