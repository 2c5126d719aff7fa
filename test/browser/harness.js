import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { createAdmin } from '../support/people.js';
import { startServer } from '../support/server.js';

export { expect };

/** The button with exactly this name, or matching this pattern. */
export const button = (page, name) => page.getByRole('button', { name, exact: true });

/** The text input with exactly this label. */
export const input = (page, name) => page.getByRole('textbox', { name, exact: true });

/** Text on the screen that is showing; covered screens stay in the page. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Opens an entry of the More tab. */
export const openMore = async (page, name) => {
  await openTab(page, 'More');
  await openTab(page, 'More');
  await button(page, name).click();
};

/** Signs a person from `test/support/people.js` in through the screens, and waits for the tabs. */
export const signIn = async (page, { api, email, password, orgName }) => {
  await page.goto(api.baseUrl);
  await input(page, 'Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await button(page, 'Sign in').click();
  await page.getByRole('button', { name: orgName }).click();
  await expect(page.getByRole('tablist')).toBeVisible();
};

/** Asserts that axe finds nothing serious or critical on the screen or sheet that is showing. */
export const expectAccessible = async (page) => {
  const findings = async () => {
    // The map's frame holds only canvases, and axe's way into frames opens a second page.
    const axe = new AxeBuilder({ page }).setLegacyMode();
    const { violations } = await axe
      .options({ iframes: false, resultTypes: ['violations'] })
      .analyze();
    return violations
      .filter(({ impact }) => ['serious', 'critical'].includes(impact))
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
      );
  };
  // A control that is still dimmed by a press, or a toast that is fading, fails only for a moment.
  await expect.poll(findings, { timeout: 30_000 }).toEqual([]);
};

/** Collects what must never happen on a page: an uncaught error, a policy breach, an outside request. */
const watch = (page, serverUrl, faults) => {
  page.on('pageerror', (error) => faults.push(error.stack));
  page.on(
    'console',
    (message) => /Content Security Policy/.test(message.text()) && faults.push(message.text()),
  );
  page.on('request', (request) => {
    if (/^https?:/.test(request.url()) && !request.url().startsWith(serverUrl))
      faults.push(request.url());
  });
};

export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads fixture names from this pattern.
    async ({}, provide) => {
      const server = await startServer();
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  /** The admin of a new, empty organisation. */
  admin: async ({ server }, provide) => provide(await createAdmin(server.url)),
  page: async ({ page, server }, provide) => {
    const faults = [];
    watch(page, server.url.replace(/\d+$/, ''), faults);
    await provide(page);
    expect(faults).toEqual([]);
  },
  /** A page in another browser profile: a second device. */
  secondPage: async ({ browser, contextOptions }, provide) => {
    const context = await browser.newContext(contextOptions);
    await provide(await context.newPage());
    await context.close();
  },
});
