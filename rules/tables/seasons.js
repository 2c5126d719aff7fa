import { z } from 'zod';
import { day, defineTable, optional, title, uuid } from './define.js';

export const seasons = defineTable({
  name: 'seasons',
  fields: {
    assetId: uuid,
    crop: title,
    variety: optional(title),
    harvestYear: z.int(),
    plantedOn: day,
    harvestedOn: optional(day),
  },
  refs: { assetId: 'assets' },
  under: ['assetId'],
  canWrite: () => true,
});
