import {
  DocumentDirectoryPath,
  downloadFile,
  mkdir,
  moveFile,
  read,
  stopDownload,
  stopUpload,
  uploadFiles,
} from '@dr.pogodin/react-native-fs';
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import axios from 'axios';
import { Platform } from 'react-native';
import { addressOf, drop, namesIn } from './files.js';

// The library's own limits are 5 s to connect, 15 s of silence and an hour in all.
const PATIENCE = { connectionTimeout: 20_000, readTimeout: 60_000, backgroundTimeout: 86_400_000 };

/** An axios adapter that streams a file. On iOS, React Native would first read all of it into memory. */
const streaming = (filepath) => async (config) => {
  const { jobId, promise } = uploadFiles({
    toUrl: axios.getUri(config),
    headers: config.headers.toJSON(true),
    files: [{ filepath, filename: 'pack' }],
    binaryStreamOnly: true,
    progress: ({ totalBytesSent, totalBytesExpectedToSend }) =>
      config.onUploadProgress({ progress: totalBytesSent / totalBytesExpectedToSend }),
  });
  config.signal.addEventListener('abort', () => stopUpload(jobId));
  // A refusal is thrown with its `result`. A lost connection is not thrown: it just has no status.
  const { statusCode: status, body } = await promise.catch(({ result }) => result ?? {});
  const response = status && { status, data: body };
  if (status !== 200) throw Object.assign(new Error('The upload failed'), { response });
  return response;
};

const fetchTo = (toFile, { url, headers, signal, onBytes }) =>
  new Promise((resolve, reject) => {
    const giveUp = () => reject(new Error('The download was interrupted'));
    if (signal.aborted) {
      giveUp();
      return;
    }
    const { jobId, promise } = downloadFile({
      ...PATIENCE,
      fromUrl: url,
      toFile,
      headers,
      progressInterval: 250,
      progress: ({ bytesWritten }) => onBytes(bytesWritten),
      // When iOS thinks that a broken download could go on, it calls only this and never settles.
      resumable: giveUp,
    });
    signal.addEventListener('abort', () => stopDownload(jobId));
    promise.then(resolve, reject);
  });

/** One member's tile packs on this phone. No pack ever passes through JavaScript whole. */
const openPackStore = (memberId) => {
  const folder = `${DocumentDirectoryPath}/tiles-${memberId}`;
  return {
    /** Calls `send(config)` with the part of an axios request that reads a picked file from disk. */
    upload: (source, send) =>
      source((path) =>
        send(
          Platform.OS === 'ios' ? { adapter: streaming(path) } : { data: { uri: addressOf(path) } },
        ),
      ),
    /** Writes a reply to a pack's file, and gives its `status` and how many `bytes` came. */
    download: async (id, request) => {
      const part = `${folder}/${id}.part`;
      await mkdir(folder, { NSURLIsExcludedFromBackupKey: true });
      try {
        const { statusCode: status, bytesWritten: bytes } = await fetchTo(part, request);
        if (status === 200) {
          await drop(`${folder}/${id}`);
          await moveFile(part, `${folder}/${id}`);
        }
        return { status, bytes };
      } finally {
        await drop(part);
      }
    },
    read: async (id, offset, length) =>
      fromBase64(await read(`${folder}/${id}`, length, offset, 'base64')).slice().buffer,
    list: () => namesIn(folder),
    remove: (id) => drop(`${folder}/${id}`),
    /** A tile's bytes in the form that crosses to the map page. */
    forPage: (bytes) => toBase64(bytes),
  };
};

export default openPackStore;
