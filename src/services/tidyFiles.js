import { readLocalValue } from '../models/localValues.js';
import listNeedlessPhotos from '../models/photoNeeds.js';
import { keptIds, markKept } from '../models/tilePacks.js';

const tidyPacks = async ({ db, packStore }) => {
  const [files, kept] = [await packStore.list(), await keptIds(db)];
  // A phone restored from its backup has the database but not the packs.
  for (const id of kept.filter((one) => !files.includes(one))) {
    await db.transaction((tx) => markKept(tx, id, false));
  }
  for (const name of files.filter((one) => !kept.includes(one))) await packStore.remove(name);
};

const tidyPhotos = async ({ db, photoFiles }) => {
  const hashes = await photoFiles.list();
  // Until the device has all of the server's rows, it cannot tell which files they need.
  if (!hashes.length || !(await readLocalValue(db, 'downloaded'))) return;
  if (await readLocalValue(db, 'resync')) return;
  for (const hash of await listNeedlessPhotos(db, hashes)) await photoFiles.remove(hash);
};

/**
 * Removes the files of removed photos, and what killed transfers left. Run it only as a workspace
 * opens: later, an open form may hold a photo that is not stored yet.
 */
const tidyFiles = async (workspace) => {
  await tidyPacks(workspace);
  await tidyPhotos(workspace);
};

export default tidyFiles;
