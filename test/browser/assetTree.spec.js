import { createAsset } from '../../src/services/assets.js';
import saveFarm from '../support/farm.js';
import { openDevice } from '../support/people.js';
import { arrived } from './editorSteps.js';
import { button, expect, expectAccessible, openTab, shown, signIn, test } from './harness.js';

test('a field moves to another farm with its zone, and is deleted from its page', async ({
  page,
  admin,
}) => {
  const device = await openDevice(admin);
  const { south } = await saveFarm(device);
  const hill = await createAsset(device, { name: 'Hill Farm', level: 'farm' });
  await device.write((tx) => tx.save('assets', { id: south.id, properties: { SOIL: 'Loam' } }));
  await device.sync();
  await signIn(page, admin);
  await openTab(page, 'Assets');
  await button(page, 'Actions for Côte Sud').click();
  await button(page, 'Move').click();
  await expect(page.getByRole('radio')).toHaveText([/Hill Farm/, /Home Farm/]);
  await expect(page.getByRole('radio', { name: /Home Farm/ })).toBeChecked();
  await expectAccessible(page);
  await page.getByRole('radio', { name: /Hill Farm/ }).click();
  await expect(button(page, /^Hill Farm/)).toContainText('1 field · 16 ha');
  await expect(button(page, /^Home Farm/)).toContainText('2 fields · 37.32 ha');
  await arrived(device, 'Côte Sud', ({ parentId }) => parentId === hill.id);

  await button(page, /^Côte Sud/).click();
  await expect(button(page, /^Wet corner/)).toBeVisible();
  await button(page, 'Imported details').click();
  await expect(shown(page, 'Loam')).toBeVisible();
  await button(page, 'Actions for Côte Sud').click();
  await button(page, 'Delete').click();
  await button(page.getByRole('alertdialog'), 'Delete').click();
  await expect(button(page, /^Hill Farm/)).toHaveText('Hill FarmFarm');
  await button(page, 'Undo').click();
  await expect(button(page, /^Hill Farm/)).toContainText('1 field');
});

test('a long list keeps its place behind a page, and nothing is cut off at twice the text size', async ({
  page,
  admin,
}) => {
  const device = await openDevice(admin);
  for (let i = 10; i < 50; i += 1) await createAsset(device, { name: `Farm ${i}`, level: 'farm' });
  await device.sync();
  await signIn(page, admin);
  await page.evaluate(() => document.documentElement.style.setProperty('font-size', '200%'));
  await openTab(page, 'Assets');
  await button(page, /^Farm 11/).hover();
  const last = button(page, /^Farm 49/);
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(last).toBeInViewport({ timeout: 500 });
  }).toPass();
  await last.click();
  for (const name of ['Back', 'Map', 'New record', 'Actions for Farm 49'])
    await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  await button(page, 'Back').click();
  await expect(last).toBeInViewport();
});
