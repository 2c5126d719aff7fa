import Problem from '../../rules/problem.js';
import { sameValue } from '../../rules/sync.js';
import { TABLES } from '../../rules/tables/index.js';
import { isGivenBack } from './givenBack.js';
import RULES from './rules/index.js';

const checkAuthor = ({ author }, change) => {
  const { row, stored, member } = change;
  if (!author || row[author] === (stored ? stored[author] : member.id)) return;
  if (!isGivenBack(change)) throw new Problem('not_the_author');
};

const checkLinks = async ({ refs }, change) => {
  for (const [field, table] of Object.entries(refs)) {
    const value = change.row[field];
    if (!value || !change.changed(field)) continue;
    for (const id of Array.isArray(value) ? value : [value]) {
      if (await change.store.entry(table, id)) continue;
      if (table === 'members' && isGivenBack(change)) continue;
      throw new Problem('missing_link', { link: { field, table, id } });
    }
  }
};

/** Checks a row that is about to be stored against the stored ones, and gives the row to store. */
export const checkRow = async (table, { row, stored, member, store, now }) => {
  const changed = (...fields) =>
    !stored || fields.some((field) => !sameValue(row[field], stored[field]));
  const change = { row, stored, member, store, now, changed };
  checkAuthor(TABLES[table], change);
  await checkLinks(TABLES[table], change);
  return (await RULES[table]?.(change)) ?? row;
};
