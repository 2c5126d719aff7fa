import syncedTable from './syncedTable.js';

export default [
  'CREATE TABLE localValues (key TEXT PRIMARY KEY, value TEXT NOT NULL)',
  `CREATE TABLE outbox (
    tableName TEXT NOT NULL, rowId TEXT NOT NULL, revision INTEGER NOT NULL DEFAULT 1,
    state TEXT NOT NULL DEFAULT 'pending', restores TEXT, PRIMARY KEY (tableName, rowId))`,
  syncedTable('organisations', 'name TEXT, unitSystem TEXT, createdAt TEXT'),
  syncedTable('members', 'userId TEXT, displayName TEXT, role TEXT, active INTEGER'),
];
