import syncedTable from './syncedTable.js';

export default [
  syncedTable(
    'assets',
    `parentId TEXT, level TEXT, featureType TEXT, name TEXT, areaHa REAL, lengthM REAL,
     west REAL, south REAL, east REAL, north REAL, stationId TEXT, successorIds TEXT,
     importId TEXT, properties TEXT, geometry TEXT`,
  ),
  'CREATE INDEX assetsByParent ON assets (parentId)',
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
