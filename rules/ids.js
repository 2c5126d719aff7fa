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

const IN_SERIES = 256;

/**
 * Gives `nextId()` for rows that are made together. Their UUIDs come in series of one random start,
 * so they lie side by side in every index, and few of its pages are written.
 */
export const idSeries = () => {
  let start;
  let count = 0;
  return () => {
    if (count % IN_SERIES === 0) start = newId().slice(0, -2);
    count += 1;
    return start + HEX[(count - 1) % IN_SERIES];
  };
};

/**
 * The same UUID (version 8) on every device for the same parts, so that a fact entered twice
 * offline, such as a station's day, makes one row.
 */
export const idFrom = (...parts) => uuidOf(sha256(strToU8(JSON.stringify(parts))), 8);
