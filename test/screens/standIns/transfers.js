// react-native-fs's downloads and uploads over real HTTP, failing as they do on iOS.
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';

const jobs = [];
let held = null;

/** Holds up the next transfer halfway. Resolves, once it is held, to a function that cuts its connection. */
export const holdNextTransfer = () =>
  new Promise((resolve) => {
    held = resolve;
  });

const startJob = ({ url, method, headers, body }, halfway) => {
  const request = http.request(url, { method, headers });
  const onHeld = held;
  held = null;
  if (onHeld) {
    if (body) request.write(body.subarray(0, body.length / 2));
    halfway();
    onHeld(() => request.destroy());
  } else request.end(body);
  const reply = once(request, 'response').then(async ([response]) => ({
    statusCode: response.statusCode,
    bytes: await buffer(response),
  }));
  return { jobId: jobs.push(request), reply };
};

export const stopDownload = (jobId) => jobs[jobId - 1].destroy();
export const stopUpload = stopDownload;

export const downloadFile = ({ fromUrl: url, toFile, headers, resumable }) => {
  const { jobId, reply } = startJob({ url, headers }, () => fs.writeFileSync(toFile, 'half'));
  const promise = new Promise((resolve) => {
    reply.then(({ statusCode, bytes }) => {
      if (statusCode === 200) fs.writeFileSync(toFile, bytes);
      resolve({ statusCode, bytesWritten: bytes.length });
    }, resumable);
  });
  return { jobId, promise };
};

export const uploadFiles = ({ toUrl: url, headers, files: [{ filepath }], progress }) => {
  const body = fs.readFileSync(filepath);
  const { jobId, reply } = startJob({ url, method: 'POST', headers, body }, () =>
    progress({ totalBytesSent: body.length / 2, totalBytesExpectedToSend: body.length }),
  );
  const promise = reply.then(
    ({ statusCode, bytes }) => {
      const result = { statusCode, body: String(bytes) };
      if (statusCode >= 400) throw Object.assign(new Error('Refused'), { result });
      return result;
    },
    () => ({ body: '' }),
  );
  return { jobId, promise };
};
