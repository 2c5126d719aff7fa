import { rowTitle } from '../../i18n/answers.js';

/** The label of a place in a form, with its row if it is in a repeating group. */
export const labelOf = ({ field, group, row }) =>
  group ? `${rowTitle(group, row)}: ${field.label}` : field.label;
