import { TABLES } from '../../rules/tables/index.js';
import { selectRows } from './rows.js';

const formName = (ref) => `(SELECT name FROM templates WHERE id = gone.${ref})`;

// The tables whose rows can head a deletion, each with SQL for the name that people know it by.
const TITLES = {
  assets: 'name',
  templates: 'name',
  equipment: 'name',
  sensors: 'name',
  sensorReadings: '(SELECT name FROM sensors WHERE id = gone.sensorId)',
  dailyWeather: "stationId || ' ' || date",
  rapidSessions: formName('templateId'),
  rapidPoints: "'#' || number",
  records: formName('templateId'),
  workOrders: 'title',
  timeEntries: '(SELECT title FROM workOrders WHERE id = gone.workOrderId)',
};

export const TRASH_TABLES = Object.keys(TITLES);

const BULKY = ['geometry', 'properties', 'values', 'fields'];

// The first row stored among those whose own parent did not go in the same deletion.
const headsOf = (table) => {
  const { columns, under, refs } = TABLES[table];
  const isTop = under.map(
    (ref) => `AND NOT EXISTS (SELECT 1 FROM ${refs[ref]} AS above
      WHERE above.id = gone.${ref} AND above.deletionId = gone.deletionId)`,
  );
  const wanted = columns.filter((column) => !BULKY.includes(column)).map((column) => `"${column}"`);
  const onAsset = columns.includes('assetId') ? 'gone.assetId' : 'NULL';
  return `SELECT ${wanted}, min(rowid), ${TITLES[table]} AS heading,
            (SELECT name FROM assets WHERE id = ${onAsset}) AS assetName
          FROM ${table} AS gone WHERE deleted = 1 AND deletionId IS NOT NULL ${isTop.join(' ')}
          GROUP BY deletionId`;
};

/**
 * Every deletion, newest first: `{ id, table, row, counts }`. `row` is what was deleted, with its
 * `heading`, and `counts` says by table how many rows went in all.
 */
export const listDeletions = async (reader) => {
  const deletions = new Map();
  for (const table of TRASH_TABLES) {
    for (const row of await selectRows(reader, table, headsOf(table))) {
      const id = row.deletionId;
      if (!deletions.has(id)) deletions.set(id, { id, table, row, counts: {} });
    }
    const counts = await reader.all(
      `SELECT deletionId, count(*) AS count FROM ${table} WHERE deleted = 1 GROUP BY deletionId`,
    );
    for (const { deletionId, count } of counts) {
      if (deletions.has(deletionId)) deletions.get(deletionId).counts[table] = count;
    }
  }
  return [...deletions.values()].sort((a, b) => (a.row.updatedAt < b.row.updatedAt ? 1 : -1));
};

/** The name of something still deleted that this deletion's rows lie under, or null. */
export const findDeletedParent = async (reader, deletionId) => {
  for (const table of TRASH_TABLES) {
    const { under, refs } = TABLES[table];
    for (const ref of under) {
      const parent = await reader.get(
        `SELECT ${TITLES[refs[ref]]} AS heading FROM ${refs[ref]} AS gone
         WHERE deleted = 1 AND deletionId IS NOT ? AND id IN (
           SELECT ${ref} FROM ${table} WHERE deleted = 1 AND deletionId = ?)`,
        [deletionId, deletionId],
      );
      if (parent) return parent.heading ?? '';
    }
  }
  return null;
};
