import sqliteDriver from '../../src/platform/database.node.js';

/** A database driver for an app that can be killed between any two statements, and started again. */
const mortalDriver = () => {
  const sqlite = sqliteDriver();
  let stepsLeft = Infinity;
  return {
    run: async (sql, params) => {
      stepsLeft -= 1;
      if (stepsLeft < 0) throw Object.assign(new Error('The app was killed'), { code: 'killed' });
      return sqlite.run(sql, params);
    },
    close: sqlite.close,
    isDead: () => stepsLeft < 0,
    /** Lets this many more statements run. */
    killAfter: (steps) => {
      stepsLeft = steps;
    },
    /** Does what SQLite does at the next start: undoes a transaction that never committed. */
    revive: async () => {
      if (stepsLeft < 0) await Promise.allSettled([sqlite.run('ROLLBACK', [])]);
      stepsLeft = Infinity;
    },
  };
};

export default mortalDriver;
