import fs from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, Migrator, PostgresDialect, SqliteDialect } from 'kysely';
import pg from 'pg';
import Cursor from 'pg-cursor';
import migrations from '../migrations/index.js';

/** Where the SQLite database lies in a data folder. */
export const databaseFile = (dataDir) => path.join(dataDir, 'farm-data.sqlite');

const KEPT_STATEMENTS = 200;
const LONGEST_KEPT = 2000;

// Kysely compiles a statement for each call, which costs a small push more than running it.
const reuseStatements = (database) => {
  const [prepare, kept] = [database.prepare.bind(database), new Map()];
  database.prepare = (text) => {
    if (text.length > LONGEST_KEPT) return prepare(text);
    if (kept.size > KEPT_STATEMENTS) kept.clear();
    if (!kept.has(text)) kept.set(text, prepare(text));
    return kept.get(text);
  };
};

const sqliteDialect = (file) => {
  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // A large push would otherwise journal each statement to a file, and spill its pages to the disk.
  database.pragma('temp_store = MEMORY');
  database.pragma('cache_size = -64000');
  reuseStatements(database);
  return new SqliteDialect({ database });
};

const postgresDialect = (connectionString) => {
  const pool = new pg.Pool({ connectionString });
  // An idle connection that drops is replaced at its next use; unheard, its error ends the process.
  pool.on('error', () => {});
  return new PostgresDialect({ pool, cursor: Cursor });
};

/** Opens and migrates the server's database: PostgreSQL, SQLite in the data folder, or in memory. */
export const openStore = async ({ dataDir, databaseUrl, inMemory }) => {
  fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const dialect = databaseUrl
    ? postgresDialect(databaseUrl)
    : sqliteDialect(inMemory ? ':memory:' : databaseFile(dataDir));
  const db = new Kysely({ dialect });
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw error;
  }
  return db;
};

/** Opens a store for the length of `work(db)`. */
export const withStore = async (settings, work) => {
  const db = await openStore(settings);
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
};
