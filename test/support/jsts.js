import GeoJSONReader from 'jsts/org/locationtech/jts/io/GeoJSONReader.js';
import IsValidOp from 'jsts/org/locationtech/jts/operation/valid/IsValidOp.js';

/** Whether jsts, a port of the library behind GEOS, finds a geometry valid. */
export const validInJsts = (geometry) => IsValidOp.isValid(new GeoJSONReader().read(geometry));
