import { createAsset } from '../../src/services/assets.js';
import { saveShape } from '../../src/services/shapes.js';
import { publishTemplate } from '../../src/services/templates.js';
import { field, number } from '../support/formFields.js';
import { openDevice } from '../support/people.js';
import { button, expect, input, openMore, signIn } from './harness.js';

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

/** A device of the admin's, with a field and, if `fields` are given, a soil template. */
export const seed = async (admin, fields) => {
  const device = await openDevice(admin);
  const farm = await createAsset(device, { name: 'Home farm', level: 'farm' });
  const asset = await saveShape(device, {
    name: 'Long field',
    featureType: 'boundary',
    parentId: farm.id,
    geometry: {
      type: 'Polygon',
      coordinates: [
        [
          [-93, 42],
          [-92.995, 42],
          [-92.995, 42.002],
          [-93, 42.002],
          [-93, 42],
        ],
      ],
    },
  });
  const version =
    fields && (await publishTemplate(device, { name: 'Soil test', category: 'soil', fields }));
  await device.sync();
  return { device, farm, asset, version };
};

export const openSoilTest = async (page, admin) => {
  await signIn(page, admin);
  await openMore(page, 'Form templates');
  await button(page, /^Soil test/).click();
};

export const startRecord = async (page, name) => {
  await button(page, `Actions for ${name}`).click();
  await button(page, 'Fill in').click();
  await button(page, 'Field or asset').click();
  await page.getByRole('dialog').getByText('Long field').click();
};

export const PH = number('ph', null, { label: 'pH', min: 0, max: 14 });
export const TEXTURE = field('texture', 'text', { label: 'Texture' });
