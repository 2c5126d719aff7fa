const SEMI_MAJOR_M = 6378137;
const ECCENTRICITY_SQUARED = 0.00669437999014;

export const RADIANS = Math.PI / 180;

/** Metres in one degree of longitude and of latitude, at a latitude on WGS84. */
export const metresPerDegree = (lat) => {
  const sin = Math.sin(lat * RADIANS);
  const w = 1 - ECCENTRICITY_SQUARED * sin * sin;
  const across = (SEMI_MAJOR_M * RADIANS) / Math.sqrt(w);
  return [across * Math.cos(lat * RADIANS), (across * (1 - ECCENTRICITY_SQUARED)) / w];
};

/** A box grown by `metres` on every side. */
export const growBox = ([west, south, east, north], metres) => {
  const [perLon, perLat] = metresPerDegree((south + north) / 2);
  const [dx, dy] = [metres / perLon, metres / perLat];
  return [west - dx, south - dy, east + dx, north + dy];
};

/**
 * The point nearest to `position` on the edge from `a` to `b`: `{ position, distanceM }`.
 * `scale` is `metresPerDegree` there.
 */
const nearestOnEdge = (position, a, b, scale) => {
  const ax = (a[0] - position[0]) * scale[0];
  const ay = (a[1] - position[1]) * scale[1];
  const dx = (b[0] - a[0]) * scale[0];
  const dy = (b[1] - a[1]) * scale[1];
  const along = Math.max(0, Math.min(1, -(ax * dx + ay * dy) / (dx * dx + dy * dy || 1)));
  return {
    position: [a[0] + (b[0] - a[0]) * along, a[1] + (b[1] - a[1]) * along],
    distanceM: Math.hypot(ax + dx * along, ay + dy * along),
  };
};

/**
 * The nearest point within `toleranceM` on lists of positions, or null:
 * `{ position, distanceM, path, index }`, where the edge starts at `paths[path][index]`.
 */
export const nearestOnPaths = (paths, position, toleranceM) => {
  const scale = metresPerDegree(position[1]);
  const [west, south, east, north] = growBox([...position.slice(0, 2), ...position], toleranceM);
  let best = null;
  paths.forEach((points, path) => {
    const edges = Math.max(points.length - 1, Math.min(points.length, 1));
    for (let index = 0; index < edges; index += 1) {
      const a = points[index];
      const b = points[index + 1] ?? a;
      if ((a[0] < west && b[0] < west) || (a[0] > east && b[0] > east)) continue;
      if ((a[1] < south && b[1] < south) || (a[1] > north && b[1] > north)) continue;
      const near = nearestOnEdge(position, a, b, scale);
      if (near.distanceM <= (best?.distanceM ?? toleranceM)) best = { ...near, path, index };
    }
  });
  return best;
};
