/**
 * Saves after every change. Changes made while a save is under way go together in the next one, so
 * fast typing never builds a queue. `onOutcome` gets each save's error, or null.
 */
const createAutosave = (save, onOutcome) => {
  let [running, waiting, paused] = [null, false, false];
  const run = async () => {
    while (waiting && !paused) {
      waiting = false;
      onOutcome(
        await save().then(
          () => null,
          (error) => error,
        ),
      );
    }
    running = null;
  };
  const resume = () => {
    paused = false;
    if (waiting) running ??= run();
  };
  return {
    changed: () => {
      waiting = true;
      if (!paused) resume();
    },
    /** Runs a last step, such as Submit, after which nothing is saved. Saving goes on if it fails. */
    finish: async (step) => {
      paused = true;
      await running;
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
