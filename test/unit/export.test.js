import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';
import { readShapeFile, totalsOf } from '../../rules/shapeFiles/read.js';
import { setLanguage } from '../../src/i18n/i18n.js';
import { readDashboard } from '../../src/models/dashboard.js';
import { countRecords } from '../../src/models/recordCounts.js';
import { listSeasons } from '../../src/models/seasons.js';
import { saveEquipment } from '../../src/services/equipment.js';
import { writeCsv } from '../../src/services/export/csv.js';
import { writeGeoJson } from '../../src/services/export/geoJson.js';
import { readSummary } from '../../src/services/export/summary.js';
import { summaryBody } from '../../src/services/export/summaryPage.js';
import { deleteRecord, saveDraft } from '../../src/services/records.js';
import { publishTemplate } from '../../src/services/templates.js';
import { setStation } from '../../src/services/weather.js';
import { saveTimeEntry, saveWorkOrder, setWorkStatus } from '../../src/services/work.js';
import { field, group, number, q } from '../support/formFields.js';
import localWorkspace from '../support/localWorkspace.js';
import scoutedFarm from '../support/scoutedFarm.js';

const open = async () => {
  const workspace = await localWorkspace();
  return { workspace, ...(await scoutedFarm(workspace)) };
};
const textOf = async (writeTo, workspace, filter, options) => {
  const parts = [];
  await writeTo(workspace, {
    filter,
    unitSystem: 'metric',
    write: (text) => parts.push(text),
    ...options,
  });
  return parts.join('');
};
const rowsOf = (csv) => Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
const pick = (rows, ...headings) => rows.map((row) => headings.map((heading) => row[heading]));

test('every answer of versions 1 and 2 is under the right heading, with a version column', async () => {
  const { workspace, north, scouting, submit } = await open();
  const second = await publishTemplate(workspace, {
    id: scouting.templateId,
    name: 'Scouting',
    category: 'scouting',
    fields: [
      field('added', 'text', { label: 'Pest' }),
      number('height', 'in', { label: 'Crop height' }),
    ],
  });
  await submit(second, north, { added: 'Weevil', height: q(0, 'in') });
  const rows = rowsOf(
    await textOf(writeCsv, workspace, { assetId: north.id, templateId: scouting.templateId }),
  );
  assert.deepEqual(pick(rows, 'Version', 'Pest', 'Crop height', 'Crop height (unit)', 'Pest (2)'), [
    ['1', '', '12.5', 'cm', 'Aphid'],
    ['1', '', '', '', 'Slug'],
    ['2', 'Weevil', '0', 'in', ''],
  ]);
});

test('accents, CJK, commas, quotes and line breaks survive, a row to a record, and no text is a formula', async () => {
  const { workspace, north, scouting, submit } = await open();
  const typed = ['a, "b";\nc', '=1+1\nx', '@SUM(A1)', '-2+3', '+1'];
  for (const [i, pest] of typed.entries()) {
    await submit(
      scouting,
      north,
      { pest, height: q(-1.5, 'cm') },
      { capturedAt: `2026-06-0${i + 1}T10:00:00.000Z` },
    );
  }
  const filter = { assetId: north.id, templateId: scouting.templateId };
  for (const [decimalComma, height] of [
    [false, '-1.5'],
    [true, '-1,5'],
  ]) {
    const csv = await textOf(writeCsv, workspace, filter, { decimalComma });
    assert.ok(csv.startsWith(`\uFEFFRecorded${decimalComma ? ';' : ','}Form`));
    assert.deepEqual(
      pick(rowsOf(csv).slice(2), 'Asset', 'Farm', 'Pest', 'Height', 'Height (unit)'),
      typed.map((pest, i) => ['Peña 北', 'Home farm', i ? `'${pest}` : pest, height, 'cm']),
    );
  }
});

