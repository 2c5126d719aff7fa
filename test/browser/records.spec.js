import { publishTemplate } from '../../src/services/templates.js';
import { field, number, q } from '../support/formFields.js';
import { createMember } from '../support/people.js';
import { EVERY_TYPE, PICTURE, TANK_MIX } from '../support/records.js';
import { at } from '../support/shapes.js';
import { submitRecord } from '../../src/services/records.js';
import {
  button,
  expect,
  expectAccessible,
  input,
  openTab,
  shown,
  signIn,
  test,
} from './harness.js';
import { tapMap } from './mapTouch.js';
import { begin, seed, submit } from './recordSteps.js';

const PH = [number('pH', null, { required: true, min: 0, max: 14 })];

const openRecord = async (page) => {
  await openTab(page, 'Records');
  await button(page, /Test form.*Test Admin/).click();
};

const standAt = async (context, [longitude, latitude]) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ longitude, latitude, accuracy: 4 });
};

test('acceptance 5: a value out of range blocks Submit but not Save draft', async ({
  page,
  admin,
}) => {
  await seed(admin, PH);
  await begin(page, admin);
  await input(page, 'pH').fill('20');
  await button(page, 'Submit').click();
  await expect(shown(page, /0 to 14/)).toBeVisible();
  await button(page, 'Save draft').click();
  await button(page, /Test form.*Draft/).click();
  await expect(input(page, 'pH')).toHaveValue('20');
});

test('acceptance 10: an offline record and its photo reach a second device', async ({
  page,
  secondPage,
  context,
  admin,
}) => {
  await seed(admin, PH);
  await begin(page, admin);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await context.setOffline(true);
  await input(page, 'pH').fill('6,5');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Gallery').click();
  await (await chooser).setFiles({ name: 'leaf.png', mimeType: 'image/png', buffer: PICTURE });
  await expect(button(page, 'Photos, photo 1')).toBeVisible();
  await submit(page);
  await button(page, 'Done').click();
  await expect(button(page, /Test form.*Pending/)).toBeVisible();

  await context.setOffline(false);
  await expect(button(page, /Test form.*Pending/)).toBeHidden();
  await signIn(secondPage, admin);
  await openRecord(secondPage);
  await expect(shown(secondPage, /^6\.5$/)).toBeVisible();
  await expect(button(secondPage, 'Photos, photo 1').locator('img')).toHaveJSProperty(
    'naturalWidth',
    1,
  );
});

test('acceptance 11: a worker sees no edit controls on another’s record', async ({
  page,
  admin,
}) => {
  const { device, version } = await seed(admin, PH);
  await submitRecord(device, { templateVersionId: version.id, values: { pH: q(7) } });
  await device.sync();
  await signIn(page, await createMember(admin, 'worker'));
  await openRecord(page);
  await expect(shown(page, 'Test form, version 1')).toBeVisible();
  await expect(button(page, 'Edit')).toBeHidden();
  await expect(button(page, 'Delete record')).toBeHidden();
});

