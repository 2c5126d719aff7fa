import { isManager } from '../../rules/roles.js';
import { LONG_MINUTES } from '../../rules/timers.js';
import { subtreeIds } from './assets.js';
import { countRecords } from './recordCounts.js';
import { LIST } from './rows.js';
import { refreshChosen } from './seasons.js';
import { listStations, stationOf } from './weather.js';
import { workCondition } from './workOrders.js';

const CHOSEN_SEASONS = "? IN (seasons.id, 'year:' || seasons.harvestYear)";
// Work is dated by when it was begun, or else by when it is due.
const WORK_TIME = `coalesce((SELECT min(start) FROM timeEntries WHERE workOrderId = w.id AND deleted = 0),
  w.dueDate || 'T12', w.updatedAt)`;

/** Narrows a condition on work `w` to a season's fields, and to the `time` between its ends. */
const inSeason = ({ sql, params }, seasonId, time) =>
  seasonId
    ? {
        sql: `${sql} AND EXISTS (SELECT 1 FROM seasonSpans span CROSS JOIN seasons ON seasons.id = seasonId
          WHERE span.assetId = w.assetId AND ${CHOSEN_SEASONS} AND ${time} BETWEEN since AND until)`,
        params: [...params, seasonId],
      }
    : { sql, params };

const countWork = (db, work, seasonId) => {
  const { sql, params } = inSeason(work, seasonId, WORK_TIME);
  return db.all(
    `SELECT status, count(*) AS count FROM workOrders w WHERE ${sql} GROUP BY 1`,
    params,
  );
};

const sumHours = (db, work, { seasonId, memberId }, [table, ref, name]) => {
  const { sql, params } = inSeason(work, seasonId, 'e.start');
  return db.all(
    `SELECT who.id, who.${name} AS name, sum(minutes) AS minutes, sum(minutes > ${LONG_MINUTES}) AS long,
       max(iif(minutes > ${LONG_MINUTES}, w.id, NULL)) AS longWorkId
     FROM timeEntries e CROSS JOIN workOrders w ON w.id = e.workOrderId CROSS JOIN ${table} who ON who.id = e.${ref}
     WHERE ${sql} AND e.deleted = 0 AND minutes IS NOT NULL AND e.memberId = coalesce(?, e.memberId)
     GROUP BY who.id ORDER BY 3 DESC, 2`,
    [...params, memberId],
  );
};

const seasonDates = async (db, seasonId, assetIds) => {
  const { assetId, fields, ...dates } = await db.get(
    `SELECT min(plantedOn) AS "from", iif(max(status = 'growing'), NULL, max(harvestedOn)) AS until,
       min(assetId) AS assetId, count(DISTINCT assetId) AS fields
     FROM seasons WHERE ${CHOSEN_SEASONS} AND (id = ? OR ? IS NULL OR assetId IN ${LIST})`,
    [seasonId, seasonId, assetIds && 1, JSON.stringify(assetIds ?? [])],
  );
  return { dates, fieldId: fields === 1 ? assetId : null };
};

/** The `stations` whose GDD a filter shows, and its dates: a season's own, from planting to harvest. */
const gddScope = async (db, { assetId, seasonId }, assetIds) => {
  const { dates, fieldId } = seasonId ? await seasonDates(db, seasonId, assetIds) : {};
  const place = assetId ?? fieldId;
  const own = place && (await stationOf(db, place));
  if (own) return { ...dates, stations: [own] };
  return { ...dates, stations: await listStations(db, place && (assetIds ?? [place])) };
};

/**
 * The figures for a filter (`{ seasonId, assetId, templateId }`), as a member may see them.
 * The template narrows only the records. Running timers and drafts count for nothing.
 */
export const readDashboard = async (db, filter, viewer) => {
  const { assetId, seasonId } = filter;
  if (seasonId) await refreshChosen(db, [seasonId]);
  const assetIds = assetId ? await subtreeIds(db, assetId) : null;
  const work = workCondition({ viewer, assetIds });
  const hours = { seasonId, memberId: isManager(viewer) ? null : viewer.id };
  return {
    records: await countRecords(db, filter),
    work: await countWork(db, work, seasonId),
    byPerson: await sumHours(db, work, hours, ['members', 'memberId', 'displayName']),
    byEquipment: await sumHours(db, work, hours, ['equipment', 'equipmentId', 'name']),
    weather: await gddScope(db, filter, assetIds),
  };
};
