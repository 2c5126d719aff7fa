import { z } from 'zod';
import { isManager } from '../roles.js';
import { day, defineTable, instant, optional, title, uuid } from './define.js';

export const WORK_KINDS = ['actionItem', 'workOrder'];
export const PRIORITIES = ['low', 'normal', 'high'];
export const WORK_STATUSES = ['open', 'inProgress', 'done', 'cancelled'];

export const equipment = defineTable({
  name: 'equipment',
  fields: {
    name: title,
    kind: z.string().max(200).default(''),
    identifier: z.string().max(200).default(''),
    active: z.boolean().default(true),
  },
});

const isAssigned = (member, row) => row.assigneeMemberIds.includes(member.id);

export const workOrders = defineTable({
  name: 'workOrders',
  fields: {
    kind: z.enum(WORK_KINDS),
    title,
    assetId: optional(uuid),
    assigneeMemberIds: z.array(uuid).default([]),
    equipmentIds: z.array(uuid).default([]),
    dueDate: optional(day),
    priority: z.enum(PRIORITIES).default('normal'),
    status: z.enum(WORK_STATUSES).default('open'),
    notes: z.string().max(10000).default(''),
    createdBy: uuid,
  },
  refs: {
    assetId: 'assets',
    assigneeMemberIds: 'members',
    equipmentIds: 'equipment',
    createdBy: 'members',
  },
  under: ['assetId'],
  author: 'createdBy',
  canRead: (member, row) => isManager(member) || isAssigned(member, row),
  // Of a worker's edit, the server takes only the status.
  canWrite: (member, row, stored) =>
    isManager(member) || (Boolean(stored) && isAssigned(member, stored) && !row.deleted),
});

const isOwn = (member, row) => isManager(member) || row.memberId === member.id;

export const timeEntries = defineTable({
  name: 'timeEntries',
  fields: {
    workOrderId: uuid,
    memberId: uuid,
    equipmentId: optional(uuid),
    start: instant,
    end: optional(instant),
    minutes: optional(z.int().min(0)),
  },
  refs: { workOrderId: 'workOrders', memberId: 'members', equipmentId: 'equipment' },
  under: ['workOrderId'],
  followsParent: true,
  lookupBy: 'memberId',
  canRead: isOwn,
  canWrite: (member, row, stored) => isOwn(member, row) && isOwn(member, stored ?? row),
});
