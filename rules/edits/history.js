const UNDO_STEPS = 200;

/** A history that holds only `present`. */
export const startHistory = (present) => ({ past: [], present, future: [] });

/** Makes `present` the newest step, unless nothing changed. */
export const advance = (history, present) =>
  present === history.present
    ? history
    : { past: [...history.past.slice(1 - UNDO_STEPS), history.present], present, future: [] };

/** Goes back one step, if there is one. */
export const undo = ({ past, present, future }) =>
  past.length
    ? { past: past.slice(0, -1), present: past.at(-1), future: [present, ...future] }
    : { past, present, future };

/** Takes the last undone step again, if there is one. */
export const redo = ({ past, present, future }) =>
  future.length
    ? { past: [...past, present], present: future[0], future: future.slice(1) }
    : { past, present, future };
