import { forgetRecovered } from '../../models/keptEdits.js';
import { readLocalValue, writeLocalValue } from '../../models/localValues.js';
import { releaseWaiting } from '../../models/outbox.js';
import { createPace } from './pace.js';
import { pull } from './pull.js';
import { push } from './push.js';
import { uploadPhotos } from './uploads.js';

// The time of the last sync is shown to the minute, so a quiet round need not write to the disk.
const NOTE_EVERY_MS = 60_000;

const links = new WeakMap();

/** Pushes, then pulls. Gives whether the pull left more to push. */
const exchange = async (workspace, pace, onProgress) => {
  const { db } = workspace;
  // Until a resync ends, the device does not know which of its rows the server has.
  if (await readLocalValue(db, 'resync')) await pull(workspace, pace, onProgress);
  const failure = await push(workspace, pace).catch((error) => {
    // A server that cannot store anything can still hand out what it has.
    if (error.code === 'server_restored' || error.details?.status >= 500) return error;
    throw error;
  });
  const restarted = await pull(workspace, pace, onProgress);
  const released = await db.transaction(async (tx) => {
    await forgetRecovered(tx, workspace.deviceId);
    return releaseWaiting(tx);
  });
  if (failure && !restarted) throw failure;
  return restarted || released;
};

const round = async (workspace, pace, onProgress) => {
  const { db, now } = workspace;
  for (let more = true; more;) {
    const lastSave = await readLocalValue(db, 'lastStamp');
    // A second exchange sends what the first freed. Anything freed after that waits for the next round.
    if (await exchange(workspace, pace, onProgress)) await exchange(workspace, pace, onProgress);
    const hasNewWork = async () => (await readLocalValue(db, 'lastStamp')) !== lastSave;
    more = await uploadPhotos(workspace, hasNewWork);
  }
  if (Math.abs(now() - (await readLocalValue(db, 'lastSyncAt'))) >= NOTE_EVERY_MS) {
    await db.transaction((tx) => writeLocalValue(tx, 'lastSyncAt', now()));
  }
};

/**
 * One round of sync: push, pull, then photos. Rounds on one workspace take turns. `onProgress` gets
 * the share of a long pull that is done.
 */
export const syncOnce = (workspace, onProgress = () => {}) => {
  const { db, now } = workspace;
  if (!links.has(db)) links.set(db, { pace: createPace(now), last: Promise.resolve() });
  const link = links.get(db);
  const result = link.last.then(() => round(workspace, link.pace, onProgress));
  link.last = result.catch(() => {});
  return result;
};
