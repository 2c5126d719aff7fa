import { startFill } from './fill.js';

/** Answers as they are stored on Submit, with the `errors` that block it and any `warnings`. */
export const settleAnswers = (fields, values, record) => {
  const fill = startFill(fields, values, record);
  const violations = fill.violations();
  return {
    values: fill.values(),
    errors: violations.filter(({ warn }) => !warn),
    warnings: violations.filter(({ warn }) => warn),
  };
};

/** The violations for which a record must be refused. A draft has none. */
export const validateRecord = (fields, record) =>
  record.status === 'draft'
    ? []
    : startFill(fields, record.values, record)
        .violations()
        .filter(({ warn }) => !warn);
