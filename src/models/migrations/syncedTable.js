/** The statement that creates a synced table. Released migrations depend on it: never change it. */
const syncedTable = (name, columns) => `CREATE TABLE ${name} (
  id TEXT PRIMARY KEY, orgId TEXT NOT NULL, updatedAt TEXT NOT NULL, deviceId TEXT NOT NULL,
  deleted INTEGER NOT NULL, deletionId TEXT, ${columns})`;

export default syncedTable;
