import syncedTable from './syncedTable.js';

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
  syncedTable('gddSettings', 'baseC REAL, capC REAL, seasonStart TEXT'),
];
