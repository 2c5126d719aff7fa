import { t } from '../../i18n/i18n.js';

/** Options for some values whose texts are `<prefix>_<value>`. */
export const worded = (prefix, values) =>
  values.map((value) => ({ value, label: t(`${prefix}_${value}`) }));

/** Options for the members or machines that are active, or are among the `chosen` ids. */
export const activeOptions = (rows, chosen = []) =>
  (rows ?? [])
    .filter(({ id, active }) => active || chosen.includes(id))
    .map(({ id, displayName, name }) => ({ value: id, label: displayName ?? name }));

/** The names of the members or machines with these ids, as one text. */
export const namesOf = (rows, ids) =>
  (rows ?? [])
    .filter(({ id }) => ids.includes(id))
    .map(({ displayName, name }) => displayName ?? name)
    .join(', ');
