import { JsonText } from '../../rules/jsonText.js';
import { TABLES } from '../../rules/tables/index.js';

// SQLite takes 32,766 values in a statement.
const ROWS_AT_ONCE = 500;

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

// `values` are SQL for each of the table's columns, over the rows of `source`.
const upsert = async (tx, table, values, source, params) => {
  const names = TABLES[table].columns.map((column) => `"${column}"`);
  const before = table === 'assets' && (await tx.get('SELECT max(rowid) AS last FROM assets'));
  await tx.run(
    `INSERT INTO ${table} (${names}) SELECT ${values} FROM ${source} WHERE true
     ON CONFLICT (id) DO UPDATE SET ${names.slice(1).map((name) => `${name} = excluded.${name}`)}`,
    params,
  );
  // For seasonIndex.js. With a trigger on inserts, SQLite would first copy every shape aside.
  if (before)
    await tx.run('INSERT INTO staleAssets SELECT id FROM assets WHERE rowid > ?', [
      before.last ?? 0,
    ]);
  tx.touch(table);
};

/**
 * Stores whole rows, given as the text of a JSON array, in one statement. Marks nothing pending.
 * `jsonb_each` parses the text once; `json_each` would parse each row again for every column.
 */
export const storeRows = (tx, table, json) => {
  const values = TABLES[table].columns.map((column) => `value ->> '${column}'`);
  return upsert(tx, table, values, 'jsonb_each(?)', [json]);
};

const encode = (value) => {
  if (typeof value === 'boolean') return Number(value);
  if (typeof value !== 'object' || !value) return value ?? null;
  return value instanceof JsonText ? value.text : JSON.stringify(value);
};

// A value that every row shares is bound once: binding is slow in a browser.
const bindRows = (tx, table, rows) => {
  const varying = [];
  const params = [];
  const values = TABLES[table].columns.map((column) => {
    const first = rows[0][column];
    const isShared = column !== 'id' && rows.every((row) => row[column] === first);
    if (isShared) params.push(encode(first));
    const value = isShared ? '?' : `column${varying.push(column)}`;
    const isSpaced = first instanceof JsonText && rows.some((row) => row[column]?.isSpaced);
    return isSpaced ? `json(${value})` : value;
  });
  for (const row of rows) {
    for (let i = 0; i < varying.length; i += 1) params.push(encode(row[varying[i]]));
  }
  const source = `(VALUES ${Array(rows.length).fill(`(${varying.map(() => '?')})`)})`;
  return upsert(tx, table, values, source, params);
};

/** Stores whole rows that are at hand as objects, which spares SQLite from parsing their JSON. */
export const writeRows = async (tx, table, rows) => {
  for (let at = 0; at < rows.length; at += ROWS_AT_ONCE)
    await bindRows(tx, table, rows.slice(at, at + ROWS_AT_ONCE));
};

/** Removes rows from this device alone, as when the member may no longer read them. */
export const dropRows = async (tx, table, ids) => {
  if (!ids.length) return;
  await tx.run(`DELETE FROM ${table} WHERE id IN ${LIST}`, [JSON.stringify(ids)]);
  tx.touch(table);
};
