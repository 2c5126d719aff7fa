const SAMPLED = 8;
// A cross product this small against its terms, squared, may owe its sign to rounding.
const DOUBTFUL = 1e-24;

/**
 * Whether a closed ring goes once round its middle without ever turning back, which proves in one
 * pass that it cannot meet itself. Most fields do. False proves nothing.
 */
const isStarShaped = (ring) => {
  const corners = ring.length - 1;
  let x = 0;
  let y = 0;
  for (let i = 0; i < SAMPLED; i += 1) {
    const corner = ring[Math.floor((i * corners) / SAMPLED)];
    x += corner[0] / SAMPLED;
    y += corner[1] / SAMPLED;
  }
  let lastX = ring[0][0] - x;
  let lastY = ring[0][1] - y;
  const way = lastX * (ring[1][1] - y) - lastY * (ring[1][0] - x);
  let laps = 0;
  for (let i = 1; i <= corners; i += 1) {
    const position = ring[i];
    const dx = position[0] - x;
    const dy = position[1] - y;
    const term = lastX * dy;
    const cross = term - lastY * dx;
    if (!(cross * way > 0 && cross * cross > DOUBTFUL * term * term)) return false;
    if (lastY < 0 && dy >= 0) laps += 1;
    lastX = dx;
    lastY = dy;
  }
  return laps === 1;
};

export default isStarShaped;