test('each row of a repeating group has its own columns, and ids are written as names', async () => {
  const { workspace, south, submit } = await open();
  const machine = await saveEquipment(workspace, { name: 'Sprayer 2' });
  const mix = await publishTemplate(workspace, {
    name: 'Mix',
    category: 'chemical',
    fields: [
      field('rig', 'equipment'),
      group('tank', [field('name', 'text'), number('rate', 'L/ha')], { itemLabel: 'Product' }),
    ],
  });
  await submit(mix, south, {
    rig: machine.id,
    tank: [{ name: 'One' }, { name: 'Two', rate: q(0.5, 'L/ha') }],
  });
  const rows = rowsOf(await textOf(writeCsv, workspace, { assetId: south.id }));
  assert.deepEqual(
    pick(
      rows,
      'Scouting: Pest',
      'Mix: rig',
      'Mix: Product 1: name',
      'Mix: Product 2: rate',
      'Mix: Product 2: rate (unit)',
    ),
    [
      ['Mite', '', '', '', ''],
      ['', 'Sprayer 2', 'One', '0.5', 'L/ha'],
    ],
  );
});

test('a long export is written a page at a time, with no record lost or repeated', async () => {
  const { workspace, north, spray, submit } = await open();
  const { id, ...model } = await submit(spray, north, { product: 'Same instant' });
  await workspace.write((tx) => tx.save('records', Array(1200).fill(model)));
  const parts = [];
  await writeCsv(workspace, {
    filter: {},
    unitSystem: 'imperial',
    write: (text) => parts.push(text),
  });
  const ids = new Set(rowsOf(parts.join('')).map((row) => row['Record ID']));
  assert.deepEqual([parts.length, ids.size, ids.has(id)], [4, 1205, true]);
});

test('in any language, a record’s farm and field are in the columns of a shape’s', async (t) => {
  const { workspace } = await open();
  setLanguage('es');
  t.after(() => setLanguage('en'));
  const { features } = JSON.parse(await textOf(writeGeoJson, workspace, {}));
  assert.ok(
    features.every(({ properties: { farm, field: name } }) => farm === 'Home farm' && name),
  );
});

test('GeoJSON has the shapes with their stored areas, and a feature for each record', async () => {
  const { workspace, north, south } = await open();
  const { features } = JSON.parse(await textOf(writeGeoJson, workspace, {}));
  assert.deepEqual(
    features.map(({ geometry }) => geometry?.type),
    ['Polygon', 'Polygon', 'Point', 'Point', 'Point', undefined],
  );
  assert.deepEqual(
    [features[0].geometry, features[0].properties.areaHa],
    [north.geometry, north.areaHa],
  );
  assert.deepEqual(features[2].geometry.coordinates, [-92.999, 42.001]);
  assert.deepEqual(pick([features[2].properties], 'field', 'farm', 'Scouting: Height'), [
    ['Peña 北', 'Home farm', 12.5],
  ]);
  const shapes = JSON.parse(
    await textOf(writeGeoJson, workspace, { assetId: south.id }, { withRecords: false }),
  );
  assert.deepEqual(
    shapes.features.map(({ properties }) => properties.name),
    ['South'],
  );
});

test('exported shapes import again with the same area', async () => {
  const { workspace, north, south } = await open();
  const text = await textOf(writeGeoJson, workspace, {}, { withRecords: false });
  const { shapes, skipped } = await readShapeFile(Buffer.from(text), {});
  assert.deepEqual([shapes.length, skipped], [2, []]);
  assert.ok(Math.abs(totalsOf(shapes).areaHa - north.areaHa - south.areaHa) < 1e-6);
});

test('the PDF summary keeps typed markup as text', async () => {
  const { workspace, north, scouting, submit } = await open();
  await submit(scouting, north, { pest: '<img src=x> & co' }, { notes: '</table>' });
  const body = summaryBody(await readSummary(workspace, { assetId: north.id }));
  assert.match(body, /&lt;img src=x&gt; &amp; co.*&lt;\/table&gt;/s);
  assert.doesNotMatch(body, /<img|Mite/);
});

