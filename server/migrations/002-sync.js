import { sql } from 'kysely';

const STATEMENTS = [
  `ALTER TABLE orgs ADD COLUMN epoch TEXT NOT NULL DEFAULT '0'`,
  'ALTER TABLE orgs ADD COLUMN "restoredAt" TEXT',
  // server/store/rows.js describes the columns.
  `CREATE TABLE rows (
    "orgId" TEXT NOT NULL, "tableName" TEXT NOT NULL, id TEXT NOT NULL, seq INTEGER NOT NULL,
    bytes INTEGER NOT NULL, "parentId" TEXT, lookup TEXT, audience TEXT NOT NULL,
    "pastAudience" TEXT NOT NULL, "editedAt" TEXT NOT NULL, editor TEXT NOT NULL,
    receipts TEXT NOT NULL, body TEXT NOT NULL, PRIMARY KEY (id, "orgId", "tableName"))`,
  'CREATE INDEX "rowsInOrder" ON rows ("orgId", seq, bytes)',
  'CREATE INDEX "rowsByParent" ON rows ("parentId", "tableName", "orgId") WHERE "parentId" IS NOT NULL',
  'CREATE INDEX "rowsByLookup" ON rows (lookup, "tableName", "orgId") WHERE lookup IS NOT NULL',
  // Edits that lost after their device had been told that they were stored.
  `CREATE TABLE notices (
    "orgId" TEXT NOT NULL, editor TEXT NOT NULL, seq INTEGER NOT NULL, body TEXT NOT NULL,
    PRIMARY KEY ("orgId", editor, seq))`,
];

export default {
  up: async (db) => {
    for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
  },
};
