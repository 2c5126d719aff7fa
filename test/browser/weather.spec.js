import moment from 'moment';
import { createAsset } from '../../src/services/assets.js';
import { publishTemplate } from '../../src/services/templates.js';
import { saveDays, saveGddSettings, setStation } from '../../src/services/weather.js';
import { field } from '../support/formFields.js';
import { createAdmin, openDevice } from '../support/people.js';
import scoutedFarm from '../support/scoutedFarm.js';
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

// The browser and the test runner have to agree on when yesterday was.
test.use({ timezoneId: 'UTC' });

const daysAgo = (count) => moment.utc().subtract(count, 'days').format('YYYY-MM-DD');

const openFarm = async (page, admin, stationId) => {
  const office = await openDevice(admin);
  const farm = await createAsset(office, { name: 'Home farm', level: 'farm', parentId: null });
  if (stationId) await setStation(office, { assetId: farm.id, stationId });
  await office.sync();
  await signIn(page, admin);
};

const chooseFile = async (page, text) => {
  await button(page, 'Import CSV').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose file').click();
  await (
    await chooser
  ).setFiles({ name: 'data.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
};

const saveSheet = async (page) => {
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toHaveCount(0);
};

test('acceptance 8: three typed days give the dashboard a cumulative GDD of 20', async ({
  page,
  admin,
}) => {
  await openFarm(page, admin);
  await openMore(page, 'Weather stations');
  await button(page, 'Name a station').click();
  await button(page, /^Home farm/).click();
  await input(page, 'Station').fill('Hill');
  await saveSheet(page);
  await button(page, 'Edit').click();
  await page.getByLabel('Season start').fill(daysAgo(4));
  await saveSheet(page);
  await expectAccessible(page);
  await button(page, 'Back').click();

  for (const [ago, max, min] of [
    [4, '28', '12'],
    [2, '35', '8'],
    [1, '9', '2'],
  ]) {
    await button(page, 'Add day').click();
    await page.getByLabel('Date', { exact: true }).fill(daysAgo(ago));
    await input(page, 'Maximum').fill(max);
    await input(page, 'Minimum').fill(min);
    await saveSheet(page);
  }
  await openMore(page, 'Dashboard');
  await expect(shown(page, /^20 °C-days$/)).toBeVisible();
  await expect(shown(page, 'Days missing').locator('..')).toHaveText('Days missing1');
  await expect(page.getByRole('img', { name: /^Chart.*: 10 °C-days.*: 20 °C-days/ })).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Add missing days').click();
  await expectAccessible(page);
  await button(page, /1 day missing/).click();
  await expect(page.getByLabel('Date', { exact: true })).toHaveValue(daysAgo(3));
  await input(page, 'Maximum').fill('20');
  await input(page, 'Minimum').fill('10');
  await saveSheet(page);
  await expect(button(page, /missing/)).toHaveCount(0);
  await button(page, 'Back').click();
  await expect(shown(page, /^25 °C-days$/)).toBeVisible();
});

test("a station's file asks for its unit and date order, and a second import adds nothing", async ({
  page,
  admin,
}) => {
  await openFarm(page, admin, 'Hill');
  await openMore(page, 'Weather stations');
  for (const outcome of [
    'Rows added2Corrected0Already here0',
    'Rows added0Corrected0Already here2',
  ]) {
    await chooseFile(
      page,
      'Hill\n\nDate;Max;Min\n01/05/2026;82,4;53,6\n02/05/2026;95;46,4\n03/05/2026;-999;40',
    );
    await button(page, 'Import').click();
    await expect(page.getByRole('alert')).toContainText('Choose the unit');
    await page.getByRole('radio', { name: '°F' }).click();
    await expect(shown(page, /“01\/05\/2026” in row 4/)).toBeVisible();
    await page.getByRole('radio', { name: 'Day first' }).click();
    await expect(shown(page, 'No value: row 6')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Import').click();
    await expect(shown(page, 'Rows added').locator('../..')).toContainText(outcome);
    await button(page, 'Done').click();
  }
  await expect(button(page, /Max 28 °C · Min 12 °C/)).toContainText(/May 1|1 May/);
});

test('a new sensor takes imported and typed readings, and lists its latest', async ({
  page,
  admin,
}) => {
  await openFarm(page, admin);
  await openMore(page, 'Sensors');
  await button(page, 'Add sensor').click();
  await input(page, 'Name').fill('Shed logger');
  await button(page, 'Asset').click();
  await page.getByRole('radio', { name: /Home farm/ }).click();
  // A measure of the user's own naming is converted too, if its unit is a known one.
  await page.getByRole('radio', { name: 'Something else' }).click();
  await input(page, 'What it measures').fill('Grain temp');
  await input(page, 'Unit').fill('°C');
  await expectAccessible(page);
  await saveSheet(page);
  await button(page, /^Shed logger/).click();
  await chooseFile(page, '"#","Date Time, GMT-04:00","Grain temp, °F"\n1,06/21/26 01:00:00 PM,68');
  await button(page, 'Import').click();
  await button(page, 'Done').click();
  await expect(button(page, /20 °C$/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Add reading').click();
  await input(page, 'Grain temp').fill('-1,5');
  await saveSheet(page);
  await button(page, 'Back').click();
  await expect(button(page, /^Shed logger/)).toContainText('-1.5 °C');
  await expectAccessible(page);
});

test("a field's page shows imperial GDD for the season and since planting, and takes new work", async ({
  page,
  server,
}) => {
  const admin = await createAdmin(server.url, { unitSystem: 'imperial' });
  const office = await openDevice(admin);
  const { farm, south, submit } = await scoutedFarm(office);
  const fields = [field('crop', 'text', { meaning: 'crop' })];
  const planting = await publishTemplate(office, {
    name: 'Planting',
    category: 'planting',
    fields,
  });
  await submit(
    planting,
    south,
    { crop: 'Corn' },
    { capturedAt: `${daysAgo(3)}T12:00:00.000Z`, utcOffsetMin: 0 },
  );
  await setStation(office, { assetId: farm.id, stationId: 'Hill' });
  await saveGddSettings(office, { seasonStart: daysAgo(5) });
  await saveDays(office, {
    stationId: 'Hill',
    days: [4, 3].map((ago) => ({ date: daysAgo(ago), tMaxC: 28, tMinC: 12 })),
  });
  await office.sync();

  await signIn(page, admin);
  await openTab(page, 'Assets');
  await page.getByRole('searchbox').filter({ visible: true }).fill('South');
  await button(page, /^South/).click();
  await expect(shown(page, /^36 °F-days$/)).toBeVisible();
  await expect(shown(page, 'Base 50 °F')).toBeVisible();
  await expect(shown(page, 'Since planting').locator('..')).toContainText('18 °F-days');
  await button(page, 'New work order').first().click();
  await input(page, 'Title').fill('Check emergence');
  await button(page, 'Save').click();
  await expect(button(page, /^Check emergence/)).toContainText('South');
});
