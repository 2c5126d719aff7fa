import { z } from 'zod';
import { isManager } from '../roles.js';
import rowsParser from './parseRows.js';

const UUID = /^[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{4}-[0-9a-f]{12}$/;

export const uuid = z.string().regex(UUID);
/** UTC with milliseconds, as `toISOString` writes it, so that text order is time order. */
export const instant = z.iso.datetime({ precision: 3 });
export const day = z.iso.date();
export const title = z.string().trim().min(1).max(200);
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
/** An object whose inside is checked by the rules of its own area. */
export const object = z.custom(
  (value) => typeof value === 'object' && value !== null && !Array.isArray(value),
);
/** A field that is null when left out. */
export const optional = (schema) => schema.nullable().default(null);

const SHARED_FIELDS = {
  id: uuid,
  orgId: uuid,
  updatedAt: instant,
  deviceId: z.string().max(64),
  deleted: z.boolean().default(false),
  deletionId: optional(uuid),
};

const STORAGE = { boolean: 'flag', string: 'plain', number: 'plain', enum: 'plain' };

const storageOf = ({ def }) =>
  def.innerType ? storageOf(def.innerType) : (STORAGE[def.type] ?? 'json');

/**
 * Declares a synced table for both app and server.
 *
 * `refs` maps a field to the table that it points into. `under` names the refs whose deletion takes
 * this row with it. `canRead(member, row)` and `canWrite(member, row, stored)` are the roles' rules;
 * by default everyone reads and managers write. Managers always read everything, and a worker's
 * right to read may depend only on the row's refs to members.
 *
 * For sync: with `followsParent`, whoever reads the row that this one is under reads it too.
 * `author` names the field that must hold the member who made the row. `lookupBy` names a field
 * that the server indexes. An edit that has `reached(row)` the table's `milestone` in its `field`
 * beats a concurrent one that has not, whichever is later.
 */
export const defineTable = ({
  name,
  fields,
  refs = {},
  under = [],
  followsParent = false,
  canRead = () => !followsParent,
  canWrite = isManager,
  author = 'authorId' in fields ? 'authorId' : null,
  lookupBy = null,
  milestone = null,
}) => {
  const shape = { ...SHARED_FIELDS, ...fields };
  const columns = Object.keys(shape);
  const stored = (kind) => columns.filter((column) => storageOf(shape[column]) === kind);
  const schema = z.object(shape);
  return {
    name,
    schema,
    parseRows: rowsParser(schema),
    columns,
    jsonColumns: stored('json'),
    flagColumns: stored('flag'),
    refs,
    under,
    canRead,
    canWrite,
    followsParent,
    author,
    lookupBy,
    milestone,
    /** The table's own fields, without the id, stamp and tombstone that every row has. */
    content: Object.keys(fields),
  };
};
