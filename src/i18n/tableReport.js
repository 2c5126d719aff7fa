import { t } from './i18n.js';

const ROWS_NAMED = 8;

/** A line for each reason that rows of a table file were skipped, with their count and row numbers. */
export const describeSkipped = (skipped) =>
  [...new Set(skipped.map(({ reason }) => reason))].map((reason) => {
    const alike = skipped.filter((row) => row.reason === reason);
    const numbers = alike.slice(0, ROWS_NAMED).map(({ row }) => row);
    return t('table_skipped_rows', {
      count: alike.length,
      reason: t(`table_skip_${reason}`, { text: alike[0].text }),
      rows: `${numbers.join(', ')}${alike.length > ROWS_NAMED ? '…' : ''}`,
    });
  });
