import axios from 'axios';
import Problem from '../../rules/problem.js';
import { mimeOf } from '../../rules/records/photos.js';
import { problemFrom } from '../api/client.js';

// A photo on a weak signal needs longer than an ordinary call.
const TIMEOUT_MS = 120_000;

const textOf = (data) => String.fromCharCode(...new Uint8Array(data).subarray(0, 2000));

const transfer = (config) =>
  axios({ timeout: TIMEOUT_MS, responseType: 'arraybuffer', ...config }).catch(
    ({ response, code }) => {
      const answer = response && { status: response.status, data: textOf(response.data) };
      throw problemFrom({ response: answer, code });
    },
  );

/** The workspace's `photoFiles` port, on the platform's store of bytes by hash. */
const createPhotoFiles = (store) => ({
  has: store.has,
  list: store.list,
  remove: store.remove,
  /** An address that an Image can show. It is never stored. */
  addressOf: store.addressOf,
  /** Copies a picture out of the picker's cache, and gives its `{ hash, mime }`. */
  keep: async (source) => {
    const mime = mimeOf(await store.firstBytes(source));
    if (!mime) throw new Problem('photo_unreadable');
    return { hash: await store.copy(source), mime };
  },
  upload: async (hash, mime, { url, headers }) => {
    const data = await store.read(hash);
    const answer = await transfer({
      method: 'POST',
      url,
      data,
      headers: { ...headers, 'Content-Type': mime },
    });
    // A captive portal answers 200 to anything; only our server knows the hash of what it got.
    if (!textOf(answer.data).includes(hash)) throw new Problem('unreachable');
  },
  download: async (hash, { url, headers }) => {
    const bytes = new Uint8Array((await transfer({ url, headers })).data);
    if (!mimeOf(bytes) || (await store.write(bytes)) !== hash) throw new Problem('unreachable');
  },
});

export default createPhotoFiles;
