import { z } from 'zod';
import { isAdmin, ROLES } from '../roles.js';
import { defineTable, instant, title, uuid } from './define.js';

export const UNIT_SYSTEMS = ['metric', 'imperial'];

export const organisations = defineTable({
  name: 'organisations',
  fields: { name: title, unitSystem: z.enum(UNIT_SYSTEMS), createdAt: instant },
  canWrite: (member, row) => isAdmin(member) && row.id === row.orgId && !row.deleted,
});

// Members change through their own routes, online, so that the end of access is never pending.
export const members = defineTable({
  name: 'members',
  fields: { userId: uuid, displayName: title, role: z.enum(ROLES), active: z.boolean() },
  canWrite: () => false,
});
