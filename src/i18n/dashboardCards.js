import { WORK_STATUSES } from '../../rules/tables/work.js';
import { formatNumber } from './format.js';
import { t } from './i18n.js';
import { formatMinutes } from './measures.js';

/** The sum of the `count` of some rows. */
export const totalOf = (rows) => rows.reduce((sum, { count }) => sum + count, 0);

const counted = (id, label, count) => ({ id, label, size: count, text: formatNumber(count) });

const hoursCard = (title, sums) => {
  const long = sums.reduce((count, sum) => count + sum.long, 0);
  return {
    title: t(title),
    total: sums.length > 0 && formatMinutes(sums.reduce((all, { minutes }) => all + minutes, 0)),
    rows: sums.map(({ id, name, minutes }) => ({
      id,
      label: name,
      size: minutes,
      text: formatMinutes(minutes),
    })),
    note: !sums.length && t('dashboard_no_hours'),
    warning: long > 0 && t('dashboard_long', { count: long }),
    workOrderId: sums.find((sum) => sum.long)?.longWorkId,
  };
};

const workCard = (work) => {
  const title = t('dashboard_work');
  if (!work.length) return { title, rows: [], note: t('dashboard_no_work') };
  const count = (status) => totalOf(work.filter((each) => each.status === status));
  return {
    title,
    total: t('dashboard_done_of', {
      done: formatNumber(count('done')),
      total: formatNumber(totalOf(work) - count('cancelled')),
    }),
    rows: WORK_STATUSES.filter((status) => status !== 'cancelled' || count(status)).map((status) =>
      counted(status, t(`work_status_${status}`), count(status)),
    ),
  };
};

/**
 * The figures of `readDashboard` as cards, for the screen and the PDF: `{ title, total, rows, note }`.
 * A card of hours may have a `warning` about long entries, and the `workOrderId` of one of them.
 */
export const dashboardCards = ({ records, work, byPerson, byEquipment }) => [
  {
    title: t('dashboard_records'),
    total: records.length > 0 && formatNumber(totalOf(records)),
    rows: records.map(({ category, count }) => counted(category, t(`category_${category}`), count)),
    note: !records.length && t('dashboard_no_records'),
  },
  workCard(work),
  hoursCard('dashboard_by_person', byPerson),
  hoursCard('dashboard_by_equipment', byEquipment),
];

/** What a reader of the cards would not expect of them; blank if nothing. */
export const dashboardLimits = ({ templateId }, manager) =>
  [!manager && t('dashboard_own_work'), templateId && t('dashboard_form_narrows')]
    .filter(Boolean)
    .join(' ');
