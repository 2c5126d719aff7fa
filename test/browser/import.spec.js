import { listAssets } from '../../src/models/assets.js';
import { findRow } from '../../src/models/rows.js';
import { createAsset } from '../../src/services/assets.js';
import { openDevice } from '../support/people.js';
import {
  bowTie,
  feature,
  geojson,
  square,
  THREE_AND_A_BROKEN,
  UTM_SQUARE,
  shapefile,
  UTM_15_PRJ,
  zip,
} from '../support/shapeFiles.js';
import { press, sheet } from './editorSteps.js';
import { button, expect, expectAccessible, input, shown, signIn, test } from './harness.js';
import { tapMap } from './mapTouch.js';

const openImport = (page) => button(page, 'Import file').first().click();

const chooseFile = async (page, name, content, label = 'Choose file') => {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await chooser).setFiles({ name, mimeType: '', buffer: Buffer.from(content) });
};

const expectOnServer = (device, names) =>
  expect
    .poll(async () => {
      await device.sync();
      return (await listAssets(device.db)).map(({ name }) => name);
    })
    .toEqual(names);

test('acceptance 4: three assets are created and one is skipped, then repaired and undone', async ({
  page,
  admin,
}) => {
  const device = await openDevice(admin);
  await createAsset(device, { name: 'Home', level: 'farm' });
  await device.sync();
  await signIn(page, admin);
  await openImport(page);
  await chooseFile(page, 'fields.geojson', THREE_AND_A_BROKEN);
  await expect(shown(page, '4 features in fields.geojson')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Import 3 shapes').click();
  await expect(shown(page, '3 assets created')).toBeVisible();
  await expect(shown(page, '1 skipped')).toBeVisible();
  await expect(page.getByRole('button', { name: /Tangled.*crosses itself/ })).toBeVisible();
  await expectAccessible(page);
  await expectOnServer(device, ['Home', 'Middle', 'North', 'South']);

  await button(page, 'Repair 1 shape').click();
  await expect(shown(page, /Before .* ha, after 7\.36 ha/)).toBeVisible();
  await button(page, 'Import 1 shape').click();
  await expect(shown(page, '4 assets created')).toBeVisible();
  await button(page, 'Undo').click();
  await button(page, 'Undo import').click();
  await expectOnServer(device, ['Home']);
});

test('growers and farms come from the file, and a second import adds only what was unticked', async ({
  page,
  admin,
}) => {
  const fields = geojson(
    ['A1', 'A2'].map((Field, i) =>
      feature({ Client: 'Grower G', Farm: 'East', Field }, [square(i * 5, 0)]),
    ),
  );
  await signIn(page, admin);
  await openImport(page);
  await chooseFile(page, 'export.json', fields);
  await page.getByRole('button', { name: /2 polygons/ }).click();
  await page.getByRole('checkbox', { name: /A2/ }).click();
  await button(page, 'Done').click();
  await button(page, 'Import 1 shape').click();
  await expect(shown(page, 'New farms')).toBeVisible();
  await button(page, 'Done').click();

  await openImport(page);
  await chooseFile(page, 'export.json', fields);
  await expect(shown(page, '1 shape is already on the map')).toBeVisible();
  await button(page, 'Import 1 shape').click();
  await expectOnServer(await openDevice(admin), ['A1', 'A2', 'East', 'Grower G']);
});

test('a bad file names its cause, and metres wait for their coordinate system', async ({
  page,
  admin,
}) => {
  const parts = shapefile('Rübe', [UTM_SQUARE]);
  await signIn(page, admin);
  await openImport(page);
  await chooseFile(page, 'cut.geojson', THREE_AND_A_BROKEN.slice(0, 200));
  await expect(shown(page, /cut short/)).toBeVisible();
  await chooseFile(page, 'field.zip', zip(parts));
  await expect(shown(page, /names no coordinate system/)).toBeVisible();
  await page.getByRole('radio', { name: 'EPSG code' }).click();
  await input(page, 'EPSG code').fill('26915');
  await button(page, 'Show on map').click();
  await expect(shown(page, '1 polygon · 4 ha')).toBeVisible();
  await button(page, 'Import 1 shape').click();
  await expect(shown(page, /Choose the farm or grower/)).toBeInViewport();
  await chooseFile(page, 'field.zip', zip({ ...parts, 'field.prj': UTM_15_PRJ }), 'Other file');
  await expect(shown(page, 'Converted from WGS 1984 UTM Zone 15N.')).toBeVisible();
});

test('a skipped shape mended in the editor keeps its farm and properties, and joins the import', async ({
  page,
  admin,
}) => {
  const ring = bowTie(0, 0);
  await signIn(page, admin);
  await openImport(page);
  await chooseFile(
    page,
    'a.json',
    geojson([feature({ Field: 'A1', Farm: 'East', crop: 'Rye' }, [ring])]),
  );
  await button(page, 'Import').click();
  await page.getByRole('button', { name: /A1.*crosses itself/ }).click();
  await expect(shown(page, /crosses or touches itself/)).toBeVisible();
  await tapMap(page, ring[1]);
  await press(page, /^Delete/);
  await press(page, 'Save');
  await button(sheet(page), 'Save').tap();
  await expect(shown(page, '1 asset created')).toBeVisible();
  const device = await openDevice(admin);
  await expectOnServer(device, ['A1', 'East']);
  const [{ id }, farm] = await listAssets(device.db);
  expect(await findRow(device.db, 'assets', id)).toMatchObject({
    parentId: farm.id,
    properties: { crop: 'Rye' },
    importId: expect.any(String),
  });
});
