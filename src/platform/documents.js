import {
  appendFile,
  CachesDirectoryPath,
  mkdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { errorCodes, keepLocalCopy, pick } from '@react-native-documents/picker';
import Share from 'react-native-share';
import Problem from '../../rules/problem.js';
import { addressOf, pathOf } from './files.js';
import { afterSheets } from './presenting.js';

// A second tap while the picker opens is answered with IN_PROGRESS.
const NO_CHOICE = [errorCodes.OPERATION_CANCELED, errorCodes.IN_PROGRESS];

const withCopy = async (uri, work) => {
  // Each copy gets a folder of its own. The file's own name could hold a slash.
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') throw new Problem('file_unreadable');
  const path = pathOf(copy.localUri);
  return work(path).finally(() => unlink(path.replace(/\/picked$/, '')));
};

/**
 * Lets the user choose a file. Gives null if they cancel, else `{ name, size, source, readBytes() }`.
 * Nothing is read until `readBytes`, so that an oversized file can be refused by its `size`.
 * `source(work)` runs `work(path)` on a copy. iOS moves the file to make it, so it works only once.
 */
export const pickFile = async () => {
  try {
    // No type filter: neither system has a dependable type for GeoJSON, KML or tile packs.
    const [{ uri, name, size }] = await afterSheets(pick);
    const source = (work) => withCopy(uri, work);
    // An import reads again when the user names a coordinate system or an encoding.
    let bytes;
    const readBytes = async () => {
      bytes ??= fromBase64(await source((path) => readFile(path, 'base64')));
      return bytes;
    };
    return { name: name ?? '', size, source, readBytes };
  } catch (error) {
    if (NO_CHOICE.includes(error.code)) return null;
    throw error;
  }
};

/** Hands a file on this device to the share sheet. */
export const sharePath = (path, mime) =>
  afterSheets(() => Share.open({ url: addressOf(path), type: mime, failOnCancel: false }));

/** Starts a text file: `write(text)` adds to it, and `share()` hands it to the share sheet. */
export const startFile = async (name, mime) => {
  const folder = `${CachesDirectoryPath}/shared`;
  const path = `${folder}/${name.replace(/[\\/:*?"<>|#%]/g, '-')}`;
  await mkdir(folder);
  await writeFile(path, '', 'utf8');
  return {
    // The library would encode the text in JavaScript; these two are native in Hermes.
    write: (text) => appendFile(path, toBase64(new TextEncoder().encode(text)), 'base64'),
    share: () => sharePath(path, mime),
  };
};
