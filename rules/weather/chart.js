import { gddIn } from '../gdd.js';

const MARGIN = { top: 10, right: 8, bottom: 24, left: 44 };

const niceStep = (rough) => {
  const power = 10 ** Math.floor(Math.log10(rough));
  return [1, 2, 5, 10].map((multiple) => multiple * power).find((step) => step >= rough);
};

/**
 * Lays out the cumulative GDD chart for the screen and for the PDF: the SVG `path` of the line, the
 * `gaps` where days are missing (`{ x, width }`), the `ticks` (`{ y, value }`) and the plot's edges.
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
  return { ...plot, path, gaps, ticks };
};
