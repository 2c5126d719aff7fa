import * as files from '@dr.pogodin/react-native-fs';
import { newId } from '../../rules/ids.js';

// Hermes decodes base64 natively; a library in JavaScript would stall the screen for each photo.
const bytesOf = (base64) => {
  const text = atob(base64);
  const bytes = new Uint8Array(text.length);
  for (let i = 0; i < text.length; i += 1) bytes[i] = text.charCodeAt(i);
  return bytes;
};

const base64Of = (bytes) => {
  let text = '';
  for (let i = 0; i < bytes.length; i += 8192) {
    text += String.fromCharCode.apply(null, bytes.subarray(i, i + 8192));
  }
  return btoa(text);
};

// The picker copies a content:// picture into its cache, and gives a percent-encoded file:// address.
const pathOf = (uri) => decodeURIComponent(uri.replace(/^file:\/\//, ''));

/**
 * A member's photos in the app's documents, named by hash. Paths are made anew at each use, because
 * iOS moves the app's folder at an update.
 */
const openPhotoStore = (memberId) => {
  const folder = `${files.DocumentDirectoryPath}/photos/${memberId}`;
  // iOS adds `.png` to an address with no extension. Both systems tell the format from the bytes.
  const fileOf = (hash) => `${folder}/${hash}.jpg`;

  // A file takes its name only when whole, so that a kill never leaves half a photo.
  const store = async (write) => {
    const partial = `${folder}/${newId()}.part`;
    await files.mkdir(folder);
    try {
      await write(partial);
      const hash = await files.hash(partial, 'sha256');
      if (!(await files.exists(fileOf(hash)))) await files.moveFile(partial, fileOf(hash));
      return hash;
    } finally {
      if (await files.exists(partial)) await files.unlink(partial);
    }
  };

  return {
    has: (hash) => files.exists(fileOf(hash)),
    read: async (hash) => bytesOf(await files.readFile(fileOf(hash), 'base64')),
    write: (bytes) => store((path) => files.writeFile(path, base64Of(bytes), 'base64')),
    firstBytes: async (source) => bytesOf(await files.read(pathOf(source), 3, 0, 'base64')),
    copy: (source) => store((path) => files.copyFile(pathOf(source), path)),
    addressOf: async (hash) => `file://${encodeURI(fileOf(hash))}`,
  };
};

export default openPhotoStore;
