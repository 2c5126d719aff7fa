import syncedTable from './syncedTable.js';

const count = (row, change) => `
  INSERT INTO recordCounts SELECT ${row}.templateId, ${row}.category, ${change}
  WHERE ${row}.deleted = 0 AND ${row}.status = 'submitted'
  ON CONFLICT DO UPDATE SET count = count + excluded.count;`;

export default [
  syncedTable('equipment', 'name TEXT, kind TEXT, identifier TEXT, active INTEGER'),
  syncedTable(
    'workOrders',
    `kind TEXT, title TEXT, assetId TEXT, assigneeMemberIds TEXT, equipmentIds TEXT, dueDate TEXT,
     priority TEXT, status TEXT, notes TEXT, createdBy TEXT`,
  ),
  syncedTable(
    'timeEntries',
    'workOrderId TEXT, memberId TEXT, equipmentId TEXT, start TEXT, "end" TEXT, minutes INTEGER',
  ),
  'CREATE INDEX workOrdersByAsset ON workOrders (assetId)',
  'CREATE INDEX runningTimers ON timeEntries (memberId) WHERE "end" IS NULL AND deleted = 0',
  'CREATE INDEX timeEntriesByWork ON timeEntries (workOrderId)',
  syncedTable('sensors', 'assetId TEXT, name TEXT, metric TEXT, unit TEXT'),
  'CREATE INDEX sensorsByAsset ON sensors (assetId)',
  syncedTable('sensorReadings', 'sensorId TEXT, at TEXT, value REAL'),
  'CREATE INDEX sensorReadingsByTime ON sensorReadings (sensorId, at)',
  syncedTable('dailyWeather', 'stationId TEXT, date TEXT, tMaxC REAL, tMinC REAL, fetchedAt TEXT'),
  'CREATE INDEX dailyWeatherByDay ON dailyWeather (stationId, date)',
  'CREATE INDEX assetsByStation ON assets (stationId) WHERE stationId IS NOT NULL',
  syncedTable('gddSettings', 'baseC REAL, capC REAL, seasonStart TEXT'),

  // Kept in step with records, so that the dashboard opens without counting them.
  `CREATE TABLE recordCounts (
    templateId TEXT, category TEXT, count INTEGER, PRIMARY KEY (templateId, category)) WITHOUT ROWID`,
  `CREATE TRIGGER countOnInsert AFTER INSERT ON records BEGIN ${count('new', 1)} END`,
  `CREATE TRIGGER countOnUpdate AFTER UPDATE ON records BEGIN ${count('old', -1)} ${count('new', 1)} END`,
  `CREATE TRIGGER countOnDelete AFTER DELETE ON records BEGIN ${count('old', -1)} END`,
];
