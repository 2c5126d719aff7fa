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
    rows: sums.map(({ id, name, minutes }) => ({
      id,
      label: name,
      size: minutes,
      text: formatMinutes(minutes),
    })),
    note:
      (!sums.length && t('dashboard_no_hours')) ||
      (long > 0 && t('dashboard_long', { count: long })),
  };
};

/** The figures of `readDashboard` as cards, for the screen and the PDF: `{ title, total, rows, note }`. */
export const dashboardCards = ({ records, work, byPerson, byEquipment }) => [
  {
    title: t('dashboard_records'),
    total: formatNumber(totalOf(records)),
    rows: records.map(({ category, count }) => counted(category, t(`category_${category}`), count)),
    note: !records.length && t('dashboard_no_records'),
  },
  {
    title: t('dashboard_work'),
    rows: WORK_STATUSES.map((status) =>
      counted(
        status,
        t(`work_status_${status}`),
        totalOf(work.filter((each) => each.status === status)),
      ),
    ),
  },
  hoursCard('dashboard_by_person', byPerson),
  hoursCard('dashboard_by_equipment', byEquipment),
];
