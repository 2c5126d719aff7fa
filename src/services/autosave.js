const REST_MS = 600;

/**
 * Saves a change at once, and then rests. Changes made meanwhile go together in the next save, so
 * typing neither builds a queue nor waits on the database. `onOutcome` gets each save's error, or null.
 */
const createAutosave = (save, onOutcome, restMs = REST_MS) => {
  let [running, waiting, paused, hurried, wake] = [null, false, false, false, null];
  const rest = () =>
    new Promise((resolve) => {
      const timer = setTimeout(resolve, restMs);
      wake = () => resolve(clearTimeout(timer));
    });
  const run = async () => {
    while (waiting && !paused) {
      waiting = false;
      onOutcome(
        await save().then(
          () => null,
          (error) => error,
        ),
      );
      if (!hurried) await rest();
    }
    [running, hurried] = [null, false];
  };
  const resume = () => {
    paused = false;
    if (waiting) running ??= run();
  };
  const flush = () => {
    hurried = Boolean(running);
    wake?.();
    return running;
  };
  return {
    changed: () => {
      waiting = true;
      if (!paused) resume();
    },
    /** Saves what is waiting now, and resolves when that is done. */
    flush,
    /** Runs a last step, such as Submit, after which nothing is saved. Saving goes on if it fails. */
    finish: async (step) => {
      paused = true;
      await flush();
      try {
        return await step();
      } catch (error) {
        resume();
        throw error;
      }
    },
  };
};

export default createAutosave;
