import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listPoints } from '../../src/models/rapidSessions.js';
import { listSeasons } from '../../src/models/seasons.js';
import { savePoint, startSession } from '../../src/services/rapid.js';
import { moveToSeason, summariseSeasons } from '../../src/services/seasons.js';
import { createAdmin, createMember, openDevice } from '../support/people.js';
import { jobsOn, of, seasonFarm } from '../support/seasonFarm.js';
import { startServer } from '../support/server.js';

test('a worker and an admin, both offline, end with one season and one soil grid', async (context) => {
  const server = await startServer();
  context.after(server.close);
  const admin = await createAdmin(server.url);
  const office = await openDevice(admin);
  const { forms, fields } = await seasonFarm(office);
  const [field] = fields;
  const grid = {
    assetId: field.id,
    templateId: forms.soil.templateId,
    mode: 'soil',
    gridSpacingM: 50,
  };
  const session = await startSession(office, grid);
  await office.sync();
  const cab = await openDevice(await createMember(admin, 'worker'));
  const settle = async () => {
    for (const device of [cab, office, cab]) await device.sync();
  };

  const spray = await jobsOn(office, forms).spray(field, '2026-04-20');
  for (const device of [office, cab]) await jobsOn(device, forms).plant(field, '2026-05-01');
  const values = { sampleId: 'A', top: of(0, 'cm'), bottom: of(15, 'cm') };
  const [point] = await listPoints(cab.db, session.id);
  await savePoint(cab, { session, point, templateVersionId: forms.soil.id, values });
  await settle();
  const [, season] = await listSeasons(office.db, { assetId: field.id });
  await moveToSeason(office, { recordId: spray.id, season });
  await settle();

  for (const { db } of [office, cab]) {
    assert.deepEqual(await db.all('SELECT * FROM outbox'), []);
    assert.equal((await listSeasons(db, { assetId: field.id })).length, 2);
    const [{ inputs }] = await summariseSeasons(db, [season.id]);
    assert.deepEqual(
      inputs.map(({ name, uses }) => `${name} ${uses}`),
      ['Corn P1 1', 'Glyphosate 1'],
    );
    const points = await listPoints(db, session.id);
    assert.deepEqual([points.length, points[0].record.values.sampleId], [40, 'A']);
  }
});
