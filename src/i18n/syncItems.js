import { placesOf } from '../../rules/records/paths.js';
import { changedFields, sameValue } from '../../rules/sync.js';
import { describeAnswer } from './answers.js';
import { formatArea, formatDate, formatDateTime } from './format.js';
import { describeProblem, t } from './i18n.js';
import { describeViolation } from './violations.js';

// Fields that hold a person's own words, which are worth showing side by side.
const WORDED = { name: 'name', title: 'name', notes: 'notes' };

/** What a sync sheet item is, as `{ title, detail }`. */
export const describeItem = ({ tableName, row, subject, version, names, kind }) => {
  const what = t(`sync_what_${tableName}`, { defaultValue: t('sync_what_other') });
  const name = version?.name ?? subject.name ?? subject.title ?? subject.stationId;
  const details = [
    name && what,
    row.deleted && kind !== 'trashed' && t('sync_deletion'),
    names.get(subject.assetId),
    row.date ? formatDate(row.date) : formatDateTime(row.capturedAt ?? row.updatedAt),
  ];
  return { title: name ?? what, detail: details.filter(Boolean).join(' · ') };
};

const describeRefusal = ({ violations, fields = {}, ...reason }) => [
  describeProblem({ code: reason.code, details: reason }),
  ...(violations
    ? violations.map((each) => `${each.label}: ${describeViolation(each)}`)
    : Object.entries(fields).map(([field, message]) => `${field}: ${message}`)),
];

/** Why an item needs attention, as lines of text. */
export const describeReason = ({ kind, reason, names, mayPutBack }) => {
  if (kind === 'pending') return [];
  if (kind === 'rejected') return describeRefusal(reason);
  const name = names.get(reason.byMemberId);
  return [
    t(name ? `sync_why_${kind}_by` : `sync_why_${kind}`, { name }),
    ...(mayPutBack ? [] : [t('sync_ask_manager')]),
  ];
};

const answerDifferences = ({ row, current, version, names }, unitSystem) => {
  const theirs = new Map(
    placesOf(version.fields, current?.values ?? {}).map(({ path, answer }) => [path, answer]),
  );
  const text = (field, answer) => describeAnswer(field, answer, { names, unitSystem });
  return placesOf(version.fields, row.values)
    .filter(({ path, answer }) => !sameValue(answer, theirs.get(path)))
    .map(({ field, path, answer }) => ({
      key: `values.${path}`,
      label: field.label,
      mine: text(field, answer),
      theirs: text(field, theirs.get(path)),
    }));
};

/** Where a kept copy differs from the row now in use, as `{ key, label, mine, theirs }`. */
export const describeDifferences = (item, unitSystem) => {
  const { table, row, current, keptId, kind, version } = item;
  if (!keptId || kind === 'trashed') return [];
  const difference = (key, label, text) => ({
    key,
    label,
    mine: text(row[key]),
    theirs: text(current?.[key]),
  });
  return changedFields(table, row, current ?? {}).flatMap((key) => {
    if (key === 'values' && version) return answerDifferences(item, unitSystem);
    if (key === 'areaHa' && table === 'assets') {
      return difference(key, t('sync_shape'), (area) => formatArea(area, unitSystem));
    }
    if (key === 'status' && table === 'workOrders') {
      return difference(key, t('work_status'), (status) => status && t(`work_status_${status}`));
    }
    const hasWords = key in WORDED && (row[key] || current?.[key]);
    return hasWords ? difference(key, t(WORDED[key]), (words) => words ?? '') : [];
  });
};
