import fs from 'node:fs';
import Papa from 'papaparse';
import { openDevice } from '../support/people.js';
import scoutedFarm from '../support/scoutedFarm.js';
import { button, expect, openMore, shown, signIn, test } from './harness.js';

test.beforeEach(async ({ page, admin }) => {
  const office = await openDevice(admin);
  await scoutedFarm(office);
  await office.sync();
  await signIn(page, admin);
});

const choose = async (page, label, name) => {
  await button(page, label).click();
  await page.getByRole('radio', { name }).click();
};

test("acceptance 12: a CSV of one field's scouting lists only those records, with the asset's name", async ({
  page,
}) => {
  await openMore(page, 'Export');
  await choose(page, 'Asset', 'Peña 北');
  await choose(page, 'Form', 'Scouting');
  await expect(shown(page, '2 records')).toBeVisible();
  const download = page.waitForEvent('download');
  await button(page, 'Export').click();
  const text = fs.readFileSync(await (await download).path(), 'utf8');
  const { data } = Papa.parse(text, { header: true, skipEmptyLines: true });
  expect(data.map(({ Asset, Farm, Pest }) => [Asset, Farm, Pest])).toEqual([
    ['Peña 北', 'Home farm', 'Aphid'],
    ['Peña 北', 'Home farm', 'Slug'],
  ]);
});

test("the dashboard's filter narrows its counts and the PDF, and a row opens its record", async ({
  page,
}) => {
  await openMore(page, 'Dashboard');
  const counts = page.getByRole('group', { name: 'Records by category' });
  await expect(counts).toContainText('Scouting3');
  await button(page, 'Filter').click();
  await choose(page, 'Asset', 'South');
  await button(page, 'Done').click();
  await expect(counts).toContainText('Scouting1');
  await button(page, /^Scouting/).click();
  await expect(button(page, 'Edit')).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'Export').click();
  await page.getByRole('radio', { name: 'PDF summary' }).click();
  await button(page, 'Export').click();
  const printed = page.frameLocator('iframe[name=print]').locator('body');
  await expect(printed).toContainText('Pest: Mite');
  await expect(printed).not.toContainText('Aphid');
  await expect(printed).toHaveCSS('color', 'rgb(11, 57, 84)');
});
