import { z } from 'zod';
import { defineTable, instant, object, optional, title, uuid } from './define.js';

export const LEVELS = ['region', 'grower', 'farm', 'field', 'zone', 'feature'];
export const FEATURE_TYPES = ['boundary', 'trial', 'zone', 'tileLine', 'well', 'bin', 'other'];

export const assets = defineTable({
  name: 'assets',
  fields: {
    parentId: optional(uuid),
    level: z.enum(LEVELS),
    featureType: optional(z.enum(FEATURE_TYPES)),
    name: title,
    geometry: optional(object),
    areaHa: optional(z.number().min(0)),
    lengthM: optional(z.number().min(0)),
    west: optional(z.number()),
    south: optional(z.number()),
    east: optional(z.number()),
    north: optional(z.number()),
    stationId: optional(title),
    properties: optional(object),
    // Set once a field is split or merged: its records count for these assets.
    successorIds: optional(z.array(uuid)),
    importId: optional(uuid),
  },
  refs: { parentId: 'assets' },
  under: ['parentId'],
  milestone: { field: 'successorIds', reached: (row) => row.successorIds !== null },
});

export const earlierShapes = defineTable({
  name: 'earlierShapes',
  fields: {
    assetId: uuid,
    geometry: object,
    areaHa: optional(z.number().min(0)),
    lengthM: optional(z.number().min(0)),
    replacedAt: instant,
    replacedBy: uuid,
  },
  refs: { assetId: 'assets', replacedBy: 'members' },
  author: 'replacedBy',
  under: ['assetId'],
});
