import syncedTable from './syncedTable.js';

export default [
  syncedTable(
    'seasons',
    'assetId TEXT, crop TEXT, variety TEXT, harvestYear INTEGER, plantedOn TEXT, harvestedOn TEXT',
  ),
  'CREATE INDEX seasonsByAsset ON seasons (assetId)',
  syncedTable(
    'rapidSessions',
    `assetId TEXT, templateId TEXT, authorId TEXT, mode TEXT, gridSpacingM REAL, startedAt TEXT,
     endedAt TEXT`,
  ),
  syncedTable(
    'rapidPoints',
    'sessionId TEXT, authorId TEXT, number INTEGER, lat REAL, lon REAL, skipped INTEGER',
  ),
  'CREATE INDEX rapidPointsBySession ON rapidPoints (sessionId)',
];
