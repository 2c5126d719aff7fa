import { z } from 'zod';
import { fieldsSchema } from '../forms/schema.js';
import { isAdmin } from '../roles.js';
import { defineTable, instant, title, uuid } from './define.js';

export const CATEGORIES = [
  'planting',
  'input',
  'harvest',
  'scouting',
  'soil',
  'safety',
  'compliance',
  'employee',
  'equipment',
  'chemical',
  'insurance',
  'custom',
];

const form = { name: title, category: z.enum(CATEGORIES), fields: fieldsSchema };

/** The builder's working copy. Records are filled on its published versions. */
export const templates = defineTable({
  name: 'templates',
  fields: { ...form, archived: z.boolean().default(false) },
  canWrite: isAdmin,
});

export const templateVersions = defineTable({
  name: 'templateVersions',
  fields: { ...form, templateId: uuid, version: z.int().min(1), publishedAt: instant },
  refs: { templateId: 'templates' },
  lookupBy: 'templateId',
  canWrite: (member, row) => isAdmin(member) && !row.deleted,
});
