import moment from 'moment';
import { formatDate } from '../../i18n/format.js';
import { t } from '../../i18n/i18n.js';

const dayOf = (time) => moment(time).format('YYYY-MM-DD');

/** Records, newest first, with a `{ id, band }` before each local day. */
export const withDateBands = (records) => {
  const named = {
    [dayOf()]: t('records_today'),
    [dayOf(moment().subtract(1, 'day'))]: t('records_yesterday'),
  };
  let last = null;
  return records.flatMap((record) => {
    const day = dayOf(new Date(record.capturedAt));
    if (day === last) return [record];
    last = day;
    return [{ id: day, band: named[day] ?? formatDate(day) }, record];
  });
};
