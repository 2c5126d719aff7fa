import moment from 'moment';
import { subtreeIds } from './assets.js';
import { searchTerms } from './recordSearch.js';
import { LIST } from './rows.js';
import { SEASON_TABLES, seasonCondition } from './seasons.js';

const EQUALS = ['templateId', 'category', 'sessionId'];
// Without the `+`, SQLite 3.55 reads all of the `pins` index, which holds the submitted records.
const STATUSES = { draft: "records.status = 'draft'", submitted: "+records.status = 'submitted'" };

/** The tables whose changes can alter what a filter finds. */
export const FILTER_TABLES = ['records', 'assets', 'templateVersions', 'members', ...SEASON_TABLES];

const term = (sql, ...params) => ({ sql, params });

// With more assets than this, walking the time index finds a page sooner than sorting all their records.
const MANY_ASSETS = 200;

const assetTerm = (ids) =>
  term(`${ids.length > MANY_ASSETS ? '+' : ''}records.assetId IN ${LIST}`, JSON.stringify(ids));

// One person may have written most records, so any other index is the better one.
const authorTerm = ({ authorId, assetId, templateId, status }) =>
  term(`${assetId || templateId || status === 'draft' ? '+' : ''}records.authorId = ?`, authorId);

const statusTerm = (status) =>
  STATUSES[status]
    ? term(STATUSES[status])
    : term(
        "records.id IN (SELECT rowId FROM outbox WHERE tableName = 'records' AND state = ?)",
        status,
      );

/**
 * A filter as `{ sql, params }` for a WHERE clause over `records`, leaving deleted ones out.
 * `assetId` takes in all that lies under the asset. `from` and `to` are local days, both included.
 * `status` is `draft`, `submitted`, `pending` or `rejected`. Pass the `db`, never a transaction.
 */
export const recordFilter = async (db, filter) => {
  const { assetId, seasonId, from, to, status, search } = filter;
  const terms = [
    term('records.deleted = 0'),
    ...EQUALS.map((column) => filter[column] && term(`records.${column} = ?`, filter[column])),
    filter.authorId && authorTerm(filter),
    assetId && assetTerm(await subtreeIds(db, assetId)),
    seasonId && (await seasonCondition(db, seasonId)),
    from && term('records.capturedAt >= ?', moment(from).toISOString()),
    to && term('records.capturedAt <= ?', moment(to).endOf('day').toISOString()),
    status && statusTerm(status),
    ...(await searchTerms(db, search ?? '')),
  ].filter(Boolean);
  return {
    sql: terms.map(({ sql }) => sql).join(' AND '),
    params: terms.flatMap(({ params }) => params),
  };
};
