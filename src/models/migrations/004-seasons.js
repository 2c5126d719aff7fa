import syncedTable from './syncedTable.js';

const noteChange = (name, event, list, row) =>
  `CREATE TRIGGER ${name} AFTER ${event} BEGIN INSERT INTO ${list} VALUES (${row}.id); END`;

export default [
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
  'CREATE INDEX recordsBySession ON records (sessionId) WHERE sessionId IS NOT NULL',

  // The rest is worked out from records on this device, and never synced: see seasonIndex.js.
  'CREATE TABLE staleRecords (id TEXT)',
  'CREATE TABLE staleAssets (id TEXT)',
  'CREATE TABLE staleFields (id TEXT PRIMARY KEY) WITHOUT ROWID',
  noteChange('recordAdded', "INSERT ON records WHEN new.status <> 'draft'", 'staleRecords', 'new'),
  noteChange(
    'recordChanged',
    "UPDATE ON records WHEN new.status <> 'draft' OR old.status <> 'draft'",
    'staleRecords',
    'new',
  ),
  noteChange('recordDropped', 'DELETE ON records', 'staleRecords', 'old'),
  noteChange('assetAdded', 'INSERT ON assets', 'staleAssets', 'new'),
  noteChange('assetChanged', 'UPDATE ON assets', 'staleAssets', 'new'),
  noteChange('assetDropped', 'DELETE ON assets', 'staleAssets', 'old'),
  `CREATE TABLE recordFacts (
    recordId TEXT PRIMARY KEY, assetId TEXT, clearsAt TEXT, event TEXT, detail TEXT)`,
  'CREATE INDEX recordFactsByAsset ON recordFacts (assetId)',
  'CREATE INDEX recordFactsByReentry ON recordFacts (clearsAt) WHERE clearsAt IS NOT NULL',
  `CREATE TABLE recordNames (
    kind TEXT, key TEXT, at TEXT, recordId TEXT, name TEXT,
    PRIMARY KEY (kind, key, at, recordId)) WITHOUT ROWID`,
  'CREATE INDEX recordNamesByRecord ON recordNames (recordId)',
  `CREATE TABLE seasons (
    id TEXT PRIMARY KEY, assetId TEXT, anchorId TEXT, position INTEGER, status TEXT, crop TEXT,
    variety TEXT, harvestYear INTEGER, plantedOn TEXT, harvestedOn TEXT)`,
  'CREATE INDEX seasonsByAsset ON seasons (assetId, position)',
  'CREATE INDEX seasonsByYear ON seasons (harvestYear)',
  "CREATE INDEX seasonsGrowing ON seasons (position, assetId, crop) WHERE status = 'growing'",
  `CREATE TABLE seasonRecords (
    seasonId TEXT, recordId TEXT, share REAL, member INTEGER,
    PRIMARY KEY (seasonId, recordId)) WITHOUT ROWID`,
  'CREATE INDEX seasonRecordsByRecord ON seasonRecords (recordId)',
  `CREATE TABLE seasonSpans (
    seasonId TEXT, assetId TEXT, since TEXT, until TEXT,
    PRIMARY KEY (seasonId, assetId)) WITHOUT ROWID`,
  'CREATE INDEX seasonSpansByAsset ON seasonSpans (assetId)',
];
