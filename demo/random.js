/** A repeatable stream of numbers in [0, 1). */
export const seededRandom = (seed) => {
  let state = (Math.abs(Math.trunc(seed)) * 7919 + 104729) % 2147483646 || 1;
  const next = () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
  next();
  return next;
};
