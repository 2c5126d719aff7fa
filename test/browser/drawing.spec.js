import { distanceM } from '../../rules/geometry/measure.js';
import { at, HOME, wavyRing } from '../support/shapes.js';
import {
  arrived,
  confirmSave,
  figures,
  NORTH,
  openFarm,
  press,
  saveAs,
  sheet,
  sketched,
  startDrawing,
  startEditing,
  takeTool,
  tapAll,
} from './editorSteps.js';
import {
  button,
  expect,
  expectAccessible,
  input,
  openTab,
  shown,
  signIn,
  test,
} from './harness.js';
import { dragMap, mapScene, viewMap } from './mapTouch.js';

const expectAt = (position, east, north, metres = 4) =>
  expect(distanceM(position, at(east, north))).toBeLessThan(metres);

test('acceptance 2: a four-corner boundary saves, with its farm made in place', async ({
  page,
  admin,
}) => {
  await signIn(page, admin);
  await startDrawing(page);
  await tapAll(page, [0, 0], [400, 0]);
  await expect(figures(page)).toContainText(/^0 ha/);
  await tapAll(page, [400, 300], [0, 300]);
  await expect(figures(page)).toContainText(/^1[12](\.\d+)? haPerimeter 1,[34]\d\d.*Edges/);
  await press(page, 'Save');
  await button(sheet(page), 'Save').tap();
  await expect(shown(page, 'Fill this in.')).toBeVisible();
  await expect(shown(page, 'Choose the farm, or add one.')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Farm or grower');
  await press(page, 'Add farm');
  await expect(input(sheet(page), 'Name')).toBeFocused();
  await input(sheet(page), 'Name').fill('Home Farm');
  await press(page, 'Add');
  await expect(button(page, 'Farm or grower: Home Farm')).toBeVisible();
  await confirmSave(page, 'North');
  await expect.poll(async () => (await mapScene(page)).names).toContain('North');
  await expect(shown(page, /Field.*1[12](\.\d+)? ha/).first()).toBeVisible();
});

test('acceptance 3: a self-crossing polygon is marked, and nothing is saved', async ({
  page,
  admin,
}) => {
  await openFarm(page, admin);
  await startDrawing(page);
  await tapAll(page, [0, 0], [400, 0]);
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('at least 3 different corners');
  await tapAll(page, [0, 200], [400, 200]);
  await press(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('Not saved. The outline crosses');
  expectAt((await mapScene(page)).markers[0].position, 200, 100);
  await press(page, 'Back');
  await press(page, 'Discard');
  await expect(figures(page)).toHaveCount(0);
  await expect(button(page, 'Resume')).toHaveCount(0);
  expect((await mapScene(page)).assetCount).toBe(0);
});

test('points are dragged, inserted and deleted, the shape is moved, and all can be undone', async ({
  page,
  admin,
}) => {
  const device = await openFarm(page, admin, NORTH);
  await startEditing(page, 100, 150);
  const [before] = await sketched(page);
  await dragMap(page, at(200, 0), at(300, 0));
  await dragMap(page, at(0, 150), at(-50, 150));
  await tapAll(page, [100, 300]);
  await expect.poll(async () => (await sketched(page))[0].length).toBe(6);
  await tapAll(page, [0, 0]);
  await press(page, 'Delete');
  await takeTool(page, 'Move shape');
  await dragMap(page, at(150, 150), at(250, 150));
  await press(page, 'Done');
  const [after] = await sketched(page);
  [
    [400, 0],
    [300, 300],
    [200, 300],
    [100, 300],
    [50, 150],
  ].forEach((place, i) => expectAt(after[i], ...place, 6));

  for (let i = 0; i < 7; i += 1) await press(page, 'Undo');
  expect(await sketched(page)).toEqual([before]);
  for (let i = 0; i < 7; i += 1) await press(page, 'Redo');
  expect(await sketched(page)).toEqual([after]);
  await saveAs(page);
  await arrived(device, 'North', ({ west }) => west > HOME[0]);

  await openTab(page, 'Assets');
  await page.getByRole('searchbox').filter({ visible: true }).fill('North');
  await press(page, /^North/);
  await press(page, 'Restore');
  await expect(figures(page)).toContainText(/^6 ha/);
  await saveAs(page);
  await arrived(device, 'North', ({ west }) => west === HOME[0]);
});

test('a tile line is placed by the cross, by GPS and by typing, and saves with no last gesture', async ({
  page,
  context,
  admin,
}) => {
  const [longitude, latitude] = at(150, 250);
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ longitude, latitude, accuracy: 4 });
  const device = await openFarm(page, admin, NORTH);
  await startDrawing(page, 'Draw line');
  await page.getByRole('switch', { name: 'Snap' }).tap();
  await expect(page.getByRole('switch', { name: 'Snap' })).not.toBeChecked();
  const { center } = (await mapScene(page)).view;
  await press(page, 'Add point');
  await press(page, 'GPS point');
  await expect(shown(page, 'Placed at your position, ±4 m')).toBeVisible();
  await takeTool(page, 'Coordinates');
  await input(page, 'Latitude, longitude').fill('by the gate');
  await press(page, 'Place on map');
  await expect(shown(page, /is not a latitude and longitude/)).toBeVisible();
  await input(page, 'Latitude, longitude').fill(`42°0'0"N 93°36'0"W`);
  await press(page, 'Place on map');
  expect(await sketched(page)).toEqual([[center, [longitude, latitude], HOME]]);
  await expect(figures(page)).toContainText(/^[\d.]+ mLength/);
  await press(page, 'Save');
  await expect(button(page, 'Belongs to: North')).toBeVisible();
  await confirmSave(page, 'Main drain');
  const line = await arrived(device, 'Main drain');
  expect(line.featureType).toBe('tileLine');
  expect(line.lengthM).toBeCloseTo(distanceM(center, at(150, 250)) + Math.hypot(150, 250), 1);

  await startDrawing(page, 'Drop point');
  await tapAll(page, [50, 50], [350, 50]);
  await expect(figures(page)).toContainText(/42\.0004\d+° N, 93\.595\d+° W/);
  await press(page, 'Save');
  await page.getByRole('radio', { name: 'Bin' }).tap();
  await confirmSave(page, 'Bin 1');
  const bin = await arrived(device, 'Bin 1');
  expect(bin.featureType).toBe('bin');
  expectAt([bin.west, bin.south], 350, 50);
});

