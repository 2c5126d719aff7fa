import { validateRecord } from '../../../rules/forms/record.js';
import Problem from '../../../rules/problem.js';

// Enough to act on, without a reply that grows with the form.
const MOST_VIOLATIONS = 20;

/** A submitted record stays submitted, and passes the version of the form that it was filled on. */
const records = async ({ row, stored, store, changed }) => {
  if (stored?.status === 'submitted' && row.status === 'draft') {
    throw new Problem('already_submitted');
  }
  if (!changed('templateVersionId', 'templateId', 'category', 'status', 'values')) return row;
  const { templateId, category, fields } = await store.get(
    'templateVersions',
    row.templateVersionId,
  );
  const violations = validateRecord(fields, row).slice(0, MOST_VIOLATIONS);
  if (violations.length) {
    const codes = Object.fromEntries(violations.map(({ path, code }) => [`values.${path}`, code]));
    throw new Problem('invalid', { fields: codes, violations });
  }
  return templateId === row.templateId && category === row.category
    ? row
    : { ...row, templateId, category };
};

export default records;
