import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { newId } from '../../rules/ids.js';
import createServer from '../../server/app.js';

/** A new, empty temporary folder. */
export const scratchFolder = () => fs.mkdtempSync(path.join(os.tmpdir(), 'farm-data-'));

/** The address of a new, empty database under `npm run test:postgres`; otherwise undefined. */
export const newDatabaseUrl = async () => {
  const { TEST_DATABASE_URL } = process.env;
  if (!TEST_DATABASE_URL) return undefined;
  const url = Object.assign(new URL(TEST_DATABASE_URL), {
    pathname: `test_${newId().replaceAll('-', '')}`,
  });
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(`CREATE DATABASE ${url.pathname.slice(1)}`).finally(() => client.end());
  return url.href;
};

/** The real server on an in-memory database (or the throwaway PostgreSQL) and a free loopback port. */
export const startServer = async ({ port = 0, ...options } = {}) => {
  const scratch = scratchFolder();
  const databaseUrl = 'databaseUrl' in options ? options.databaseUrl : await newDatabaseUrl();
  const settings = {
    dataDir: scratch,
    databaseUrl,
    inMemory: true,
    attemptsPerMinute: 10_000,
    ...options,
  };
  const app = await createServer(settings);
  const url = await app.listen({ port, host: '127.0.0.1' });
  const close = async () => {
    await app.close();
    fs.rmSync(scratch, { recursive: true, force: true });
  };
  return { app, url, dataDir: settings.dataDir, databaseUrl, close };
};
