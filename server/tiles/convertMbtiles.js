// node convertMbtiles.js SOURCE TARGET: rewrites MBTiles as PMTiles version 3, a tile at a time.
// It runs as a process of its own, so that no uploaded database can stall the server.
import fs from 'node:fs';
import { gzipSync } from 'node:zlib';
import Database from 'better-sqlite3';
import { Compression, TileType, zxyToTileId } from 'pmtiles';
import { positionAt } from '../../rules/mercator.js';
import { PACK_LIMITS } from '../../rules/tables/imagery.js';

// The header and the root directory must lie within the file's first 16 KB.
const [HEADER, FRONT, LEAF] = [127, 16384, 4096];

const typeOf = (tile) => {
  if (tile.toString('latin1', 1, 4) === 'PNG') return TileType.Png;
  if (tile[0] === 0xff && tile[1] === 0xd8) return TileType.Jpeg;
  return tile.toString('latin1', 8, 12) === 'WEBP' ? TileType.Webp : TileType.Unknown;
};

const directoryOf = (entries) => {
  const bytes = [];
  const put = (number) => {
    let rest = number;
    for (; rest >= 128; rest = Math.floor(rest / 128)) bytes.push(128 + (rest % 128));
    bytes.push(rest);
  };
  put(entries.length);
  entries.forEach(({ id }, i) => put(id - (entries[i - 1]?.id ?? 0)));
  entries.forEach(({ run }) => put(run));
  entries.forEach(({ length }) => put(length));
  entries.forEach(({ offset }) => put(offset + 1));
  return gzipSync(Buffer.from(bytes));
};

const [source, target] = process.argv.slice(2);
const db = new Database(source, { readonly: true });
db.pragma('trusted_schema = OFF');
const file = fs.openSync(target, 'w');
let end = FRONT;
const append = (bytes) => {
  const start = end;
  end += fs.writeSync(file, bytes, 0, bytes.length, start);
  return start;
};

const entries = [];
const extents = new Map();
let type;
const tiles = db.prepare('SELECT zoom_level, tile_column, tile_row, tile_data FROM tiles').raw();
for (const [z, x, row, data] of tiles.iterate()) {
  if (!data?.length) continue;
  if (entries.length === PACK_LIMITS.tiles || end > PACK_LIMITS.bytes)
    throw new Error('pack_too_large');
  // MBTiles counts rows from the south.
  const y = 2 ** z - 1 - row;
  type ??= typeOf(data);
  entries.push({
    id: zxyToTileId(z, x, y),
    run: 1,
    length: data.length,
    offset: append(data) - FRONT,
  });
  const [x0, y0, x1, y1] = extents.get(z) ?? [x, y, x, y];
  extents.set(z, [Math.min(x0, x), Math.min(y0, y), Math.max(x1, x), Math.max(y1, y)]);
}
entries.sort((a, b) => a.id - b.id);

const leavesAt = end;
const leaves = [];
for (let i = 0; i < entries.length; i += LEAF) {
  const leaf = directoryOf(entries.slice(i, i + LEAF));
  leaves.push({ id: entries[i].id, run: 0, length: leaf.length, offset: append(leaf) - leavesAt });
}
const [root, metadata] = [directoryOf(leaves), gzipSync('{}')];
const metadataAt = append(metadata);

const [minZoom, maxZoom] = [Math.min(...extents.keys()), Math.max(...extents.keys())];
const [x0, y0, x1, y1] = extents.get(maxZoom);
const corner = (x, y) => positionAt(x / 2 ** maxZoom, y / 2 ** maxZoom);
const header = Buffer.alloc(HEADER);
header.write('PMTiles\x03', 'latin1');
[
  [HEADER, root.length],
  [metadataAt, metadata.length],
  [leavesAt, metadataAt - leavesAt],
  [FRONT, leavesAt - FRONT],
  [entries.length, entries.length, entries.length],
]
  .flat()
  .forEach((value, i) => header.writeBigUInt64LE(BigInt(value), 8 + 8 * i));
header.set([0, Compression.Gzip, Compression.None, type, minZoom, maxZoom], 96);
[...corner(x0, y1 + 1), ...corner(x1 + 1, y0)].forEach((degrees, i) =>
  header.writeInt32LE(Math.round(degrees * 1e7), 102 + 4 * i),
);
fs.writeSync(file, Buffer.concat([header, root]), 0, HEADER + root.length, 0);
fs.fsyncSync(file);
