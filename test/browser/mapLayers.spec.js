import mapColors from '../../src/themes/mapColors.js';
import { openDevice } from '../support/people.js';
import { jobsOn, seasonFarm } from '../support/seasonFarm.js';
import { saveShape } from '../../src/services/shapes.js';
import { at, rectangle } from '../support/shapes.js';
import { button, expect, expectAccessible, signIn, test } from './harness.js';
import { mapScene, viewMap } from './mapTouch.js';

const legend = (page) => page.getByRole('group', { name: 'Legend' });
const onMap = (page, read) => expect.poll(async () => read(await mapScene(page)));

test('layers hide, fields take their crop’s colour, and a restart keeps these and the view', async ({
  page,
  admin,
}) => {
  const device = await openDevice(admin);
  const { forms, fields } = await seasonFarm(device);
  const [west, middle] = fields;
  const today = new Date().toISOString().slice(0, 10);
  const { plant } = jobsOn(device, forms);
  await plant(west, today);
  await plant(middle, today, { crop: 'Soybeans' });
  const geometry = rectangle(850, 300, 1850, 900);
  await saveShape(device, { name: 'Wet', featureType: 'zone', parentId: fields[2].id, geometry });
  await device.sync();
  await signIn(page, admin);
  await onMap(page, ({ names }) => names).toContain('Wet');
  await onMap(page, ({ markers }) => markers?.length).toBeGreaterThan(0);
  await expect(legend(page)).toHaveText('BoundaryZone');

  await viewMap(page, [...at(200, -300), ...at(1900, 300)]);
  const { center, zoom } = (await mapScene(page)).view;
  await button(page, 'Layers').click();
  await expectAccessible(page);
  await page.getByRole('checkbox', { name: 'Zone' }).click();
  await onMap(page, ({ names }) => names).not.toContain('Wet');
  await page.getByRole('switch', { name: 'Record pins' }).click();
  await onMap(page, ({ markers }) => markers).toEqual([]);
  await page.getByRole('switch', { name: 'Names' }).click();
  await onMap(page, ({ names }) => names).toEqual([]);
  await page.getByRole('radio', { name: 'Crop' }).click();
  await onMap(page, ({ fieldLooks }) => Object.fromEntries(fieldLooks)).toEqual({
    [west.id]: { color: mapColors.crops[0], note: 'Corn' },
    [middle.id]: { color: mapColors.crops[1], note: 'Soybeans' },
  });

  await page.reload();
  await expect(legend(page)).toHaveText('CornSoybeansNo crop');
  const scene = await mapScene(page);
  expect(scene).toMatchObject({ hideTypes: ['zone'], hideNames: true, markers: [] });
  expect(scene.view.zoom).toBeCloseTo(zoom, 3);
  expect(scene.view.center).toEqual(center.map((degrees) => expect.closeTo(degrees, 3)));
});
