import crypto from 'node:crypto';
import createPhotoFiles from '../../src/services/photoFiles.js';

/** The app's real `photoFiles` port, on a store in memory. A picked picture's `source` is its bytes. */
const memoryPhotoFiles = () => {
  const files = new Map();
  const write = async (bytes) => {
    const hash = crypto.createHash('sha256').update(bytes).digest('hex');
    files.set(hash, Buffer.from(bytes));
    return hash;
  };
  const read = async (hash) => files.get(hash);
  const store = {
    has: async (hash) => files.has(hash),
    firstBytes: async (source) => source,
    addressOf: async (hash) => `memory:${hash}`,
    list: async () => [...files.keys()],
    remove: async (hash) => files.delete(hash),
    copy: write,
    write,
    read,
  };
  return { ...createPhotoFiles(store), read };
};

export default memoryPhotoFiles;
