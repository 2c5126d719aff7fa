import syncedTable from './syncedTable.js';

export default [
  'CREATE TABLE localValues (key TEXT PRIMARY KEY, value TEXT NOT NULL)',
  // src/models/outbox.js, keptEdits.js and services/sync/resync.js describe these.
  `CREATE TABLE outbox (
    tableName TEXT NOT NULL, rowId TEXT NOT NULL, revision INTEGER NOT NULL DEFAULT 1,
    state TEXT NOT NULL DEFAULT 'pending', reason TEXT, base TEXT,
    edited INTEGER NOT NULL DEFAULT 1, restores TEXT NOT NULL DEFAULT '',
    PRIMARY KEY (tableName, rowId)) WITHOUT ROWID`,
  `CREATE TABLE keptEdits (
    tableName TEXT NOT NULL, rowId TEXT NOT NULL, kind TEXT NOT NULL, stamp TEXT NOT NULL,
    reason TEXT, copy TEXT NOT NULL, UNIQUE (tableName, rowId, kind, stamp))`,
  'CREATE TABLE heardNotices (id TEXT PRIMARY KEY) WITHOUT ROWID',
  `CREATE TABLE unconfirmed (
    tableName TEXT NOT NULL, rowId TEXT NOT NULL, PRIMARY KEY (tableName, rowId)) WITHOUT ROWID`,
  syncedTable('organisations', 'name TEXT, unitSystem TEXT, createdAt TEXT'),
  syncedTable('members', 'userId TEXT, displayName TEXT, role TEXT, active INTEGER'),
];
