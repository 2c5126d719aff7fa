import Sqlite from 'better-sqlite3';

// A phone's SQLite is built without these, so a query that uses one must fail in tests too.
const NOT_ON_PHONES =
  'acos asin atan atan2 ceil ceiling cos degrees exp floor ln log log10 log2 mod pi pow power radians sin sqrt tan trunc';

/** The local database's driver on real SQLite in Node. */
const sqliteDriver = (file = ':memory:') => {
  const sqlite = new Sqlite(file);
  for (const name of NOT_ON_PHONES.split(' ')) {
    sqlite.function(name, { varargs: true }, () => {
      throw new Error(`A phone's SQLite has no ${name}()`);
    });
  }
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
