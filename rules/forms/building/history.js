const STEPS_KEPT = 100;

/** A history that holds only its first state. */
export const startHistory = (present) => ({ past: [], present, future: [], tag: null });

/** Adds a state. Successive ones with the same `tag`, as from typing in one box, undo together. */
export const record = (history, present, tag = null) => ({
  past:
    tag && tag === history.tag
      ? history.past
      : [...history.past, history.present].slice(-STEPS_KEPT),
  present,
  future: [],
  tag,
});

/** Steps back, if there is a past. */
export const undo = (history) => {
  const { past, present, future } = history;
  return past.length
    ? { past: past.slice(0, -1), present: past.at(-1), future: [present, ...future], tag: null }
    : history;
};

/** Steps forward again, if something was undone. */
export const redo = (history) => {
  const { past, present, future } = history;
  return future.length
    ? { past: [...past, present], present: future[0], future: future.slice(1), tag: null }
    : history;
};
