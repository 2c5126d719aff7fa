import { openWorkspace } from '../models/workspace.js';
import openDriver from '../platform/database.js';
import openPhotoStore from '../platform/photoStore.js';
import openPackStore from '../platform/tilePacks.js';
import createPhotoFiles from './photoFiles.js';
import tidyFiles from './tidyFiles.js';

/** Opens this device's database for one member: each user and organisation has a file of its own. */
export const openDeviceWorkspace = async ({ api, orgId, memberId }) => {
  const workspace = await openWorkspace({
    api,
    orgId,
    memberId,
    driver: await openDriver(`farm-${memberId}.sqlite`),
    packStore: openPackStore(memberId),
    photoFiles: createPhotoFiles(openPhotoStore(memberId)),
  });
  // Nothing waits for this, and what it leaves undone is done at the next start.
  tidyFiles(workspace).catch(() => {});
  return workspace;
};
