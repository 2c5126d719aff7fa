import { CURRENT } from './assets.js';
import { LIST } from './rows.js';

/** The local values that hold the last import's report, and what its undo puts back. */
export const [LAST_IMPORT, REPLACED_BY_IMPORT] = ['lastImport', 'replacedByImport'];

const SHAPED = 'id, name, areaHa, lengthM, west, south, east, north';

/** Every asset with a shape, without its geometry. Fields that were split or merged are `replaced`. */
export const listShapedAssets = (reader) =>
  // Each half has an index that spares it from reading all the geometry.
  reader.all(
    `SELECT ${SHAPED}, 0 AS replaced FROM assets WHERE ${CURRENT} AND west IS NOT NULL UNION ALL
     SELECT ${SHAPED}, 1 FROM assets WHERE deleted = 0 AND successorIds IS NOT NULL AND west IS NOT NULL`,
  );

/** The assets that an import made, without geometry. */
export const listImported = (reader, importId) =>
  reader.all('SELECT id, level FROM assets WHERE deleted = 0 AND importId = ?', [importId]);

/** Which of these assets have others under them. */
export const findHolders = async (reader, ids) => {
  const sql = `SELECT DISTINCT parentId FROM assets WHERE deleted = 0 AND parentId IN ${LIST}`;
  return (await reader.all(sql, [JSON.stringify(ids)])).map(({ parentId }) => parentId);
};

/** How many records have been made on an import's shapes. */
export const countImportRecords = async (reader, importId) => {
  const { count } = await reader.get(
    `SELECT count(*) AS count FROM records WHERE deleted = 0 AND assetId IN
       (SELECT id FROM assets WHERE deleted = 0 AND importId = ? AND west IS NOT NULL)`,
    [importId],
  );
  return count;
};
