import { buildDeferredIndexes } from './deferredIndexes.js';
import migrations from './migrations/index.js';

const PRAGMAS = [
  // A field's row is about 2 KB, so smaller pages are half empty. Only a new file takes this up.
  'page_size = 16384',
  'journal_mode = WAL',
  // Bulk writes spend most of their time on statement journals and checkpoints without these.
  'temp_store = MEMORY',
  'wal_autocheckpoint = 2000',
  'cache_size = -8000',
];

const readerOn = (run) => ({
  all: run,
  get: async (sql, params) => (await run(sql, params))[0],
});

const nextTurn = () =>
  new Promise((resolve) => {
    setTimeout(resolve);
  });

const migrate = async (db) => {
  const { user_version: version } = await db.get('PRAGMA user_version');
  if (version > migrations.length) {
    throw Object.assign(new Error('The local database is from a newer release'), {
      code: 'database_too_new',
    });
  }
  if (version === migrations.length) return;
  await db.transaction(async (tx) => {
    // A migration may name an index that an unfinished first download has put off.
    if (version) await buildDeferredIndexes(tx);
    for (const statement of migrations.slice(version).flat()) await tx.run(statement);
    await tx.run(`PRAGMA user_version = ${migrations.length}`);
  });
};

/**
 * Opens the local database on a driver (`{ run(sql, params), close() }`) and migrates it.
 *
 * All access waits in one queue, because a statement sent during another caller's transaction
 * would be rolled back with it. Inside a transaction use only its `tx`: `db` would wait for ever.
 */
export const openDatabase = async (driver) => {
  const listeners = new Set();
  let queue = Promise.resolve();
  const enqueue = (job) => {
    const result = queue.then(job);
    queue = result.catch(() => {});
    return result;
  };
  const run = (sql, params = []) => driver.run(sql, params);

  const transact = async (work) => {
    const touched = new Set();
    await run('BEGIN IMMEDIATE');
    let result;
    try {
      result = await work({ ...readerOn(run), run, touch: (table) => touched.add(table) });
      await run('COMMIT');
    } catch (error) {
      // SQLite has already rolled back after some failures, such as a full disk.
      await Promise.allSettled([(async () => run('ROLLBACK'))()]);
      throw error;
    }
    if (touched.size) listeners.forEach((listener) => listener(touched));
    return result;
  };

  const db = {
    ...readerOn((sql, params) => enqueue(() => run(sql, params))),
    transaction: (work) => enqueue(() => transact(work)),
    /** Waits until nothing else is using the database: for long work that nobody should wait behind. */
    idle: async () => {
      for (let last; last !== queue;) {
        last = queue;
        await last;
        await nextTurn();
      }
    },
    /** Calls back after each commit with the set of tables that it touched. */
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => enqueue(() => driver.close()),
  };
  for (const pragma of PRAGMAS) await db.all(`PRAGMA ${pragma}`);
  await migrate(db);
  return db;
};
