import assert from 'node:assert/strict';
import { test } from 'node:test';
import { guessColumns, nameOf } from '../../rules/shapeFiles/columns.js';
import { drawnOutline } from '../../rules/shapeFiles/preview.js';
import { readShapeFile } from '../../rules/shapeFiles/read.js';
import {
  feature,
  geojson,
  kml,
  kmlPolygon,
  placemark,
  shapefile,
  square,
  THREE_AND_A_BROKEN,
  UTM_15_PRJ,
  UTM_SQUARE,
  zip,
} from '../support/shapeFiles.js';
import { assertNear } from '../support/shapes.js';

const read = (content, options) => readShapeFile(new Uint8Array(Buffer.from(content)), options);
const namesOf = (file, list = file.shapes) =>
  list.map((shape) => nameOf(shape, guessColumns(file.columns).name, 'file.kml'));
const FIELD = kmlPolygon(square(0, 0));
// UTM shrinks lengths by 0.9996 on its central meridian.
const UTM_HA = 4 / 0.9996 ** 2;

test('an empty MultiGeometry and a bad vertex are listed by name with their reasons', async () => {
  const bad = FIELD.replace('-93.596,42 ', '-93.596,4x2 ');
  const file = await read(
    kml(
      ...['A', 'B', 'C'].map((name) => placemark(name, FIELD)),
      placemark('Empty', '<MultiGeometry/>'),
      placemark('Bad', bad),
    ),
  );
  assert.deepEqual(namesOf(file), ['A', 'B', 'C']);
  assert.deepEqual(namesOf(file, file.skipped), ['Empty', 'Bad']);
  assert.deepEqual(
    file.skipped.map(({ fault }) => fault.kind),
    ['empty', 'bad_position'],
  );
});

test('styles and icons are passed over; folders, data and an HTML table become text', async () => {
  const style =
    '<Style><IconStyle><Icon><href>https://example.org/pin.png</href></Icon></IconStyle></Style>';
  const about =
    '<description><![CDATA[<b>Wet</b><table><tr><td>Crop</td><td>Oats</td></tr></table>]]></description><ExtendedData><Data name="code"><value>007</value></Data></ExtendedData>';
  const { shapes } = await read(
    kml(
      `<Folder><name>Home</name>${style}${placemark('A &amp; B', style + about + FIELD)}</Folder>`,
    ),
  );
  assert.deepEqual(shapes[0].properties, {
    name: 'A & B',
    Crop: 'Oats',
    description: 'Wet',
    code: '007',
  });
  assert.deepEqual(shapes[0].folders, ['Home']);
});

test('KML reads the same however it was saved', async () => {
  const plain = kml(placemark('Peña', FIELD));
  const { shapes } = await read(plain);
  for (const variant of [
    `\ufeff${plain}`,
    Buffer.from(`\ufeff${plain}`, 'utf16le'),
    Buffer.from(`<?xml version="1.0" encoding="ISO-8859-1"?>${plain}`, 'latin1'),
    plain.replace(/<(\/?)(\w)/g, '<$1kml:$2'),
    Buffer.from(plain, 'utf16le'),
    plain.replaceAll(',', ', '),
    plain.replace(/(\d) -/g, '$1, -'),
    plain.replace(/(\d) -/g, '$1,0&#10;-'),
    zip({ 'doc.kml': plain, 'empty.kml': '' }),
    zip({
      'doc.kml': kml('<NetworkLink><Link><href>a/b.kml</href></Link></NetworkLink>'),
      'a/b.kml': plain,
    }),
  ])
    assert.deepEqual((await read(variant)).shapes, shapes);
});

test('GeoJSON reads the same with the slips that programs and people make', async () => {
  const plain = geojson([feature({ name: 'NaN, } // "x"', yield: null }, [square(0, 0)])]);
  const geometriesOf = async (text) =>
    (await read(text)).shapes.map(({ properties, geometry }) => [properties, geometry.text]);
  for (const variant of [
    plain.replace('null', 'NaN'),
    plain.replace('null', '-Infinity,'),
    plain.replace(']]]', '],]]'),
    `// Exported\n${plain.replace('[[[', '[[/* start */[')}`,
    `\`\`\`json\n${plain}\n\`\`\``,
  ])
    assert.deepEqual(await geometriesOf(variant), await geometriesOf(plain));
  const { skipped } = await read(plain.replace('42.004', 'NaN'));
  assert.equal(skipped[0].fault.kind, 'bad_position');
});

