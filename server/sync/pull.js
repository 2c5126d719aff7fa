import { isManager } from '../../rules/roles.js';
import { SYNC_LIMITS } from '../../rules/sync.js';
import { readNotices } from '../store/notices.js';
import { runSql } from '../store/plainSql.js';
import { EVERYONE } from '../store/rows.js';
import { readCursor, writeCursor } from './cursor.js';

const IN_PAGE = '"orgId" = ? AND seq > ? AND seq <= ?';
const includes = (column) => `("${column}" = '${EVERYONE}' OR "${column}" LIKE ?)`;

/** The last `seq` of a page that keeps within the limits, and has at least one row. */
const endOfPage = async (db, orgId, from, head, maxBytes) => {
  const sizes = await runSql(
    db,
    `SELECT seq, bytes FROM rows WHERE ${IN_PAGE} ORDER BY seq LIMIT ${SYNC_LIMITS.pageRows + 1}`,
    [orgId, from, head],
  );
  let total = 0;
  const over = sizes.findIndex(({ bytes }, i) => {
    total += bytes;
    return i > 0 && (total > maxBytes || i === SYNC_LIMITS.pageRows);
  });
  return over < 0 ? head : sizes[over].seq - 1;
};

const listsByTable = async (db, item, condition, params) => {
  const lists = await runSql(
    db,
    `SELECT "tableName", string_agg(${item}, ',') AS list FROM rows
     WHERE ${IN_PAGE} AND ${condition} GROUP BY "tableName"`,
    params,
  );
  return lists.map(({ tableName, list }) => `"${tableName}":[${list}]`);
};

// JSON with each table on a line of its own, so that a device can store its rows without parsing them.
const pageText = (head, { notices = [], dropped = [], tables = [] }) =>
  `${JSON.stringify({ ...head, notices }).slice(0, -1)},"dropped":{${dropped}},"tables":{\n${tables.join('\n,')}\n}}`;

/**
 * The JSON text of the page after a cursor. Rows go out as they were stored, unparsed.
 *
 * A `seq` is taken under the organisation's lock, so every row up to the head that is read first
 * has committed, and a row that changes meanwhile moves past the head and comes in a later page.
 */
export const pullPage = async (db, { member, editor, since, maxBytes }) => {
  const { orgId } = member;
  const [org] = await runSql(db, 'SELECT seq, epoch FROM orgs WHERE id = ?', [orgId]);
  const { seq: from, restart } = readCursor(org, member, since);
  const to = from < org.seq ? await endOfPage(db, orgId, from, org.seq, maxBytes) : from;
  const cursor = writeCursor(org, member, to);
  const head = { cursor, more: to < org.seq, progress: to / org.seq, restart, role: member.role };
  if (to === from) return pageText(head, {});

  const [page, me] = [[orgId, from, to], `%${member.id}%`];
  const lost = `NOT ${includes('audience')} AND ${includes('pastAudience')}`;
  const [tables, dropped] = isManager(member)
    ? [await listsByTable(db, 'body', 'true', page), []]
    : [
        await listsByTable(db, 'body', includes('audience'), [...page, me]),
        await listsByTable(db, `'"' || id || '"'`, lost, [...page, me, me]),
      ];
  const notices = await readNotices(db, { member, editor }, from, to);
  return pageText(head, { notices, dropped, tables });
};
