import { at } from '../support/shapes.js';
import { look, NORTH, openFarm } from './editorSteps.js';
import { button, expect, test } from './harness.js';
import { tapMap } from './mapTouch.js';

test('scrolling to a control in the panel never drags the panel over the map', async ({
  page,
  admin,
}) => {
  await openFarm(page, admin, NORTH);
  await look(page);
  await tapMap(page, at(100, 150));
  const edit = button(page, 'Edit shape');
  await expect(edit).toBeInViewport({ ratio: 1 });
  await edit.evaluate((control) => control.scrollIntoView({ block: 'start' }));
  await expect
    .poll(async () => (await edit.boundingBox()).y)
    .toBeGreaterThan(page.viewportSize().height / 2);
});
