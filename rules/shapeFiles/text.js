import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding-browser.js';
import Problem from '../problem.js';

/**
 * The standard name of the encoding that a file states. One that is unknown is taken as UTF-8, since
 * most text is the same in all, and the user is asked about any letters that are not.
 */
export const knownEncoding = (label) => normalizeEncoding(label) ?? 'utf-8';

/** The standard name of an encoding, or a Problem if it is unknown. */
export const encodingNamed = (label) => {
  const name = normalizeEncoding(label);
  if (!name) throw new Problem('import_unknown_encoding', { name: label.slice(0, 40) });
  return name;
};

/** Bytes as text, in the encoding of their byte-order mark, or else the one given. */
export const decodeText = (bytes, encoding = 'utf-8') => legacyHookDecode(bytes, encoding);
