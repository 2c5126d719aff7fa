import fs from 'node:fs';
import * as f from '../../rules/forms/build.js';
import { saveTemplate } from '../../src/services/templates.js';
import { SIZES } from '../support/chromium.js';
import { calculated, field, number } from '../support/formFields.js';
import { builderOn, openSoilTest, PH, seed, TEXTURE } from './builderSteps.js';
import { button, expect, openMore, shown, signIn, test } from './harness.js';

test('publishing names each faulty field, undo mends it, and work survives a restart', async ({
  page,
  admin,
}) => {
  const double = calculated('double', f.times(f.answerOf('ph'), f.amount(2)), null, {
    label: 'Double',
  });
  await seed(admin, [PH, double]);
  await openSoilTest(page, admin);
  const { add, tap, pick, type, done } = builderOn(page);

  await add('Number', 'Depth');
  await type('Minimum', '30');
  await type('Maximum', '10');
  await done();
  await add('Multi choice', 'Horizons');
  await done();
  await tap('Actions for pH');
  await pick('Remove');
  await tap('Publish');
  await expect(button(page, /^Double It uses a field that has been removed/)).toBeVisible();
  await expect(button(page, /^Depth Its minimum is above its maximum/)).toBeVisible();
  await expect(button(page, /^Publish version/)).toHaveCount(0);
  await tap(/^Horizons Add at least one choice/);
  await type('New choices', 'A; B; C');
  await done();
  await expect(shown(page, 'Put 2 things right')).toBeVisible();
  await tap('Back');
  await tap('Undo');
  await tap('Undo');
  await expect(shown(page, 'pH × 2')).toBeVisible();
  await tap('Back');
  await expect(shown(page, 'Unpublished changes')).toBeVisible();

  await page.reload();
  await openMore(page, 'Form templates');
  await tap(/^Soil test/);
  await expect(button(page, /^Depth Number · from 30 to 10/)).toBeVisible();
  await expect(shown(page, 'pH × 2')).toBeVisible();
});

test('fields are reordered by a drag, which scrolls, and by buttons', async ({ page, admin }) => {
  const keys = [...'abcdefghijkl'];
  await seed(
    admin,
    keys.map((key) => field(key, 'text')),
  );
  await openSoilTest(page, admin);
  const rows = page.getByRole('button', { name: /^[a-l] Text$/ });
  const order = async () => (await rows.allInnerTexts()).map(([key]) => key).join('');
  await expect.poll(order).toBe('abcdefghijkl');

  const client = await page.context().newCDPSession(page);
  const touch = (type, touchPoints = []) =>
    client.send('Input.dispatchTouchEvent', { type, touchPoints });
  const handle = page.getByTestId('drag-handle').first();
  const dragBy = async (distance) => {
    await handle.hover();
    const box = await handle.boundingBox();
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
    await touch('touchStart', [{ x, y }]);
    for (const dy of [4, 8, distance(box) / 2, distance(box)])
      await touch('touchMove', [{ x, y: y + dy }]);
  };
  await dragBy(({ height }) => height * 2 + 8);
  await touch('touchEnd');
  await expect.poll(order).toBe('bcadefghijkl');

  const footer = await button(page, 'Publish').boundingBox();
  await dragBy(({ y, height }) => footer.y - y - height / 2);
  await expect(rows.last()).toBeInViewport({ ratio: 1 });
  await touch('touchEnd');
  await expect.poll(order).toBe('cadefghijklb');

  await button(page, 'Reorder').click();
  await button(page, 'Move a up').click();
  await expect.poll(order).toBe('acdefghijklb');
});

test('a template goes out as a file and comes back; another file is refused', async ({
  page,
  admin,
}) => {
  await seed(admin, [PH, TEXTURE]);
  await signIn(page, admin);
  await openMore(page, 'Form templates');
  const { tap, pick } = builderOn(page);
  const importFile = async (buffer) => {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap('Import a file')]);
    await chooser.setFiles({ name: 'form.json', mimeType: 'application/json', buffer });
  };
  await tap('Actions for Soil test');
  const [download] = await Promise.all([page.waitForEvent('download'), pick('Export as a file')]);
  await tap('Actions for Soil test');
  await pick(/^Archive/);
  await expect(page.getByRole('heading', { name: 'Archived' })).toBeVisible();

  await importFile(Buffer.from('name,type\nph,number'));
  await expect(shown(page, 'This is not a Farm Data template file')).toBeVisible();
  await importFile(fs.readFileSync(await download.path()));
  await expect(button(page, 'pH Number · from 0 to 14')).toBeVisible();
  await tap('Back');
  await expect(shown(page, 'Not published')).toHaveCount(1);
});

test('an edit from another device shows in the open builder, and can be undone', async ({
  page,
  admin,
  context,
}) => {
  const { device, version } = await seed(admin, [PH]);
  await openSoilTest(page, admin);
  await expect(button(page, /^pH/)).toBeVisible();
  await context.setOffline(true);
  await saveTemplate(device, { id: version.templateId, fields: [PH, TEXTURE] });
  await device.sync();
  await context.setOffline(false);
  await expect(button(page, /^Texture/)).toBeVisible();
  await button(page, 'Undo').click();
  await expect(button(page, /^Texture/)).toHaveCount(0);
});

test.describe('on a tablet', () => {
  test.use({ viewport: SIZES.tablet });

  test('a check and a bracketed calculation work in the preview as they are built', async ({
    page,
    admin,
  }) => {
    const weights = ['Gross', 'Tare'].map((label) => number(label.toLowerCase(), 'lb', { label }));
    await seed(admin, [...weights, number('moisture', '%', { label: 'Moisture' })]);
    await openSoilTest(page, admin);
    const { add, tap, pick, type, tick, unit, done } = builderOn(page);
    const useNumber = async (value, typedUnit) => {
      await pick('A number');
      await type('Number', value);
      if (typedUnit) await unit('Unit', typedUnit);
      await pick('Use this');
    };
    await type('Gross', '20000');
    await type('Tare', '24000');
    await type('Moisture', '20');

    await tap(/^Gross Number/);
    await tap('Check that…');
    await tick('radio', 'above');
    await pick(/^Tare/);
    await tap('Check answers');
    await expect(
      page.getByRole('alert').filter({ hasText: 'Gross must be above Tare.' }),
    ).toBeVisible();
    await done();
    await done();
    await type('Gross', '80000');

    await add('Calculated value', 'Bushels');
    await tap('Set up the calculation');
    await pick(/^Gross/);
    await tap('Subtract');
    await pick(/^Tare/);
    await tap('Multiply by');
    await pick('A calculation');
    await useNumber('100');
    await tap('Subtract');
    await pick(/^Moisture/);
    await expect(shown(page, 'Give the number 100 its unit, %.')).toBeVisible();
    await tap('Start with: 100');
    await unit('Unit', '%');
    await pick('Use this');
    await done();
    await tap('Divide by');
    await useNumber('84.5', '%');
    await tap('Divide by');
    await useNumber('56', 'lb/bu');
    await expect(page.getByRole('group', { name: 'Bushels' })).toContainText('946.7');
  });
});
