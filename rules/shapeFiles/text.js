import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding-browser.js';
import Problem from '../problem.js';

/** The standard name of an encoding, or a Problem if it is unknown. */
export const encodingNamed = (label) => {
  const name = normalizeEncoding(label);
  if (!name) throw new Problem('import_unknown_encoding', { name: label.slice(0, 40) });
  return name;
};

/** Bytes as text, in the encoding of their byte-order mark, or else the one given. */
export const decodeText = (bytes, encoding = 'utf-8') => legacyHookDecode(bytes, encoding);
