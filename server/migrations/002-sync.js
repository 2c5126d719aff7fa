import { sql } from 'kysely';

const STATEMENTS = [
  `CREATE TABLE rows (
    "orgId" TEXT NOT NULL, "tableName" TEXT NOT NULL, id TEXT NOT NULL, seq INTEGER NOT NULL,
    body TEXT NOT NULL, PRIMARY KEY ("orgId", "tableName", id))`,
  'CREATE UNIQUE INDEX "rowsInOrder" ON rows ("orgId", seq)',
];

export default {
  up: async (db) => {
    for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
  },
};
