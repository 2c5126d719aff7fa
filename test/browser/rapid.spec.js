import { contains } from '../../rules/geometry/hit.js';
import { distanceM } from '../../rules/geometry/measure.js';
import { createAdmin } from '../support/people.js';
import { at } from '../support/shapes.js';
import {
  button,
  expect,
  expectAccessible,
  input,
  openMore,
  shown,
  signIn,
  test,
} from './harness.js';
import { mapScene, tapMap } from './mapTouch.js';
import { newSession, prepareFarm } from './seasonSteps.js';

test('acceptance 7: a 50 m soil grid lies inside the boundary, and its points open the form', async ({
  page,
  admin,
}) => {
  const {
    fields: [field],
  } = await prepareFarm(admin);
  await signIn(page, admin);
  await newSession(page, 'Soil sampling', 'West');
  await input(page, /^Spacing/).fill('10');
  await expect(shown(page, 'The smallest spacing that fits is 15 m.')).toBeVisible();
  await input(page, /^Spacing/).fill('50');
  await expect(shown(page, '40 points')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Start session').click();
  await expect(shown(page, 'Soil sample · 0 of 40')).toBeVisible();

  const { markers } = await mapScene(page);
  expect(markers.filter(({ position }) => contains(field.geometry, position))).toHaveLength(40);
  for (const { position, label } of markers) {
    await tapMap(page, position);
    await expect(input(page, /^Sample ID/)).toHaveValue(new RegExp(`-${label}$`));
    await button(page, label === '1' ? 'Save point' : 'Close').click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await expect(shown(page, /^50 m N \(0°\) from point 1$/)).toBeVisible();
  await button(page, 'Skip point').click();
  await expect(button(page, 'Record point 3')).toBeVisible();
  await button(page, 'Move point').click();
  await tapMap(page, at(50, -100));
  await expect(shown(page, /^7\d m N \(1\d°\) from point 1$/)).toBeVisible();
});

test('imperial grids are one point to 2.5 acres or to 1; an empty session can be deleted', async ({
  page,
  server,
}) => {
  const admin = await createAdmin(server.url, { unitSystem: 'imperial' });
  await prepareFarm(admin);
  await signIn(page, admin);
  // 20 ha is 49.4 acres.
  await newSession(page, 'Soil sampling', 'Middle');
  await expect(page.getByRole('radio', { name: '2.5 ac' })).toBeChecked();
  await expect(input(page, 'Spacing')).toHaveValue('330');
  await expect(shown(page, '20 points')).toBeVisible();
  await input(page, 'Spacing').fill('20');
  await expect(shown(page, /33 ft .* 1,640 ft/)).toBeVisible();
  await page.getByRole('radio', { name: '1 ac' }).click();
  await expect(input(page, 'Spacing')).toHaveValue('208.7');
  await button(page, 'Start session').click();
  await expect(shown(page, 'Soil sample · 0 of 48')).toBeVisible();
  await expectAccessible(page);
  const { markers } = await mapScene(page);
  const [one, two] = ['1', '2'].map((n) => markers.find(({ label }) => label === n).position);
  expect(distanceM(one, two)).toBeCloseTo(Math.sqrt(4046.86), 0);

  await button(page, 'End session').click();
  await button(page, 'Delete this empty session').click();
  await expect(shown(page, /^No sessions yet/)).toBeVisible();
});

test('scouting keeps the previous answers, resumes after an interruption and lists its points', async ({
  page,
  admin,
}) => {
  await prepareFarm(admin);
  await signIn(page, admin);
  await newSession(page, 'Scouting', 'West');
  await button(page, 'Start session').click();
  await expect(shown(page, 'Tap the map to drop a point.')).toBeVisible();
  await tapMap(page, at(60, 100));
  await input(page, /^Pest/).fill('Aphid');
  await input(page, /^Plants checked/).fill('20');
  await input(page, /^Plants affected/).fill('5');
  await button(page, 'Save point').click();
  await expect(shown(page, 'Pest scouting · 1 point')).toBeVisible();

  await tapMap(page, at(150, -50));
  await expect(input(page, /^Pest/)).toHaveValue('Aphid');
  await expect(shown(page, /^Kept/)).toHaveCount(3);
  await expectAccessible(page);
  await input(page, /^Plants affected/).fill('15');
  await expect(shown(page, /^Kept/)).toHaveCount(2);
  // A sync reads the database after the answer has been written to it.
  await page.context().setOffline(true);
  const synced = page.waitForRequest(/sync\/pull/);
  await page.context().setOffline(false);
  await synced;
  await page.reload();
  await openMore(page, 'Scouting and soil sessions');
  await button(page, /Unfinished/).click();
  await expect(input(page, /^Plants affected/)).toHaveValue('15');
  await button(page, 'Save point').click();

  await button(page, 'End session').click();
  await expect(button(page, 'Resume')).toBeVisible();
  await expect(button(page, 'Colour by: Incidence')).toBeVisible();
  await expect(shown(page, 'Average 50 %, from 25 to 75 %')).toBeVisible();
  await expectAccessible(page);
  await expect(button(page, /^Point 1/)).toContainText('25 %');
  await expect(button(page, /^Point 2/)).toContainText('75 %');
  expect(new Set((await mapScene(page)).markers.map(({ color }) => color)).size).toBe(2);
});

test('a point is dropped at the user’s own position', async ({ page, admin, context }) => {
  const [longitude, latitude] = at(100, 50);
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ longitude, latitude, accuracy: 3 });
  await prepareFarm(admin);
  await signIn(page, admin);
  await openMore(page, 'Scouting and soil sessions');
  await button(page, 'New session').click();
  await page.getByRole('radio', { name: 'Soil sampling' }).click();
  await expect(button(page, 'Field: West')).toBeVisible();
  await page.getByRole('switch', { name: 'Lay out a grid' }).click();
  await button(page, 'Start session').click();
  await button(page, 'Drop at my position').click();
  await button(page, 'Save point').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect
    .poll(async () => (await mapScene(page)).markers)
    .toMatchObject([
      { label: '1', position: [expect.closeTo(longitude, 6), expect.closeTo(latitude, 6)] },
    ]);
});
