import fs from 'node:fs';
import Papa from 'papaparse';
import { SIZES } from '../support/chromium.js';
import { createMember, openDevice } from '../support/people.js';
import scoutedFarm from '../support/scoutedFarm.js';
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

test.beforeEach(async ({ admin }) => {
  const office = await openDevice(admin);
  await scoutedFarm(office);
  await office.sync();
});

const choose = async (page, label, name) => {
  await button(page, label).click();
  await page.getByRole('radio', { name }).click();
};

test("acceptance 12: a CSV of one field's scouting lists only those records, with the asset's name", async ({
  page,
  admin,
}) => {
  await signIn(page, admin);
  await openMore(page, 'Export');
  await choose(page, 'Asset', 'Peña 北');
  await choose(page, 'Form', 'Scouting');
  await expect(shown(page, '2 records')).toBeVisible();
  await expectAccessible(page);
  const download = page.waitForEvent('download');
  await button(page, 'Export').click();
  const text = fs.readFileSync(await (await download).path(), 'utf8');
  const { data } = Papa.parse(text, { header: true, skipEmptyLines: true });
  expect(data.map(({ Asset, Farm, Pest }) => [Asset, Farm, Pest])).toEqual([
    ['Peña 北', 'Home farm', 'Aphid'],
    ['Peña 北', 'Home farm', 'Slug'],
  ]);
});

test("the dashboard's filter narrows its counts and the PDF, and a row opens its record for editing", async ({
  page,
  admin,
}) => {
  await signIn(page, admin);
  await openMore(page, 'Dashboard');
  const counts = page.getByRole('group', { name: 'Records by category' });
  await expect(counts).toContainText('Scouting3');
  await button(page, 'Filter').click();
  await choose(page, 'Asset', 'South');
  await button(page, 'Done').click();
  await expect(counts).toContainText('Scouting1');
  await button(page, /^Scouting/).click();
  await expect(input(page, 'Pest')).toHaveValue('Mite');
  await button(page, 'Back').click();

  await button(page, 'Export').click();
  await page.getByRole('radio', { name: 'PDF summary' }).click();
  await button(page, 'Print or save as PDF').click();
  const printed = page.frameLocator('iframe[name=print]').locator('body');
  await expect(printed).toContainText('Pest: Mite');
  await expect(printed).not.toContainText('Aphid');
  await expect(printed).toHaveCSS('color', 'rgb(11, 57, 84)');
});

test("at a desk the dashboard works by keyboard, and a worker can only read another's record", async ({
  page,
  admin,
}) => {
  await page.setViewportSize(SIZES.desktop);
  await signIn(page, await createMember(admin, 'worker'));
  await openMore(page, 'Dashboard');
  await expect(shown(page, 'Work and hours are your own.')).toBeVisible();
  await button(page, 'Form').press('Enter');
  await page.getByRole('radio', { name: 'Spray' }).press('Space');
  await expect(page.getByRole('group', { name: 'Records by category' })).toHaveText(/1Input1$/);
  await expectAccessible(page);
  await button(page, /^Spray Peña 北/).press('Enter');
  await expect(page.getByRole('heading', { name: 'Spray' })).toBeVisible();
  await expect(button(page, 'Edit')).toHaveCount(0);
  await expect(page.getByRole('textbox')).toHaveCount(0);
});
