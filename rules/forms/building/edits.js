import { newId } from '../../ids.js';
import { allFields, findField, groupOf } from '../fields.js';
import { LIMITS } from '../schema.js';

// Each edit is a pure function from fields to fields, so undo is a position in a list.

// Random, so that a removed field's key never comes back with another meaning.
const newKey = () => `f${newId().slice(0, 8)}`;

/** A new field of a type, with no label yet. */
export const newField = (type) => ({
  key: newKey(),
  type,
  label: '',
  ...(type === 'group' && { fields: [] }),
});

const isUnset = (value) =>
  [undefined, null, '', NaN].includes(value) || (Array.isArray(value) && !value.length);

/** A field with some settings changed. An empty setting is left out, as is a switch that is off. */
export const withSettings = (field, settings) => {
  const next = { ...field, ...settings };
  Object.entries(settings).forEach(([name, value]) => {
    const off = value === false && name !== 'default';
    if (name !== 'label' && name !== 'fields' && (off || isUnset(value))) delete next[name];
  });
  return next;
};

/** What lies at a path of property names and indexes, or undefined. */
export const valueAt = (root, path) => path.reduce((value, step) => value?.[step], root);

/** A copy with `value` at a path. Undefined takes a property, or a list's item, out. */
export const withValueAt = (root, [step, ...rest], value) => {
  const inner = rest.length ? withValueAt(root?.[step], rest, value) : value;
  if (typeof step !== 'number') return withSettings(root, { [step]: inner });
  const list = [...(root ?? [])];
  list.splice(step, 1, ...(inner === undefined ? [] : [inner]));
  return list;
};

/** A list with one item moved to another index. */
export const moved = (list, from, to) => {
  const next = [...list];
  next.splice(to, 0, ...next.splice(from, 1));
  return next;
};

/** Changes the top-level list, or with `groupKey` that group's. */
export const changeList = (fields, groupKey, change) =>
  groupKey
    ? fields.map((field) =>
        field.key === groupKey ? { ...field, fields: change(field.fields) } : field,
      )
    : change(fields);

const replaceField = (fields, key, replace) =>
  changeList(fields, groupOf(fields, key)?.key, (list) =>
    list.flatMap((field) => (field.key === key ? replace(field) : [field])),
  );

/** Replaces a field with `change(field)`. */
export const changeField = (fields, key, change) =>
  replaceField(fields, key, (field) => [change(field)]);

/** Removes a field. Rules that use it stay, and are named as faults until they are put right. */
export const removeField = (fields, key) => replaceField(fields, key, () => []);

/** Moves a field to the end of a group, or with no `groupKey` out of its own to just after it. */
export const rehomeField = (fields, key, groupKey) => {
  const [field, rest] = [findField(fields, key), removeField(fields, key)];
  return groupKey
    ? changeList(rest, groupKey, (list) => [...list, field])
    : replaceField(rest, groupOf(fields, key).key, (group) => [group, field]);
};

const rewritten = (value, rewrite) => {
  if (Array.isArray(value)) return value.map((item) => rewritten(item, rewrite));
  if (typeof value !== 'object' || value === null) return value;
  const entries = Object.entries(value).map(([name, item]) => [name, rewritten(item, rewrite)]);
  return rewrite(Object.fromEntries(entries));
};

/** Adds a copy after a field. The copy's rules follow its own fields, and it has no meaning yet. */
export const duplicateField = (fields, key, label) =>
  replaceField(fields, key, (field) => {
    const keys = new Map(allFields([field]).map((each) => [each.key, newKey()]));
    const copy = rewritten(field, (part) =>
      keys.has(part.key) ? { ...part, key: keys.get(part.key) } : part,
    );
    return [field, withSettings(copy, { label: label.slice(0, LIMITS.label), meaning: null })];
  });

/** Rewords a choice's option, along with its default and every rule that names it. */
export const renameOption = (fields, key, from, to) => {
  const swap = (option) => (option === from ? to : option);
  return rewritten(fields, (part) => {
    if (part.key !== key && part.left?.key !== key) return part;
    if (part.cases) {
      return { ...part, cases: part.cases.map((each) => ({ ...each, option: swap(each.option) })) };
    }
    if (!part.options) return part;
    const usual = Array.isArray(part.default) ? part.default.map(swap) : swap(part.default);
    return { ...withSettings(part, { default: usual }), options: part.options.map(swap) };
  });
};

/** A choice field with new options. A default that is no longer one of them goes. */
export const withOptions = (field, options) => {
  const kept = [field.default].flat().filter((option) => options.includes(option));
  return withSettings(field, { options, default: field.type === 'multiChoice' ? kept : kept[0] });
};
