// Every synced row lies in `rows` as JSON, in an entry that holds what sync needs beside it:
//   seq                 its place in the organisation's commit order
//   parentId, lookup    indexed copies of the table's first `under` field and its `lookupBy` field
//   audience            who reads it besides managers: `*`, or member ids
//   pastAudience        who once did, and so must be told to drop it
//   editedAt, editor    when its content last changed, and on which member's device
//   receipts            the last stamp taken from each editor, by which a repeated push is known
import { TABLES } from '../../rules/tables/index.js';
import { inChunks, marksFor, runSql } from './plainSql.js';

export const EVERYONE = '*';

const KEPT = ['seq', 'audience', 'pastAudience', 'editedAt', 'editor', 'receipts'];
const CHANGING = [...KEPT, 'bytes', 'parentId', 'lookup', 'body'].map((name) => `"${name}"`);
const COLUMNS = ['"orgId"', '"tableName"', 'id', ...CHANGING];
const SELECT = `SELECT ${KEPT.map((name) => `"${name}"`)}, body FROM rows
  WHERE "orgId" = ? AND "tableName" = ?`;

/** Holds an organisation until the transaction ends, so that its changes commit in one order. */
export const lockOrg = async (trx, orgId, count = 0) => {
  const text = 'UPDATE orgs SET seq = seq + ? WHERE id = ? RETURNING seq, epoch, "restoredAt"';
  return (await runSql(trx, text, [count, orgId]))[0];
};

/**
 * The entries of a table, deleted ones included, whose `field` holds one of the values. The field is
 * `id` or one of the two that are indexed.
 */
export const readEntries = async (db, orgId, table, field, values) => {
  const { under, lookupBy } = TABLES[table];
  const column = { [lookupBy]: 'lookup', [under[0]]: '"parentId"', id: 'id' }[field];
  if (!column) throw new Error(`${table}.${field} is not indexed on the server`);
  const entries = [];
  for (const chunk of inChunks(values)) {
    const text = `${SELECT} AND ${column} IN (${marksFor(chunk)})`;
    for (const entry of await runSql(db, text, [orgId, table, ...chunk])) {
      entries.push({ ...entry, table, row: JSON.parse(entry.body) });
    }
  }
  return entries;
};

/** An organisation's stored row, or undefined. */
export const readRow = async (db, orgId, table, id) =>
  (await readEntries(db, orgId, table, 'id', [id]))[0]?.row;

const valuesOf = (entry) => {
  const { table, row, body = JSON.stringify(row) } = entry;
  const { under, lookupBy } = TABLES[table];
  const indexed = [row[under[0]] ?? null, row[lookupBy] ?? null];
  return [
    row.orgId,
    table,
    row.id,
    ...KEPT.map((key) => entry[key]),
    body.length,
    ...indexed,
    body,
  ];
};

/** Stores entries, each a different row, whose `seq` was taken under the organisation's lock. */
export const writeEntries = async (trx, entries) => {
  const marks = `(${marksFor(COLUMNS)})`;
  for (const chunk of inChunks(entries)) {
    await runSql(
      trx,
      `INSERT INTO rows (${COLUMNS}) VALUES ${chunk.map(() => marks)}
       ON CONFLICT (id, "orgId", "tableName")
       DO UPDATE SET ${CHANGING.map((name) => `${name} = excluded.${name}`)}`,
      chunk.flatMap(valuesOf),
    );
  }
};

/** Stores a row that the server itself makes or changes, and that every member reads. */
export const writeOwnRow = async (trx, table, fields, now) => {
  const { seq } = await lockOrg(trx, fields.orgId, 1);
  const stored = await readRow(trx, fields.orgId, table, fields.id);
  const updatedAt = new Date(
    Math.max(now, stored ? Date.parse(stored.updatedAt) + 1 : 0),
  ).toISOString();
  const row = { deleted: false, deletionId: null, ...fields, updatedAt, deviceId: 'server' };
  const history = { editedAt: updatedAt, editor: '', receipts: '{}' };
  await writeEntries(trx, [{ table, row, seq, audience: EVERYONE, pastAudience: '', ...history }]);
};
