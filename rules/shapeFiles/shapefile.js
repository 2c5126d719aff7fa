import moment from 'moment';
import { parseDbf, parseShp } from 'shpjs';
import { fromParts, partsOf } from '../geometry/parts.js';
import { nestRings } from '../geometry/tidyRings.js';
import Problem from '../problem.js';
import { checkFeatureCount } from './limits.js';
import { plainProperties } from './properties.js';
import stepWithin from './stepWithin.js';
import { decodeText, knownEncoding } from './text.js';

const HEADER = 100;
const PIECE = 128 * 1024;
const ROWS_AT_ONCE = 50;
const SHAPE_TYPE_AT = 32;
const POLYGON_TYPES = [5, 15, 25];
const POLYLINE = 3;
const MULTIPATCH = 31;
const DELETED_MARK = 0x2a;

// A table states its encoding as a Windows code page: in its .cpg, or as a byte of its header.
const CODE_PAGES = {
  65001: 'utf-8',
  866: 'ibm866',
  932: 'shift_jis',
  936: 'gbk',
  949: 'euc-kr',
  950: 'big5',
};
const HEADER_PAGES = {
  0x03: '1252',
  0x57: '1252',
  0x58: '1252',
  0x59: '1252',
  0xc8: '1250',
  0xc9: '1251',
  0xca: '1254',
  0xcb: '1253',
  0xcc: '1257',
  0x26: '866',
  0x65: '866',
  0x13: '932',
  0x4d: '936',
  0x4e: '949',
  0x4f: '950',
  0x50: '874',
};

const encodingOf = (dbf, cpg) => {
  const written = cpg ? decodeText(cpg).trim() : '';
  const driver = written ? /^LDID\/(\d+)/i.exec(written)?.[1] : dbf[29];
  const page = (HEADER_PAGES[driver] ?? written).replace(/^(ANSI|OEM|CP|WIN(DOWS)?)\W*(?=\d)/i, '');
  return knownEncoding(
    CODE_PAGES[page] ??
      page.replace(/^((ISO\s*)?8859-?|2859)/i, 'iso-8859-').replace(/^\d+$/, 'windows-$&'),
  );
};

const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

const joined = (head, body) => {
  const bytes = new Uint8Array(head.length + body.length);
  bytes.set(head);
  bytes.set(body, head.length);
  return bytes;
};

// The records in pieces of about PIECE bytes. shpjs stops without a word at one that is cut short.
const piecesOf = (shp) => {
  const view = viewOf(shp);
  if (view.getUint32(0) !== 9994) throw new RangeError('not a shapefile');
  const end = view.getUint32(24) * 2;
  const pieces = [];
  let [from, at, count] = [HEADER, HEADER, 0];
  while (at < end) {
    at += 8 + view.getUint32(at + 4) * 2;
    count += 1;
    checkFeatureCount(count);
    if (at > shp.length) throw new RangeError('cut short');
    if (at - from < PIECE && at < end) continue;
    pieces.push(shp.subarray(from, at));
    from = at;
  }
  return pieces;
};

// shpjs sorts a polygon's rings by their boxes and drops those that it cannot place, so it is asked
// for the same record as a polyline. A shapefile winds its rings the other way from GeoJSON.
const readGeometries = async (shp, step) => {
  const pieces = piecesOf(shp);
  const header = Uint8Array.from(shp.subarray(0, HEADER));
  if (header[SHAPE_TYPE_AT] === MULTIPATCH)
    throw new Problem('import_wrong_kind', { kind: 'MultiPatch' });
  const isPolygon = POLYGON_TYPES.includes(header[SHAPE_TYPE_AT]);
  if (isPolygon) header[SHAPE_TYPE_AT] = POLYLINE;
  const nested = (rings) =>
    fromParts('polygon', nestRings(partsOf(rings).map((ring) => ring.reverse())));
  const geometries = [];
  for (const [i, piece] of pieces.entries()) {
    await step(i / pieces.length);
    for (const geometry of parseShp(joined(header, piece)))
      geometries.push(geometry && isPolygon ? nested(geometry) : geometry);
  }
  return geometries;
};

const dayOf = (date) => (Number.isNaN(date.getTime()) ? null : moment(date).format('YYYY-MM-DD'));

const propertiesOf = (row) =>
  plainProperties(
    Object.entries(row).map(([key, value]) => [key, value instanceof Date ? dayOf(value) : value]),
  );

// Null for a row that was deleted but left in the file.
const readRows = async (dbf, encoding, step) => {
  const view = viewOf(dbf);
  const [count, start, length] = [
    view.getUint32(4, true),
    view.getUint16(8, true),
    view.getUint16(10, true),
  ];
  if (start + count * length > dbf.length) throw new RangeError('cut short');
  checkFeatureCount(count);
  // shpjs expects the rows straight after the column list, where some writers leave a gap.
  let columnsEnd = 32;
  while (columnsEnd < start && dbf[columnsEnd] !== 0x0d) columnsEnd += 32;
  const header = Uint8Array.from(dbf.subarray(0, columnsEnd + 1));
  const rows = [];
  while (rows.length < count) {
    await step(rows.length / count);
    const some = Math.min(ROWS_AT_ONCE, count - rows.length);
    const body = dbf.subarray(start + rows.length * length).subarray(0, some * length);
    viewOf(header).setUint32(4, some, true);
    parseDbf(joined(header, body), encoding).forEach((row, i) =>
      rows.push(body[i * length] === DELETED_MARK ? null : propertiesOf(row)),
    );
  }
  return rows;
};

/** Reads the bytes of a shapefile's parts into one layer, a piece at a time. Only `shp` is needed. */
export const readShapefile = async ({ name, shp, dbf, prj, cpg }, { encoding, step }) => {
  try {
    const geometries = await readGeometries(shp, stepWithin(step, 0, 0.5));
    const rows = dbf
      ? await readRows(dbf, encoding ?? encodingOf(dbf, cpg), stepWithin(step, 0.5, 1))
      : geometries.map(() => ({}));
    if (rows.length !== geometries.length) throw new RangeError('the parts disagree');
    const features = geometries.map((geometry, i) => ({ geometry, properties: rows[i] }));
    return {
      features: features.filter(({ properties }) => properties),
      system: (prj && decodeText(prj).trim()) || null,
    };
  } catch (error) {
    throw error instanceof Problem ? error : new Problem('import_bad_shapefile', { name });
  }
};
