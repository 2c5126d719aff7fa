import { subtreeIds, CURRENT } from './assets.js';
import { recordFilter } from './recordFilter.js';
import selectPacked from './packedRows.js';
import { decodeRow, findRows, LIST, selectRows } from './rows.js';

const PAGE_ROWS = 500;

const STORED =
  `id templateVersionId assetId authorId areaHa lat lon accuracyM capturedAt utcOffsetMin
  weather notes values`.split(/\s+/);
const PAGE = `SELECT ${STORED.map((name) => `"${name}"`)},
    (SELECT number FROM rapidPoints WHERE id = pointId) AS point,
    (SELECT count(*) FROM photos WHERE recordId = r.id AND deleted = 0) AS photoCount
  FROM records r WHERE r.rowid IN ${LIST} ORDER BY +capturedAt, r.rowid`;

const inPages = async (rowIds, visit) => {
  for (let start = 0; start < rowIds.length; start += PAGE_ROWS) {
    await visit(JSON.stringify(rowIds.slice(start, start + PAGE_ROWS)), start);
  }
};

/**
 * The submitted records of a filter, oldest first, fixed as of now and read a page at a time:
 * their `count`, the form `versions` that they use, the `mostRows` of each repeating group by
 * `templateId key`, and `eachPage(visit)`, which calls `visit(records, countSoFar)`.
 */
export const selectRecords = async (db, filter) => {
  const { sql, params } = await recordFilter(db, { ...filter, status: 'submitted' });
  // One transaction, so that a sync cannot bring a record whose form has no columns.
  const { rowIds, versions, mostRows } = await db.transaction(async (tx) => {
    const chosen = await tx.get(
      `SELECT json_group_array(place) AS rowIds, json_group_array(DISTINCT templateVersionId) AS versionIds
       FROM (SELECT rowid AS place, templateVersionId FROM records WHERE ${sql} ORDER BY +capturedAt, place)`,
      params,
    );
    const used = await findRows(tx, 'templateVersions', JSON.parse(chosen.versionIds));
    const grouped = used.filter(({ fields }) => fields.some(({ type }) => type === 'group'));
    const lengths = await tx.all(
      `SELECT templateId || ' ' || answer.key AS name, max(json_array_length(answer.value)) AS most
       FROM records, json_each("values") AS answer
       WHERE records.rowid IN ${LIST} AND templateVersionId IN ${LIST} AND answer.type = 'array' GROUP BY 1`,
      [grouped.length ? chosen.rowIds : '[]', JSON.stringify(grouped.map(({ id }) => id))],
    );
    return {
      rowIds: JSON.parse(chosen.rowIds),
      versions: used,
      mostRows: new Map(lengths.map(({ name, most }) => [name, most])),
    };
  });

  const readPage = async (page) =>
    (await selectPacked(db, [...STORED, 'point', 'photoCount'], PAGE, [page])).map((row) =>
      decodeRow('records', row),
    );
  const eachPage = (visit) =>
    inPages(rowIds, async (page, start) => visit(await readPage(page), start));
  return { count: rowIds.length, versions, mostRows, eachPage };
};

/** The current assets that have a shape, under `assetId` if given: their `count`, and `eachPage(visit)`. */
export const selectShapes = async (db, assetId) => {
  const found = await db.all(
    `SELECT rowid AS place FROM assets WHERE ${CURRENT} AND west IS NOT NULL ${assetId ? `AND id IN ${LIST}` : ''}`,
    assetId ? [JSON.stringify(await subtreeIds(db, assetId))] : [],
  );
  const readPage = (page) =>
    selectRows(db, 'assets', `SELECT * FROM assets WHERE rowid IN ${LIST}`, [page]);
  const rowIds = found.map(({ place }) => place);
  return {
    count: rowIds.length,
    eachPage: (visit) => inPages(rowIds, async (page) => visit(await readPage(page))),
  };
};

/** A Map from id to `{ name, level, parentId }` for every asset, machine, sensor and member. */
export const readDirectory = async (db) => {
  const rows = await selectPacked(
    db,
    ['id', 'name', 'level', 'parentId'],
    `SELECT id, name, level, parentId FROM assets
     UNION ALL SELECT id, name, NULL, NULL FROM equipment
     UNION ALL SELECT id, name, NULL, NULL FROM sensors
     UNION ALL SELECT id, displayName, NULL, NULL FROM members`,
  );
  return new Map(rows.map((row) => [row.id, row]));
};
