import { SYNC_LIMITS } from '../../../rules/sync.js';
import { listMissingPhotos, uploadPhoto } from '../../api/sync.js';
import {
  clearEntries,
  NOT_BEHIND_ITS_ROW,
  PHOTO_FILES,
  setEntryState,
} from '../../models/outbox.js';

// Refusals of this one file. Any other failure would meet the next file too.
const FILE_FAULTS = ['too_large', 'not_a_photo', 'photo_damaged', 'invalid', 'not_found'];

const listUploads = (db) =>
  db.all(
    `SELECT tableName, outbox.rowId, hash, mime FROM outbox LEFT JOIN photos ON id = outbox.rowId
     WHERE tableName = ? AND state = 'pending' AND ${NOT_BEHIND_ITS_ROW}
     ORDER BY revision, takenAt LIMIT ?`,
    [PHOTO_FILES, SYNC_LIMITS.photoHashes],
  );

const upload = async (workspace, photo) => {
  const { db } = workspace;
  try {
    await uploadPhoto(workspace, photo);
    await db.transaction((tx) => clearEntries(tx, PHOTO_FILES, [photo.rowId]));
  } catch (error) {
    if (FILE_FAULTS.includes(error.code)) {
      await db.transaction((tx) => setEntryState(tx, photo, 'rejected', { code: error.code }));
      return;
    }
    // To the back of the queue, so that one file that keeps failing holds up no other.
    await db.transaction((tx) =>
      tx.run('UPDATE outbox SET revision = revision + 1 WHERE tableName = ? AND rowId = ?', [
        PHOTO_FILES,
        photo.rowId,
      ]),
    );
    throw error;
  }
};

/**
 * Sends the bytes of photos whose rows the server has. Stops early when something new is saved, and
 * then gives true: a record never waits behind a queue of photos.
 */
export const uploadPhotos = async (workspace, hasNewWork) => {
  const { db, photoFiles } = workspace;
  for (let photos = await listUploads(db); photos.length; photos = await listUploads(db)) {
    const held = [];
    for (const photo of photos) {
      if (photo.hash && (await photoFiles?.has(photo.hash))) held.push(photo);
    }
    const hashes = held.map(({ hash }) => hash);
    const missing = new Set(held.length ? await listMissingPhotos(workspace, hashes) : []);
    const needless = photos.filter(({ hash }) => !missing.has(hash)).map(({ rowId }) => rowId);
    await db.transaction((tx) => clearEntries(tx, PHOTO_FILES, needless));
    for (const photo of held.filter(({ hash }) => missing.has(hash))) {
      await upload(workspace, photo);
      if (await hasNewWork()) return true;
    }
  }
  return false;
};
