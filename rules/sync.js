import { TABLES } from './tables/index.js';

const MB = 2 ** 20;

/** The most that one request, row or photo may hold. docs/sync.md lists them. */
export const SYNC_LIMITS = {
  pushRows: 1000,
  pushBytes: 16 * MB,
  rowBytes: 12 * MB,
  rowDepth: 64,
  listItems: 20_000,
  pageRows: 5000,
  pageBytes: 2 * MB,
  photoBytes: 20 * MB,
  photoHashes: 500,
};

/** Whether two values of a field are the same. */
export const sameValue = (a, b) =>
  a === b || (typeof a === 'object' && JSON.stringify(a) === JSON.stringify(b));

/** The table's own fields in which two versions of a row differ. */
export const changedFields = (table, a, b) =>
  TABLES[table].content.filter((field) => !sameValue(a[field], b[field]));

/** The stamp one millisecond after this one. */
export const stampAfter = (stamp) => new Date(Date.parse(stamp) + 1).toISOString();

/** Each `{ table, field }` by which other rows lie under a row of this table. */
export const linksUnder = (parent) =>
  Object.values(TABLES).flatMap(({ name, under, refs }) =>
    under.filter((field) => refs[field] === parent).map((field) => ({ table: name, field })),
  );
