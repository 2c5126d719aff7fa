import { changeMember } from '../../src/api/accounts.js';
import { createMember, openDevice } from '../support/people.js';
import { fieldRow, plantFarm } from '../sync/farm.js';
import { button, expect, input, openMore, openTab, shown, signIn, test } from './harness.js';

const indicator = (page) => page.getByRole('button', { name: /^Sync:/ }).filter({ visible: true });

const renameEquipment = async (page, from, to) => {
  await openMore(page, 'Equipment');
  await page.getByRole('button', { name: from }).click();
  await input(page, 'Name').fill(to);
  await button(page, 'Save').click();
  await expect(shown(page, 'Pending')).toBeVisible();
  await button(page, 'Back').click();
};

const withSprayer = async (admin) => {
  const office = await openDevice(admin);
  const { id } = await office.write((tx) => tx.save('equipment', { name: 'Sprayer' }));
  await office.sync();
  const nameOnServer = async () => {
    await office.sync();
    return (await office.db.get('SELECT name FROM equipment')).name;
  };
  return { office, id, nameOnServer };
};

test('a record submitted offline is listed as pending, then appears on an open second device', async ({
  page,
  secondPage,
  context,
  admin,
}) => {
  const office = await openDevice(admin);
  await plantFarm(office);
  await office.sync();
  await signIn(secondPage, admin);
  await openTab(secondPage, 'Records');
  await signIn(page, await createMember(admin, 'worker'));

  await context.setOffline(true);
  await openTab(page, 'Records');
  await button(page, 'New record').click();
  await page.getByRole('button', { name: 'Soil test' }).click();
  await page.getByRole('button', { name: /^Field or asset/ }).click();
  await page.getByRole('radio', { name: /^North/ }).click();
  await input(page, 'note').fill('By the gate');
  await button(page, 'Submit').click();
  await button(page, 'Done').click();
  await expect(shown(page, 'Pending')).toBeVisible();
  await expect(indicator(page)).toHaveAccessibleName(/Offline/);
  await indicator(page).click();
  await expect(page.getByRole('dialog').getByText('Soil test')).toBeVisible();
  await button(page, 'Close').click();

  await context.setOffline(false);
  await expect(indicator(page)).toHaveAccessibleName(/Everything is synced/);
  await expect(shown(page, 'Pending')).toBeHidden();
  await expect(shown(secondPage, 'By the gate')).toBeVisible({ timeout: 30_000 });
});

test('an overwritten edit is shown beside the winner, and can be restored', async ({
  page,
  context,
  admin,
}) => {
  const { office, id, nameOnServer } = await withSprayer(admin);
  await signIn(page, await createMember(admin, 'manager'));
  await context.setOffline(true);
  await renameEquipment(page, 'Sprayer', 'Red sprayer');
  await office.write((tx) => tx.save('equipment', { id, name: 'Blue sprayer' }));
  await office.sync();
  await context.setOffline(false);

  await expect(indicator(page)).toHaveAccessibleName(/1 change needs your attention/);
  await indicator(page).click();
  await expect(shown(page, 'An edit by Test Admin replaced yours.')).toBeVisible();
  await expect(shown(page, 'Now: Blue sprayer')).toBeVisible();
  await button(page, 'Restore: Red sprayer').click();
  await expect(shown(page, 'Everything is synced')).toBeVisible();
  expect(await nameOnServer()).toBe('Red sprayer');
});

test('a refused edit gives its reason, and goes only when it is discarded', async ({
  page,
  context,
  admin,
}) => {
  const { nameOnServer } = await withSprayer(admin);
  const manager = await createMember(admin, 'manager');
  await signIn(page, manager);
  await context.setOffline(true);
  await renameEquipment(page, 'Sprayer', 'Red sprayer');
  await changeMember(admin, manager.memberId, { role: 'worker' });
  await context.setOffline(false);

  await indicator(page).click();
  await expect(shown(page, 'Your role does not allow this.')).toBeVisible();
  await button(page, 'Discard: Red sprayer').click();
  await button(page.getByRole('alertdialog'), 'Discard').click();
  await expect(shown(page, 'Everything is synced')).toBeVisible();
  expect(await nameOnServer()).toBe('Sprayer');
});

test('a first download shows its progress; one that fails has a reason, a way back and a retry', async ({
  page,
  admin,
}) => {
  const office = await openDevice(admin);
  const { farm } = await plantFarm(office);
  const field = (_, place) => fieldRow(farm.id, `Field ${place}`, { place, corners: 40 });
  await office.write((tx) => tx.save('assets', Array.from({ length: 1500 }, field)));
  await office.sync();
  await page.route('**/sync/pull*', (route) => route.abort());
  await page.goto(admin.api.baseUrl);
  await input(page, 'Email').fill(admin.email);
  await page.getByLabel('Password', { exact: true }).fill(admin.password);
  await button(page, 'Sign in').click();
  const organisation = page.getByRole('button', { name: admin.orgName });
  await organisation.click();
  await expect(shown(page, 'The server cannot be reached')).toBeVisible();
  await button(page, 'Back').click();
  await organisation.click();
  await expect(shown(page, 'The download has stopped')).toBeVisible();

  const held = [];
  await page.route('**/sync/pull*', (route) =>
    route.request().url().includes('since=') ? held.push(route) : route.continue(),
  );
  // It also retries by itself, and may get there before the tap.
  await Promise.allSettled([button(page, 'Retry').click({ timeout: 2000 })]);
  await expect.poll(() => held.length).toBe(1);
  await expect(shown(page, /^\d+% done$/)).toBeVisible();
  await held[0].continue();
  await expect(page.getByRole('tablist')).toBeVisible();
});
