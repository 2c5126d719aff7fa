import moment from 'moment';
import { trace } from '../../src/services/trace.js';
import { jobsOn, of } from '../support/seasonFarm.js';
import { at } from '../support/shapes.js';
import {
  button,
  expect,
  expectAccessible,
  input,
  openMore,
  openTab,
  shown,
  signIn,
  test,
} from './harness.js';
import { tapMap, viewMap } from './mapTouch.js';
import { choose, newSession, prepareFarm } from './seasonSteps.js';

const MIDDLES = { West: at(100, -100), Middle: at(550, -100), East: at(1300, -100) };
const daysAgo = (days) => moment.utc().subtract(days, 'days').format('YYYY-MM-DD');

/** Selects fields on the map and opens one form for them. */
const openForm = async (page, form, names) => {
  await openTab(page, 'Map');
  await viewMap(page, [...at(-100, -300), ...at(2100, 300)]);
  await button(page, 'Select fields').click();
  for (const name of names) await tapMap(page, MIDDLES[name]);
  await button(page, /^New record/).click();
  await button(page, new RegExp(`^${form}`)).click();
};

const finish = async (page) => {
  await expect(shown(page, /records? submitted/i)).toBeVisible();
  await button(page, 'Done').click();
};

const fillIn = async (scope, answers) => {
  for (const [label, text] of Object.entries(answers)) await input(scope, label).fill(text);
};

test('a season on three fields: plant, spray, scout, sample, harvest and trace', async ({
  page,
  admin,
}) => {
  test.setTimeout(240_000);
  await prepareFarm(admin);
  await signIn(page, admin);

  await openForm(page, 'Planting', Object.keys(MIDDLES));
  await choose(page, 'Crop', 'Corn');
  await page.getByLabel('Planting date').fill(daysAgo(150));
  await fillIn(page, { Variety: 'P1197', 'Seed lot': 'S-77', 'Seeding rate': '80000' });
  await button(page, /^Submit/).click();
  // 80,000 seeds/ha on 10, 20 and 40 ha.
  await expect(shown(page, /^800,000 seeds$/)).toBeVisible();
  await finish(page);

  await openForm(page, 'Spray', Object.keys(MIDDLES));
  await fillIn(page, { Target: 'Weeds' });
  const product = (n) => page.getByRole('group', { name: `Product ${n}`, exact: true });
  const details = (name, rate, hours, days) => ({
    'Product name': name,
    Rate: rate,
    'Re-entry interval': hours,
    'Pre-harvest interval': days,
  });
  await fillIn(product(1), details('Glyphosate', '2', '12', '7'));
  await button(page, 'Add Product 2').click();
  await fillIn(product(2), details('Azoxy Pro', '0.5', '48', '21'));
  await page.getByLabel('Start', { exact: true }).fill(`${daysAgo(1)}T13:00`);
  await page.getByLabel('End', { exact: true }).fill(`${daysAgo(1)}T14:00`);
  await button(page, /^Submit/).click();
  for (const litres of ['5 L', '10 L', '40 L', '80 L']) {
    await expect(shown(page, new RegExp(`^${litres}$`))).toBeVisible();
  }
  await finish(page);

  await newSession(page, 'Scouting', 'West');
  await button(page, 'Start session').click();
  const tomorrow = moment.utc().add(1, 'day');
  await expect(
    shown(page, new RegExp(`^Keep out until .*\\b${tomorrow.date()}\\b.*(14|2):00`)),
  ).toBeVisible();
  await tapMap(page, at(60, 100));
  await fillIn(page, {
    'Pest, weed or disease': 'Aphid',
    'Plants checked': '20',
    'Plants affected': '5',
  });
  await expect(shown(page, '25 %')).toBeVisible();
  await button(page, 'Save point').click();
  await button(page, 'End session').click();
  await button(page, 'Back').click();

  await newSession(page, 'Soil sampling', 'Middle');
  await expect(shown(page, '20 points')).toBeVisible();
  await button(page, 'Start session').click();
  await button(page, 'Record point 1').click();
  await button(page, 'Save point').click();
  await expect(shown(page, /^100 m E \(90°\) from point 1$/)).toBeVisible();
  await button(page, 'Back').click();

  await openForm(page, 'Grain harvest', ['West']);
  await choose(page, 'Crop', 'Corn');
  await fillIn(page, {
    'Harvest lot': 'Bin 4/A',
    'Gross weight': '130000',
    'Tare weight': '10000',
    Moisture: '20',
  });
  await page
    .getByRole('radiogroup', { name: /^Final harvest/ })
    .getByRole('radio', { name: 'Yes' })
    .click();
  await button(page, /^Submit/).click();
  const clears = moment.utc().add(20, 'days').date();
  await expect(page.getByRole('alertdialog')).toContainText(
    new RegExp(`West: Azoxy Pro, applied .* no harvest before [^.]*\\b${clears}\\b`),
  );
  await button(page, 'Submit anyway').click();
  await finish(page);

  await openTab(page, 'Assets');
  await page.getByRole('searchbox').fill('East');
  await button(page, /^East/).first().click();
  await expect(shown(page, /^Growing$/)).toBeVisible();
  await expect(shown(page, '3,200,000 seeds').first()).toBeVisible();

  await openMore(page, 'Trace a lot or product');
  await page.getByRole('searchbox', { name: 'Lot or product' }).fill('bin4 a');
  await expectAccessible(page);
  await button(page, /^Bin 4\/A/).click();
  // 120 t at 20% is 120 × 80 ÷ 84.5 = 113.61 t at 15.5%, from 10 ha.
  for (const line of [
    'Corn P1197 · 800,000 seeds · Lot S-77',
    'Glyphosate · 20 L',
    'Azoxy Pro · 5 L',
    '113.61 t · Lot Bin 4/A',
  ]) {
    await expect(shown(page, line)).toBeVisible();
  }
  await button(page, /^Corn \d{4}.*11\.36 t\/ha/).click();
  await expect(shown(page, '113.61 t from 10 ha at 15.5% moisture')).toBeVisible();
  await expectAccessible(page);
  await expect(
    page.getByRole('listitem').filter({ hasText: 'Glyphosate', visible: true }),
  ).toContainText('20 L2 L/ha');
  await expect(page.getByRole('group', { name: 'Timeline' }).getByRole('button')).toHaveText([
    /Grain harvest/,
    /Pest scouting/,
    /Spray/,
    /Planting/,
  ]);
  await button(page, 'Records').click();
  await expect(page.getByRole('button', { name: /West · Test Admin/ })).toHaveCount(4);
  await button(page, 'Back').click();

  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await page.getByRole('searchbox', { name: 'Lot or product' }).fill('AZOXYPRO');
  await button(page, /^Azoxy Pro/).click();
  await expect(page.getByRole('group', { name: /^East/ })).toContainText('Azoxy Pro · 20 L');
  await expect(page.getByRole('group', { name: /^Middle/ })).toContainText('No harvest since.');
  await expect(page.getByRole('group', { name: /^West/ })).toContainText('Lot Bin 4/A');
  await expectAccessible(page);
});

