import { reviewRecord } from '../../../rules/forms/record.js';
import Problem from '../../../rules/problem.js';
import { MOST_FIELDS } from '../../problems.js';

const FILLING = ['status', 'values', 'areaHa', 'capturedAt', 'utcOffsetMin'];

/**
 * A submitted record stays submitted, passes the version of the form that it was filled on, and
 * holds the calculated values that its answers give.
 */
const records = async ({ row, stored, store, changed }) => {
  if (stored?.status === 'submitted' && row.status === 'draft') {
    throw new Problem('already_submitted');
  }
  if (changed('weather') && typeof (row.weather?.source ?? '') !== 'string') {
    throw new Problem('invalid', { fields: { 'weather.source': 'invalid' } });
  }
  if (!changed('templateVersionId', 'templateId', 'category', ...FILLING)) return row;
  const { templateId, category, fields } = await store.get(
    'templateVersions',
    row.templateVersionId,
  );
  const { values, errors } = reviewRecord(fields, row);
  const violations = errors.slice(0, MOST_FIELDS);
  if (violations.length) {
    const codes = Object.fromEntries(violations.map(({ path, code }) => [`values.${path}`, code]));
    throw new Problem('invalid', { fields: codes, violations });
  }
  return templateId === row.templateId && category === row.category && values === row.values
    ? row
    : { ...row, templateId, category, values };
};

export default records;
