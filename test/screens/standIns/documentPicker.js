import fs from 'node:fs';
import { pathToFileURL } from 'node:url';
import { CachesDirectoryPath } from './files.js';
import { presentPicker } from './modal.js';

let [offered, picked] = [null, null];

/** Sets the file that the user will choose next. */
export const offerFile = (name, content) => {
  offered = { name, bytes: Buffer.from(content) };
};

export const errorCodes = {
  OPERATION_CANCELED: 'OPERATION_CANCELED',
  IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
};

export const pick = async () => {
  await presentPicker('The file picker');
  if (!offered)
    throw Object.assign(new Error('cancelled'), { code: errorCodes.OPERATION_CANCELED });
  picked = offered;
  return [{ uri: 'content://documents/1', name: offered.name, size: offered.bytes.length }];
};

export const keepLocalCopy = async ({ files: [{ uri, fileName }] }) => {
  if (!picked) return [{ status: 'error', sourceUri: uri, copyError: 'No such file' }];
  const file = `${fs.mkdtempSync(`${CachesDirectoryPath}/`)}/${fileName}`;
  fs.writeFileSync(file, picked.bytes);
  // iOS moves the picked file, so there is nothing left for a second copy.
  picked = null;
  return [{ status: 'success', sourceUri: uri, localUri: pathToFileURL(file).href }];
};