test('another device’s spray closes the field on the map, and its product is suggested', async ({
  page,
  admin,
}) => {
  const { device, forms, fields } = await prepareFarm(admin);
  await jobsOn(device, forms).spray(fields[0], daysAgo(1), { rei: of(96, 'h') });
  await device.sync();
  await signIn(page, admin);
  await viewMap(page, [...at(-100, -300), ...at(2100, 300)]);

  await tapMap(page, MIDDLES.West);
  await expect(shown(page, /^Keep out until .*\.$/)).toBeVisible();
  await openForm(page, 'Spray', ['East']);
  await button(page, /^Glyphosate/).click();
  await expect(input(page, 'Re-entry interval')).toHaveValue('96');
  await expect(shown(page, /^80 L$/)).toBeVisible();
});

test('an admin adds one starter form, and then the rest', async ({ page, admin }) => {
  await signIn(page, admin);
  await openTab(page, 'Records');
  await button(page, 'New record').click();
  await button(page, 'Add starter forms').click();
  await button(page, 'Add Irrigation').click();
  await expect(button(page, /^Irrigation/)).toContainText('Added');
  await expectAccessible(page);
  await button(page, 'Add all 17 forms').click();
  await expect(shown(page, /^Added$/)).toHaveCount(18);
});

test('a spray moved to the earlier season takes its totals along, on every device, and can go back', async ({
  page,
  admin,
}) => {
  const { device, forms, fields } = await prepareFarm(admin);
  const jobs = jobsOn(device, forms);
  await jobs.plant(fields[0], '2024-05-01', { crop: 'Soybeans' });
  await jobs.harvest(fields[0], '2024-10-01', { crop: 'Soybeans' });
  await jobs.spray(fields[0], '2024-10-20');
  await jobs.plant(fields[0], '2025-05-01');
  await device.sync();
  const sprayedCrop = async () => {
    await device.sync();
    const { seasons } = await trace(device.db, { kind: 'product', key: 'glyphosate' }, 9);
    return seasons.map(({ crop }) => crop).join();
  };
  await signIn(page, admin);
  await openTab(page, 'Records');
  await button(page, /^Spray/).click();
  await expect(button(page, /^Corn 2025/)).toBeVisible();

  await button(page, 'Move').click();
  await expectAccessible(page);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Soybeans 2024/ })
    .click();
  await button(page, /^Soybeans 2024.*Moved here by hand/).click();
  await expect(page.getByRole('listitem').filter({ hasText: 'Glyphosate' })).toContainText('20 L');
  await expect.poll(sprayedCrop).toBe('Soybeans');

  await button(page, 'Back').click();
  await button(page, 'Move').click();
  await button(page, 'Let its date decide').click();
  await expect(button(page, /^Corn 2025/)).toBeVisible();
  await expect.poll(sprayedCrop).toBe('Corn');
});
