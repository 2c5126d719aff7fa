import { sql } from 'kysely';

const STATEMENTS = [
  `CREATE TABLE users (
    id TEXT PRIMARY KEY, email TEXT NOT NULL UNIQUE, "displayName" TEXT NOT NULL,
    "passwordHash" TEXT NOT NULL)`,
  `CREATE TABLE sessions (
    id TEXT PRIMARY KEY, "userId" TEXT NOT NULL REFERENCES users (id),
    "accessHash" TEXT NOT NULL UNIQUE, "accessExpiresAt" TEXT NOT NULL,
    "refreshHash" TEXT NOT NULL UNIQUE, "previousHash" TEXT UNIQUE, "expiresAt" TEXT NOT NULL)`,
  'CREATE INDEX "sessionsByUser" ON sessions ("userId")',
  'CREATE TABLE orgs (id TEXT PRIMARY KEY, seq INTEGER NOT NULL DEFAULT 0)',
  `CREATE TABLE members (
    id TEXT PRIMARY KEY, "orgId" TEXT NOT NULL REFERENCES orgs (id),
    "userId" TEXT NOT NULL REFERENCES users (id), role TEXT NOT NULL, active INTEGER NOT NULL,
    UNIQUE ("userId", "orgId"))`,
  `CREATE TABLE invites (
    id TEXT PRIMARY KEY, "orgId" TEXT NOT NULL REFERENCES orgs (id),
    "codeHash" TEXT NOT NULL UNIQUE, role TEXT NOT NULL, "expiresAt" TEXT NOT NULL)`,
];

export default {
  up: async (db) => {
    for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
  },
};
