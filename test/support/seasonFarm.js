import { createAsset } from '../../src/services/assets.js';
import { submitRecord } from '../../src/services/records.js';
import { saveShape } from '../../src/services/shapes.js';
import { addStarters } from '../../src/services/starters.js';
import { rectangle } from './shapes.js';

export const of = (value, unit) => ({ value, unit });

/** Gives a workspace the starter forms and fields of 10, 20 and 40 ha, side by side. */
export const seasonFarm = async (workspace) => {
  const forms = await addStarters(workspace);
  const farm = await createAsset(workspace, { name: 'Home', level: 'farm', parentId: null });
  const field = (name, west, east) =>
    saveShape(workspace, {
      name,
      featureType: 'boundary',
      parentId: farm.id,
      geometry: rectangle(west, -200, east, 200),
    });
  const fields = [
    await field('West', 0, 250),
    await field('Middle', 300, 800),
    await field('East', 850, 1850),
  ];
  return { forms, farm, fields };
};

/** Short ways to submit the starter forms from one device, in metric units. */
export const jobsOn = (device, forms) => {
  const submit = (form, { id: assetId }, values, more) =>
    submitRecord(device, {
      templateVersionId: forms[form].id,
      assetId,
      values,
      utcOffsetMin: 0,
      ...more,
    });
  return {
    submit,
    plant: (field, date, values, more) =>
      submit(
        'planting',
        field,
        { crop: 'Corn', variety: 'P1', population: of(80_000, 'seeds/ha'), date, ...values },
        more,
      ),
    spray: (field, day, product, values) =>
      submit('spray', field, {
        start: `${day}T13:00:00.000Z`,
        end: `${day}T14:00:00.000Z`,
        target: 'Weeds',
        applicator: device.memberId,
        products: [{ product: 'Glyphosate', rate: of(2, 'L/ha'), ...product }],
        ...values,
      }),
    harvest: (field, date, values) =>
      submit('grain', field, {
        crop: 'Corn',
        date,
        final: true,
        loads: [{ gross: of(120, 't'), tare: of(20, 't'), moisture: of(20, '%') }],
        ...values,
      }),
  };
};
