const AFTER_SAVE_MS = 1000;
const POLL_MS = 10_000;
const FIRST_RETRY_MS = 2000;
const LAST_RETRY_MS = 120_000;

/**
 * Decides when to run `round`: soon after a save, every so often while awake, and further apart
 * while it fails. `report` gets each change of `{ running, problem }`.
 */
export const createSchedule = (round, report) => {
  let [awake, failures, timer, saveTimer] = [false, 0, null, null];
  let [last, queued] = [Promise.resolve(), null];

  const run = async (runAgain) => {
    queued = null;
    clearTimeout(timer);
    report({ running: true });
    const problem = await round().then(
      () => null,
      ({ code, message, details }) => ({ code, message, details }),
    );
    report({ running: false, progress: null, problem });
    failures = problem ? failures + 1 : 0;
    // Spread out, so that a crew's devices do not all return to a restarted server at once.
    const retryMs =
      Math.min(LAST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1)) * (1 - Math.random() / 4);
    if (awake) timer = setTimeout(runAgain, problem ? retryMs : POLL_MS);
  };

  // However often it is asked during a round, one more follows.
  const syncNow = () => {
    queued ??= last.then(() => run(syncNow));
    last = queued;
    return last;
  };

  return {
    /** Syncs, and resolves when a round that began after this call has ended. */
    syncNow,
    /** Notes a save. A run of saves delays the round no further. */
    saved: () => {
      if (!awake) return;
      saveTimer ??= setTimeout(() => {
        saveTimer = null;
        syncNow();
      }, AFTER_SAVE_MS);
    },
    /** Starts syncing by itself, with a round now. */
    wake: () => {
      [awake, failures] = [true, 0];
      syncNow();
    },
    /** Stops syncing by itself. */
    rest: () => {
      clearTimeout(timer);
      clearTimeout(saveTimer);
      [awake, saveTimer] = [false, null];
    },
  };
};
