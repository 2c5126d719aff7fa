import { productDetails, scopeNaming } from '../../rules/seasons/suggestions.js';
import { searchNames } from '../models/recordFacts.js';
import { findRows } from '../models/rows.js';

const CONSIDERED = 30;
const SHOWN = 4;

/**
 * Earlier answers for a field that match what is typed, as `{ key, name, patch }`. A product's patch
 * also answers the `siblings` that hold its details. Names from the same question come first.
 */
export const suggestAnswers = async (db, { field, siblings, typed }) => {
  const names = await searchNames(db, [field.meaning], typed, CONSIDERED);
  const records = await findRows(
    db,
    'records',
    names.map(({ recordId }) => recordId),
  );
  const versionIds = records.map(({ templateVersionId }) => templateVersionId);
  const versions = await findRows(db, 'templateVersions', versionIds);
  const uses = names.flatMap((name) => {
    const record = records.find(({ id }) => id === name.recordId);
    const version = versions.find(({ id }) => id === record?.templateVersionId);
    const scope = version && scopeNaming(version.fields, record.values, name);
    if (!scope) return [];
    const own = scope.field.key === field.key && scope.field.label === field.label;
    return [{ ...name, scope, own }];
  });
  return uses
    .filter(({ own }) => own || typed.trim())
    .sort((a, b) => b.own - a.own)
    .slice(0, SHOWN)
    .map(({ key, name, scope }) => ({
      key,
      name,
      patch: {
        [field.key]: name,
        ...(field.meaning === 'product' && productDetails(scope, siblings)),
      },
    }));
};
