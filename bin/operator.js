import fs from 'node:fs';
import { parseArgs } from 'node:util';
import readSettings from '../server/settings.js';
import { databaseFile } from '../server/store/open.js';

/** A command's one argument, or an error that shows its usage. */
export const onlyArgument = (args, usage) => {
  const { positionals } = parseArgs({ args, allowPositionals: true });
  if (positionals.length !== 1) throw new Error(`Usage: farm-data ${usage}`);
  return positionals[0];
};

/** The settings of a server that has run, so that a mistyped folder never passes for an empty farm. */
export const existingSettings = () => {
  const settings = readSettings(process.env);
  if (!settings.databaseUrl && !fs.existsSync(databaseFile(settings.dataDir))) {
    throw new Error(
      `There is no database in ${settings.dataDir}. Set FARM_DATA_DIR or DATABASE_URL as for the server.`,
    );
  }
  return settings;
};
