import { submitRecord } from '../../src/services/records.js';
import { q } from '../support/formFields.js';
import { builderOn, openSoilTest, PH, seed, startRecord, TEXTURE } from './builderSteps.js';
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

test('a tank-mix spray form is built from nothing and filled in', async ({ page, admin }) => {
  const { asset } = await seed(admin);
  await signIn(page, admin);
  const { start, add, tap, pick, type, tick, unit, toggle, done, publish } = builderOn(page);
  await start('Spray', 'Chemical');

  await add('Date and time', 'End');
  await toggle('Required');
  await done();
  await add('Number', 'Treated area');
  await unit('Unit', 'ha');
  await toggle('Start with the asset’s area');
  await done();
  await add('Repeating group', 'Products');
  await type('Name of one row', 'Product');
  await toggle('Required');
  await done();
  await add('Text', 'Name', 'Products');
  await tap('Meaning');
  await tick('radio', 'Product applied');
  await done();
  await add('Single choice', 'Kind', 'Products');
  await type('New choices', '• Pesticide\r\n• Adjuvant\r\n\r\n• pesticide\r\n');
  await tap('Add 2 choices');
  await expectAccessible(page);
  await done();
  await add('Text', 'Registration', 'Products');
  await tap('Required only when…');
  await pick('Kind');
  await tick('checkbox', 'Pesticide');
  await pick('Use this');
  await expect(shown(page, 'Required only when Kind is Pesticide')).toBeVisible();
  await expectAccessible(page);
  await done();
  await done();
  await add('Number', 'Rate', 'Products');
  await unit('Unit', 'L/ha');
  await unit('Other units', 'kg/ha', 'checkbox');
  await type('Minimum', '0');
  await type('Warn above', '5');
  await done();
  await add('Number', 'Re-entry', 'Products');
  await unit('Unit', 'h');
  await done();
  await add('Calculated value', 'Amount', 'Products');
  await tap('Set up the calculation');
  await pick(/^Rate/);
  await tap('Multiply by');
  await pick(/^Treated area/);
  await done();
  await expect(button(page, 'Unit of the result: L')).toBeVisible();
  await expect(button(page, 'Or: kg')).toBeVisible();
  await done();
  await add('Calculated value', 'Safe to enter');
  await tap('Set up the calculation');
  await pick('End');
  await tap('Add');
  await pick('A total of rows');
  await expectAccessible(page);
  await pick(/^Highest Re-entry/);
  await expectAccessible(page);
  await done();
  await done();
  await expect(shown(page, 'End + highest Re-entry')).toBeVisible();
  await expectAccessible(page);
  await publish(1);
  await expectAccessible(page);

  await startRecord(page, 'Spray');
  await page.getByLabel('End', { exact: true }).fill('2026-06-01T14:00');
  const fillProduct = async (index, [name, kind, rate, hours]) => {
    const row = page.getByRole('group', { name: `Product ${index}`, exact: true });
    if (!(await row.count())) await tap(`Add Product ${index}`);
    await input(row, 'Name').fill(name);
    await row.getByRole('radio', { name: kind }).click();
    await input(row, 'Rate').fill(rate);
    await input(row, 'Re-entry').fill(hours);
    return row;
  };
  const first = await fillProduct(1, ['Glyphosate', 'Pesticide', '6', '48']);
  const second = await fillProduct(2, ['Ammonium sulphate', 'Adjuvant', '2', '12']);
  await button(second, 'Unit of Rate: L/ha').click();
  await tick('radio', 'kg/ha');
  const amount = first.getByRole('group', { name: 'Amount' });
  await expect(amount).toContainText(`${Number((6 * asset.areaHa).toFixed(2))} L`);
  await type('Treated area', '12,5');
  await expect(amount).toContainText('75 L');
  await expect(first).toContainText('Usually 5 L/ha or less');
  await expect(second.getByRole('group', { name: 'Amount' })).toContainText('25 kg');
  await expect(page.getByRole('group', { name: 'Safe to enter' })).toContainText(
    /Jun 3, 2026.*2:00/,
  );
  await tap('Submit');
  await expect(first.getByRole('alert')).toContainText('Fill this in.');
  await expect(second.getByRole('alert')).toHaveCount(0);
  await input(first, 'Registration').fill('524-549');
  await tap('Submit');
  await expect(shown(page, 'Record submitted')).toBeVisible();
});

test('acceptance 6: old records keep their fields, and new ones use version 2', async ({
  page,
  admin,
}) => {
  const { device, farm, version } = await seed(admin, [PH, TEXTURE]);
  const values = { ph: q(6.5), texture: 'Silty clay' };
  await submitRecord(device, { templateVersionId: version.id, assetId: farm.id, values });
  await device.sync();
  await openSoilTest(page, admin);
  const { add, tap, pick, type, done } = builderOn(page);

  await tap(/^pH/);
  await type('Label', 'Acidity');
  await done();
  await tap('Actions for Texture');
  await pick('Remove');
  await add('Number', 'Cores');
  await done();
  await tap('Actions for Acidity');
  await pick('Add a field below');
  await pick('Yes or no');
  await type('Label', 'Limed');
  await done();
  await expect(button(page, /^(Acidity|Limed|Cores) /)).toHaveText([/Acidity/, /Limed/, /Cores/]);
  await tap('Publish');
  for (const change of ['Label: pH → Acidity', 'Added · Number', 'Removed · Text']) {
    await expect(shown(page, change)).toBeVisible();
  }
  await expectAccessible(page);
  await tap('Publish version 2');

  await startRecord(page, 'Soil test');
  await expect(input(page, 'Texture')).toHaveCount(0);
  await type('Acidity', '7');
  await type('Cores', '12');
  await tap('Submit');
  await expect(shown(page, 'Record submitted')).toBeVisible();
  await done();

  await openTab(page, 'Records');
  await tap(/^Soil test.*Home farm/);
  await expect(shown(page, 'Soil test, version 1')).toBeVisible();
  await expect(shown(page, /^pH$/)).toBeVisible();
  await expect(shown(page, /^Silty clay$/)).toBeVisible();
  await expect(shown(page, /^Cores$/)).toHaveCount(0);
  await tap('Back');
  await tap(/^Soil test.*Long field/);
  await expect(shown(page, 'Soil test, version 2')).toBeVisible();
  await expect(shown(page, /^Cores$/)).toBeVisible();
});
