import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import createServer from '../../server/app.js';

/** The real server on an in-memory database and a free loopback port. */
export const startServer = async ({ port = 0, ...options } = {}) => {
  const scratch = fs.mkdtempSync(path.join(os.tmpdir(), 'farm-data-'));
  const settings = { dataDir: scratch, inMemory: true, attemptsPerMinute: 10_000, ...options };
  const app = await createServer(settings);
  const url = await app.listen({ port, host: '127.0.0.1' });
  const close = async () => {
    await app.close();
    fs.rmSync(scratch, { recursive: true });
  };
  return { app, url, dataDir: settings.dataDir, close };
};
