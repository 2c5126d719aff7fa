import { TABLES } from '../../rules/tables/index.js';

/** SQL for a list of values that is bound as one JSON parameter: `id IN ${LIST}`. */
export const LIST = '(SELECT value FROM json_each(?))';

/** Turns a row as SQLite returns it, with any subset of columns, into the table's own shape. */
export const decodeRow = (table, row) => {
  const { jsonColumns, flagColumns } = TABLES[table];
  for (const column of jsonColumns) {
    if (typeof row[column] === 'string') row[column] = JSON.parse(row[column]);
  }
  for (const column of flagColumns) if (column in row) row[column] = Boolean(row[column]);
  return row;
};

/** Runs a query over a synced table and decodes its rows. `reader` is a `db` or a `tx`. */
export const selectRows = async (reader, table, sql, params) =>
  (await reader.all(sql, params)).map((row) => decodeRow(table, row));

/** The rows with these ids, deleted ones included. */
export const findRows = (reader, table, ids) =>
  selectRows(reader, table, `SELECT * FROM ${table} WHERE id IN ${LIST}`, [JSON.stringify(ids)]);

/** The row with this id, even if deleted, or null. */
export const findRow = async (reader, table, id) =>
  (await findRows(reader, table, [id]))[0] ?? null;

/**
 * Stores whole rows, given as the text of a JSON array, in one statement. Marks nothing pending.
 * `jsonb_each` parses the text once; `json_each` would parse each row again for every column.
 */
export const storeRows = async (tx, table, json) => {
  const { columns } = TABLES[table];
  const names = columns.map((column) => `"${column}"`);
  await tx.run(
    `INSERT INTO ${table} (${names})
     SELECT ${columns.map((column) => `value ->> '${column}'`)} FROM jsonb_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET ${names.slice(1).map((name) => `${name} = excluded.${name}`)}`,
    [json],
  );
  tx.touch(table);
};

/** Removes rows from this device alone, as when the member may no longer read them. */
export const dropRows = async (tx, table, ids) => {
  if (!ids.length) return;
  await tx.run(`DELETE FROM ${table} WHERE id IN ${LIST}`, [JSON.stringify(ids)]);
  tx.touch(table);
};