test('a table is read in the encoding that it states, and letters that look wrong are pointed out', async () => {
  const readWith = (name, cpg) =>
    read(zip({ ...shapefile(name, [square(0, 0)]), 'field.cpg': cpg }));
  for (const cpg of ['', 'Windows 1252', 'LDID/87', '28591'])
    assert.deepEqual(namesOf(await readWith('Rübe', cpg)), ['Rübe']);
  assert.equal((await readWith('Beet', 'System')).garbled, false);
  assert.equal((await readWith('Rübe', 'System')).garbled, true);
  assert.equal((await readWith('RÃ¼be', '')).garbled, true);
});

test('metres are placed by a crs member, a .prj or the user, and never read as degrees', async () => {
  const features = [feature({}, [UTM_SQUARE])];
  const parts = shapefile('Rübe', [UTM_SQUARE]);
  const files = await Promise.all([
    read(
      geojson(features, {
        crs: { type: 'name', properties: { name: 'urn:ogc:def:crs:EPSG::26915' } },
      }),
    ),
    read(zip({ ...parts, 'FIELD.PRJ': UTM_15_PRJ })),
    read(zip(parts), { system: '32615' }),
  ]);
  for (const { shapes } of files) {
    assertNear(shapes[0].size.areaHa, UTM_HA);
    assertNear(shapes[0].size.west, -93, 1e-9);
  }
  assert.deepEqual(namesOf(files[1]), ['Rübe']);
  await assert.rejects(read(geojson(features)), { code: 'import_system_missing' });
  await assert.rejects(read(THREE_AND_A_BROKEN, { system: '32615' }), {
    code: 'import_system_wrong',
  });
  const unknownDatum = UTM_15_PRJ.replace(
    '"D_WGS_1984",SPHEROID["WGS_1984",6378137.0',
    '"D_Local",SPHEROID["Local",6378388.0',
  );
  await assert.rejects(read(zip({ ...parts, 'field.prj': unknownDatum })), {
    code: 'import_system_unknown',
  });
});

test('a bad file names its cause', async () => {
  const parts = shapefile('A', [square(0, 0)]);
  const point = feature({}, [1, 1], 'Point');
  for (const [code, content] of [
    ['empty_file', ''],
    ['cut_short', THREE_AND_A_BROKEN.slice(0, -30)],
    ['cut_short', kml(placemark('A', FIELD)).slice(0, -20)],
    ['bad_json', THREE_AND_A_BROKEN.replace('42.004]', '42.0.4]')],
    ['wrong_kind', '<gpx></gpx>'],
    ['not_geojson', '{"a":1}'],
    ['no_features', geojson([])],
    ['swapped', geojson([feature({}, [42, -93.6], 'Point')])],
    ['bare_shapefile', parts['field.shp']],
    ['bad_shapefile', zip({ ...parts, 'field.shp': parts['field.shp'].subarray(0, -8) })],
    ['bad_archive', zip(parts).subarray(0, -40)],
    [
      'archive_method',
      zip(parts).map((byte, i, all) => (all[i - 8] === 1 && all[i - 9] === 0x4b ? 12 : byte)),
    ],
    ['too_large', Buffer.alloc(10 * 2 ** 20 + 1)],
    ['too_many', geojson(Array(5001).fill(point))],
    ['too_deep', kml('<Folder>'.repeat(100))],
    ['unpacks_large', zip({ 'doc.kml': new Uint8Array(41 * 2 ** 20) })],
  ])
    await assert.rejects(read(content), { code: `import_${code}` });
});

test("a small file's outlines are whole, and a large one's are thinned to closed rings", async () => {
  const geometries = [
    ['Polygon', [square(0, 0), square(1, 1, 1).reverse()]],
    ['MultiPolygon', [[square(0, 0)], [square(9, 0)]]],
    ['LineString', square(0, 0).slice(1)],
    ['MultiLineString', [square(0, 0).slice(1), square(9, 0).slice(1)]],
    ['Point', square(0, 0)[0]],
  ];
  const small = await read(geojson(geometries.map(([type, list]) => feature({}, list, type))));
  assert.deepEqual(
    small.shapes.map(({ outline }) => drawnOutline(outline)),
    geometries.map(([type, coordinates]) => ({ type, coordinates })),
  );

  const corners = Array.from({ length: 1001 }, (_, i) => (i % 1000) * (Math.PI / 500));
  const ring = corners.map((angle) => [Math.cos(angle) / 100, Math.sin(angle) / 100]);
  const large = await read(geojson(Array(100).fill(feature({}, [ring]))));
  const [thinned] = drawnOutline(large.shapes[0].outline).coordinates;
  assert.deepEqual(thinned, [...ring.filter((_, i) => i % 3 === 0), ring[0]]);
});
