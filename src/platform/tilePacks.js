import {
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  read,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';

const drop = async (path) => (await exists(path)) && unlink(path);

/** One member's tile packs on this phone. No pack ever passes through JavaScript whole. */
const openPackStore = (memberId) => {
  const folder = `${DocumentDirectoryPath}/tiles-${memberId}`;
  return {
    /** Calls `send(body)` with a picked file as a request body that the system reads from disk. */
    upload: async (source, send) => {
      const path = await source.localPath();
      return send({
        uri: `file://${encodeURI(path).replace(/[#?]/g, encodeURIComponent)}`,
      }).finally(() => drop(path));
    },
    /** Gives the reply's status, and keeps the file only if that is 200. */
    download: async (id, { url, headers, onBytes }) => {
      const part = `${folder}/${id}.part`;
      await mkdir(folder, { NSURLIsExcludedFromBackupKey: true });
      try {
        const { statusCode } = await downloadFile({
          fromUrl: url,
          toFile: part,
          headers,
          progressInterval: 250,
          // iOS reports progress only once `begin` is set.
          begin: () => {},
          progress: ({ bytesWritten }) => onBytes(bytesWritten),
        }).promise;
        if (statusCode === 200) {
          await drop(`${folder}/${id}`);
          await moveFile(part, `${folder}/${id}`);
        }
        return statusCode;
      } finally {
        await drop(part);
      }
    },
    read: async (id, offset, length) =>
      fromBase64(await read(`${folder}/${id}`, length, offset, 'base64')).slice().buffer,
    remove: (id) => drop(`${folder}/${id}`),
    /** A tile's bytes in the form that crosses to the map page. */
    forPage: (bytes) => toBase64(bytes),
  };
};

export default openPackStore;
