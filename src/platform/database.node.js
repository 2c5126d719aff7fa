import Sqlite from 'better-sqlite3';

/** The local database's driver on real SQLite in Node. */
const sqliteDriver = (file = ':memory:') => {
  const sqlite = new Sqlite(file);
  return {
    run: async (sql, params) => {
      const statement = sqlite.prepare(sql);
      if (statement.reader) return statement.all(params);
      statement.run(params);
      return [];
    },
    close: async () => sqlite.close(),
  };
};

export default sqliteDriver;
