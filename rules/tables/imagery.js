import { z } from 'zod';
import { defineTable, title } from './define.js';

export const tilePacks = defineTable({
  name: 'tilePacks',
  fields: {
    name: title,
    bytes: z.int().min(0),
    minZoom: z.int(),
    maxZoom: z.int(),
    bounds: z.array(z.number()).length(4),
  },
});

/** The largest tile pack that the server takes, in bytes and in tiles. */
export const PACK_LIMITS = { bytes: 2 * 1000 ** 3, tiles: 2_000_000 };
