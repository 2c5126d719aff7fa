import { exists, readDir, unlink } from '@dr.pogodin/react-native-fs';

/** The path in a picker's `file://` address. react-native-fs would leave it percent-encoded. */
export const pathOf = (address) => decodeURIComponent(address.replace(/^file:\/\//, ''));

/** The `file://` address of a path. */
export const addressOf = (path) => `file://${path.split('/').map(encodeURIComponent).join('/')}`;

/** Deletes a file or folder if it is there. */
export const drop = async (path) => (await exists(path)) && unlink(path);

/** The names in a folder, which need not exist. */
export const namesIn = async (folder) =>
  (await exists(folder)) ? (await readDir(folder)).map(({ name }) => name) : [];
