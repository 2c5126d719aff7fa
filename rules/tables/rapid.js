import { z } from 'zod';
import { defineTable, instant, latitude, longitude, optional, uuid } from './define.js';
import { ownerWrites } from './records.js';

export const rapidSessions = defineTable({
  name: 'rapidSessions',
  fields: {
    assetId: uuid,
    templateId: uuid,
    authorId: uuid,
    mode: z.enum(['scout', 'soil']),
    gridSpacingM: optional(z.number().min(10).max(500)),
    startedAt: instant,
    endedAt: optional(instant),
  },
  refs: { assetId: 'assets', templateId: 'templates', authorId: 'members' },
  under: ['assetId'],
  canWrite: ownerWrites,
});

export const rapidPoints = defineTable({
  name: 'rapidPoints',
  fields: {
    sessionId: uuid,
    authorId: uuid,
    number: z.int().min(1),
    lat: latitude,
    lon: longitude,
    skipped: z.boolean().default(false),
  },
  refs: { sessionId: 'rapidSessions', authorId: 'members' },
  under: ['sessionId'],
  canWrite: ownerWrites,
});
