import { sha256 } from '@noble/hashes/sha2.js';
import { strToU8 } from 'fflate';
import { random } from 'nanoid';

const HEX = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));

const uuidOf = (bytes, version) => {
  let hex = '';
  for (let i = 0; i < 16; i += 1) hex += HEX[bytes[i]];
  const variant = HEX[128 + (bytes[8] % 64)];
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-${version}${hex.slice(13, 16)}-${variant}${hex.slice(18, 20)}-${hex.slice(20)}`;
};

/** A random UUID (version 4). */
export const newId = () => uuidOf(random(16), 4);

/**
 * The same UUID (version 8) on every device for the same parts, so that a fact entered twice
 * offline, such as a station's day, makes one row.
 */
export const idFrom = (...parts) => uuidOf(sha256(strToU8(JSON.stringify(parts))), 8);
