import path from 'node:path';
import { restore } from '../../server/backup.js';
import readSettings from '../../server/settings.js';
import { onlyArgument } from '../operator.js';

export default async (args) => {
  const folder = path.resolve(onlyArgument(args, 'restore FOLDER'));
  const kept = await restore(readSettings(process.env), folder);
  console.log(`Restored from ${folder}. The database that it replaced is in ${kept}`);
};
