import { arrived, figures, NORTH, openFarm, sketched, startDrawing } from './editorSteps.js';
import { button, expect, expectAccessible, input, openMore, test } from './harness.js';
import { mapScene } from './mapTouch.js';

const tab = (page, name) => page.getByRole('tab', { name });

/** The names of all that Tab stops at, in one round of the page. */
const tabStops = async (page, presses) => {
  const names = new Set();
  for (let i = 0; i < presses; i += 1) {
    await page.keyboard.press('Tab');
    names.add(await page.evaluate(() => document.activeElement.ariaLabel));
  }
  return [...names];
};

test('covered screens take no focus, and screens and sheets give it back', async ({
  page,
  admin,
}) => {
  await openFarm(page, admin, NORTH);
  await expectAccessible(page);
  await tab(page, 'Map').press('ArrowRight');
  await page.keyboard.press('Space');
  await expect(button(page, 'Actions for North')).toBeVisible();
  const stops = await tabStops(page, 20);
  expect(stops).toContain('Actions for North');
  expect(stops).not.toContain('Zoom in');
  await expectAccessible(page);

  await button(page, 'Actions for North').press('Enter');
  await expect(button(page, 'Close')).toBeFocused();
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(button(page, 'Actions for North')).toBeFocused();
  await page.keyboard.press('Enter');
  await button(page, 'Rename').press('Enter');
  await expect(input(page, 'Name')).toBeFocused();
  await input(page, 'Name').fill('Top');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Actions for Top')).toBeFocused();

  await button(page, /^Top/).press('Enter');
  await expect(page.getByRole('heading', { name: 'Top' })).toBeVisible();
  await page.keyboard.press('Tab');
  await expect(button(page, 'Back')).toBeFocused();
  await expectAccessible(page);
  await page.keyboard.press('Enter');
  await expect(button(page, /^Top/)).toBeFocused();
});

test('Enter submits a sheet, and the page names its language', async ({ page, admin }) => {
  await openFarm(page, admin);
  await openMore(page, 'Settings');
  await expectAccessible(page);
  await button(page, 'Change password').press('Enter');
  await page.getByLabel('Current password', { exact: true }).press('Enter');
  await expect(page.getByRole('dialog').getByRole('alert').first()).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');
  await page.getByRole('combobox', { name: 'Language' }).selectOption('es');
  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
});

test('a field is drawn, saved and opened with the keys alone', async ({ page, admin }) => {
  const device = await openFarm(page, admin);
  const map = page.locator('iframe').filter({ visible: true }).contentFrame().locator('#map');
  const keys = async (...names) => {
    for (const name of names) await page.keyboard.press(name);
  };
  await startDrawing(page);
  const { zoom } = (await mapScene(page)).view;
  await button(page, 'Back').press('Tab');
  await expect(map).toBeFocused();
  await keys('+');
  expect((await mapScene(page)).view.zoom).toBeCloseTo(zoom + 1);
  await keys('Enter');
  for (const arrow of ['ArrowRight', 'ArrowDown', 'ArrowLeft']) await keys(arrow, arrow, 'Enter');
  await expect.poll(async () => (await sketched(page))[0].length).toBe(4);
  await expect(figures(page)).toContainText('Edges');
  await button(page, 'Save').press('Enter');
  await expect(input(page, 'Name')).toBeFocused();
  await page.keyboard.type('Square');
  await keys('Enter');
  expect((await arrived(device, 'Square')).areaHa).toBeGreaterThan(0);

  await button(page, 'Close').press('Enter');
  await map.press('Enter');
  await expect(page.getByRole('heading', { name: 'Square' })).toBeVisible();
  await keys('Escape');
  await expect(page.getByRole('heading', { name: 'Square' })).toHaveCount(0);
});
