import Problem from '../../rules/problem.js';
import { LONGEST_SIDE, QUALITY } from '../../rules/records/photos.js';

const resized = async (file) => {
  const picture = await createImageBitmap(file).catch(() => {
    throw new Problem('photo_unreadable');
  });
  const scale = Math.min(1, LONGEST_SIDE / Math.max(picture.width, picture.height));
  const [width, height] = [picture.width, picture.height].map((side) => Math.ceil(side * scale));
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  // JPEG has no transparency, and would show it as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(picture, 0, 0, width, height);
  picture.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: QUALITY });
};

const pick = async (attributes) => {
  const files = await new Promise((resolve) => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', accept: 'image/*', ...attributes });
    input.oncancel = () => resolve([]);
    input.onchange = () => resolve([...input.files]);
    input.click();
  });
  return files.map((file) => () => resized(file));
};

/** Opens a phone browser's camera, or a computer's file picker. */
export const takePhoto = async () => {
  const permission = await navigator.permissions.query({ name: 'camera' }).catch(() => null);
  if (permission?.state === 'denied') throw new Problem('camera_denied');
  return pick({ capture: 'environment' });
};

export const choosePhotos = () => pick({ multiple: true });
