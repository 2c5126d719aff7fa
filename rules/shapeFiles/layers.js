import Problem from '../problem.js';
import { readGeoJson } from './geojson.js';
import { checkFeatureCount } from './limits.js';
import stepWithin from './stepWithin.js';
import { decodeText, knownEncoding } from './text.js';

const READ_FROM_ARCHIVES = /\.(shp|dbf|prj|cpg|kml|geojson|json)$/i;
const JSON_START = /^(?:[[{]|\/[/*]|```(?:geo)?json)/i;
const OTHER_KINDS = [
  ['SQLite format', 'GeoPackage'],
  ['%PDF', 'PDF'],
  ['Rar!', 'RAR'],
  ['7z', '7-Zip'],
  ['\x1f\x8b', 'gzip'],
  ['\x89PNG', 'PNG'],
  ['\xff\xd8', 'JPEG'],
  ['II*', 'TIFF'],
];

const startOf = (bytes) => String.fromCharCode(...bytes.subarray(0, 200));

const statedEncoding = (start) => {
  if (start[1] === '\0') return 'utf-16le';
  // A declaration that can be read as single bytes is not in UTF-16, whatever it says.
  const declared = /^\s*<\?xml[^>]*encoding=["'](?!utf)([\w-]+)/i.exec(start)?.[1];
  return declared && knownEncoding(declared);
};

// A file is known by what is in it: phones and mail programs rename them.
const readDocument = async (bytes, { encoding, step }) => {
  const start = startOf(bytes);
  if (start.startsWith('\0\0\x27\x0a')) throw new Problem('import_bare_shapefile');
  const other = OTHER_KINDS.find(([mark]) => start.startsWith(mark));
  if (other) throw new Problem('import_wrong_kind', { kind: other[1] });
  const text = decodeText(bytes, encoding ?? statedEncoding(start)).trim();
  if (!text) throw new Problem('import_empty_file');
  if (JSON_START.test(text)) return readGeoJson(text);
  if (text[0] !== '<') throw new Problem('import_unknown_kind');
  const { readKml } = await import('./kml.js');
  return readKml(text, step);
};

const readEntry = async (path, files, options) => {
  if (!/\.shp$/i.test(path)) return readDocument(files.get(path.toLowerCase()), options);
  const [shp, dbf, prj, cpg] = ['shp', 'dbf', 'prj', 'cpg'].map((extension) =>
    files.get(`${path.slice(0, -3).toLowerCase()}${extension}`),
  );
  const { readShapefile } = await import('./shapefile.js');
  return readShapefile({ name: path, shp, dbf, prj, cpg }, options);
};

// Every KML file in a KMZ is read once, so links between them need no following and cannot loop.
const readArchive = async (bytes, { encoding, step }) => {
  const { unpack } = await import('./archive.js');
  const archive = await unpack(bytes, READ_FROM_ARCHIVES, stepWithin(step, 0, 0.4));
  const files = new Map([...archive.files].map(([name, content]) => [name.toLowerCase(), content]));
  const named = (pattern) => [...archive.files.keys()].filter((name) => pattern.test(name));
  // Beside shapes, a .json file is only a description of the export.
  const paths = [named(/\.(shp|kml|geojson)$/i), named(/\.json$/i)].find(({ length }) => length);
  if (!paths) {
    const nested = archive.names.some((name) => /\.(zip|kmz)$/i.test(name));
    throw new Problem(nested ? 'import_nested_archive' : 'import_nothing_in_archive');
  }
  const layers = [];
  let count = 0;
  for (const [i, path] of paths.entries()) {
    const share = stepWithin(stepWithin(step, 0.4, 1), i / paths.length, (i + 1) / paths.length);
    const layer = await readEntry(path, files, { encoding, step: share });
    layers.push({ ...layer, path });
    count += layer.features.length;
    checkFeatureCount(count);
    await share(1);
  }
  return layers;
};

/**
 * Reads a file into layers of `{ features, system, links, path }`, with coordinates as written.
 * `system` is the coordinate system that the layer states, if any.
 */
export const readLayers = async (bytes, options) =>
  startOf(bytes).startsWith('PK')
    ? readArchive(bytes, options)
    : [await readDocument(bytes, options)];
