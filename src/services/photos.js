import { newId } from '../../rules/ids.js';

/** Keeps a picture from the camera or gallery on this device. Gives the photo for a form to hold. */
export const keepPhoto = async ({ photoFiles, now }, source) => ({
  id: newId(),
  ...(await photoFiles.keep(source)),
  takenAt: new Date(now()).toISOString(),
});

/** An address at which a photo can be shown. One taken elsewhere is downloaded first, and kept. */
export const photoAddress = async ({ photoFiles, api, orgId }, hash) => {
  if (!(await photoFiles.has(hash))) {
    const url = `${api.baseUrl}/photos/${hash}?orgId=${orgId}`;
    await api.authorised((headers) => photoFiles.download(hash, { url, headers }));
  }
  return photoFiles.addressOf(hash);
};
