import compress from '@fastify/compress';
import { z } from 'zod';
import Problem from '../../rules/problem.js';
import { SYNC_LIMITS } from '../../rules/sync.js';
import { uuid } from '../../rules/tables/define.js';
import { parseInput } from '../problems.js';
import { editorOf } from '../sync/editors.js';
import { pullPage } from '../sync/pull.js';
import { readChanges } from '../sync/push.js';
import { createPushQueue } from '../sync/pushQueue.js';

const syncQuery = z.object({
  since: z.string().optional(),
  deviceId: uuid.optional(),
  maxBytes: z.coerce.number().min(1).max(SYNC_LIMITS.pageBytes).default(SYNC_LIMITS.pageBytes),
});

const readQuery = ({ query, member }) => {
  const { deviceId = '', ...rest } = parseInput(syncQuery, query);
  return { ...rest, editor: editorOf(member.id, deviceId) };
};

const syncRoutes = async (app, { db, now, guards }) => {
  const push = createPushQueue(db);
  await app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 1 },
    globalDecompression: false,
  });

  app.post(
    '/sync/push',
    { onRequest: guards.member, bodyLimit: SYNC_LIMITS.pushBytes },
    async (request) => {
      const { body, member } = request;
      if (!Array.isArray(body?.changes)) throw new Problem('bad_request');
      if (body.changes.length > SYNC_LIMITS.pushRows) throw new Problem('too_large');
      return push(member.orgId, {
        ...readQuery(request),
        memberId: member.id,
        changes: readChanges(body.changes, member.orgId),
        now: now(),
        onFault: (error) => request.log.error(error),
      });
    },
  );

  app.get('/sync/pull', { onRequest: guards.member }, async (request, reply) => {
    const page = await pullPage(db, { ...readQuery(request), member: request.member });
    return reply.type('application/json').send(page);
  });
};

export default syncRoutes;