test('a PDF summary that lists only some records says so, and its totals cover them all', async () => {
  const { workspace, north, spray, submit } = await open();
  const read = async () => summaryBody(await readSummary(workspace, {}));
  assert.doesNotMatch(await read(), /latest/i);
  for (let i = 0; i < 200; i += 1) await submit(spray, north, {});
  const body = await read();
  assert.match(
    body,
    /Only the latest 200 of the 204 records.*Records by category<\/h2>\s*<b>204</s,
  );
  assert.equal(body.match(/<b>Spray</g).length, 200);
});

test('drafts and deleted records count for nothing, and an empty export is refused', async () => {
  const { workspace, farm, north, spray, submit } = await open();
  const expect = async (input) => {
    const counts = [
      { category: 'scouting', count: 3 },
      { category: 'input', count: input },
    ];
    for (const filter of [{}, { assetId: farm.id }])
      assert.deepEqual(await countRecords(workspace.db, filter), counts);
    assert.equal(rowsOf(await textOf(writeCsv, workspace, {})).length, 3 + input);
  };
  const { id } = await saveDraft(workspace, {
    templateVersionId: spray.id,
    assetId: north.id,
    values: {},
  });
  await expect(1);
  await submit(spray, north, { product: 'Oil' }, { id });
  await submit(spray, north, { product: 'Oil, corrected' }, { id });
  await expect(2);
  await deleteRecord(workspace, id);
  await expect(1);
  await assert.rejects(textOf(writeCsv, workspace, { templateId: id }), { code: 'export_empty' });
});

test("the dashboard's season and asset narrow records, work, hours and the dates of GDD", async () => {
  const { workspace, farm, north, south, submit } = await open();
  const { db, memberId } = workspace;
  await setStation(workspace, { assetId: farm.id, stationId: 'Hill' });
  const fields = [field('crop', 'text', { meaning: 'crop' })];
  const planting = await publishTemplate(workspace, {
    name: 'Planting',
    category: 'planting',
    fields,
  });
  const harvest = await publishTemplate(workspace, {
    name: 'Harvest',
    category: 'harvest',
    fields,
  });
  await submit(
    planting,
    north,
    { crop: 'Corn' },
    { capturedAt: '2026-04-20T12:00:00.000Z', utcOffsetMin: 0 },
  );
  await submit(
    harvest,
    north,
    { crop: 'Corn' },
    { capturedAt: '2026-10-01T12:00:00.000Z', utcOffsetMin: 0 },
  );
  const { id: equipmentId } = await saveEquipment(workspace, { name: 'Tractor' });
  const work = async ({ id: assetId }, date, hours) => {
    const { id } = await saveWorkOrder(workspace, { title: 'Job', assetId });
    await saveTimeEntry(workspace, {
      workOrderId: id,
      equipmentId,
      start: `${date}T00:00:00.000Z`,
      end: `${date}T${hours}:00:00.000Z`,
    });
    return id;
  };
  await setWorkStatus(workspace, { id: await work(north, '2026-06-01', '17'), status: 'done' });
  await work(north, '2026-11-01', '02');
  await work(south, '2026-06-01', '01');

  const read = (filter) => readDashboard(db, filter, { id: memberId, role: 'admin' });
  const minutes = async (filter) => (await read(filter)).byEquipment[0].minutes;
  assert.deepEqual([await minutes({}), await minutes({ assetId: north.id })], [1200, 1140]);
  const season = (await listSeasons(db, { assetId: north.id })).find(({ crop }) => crop === 'Corn');
  for (const seasonId of [season.id, 'year:2026']) {
    const figures = await read({ seasonId });
    assert.deepEqual(figures.work, [{ status: 'done', count: 1 }]);
    assert.deepEqual(pick(figures.byPerson, 'minutes', 'long'), [[1020, 1]]);
    assert.deepEqual(figures.records[0], { category: 'scouting', count: 2 });
    assert.deepEqual(figures.weather, {
      from: '2026-04-20',
      until: '2026-10-01',
      stations: ['Hill'],
    });
  }
});
