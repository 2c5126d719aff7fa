// About 200 m.
const MARGIN = 0.002;

/** A `[west, south, east, north]` that shows a position with its surroundings. */
export const boxAround = ({ lat, lon }) => [lon - MARGIN, lat - MARGIN, lon + MARGIN, lat + MARGIN];
