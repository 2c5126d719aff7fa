import { templateFaults } from '../../../rules/forms/faults.js';
import Problem from '../../../rules/problem.js';
import { changedFields } from '../../../rules/sync.js';

/** A published version never changes, and the second of two with one number takes the next. */
const templateVersions = async ({ row, stored, store }) => {
  if (stored) {
    const changes = changedFields('templateVersions', row, stored);
    if (changes.some((field) => field !== 'version')) throw new Problem('version_is_fixed');
    return { ...row, version: stored.version };
  }
  const faults = templateFaults(row.fields);
  if (faults.length) throw new Problem('template_faults', { faults, count: faults.length });
  const others = await store.where('templateVersions', 'templateId', row.templateId);
  const taken = others.map(({ version }) => version);
  return taken.includes(row.version) ? { ...row, version: Math.max(...taken) + 1 } : row;
};

export default templateVersions;
