import { NORTH, openFarm } from './editorSteps.js';
import { button, expect, expectAccessible, input, openMore, test } from './harness.js';

test.use({ hasTouch: false });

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
