import { z } from 'zod';
import { LIMITS } from '../../rules/forms/schema.js';
import { newId } from '../../rules/ids.js';
import Problem from '../../rules/problem.js';
import { SYNC_LIMITS } from '../../rules/sync.js';
import { object, uuid } from '../../rules/tables/define.js';
import { TABLES } from '../../rules/tables/index.js';
import { parseInput } from '../problems.js';

const envelope = z.object({
  table: z.enum(Object.keys(TABLES)),
  row: object,
  base: z.string().max(40).nullish(),
  edited: z.boolean().default(true),
  restores: z.array(uuid).max(SYNC_LIMITS.listItems).nullish(),
  withdrawn: z.boolean().optional(),
});

const isTooLong = (value) => Array.isArray(value) && value.length > SYNC_LIMITS.listItems;

const isTooDeep = (value, room) => {
  if (room === 0) return true;
  for (const part of Array.isArray(value) ? value : Object.values(value)) {
    if (typeof part === 'object' && part !== null && isTooDeep(part, room - 1)) return true;
  }
  return false;
};

/** Checks one pushed change's shape and size, which needs no stored row. Throws a Problem. */
export const readChange = (input, orgId) => {
  const change = parseInput(envelope, input);
  if (change.withdrawn) return { ...change, row: parseInput(z.object({ id: uuid }), change.row) };
  // Each device must be able to store whatever is accepted, and SQLite reads JSON only so deep.
  if (isTooDeep(change.row, SYNC_LIMITS.rowDepth)) throw new Problem('too_large');
  // Listing each fault of an endless form would take far longer than reading it did.
  const { fields } = change.row;
  if (fields && JSON.stringify(fields).length > LIMITS.characters) throw new Problem('too_large');
  if (Object.values(change.row).some(isTooLong)) throw new Problem('too_large');
  const row = parseInput(TABLES[change.table].schema, change.row);
  if (row.orgId !== orgId) throw new Problem('not_allowed');
  row.deletionId = row.deleted ? (row.deletionId ?? newId()) : null;
  const body = JSON.stringify(row);
  if (body.length > SYNC_LIMITS.rowBytes) throw new Problem('too_large');
  return { ...change, row, body, restores: change.restores ?? [] };
};
