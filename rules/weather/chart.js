import { gddIn } from '../gdd.js';

const MARGIN = { top: 16, right: 12, bottom: 26, left: 54 };

// The width that a month's name needs, and the most days over which names alone are clear.
const MONTH_WIDTH = 44;
const MONTH_DAYS = 550;

const niceStep = (rough) => {
  const power = 10 ** Math.floor(Math.log10(rough));
  return [1, 2, 5, 10].map((multiple) => multiple * power).find((step) => step >= rough);
};

const everyNth = (items, most) =>
  items.filter((_, i) => i % Math.ceil(items.length / Math.max(1, most)) === 0);

const dateMarks = (points, x, { left, right }) => {
  const firsts = points
    .map(({ date }, index) => ({ date, x: x(index), anchor: 'middle', month: true }))
    .filter((mark) => mark.date.endsWith('-01') && mark.x < right - MONTH_WIDTH / 4);
  if (firsts.length > 2 && points.length <= MONTH_DAYS)
    return everyNth(firsts, Math.floor((right - left) / MONTH_WIDTH));
  return [
    { date: points[0].date, x: left, anchor: 'start' },
    { date: points.at(-1).date, x: right, anchor: 'end' },
  ];
};

/** A few evenly spread points of the line, the last among them, for those who cannot see it. */
export const landmarksOf = ({ points }) =>
  everyNth(points.filter(({ total }) => total !== null).reverse(), 6).reverse();

/**
 * Lays out the cumulative GDD chart for the screen and for the PDF: the SVG `path` of the line, the
 * `gaps` where days are missing (`{ x, width }`), the `ticks` (`{ y, value }`), the `marks` of the date
 * axis (`{ x, date, anchor, month }`) and the plot's edges. It needs at least one point.
 * A day is a segment from the total before it to its own, so that even one day between gaps shows.
 */
export const layOutGddChart = ({ points, total }, { width, height, unitSystem }) => {
  const plot = {
    top: MARGIN.top,
    left: MARGIN.left,
    right: width - MARGIN.right,
    bottom: height - MARGIN.bottom,
  };
  const highest = Math.max(gddIn(unitSystem, total), 4);
  const step = niceStep(highest / 4);
  const steps = Math.ceil(highest / step);
  const x = (index) => plot.left + ((plot.right - plot.left) * index) / points.length;
  const y = (value) => plot.bottom - ((plot.bottom - plot.top) * value) / (steps * step);
  const spot = (index, sum) => `${x(index).toFixed(1)} ${y(gddIn(unitSystem, sum)).toFixed(1)}`;

  let path = '';
  let before = 0;
  const gaps = [];
  points.forEach(({ total: sum }, index) => {
    const missing = sum === null;
    const turns = index === 0 || missing !== (points[index - 1].total === null);
    if (missing) {
      if (turns) gaps.push({ x: x(index) });
      gaps.at(-1).width = x(index + 1) - gaps.at(-1).x;
    } else {
      path += `${turns ? `M${spot(index, before)}` : ''}L${spot(index + 1, sum)}`;
      before = sum;
    }
  });
  const ticks = Array.from({ length: steps + 1 }, (_, i) => ({ value: i * step, y: y(i * step) }));
  return { ...plot, path, gaps, ticks, marks: dateMarks(points, x, plot) };
};