test('corners snap to a neighbour, and an overlap is shown and trimmed', async ({
  page,
  admin,
}) => {
  const device = await openFarm(page, admin, NORTH);
  await startDrawing(page);
  await tapAll(page, [212, 10], [400, 0], [400, 220], [214, 220]);
  const [[corner, , , onEdge]] = await sketched(page);
  expect([corner, onEdge[0]]).toEqual([at(200, 0), corner[0]]);
  await dragMap(page, onEdge, at(100, 220));
  await expect(shown(page, /This overlaps “North” by 1\.\d+ ha/)).toBeVisible();
  expect((await mapScene(page)).shapes.map(({ style }) => style)).toEqual(['overlap']);
  await press(page, 'Save');
  await expect(button(page, 'Keep overlap')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Trim overlap');
  await saveAs(page, 'East');
  expect((await arrived(device, 'East')).west).toBe(corner[0]);
});

test('an unfinished shape comes back after a rotation, a reload of the map and a restart', async ({
  page,
  admin,
}) => {
  await openFarm(page, admin);
  await startDrawing(page);
  await tapAll(page, [0, 0], [400, 0], [400, 200], [200, 300], [0, 200]);
  await press(page, 'Save');
  await input(page, 'Name').fill('Creek');
  await press(page, 'Close');
  const paths = await sketched(page);
  expect(paths[0]).toHaveLength(5);
  await page.setViewportSize({ width: 740, height: 360 });
  expect(await sketched(page)).toEqual(paths);
  await page
    .locator('iframe')
    .last()
    .evaluate(
      (frame) =>
        new Promise((resolve) => {
          frame.addEventListener('load', resolve);
          frame.contentWindow.location.reload();
        }),
    );
  expect(await sketched(page)).toEqual(paths);
  await page.reload();
  await expect(shown(page, '“Creek” is unfinished.')).toBeVisible();
  await press(page, 'Resume');
  await expect(figures(page)).toBeVisible();
  expect(await sketched(page)).toEqual(paths);
  await press(page, 'Save');
  await expect(input(page, 'Name')).toHaveValue('Creek');
  await expect(button(page, 'Farm or grower: Home Farm')).toBeVisible();
  await confirmSave(page);
  await expect(button(page, 'Resume')).toHaveCount(0);
});

test('a drag on a boundary of 2,400 points sends only the change to the map', async ({
  page,
  admin,
}) => {
  const geometry = wavyRing(2400);
  await openFarm(page, admin, { Dense: geometry });
  await startEditing(page, 100, 100);
  await viewMap(page, [...at(-450, -450), ...at(450, 600)]);
  const frame = page.locator('iframe').last();
  await frame.evaluate(({ contentWindow }) => {
    contentWindow.heard = '';
    const { receive } = contentWindow.farmMap;
    contentWindow.farmMap.receive = (message) => {
      contentWindow.heard += JSON.stringify(message);
      receive(message);
    };
  });
  await dragMap(page, geometry.coordinates[0][0], at(0, 550));
  const [points] = await sketched(page);
  expect(points).toHaveLength(2400);
  expect(points.filter((point) => distanceM(point, HOME) > 500)).toHaveLength(1);
  const heard = await frame.evaluate(({ contentWindow }) => contentWindow.heard);
  expect(heard).toContain('splice');
  expect(heard.length).toBeLessThan(2000);
});

test('with location denied, the cross moves a corner and an overlap can be kept', async ({
  page,
  admin,
}) => {
  const device = await openFarm(page, admin, NORTH);
  await startDrawing(page);
  await press(page, 'GPS point');
  await expect(page.getByRole('alert')).toContainText('Location is switched off');
  await tapAll(page, [100, 50], [400, 50], [400, 250]);
  await viewMap(page, [...at(100, 50), ...at(500, 450)]);
  const { center } = (await mapScene(page)).view;
  await takeTool(page, 'Move to cross');
  expect((await sketched(page))[0][2]).toEqual(center);
  await press(page, 'Save');
  await press(page, 'Keep overlap');
  await confirmSave(page, 'Wedge');
  expect((await arrived(device, 'Wedge')).west).toBeLessThan(at(110, 0)[0]);
});
