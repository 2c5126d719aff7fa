import fs from 'node:fs/promises';
import { existsSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { copyStore, tablesOf } from './store/copy.js';
import { keepAccess } from './store/keepAccess.js';
import { databaseFile, withStore } from './store/open.js';
import { startNewEpoch } from './sync/cursor.js';

// A backup is itself a data folder: a SQLite database beside these. Their files never change once whole.
const FILE_FOLDERS = ['photos', 'tiles'];

const copyFiles = async (from, to) => {
  for (const folder of FILE_FOLDERS.filter((name) => existsSync(path.join(from, name)))) {
    await fs.cp(path.join(from, folder), path.join(to, folder), {
      recursive: true,
      force: false,
      filter: (file) => !file.endsWith('.part'),
    });
  }
};

/** Copies the database and files into a new folder. It takes that name only once it is complete. */
export const backUp = async (settings, folder) => {
  if (existsSync(folder) && (await fs.readdir(folder)).length) {
    throw new Error(`${folder} is not empty. Name a new folder for each backup.`);
  }
  await fs.mkdir(path.dirname(folder), { recursive: true });
  const dataDir = await fs.mkdtemp(`${folder}.part-`);
  try {
    await withStore(settings, (source) =>
      withStore({ dataDir }, async (target) =>
        copyStore({ source, target, tables: await tablesOf(target) }),
      ),
    );
    // After the database, so that every file that it names is there.
    await copyFiles(settings.dataDir, dataDir);
    await fs.rename(dataDir, folder);
  } finally {
    await fs.rm(dataDir, { recursive: true, force: true });
  }
};

/**
 * Replaces the database with a backup's, but for who has access, and starts a new epoch so that
 * devices resync. Returns the folder in which the replaced database is kept.
 */
export const restore = async (settings, folder) => {
  if (!existsSync(databaseFile(folder))) throw new Error(`${folder} is not a Farm Data backup.`);
  // Opening migrates a database, so this opens a copy and leaves the backup as it is.
  const dataDir = await fs.mkdtemp(path.join(os.tmpdir(), 'farm-data-restore-'));
  try {
    for (const suffix of ['', '-wal'].filter((end) => existsSync(databaseFile(folder) + end))) {
      await fs.copyFile(databaseFile(folder) + suffix, databaseFile(dataDir) + suffix);
    }
    return await withStore({ dataDir }, (source) =>
      withStore(settings, async (target) => {
        const tables = await tablesOf(source);
        const kept = await fs.mkdtemp(path.join(settings.dataDir, 'before-restore-'));
        await copyFiles(folder, settings.dataDir);
        await withStore({ dataDir: kept }, async (aside) => {
          await copyStore({ source: target, target: aside, tables });
          await keepAccess(aside, source);
        });
        await startNewEpoch(source);
        await copyStore({ source, target, tables });
        return kept;
      }),
    );
  } finally {
    await fs.rm(dataDir, { recursive: true });
  }
};
