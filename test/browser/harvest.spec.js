import { createMember, openDevice } from '../support/people.js';
import { jobsOn } from '../support/seasonFarm.js';
import { button, expect, input, openTab, shown, signIn, test } from './harness.js';
import { choose, prepareFarm } from './seasonSteps.js';

test('a harvest of two fields is shared out by area', async ({ page, admin }) => {
  await prepareFarm(admin);
  await signIn(page, admin);
  await openTab(page, 'Records');
  await button(page, 'New record').click();
  await button(page, /^Grain harvest/).click();
  await button(page, 'Several fields').click();
  for (const name of [/West/, /East/]) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Done').click();
  await expect(shown(page, /shared out by area: Gross weight, Tare weight/)).toBeVisible();
  await choose(page, 'Crop', 'Corn');
  const load = { 'Gross weight': '35000', 'Tare weight': '10000', Moisture: '15.5' };
  for (const [label, text] of Object.entries(load)) await input(page, label).fill(text);
  await page
    .getByRole('radiogroup', { name: /^Final harvest/ })
    .getByRole('radio', { name: 'Yes' })
    .click();
  await button(page, /^Submit/).click();
  // 25 t from 10 and 40 ha.
  for (const net of ['5,000', '20,000']) await expect(shown(page, `Corn, ${net} kg`)).toBeVisible();
});

test('a load entered twice says so, and can be counted after all', async ({ page, admin }) => {
  const { device, forms, fields } = await prepareFarm(admin);
  for (const each of [device, await openDevice(await createMember(admin, 'worker'))]) {
    await jobsOn(each, forms).harvest(fields[0], '2026-10-01');
    await each.sync();
  }
  await signIn(page, admin);
  await openTab(page, 'Records');
  await button(page, /Grain harvest.*Test worker/).click();
  await expect(shown(page, '1 load was entered twice, and counts once.')).toBeVisible();
  await button(page, 'It is a separate load').click();
  await expect(shown(page, /entered twice/)).toHaveCount(0);
});
