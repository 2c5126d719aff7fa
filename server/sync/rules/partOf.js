import Problem from '../../../rules/problem.js';
import { TABLES } from '../../../rules/tables/index.js';

/** The rule for rows that are part of another: only someone who may edit the whole may add to it. */
const partOf =
  (table, field) =>
  async ({ row, member, store, changed }) => {
    if (!changed(field)) return;
    const whole = await store.get(table, row[field]);
    if (!TABLES[table].canWrite(member, whole, whole)) throw new Problem('not_allowed');
  };

export default partOf;
