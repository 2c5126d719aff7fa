import syncedTable from './syncedTable.js';

export default [
  syncedTable(
    'assets',
    `parentId TEXT, level TEXT, featureType TEXT, name TEXT, areaHa REAL, lengthM REAL,
     west REAL, south REAL, east REAL, north REAL, stationId TEXT, successorIds TEXT,
     importId TEXT, properties TEXT, geometry TEXT`,
  ),
  'CREATE INDEX assetsByParent ON assets (parentId)',
  // These spare the map and the lists from reading every row's geometry off the disk.
  `CREATE INDEX currentAssets ON assets (
     west, east, south, north, id, parentId, level, featureType, name, areaHa, lengthM, updatedAt,
     deleted, successorIds) WHERE deleted = 0 AND successorIds IS NULL`,
  'CREATE INDEX replacedAssets ON assets (deleted, successorIds, id) WHERE successorIds IS NOT NULL',
  syncedTable(
    'earlierShapes',
    'assetId TEXT, areaHa REAL, lengthM REAL, replacedAt TEXT, replacedBy TEXT, geometry TEXT',
  ),
  'CREATE INDEX earlierShapesByAsset ON earlierShapes (assetId)',
  syncedTable(
    'tilePacks',
    'name TEXT, bytes INTEGER, minZoom INTEGER, maxZoom INTEGER, bounds TEXT',
  ),
];
