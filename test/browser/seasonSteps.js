import { openDevice } from '../support/people.js';
import { seasonFarm } from '../support/seasonFarm.js';
import { button, openMore } from './harness.js';

/** The admin's other device, which has synced the starter forms and three fields. */
export const prepareFarm = async (admin) => {
  const device = await openDevice(admin);
  const farm = await seasonFarm(device);
  await device.sync();
  return { device, ...farm };
};

/** Picks an option in the sheet that a field opens. */
export const choose = async (page, label, option) => {
  await page.getByRole('button', { name: new RegExp(`^${label}`) }).click();
  await page.getByRole('dialog').last().getByText(option, { exact: true }).click();
};

/** Opens the set-up of a rapid session on a field. */
export const newSession = async (page, mode, field) => {
  await openMore(page, 'Scouting and soil sessions');
  await button(page, 'New session').click();
  await page.getByRole('radio', { name: mode }).click();
  await choose(page, 'Field', field);
};
