// Building an index once is several times quicker than keeping it up through a large download. Only
// the first download does so, because no screen reads the data until it has ended.
import { TABLES } from '../../rules/tables/index.js';
import { readLocalValue, writeLocalValue } from './localValues.js';
import { LIST } from './rows.js';

const KEY = 'deferredIndexes';

/** Drops the synced tables' plain indexes, and notes how to make them again. */
export const deferIndexes = async (tx) => {
  if (await readLocalValue(tx, KEY)) return;
  const indexes = await tx.all(
    `SELECT name, sql FROM sqlite_schema WHERE sql LIKE 'CREATE INDEX %' AND tbl_name IN ${LIST}`,
    [JSON.stringify(Object.keys(TABLES))],
  );
  for (const { name } of indexes) await tx.run(`DROP INDEX "${name}"`);
  await writeLocalValue(
    tx,
    KEY,
    indexes.map(({ sql }) => sql),
  );
};

/** Makes again any indexes that were deferred. */
export const buildDeferredIndexes = async (tx) => {
  const statements = await readLocalValue(tx, KEY);
  if (!statements) return;
  for (const statement of statements) await tx.run(statement);
  await writeLocalValue(tx, KEY, null);
};
