import { rowTitle } from '../../i18n/answers.js';

/** The label of a place in a form. A group's row is named by its product in `values`, or numbered. */
export const labelOf = ({ field, group, row }, values = {}) => {
  if (!group) return field.label;
  const product = group.fields.find(({ meaning }) => meaning === 'product');
  return `${values[group.key]?.[row][product?.key] ?? rowTitle(group, row)}: ${field.label}`;
};
