import { publishTemplate } from '../../src/services/templates.js';
import { openDevice } from '../support/people.js';
import { seedFields } from '../support/records.js';
import { button, expect, openTab, shown, signIn } from './harness.js';

/** Two fields and a published "Test form". `stored()` gives the records that the server then has. */
export const seed = async (admin, fields, category = 'custom') => {
  const device = await openDevice(admin);
  const places = await seedFields(device);
  const version = await publishTemplate(device, { name: 'Test form', category, fields });
  await device.sync();
  const stored = async () => {
    await device.sync();
    const rows = await device.db.all('SELECT * FROM records WHERE deleted = 0 ORDER BY areaHa');
    return rows.map((row) => ({ ...row, values: JSON.parse(row.values) }));
  };
  return { device, version, stored, ...places };
};

/** Signs in and opens the test form. */
export const begin = async (page, person) => {
  await signIn(page, person);
  await openTab(page, 'Records');
  await button(page, 'New record').click();
  await button(page, /Test form/).click();
};

export const submit = async (page, name = 'Submit') => {
  await button(page, name).click();
  await expect(shown(page, /records? submitted/i)).toBeVisible();
};
