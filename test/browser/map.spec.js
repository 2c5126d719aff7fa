import { publishTemplate } from '../../src/services/templates.js';
import saveFarm from '../support/farm.js';
import { mbtiles } from '../support/mbtiles.js';
import { createMember, openDevice } from '../support/people.js';
import { at } from '../support/shapes.js';
import {
  button,
  expect,
  expectAccessible,
  input,
  openMore,
  openTab,
  shown,
  signIn,
  test,
} from './harness.js';
import { mapScene, tapMap } from './mapTouch.js';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

const withFarm = async (admin) => {
  const device = await openDevice(admin);
  const farm = await saveFarm(device);
  const fields = [{ key: 'pest', type: 'text', label: 'Pest' }];
  const pest = await publishTemplate(device, { name: 'Scouting', category: 'scouting', fields });
  const record = (assetId, [lon, lat] = []) => ({
    templateId: pest.templateId,
    templateVersionId: pest.id,
    category: pest.category,
    authorId: admin.memberId,
    status: 'submitted',
    values: {},
    capturedAt: '2026-06-01T12:00:00.000Z',
    ...{ assetId, lon, lat },
  });
  await device.write((tx) =>
    tx.save('records', [
      record(farm.north.id),
      record(farm.south.id, at(320, 320)),
      record(farm.south.id, at(322, 321)),
    ]),
  );
  await device.sync();
  return farm;
};

test('an empty map says what to do, and goes to the user', async ({ page, admin, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ longitude: -93.6, latitude: 42, accuracy: 20 });
  await signIn(page, admin);
  await expect(shown(page, 'No assets yet. Draw or import a field boundary.')).toBeVisible();
  await mapScene(page);
  await button(page, 'Go to where I am').click();
  await expect.poll(async () => (await mapScene(page)).view.zoom).toBe(16);
  expect((await mapScene(page)).view.center[1]).toBeCloseTo(42, 4);
  await button(page, 'Zoom in').click();
  await expect.poll(async () => (await mapScene(page)).view.zoom).toBe(17);
});

test('taps open shapes, overlaps, pins and several fields', async ({ page, admin }) => {
  await withFarm(admin);
  await signIn(page, admin);
  await expect.poll(async () => (await mapScene(page)).names).toContain('Côte Sud');
  await expect.poll(async () => (await mapScene(page)).markers?.length).toBe(2);
  await tapMap(page, at(300, 480));
  await expect(shown(page, 'Field · 16 ha · Home Farm')).toBeVisible();
  await button(page, 'Show more').click();
  await button(page, 'Show less').click();
  await expect(shown(page, 'Perimeter')).not.toBeInViewport();
  await tapMap(page, at(100, 80));
  await page.getByRole('dialog').getByRole('button', { name: 'Wet corner' }).click();
  await expect(heading(page, 'Wet corner')).toBeVisible();
  await tapMap(page, at(320, 320));
  await expect(shown(page, '2 records here')).toBeVisible();
  await button(page, 'Select fields').click();
  await tapMap(page, at(100, 80));
  await expect(heading(page, '1 field · 16 ha')).toBeVisible();
  await tapMap(page, at(550, 600));
  await expect(heading(page, '2 fields · 37.32 ha')).toBeVisible();
});

test('the map comes back after its page reloads, and offline', async ({ page, admin, context }) => {
  await withFarm(admin);
  await signIn(page, admin);
  await expect.poll(async () => (await mapScene(page)).names).toContain('North 40');
  await page.locator('iframe').evaluate(
    (frame) =>
      new Promise((resolve) => {
        frame.addEventListener('load', () => resolve());
        frame.contentWindow.location.reload();
      }),
  );
  await expect.poll(async () => (await mapScene(page)).names).toContain('North 40');
  await page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);
  await page.reload();
  await expect.poll(async () => (await mapScene(page)).names).toContain('North 40');
});

test('the tree searches, renames and deletes, and the trash restores', async ({ page, admin }) => {
  await withFarm(admin);
  await signIn(page, admin);
  await openTab(page, 'Assets');
  await expect(shown(page, 'Farm · 3 fields · 53.32 ha')).toBeVisible();
  await page.getByRole('searchbox').fill('COTE');
  await expect(shown(page, 'North 40')).toHaveCount(0);
  await button(page, 'Actions for Côte Sud').click();
  await button(page, 'Rename').click();
  await input(page, 'Name').fill('Côte Basse');
  await button(page, 'Save').click();
  await button(page, 'Actions for Côte Basse').click();
  await button(page, 'Delete').click();
  await expect(shown(page, /also deletes 1 asset, 2 records/)).toBeVisible();
  await page.locator('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(button(page, 'Actions for Côte Basse')).toHaveCount(0);
  await openMore(page, 'Trash');
  await expectAccessible(page);
  await button(page, 'Restore Côte Basse').click();
  await expect(shown(page, /The Trash is empty/)).toBeVisible();
  await openTab(page, 'Assets');
  await page.getByRole('button', { name: /^Côte Basse/ }).click();
  await expect(shown(page, '1,600 m')).toBeVisible();
  await button(page, 'Map').click();
  await expect(shown(page, 'Field · 16 ha · Home Farm')).toBeVisible();
});

test('a worker gets no drawing or editing controls', async ({ page, admin }) => {
  await withFarm(admin);
  await signIn(page, await createMember(admin, 'worker'));
  await tapMap(page, at(300, 480));
  await expect(button(page, 'New record').first()).toBeVisible();
  await expect(button(page, /Draw polygon|Edit shape/)).toHaveCount(0);
});

test('imagery is added, downloaded, drawn offline and removed', async ({
  page,
  admin,
  context,
}) => {
  const tiles = page.frameLocator('iframe').locator('img.leaflet-tile-loaded');
  await withFarm(admin);
  await signIn(page, admin);
  await openMore(page, 'Offline imagery');
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Add imagery').click();
  const file = { name: 'June.mbtiles', mimeType: 'application/octet-stream', buffer: mbtiles(1) };
  await (await choosing).setFiles(file);
  await button(page, 'Download June').click();
  await expect(shown(page, 'On this device')).toBeVisible();
  await context.setOffline(true);
  await openTab(page, 'Map');
  await expect(shown(page, 'Offline. Showing what is on this device.')).toBeVisible();
  await expect(tiles.first()).toBeVisible();
  await button(page, 'Layers').click();
  await button(page, 'Manage imagery').click();
  await button(page, 'Remove June from this device').click();
  await page.locator('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(button(page, 'Download June')).toBeVisible();
  await openTab(page, 'Map');
  await expect(tiles).toHaveCount(0);
});
