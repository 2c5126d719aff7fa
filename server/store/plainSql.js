import { CompiledQuery, PostgresAdapter } from 'kysely';

// Well below the most parameters that either database binds to one statement.
const CHUNK = 500;

/**
 * Runs SQL that both databases understand, with `?` for each parameter. Sync's bulk statements use
 * it because building thousands of parameters through the query builder costs more than running them.
 */
export const runSql = async (db, text, params) => {
  let count = 0;
  const numbered = () => {
    count += 1;
    return `$${count}`;
  };
  const onPostgres = db.getExecutor().adapter instanceof PostgresAdapter;
  const query = CompiledQuery.raw(onPostgres ? text.replaceAll('?', numbered) : text, params);
  return (await db.executeQuery(query)).rows;
};

/** `?, ?, ?` for a list of values. */
export const marksFor = (values) => values.map(() => '?').join();

/** A list in pieces that each fit one statement. */
export const inChunks = (list) =>
  Array.from({ length: Math.ceil(list.length / CHUNK) }, (_, i) =>
    list.slice(i * CHUNK, (i + 1) * CHUNK),
  );
