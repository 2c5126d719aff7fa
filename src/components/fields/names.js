import { isInput } from '../../../rules/forms/fields.js';

/** react-hook-form's name for the engine's path. */
export const nameOf = (path) => `answers.${path}`;

const blankRows = ({ fields, required }, rows) =>
  (rows?.length || !required ? (rows ?? []) : [{}]).map((row) => blankAnswers(fields, row));

/**
 * Answers with null for each blank, since react-hook-form would fill an undefined one from the row
 * that first stood in its place. A required group starts with a row.
 */
export const blankAnswers = (fields, values) =>
  Object.fromEntries(
    fields
      .filter(isInput)
      .map((field) => [
        field.key,
        field.type === 'group' ? blankRows(field, values[field.key]) : (values[field.key] ?? null),
      ]),
  );
