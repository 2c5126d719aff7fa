import { mayRead } from '../sync/audience.js';
import { namesOf } from '../sync/editors.js';
import { inChunks } from './plainSql.js';

/** Stores notices, each `{ orgId, editor, seq, body }`, for devices whose edits have lost. */
export const writeNotices = async (trx, notices) => {
  for (const chunk of inChunks(notices)) await trx.insertInto('notices').values(chunk).execute();
};

/** Of stored notices, those for a sender. One to anyone on a device goes only to a reader of its row. */
export const openNotices = (notices, { member, editor }) =>
  notices
    .filter((notice) => namesOf(editor).includes(notice.editor))
    .flatMap((notice) => {
      const { audience, ...body } = JSON.parse(notice.body);
      return notice.editor === editor || mayRead(member, { audience }) ? [body] : [];
    });

/** One device's notices in a stretch of the commit order. */
export const readNotices = async (db, { member, editor }, afterSeq, lastSeq) => {
  const notices = await db
    .selectFrom('notices')
    .select(['editor', 'body'])
    .where('orgId', '=', member.orgId)
    .where('editor', 'in', namesOf(editor))
    .where('seq', '>', afterSeq)
    .where('seq', '<=', lastSeq)
    .execute();
  return openNotices(notices, { member, editor });
};
