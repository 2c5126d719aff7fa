/** An asset's earlier shapes without their geometry, the latest first. */
export const listEarlierShapes = (reader, assetId) =>
  reader.all(
    `SELECT earlier.id, areaHa, lengthM, replacedAt, displayName AS replacedBy
     FROM earlierShapes AS earlier LEFT JOIN members ON members.id = earlier.replacedBy
     WHERE assetId = ? AND earlier.deleted = 0 ORDER BY replacedAt DESC, earlier.updatedAt DESC`,
    [assetId],
  );
