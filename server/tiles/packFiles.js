import { execFile } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { bytesToHeader, TileType } from 'pmtiles';
import Problem from '../../rules/problem.js';
import { PACK_LIMITS } from '../../rules/tables/imagery.js';

const CONVERTER = fileURLToPath(new URL('convertMbtiles.js', import.meta.url));
const RASTER = [TileType.Png, TileType.Jpeg, TileType.Webp];
const ABANDONED_MS = 3_600_000;

/** Where an organisation's pack lies. Both ids must be known to be UUIDs. */
export const packPath = (dataDir, orgId, id) => path.join(dataDir, 'tiles', orgId, `${id}.pmtiles`);

async function* withinLimit(chunks) {
  let bytes = 0;
  for await (const chunk of chunks) {
    bytes += chunk.length;
    if (bytes > PACK_LIMITS.bytes) throw new Problem('pack_too_large');
    yield chunk;
  }
}

const readFront = async (file) => {
  const handle = await fs.promises.open(file);
  const front = Buffer.alloc(127);
  await handle.read(front, 0, front.length, 0).finally(() => handle.close());
  return front;
};

const convert = (source, target) =>
  promisify(execFile)(process.execPath, [CONVERTER, source, target], { timeout: 600_000 }).catch(
    ({ stderr = '' }) => {
      if (stderr.includes('ENOSPC')) throw new Problem('disk_full');
      throw new Problem(
        stderr.includes('Error: pack_too_large') ? 'pack_too_large' : 'pack_unreadable',
      );
    },
  );

const describe = async (file) => {
  const front = await readFront(file);
  if (front.toString('latin1', 0, 8) !== 'PMTiles\x03') throw new Problem('pack_unreadable');
  const header = bytesToHeader(new Uint8Array(front).buffer);
  if (!RASTER.includes(header.tileType)) throw new Problem('pack_not_raster');
  const { size: bytes } = await fs.promises.stat(file);
  const { minZoom, maxZoom, minLon, minLat, maxLon, maxLat } = header;
  const whole = header.tileDataOffset + header.tileDataLength <= bytes;
  if (!whole || minZoom > maxZoom || minLon >= maxLon || minLat >= maxLat) {
    throw new Problem('pack_unreadable');
  }
  return { bytes, minZoom, maxZoom, bounds: [minLon, minLat, maxLon, maxLat] };
};

// What uploads left when the server was killed. One still under way was written to more recently.
const removeAbandoned = async (folder) => {
  for (const name of await fs.promises.readdir(folder)) {
    const file = path.join(folder, name);
    const stats = name.includes('.part') && (await fs.promises.stat(file).catch(() => null));
    if (stats && Date.now() - stats.mtimeMs > ABANDONED_MS)
      await fs.promises.rm(file, { force: true });
  }
};

/** Streams an upload to `file` as PMTiles, and gives its size, zoom levels and bounds. */
export const storePack = async (file, stream) => {
  const [received, converted] = [`${file}.in.part`, `${file}.part`];
  await fs.promises.mkdir(path.dirname(file), { recursive: true });
  await removeAbandoned(path.dirname(file));
  try {
    await pipeline(stream, withinLimit, fs.createWriteStream(received, { flush: true })).catch(
      (error) => {
        // A cancelled upload is no fault of the server's.
        throw error.code === 'ECONNRESET' ? new Problem('pack_unreadable') : error;
      },
    );
    const isDatabase = (await readFront(received)).toString('latin1', 0, 6) === 'SQLite';
    if (isDatabase) await convert(received, converted);
    const ready = isDatabase ? converted : received;
    const facts = await describe(ready);
    await fs.promises.rename(ready, file);
    return facts;
  } finally {
    const leftovers = [converted, ...['', '-wal', '-shm'].map((suffix) => received + suffix)];
    await Promise.all(leftovers.map((name) => fs.promises.rm(name, { force: true })));
  }
};
