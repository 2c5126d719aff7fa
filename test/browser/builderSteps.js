import { button, expect, input, openMore } from './harness.js';

/** The builder's everyday moves, as an admin makes them. */
export const builderOn = (page) => {
  const sheet = page.getByRole('dialog').last();
  const tap = (name) => button(page, name).click();
  const pick = (name) => button(sheet, name).click();
  const type = (label, text) => input(page, label).fill(text);
  const tick = (role, name) => sheet.getByRole(role, { name }).first().click();
  return {
    tap,
    pick,
    type,
    tick,
    done: () => tap('Done'),
    start: async (name, category) => {
      await openMore(page, 'Form templates');
      await tap('New template');
      await type('Template name', name);
      await tap(/^Category/);
      await tick('radio', category);
    },
    add: async (kind, label, group) => {
      await tap(group ? `Add to ${group}` : 'Add field');
      await pick(kind);
      await type('Label', label);
    },
    unit: async (label, typed, role = 'radio') => {
      await tap(label);
      await sheet.getByRole('searchbox').fill(typed);
      await tick(role, new RegExp(`^${typed} `));
      if (role === 'checkbox') await pick('Done');
    },
    toggle: (name) => page.getByRole('switch', { name }).click(),
    publish: async (version) => {
      await tap('Publish');
      await tap(`Publish version ${version}`);
      await expect(button(page, 'New template')).toBeVisible();
    },
  };
};
