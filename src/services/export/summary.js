import moment from 'moment';
import { isManager } from '../../../rules/roles.js';
import { dashboardCards, dashboardLimits, totalOf } from '../../i18n/dashboardCards.js';
import { readDashboard } from '../../models/dashboard.js';
import { namesIn } from '../../models/recordDetail.js';
import { listRecords } from '../../models/records.js';
import { findRow, findRows } from '../../models/rows.js';
import { readGdd } from '../../models/weather.js';
import { nameFilter } from './filterName.js';

/** The most records that the PDF summary lists. */
export const SUMMARY_RECORDS = 200;

/** All that the PDF summary of a filter shows. */
export const readSummary = async ({ db, orgId, memberId, now }, filter) => {
  const me = await findRow(db, 'members', memberId);
  const figures = await readDashboard(db, filter, me);
  const { stations, ...dates } = figures.weather;
  const today = moment(now()).format('YYYY-MM-DD');
  const listed = await listRecords(db, { ...filter, status: 'submitted' }, SUMMARY_RECORDS);
  const whole = await findRows(
    db,
    'records',
    listed.map(({ id }) => id),
  );
  const records = listed.map((record) => ({
    ...whole.find(({ id }) => id === record.id),
    ...record,
  }));
  return {
    organisation: await findRow(db, 'organisations', orgId),
    scope: await nameFilter(db, filter),
    limits: dashboardLimits(filter, isManager(me)),
    madeAt: now(),
    cards: dashboardCards(figures),
    gdds: await Promise.all(
      stations.map((stationId) => readGdd(db, { ...dates, stationId, today })),
    ),
    records,
    total: totalOf(figures.records),
    names: await namesIn(
      db,
      records.map(({ values }) => values),
    ),
  };
};
