import { bytesToHex } from '@noble/hashes/utils.js';
import { createStore, del, get, keys, set } from 'idb-keyval';

const bytesOf = async (blob) => new Uint8Array(await blob.arrayBuffer());

/** A member's photos in the browser's IndexedDB, by hash. A source is a Blob. */
const openPhotoStore = (memberId) => {
  const store = createStore(`photos-${memberId}`, 'photos');
  const addresses = new Map();
  const write = async (bytes) => {
    const hash = bytesToHex(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)));
    await set(hash, new Blob([bytes]), store);
    return hash;
  };
  return {
    has: async (hash) => Boolean(await get(hash, store)),
    read: async (hash) => bytesOf(await get(hash, store)),
    write,
    firstBytes: (source) => bytesOf(source.slice(0, 3)),
    copy: async (source) => write(await bytesOf(source)),
    list: () => keys(store),
    remove: (hash) => del(hash, store),
    addressOf: async (hash) => {
      if (!addresses.has(hash)) addresses.set(hash, URL.createObjectURL(await get(hash, store)));
      return addresses.get(hash);
    },
  };
};

export default openPhotoStore;
