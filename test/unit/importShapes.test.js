import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startingChoices } from '../../rules/shapeFiles/drafts.js';
import { listAssets } from '../../src/models/assets.js';
import { LAST_IMPORT } from '../../src/models/imports.js';
import { readLocalValue } from '../../src/models/localValues.js';
import { findRow } from '../../src/models/rows.js';
import { createAsset } from '../../src/services/assets.js';
import {
  importRepairs,
  importShapes,
  openSkipped,
  proposeRepairs,
  readPickedFile,
} from '../../src/services/import/importShapes.js';
import undoImport from '../../src/services/import/undo.js';
import { saveShape } from '../../src/services/shapes.js';
import localWorkspace from '../support/localWorkspace.js';
import { bowTie, feature, geojson, square, THREE_AND_A_BROKEN } from '../support/shapeFiles.js';

const bringIn = async (workspace, text, chosen, job) => {
  const file = await readPickedFile({
    name: 'a.geojson',
    size: text.length,
    readBytes: () => Buffer.from(text),
  });
  return importShapes(workspace, {
    file,
    choices: { ...startingChoices(file), ...chosen },
    ...job,
  });
};

const treeOf = async ({ db }) => {
  const assets = await listAssets(db);
  const pathOf = (asset) =>
    (asset.parentId ? `${pathOf(assets.find(({ id }) => id === asset.parentId))}/` : '') +
    asset.name;
  return assets.map(pathOf).sort();
};

const withFarm = async () => {
  const workspace = await localWorkspace();
  return [
    workspace,
    { parentId: (await createAsset(workspace, { name: 'Home', level: 'farm' })).id },
  ];
};

const owned = (Field, Farm, x, size) =>
  feature({ Field, Farm, Grower: 'G', crop: 'Oats' }, [square(x, 0, size)]);

test('acceptance 4: three polygons are created and the broken one is skipped, then repaired and undone', async () => {
  const [workspace, farm] = await withFarm();
  const { created, skipped, importId } = await bringIn(workspace, THREE_AND_A_BROKEN, farm);
  assert.deepEqual([created, skipped.map(({ name }) => name)], [3, ['Tangled']]);
  await importRepairs(workspace, { importId, repairs: await proposeRepairs(skipped) });
  assert.deepEqual(await treeOf(workspace), [
    'Home',
    'Home/Middle',
    'Home/North',
    'Home/South',
    'Home/Tangled',
  ]);
  await undoImport(workspace, importId);
  assert.deepEqual(await treeOf(workspace), ['Home']);
});

test('growers and farms are built from properties, and a point goes under its field', async () => {
  const workspace = await localWorkspace();
  const well = feature({ Field: 'Well' }, [-93.598, 42.002], 'Point');
  const text = geojson([
    well,
    owned('1', 'East', 0),
    owned('1', 'West', 5),
    owned('2', 'west', 10),
  ]);
  await bringIn(workspace, text);
  const tree = ['G', 'G/East', 'G/East/1', 'G/East/1/Well', 'G/West', 'G/West/1', 'G/West/2'];
  assert.deepEqual(await treeOf(workspace), tree);
  assert.equal((await bringIn(workspace, text)).unchanged, 4);
  assert.deepEqual(await treeOf(workspace), tree);
});

test('an update changes the matching field in place, and undo puts it back', async () => {
  const workspace = await localWorkspace();
  await bringIn(workspace, geojson([owned('1', 'East', 0)]));
  const [before] = await listAssets(workspace.db, { levels: ['field'] });
  const report = await bringIn(workspace, geojson([owned('1', 'West', 0, 5)]), {
    onMatch: 'update',
  });
  const after = await findRow(workspace.db, 'assets', before.id);
  assert.deepEqual([report.created, report.updated, after.properties], [0, 1, { crop: 'Oats' }]);
  assert.ok(after.areaHa > before.areaHa * 1.5);
  await undoImport(workspace, report.importId);
  assert.deepEqual(await listAssets(workspace.db, { levels: ['field'] }), [before]);
  assert.deepEqual(await treeOf(workspace), ['G', 'G/East', 'G/East/1']);
});

test('a cancelled or refused import leaves nothing behind', async () => {
  const workspace = await localWorkspace();
  const many = Array.from({ length: 600 }, (_, i) => owned(`${i}`, 'East', i * 5));
  let steps = 0;
  const signal = {
    get aborted() {
      steps += 1;
      return steps > 1;
    },
  };
  await assert.rejects(bringIn(workspace, geojson(many), {}, { signal }), { code: 'cancelled' });
  const homeless = feature({ Field: 'Lost' }, [square(0, 9)]);
  await assert.rejects(bringIn(workspace, geojson([...many, homeless])), {
    code: 'field_needs_farm',
  });
  assert.deepEqual(
    [await treeOf(workspace), await workspace.db.all('SELECT * FROM outbox')],
    [[], []],
  );
});

test('the stored geometry is the same compact JSON however the file lays it out', async () => {
  const ring = square(0, 0);
  const plain = geojson([feature({ name: 'A', Farm: 'East' }, [ring])]);
  const other = (coordinates, type, more) =>
    geojson([feature({ name: 'A', Farm: 'East', ...more }, coordinates, type)]);
  for (const text of [
    plain,
    JSON.stringify(JSON.parse(plain), null, '\t').replaceAll('\n', '\r\n'),
    plain.replaceAll(',', ', '),
    other([[ring]], 'MultiPolygon'),
    other([[ring], []], 'MultiPolygon'),
    other([[...ring].reverse()]),
    other([ring.map((position) => [...position, 300])]),
    other([ring.map((position) => position.map(String))]),
    other([ring], 'Polygon', { coordinates: [[1, 2]], 'a "coordinates': [[3, 4]] }),
  ]) {
    const workspace = await localWorkspace();
    await bringIn(workspace, text);
    assert.deepEqual(await workspace.db.all("SELECT geometry FROM assets WHERE level = 'field'"), [
      { geometry: JSON.stringify({ type: 'Polygon', coordinates: [ring] }) },
    ]);
  }
});

test('a skipped shape saved from the editor keeps its properties and farm, and joins the undo', async () => {
  const workspace = await localWorkspace();
  const tangled = feature({ Field: '2', Farm: 'West', Grower: 'G', crop: 'Rye' }, [bowTie(5, 0)]);
  const { importId, skipped } = await bringIn(workspace, geojson([owned('1', 'East', 0), tangled]));
  const given = await openSkipped(workspace, { importId, shape: skipped[0] });
  const geometry = { type: 'Polygon', coordinates: [square(5, 0)] };
  assert.deepEqual((await saveShape(workspace, { ...given, geometry })).properties, {
    crop: 'Rye',
  });
  assert.deepEqual(await treeOf(workspace), ['G', 'G/East', 'G/East/1', 'G/West', 'G/West/2']);
  const report = await readLocalValue(workspace.db, LAST_IMPORT);
  assert.deepEqual([report.created, report.farms, report.skipped], [2, 2, []]);
  await undoImport(workspace, importId);
  assert.deepEqual(await treeOf(workspace), []);

  const late = await saveShape(workspace, {
    ...given,
    geometry,
    featureType: 'zone',
    parentId: null,
  });
  assert.deepEqual([late.properties, late.importId], [{ crop: 'Rye' }, null]);
});
