import { saveEquipment } from '../../src/services/equipment.js';
import { saveReadings, saveSensor } from '../../src/services/sensors.js';
import { field, number } from '../support/formFields.js';
import { createMember } from '../support/people.js';
import { jobsOn, of } from '../support/seasonFarm.js';
import {
  button,
  expect,
  expectAccessible,
  input,
  openTab,
  shown,
  signIn,
  test,
} from './harness.js';
import { begin, seed, submit } from './recordSteps.js';
import { choose, prepareFarm } from './seasonSteps.js';

test('by keyboard alone: a wrong number is put right, and a sensor, machine and person are picked', async ({
  page,
  admin,
}) => {
  const worker = await createMember(admin, 'worker');
  const { device, north, stored } = await seed(admin, [
    number('pH', null, { max: 14 }),
    number('cores', null, { required: true }),
    ...['sensor', 'equipment', 'person'].map((type) => field(type, type)),
  ]);
  const machine = await saveEquipment(device, { name: 'Corer' });
  await saveEquipment(device, { name: 'Sold corer', active: false });
  const probe = { assetId: north.id, name: 'Probe', metric: 'moisture', unit: '%' };
  const { id: sensorId } = await saveSensor(device, probe);
  const reading = { at: '2026-06-01T14:00:00.000Z', value: 23.5 };
  await saveReadings(device, { sensorId, readings: [reading] });
  await device.sync();
  await begin(page, admin);

  const { keyboard } = page;
  await input(page, 'pH').pressSequentially('65');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await keyboard.press('Enter');
  await expect(input(page, 'cores')).toBeFocused();
  await expect(page.getByRole('alert')).toHaveText([/Must be 14 or less/]);
  await input(page, 'pH').fill('6.5');
  await button(page, 'Submit').press('Enter');
  await expect(input(page, 'cores')).toBeFocused();
  await keyboard.type('8');

  const pick = async (label, name, count) => {
    await button(page, label).press('Enter');
    await expect(page.getByRole('dialog').getByRole('radio')).toHaveCount(count);
    await page.getByRole('radio', { name }).press('Space');
    await expect(button(page, `${label}: ${name}`)).toBeFocused();
  };
  await pick('sensor', 'Probe', 1);
  await expect(input(page, 'sensor: reading')).toHaveValue('23.5');
  await pick('equipment', 'Corer', 1);
  await pick('person', 'Test worker', 2);
  await submit(page);
  const values = {
    sensor: { sensorId, unit: '%', ...reading },
    equipment: machine.id,
    person: worker.memberId,
  };
  await expect.poll(stored).toMatchObject([{ status: 'submitted', values }]);
  await button(page, 'Done').click();
  await button(page, /^Test form/).click();
  for (const text of [/^23\.5 % · Probe/, /^Corer$/, /^Test worker$/]) {
    await expect(shown(page, text)).toBeVisible();
  }
});

test('a spray takes its field’s crop, folds finished products and lists what is still needed', async ({
  page,
  admin,
}) => {
  const { device, forms, fields } = await prepareFarm(admin);
  const soybean = { crop: 'Soybean', population: of(300_000, 'seeds/ha') };
  await jobsOn(device, forms).plant(fields[0], '2026-05-01', soybean);
  await device.sync();
  await signIn(page, admin);
  await openTab(page, 'Records');
  await button(page, 'New record').click();
  await page.getByRole('searchbox', { name: 'Search', exact: true }).fill('spray');
  await button(page, /^Spray/).click();
  await choose(page, 'Field or asset', 'West');
  await expect(button(page, 'Crop: Soybean')).toBeAttached();
  await choose(page, 'Field or asset', 'Middle');
  await expect(button(page, 'Crop')).toBeAttached();

  await input(page, 'Product name').fill('Glyphosate');
  await input(page, 'Rate').fill('2');
  await button(page, 'Add Product 2').click();
  const first = button(page, /^Product 1/);
  await expect(first).toContainText('Glyphosate · 2 L/ha · 40 L');
  await expect(input(page, 'Product name')).toBeFocused();
  await input(page, 'Carrier rate').fill('100');
  await input(page, 'Tank size').fill('1500');
  await expect(first).toContainText('Product in a full tank: 30 L');

  await input(page, 'Product name').fill('Azoxy Pro');
  await button(page, /^Product 2/).click();
  await expect(button(page, /^Product 2/)).toContainText('Check: Rate');
  await expectAccessible(page);
  await button(page, 'Go to a section').click();
  await expect(button(page, /^Products/)).toContainText('1 answer still needed');
  await button(page, /^Crop and conditions/).click();
  await expect(input(page, 'Growth stage')).toBeInViewport();

  await input(page, 'Target').fill('Weeds');
  await button(page, 'Submit').click();
  await expect(input(page, 'Rate')).toBeFocused();
  await expect(input(page, 'Rate')).toBeInViewport();
  await input(page, 'Rate').fill('0.5');
  await submit(page);
  await expect(shown(page, 'Azoxy Pro: Total product')).toBeVisible();
});

test.describe('in Spanish', () => {
  test.use({ locale: 'es-ES' });

  test('a decimal comma is read, and figures and dates follow the locale', async ({
    page,
    admin,
  }) => {
    const fields = [number('dosis', 'seeds/ha'), field('dia', 'date', { default: '2026-06-01' })];
    const { stored } = await seed(admin, fields);
    await page.goto(admin.api.baseUrl);
    await page.getByRole('textbox').first().fill(admin.email);
    await page.getByLabel('Contraseña', { exact: true }).fill(admin.password);
    await page.keyboard.press('Enter');
    await button(page, new RegExp(admin.orgName)).click();
    await openTab(page, 'Registros');
    await button(page, 'Nuevo registro').click();
    await button(page, /^Test form/).click();
    await input(page, 'dosis').fill('80.000,5');
    await button(page, 'Enviar').click();
    await button(page, 'Listo').click();
    await button(page, /^Test form/).click();
    await expect(shown(page, /^80\.000,5 semillas\/ha$/)).toBeVisible();
    await expect(shown(page, /^1 jun 2026$/)).toBeVisible();
    await expect.poll(stored).toMatchObject([{ values: { dosis: of(80_000.5, 'seeds/ha') } }]);
  });
});
