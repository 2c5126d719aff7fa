// Web Mercator on a square from 0 to 1, with y running south.
const RADIANS = Math.PI / 180;
const EQUATOR_M = 40075016.686;
const LAST_LATITUDE = 85.0511287798;

/** A longitude's distance across the square. */
export const xOf = (lon) => lon / 360 + 0.5;

/** A latitude's distance down the square. */
export const yOf = (lat) => {
  const sine = Math.sin(Math.max(-LAST_LATITUDE, Math.min(LAST_LATITUDE, lat)) * RADIANS);
  return 0.5 - Math.log((1 + sine) / (1 - sine)) / (4 * Math.PI);
};

/** The position of a place on the square. */
export const positionAt = (x, y) => [
  (x - 0.5) * 360,
  Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS,
];

/** The square's side in pixels at a zoom level. */
export const scaleAt = (zoom) => 256 * 2 ** zoom;

/** The ground that one pixel covers at a latitude and zoom level. */
export const metresPerPixelAt = (lat, zoom) =>
  (EQUATOR_M * Math.cos(lat * RADIANS)) / scaleAt(zoom);
