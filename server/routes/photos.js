import fs from 'node:fs';
import { z } from 'zod';
import Problem from '../../rules/problem.js';
import { SYNC_LIMITS } from '../../rules/sync.js';
import { TABLES } from '../../rules/tables/index.js';
import { parseInput } from '../problems.js';
import { hasPhoto, photoPath, storePhoto } from '../store/photoFiles.js';
import { readEntries } from '../store/rows.js';
import { mayRead } from '../sync/audience.js';

const { hash: photoHash } = TABLES.photos.schema.shape;
const oneHash = z.object({ hash: photoHash });
const manyHashes = z.object({ hashes: z.array(photoHash).max(SYNC_LIMITS.photoHashes) });

const photoRoutes = async (app, { db, guards, dataDir }) => {
  const forMembers = { onRequest: guards.member };

  // Access follows the record: a file exists for a member only through a photo row that they read.
  const readablePhotos = async (member, hashes) =>
    (await readEntries(db, member.orgId, 'photos', 'hash', hashes))
      .filter((entry) => mayRead(member, entry))
      .map(({ row }) => ({ ...row, file: photoPath(dataDir, member.orgId, row.hash) }));

  const findPhoto = async (member, input) => {
    const [photo] = await readablePhotos(member, [parseInput(oneHash, input).hash]);
    if (!photo) throw new Problem('not_found');
    return photo;
  };

  app.post('/photos/missing', forMembers, async ({ member, body }) => {
    const missing = new Set();
    for (const photo of await readablePhotos(member, parseInput(manyHashes, body).hashes)) {
      if (!(await hasPhoto(photo.file))) missing.add(photo.hash);
    }
    return { missing: [...missing] };
  });

  app.get('/photos/:hash', forMembers, async ({ member, params }, reply) => {
    const { file, mime } = await findPhoto(member, params);
    if (!(await hasPhoto(file))) throw new Problem('not_found');
    return reply
      .type(mime)
      .header('content-length', (await fs.promises.stat(file)).size)
      .send(fs.createReadStream(file));
  });

  await app.register(async (uploads) => {
    uploads.removeAllContentTypeParsers();
    uploads.addContentTypeParser('*', (request, stream, done) => done(null));
    uploads.post('/photos', forMembers, async ({ member, query, headers, raw }) => {
      if (headers['content-length'] > SYNC_LIMITS.photoBytes) throw new Problem('too_large');
      const { file, hash } = await findPhoto(member, query);
      await storePhoto(file, raw);
      return { hash };
    });
  });
};

export default photoRoutes;
