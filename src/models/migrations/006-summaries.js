// The row of pins.js's finest cells that a record lies in.
const rowOf = (record) => `CAST((${record}.lat + 90) / (360.0 / (1 << 19)) AS INTEGER)`;
const pinned = (record) => `${record}.deleted = 0 AND ${record}.status = 'submitted'`;
const unplaced = (record) =>
  `${pinned(record)} AND ${record}.lat IS NULL AND ${record}.lon IS NULL AND ${record}.assetId IS NOT NULL`;

const uncount = (row) => `DELETE FROM assetCounts WHERE assetId = ${row}.assetId;`;

const note = (record, change) => `${uncount(record)}
  INSERT INTO stalePinRows SELECT ${rowOf(record)}
  WHERE ${record}.lat IS NOT NULL AND ${pinned(record)} ON CONFLICT DO NOTHING;
  INSERT INTO assetPins (assetId, count) SELECT ${record}.assetId, ${change} WHERE ${unplaced(record)}
  ON CONFLICT DO UPDATE SET count = count + excluded.count;`;

const LIFT_PIN = 'UPDATE assetPins SET lon = NULL, lat = NULL WHERE assetId = old.id;';

// Worked out from records on this device, and never synced: see pins.js and recordCounts.js.
export default [
  `CREATE TABLE pinCells (
    level INTEGER, y INTEGER, x INTEGER, count INTEGER, lonSum REAL, latSum REAL,
    west REAL, south REAL, east REAL, north REAL, PRIMARY KEY (level, y, x)) WITHOUT ROWID`,
  'CREATE TABLE stalePinRows (y INTEGER PRIMARY KEY)',
  'CREATE TABLE assetPins (assetId TEXT PRIMARY KEY, count INTEGER, lon REAL, lat REAL) WITHOUT ROWID',
  `CREATE TABLE assetCounts (
    assetId TEXT, seasonId TEXT, counts TEXT, PRIMARY KEY (assetId, seasonId)) WITHOUT ROWID`,
  `CREATE TRIGGER summariseOnInsert AFTER INSERT ON records BEGIN ${note('new', 1)} END`,
  `CREATE TRIGGER summariseOnUpdate AFTER UPDATE ON records BEGIN ${note('old', -1)} ${note('new', 1)} END`,
  `CREATE TRIGGER summariseOnDelete AFTER DELETE ON records BEGIN ${note('old', -1)} END`,
  `CREATE TRIGGER spanAdded AFTER INSERT ON seasonSpans BEGIN ${uncount('new')} END`,
  `CREATE TRIGGER spanDropped AFTER DELETE ON seasonSpans BEGIN ${uncount('old')} END`,
  `CREATE TRIGGER pinOnReshape AFTER UPDATE ON assets WHEN old.geometry IS NOT new.geometry
   BEGIN ${LIFT_PIN} END`,
  `CREATE TRIGGER pinOnDrop AFTER DELETE ON assets BEGIN ${LIFT_PIN} END`,
  `INSERT INTO stalePinRows SELECT DISTINCT ${rowOf('records')} FROM records
   WHERE lat IS NOT NULL AND ${pinned('records')}`,
  `INSERT INTO assetPins (assetId, count) SELECT assetId, count(*) FROM records
   WHERE ${unplaced('records')} GROUP BY assetId`,
];
