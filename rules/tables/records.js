import { z } from 'zod';
import { isManager } from '../roles.js';
import {
  day,
  defineTable,
  instant,
  latitude,
  longitude,
  object,
  optional,
  uuid,
} from './define.js';
import { CATEGORIES } from './templates.js';

/** Managers edit every row; a worker edits only rows that are, and stay, their own. */
export const ownerWrites = (member, row, stored) =>
  isManager(member) || (row.authorId === member.id && (stored ?? row).authorId === member.id);

export const records = defineTable({
  name: 'records',
  fields: {
    templateId: uuid,
    // The version's id, not its number: the server renumbers two versions published offline.
    templateVersionId: uuid,
    category: z.enum(CATEGORIES),
    assetId: optional(uuid),
    // Set only when someone moves the record out of the season that its date puts it in, or says
    // that it is a `separate` harvest from one that it resembles.
    seasonChoice: optional(
      z.object({
        recordId: uuid,
        crop: z.string().max(200),
        day,
        separate: z.boolean().optional(),
      }),
    ),
    sessionId: optional(uuid),
    pointId: optional(uuid),
    authorId: uuid,
    status: z.enum(['draft', 'submitted']),
    values: object,
    // The asset's area when the work was recorded.
    areaHa: optional(z.number().min(0)),
    lat: optional(latitude),
    lon: optional(longitude),
    accuracyM: optional(z.number().min(0)),
    capturedAt: instant,
    utcOffsetMin: z.int().min(-840).max(840).default(0),
    // Only on a draft for several assets, each with its treated area if that was changed.
    batch: optional(z.array(z.object({ assetId: uuid, areaHa: optional(z.number()) }))),
    weather: optional(object),
    notes: optional(z.string().max(10000)),
  },
  refs: {
    templateId: 'templates',
    templateVersionId: 'templateVersions',
    assetId: 'assets',
    sessionId: 'rapidSessions',
    pointId: 'rapidPoints',
    authorId: 'members',
  },
  under: ['assetId'],
  milestone: { field: 'status', reached: (row) => row.status === 'submitted' },
  canRead: (member, row) =>
    row.status === 'submitted' || row.authorId === member.id || isManager(member),
  canWrite: ownerWrites,
});

export const recordEdits = defineTable({
  name: 'recordEdits',
  fields: { recordId: uuid, authorId: uuid, editedAt: instant, changes: z.array(object) },
  refs: { recordId: 'records', authorId: 'members' },
  under: ['recordId'],
  followsParent: true,
  canWrite: ownerWrites,
});

export const photos = defineTable({
  name: 'photos',
  fields: {
    recordId: uuid,
    // Where in the form the photo belongs; null for one attached to the record as a whole.
    fieldPath: optional(z.string().max(200)),
    authorId: uuid,
    hash: z.string().regex(/^[0-9a-f]{64}$/),
    mime: z.enum(['image/jpeg', 'image/png']),
    takenAt: instant,
  },
  lookupBy: 'hash',
  refs: { recordId: 'records', authorId: 'members' },
  under: ['recordId'],
  followsParent: true,
  // Whoever took a photo keeps it even without the record, or its bytes could never be sent.
  canRead: (member, row) => isManager(member) || row.authorId === member.id,
  canWrite: ownerWrites,
});
