// Other tables point into these two, so they are filled first and emptied last.
const REFERENCED = ['users', 'orgs'];
const BATCH_ROWS = 200;

/** The server's own tables, read from a SQLite store: a PostgreSQL database may hold others too. */
export const tablesOf = async (db) => {
  const names = (await db.introspection.getTables()).map(({ name }) => name);
  return [...REFERENCED, ...names.filter((name) => !REFERENCED.includes(name))];
};

const copyTable = async (from, to, table) => {
  const batch = [];
  const flush = () => to.insertInto(table).values(batch.splice(0)).execute();
  for await (const row of from.selectFrom(table).selectAll().stream(BATCH_ROWS)) {
    if (batch.push(row) === BATCH_ROWS) await flush();
  }
  if (batch.length) await flush();
};

/**
 * Replaces all that `target` holds with one moment of `source`, in a single transaction.
 * Either may be SQLite or PostgreSQL, and a server may be using either.
 */
export const copyStore = async ({ source, target, tables }) => {
  // SQLite ignores the level: in WAL mode its transactions already read one moment.
  const snapshot = source.transaction().setIsolationLevel('repeatable read');
  await snapshot.execute((from) =>
    target.transaction().execute(async (to) => {
      for (const table of [...tables].reverse()) await to.deleteFrom(table).execute();
      for (const table of tables) await copyTable(from, to, table);
    }),
  );
};
