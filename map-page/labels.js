import colors from '../src/themes/mapColors.js';

const LINE = 16;

/** Sets the context to write centred, bold text. */
export const setFont = (context, size) =>
  Object.assign(context, {
    font: `600 ${size}px system-ui, sans-serif`,
    textAlign: 'center',
    textBaseline: 'middle',
  });

/** The middle and width of an area's widest stretch along the middle of its part in view. */
export const roomIn = ({ paths }, { y0, y1 }, { scale, left, top, width, height, margin }) => {
  const [upper, lower] = [y0 * scale - top, y1 * scale - top];
  const inView = lower > margin + LINE && upper < height - margin - LINE;
  const y = inView
    ? (Math.max(upper, margin) + Math.min(lower, height - margin)) / 2
    : (upper + lower) / 2;
  const level = (y + top) / scale;
  const crossings = [];
  for (const path of paths) {
    for (let i = 2; i < path.length; i += 2) {
      if (path[i - 1] > level === path[i + 1] > level) continue;
      const along = (level - path[i - 1]) / (path[i + 1] - path[i - 1]);
      const x = (path[i - 2] + along * (path[i] - path[i - 2])) * scale - left;
      crossings.push(Math.max(margin / 2, Math.min(width - margin / 2, x)));
    }
  }
  crossings.sort((a, b) => a - b);
  let best = { x: 0, y, room: 0 };
  for (let i = 1; i < crossings.length; i += 2) {
    const room = crossings[i] - crossings[i - 1];
    if (room > best.room) best = { x: crossings[i] - room / 2, y, room };
  }
  return best;
};

const shortened = (context, text, room) => {
  const { width } = context.measureText(text);
  if (width <= room) return text;
  const letters = [...text];
  const count = Math.floor((letters.length * room) / width) - 1;
  return count >= 6 ? `${letters.slice(0, count).join('').trimEnd()}…` : null;
};

const collide = (a, b) =>
  Math.abs(a.x - b.x) < a.across + b.across && Math.abs(a.y - b.y) < a.down + b.down;

/** The `y` at which a box is clear of `labels`: its own, or just under or over the one that it covers. */
export const clearOf = (labels, box) => {
  const coveredAt = (y) => labels.find((label) => collide(label, { ...box, y }));
  const covered = coveredAt(box.y);
  if (!covered) return box.y;
  const apart = covered.down + box.down + 0.5;
  const places = [covered.y + apart, covered.y - apart];
  return places.find((y) => !coveredAt(y)) ?? places[0];
};

/**
 * Gives `write(lines, { x, y, room })`, which draws `{ text, color }` lines around a point unless
 * they lack room or would cover earlier ones, and gives the box that it took, or false.
 */
export const createLabeller = (context, size = 13) => {
  const taken = [];
  return (lines, { x, y, room = 200 }) => {
    setFont(context, size);
    const texts = lines.map(({ text }) => shortened(context, text, room));
    if (texts.includes(null)) return false;
    const across = Math.max(...texts.map((text) => context.measureText(text).width)) / 2 + 3;
    const down = (lines.length * LINE) / 2;
    const box = { x, y, across, down, lines };
    if (taken.some((other) => collide(other, box))) return false;
    taken.push(box);
    Object.assign(context, { strokeStyle: colors.page, lineWidth: 3.5 });
    texts.forEach((text, i) => {
      const lineY = y - down + (i + 0.5) * LINE;
      context.fillStyle = lines[i].color ?? colors.text;
      context.strokeText(text, x, lineY);
      context.fillText(text, x, lineY);
    });
    return box;
  };
};
