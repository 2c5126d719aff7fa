import { createMember, newAccount } from '../support/people.js';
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

const password = (page, label = 'Password') => page.getByLabel(label, { exact: true });

const typeAccount = async (page, account) => {
  await input(page, 'Your name').fill(account.displayName);
  await input(page, 'Email').fill(account.email);
  await password(page).fill(account.password);
};

test('acceptance 1: a first organisation opens on the empty map', async ({ page, server }) => {
  await page.goto(server.url);
  await button(page, 'New here? Create an account').click();
  await typeAccount(page, newAccount('Test admin'));
  await expectAccessible(page);
  await password(page).press('Enter');
  await input(page, 'Organisation name').fill('North Acres');
  await expectAccessible(page);
  await input(page, 'Organisation name').press('Enter');
  await expect(shown(page, 'No assets yet. Draw or import a field boundary.')).toBeVisible();

  await button(page, 'New here? Take the tour').click();
  await expect(shown(page, 'Map your fields')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Skip the tour').click();
  await expect(page.getByRole('tablist')).toBeVisible();
  await expect(button(page, 'New here? Take the tour')).toBeHidden();
});

test('a wrong password and an unreachable server are named, and the typing stays', async ({
  page,
  admin,
  context,
}) => {
  await page.goto(admin.api.baseUrl);
  await input(page, 'Email').fill(admin.email);
  await password(page).fill('not-the-password');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('The email or password is wrong.');
  await context.setOffline(true);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('The server cannot be reached');
  await expect(input(page, 'Email')).toHaveValue(admin.email);
});

test('the app reloads with no network, and a second tab waits its turn', async ({
  page,
  admin,
  context,
}) => {
  await signIn(page, admin);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);
  await page.reload();
  await expect(page.getByRole('tablist')).toBeVisible();

  const secondTab = await context.newPage();
  await secondTab.goto(admin.api.baseUrl);
  await expect(secondTab.getByRole('alert')).toContainText('open in another tab');
  await page.close();
  await expect(secondTab.getByRole('tablist')).toBeVisible();
});

test('an invited worker joins, and the admin changes their role', async ({
  page,
  secondPage,
  admin,
}) => {
  await signIn(page, admin);
  await openMore(page, 'Members');
  await button(page, 'Invite member').click();
  await expectAccessible(page);
  await button(page, 'Make invite code').click();
  const code = await page.getByText(/^\w{4}-\w{4}-\w{4}$/).textContent();

  await secondPage.goto(admin.api.baseUrl);
  await button(secondPage, 'I have an invite code').click();
  await input(secondPage, 'Invite code').fill(code);
  await typeAccount(secondPage, newAccount('Test worker'));
  await button(secondPage, 'Join').click();
  await openTab(secondPage, 'More');
  await expect(button(secondPage, 'Settings')).toBeVisible();
  await expect(button(secondPage, 'Members')).toBeHidden();

  await page.reload();
  await openMore(page, 'Members');
  await button(page, /Test worker/).click();
  await page.getByRole('radio', { name: /^Manager/ }).click();
  await button(page, 'Save').click();
  await expect(button(page, /Test worker/)).toContainText('Manager');
});

test('sign-out warns of pending work, hides it from the next user and keeps it', async ({
  page,
  admin,
}) => {
  const worker = await createMember(admin, 'worker');
  await signIn(page, admin);
  await page.route('**/sync/push*', (route) => route.abort());
  await openMore(page, 'Settings');
  await button(page, /North Acres/).click();
  await input(page, 'Organisation name').fill('South Acres');
  await button(page, 'Save').click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('alertdialog')).toContainText('1 change has not synced');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(button(page, 'Sign in')).toBeVisible();

  await signIn(page, worker);
  await openMore(page, 'Settings');
  await expect(shown(page, 'South Acres')).toHaveCount(0);
  await button(page, 'Sign out').click();
  await expect(button(page, 'Sign in')).toBeVisible();

  await signIn(page, admin);
  await openTab(page, 'More');
  await expect(page.getByRole('heading', { name: 'South Acres' })).toBeVisible();
});

test('the password and the language change in Settings', async ({ page, admin }) => {
  await signIn(page, admin);
  await openMore(page, 'Settings');
  await button(page, 'Change password').click();
  await password(page, 'Current password').fill('a-guess');
  await password(page, 'New password').fill('hail-on-wheat');
  await button(page, 'Save').click();
  await expect(shown(page, 'This is not your current password.')).toBeVisible();
  await password(page, 'Current password').fill(admin.password);
  await button(page, 'Save').click();
  await expect(shown(page, 'Password changed.')).toBeVisible();

  await page.getByRole('combobox', { name: 'Language' }).selectOption('es');
  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
  await button(page, 'Atrás').click();
  await expect(button(page, 'Miembros')).toBeVisible();
});
