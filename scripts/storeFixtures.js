// Writes a small app and server database at today's format into test/fixtures/stored, each with a
// JSON copy of its rows. Run it with each new migration; it never replaces an earlier fixture.
import fs from 'node:fs';
import Sqlite from 'better-sqlite3';
import { TABLES } from '../rules/tables/index.js';
import serverMigrations from '../server/migrations/index.js';
import { databaseFile } from '../server/store/open.js';
import appMigrations from '../src/models/migrations/index.js';
import { saveEquipment } from '../src/services/equipment.js';
import { saveReadings, saveSensor } from '../src/services/sensors.js';
import { saveDays } from '../src/services/weather.js';
import { saveWorkOrder, startTimer } from '../src/services/work.js';
import { createAdmin, openDevice } from '../test/support/people.js';
import { jobsOn, seasonFarm } from '../test/support/seasonFarm.js';
import { startServer } from '../test/support/server.js';
import sqliteDriver from '../src/platform/database.node.js';

const keep = (file, name, tables) => {
  const target = `test/fixtures/stored/${name}`;
  if (fs.existsSync(`${target}.sqlite`)) return;
  const sqlite = new Sqlite(file);
  // Most tables are nearly empty, so small pages keep the file small.
  sqlite.pragma('page_size = 1024');
  sqlite.prepare('VACUUM INTO ?').run(`${target}.sqlite`);
  const rows = tables.map((table) => [table, sqlite.prepare(`SELECT * FROM ${table}`).all()]);
  fs.writeFileSync(`${target}.json`, JSON.stringify(Object.fromEntries(rows)));
  sqlite.close();
  console.log(`Wrote ${target}.sqlite`);
};

const server = await startServer({ inMemory: false });
const appFile = `${server.dataDir}/app.sqlite`;
const device = await openDevice(await createAdmin(server.url), { driver: sqliteDriver(appFile) });
const { forms, fields } = await seasonFarm(device);
const [field] = fields;
const jobs = jobsOn(device, forms);

await jobs.plant(field, '2026-05-01');
await jobs.spray(field, '2026-06-01');
await saveEquipment(device, { name: 'Sprayer' });
const sensor = await saveSensor(device, {
  assetId: field.id,
  name: 'Mast',
  metric: 'airTemperature',
  unit: '°C',
});
await saveReadings(device, {
  sensorId: sensor.id,
  readings: [{ at: '2026-06-01T13:00:00.000Z', value: 21 }],
});
await saveDays(device, { stationId: 'Home', days: [{ date: '2026-06-01', tMaxC: 28, tMinC: 12 }] });
const order = await saveWorkOrder(device, {
  kind: 'workOrder',
  title: 'Scout',
  assigneeMemberIds: [device.memberId],
});
await startTimer(device, { workOrderId: order.id });
await device.sync();
// Left pending, as on a phone that is upgraded before it has synced.
await jobs.harvest(field, '2026-10-01');
await device.db.close();

keep(appFile, `app-${appMigrations.length}`, [...Object.keys(TABLES), 'outbox', 'localValues']);
keep(databaseFile(server.dataDir), `server-${Object.keys(serverMigrations).length}`, [
  'users',
  'orgs',
  'members',
  'rows',
]);
await server.close();
