import { after, before } from 'node:test';
import { readRow } from '../../server/store/rows.js';
import { findRow } from '../../src/models/rows.js';
import { countItems, listItems } from '../../src/models/syncItems.js';
import { syncOnce } from '../../src/services/sync/sync.js';
import { startServer } from '../support/server.js';
import { seedCrew } from './crew.js';
import { plantFarm, recordRow } from './farm.js';
import openPhone from './phone.js';

export const NOTHING = { rejected: 0, overwritten: 0, trashed: 0, unrestored: 0, pending: 0 };

/** A phone with short ways to do what tests of sync keep doing. */
export const openHandyPhone = async (server, person, options) => {
  const phone = await openPhone(server, person, options);
  return Object.assign(phone, person, {
    sync: (onProgress) => syncOnce(phone.device, onProgress),
    save: (table, patch) => phone.device.write((tx) => tx.save(table, patch)),
    remove: (table, id) => phone.device.write((tx) => tx.remove(table, [id])),
    restore: (deletionId) => phone.device.write((tx) => tx.restore(deletionId)),
    row: (table, id) => findRow(phone.device.db, table, id),
    count: async (table) => (await phone.device.db.get(`SELECT count(*) AS n FROM ${table}`)).n,
    counts: () => countItems(phone.device.db),
    items: (kind) => listItems(phone.device.db, kind),
    request: (config) =>
      phone.device.api.request({ ...config, params: { orgId: person.orgId, ...config.params } }),
  });
};

/** Syncs phones one after another. */
export const syncAll = async (...phones) => {
  for (const phone of phones) await phone.sync();
};

/** A new organisation with a field and a form, and a synced phone for each of its four members. */
export const openScene = async (server, now = Date.now) => {
  const crew = await seedCrew(server.app.db, ['manager', 'worker', 'worker'], now());
  const phones = [];
  for (const person of crew) phones.push(await openHandyPhone(server, person, { now }));
  const [admin, manager, worker, other] = phones;
  await admin.sync();
  const farm = await plantFarm(admin.device);
  await syncAll(...phones);
  return {
    ...farm,
    server,
    admin,
    manager,
    worker,
    other,
    stored: (table, id) => readRow(server.app.db, admin.orgId, table, id),
    record: (phone, fields) =>
      phone.save('records', recordRow(phone.device, farm.version, farm.plot.id, fields)),
    /** A new phone for the same person, which has synced nothing yet. */
    secondPhone: ({ orgId, memberId, userId }) =>
      openHandyPhone(server, { orgId, memberId, userId }, { now }),
  };
};

/** Runs one server for a test file. Gives a function that opens a scene on it, with its `clock`. */
export const scenesOnOneServer = () => {
  const clock = { time: Date.parse('2026-05-04T08:00:00Z') };
  // Each reading is a later one, as on a real clock.
  const now = () => {
    clock.time += 5;
    return clock.time;
  };
  let server;
  before(async () => {
    server = await startServer({ now });
  });
  after(() => server.close());
  return async () => ({ ...(await openScene(server, now)), clock });
};
