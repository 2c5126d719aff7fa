import { openAsync } from '@op-engineering/op-sqlite';

// In a browser, WAL needs the exclusive lock. FULL keeps a saved record through a dead battery,
// on iOS only with `fullfsync`.
const PRAGMAS = ['locking_mode = EXCLUSIVE', 'synchronous = FULL', 'fullfsync = ON'];

/** A driver for the SQLite file of this name: in the app's folder, or in a browser's private files. */
const openDriver = async (name) => {
  const sqlite = await openAsync({ name });
  for (const pragma of PRAGMAS) await sqlite.execute(`PRAGMA ${pragma}`);
  return {
    run: async (sql, params) =>
      (await sqlite.execute(sql, params.length ? params : undefined)).rows,
    close: () => sqlite.closeAsync(),
  };
};

export default openDriver;
