import { crc32, deflateSync } from 'node:zlib';
import Database from 'better-sqlite3';
import { xOf, yOf } from '../../rules/mercator.js';
import { HOME } from './shapes.js';

const chunk = (type, data) => {
  const body = Buffer.concat([Buffer.from(type), data]);
  const framed = Buffer.concat([Buffer.alloc(4), body, Buffer.alloc(4)]);
  framed.writeUInt32BE(data.length);
  framed.writeUInt32BE(crc32(body), framed.length - 4);
  return framed;
};

/** A PNG of one pixel, whose colour says which tile it is. */
export const tileAt = (x, y) =>
  Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    chunk('IHDR', Buffer.from([0, 0, 0, 1, 0, 0, 0, 1, 8, 2, 0, 0, 0])),
    chunk('IDAT', deflateSync(Buffer.from([0, x % 256, y % 256, 60]))),
    chunk('IEND', Buffer.alloc(0)),
  ]);

/** The zoom level, column and row of the tile that holds HOME. */
export const HOME_TILE = [
  15,
  ...[xOf(HOME[0]), yOf(HOME[1])].map((at) => Math.floor(at * 2 ** 15)),
];

/** The bytes of an MBTiles file that reaches `reach` tiles each way from HOME. */
export const mbtiles = (reach, draw = tileAt) => {
  const [z, column, row] = HOME_TILE;
  const db = new Database(':memory:');
  db.exec('CREATE TABLE tiles (zoom_level, tile_column, tile_row, tile_data)');
  const insert = db.prepare('INSERT INTO tiles VALUES (?, ?, ?, ?)');
  for (let x = column - reach; x <= column + reach; x += 1) {
    for (let y = row - reach; y <= row + reach; y += 1)
      insert.run(z, x, 2 ** z - 1 - y, draw(x, y));
  }
  return db.serialize();
};
