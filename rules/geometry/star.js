const SAMPLED = 8;
// A cross product this small against its terms, squared, may owe its sign to rounding.
const DOUBTFUL = 1e-24;

/**
 * Gives `{ isClockwise, box }` if a closed ring goes once round its middle without ever pausing or
 * turning back, which proves in one pass that it cannot meet itself. Most fields do. Null proves
 * nothing.
 */
const surveyStar = (ring) => {
  const corners = ring.length - 1;
  let x = 0;
  let y = 0;
  for (let i = 0; i < SAMPLED; i += 1) {
    const corner = ring[Math.floor((i * corners) / SAMPLED)];
    x += corner[0] / SAMPLED;
    y += corner[1] / SAMPLED;
  }
  let { 0: west, 1: south } = ring[0];
  let east = west;
  let north = south;
  let lastX = west - x;
  let lastY = south - y;
  const way = lastX * (ring[1][1] - y) - lastY * (ring[1][0] - x);
  let laps = 0;
  for (let i = 1; i <= corners; i += 1) {
    const { 0: lon, 1: lat } = ring[i];
    const dx = lon - x;
    const dy = lat - y;
    const term = lastX * dy;
    const cross = term - lastY * dx;
    if (!(cross * way > 0 && cross * cross > DOUBTFUL * term * term)) return null;
    if (lastY < 0 && dy >= 0) laps += 1;
    if (lon < west) west = lon;
    else if (lon > east) east = lon;
    if (lat < south) south = lat;
    else if (lat > north) north = lat;
    lastX = dx;
    lastY = dy;
  }
  return laps === 1 ? { isClockwise: way < 0, box: [west, south, east, north] } : null;
};

export default surveyStar;
