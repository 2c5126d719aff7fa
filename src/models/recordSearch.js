import { foldText } from '../../rules/text.js';
import { CURRENT } from './assets.js';
import { readLocalValue, writeLocalValue } from './localValues.js';
import selectPacked from './packedRows.js';
import { LIST } from './rows.js';

// Small enough that a save never waits long behind the indexing.
const STEP = 1000;
const MOST_WORDS = 8;
const ID = `${'?'.repeat(8)}-????-????-????-${'?'.repeat(12)}`;

// What people typed or chose: no ids, units, coordinates or signature strokes.
const INDEX = `INSERT INTO recordWords (rowid, words)
  SELECT records.rowid, concat_ws(' ', notes, (
    SELECT group_concat(atom, ' ') FROM json_tree(records."values") AS answer
    WHERE CASE answer.type
      WHEN 'text' THEN atom NOT GLOB '${ID}' AND (answer.path = '$' OR answer.key NOT IN ('unit', 'path'))
      ELSE answer.key = 'value' END))
  FROM records`;

const indexStep = async (tx) => {
  const done = (await readLocalValue(tx, 'recordsIndexedTo')) ?? 0;
  const changed = await tx.all(`SELECT recordRow FROM rewordedRecords LIMIT ${STEP}`);
  if (changed.length) {
    const rows = JSON.stringify(changed.map(({ recordRow }) => recordRow));
    await tx.run(`DELETE FROM recordWords WHERE rowid IN ${LIST}`, [rows]);
    await tx.run(`${INDEX} WHERE records.rowid IN ${LIST} AND records.rowid <= ?`, [rows, done]);
    await tx.run(`DELETE FROM rewordedRecords WHERE recordRow IN ${LIST}`, [rows]);
    return true;
  }
  const { last } = await tx.get('SELECT max(rowid) AS last FROM records');
  if (!(last > done)) return false;
  const next = Math.min(last, done + STEP);
  await tx.run(`${INDEX} WHERE records.rowid > ? AND records.rowid <= ?`, [done, next]);
  await writeLocalValue(tx, 'recordsIndexedTo', next);
  return true;
};

/** Indexes the words of new and changed records, in steps, for as long as `wanted()` holds. */
export const indexRecords = async (db, wanted = () => true) => {
  while (wanted() && (await db.transaction(indexStep))) await db.idle();
};

// The assets' names come from two indexes, and not from their rows.
const NAMES = {
  assetId: `SELECT id, name FROM assets WHERE ${CURRENT}
    UNION ALL SELECT id, name FROM assets WHERE deleted = 0 AND successorIds IS NOT NULL`,
  templateId: 'SELECT templateId AS id, name FROM templateVersions',
  authorId: 'SELECT id, displayName AS name FROM members',
};

const readNames = async (db, sql) =>
  (await selectPacked(db, ['id', 'name'], sql)).map(({ id, name }) => ({
    id,
    name: foldText(name),
  }));

/**
 * WHERE terms for records that hold every word of the query: at the start of a word in the answers
 * or notes, or anywhere in the name of the asset, form or author.
 */
export const searchTerms = async (db, query) => {
  const words = query.replaceAll('\0', ' ').split(/\s+/).filter(Boolean).slice(0, MOST_WORDS);
  if (!words.length) return [];
  await indexRecords(db);
  const names = {};
  for (const [column, sql] of Object.entries(NAMES)) names[column] = await readNames(db, sql);

  return words.map((word) => {
    const folded = foldText(word);
    const ways = ['SELECT rowid FROM recordWords WHERE recordWords MATCH ?'];
    // Quoted, so that FTS5 reads none of it as its own syntax.
    const params = [`"${word.replaceAll('"', '""')}"*`];
    for (const [column, rows] of Object.entries(names)) {
      const ids = rows.filter(({ name }) => name.includes(folded)).map(({ id }) => id);
      if (!ids.length) continue;
      ways.push(`SELECT rowid FROM records WHERE ${column} IN ${LIST}`);
      params.push(JSON.stringify(ids));
    }
    // With the `+`, the newest matches are picked from indexes alone, however many there are.
    return { sql: `+records.rowid IN (${ways.join(' UNION ALL ')})`, params };
  });
};
