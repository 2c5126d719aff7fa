import { SYNC_LIMITS } from '../../../rules/sync.js';

const LEAST_BYTES = 16 * 1024;
const QUICK_MS = 4000;

/** How many bytes to move in one request: fewer on a weak signal, so that each beats the timeout. */
export const createPace = (now) => {
  let bytes = SYNC_LIMITS.pageBytes;
  return {
    bytes: () => bytes,
    /** Runs a request, and learns from how it went. */
    time: async (request) => {
      const start = now();
      try {
        const reply = await request();
        if (now() - start < QUICK_MS) bytes = Math.min(SYNC_LIMITS.pageBytes, bytes * 2);
        return reply;
      } catch (error) {
        if (error.code === 'timeout') bytes = Math.max(LEAST_BYTES, bytes / 8);
        throw error;
      }
    },
  };
};
