import fs from 'node:fs';
import { z } from 'zod';
import { newId } from '../../rules/ids.js';
import Problem from '../../rules/problem.js';
import { title, uuid } from '../../rules/tables/define.js';
import { PACK_LIMITS } from '../../rules/tables/imagery.js';
import { parseInput } from '../problems.js';
import { readRow, writeOwnRow } from '../store/rows.js';
import { packPath, storePack } from '../tiles/packFiles.js';

const tilePackRoutes = async (app, { db, now, guards, dataDir }) => {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (request, stream, done) => done(null));

  const write = (row) =>
    db.transaction().execute((trx) => writeOwnRow(trx, 'tilePacks', row, now()));

  const findPack = async ({ member: { orgId }, params }) => {
    const { id } = parseInput(z.object({ id: uuid }), params);
    const row = await readRow(db, orgId, 'tilePacks', id);
    if (!row || row.deleted) throw new Problem('not_found');
    return { row, file: packPath(dataDir, orgId, id) };
  };

  app.post(
    '/tile-packs',
    { onRequest: guards.manager },
    async ({ member, query, headers, raw }) => {
      if (headers['content-length'] > PACK_LIMITS.bytes) throw new Problem('pack_too_large');
      const { name } = parseInput(z.object({ name: title }), query);
      const [id, { orgId }] = [newId(), member];
      const row = { id, orgId, name, ...(await storePack(packPath(dataDir, orgId, id), raw)) };
      await write(row);
      return row;
    },
  );

  app.get('/tile-packs/:id', { onRequest: guards.member }, async (request, reply) => {
    const { file } = await findPack(request);
    const { size } = await fs.promises
      .stat(file)
      .catch(() => Promise.reject(new Problem('not_found')));
    return reply
      .type('application/octet-stream')
      .header('content-length', size)
      .send(fs.createReadStream(file));
  });

  app.delete('/tile-packs/:id', { onRequest: guards.manager }, async (request) => {
    const { row, file } = await findPack(request);
    await write({ ...row, deleted: true, deletionId: newId() });
    await fs.promises.rm(file, { force: true });
    return { id: row.id };
  });
};

export default tilePackRoutes;
