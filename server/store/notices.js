import { inChunks } from './plainSql.js';

/** Stores notices, each `{ orgId, editor, seq, body }`, for devices whose edits have lost. */
export const writeNotices = async (trx, notices) => {
  for (const chunk of inChunks(notices)) await trx.insertInto('notices').values(chunk).execute();
};

/** One device's notices in a stretch of the commit order. */
export const readNotices = async (db, orgId, editor, afterSeq, lastSeq) => {
  const notices = await db
    .selectFrom('notices')
    .select('body')
    .where((eb) => eb.and({ orgId, editor }))
    .where('seq', '>', afterSeq)
    .where('seq', '<=', lastSeq)
    .execute();
  return notices.map(({ body }) => JSON.parse(body));
};
