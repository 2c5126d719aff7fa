import { at } from '../support/shapes.js';
import { look, NORTH, openFarm } from './editorSteps.js';
import { button, expect, expectAccessible, test } from './harness.js';
import { tapMap } from './mapTouch.js';

test('the resting panel cannot be scrolled from under a finger, and rises for the keyboard', async ({
  page,
  admin,
}) => {
  await openFarm(page, admin, NORTH);
  await look(page);
  await tapMap(page, at(100, 150));
  const edit = button(page, 'Edit shape');
  await expect(edit).toBeInViewport({ ratio: 1 });
  const moved = await edit.evaluate((control) => {
    const before = control.getBoundingClientRect().y;
    control.scrollIntoView({ block: 'start' });
    return control.getBoundingClientRect().y - before;
  });
  expect(moved).toBe(0);
  await expectAccessible(page);
  await button(page, 'New work order').focus();
  await expect(button(page, 'Show less')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(edit).toHaveCount(0);
});
