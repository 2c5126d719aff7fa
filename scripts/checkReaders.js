// Bundles the file readers with Metro, runs them without what Hermes lacks, and compares what they
// read with what Node reads. `node scripts/checkReaders.js [FILE...]` tries those files too.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';
import { readShapeFile } from '../rules/shapeFiles/read.js';
import * as made from '../test/support/shapeFiles.js';
import { ROOT, run } from './run.js';

const bundle = path.join(ROOT, 'dist/readers.bundle');
fs.mkdirSync(path.dirname(bundle), { recursive: true });
run(
  'node',
  [
    'node_modules/react-native/cli.js',
    'bundle',
    '--platform=android',
    '--dev=false',
    '--minify=false',
    '--entry-file=scripts/readersEntry.js',
    `--bundle-output=${bundle}`,
  ],
  { stdio: ['ignore', 'pipe', 'inherit'] },
);

// A new context has the language alone: no TextDecoder, DOMParser, crypto, Buffer or URL.
const phone = vm.createContext({ TextEncoder, atob, btoa, setTimeout, console: { ...console } });
vm.runInContext(
  `for (const method of ['toSorted', 'toReversed', 'toSpliced']) delete Array.prototype[method];
   delete Object.groupBy; delete Map.groupBy; delete globalThis.WebAssembly;
   globalThis.HermesInternal = {};`,
  phone,
);
vm.runInContext(fs.readFileSync(bundle, 'utf8'), phone);

const kml = made.kml(made.placemark('Peña &amp; río', made.kmlPolygon(made.square(0, 0))));
const files = [
  ['GeoJSON', made.THREE_AND_A_BROKEN],
  ['GeoJSON in metres', made.geojson([made.feature({}, [made.UTM_SQUARE])], { crs: 'EPSG:26915' })],
  ['KML', kml],
  ['KML in UTF-16', Buffer.from(`\ufeff${kml}`, 'utf16le')],
  ['KMZ', made.zip({ 'doc.kml': kml })],
  [
    'shapefile',
    made.zip({ ...made.shapefile('Rübe', [made.UTM_SQUARE]), 'field.prj': made.UTM_15_PRJ }),
  ],
  ...process.argv.slice(2).map((file) => [file, fs.readFileSync(file)]),
];
for (const [name, content] of files) {
  const bytes = new Uint8Array(Buffer.from(content));
  const expected = JSON.stringify(await readShapeFile(bytes));
  assert.ok((await phone.readAsJson(bytes)) === expected, `${name} reads differently on a phone`);
}
console.log(`readers: ${files.length} files read the same in the Metro bundle`);
