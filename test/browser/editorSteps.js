// Steps that the editor's tests share. Places are metres east and north of HOME.
import { listAssets } from '../../src/models/assets.js';
import { createAsset } from '../../src/services/assets.js';
import { saveShape } from '../../src/services/shapes.js';
import { openDevice } from '../support/people.js';
import { at, rectangle } from '../support/shapes.js';
import { button, expect, input, signIn } from './harness.js';
import { mapScene, tapMap, viewMap } from './mapTouch.js';

export const figures = (page) => page.getByRole('group', { name: 'Measurements' });
export const sheet = (page) => page.getByRole('dialog').last();
export const press = (page, name) => button(page, name).filter({ visible: true }).last().tap();
export const look = (page) => viewMap(page, [...at(-60, -60), ...at(460, 360)]);

/** The points of each path that is being edited. */
export const sketched = async (page) =>
  (await mapScene(page)).sketch.paths.map(({ points }) => points);

/** Signs in to an organisation with Home Farm and these `name: geometry` fields. Gives a second device. */
export const openFarm = async (page, admin, fields = {}) => {
  const device = await openDevice(admin);
  const farm = await createAsset(device, { name: 'Home Farm', level: 'farm' });
  for (const [name, geometry] of Object.entries(fields))
    await saveShape(device, { name, geometry, featureType: 'boundary', parentId: farm.id });
  await device.sync();
  await signIn(page, admin);
  return device;
};

export const NORTH = { North: rectangle(0, 0, 200, 300) };

export const startDrawing = async (page, name = 'Draw polygon') => {
  await press(page, name);
  await expect(figures(page)).toBeVisible();
  await look(page);
};

/** Opens the editor on the shape at a place. */
export const startEditing = async (page, east, north) => {
  await look(page);
  await tapMap(page, at(east, north));
  await press(page, 'Edit shape');
  await expect(figures(page)).toBeVisible();
  await look(page);
};

export const tapAll = async (page, ...places) => {
  for (const place of places) await tapMap(page, at(...place));
};

/** Takes a tool from the phone's menu, or from the tablet's bar. */
export const takeTool = async (page, name) => {
  if (page.viewportSize().width < 768) await press(page, 'Tools');
  await press(page, new RegExp(`^${name}`));
};

/** Presses Save in the sheet, after typing a name if one is given, and waits for the Map. */
export const confirmSave = async (page, name) => {
  if (name) await input(page, 'Name').fill(name);
  await button(sheet(page), 'Save').tap();
  await expect(figures(page)).toHaveCount(0);
};

export const saveAs = async (page, name) => {
  await press(page, 'Save');
  await confirmSave(page, name);
};

/** The asset with this name, once it has reached the second device and `isReady`. */
export const arrived = async (device, name, isReady = Boolean) => {
  let asset;
  await expect
    .poll(async () => {
      await device.sync();
      asset = (await listAssets(device.db)).find((row) => row.name === name);
      return Boolean(asset) && isReady(asset);
    })
    .toBe(true);
  return asset;
};