test('a deleted record leaves the list and the server, and Undo brings it back', async ({
  page,
  admin,
}) => {
  const { device, version, stored } = await seed(admin, PH);
  await submitRecord(device, { templateVersionId: version.id, values: { pH: q(7) } });
  await device.sync();
  await signIn(page, admin);
  const remove = async () => {
    await openRecord(page);
    await button(page, 'Delete record').click();
    await button(page, 'Delete').click();
  };
  await remove();
  await button(page, 'Undo').click();
  await expect(button(page, /Test form.*pH 7/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Filter').click();
  await expectAccessible(page);
  await button(page, 'Show records').click();
  await expect(button(page, /Test form.*Pending/)).toBeHidden();
  expect(await stored()).toMatchObject([{ values: { pH: q(7) } }]);
  await remove();
  await expect(shown(page, /^No records yet/)).toBeVisible();
  await expect.poll(stored).toEqual([]);
});

test('a draft outlives a kill and a new version; an edit is kept and found', async ({
  page,
  admin,
}) => {
  const { device, version, stored } = await seed(admin, PH);
  await begin(page, admin);
  await input(page, 'pH').fill('6');
  await expect.poll(stored).toMatchObject([{ status: 'draft' }]);
  const fields = [...PH, field('depth', 'text', { required: true })];
  await publishTemplate(device, { ...version, id: version.templateId, fields });
  await device.sync();
  await page.reload();
  await openRecord(page);
  await submit(page);
  await button(page, 'Done').click();

  await openRecord(page);
  await expect(shown(page, 'Test form, version 1')).toBeVisible();
  await button(page, 'Edit').click();
  await input(page, 'pH').fill('7');
  await input(page, 'Notes').fill('Près du fossé');
  await button(page, 'Discard').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save changes').click();
  await expect(shown(page, '6 → 7')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back').click();
  await page.getByRole('searchbox').fill('ditch "OR');
  await expect(shown(page, /Nothing matches/)).toBeVisible();
  await page.getByRole('searchbox').fill('fosse');
  await expect(button(page, /Test form.*Test Admin/)).toBeVisible();
});

test('one form for two fields, then Repeat last on the field underfoot', async ({
  page,
  context,
  admin,
}) => {
  const { stored, north, south } = await seed(admin, TANK_MIX, 'chemical');
  await standAt(context, at(50, 50));
  await begin(page, admin);
  await expect(button(page, 'Field or asset: North')).toBeVisible();
  await button(page, 'Several fields').click();
  await page.getByRole('checkbox', { name: /South/ }).click();
  await button(page, 'Done').click();
  await expect(button(page, 'Fields: North, South')).toBeVisible();
  await button(page, 'Change areas').click();
  await input(page, 'Area of South').fill('5');
  const row = (n) => page.getByRole('group', { name: `Product ${n}` });
  for (const [i, name] of ['Wrong', 'Glyphosate'].entries()) {
    await input(row(i + 1), 'product').fill(name);
    await input(row(i + 1), 'rate').fill(String(i + 1));
    await button(page, `Add Product ${i + 2}`).click();
  }
  await button(page, 'Remove Product 1').click();
  await button(page, 'Remove').click();
  await expect(input(row(1), 'product')).toHaveValue('Glyphosate');
  await expect(input(row(2), 'product')).toHaveValue('');
  await submit(page, 'Submit 2');
  await expectAccessible(page);
  await button(page, 'Done').click();
  const totals = async () =>
    (await stored()).map(({ assetId, values: { products } }) => [
      assetId,
      products?.map(({ total }) => Math.round(total?.value)),
    ]);
  await expect.poll(totals).toEqual([
    [north.id, [2]],
    [south.id, [10]],
  ]);

  await standAt(context, at(50, -150));
  await button(page, 'Repeat last: Test form').click();
  await expect(button(page, 'Field or asset: South')).toBeVisible();
  await submit(page);
  await expect.poll(totals).toContainEqual([south.id, [16]]);
});

test('with location refused, the place is tapped on the map; a signature is drawn', async ({
  page,
  admin,
}) => {
  const { stored } = await seed(admin, EVERY_TYPE);
  await begin(page, admin);
  await button(page, 'Submit').click();
  await expect(button(page, 'On map')).toBeInViewport();
  await expect(shown(page, /Location is not allowed/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'On map').click();
  await tapMap(page, at(50, 50));
  await button(page, 'Use this place').click();
  await button(page, 'signature').click();
  await expectAccessible(page);
  const { x, y } = await page.getByRole('img', { name: 'Signing box' }).boundingBox();
  await page.mouse.move(x + 20, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + 120, y + 90);
  await page.mouse.up();
  await button(page, 'Done').click();
  await page.getByRole('radio', { name: 'No' }).click();
  await submit(page);
  await expect.poll(stored).toMatchObject([
    {
      status: 'submitted',
      values: {
        yesNo: false,
        location: { lat: expect.closeTo(at(50, 50)[1], 3) },
        signature: { path: 'M20 30L20 30L120 90' },
      },
    },
  ]);
});
