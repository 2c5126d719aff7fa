import crypto from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { newId } from '../../rules/ids.js';
import Problem from '../../rules/problem.js';
import { SYNC_LIMITS } from '../../rules/sync.js';

const SIGNATURES = { 'image/jpeg': 'ffd8ff', 'image/png': '89504e47' };

/** Where an organisation's photo lies. */
export const photoPath = (dataDir, orgId, hash) => path.join(dataDir, 'photos', orgId, hash);

/** Whether a photo's bytes have arrived. */
export const hasPhoto = (file) =>
  fs.access(file).then(
    () => true,
    () => false,
  );

const withFile = async (file, flags, work) => {
  const handle = await fs.open(file, flags);
  try {
    await work(handle);
    await handle.sync();
  } finally {
    await handle.close();
  }
};

const copyChecked = async (stream, handle, hash) => {
  const digest = crypto.createHash('sha256');
  let [size, start] = [0, ''];
  // The request must outlive a failure here, or its answer could not be sent.
  for await (const chunk of stream.iterator({ destroyOnReturn: false })) {
    size += chunk.length;
    if (size > SYNC_LIMITS.photoBytes) throw new Problem('too_large');
    if (start.length < 8) start += chunk.toString('hex', 0, 4);
    digest.update(chunk);
    await handle.appendFile(chunk);
  }
  if (digest.digest('hex') !== hash) throw new Problem('photo_damaged');
  if (!Object.values(SIGNATURES).some((signature) => start.startsWith(signature))) {
    throw new Problem('not_a_photo');
  }
};

/** Stores a JPEG or PNG under its hash. It has its name only once it is whole and on the disk. */
export const storePhoto = async (file, stream) => {
  const partial = `${file}.${newId()}.part`;
  await fs.mkdir(path.dirname(file), { recursive: true });
  try {
    await withFile(partial, 'ax', (handle) => copyChecked(stream, handle, path.basename(file)));
    await fs.rename(partial, file);
    // Windows cannot open a folder, and needs no such step.
    if (process.platform !== 'win32') await withFile(path.dirname(file), 'r', () => {});
  } finally {
    stream.resume();
    await fs.rm(partial, { force: true });
  }
};
