import { measure } from '../../rules/geometry/measure.js';
import { listAssets, subtreeIds } from '../../src/models/assets.js';
import { SIZES } from '../support/chromium.js';
import { createAdmin } from '../support/people.js';
import { at } from '../support/shapes.js';
import {
  arrived,
  confirmSave,
  figures,
  look,
  NORTH,
  openFarm,
  press,
  saveAs,
  sketched,
  startDrawing,
  startEditing,
  takeTool,
  tapAll,
} from './editorSteps.js';
import { expect, input, shown, test } from './harness.js';
import { dragMap, mapScene } from './mapTouch.js';

test('a hole is cut, a part is added, and either can be removed', async ({ page, admin }) => {
  const device = await openFarm(page, admin, NORTH);
  await startEditing(page, 100, 150);
  await takeTool(page, 'Cut a hole');
  await tapAll(page, [50, 50], [150, 50], [150, 150], [50, 150]);
  await press(page, 'Cut out');
  await takeTool(page, 'Add a part');
  await tapAll(page, [280, 100], [380, 100], [380, 300], [280, 300]);
  await press(page, 'Add part');
  expect(await sketched(page)).toHaveLength(3);
  await tapAll(page, [50, 50]);
  await takeTool(page, 'Remove part');
  expect(await sketched(page)).toHaveLength(2);
  await press(page, 'Undo');
  await saveAs(page);
  expect((await arrived(device, 'North', ({ areaHa }) => areaHa > 6.1)).areaHa).toBeCloseTo(7, 0);
});

test('a split and a merge say where the records go', async ({ page, admin }) => {
  const device = await openFarm(page, admin, NORTH);
  const north = await arrived(device, 'North');
  await startEditing(page, 100, 150);
  await takeTool(page, 'Split');
  await tapAll(page, [-50, 100], [100, 100]);
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('right across');
  await tapAll(page, [280, 100]);
  await expect(figures(page)).toContainText('2 pieces');
  await press(page, 'Save');
  await expect(shown(page, /records and open work of North are kept/)).toBeVisible();
  await input(page, 'Name of piece B').fill('Headland');
  await confirmSave(page);
  const pieces = [await arrived(device, 'North A'), await arrived(device, 'Headland')];
  expect(pieces[0].areaHa + pieces[1].areaHa).toBeCloseTo(north.areaHa, 4);

  await startEditing(page, 100, 200);
  await takeTool(page, 'Merge');
  await tapAll(page, [100, 50]);
  await expect(figures(page)).toContainText('6 ha2 shapes');
  await press(page, 'Save');
  await expect(shown(page, /of North A, Headland are kept/)).toBeVisible();
  await confirmSave(page, 'Whole');
  const whole = await arrived(device, 'Whole');
  expect(await listAssets(device.db, { levels: ['field'] })).toHaveLength(1);
  expect(await subtreeIds(device.db, whole.id)).toContain(north.id);
});

test('a pivot is dragged to size, and typed as a sector in feet', async ({ page, server }) => {
  const admin = await createAdmin(server.url, { unitSystem: 'imperial' });
  const device = await openFarm(page, admin);
  await startDrawing(page);
  await takeTool(page, 'Centre pivot');
  await tapAll(page, [100, 100], [300, 100]);
  await expect(figures(page)).toContainText(/Radius 6[56]\d/);
  await dragMap(page, at(300, 100), at(200, 100));
  await expect(figures(page)).toContainText(/Radius 3[123]\d/);
  await press(page, 'Size');
  await input(page, 'Radius').fill('9000');
  await press(page, 'Apply');
  await expect(shown(page, 'Enter 16.4 to 6,561.7.')).toBeVisible();
  await input(page, 'Radius').fill('1320');
  await page.getByRole('switch', { name: /Part circle/ }).tap();
  await press(page, 'Apply');
  await press(page, 'Done');
  await expect(figures(page)).toContainText(/^94.25 ac/);
  await saveAs(page, 'Pivot 1');
  expect((await arrived(device, 'Pivot 1')).areaHa).toBeCloseTo(38.1407, 3);
});

test('a block of plots is laid out in a field, on a tablet', async ({ page, admin }) => {
  await page.setViewportSize(SIZES.tablet);
  const device = await openFarm(page, admin, NORTH);
  await startEditing(page, 100, 150);
  await takeTool(page, 'Trial plots');
  await tapAll(page, [50, 200], [150, 200]);
  await press(page, 'Size');
  await input(page, 'Rows').fill('2');
  await input(page, 'Plot width').fill('2,5');
  await input(page, 'Row gap').fill('1');
  await press(page, 'Apply');
  await expect(figures(page)).toContainText('8 plots2.5 m × 10 m');
  await saveAs(page, 'Nitrogen');
  const plot = await arrived(device, 'Nitrogen 204');
  expect(plot).toMatchObject({
    featureType: 'trial',
    parentId: (await arrived(device, 'North')).id,
  });
  expect(plot.areaHa).toBeCloseTo(0.0025, 6);
  expect(plot.north).toBeLessThan(at(0, 195)[1]);
});

test('a boundary is driven by GPS, with poor fixes dropped and a pause', async ({
  page,
  context,
  admin,
}) => {
  const moveTo = (east, north, accuracy = 3) => {
    const [longitude, latitude] = at(east, north);
    return context.setGeolocation({ longitude, latitude, accuracy });
  };
  await context.grantPermissions(['geolocation']);
  await moveTo(0, 0);
  await openFarm(page, admin);
  await startDrawing(page);
  await takeTool(page, 'Walk or drive');
  await expect(shown(page, 'Recording, ±3 m')).toBeVisible();
  let count = 1;
  const drive = async (...places) => {
    for (const place of places) {
      await moveTo(...place);
      count += 1;
      await expect.poll(async () => (await sketched(page))[0].length).toBe(count);
    }
  };
  await drive([30, 0], [60, 0], [60, 30]);
  await moveTo(85, 40, 40);
  await expect(shown(page, 'GPS too poor to record, ±40 m · 1 poor fix dropped')).toBeVisible();
  await press(page, 'Pause');
  await moveTo(80, 50);
  await expect.poll(async () => (await mapScene(page)).location?.accuracyM).toBe(3);
  await moveTo(60, 60);
  await expect.poll(async () => (await mapScene(page)).location?.position).toEqual(at(60, 60));
  await press(page, 'Resume');
  count += 1;
  await expect.poll(async () => (await sketched(page))[0].length).toBe(count);
  await drive([30, 60], [0, 60]);
  await press(page, 'Finish');
  await look(page);
  const [points] = await sketched(page);
  expect(points).toHaveLength(4);
  expect(measure({ type: 'Polygon', coordinates: [[...points, points[0]]] }).areaHa).toBeCloseTo(
    0.36,
    3,
  );
});
