// Valid rows of a small farm, for tests of sync itself.
import crypto from 'node:crypto';
import { measure } from '../../rules/geometry/measure.js';
import { publishTemplate } from '../../src/services/templates.js';
import { field, number } from '../support/formFields.js';

export const FORM = {
  name: 'Soil test',
  category: 'soil',
  fields: [field('note', 'text'), number('ph', null, { min: 0, max: 14 })],
};

const instantOf = (device) => new Date(device.now()).toISOString();

/** A field of about 30 ha with `corners` corners; each `place` is somewhere else. */
export const fieldRow = (parentId, name, { place = 0, corners = 4 } = {}) => {
  const [lon, lat] = [-93 + (place % 100) / 100, 42 + Math.floor(place / 100) / 100];
  const ring = Array.from({ length: corners + 1 }, (_, i) => {
    const angle = (2 * Math.PI * (i % corners)) / corners;
    return [lon + 0.004 * Math.cos(angle), lat + 0.004 * Math.sin(angle)];
  });
  const geometry = { type: 'Polygon', coordinates: [ring] };
  return {
    parentId,
    name,
    level: 'field',
    featureType: 'boundary',
    geometry,
    ...measure(geometry),
  };
};

/** A submitted record by the device's member, on a version of `FORM`. */
export const recordRow = (device, version, assetId, fields) => ({
  templateId: version.templateId,
  templateVersionId: version.id,
  category: version.category,
  assetId,
  authorId: device.memberId,
  status: 'submitted',
  values: {},
  capturedAt: instantOf(device),
  ...fields,
});

/** Bytes that begin as a JPEG does, and their hash. */
export const photoBytes = (text) => {
  const bytes = Buffer.concat([Buffer.from('ffd8ffe0', 'hex'), Buffer.from(text)]);
  return { bytes, hash: crypto.createHash('sha256').update(bytes).digest('hex') };
};

/** A photo by the device's member. */
export const photoRow = (device, recordId, hash) => ({
  recordId,
  hash,
  authorId: device.memberId,
  mime: 'image/jpeg',
  takenAt: instantOf(device),
});

/** A work order by the device's member. */
export const workRow = (device, assigneeMemberIds, fields) => ({
  kind: 'workOrder',
  title: 'Spray',
  assigneeMemberIds,
  createdBy: device.memberId,
  ...fields,
});

/** A finished half hour of the device's member. */
export const timeRow = (device, workOrderId, fields) => ({
  workOrderId,
  memberId: device.memberId,
  start: new Date(device.now() - 1_800_000).toISOString(),
  end: instantOf(device),
  minutes: 30,
  ...fields,
});

/** Saves a farm, a field and `FORM` on an admin's device. */
export const plantFarm = async (device) => {
  const farm = await device.write((tx) => tx.save('assets', { level: 'farm', name: 'Home' }));
  const plot = await device.write((tx) => tx.save('assets', fieldRow(farm.id, 'North')));
  return { farm, plot, version: await publishTemplate(device, FORM) };
};
