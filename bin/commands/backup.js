import path from 'node:path';
import { backUp } from '../../server/backup.js';
import { existingSettings, onlyArgument } from '../operator.js';

export default async (args) => {
  const folder = path.resolve(onlyArgument(args, 'backup FOLDER'));
  await backUp(existingSettings(), folder);
  console.log(`Backed up to ${folder}`);
};
