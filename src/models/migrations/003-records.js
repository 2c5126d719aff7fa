import syncedTable from './syncedTable.js';

export default [
  syncedTable('templates', 'name TEXT, category TEXT, archived INTEGER, fields TEXT'),
  syncedTable(
    'templateVersions',
    'templateId TEXT, version INTEGER, name TEXT, category TEXT, publishedAt TEXT, fields TEXT',
  ),
  syncedTable(
    'records',
    `templateId TEXT, templateVersionId TEXT, category TEXT, assetId TEXT, seasonChoice TEXT,
     sessionId TEXT, pointId TEXT, authorId TEXT, status TEXT, areaHa REAL, lat REAL, lon REAL,
     accuracyM REAL, capturedAt TEXT, utcOffsetMin INTEGER, batch TEXT, weather TEXT, notes TEXT,
     "values" TEXT`,
  ),
  'CREATE INDEX recordsByTime ON records (capturedAt)',
  'CREATE INDEX recordsByAsset ON records (assetId, capturedAt)',
  'CREATE INDEX recordsByTemplate ON records (templateId, capturedAt)',
  'CREATE INDEX recordsByAuthor ON records (authorId, capturedAt)',
  "CREATE INDEX recordDrafts ON records (capturedAt) WHERE status = 'draft'",
  // Filled on demand by recordSearch.js, so that a first download does not wait for it.
  `CREATE VIRTUAL TABLE recordWords USING fts5(
    words, content = '', contentless_delete = 1, tokenize = 'unicode61 remove_diacritics 2')`,
  'CREATE TABLE rewordedRecords (recordRow INTEGER PRIMARY KEY)',
  ...['UPDATE', 'DELETE'].map(
    (event) => `CREATE TRIGGER rewordOn${event} AFTER ${event} ON records BEGIN
      INSERT INTO rewordedRecords VALUES (old.rowid) ON CONFLICT DO NOTHING; END`,
  ),
  `CREATE INDEX pins ON records (lat, lon, assetId, deleted, status)
   WHERE deleted = 0 AND status = 'submitted'`,
  'CREATE INDEX deletedRecords ON records (deletionId) WHERE deleted = 1',
  syncedTable('recordEdits', 'recordId TEXT, authorId TEXT, editedAt TEXT, changes TEXT'),
  'CREATE INDEX recordEditsByRecord ON recordEdits (recordId)',
  syncedTable(
    'photos',
    'recordId TEXT, fieldPath TEXT, authorId TEXT, hash TEXT, mime TEXT, takenAt TEXT',
  ),
  'CREATE INDEX photosByRecord ON photos (recordId)',
];
