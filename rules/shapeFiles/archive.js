import { Unzip, UnzipInflate, unzipSync } from 'fflate';
import Problem from '../problem.js';
import { checkUnpackedSize } from './limits.js';

// Small, because one piece may inflate a thousandfold before its size can be checked.
const CHUNK = 8 * 1024;
// Stored and deflated: what every system's own zip command writes.
const METHODS = [0, 8];
const MAC_LITTER = /(^|\/)(__MACOSX\/|\._)/;

const listEntries = (bytes) => {
  const entries = [];
  unzipSync(bytes, {
    filter: (entry) => {
      if (!MAC_LITTER.test(entry.name)) entries.push(entry);
      return false;
    },
  });
  return entries;
};

const inflate = async (bytes, entries, step) => {
  const wanted = new Map(entries.map((entry) => [entry.name, entry.originalSize]));
  const files = new Map();
  const unzip = new Unzip((file) => {
    if (!wanted.has(file.name)) return;
    const content = new Uint8Array(wanted.get(file.name));
    let filled = 0;
    wanted.delete(file.name);
    file.ondata = (error, piece, final) => {
      if (error) throw error;
      // An entry that holds more than it declared throws here.
      content.set(piece, filled);
      filled += piece.length;
      if (final && filled === content.length) files.set(file.name, content);
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += CHUNK) {
    unzip.push(bytes.subarray(at, at + CHUNK), at + CHUNK >= bytes.length);
    await step(at / bytes.length);
  }
  if (entries.some(({ name }) => !files.has(name))) throw new Problem('import_bad_archive');
  return files;
};

/** Gives the `names` in a zip, and the bytes of those `files` that match and are not empty. */
export const unpack = async (bytes, pattern, step) => {
  try {
    const entries = listEntries(bytes);
    const wanted = entries.filter(({ name, originalSize }) => originalSize && pattern.test(name));
    if (wanted.some(({ compression }) => !METHODS.includes(compression)))
      throw new Problem('import_archive_method');
    checkUnpackedSize(wanted.reduce((sum, { originalSize }) => sum + originalSize, 0));
    return { names: entries.map(({ name }) => name), files: await inflate(bytes, wanted, step) };
  } catch (error) {
    throw error instanceof Problem ? error : new Problem('import_bad_archive');
  }
};
