// react-native-fs on a real temporary folder.
import crypto from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export { downloadFile, stopDownload, stopUpload, uploadFiles } from './transfers.js';

// With a space and an accent, so that a path mistaken for an address fails.
export const DocumentDirectoryPath = fs.mkdtempSync(path.join(os.tmpdir(), 'farm-data teléfono-'));
export const CachesDirectoryPath = fs.mkdtempSync(path.join(DocumentDirectoryPath, 'cache-'));

export const mkdir = (folder) => fs.promises.mkdir(folder, { recursive: true });
export const readFile = (file, encoding = 'utf8') => fs.promises.readFile(file, encoding);
export const writeFile = (file, text, encoding = 'utf8') =>
  fs.promises.writeFile(file, text, encoding);
export const appendFile = (file, text, encoding = 'utf8') =>
  fs.promises.appendFile(file, text, encoding);
export const unlink = (file) => fs.promises.rm(file, { recursive: true });
export const exists = async (file) => fs.existsSync(file);
export const readDir = async (folder) =>
  (await fs.promises.readdir(folder)).map((name) => ({ name }));
// iOS neither copies nor moves onto a file that is there.
export const copyFile = (from, to) => fs.promises.copyFile(from, to, fs.constants.COPYFILE_EXCL);
export const moveFile = (from, to) => fs.promises.link(from, to).then(() => unlink(from));
export const read = async (file, length, position, encoding) =>
  (await fs.promises.readFile(file)).subarray(position, position + length).toString(encoding);
export const hash = async (file, algorithm) =>
  crypto
    .createHash(algorithm)
    .update(await fs.promises.readFile(file))
    .digest('hex');
