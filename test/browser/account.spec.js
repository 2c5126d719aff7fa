import { expect, signIn, test } from './harness.js';

test('the app reloads with no network', async ({ page, admin, context }) => {
  await signIn(page, admin);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);
  await page.reload();
  await expect(page.getByRole('tablist')).toBeVisible();
});
