import { allFields, groupOf } from '../fields.js';

// The order of an object's properties means nothing here.
const canonical = (value) =>
  JSON.stringify(value, (name, item) =>
    item?.constructor === Object
      ? Object.fromEntries(Object.entries(item).sort(([a], [b]) => (a < b ? -1 : 1)))
      : item,
  );

const byKey = (fields) => new Map(allFields(fields).map((field) => [field.key, field]));

const changedSettings = (before, after) =>
  [...new Set([...Object.keys(before), ...Object.keys(after)])].filter(
    (name) => name !== 'fields' && canonical(before[name]) !== canonical(after[name]),
  );

/**
 * What differs between a published version (null if there is none) and a working copy. Each change
 * has a `kind`: `name` or `category` with `from` and `to`; `added`, `removed` or `changed` with the
 * `field` (and for `changed`, how it was `before` and the `settings` that differ); or `order`.
 */
export const templateChanges = (version, template) => {
  const [old, current] = [byKey(version?.fields ?? []), byKey(template.fields)];
  const changes = ['name', 'category']
    .filter((kind) => version && version[kind] !== template[kind])
    .map((kind) => ({ kind, from: version[kind], to: template[kind] }));
  current.forEach((field, key) => {
    const before = old.get(key);
    if (!before) {
      changes.push({ kind: 'added', field });
      return;
    }
    const rehomed = groupOf(version.fields, key)?.key !== groupOf(template.fields, key)?.key;
    const settings = [...changedSettings(before, field), ...(rehomed ? ['group'] : [])];
    if (settings.length) changes.push({ kind: 'changed', field, before, settings });
  });
  old.forEach((field, key) => current.has(key) || changes.push({ kind: 'removed', field }));
  const kept = (fields, others) => [...fields.keys()].filter((key) => others.has(key)).join();
  if (kept(old, current) !== kept(current, old)) changes.push({ kind: 'order' });
  return changes;
};
