// A sketch crosses the WebView bridge as changes, so that moving one vertex of thousands sends one.
const same = (a, b) => a === b || (a[0] === b[0] && a[1] === b[1]);

const spliceBetween = (before, after) => {
  const shared = Math.min(before.length, after.length);
  let start = 0;
  while (start < shared && same(before[start], after[start])) start += 1;
  let end = 0;
  while (end < shared - start && same(before.at(-1 - end), after.at(-1 - end))) end += 1;
  return {
    start,
    remove: before.length - start - end,
    add: after.slice(start, after.length - end),
  };
};

/** `after` with each path's points given as a splice of those in `before`. Either may be null. */
export const sketchChange = (before, after) =>
  after && {
    ...after,
    paths: after.paths.map(({ points, ...path }, i) => ({
      ...path,
      splice: spliceBetween(before?.paths[i]?.points ?? [], points),
    })),
  };

/** The sketch that a `sketchChange` describes. */
export const applySketchChange = (before, change) =>
  change && {
    ...change,
    paths: change.paths.map(({ splice: { start, remove, add }, ...path }, i) => {
      const points = before?.paths[i]?.points ?? [];
      return { ...path, points: points.slice(0, start).concat(add, points.slice(start + remove)) };
    }),
  };
