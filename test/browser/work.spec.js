import { createAsset } from '../../src/services/assets.js';
import { saveWorkOrder } from '../../src/services/work.js';
import { createMember, openDevice } from '../support/people.js';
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

const row = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}`) });

test('acceptance 9: starting a timer on B stops the one on A, and B moves to In progress', async ({
  page,
  admin,
}) => {
  const worker = await createMember(admin, 'worker');
  const office = await openDevice(admin);
  for (const title of ['Item A', 'Item B'])
    await saveWorkOrder(office, { title, assigneeMemberIds: [worker.memberId] });
  await saveWorkOrder(office, { title: 'Not theirs' });
  await office.sync();

  await signIn(page, worker);
  await openTab(page, 'Work');
  await button(page, 'Start timer: Item A').click();
  await expect(shown(page, 'Timing: Item A')).toBeVisible();
  await expect(row(page, 'Item B')).toContainText('Open');
  await button(page, 'Start timer: Item B').click();
  await expect(button(page, 'Start timer: Item A')).toBeVisible();
  await expect(row(page, 'Item B')).toContainText('In progress');
  await expectAccessible(page);

  await page.reload();
  await openTab(page, 'Work');
  await expect(shown(page, 'Timing: Item B')).toBeVisible();
  await page.getByRole('radio', { name: 'Work orders' }).click();
  await expect(row(page, 'Item')).toHaveCount(2);
  await expect(row(page, 'Not theirs')).toHaveCount(0);
  await row(page, 'Item A').click();
  await expect(row(page, 'Test worker')).toContainText(/\d min/);
  await button(page, 'Mark done').click();
  await button(page, 'Yes').click();
  await expect(button(page, 'Mark done')).toHaveCount(0);
  await expect(button(page, /^(Reopen|Edit|Delete this work)$/)).toHaveCount(0);
});

test('a manager assigns work, logs a long day on it, finishes and reopens it, and sees the hours', async ({
  page,
  admin,
}) => {
  const office = await openDevice(admin);
  await createAsset(office, { name: 'Home farm', level: 'farm', parentId: null });
  await office.sync();
  await signIn(page, admin);
  await openMore(page, 'Equipment');
  await button(page, 'Add equipment').click();
  await input(page, 'Name').fill('Sprayer');
  await input(page, 'Name').press('Enter');
  await expect(row(page, 'Sprayer')).toBeVisible();
  await expectAccessible(page);
  await openTab(page, 'Work');
  await button(page, 'New work order').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Fill this in.')).toBeVisible();
  await expectAccessible(page);
  await input(page, 'Title').fill('Spray headlands');
  for (const [label, name] of [
    ['People', 'Test Admin'],
    ['Equipment', 'Sprayer'],
  ]) {
    await button(page, label).click();
    await page.getByRole('checkbox', { name }).click();
    await button(page, 'Done').click();
  }
  await page.getByLabel('Due date').fill('2026-05-02');
  await button(page, 'Save').click();
  await expect(row(page, 'Spray headlands')).toContainText('Overdue');

  await row(page, 'Spray headlands').click();
  await button(page, 'Add time').click();
  await page.getByLabel('Start', { exact: true }).fill('2026-05-01T05:00');
  await page.getByLabel('End', { exact: true }).fill('2026-05-01T21:30');
  await expect(shown(page, 'That makes 16 h 30 min, which is over 16 hours')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(row(page, 'Test Admin')).toContainText('Over 16 hours');
  await expectAccessible(page);
  await button(page, 'Mark done').click();
  await button(page, 'Reopen').click();
  await expect(shown(page, 'In progress')).toBeVisible();

  await openMore(page, 'Dashboard');
  await expect(page.getByRole('group', { name: 'Hours by equipment' })).toContainText(
    'Sprayer16 h 30 min',
  );
  await expect(page.getByRole('group', { name: 'Open and done work' })).toContainText(
    'In progress1',
  );
  await button(page, 'Check').first().click();
  await expect(row(page, 'Test Admin')).toContainText('Over 16 hours');
});
