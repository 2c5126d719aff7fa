import * as files from '@dr.pogodin/react-native-fs';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { newId } from '../../rules/ids.js';
import { addressOf, drop, namesIn, pathOf } from './files.js';

/**
 * A member's photos in the app's documents, named by hash. Paths are made anew at each use, because
 * iOS moves the app's folder at an update. A source is the `file://` address that the picker gives.
 */
const openPhotoStore = (memberId) => {
  const folder = `${files.DocumentDirectoryPath}/photos/${memberId}`;
  // iOS adds `.png` to an address with no extension. Both systems tell the format from the bytes.
  const fileOf = (hash) => `${folder}/${hash}.jpg`;

  // A file takes its name only when whole, so that a kill never leaves half a photo under a hash.
  const store = async (write) => {
    const partial = fileOf(newId());
    await files.mkdir(folder);
    try {
      await write(partial);
      const hash = await files.hash(partial, 'sha256');
      if (!(await files.exists(fileOf(hash)))) await files.moveFile(partial, fileOf(hash));
      return hash;
    } finally {
      await drop(partial);
    }
  };

  return {
    has: (hash) => files.exists(fileOf(hash)),
    read: async (hash) => fromBase64(await files.readFile(fileOf(hash), 'base64')),
    write: (bytes) => store((path) => files.writeFile(path, toBase64(bytes), 'base64')),
    firstBytes: async (source) => fromBase64(await files.read(pathOf(source), 3, 0, 'base64')),
    copy: (source) => store((path) => files.copyFile(pathOf(source), path)),
    addressOf: async (hash) => addressOf(fileOf(hash)),
    list: async () => (await namesIn(folder)).map((name) => name.replace(/\.jpg$/, '')),
    remove: (hash) => drop(fileOf(hash)),
  };
};

export default openPhotoStore;
