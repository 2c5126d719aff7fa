import assert from 'node:assert/strict';
import { test } from 'node:test';
import { splitPolygon } from '../../rules/edits/split.js';
import { listRecords } from '../../src/models/records.js';
import { createAsset } from '../../src/services/assets.js';
import { submitRecord } from '../../src/services/records.js';
import { saveShape, saveShapes } from '../../src/services/shapes.js';
import { publishTemplate } from '../../src/services/templates.js';
import { createAdmin, createMember, openDevice } from '../support/people.js';
import { startServer } from '../support/server.js';
import { at, rectangle } from '../support/shapes.js';

test('both pieces of a split field show its records, one made offline meanwhile too', async (t) => {
  const server = await startServer();
  t.after(server.close);
  const admin = await createAdmin(server.url);
  const office = await openDevice(admin);
  const farm = await createAsset(office, { name: 'Home', level: 'farm' });
  const place = { featureType: 'boundary', parentId: farm.id };
  const field = await saveShape(office, {
    ...place,
    name: 'North',
    geometry: rectangle(0, 0, 300, 100),
  });
  const fields = [{ key: 'seen', type: 'text', label: 'Seen' }];
  const version = await publishTemplate(office, { name: 'Look', category: 'scouting', fields });
  const record = (device) =>
    submitRecord(device, {
      templateVersionId: version.id,
      assetId: field.id,
      values: { seen: 'Rust' },
    });
  await record(office);
  await office.sync();
  const scout = await openDevice(await createMember(admin, 'worker'));

  const shapes = splitPolygon(field.geometry, [at(200, -9), at(200, 109)]).map((geometry, i) => ({
    name: `North ${i}`,
    geometry,
  }));
  const pieces = await saveShapes(office, { ...place, shapes, replaces: [field.id] });
  await office.sync();
  await record(scout);
  await scout.sync();
  await office.sync();

  for (const { db } of [office, scout]) {
    assert.deepEqual(await db.all('SELECT * FROM outbox'), []);
    for (const { id } of [...pieces, farm])
      assert.equal((await listRecords(db, { assetId: id }, 10)).length, 2);
  }
});
