import { isManager } from '../../rules/roles.js';
import { TABLES } from '../../rules/tables/index.js';
import { EVERYONE } from '../store/rows.js';

const asWorker = (id) => ({ id, role: 'worker' });
const ANY_WORKER = asWorker('');

/** Two audiences as one. */
export const joinAudiences = (a, b) =>
  a === EVERYONE || b === EVERYONE
    ? EVERYONE
    : [...new Set(`${a} ${b}`.split(' ').filter(Boolean))].sort().join(' ');

/** The workers who read a row, worked out once as it is stored so that a pull parses nothing. */
export const audienceOf = (table, row, parentAudience = '') => {
  const { canRead, refs } = TABLES[table];
  if (canRead(ANY_WORKER, row)) return EVERYONE;
  const readers = Object.keys(refs)
    .flatMap((field) => (refs[field] === 'members' ? (row[field] ?? []) : []))
    .filter((id) => canRead(asWorker(id), row));
  return joinAudiences(readers.join(' '), parentAudience);
};

/** Whether a member may read a stored entry. */
export const mayRead = (member, { audience }) =>
  isManager(member) || audience === EVERYONE || audience.includes(member.id);
