import {
  appendFile,
  CachesDirectoryPath,
  mkdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import Share from 'react-native-share';
import Problem from '../../rules/problem.js';

const localPath = async ({ uri, name }) => {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: name ?? 'file' }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') throw new Problem('file_unreadable');
  return decodeURIComponent(copy.localUri.replace(/^file:\/\//, ''));
};

/**
 * Lets the user choose a file. Gives null if they cancel, else `{ name, size, source, readBytes() }`.
 * Nothing is read until `readBytes`, so that an oversized file can be refused by its `size`.
 */
export const pickFile = async () => {
  try {
    // No type filter: neither system has a dependable type for GeoJSON, KML or tile packs.
    const [file] = await pick();
    const source = { localPath: () => localPath(file) };
    const readBytes = async () => {
      const path = await source.localPath();
      return fromBase64(await readFile(path, 'base64').finally(() => unlink(path)));
    };
    return { name: file.name ?? '', size: file.size, source, readBytes };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
};

/** Hands a file on this device to the share sheet. */
export const sharePath = (path, mime) =>
  Share.open({ url: `file://${encodeURI(path)}`, type: mime, failOnCancel: false });

/** Starts a text file: `write(text)` adds to it, and `share()` hands it to the share sheet. */
export const startFile = async (name, mime) => {
  const folder = `${CachesDirectoryPath}/shared`;
  const path = `${folder}/${name.replace(/[\\/:*?"<>|#%]/g, '-')}`;
  await mkdir(folder);
  await writeFile(path, '', 'utf8');
  return { write: (text) => appendFile(path, text, 'utf8'), share: () => sharePath(path, mime) };
};
