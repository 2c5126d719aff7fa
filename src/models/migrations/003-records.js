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
     accuracyM REAL, capturedAt TEXT, utcOffsetMin INTEGER, weather TEXT, notes TEXT, "values" TEXT`,
  ),
  'CREATE INDEX recordsByTime ON records (capturedAt)',
  'CREATE INDEX recordsByAsset ON records (assetId, capturedAt)',
  syncedTable('recordEdits', 'recordId TEXT, authorId TEXT, editedAt TEXT, changes TEXT'),
  'CREATE INDEX recordEditsByRecord ON recordEdits (recordId)',
  syncedTable(
    'photos',
    'recordId TEXT, fieldPath TEXT, authorId TEXT, hash TEXT, mime TEXT, takenAt TEXT',
  ),
  'CREATE INDEX photosByRecord ON photos (recordId)',
];
